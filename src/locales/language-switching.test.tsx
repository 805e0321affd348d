import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { pressControl, renderApp } from '../../test/support/render-app';

async function playRain({ stores, playback }) {
  stores.mix.getState().addNode({ env: 'rain' });
  await playback.startPlayback();
}

async function chooseLanguage(languageName) {
  await pressControl('button', /^Language/);
  await pressControl('radio', languageName);
}

function getInheritedDirection(element) {
  return StyleSheet.flatten(element.props.style)?.direction ?? getInheritedDirection(element.parent);
}

test('translates the open screen', async () => {
  await renderApp('/settings');
  await chooseLanguage('Deutsch');

  expect(screen.getByRole('button', { name: /^Sprache/ })).toBeOnTheScreen();
});

test('keeps the sound playing', async () => {
  const { services } = await renderApp('/settings', { prepareState: playRain });
  await chooseLanguage('Deutsch');

  expect(services.engine).toMatchObject({ isRunning: true, fadeOutSeconds: null });
});

test('translates the lock-screen text', async () => {
  const { services } = await renderApp('/settings', { prepareState: playRain });
  await chooseLanguage('日本語');

  expect(services.engine.nowPlaying).toEqual({ title: '雨', subtitle: 'Lullglass' });
});

test.each([
  ['العربية', 'rtl'],
  ['Deutsch', 'ltr'],
])('lays out %s in the %s direction', async (languageName, expectedDirection) => {
  await renderApp('/settings');
  await chooseLanguage(languageName);

  expect(getInheritedDirection(screen.getAllByText(languageName)[0])).toBe(expectedDirection);
});
