import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { createTestDirectory } from './support/builds';
import { runExpo } from './support/expo-cli';

const directory = await createTestDirectory();

const MAX_RELEASE_BYTE_COUNT = 8_000_000;

function readExportedJson(relativePath: string) {
  return JSON.parse(readFileSync(path.join(directory, relativePath), 'utf8'));
}

beforeAll(async () => {
  await runExpo(['export', '--platform', 'ios', '--platform', 'android', '--source-maps', '--output-dir', directory]);
});

describe.each(['ios', 'android'])('the %s release bundle', (platform) => {
  let shippedPaths: string[];
  let sourcePaths: string[];
  beforeAll(() => {
    const { bundle, assets } = readExportedJson('metadata.json').fileMetadata[platform];
    shippedPaths = [bundle, ...new Set<string>(assets.map((asset) => asset.path))];
    sourcePaths = readExportedJson(`${bundle}.map`).sources;
  });

  test('contains the native audio host', () => {
    expect(sourcePaths).toContain('/modules/audio-engine/index.ts');
  });

  test('contains no development or test code', () => {
    expect(sourcePaths.filter((source) => /^\/(dev|scripts|test)\/|\.test\.tsx?$/.test(source))).toEqual([]);
  });

  test("does not replace react-native with NativeWind's wrapper, which hides exports that Expo needs", () => {
    expect(sourcePaths.filter((source) => /react-native-css\/.*components\/index/.test(source))).toEqual([]);
  });

  test('is at most 8 MB with its assets', () => {
    const byteCount = shippedPaths.reduce(
      (sum, shippedPath) => sum + statSync(path.join(directory, shippedPath)).size,
      0,
    );
    expect(byteCount).toBeLessThanOrEqual(MAX_RELEASE_BYTE_COUNT);
  });
});
