import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import 'react-native-gesture-handler/jestSetup';
import { WasmAudioHost } from '../fakes/wasm-audio-host';

// This module only connects a debug build to Metro.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const INTL_CLASSES_MISSING_IN_HERMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

const AUDIO_ENGINE_METHODS = [
  'addListener',
  'getRoute',
  'isHeadTrackingAvailable',
  'readStatus',
  'setNowPlaying',
  'startOutput',
  'stopOutput',
  'writeParameters',
];

/** Returns the app's own native modules, and those whose mock in jest-expo is missing or returns nothing. */
function createNativeModules(audioHost) {
  return {
    AudioEngine: Object.fromEntries(AUDIO_ENGINE_METHODS.map((name) => [name, audioHost[name].bind(audioHost)])),
    StoreBilling: { getPrice: async () => '$4.99', getPurchases: async () => [] },
    ExpoAudio: { AudioPlayer: class {}, AudioRecorder: class {}, setIsAudioActiveAsync: async () => {} },
    ExpoSplashScreen: { preventAutoHideAsync: jest.fn(), hide: jest.fn(), internalMaybeHideAsync: jest.fn() },
  };
}

/** Implements Metro's `require.context` for a module in src/. */
function createRequireContext(directory, recursive, filePattern) {
  const contextDirectory = path.resolve('src', directory);
  const keys = readdirSync(contextDirectory, { recursive }).map((fileName) => `./${fileName}`);
  const requireKey = (key) => require(path.join(contextDirectory, key));
  return Object.assign(requireKey, { keys: () => keys.filter((key) => filePattern.test(key)) });
}

function evaluateEntry() {
  const registerComponent = jest.spyOn(require('react-native').AppRegistry, 'registerComponent');
  // Jest gives each module its own `require`, so only their prototype can supply `context`.
  const requirePrototype = Object.getPrototypeOf(require);
  requirePrototype.context = createRequireContext;
  require('../../index');
  delete requirePrototype.context;
  const [, getRootComponent] = registerComponent.mock.lastCall;
  return getRootComponent();
}

/**
 * Evaluates index.tsx as a fresh install and renders the component that it registers. Each launch has its own module
 * registry, so `prepareDevice` must `require` what it uses, and the result includes that registry's testing library.
 */
export async function launchProductionApp(prepareDevice = undefined) {
  jest.resetModules();
  jest.useFakeTimers();
  for (const className of INTL_CLASSES_MISSING_IN_HERMES) delete Intl[className];
  const audioHost = new WasmAudioHost();
  const nativeModules = createNativeModules(audioHost);
  Object.assign(globalThis.expo.modules, nativeModules);
  jest.doMock('expo-crypto', () => ({ randomUUID }));
  await prepareDevice?.();

  const RootComponent = evaluateEntry();
  const { createElement } = require('react');
  const { act, fireEvent, render } = require('@testing-library/react-native/pure');
  const screen = await render(createElement(RootComponent));

  return {
    screen,
    audioHost,
    splashScreen: nativeModules.ExpoSplashScreen,
    openRoute: (href) => act(async () => require('expo-router').router.navigate(href)),
    pressControl: async (label) => fireEvent.press(await screen.findByLabelText(label)),
  };
}
