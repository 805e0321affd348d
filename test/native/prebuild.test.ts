// Prebuilds a temporary copy of the project, because prebuild also rewrites package.json.
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { beforeAll, describe, expect, test } from 'vitest';
import en from '@/locales/en.json';
import { createTestDirectory } from './support/builds';
import { runExpo } from './support/expo-cli';

const directory = await createTestDirectory();

const PROJECT_FILES = ['app.json', 'package.json', 'package-lock.json', 'tsconfig.json'];
const PROJECT_DIRECTORIES = ['assets', 'modules', 'plugins', 'scripts', 'src', 'synth'];
const LANGUAGE_TAGS = readdirSync('src/locales').flatMap((name) =>
  name.endsWith('.json') ? path.parse(name).name : [],
);

let prebuildOutput: string;

beforeAll(async () => {
  for (const entry of [...PROJECT_FILES, ...PROJECT_DIRECTORIES]) {
    cpSync(entry, path.join(directory, entry), {
      recursive: true,
      filter: (source) => !source.endsWith('c/generated'),
    });
  }
  symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
  const { stdout, stderr } = await runExpo(['prebuild', '--no-install'], directory);
  prebuildOutput = stdout + stderr;
});

test("generates the synthesizer's C source", () => {
  expect(readdirSync(path.join(directory, 'modules/audio-engine/c/generated'))).toEqual(['synth.c', 'synth.h']);
});

test('prints no configuration warning', () => {
  expect(prebuildOutput).not.toMatch(/» (android|ios):/);
});

describe('iOS', () => {
  let infoPlist: Record<string, unknown>;
  beforeAll(async () => {
    const { stdout } = await runExpo(['config', '--type', 'introspect', '--json'], directory);
    infoPlist = JSON.parse(stdout).ios.infoPlist;
  });

  test('allows background audio', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('explains the microphone and motion permissions in the words of the catalog', () => {
    expect(infoPlist).toMatchObject({
      NSMicrophoneUsageDescription: en.permissions.microphone,
      NSMotionUsageDescription: en.permissions.motion,
    });
  });

  test.each(LANGUAGE_TAGS)('localizes the permission prompts in %s', (languageTag) => {
    const { permissions } = JSON.parse(readFileSync(path.join(directory, `src/locales/${languageTag}.json`), 'utf8'));
    const stringsPath = path.join(directory, `ios/Lullglass/Supporting/${languageTag}.lproj/InfoPlist.strings`);
    expect(readFileSync(stringsPath, 'utf8')).toContain(permissions.microphone);
  });

  test('opens JSON documents', () => {
    expect(infoPlist.CFBundleDocumentTypes).toMatchObject([{ LSItemContentTypes: ['public.json'] }]);
  });

  test('rotates to both landscape orientations', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual(
      expect.arrayContaining(['UIInterfaceOrientationLandscapeLeft', 'UIInterfaceOrientationLandscapeRight']),
    );
  });

  test('includes presets in backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('has a privacy manifest', () => {
    expect(existsSync(path.join(directory, 'ios/Lullglass/PrivacyInfo.xcprivacy'))).toBe(true);
  });
});

describe('Android', () => {
  const mainDirectory = path.join(directory, 'android/app/src/main');
  let manifest: AndroidConfig.Manifest.AndroidManifest;
  beforeAll(async () => {
    manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(path.join(mainDirectory, 'AndroidManifest.xml'));
  });

  test("requests only the permissions in use, besides the modules' own", () => {
    const permissionNames = manifest.manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name'].replace('android.permission.', ''));
    expect(permissionNames.sort()).toEqual(['INTERNET', 'RECORD_AUDIO', 'VIBRATE']);
  });

  test("does not register expo-audio's media service beside ours", () => {
    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).service ?? []).toEqual([]);
  });

  test('opens JSON documents', () => {
    const filters = AndroidConfig.Manifest.getMainActivityOrThrow(manifest)['intent-filter'];
    expect(filters.flatMap((filter) => filter.data ?? [])).toContainEqual({
      $: { 'android:scheme': 'content', 'android:mimeType': 'application/json' },
    });
  });

  async function readBackupRules(attributeName: string) {
    const resourceName = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$[attributeName].slice(1);
    return XML.readXMLAsync({ path: path.join(mainDirectory, 'res', `${resourceName}.xml`) });
  }

  test('backs up the preset database up to Android 11', async () => {
    const rules = await readBackupRules('android:fullBackupContent');
    expect(rules['full-backup-content'].include).toContainEqual({ $: { domain: 'database', path: '.' } });
  });

  test('backs up the preset database from Android 12', async () => {
    const [cloudRules] = (await readBackupRules('android:dataExtractionRules'))['data-extraction-rules'][
      'cloud-backup'
    ];
    expect(cloudRules.include).toContainEqual({ $: { domain: 'database', path: '.' } });
  });
});
