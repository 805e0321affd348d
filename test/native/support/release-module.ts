import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { type NodePath, parseSync, transformSync, traverse } from '@babel/core';

/** What Metro tells babel-preset-expo in a release build. */
const RELEASE_CALLER = {
  name: 'metro',
  bundler: 'metro',
  platform: 'ios',
  engine: 'hermes',
  isDev: false,
  supportsReactCompiler: true,
  supportsStaticESM: true,
};

export interface ReleaseModule {
  filePath: string;
  program: NodePath;
}

const modulesByPath = new Map<string, ReleaseModule>();

/** Returns the syntax tree of `source` after React Compiler and the worklets plugin. */
export function compileReleaseModule(filePath: string, source: string): ReleaseModule {
  const { code } = transformSync(source, { filename: filePath, envName: 'production', caller: RELEASE_CALLER });
  let program: NodePath;
  // Parsing the output again gives accurate scopes and positions.
  traverse(parseSync(code, { configFile: false }), {
    Program(programPath) {
      program = programPath;
    },
  });
  return { filePath, program };
}

export function loadReleaseModule(filePath: string): ReleaseModule {
  if (!modulesByPath.has(filePath)) {
    modulesByPath.set(filePath, compileReleaseModule(filePath, readFileSync(filePath, 'utf8')));
  }
  return modulesByPath.get(filePath);
}

/** Returns the project module that `specifier` names in `importer`, or `undefined` for a package. */
export function loadImportedModule(importer: ReleaseModule, specifier: string): ReleaseModule | undefined {
  const basePath = specifier.startsWith('.')
    ? path.join(path.dirname(importer.filePath), specifier)
    : specifier.replace(/^@\//, 'src/').replace(/^@synth\//, 'synth/');
  const filePath = [`${basePath}.ts`, `${basePath}.tsx`].find(existsSync);
  return filePath && loadReleaseModule(filePath);
}
