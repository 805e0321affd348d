import catalog from '@/locales/en.json';
import { measureRmsDb } from '../scripts/audio/statistics';
import streamFile from './fixtures/presets/stream.noisepreset.json';
import { launchProductionApp } from './support/launch-production-app';

const AUDIBLE_LEVEL_DB = -45;
const ROUTES = [
  '/',
  '/presets',
  '/music',
  '/space',
  '/output',
  '/settings',
  '/player',
  '/visualizer',
  '/keys',
  '/unlock',
];

let app: Awaited<ReturnType<typeof launchProductionApp>>;

afterEach(() => app.screen.unmount());

async function playStarter() {
  await app.pressControl('Skip');
  await app.pressControl('Soft rain');
}

function measureOutputLevelDb() {
  return measureRmsDb(app.audioHost.renderSeconds(2).left);
}

/** Opens every route while a starter plays, and returns those on which `predicate` holds. */
async function filterRoutes(predicate) {
  const matchingRoutes = [];
  await playStarter();
  for (const route of ROUTES) {
    await app.openRoute(route);
    if (predicate()) matchingRoutes.push(route);
  }
  return matchingRoutes;
}

async function receiveFile(fileName, json) {
  const { File, Paths } = require('expo-file-system');
  const file = new File(Paths.cache, fileName);
  await file.write(json);
  // expo-router reads the launch URL from expo-linking on iOS, and from React Native on Android.
  jest.spyOn(require('expo-linking'), 'getLinkingURL').mockReturnValue(file.uri);
  require('react-native').Linking.getInitialURL.mockResolvedValue(file.uri);
}

test('a starter plays after the first launch', async () => {
  app = await launchProductionApp();
  await playStarter();
  expect(measureOutputLevelDb()).toBeGreaterThan(AUDIBLE_LEVEL_DB);
});

test('the sound continues after the system unmounts the React tree', async () => {
  app = await launchProductionApp();
  await playStarter();
  await app.screen.unmount();
  expect(measureOutputLevelDb()).toBeGreaterThan(AUDIBLE_LEVEL_DB);
});

test('the splash screen hides when the first screen renders', async () => {
  app = await launchProductionApp();
  await app.screen.findByLabelText('Skip');
  expect(app.splashScreen.hide).toHaveBeenCalled();
});

test('a launch with a file from another app offers to import it', async () => {
  app = await launchProductionApp(() => receiveFile('Rain & 100% wind.noisepreset.json', JSON.stringify(streamFile)));
  expect(await app.screen.findByRole('heading', { name: streamFile.name })).toBeTruthy();
});

test('every screen renders on the device services', async () => {
  app = await launchProductionApp();
  expect(await filterRoutes(() => app.screen.queryByText(catalog.errorScreen.title))).toEqual([]);
});

test('no view has `style={false}`, for which react-native-css discards the classes', async () => {
  app = await launchProductionApp();
  const hasFalseStyle = () => app.screen.container.queryAll((view) => view.props.style === false).length > 0;
  expect(await filterRoutes(hasFalseStyle)).toEqual([]);
});
