import type { NodePath } from '@babel/core';
import { loadImportedModule, type ReleaseModule } from './release-module';

const WORKLET_PACKAGES = ['react-native-gesture-handler', 'react-native-reanimated', 'react-native-worklets'];
/** Functions that run their function arguments on the UI thread. */
const WORKLET_RUNNER_PATTERN = /^(useAnimated(Props|Reaction|Style)|useDerivedValue|useFrameCallback|scheduleOnUI)$/;

/** `unknown` is data, or a value that only the caller determines. */
type ValueKind = 'worklet' | 'plainFunction' | 'classInstance' | 'unknown';

/** The plugin replaces each worklet with the call of a factory, whose parameters are the captured variables. */
function isWorkletFactory(node: NodePath) {
  return node.isFunctionExpression() && node.key === 'callee' && /Factory$/.test(node.node.id?.name);
}

function getImportKind(module: ReleaseModule, specifier: NodePath): ValueKind {
  const source = specifier.parent.source.value;
  if (WORKLET_PACKAGES.includes(source)) return 'worklet';
  const exporter = loadImportedModule(module, source);
  if (!exporter) return 'plainFunction';
  return getBindingKind(exporter, exporter.program.scope.getBinding(specifier.node.imported?.name));
}

function getBindingKind(module: ReleaseModule, binding): ValueKind {
  if (!binding) return 'unknown';
  if (binding.kind === 'module') return getImportKind(module, binding.path);
  if (binding.path.isFunctionDeclaration()) return 'plainFunction';
  if (!binding.path.isVariableDeclarator()) return 'unknown';
  // React Compiler declares a memoized value first and assigns it in a branch.
  const value = binding.path.node.init ? binding.path.get('init') : binding.constantViolations[0]?.get('right');
  return value ? getValueKind(module, value) : 'unknown';
}

function getValueKind(module: ReleaseModule, value: NodePath): ValueKind {
  if (value.isIdentifier()) return getBindingKind(module, value.scope.getBinding(value.node.name));
  if (value.isCallExpression() && isWorkletFactory(value.get('callee'))) return 'worklet';
  if (value.isFunction()) return 'plainFunction';
  return value.isNewExpression() ? 'classInstance' : 'unknown';
}

function isScheduledOnReactThread(reference: NodePath) {
  return reference.key === 0 && reference.parent.callee?.name === 'scheduleOnRN';
}

function isDefinedAfter(binding, factory: NodePath) {
  const isSameFunction = binding?.path.getFunctionParent() === factory.getFunctionParent();
  return isSameFunction && binding.path.isVariableDeclarator() && binding.path.node.start > factory.node.start;
}

function findCaptureDefect(module: ReleaseModule, factory: NodePath, name: string): string | undefined {
  const binding = factory.parentPath.scope.getBinding(name);
  const kind = getBindingKind(module, binding);
  const references = factory.scope
    .getBinding(name)
    .referencePaths.filter((reference) => reference.getFunctionParent() !== factory);
  const isWorkletParameter = (node) => node.listKey === 'params' && node.parentPath.getFunctionParent() === factory;

  if (isDefinedAfter(binding, factory)) return `captures ${name} before its definition`;
  if (references.some((reference) => reference.find(isWorkletParameter))) return `uses ${name} as a default value`;
  if (kind === 'classInstance') return `captures the class instance ${name}`;
  if (kind === 'plainFunction' && !references.every(isScheduledOnReactThread)) return `calls the non-worklet ${name}`;
  if (kind === 'unknown' && references.some(({ key }) => key === 'callee')) return `calls the untraceable ${name}`;
}

/** Describes each construct in `module` that fails on a phone's UI thread, but neither in Jest nor in a browser. */
export function findWorkletDefects(module: ReleaseModule): string[] {
  const defects = [];
  module.program.traverse({
    FunctionExpression(factory) {
      if (!isWorkletFactory(factory)) return;
      const capturedNames = Object.keys(factory.get('params.0').getBindingIdentifiers());
      defects.push(...capturedNames.map((name) => findCaptureDefect(module, factory, name)));
    },
    CallExpression(call) {
      const { name } = call.node.callee;
      if (!WORKLET_RUNNER_PATTERN.test(name)) return;
      const hasPlainFunction = call.get('arguments').some((value) => getValueKind(module, value) === 'plainFunction');
      if (hasPlainFunction) defects.push(`passes a non-worklet to ${name}`);
    },
  });
  return [...new Set(defects.filter(Boolean))];
}

/** Lists the variables of `module`, in any scope, that hold a worklet. */
export function listWorkletNames(module: ReleaseModule): string[] {
  const names = [];
  module.program.traverse({
    VariableDeclarator(declarator) {
      if (getValueKind(module, declarator.get('id')) === 'worklet') names.push(declarator.node.id.name);
    },
  });
  return names;
}
