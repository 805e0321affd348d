// Swift and Kotlin cannot be compiled without the platform SDKs, so these tests work on their syntax trees.
import { readdirSync } from 'node:fs';
import type { SgNode } from '@ast-grep/napi';
import { describe, expect, test } from 'vitest';
import { readNativeSurface, readTypeScriptSurface } from './support/module-surface';
import { findNodes, getStringValue, listNativeSources, parseFile } from './support/syntax-trees';

const ANDROID_ONLY_FUNCTION_NAMES = ['showOutputSwitcher'];

/** The parser marks an unexpected token as ERROR, and inserts an empty leaf for a missing one. */
function findSyntaxErrorLines(node: SgNode): number[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) return [node.range().start.line + 1];
  return node.children().flatMap(findSyntaxErrorLines);
}

describe.each(readdirSync('modules'))('%s', (moduleDirectory) => {
  const expected = readTypeScriptSurface(moduleDirectory);

  describe.each(['ios', 'android'] as const)('on %s', (platform) => {
    const actual = readNativeSurface(moduleDirectory, platform);

    test.each(listNativeSources(moduleDirectory, platform))('%s has no syntax error', (filePath) => {
      expect(findSyntaxErrorLines(parseFile(filePath))).toEqual([]);
    });

    test('registers the name that TypeScript requires', () => {
      expect(actual.moduleName).toBe(expected.moduleName);
    });

    test('defines the synchronous functions that TypeScript declares', () => {
      expect(actual.synchronousFunctionNames).toEqual(expected.synchronousFunctionNames);
    });

    test('defines the asynchronous functions that TypeScript declares', () => {
      const expectedNames = expected.asynchronousFunctionNames.filter(
        (name) => platform === 'android' || !ANDROID_ONLY_FUNCTION_NAMES.includes(name),
      );
      expect(expectedNames).not.toEqual([]);
      expect(actual.asynchronousFunctionNames).toEqual(expectedNames);
    });

    test('registers the events that TypeScript declares', () => {
      expect(actual.eventNames).toEqual(expected.eventNames);
    });

    test('sends only registered events', () => {
      expect(actual.eventNames).toEqual(expect.arrayContaining(actual.sentEventNames));
    });
  });
});

describe.each([
  { typeName: 'OutputStopReason', swiftFileName: 'StopReason.swift', kotlinFileName: 'StopReason.kt' },
  { typeName: 'AudioRoute', swiftFileName: 'AudioRoute.swift', kotlinFileName: 'RouteMonitor.kt' },
])('$typeName', ({ typeName, swiftFileName, kotlinFileName }) => {
  test('lists exactly the values that Swift and Kotlin send', () => {
    const swiftRoot = parseFile(`modules/audio-engine/ios/${swiftFileName}`);
    const kotlinRoot = parseFile(
      `modules/audio-engine/android/src/main/java/expo/modules/audioengine/${kotlinFileName}`,
    );
    const declaration = findNodes(
      parseFile('src/services/engine/audio-host.ts'),
      'interface_declaration',
      'type_alias_declaration',
    ).find((node) => node.field('name').text() === typeName);

    const sentValues = [
      ...findNodes(swiftRoot, 'enum_entry').map((entry) => entry.field('name').text()),
      ...findNodes(kotlinRoot, 'enum_entry').flatMap((entry) => findNodes(entry, 'string_literal').map(getStringValue)),
    ];

    expect(new Set(sentValues)).toEqual(new Set(findNodes(declaration, 'literal_type').map(getStringValue)));
  });
});
