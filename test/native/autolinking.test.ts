import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { runProgram } from '../../scripts/native/synth-compiler';
import { listNativeSources } from './support/syntax-trees';

async function resolveModule(moduleDirectory: string, platform: 'apple' | 'android') {
  const { stdout } = await runProgram('npx', [
    '--no',
    '--',
    'expo-modules-autolinking',
    'resolve',
    '--platform',
    platform,
    '--json',
  ]);
  return JSON.parse(stdout).modules.find((module) => module.packageName === moduleDirectory);
}

function readMedia3Version(packageDirectory: string) {
  return readFileSync(path.join(packageDirectory, 'android/build.gradle'), 'utf8').match(/Media3Version = "(.+)"/)[1];
}

test.each(readdirSync('modules'))('links the Swift module class of %s', async (moduleDirectory) => {
  const [{ class: className }] = (await resolveModule(moduleDirectory, 'apple')).modules;
  expect(listNativeSources(moduleDirectory, 'ios')).toContain(`modules/${moduleDirectory}/ios/${className}.swift`);
});

test.each(readdirSync('modules'))('links the Kotlin module class of %s', async (moduleDirectory) => {
  const [{ classifier }] = (await resolveModule(moduleDirectory, 'android')).projects[0].modules;
  const expectedPath = `modules/${moduleDirectory}/android/src/main/java/${classifier.replaceAll('.', '/')}.kt`;
  expect(listNativeSources(moduleDirectory, 'android')).toContain(expectedPath);
});

test('depends on the same Media3 version as expo-audio', () => {
  expect(readMedia3Version('modules/audio-engine')).toBe(readMedia3Version('node_modules/expo-audio'));
});
