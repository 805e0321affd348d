import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { FakeFiles } from '../fakes/fake-files';
import streamFile from '../fixtures/presets/stream.noisepreset.json';
import { addPreset, getPresetNames } from '../support/presets';
import { pressControl, renderApp, renderRuntime } from '../support/render-app';
import { startRuntime } from '../support/start-runtime';

const STREAM_JSON = JSON.stringify(streamFile);

// The router copies these functions on its first render, so the spies must exist before it.
const getLinkingUrl = jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL');
const addUrlListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');

async function importText(app, text) {
  app.services.files.setPickedText(text);
  await pressControl('button', 'Import');
}

describe('check 8: a saved preset', () => {
  async function shareStream() {
    const { services } = await renderApp('/presets', { prepareState: (runtime) => addPreset(runtime, 'Stream') });
    await pressControl('button', 'Options for Stream');
    await pressControl('button', 'Share as file');
    await screen.unmount();
    return services.files.sharedFiles[0];
  }

  async function importSharedStream() {
    const { json } = await shareStream();
    const app = await renderApp('/presets');
    await importText(app, json);
    return app;
  }

  test('is shared as a JSON file', async () => {
    const { fileName, json } = await shareStream();
    expect(fileName).toBe('Stream.noisepreset.json');
    expect(JSON.parse(json)).toMatchObject({ format: 'noisepreset', version: 1, name: 'Stream' });
  });

  test('imports on a clean install without playing', async () => {
    const app = await importSharedStream();
    expect(getPresetNames(app)).toEqual(['Stream']);
    expect(app.services.engine.isRunning).toBe(false);
  });

  test('plays when tapped after the import', async () => {
    const { engine } = (await importSharedStream()).services;
    await pressControl('button', 'Stream');
    expect(engine.isRunning).toBe(true);
    expect([...engine.nodes.values()]).toMatchObject([{ env: 'water' }, { motion: 'breathe' }]);
  });
});

test.each([
  [STREAM_JSON.slice(0, 300), "It's damaged or isn't UTF-8 JSON."],
  [STREAM_JSON.replace('"version":1', '"version":2'), 'It needs a newer version of Lullglass.'],
  [STREAM_JSON.replace('water', 'lava'), 'The field “nodes[0].env” has an invalid value.'],
])('check 9: corrupted file %# shows the error and creates no preset', async (text, expectedCause) => {
  const app = await renderApp('/presets');
  await importText(app, text);
  expect(screen.getByText("This file isn't a valid preset.")).toBeOnTheScreen();
  expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  expect(getPresetNames(app)).toEqual([]);
});

describe('a file that another app opens', () => {
  const IOS_URI = 'file:///Documents/Inbox/Rain%20+%20wind%20%231.json';
  const ANDROID_URI = 'content://documents/document/primary%3ADownload%2FStream.json?account=1&part=2';

  function createFiles(uri, text) {
    const files = new FakeFiles();
    files.textByUri.set(uri, text);
    return files;
  }

  /** Launches the app for the first time with `uri`, which the router reads from expo-linking or React Native. */
  async function launchWithUri(uri, files) {
    getLinkingUrl.mockReturnValue(uri);
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(uri);
    const runtime = await startRuntime({ files });
    const { getPathname } = await renderRuntime(runtime, null);
    return { ...runtime, getPathname };
  }

  async function sendUriToRunningApp(uri, files) {
    const app = await renderApp('/settings', { services: { files } });
    const [, handleUrl] = addUrlListener.mock.lastCall;
    await act(() => handleUrl({ url: uri }));
    return app;
  }

  test.each([IOS_URI, ANDROID_URI])('is imported from %s without playing', async (uri) => {
    const app = await sendUriToRunningApp(uri, createFiles(uri, STREAM_JSON));
    await pressControl('button', 'Add to my presets');
    expect(app.getPathname()).toBe('/presets');
    expect(screen.getByRole('button', { name: 'Stream' })).toBeOnTheScreen();
    expect(app.services.engine.isRunning).toBe(false);
  });

  test('is imported on first launch, before the tour', async () => {
    const app = await launchWithUri(ANDROID_URI, createFiles(ANDROID_URI, STREAM_JSON));
    await pressControl('button', 'Add to my presets');
    expect(getPresetNames(app)).toEqual(['Stream']);
    expect(app.getPathname()).toBe('/tour');
  });

  test('shows why it is invalid', async () => {
    await launchWithUri(IOS_URI, createFiles(IOS_URI, '{}'));
    expect(screen.getByText("It's another kind of file.")).toBeOnTheScreen();
  });

  test('shows that it could not be read', async () => {
    await launchWithUri(ANDROID_URI, new FakeFiles());
    expect(screen.getByText("This file couldn't be opened.")).toBeOnTheScreen();
  });
});
