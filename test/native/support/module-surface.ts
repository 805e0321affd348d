// Extracts the names that a native module exposes to JavaScript from each of its three languages.
import type { SgNode } from '@ast-grep/napi';
import { findNodes, getStringValue, listNativeSources, parseFile } from './syntax-trees';

function sortUnique(names: string[]) {
  return [...new Set(names)].sort();
}

/** Returns the string literal arguments of each call to one of `functionNames`. */
function findStringArguments(roots: SgNode[], ...functionNames: string[]) {
  const literals = roots
    .flatMap((root) => findNodes(root, 'call_expression'))
    .filter((call) => functionNames.includes(call.child(0).text().split('.').at(-1)))
    .flatMap((call) =>
      call
        .child(1)
        .children()
        .filter((child) => child.is('value_arguments')),
    )
    .flatMap((argumentList) => argumentList.children().filter((argument) => argument.text().startsWith('"')));
  return sortUnique(literals.map(getStringValue));
}

export function readNativeSurface(moduleDirectory: string, platform: 'ios' | 'android') {
  const roots = listNativeSources(moduleDirectory, platform).map(parseFile);
  return {
    moduleName: findStringArguments(roots, 'Name')[0],
    synchronousFunctionNames: findStringArguments(roots, 'Function'),
    asynchronousFunctionNames: findStringArguments(roots, 'AsyncFunction'),
    eventNames: findStringArguments(roots, 'Events'),
    sentEventNames: findStringArguments(roots, 'sendEvent'),
  };
}

/** Returns the declaration of `typeName`, and of the interfaces and event maps that it refers to. */
function collectDeclarations(declarations: SgNode[], typeName: string): SgNode[] {
  const declaration = declarations.find((candidate) => candidate.field('name').text() === typeName);
  if (!declaration) return [];
  const referencedNames = findNodes(declaration, 'type_identifier')
    .filter((reference) => reference.parent().is('extends_type_clause') || reference.text().endsWith('Events'))
    .map((reference) => reference.text())
    .filter((name) => name !== typeName);
  return [declaration, ...referencedNames.flatMap((name) => collectDeclarations(declarations, name))];
}

function getMembers(declaration: SgNode) {
  const body = declaration.field('body') ?? declaration.field('value');
  return body.children().filter((member) => member.is('method_signature') || member.is('property_signature'));
}

function getMemberNames(members: SgNode[]) {
  return sortUnique(members.map((member) => member.field('name').text())).filter((name) => name !== 'addListener');
}

function isEventMap(declaration: SgNode) {
  return declaration.field('name').text().endsWith('Events');
}

function isAsynchronous(method: SgNode) {
  return method.field('return_type').text().includes('Promise<');
}

export function readTypeScriptSurface(moduleDirectory: string) {
  const entry = parseFile(`modules/${moduleDirectory}/index.ts`);
  const importedRoots = findNodes(entry, 'import_statement')
    .map((statement) => getStringValue(statement.field('source')))
    .filter((specifier) => specifier.startsWith('@/'))
    .map((specifier) => parseFile(`${specifier.replace('@/', 'src/')}.ts`));
  const requireCall = entry.find('requireNativeModule<$TYPE>($NAME)');
  const declarations = collectDeclarations(
    [entry, ...importedRoots].flatMap((root) =>
      findNodes(root, 'interface_declaration', 'type_alias_declaration', 'class_declaration'),
    ),
    requireCall.getMatch('TYPE').text(),
  );
  const methods = declarations.filter((declaration) => !isEventMap(declaration)).flatMap(getMembers);
  return {
    moduleName: getStringValue(requireCall.getMatch('NAME')),
    synchronousFunctionNames: getMemberNames(methods.filter((method) => !isAsynchronous(method))),
    asynchronousFunctionNames: getMemberNames(methods.filter(isAsynchronous)),
    eventNames: getMemberNames(declarations.filter(isEventMap).flatMap(getMembers)),
  };
}
