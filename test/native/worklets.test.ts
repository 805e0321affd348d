import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { compileReleaseModule, loadReleaseModule } from './support/release-module';
import { findWorkletDefects, listWorkletNames } from './support/worklet-audit';

function listWorkletSources() {
  return readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => path.join('src', fileName))
    .filter((filePath) => /worklet|reanimated|gesture-handler/.test(readFileSync(filePath, 'utf8')));
}

function auditExample(source: string) {
  return findWorkletDefects(compileReleaseModule('src/example.tsx', source));
}

describe('after the release Babel pipeline', () => {
  test("the app's worklets use only what the UI thread can run", () => {
    const defects = listWorkletSources().flatMap((filePath) =>
      findWorkletDefects(loadReleaseModule(filePath)).map((defect) => `${filePath} ${defect}`),
    );
    // `shapeNode` is a parameter there. The next test checks its definition.
    expect(defects).toEqual(['src/hooks/use-pad-gesture.ts calls the untraceable shapeNode']);
  });

  test('shapeNode is a worklet', () => {
    expect(listWorkletNames(loadReleaseModule('src/hooks/use-pad-nodes.ts'))).toContain('shapeNode');
  });
});

describe('the audit reports', () => {
  test('a callee without the directive', () => {
    const defects = auditExample(`
      import { clampNumber } from '@synth/dsp/math';
      export function clampGain(gain) { 'worklet'; return clampNumber(gain, 0, 1); }`);
    expect(defects).toEqual(['calls the non-worklet clampNumber']);
  });

  test('a closure that React Compiler moves out of a worklet', () => {
    const defects = auditExample(`
      import { useDerivedValue } from 'react-native-reanimated';
      export function useNodeIds(nodes) { return useDerivedValue(() => nodes.get().map((node) => node.id)); }`);
    expect(defects).toEqual(['calls the non-worklet _temp']);
  });

  test('a callee that is defined below its caller', () => {
    const defects = auditExample(`
      export function getArea(radius) { 'worklet'; return Math.PI * getSquare(radius); }
      function getSquare(value) { 'worklet'; return value * value; }`);
    expect(defects).toEqual(['captures getSquare before its definition']);
  });

  test('a captured class instance', () => {
    const defects = auditExample(`
      import { LEVEL_RANGE } from '@synth/ranges';
      export function clampLevel(level) { 'worklet'; return LEVEL_RANGE.clampValue(level); }`);
    expect(defects).toEqual(['captures the class instance LEVEL_RANGE']);
  });

  test('a captured constant as a default value', () => {
    const defects = auditExample(`
      const STEP = 0.25;
      export function addStep(value, step = STEP) { 'worklet'; return value + step; }`);
    expect(defects).toEqual(['uses STEP as a default value']);
  });

  test('a React callback that is called without scheduleOnRN', () => {
    const defects = auditExample(`
      import { useTapGesture } from 'react-native-gesture-handler';
      export function useTap(onTap) { return useTapGesture({ onActivate: () => { 'worklet'; onTap(); } }); }`);
    expect(defects).toEqual(['calls the untraceable onTap']);
  });

  test('an imported plain function that is scheduled on the UI thread', () => {
    const defects = auditExample(`
      import { scheduleOnUI } from 'react-native-worklets';
      import { closeScreen } from '@/utils/close-screen';
      scheduleOnUI(closeScreen);`);
    expect(defects).toEqual(['passes a non-worklet to scheduleOnUI']);
  });
});
