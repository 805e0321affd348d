// Builds the Android library with its own CMakeLists.txt, for this machine, and loads it into a desktop JVM.
import { cp, realpath, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { SgNode } from '@ast-grep/napi';
import { beforeAll, expect, test } from 'vitest';
import { HOST_SAMPLE_RATE } from '@/services/engine/audio-host';
import { runProgram, translateToC } from '../../scripts/native/synth-compiler';
import { PROBE_RAMP_STEP, ProbeParameter, ProbeStatus } from './fixtures/probe-layout';
import { compileProbeSynth, createTestDirectory } from './support/builds';
import { findNodes, parseFile } from './support/syntax-trees';

const directory = await createTestDirectory();
const outputDirectory = path.join(directory, 'output');

const JAVA_TYPES = {
  Boolean: 'boolean',
  ByteBuffer: 'java.nio.ByteBuffer',
  FloatArray: 'float[]',
  Int: 'int',
  Long: 'long',
  Unit: 'void',
};

function getChildText(node: SgNode, kind: string) {
  return node
    .children()
    .find((child) => child.is(kind))
    ?.text();
}

const kotlinRoot = parseFile('modules/audio-engine/android/src/main/java/expo/modules/audioengine/SynthNative.kt');
const packageName = getChildText(findNodes(kotlinRoot, 'package_header')[0], 'identifier');
const className = getChildText(findNodes(kotlinRoot, 'object_declaration')[0], 'type_identifier');
const externalFunctions = findNodes(kotlinRoot, 'function_declaration').filter(
  (node) => getChildText(node, 'modifiers') === 'external',
);

function translateTypedName(node: SgNode) {
  return `${JAVA_TYPES[getChildText(node, 'user_type') ?? 'Unit']} ${getChildText(node, 'simple_identifier')}`;
}

/** Returns the Java equivalent of the Kotlin object's constants and external functions. */
function translateToJava() {
  const constants = findNodes(kotlinRoot, 'property_declaration')
    .filter((node) => getChildText(node, 'modifiers') === 'const')
    .map(
      (node) =>
        `public static final int ${getChildText(node, 'variable_declaration')} = ${getChildText(node, 'integer_literal')};`,
    );
  const methods = externalFunctions.map(
    (node) => `public native ${translateTypedName(node)}(${findNodes(node, 'parameter').map(translateTypedName)});`,
  );
  const initializer = getChildText(findNodes(kotlinRoot, 'anonymous_initializer')[0], 'statements');
  return [
    `package ${packageName};`,
    `public class ${className} {`,
    `static { ${initializer}; }`,
    ...constants,
    ...methods,
    '}',
  ].join('\n');
}

async function findJniIncludeFlags() {
  const compilerPath = await realpath((await runProgram('which', ['javac'])).stdout.trim());
  const includeDirectory = path.resolve(compilerPath, '../../include');
  return `-I${includeDirectory} -I${includeDirectory}/linux`;
}

async function runScenario(name: string, argument: number) {
  const javaFlags = ['-Xcheck:jni', `-Djava.library.path=${outputDirectory}`, '-cp', outputDirectory];
  return JSON.parse((await runProgram('java', [...javaFlags, 'JniScenarios', name, `${argument}`])).stdout);
}

beforeAll(async () => {
  const moduleDirectory = path.join(directory, 'audio-engine');
  await cp('modules/audio-engine', moduleDirectory, { recursive: true });
  await translateToC(await compileProbeSynth(directory), path.join(moduleDirectory, 'c/generated'));
  const cmakeFlags = ['-DCMAKE_C_COMPILER=clang', `-DCMAKE_C_FLAGS=-Werror ${await findJniIncludeFlags()}`];
  await runProgram('cmake', ['-S', path.join(moduleDirectory, 'android'), '-B', outputDirectory, ...cmakeFlags]);
  await runProgram('cmake', ['--build', outputDirectory]);

  const javaPath = path.join(directory, `${className}.java`);
  await writeFile(javaPath, translateToJava());
  await runProgram('javac', ['-d', outputDirectory, javaPath, 'test/native/fixtures/JniScenarios.java']);
});

test('exports one symbol for each external Kotlin function, and no other', async () => {
  const libraryPath = path.join(outputDirectory, 'libaudio_engine.so');
  const { stdout } = await runProgram('nm', ['--dynamic', '--defined-only', '--just-symbols', libraryPath]);

  const prefix = `Java_${packageName.replaceAll('.', '_')}_${className}_`;
  const expectedSymbols = externalFunctions.map((node) => prefix + getChildText(node, 'simple_identifier'));
  expect(stdout.trim().split('\n').sort()).toEqual(expectedSymbols.sort());
});

test.each([1, 512, 1300])('fills an array of %i interleaved frames', async (frameCount) => {
  const samples = await runScenario('renderFrames', frameCount);

  const expectedIndices = Array.from({ length: frameCount }).flatMap((_, index) => [index, -index]);
  expect(samples.map((sample: number) => Math.round(sample / PROBE_RAMP_STEP))).toEqual(expectedIndices);
});

test('passes parameters and status through direct buffers', async () => {
  expect((await runScenario('exchangeValue', 42))[ProbeStatus.Value]).toBe(42);
});

test('rejects a parameter buffer of the wrong size', async () => {
  expect(await runScenario('writeParameters', ProbeParameter.Count - 1)).toBe(false);
});

test.each([false, true])("returns Kotlin's finished constant only when finished (%s)", async (isFinished) => {
  expect(await runScenario('isFinished', Number(isFinished))).toBe(isFinished);
});

test('analyzes only the captured part of an array', async () => {
  expect((await runScenario('analyzeSamples', 1280))[ProbeStatus.InputSum]).toBe(1280);
});

test('uses the sample rate that TypeScript assumes', async () => {
  expect((await runScenario('analyzeSamples', 0))[ProbeStatus.Value]).toBe(HOST_SAMPLE_RATE);
});
