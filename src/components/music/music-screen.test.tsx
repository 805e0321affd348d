import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { IDLE_ACTIVITY } from '@/services/engine/engine-activity';
import { adjustControl, pressControl, renderApp } from '../../../test/support/render-app';

jest.mock('expo-haptics');

const B_MINOR_SEVENTH = { ...IDLE_ACTIVITY, chordRoot: 11, chordIntervalMask: 0b0100_1000_1001 };

async function renderPlayingChord(url) {
  const app = await renderApp(url, { prepareState: ({ stores }) => stores.mix.getState().updateMusic({ on: true }) });
  await pressControl('button', 'Play');
  await act(() => app.services.engine.monitor.emitEvent('activity', B_MINOR_SEVENTH));
  return app;
}

async function renderKeys() {
  const app = await renderApp('/keys');
  await fireEvent(screen.getByTestId('piano-keyboard'), 'layout', {
    nativeEvent: { layout: { width: 700, height: 260 } },
  });
  return app;
}

describe('Music', () => {
  test('says that the music is off', async () => {
    await renderApp('/music');
    expect(screen.getByText('Music is off')).toBeOnTheScreen();
  });

  test('the switch turns the music on', async () => {
    const { services } = await renderApp('/music');
    await pressControl('switch', 'Ambient music');
    expect(services.engine.music.on).toBe(true);
  });

  test('a note of the wheel sets the key', async () => {
    const { services } = await renderApp('/music');
    await pressControl('radio', 'F♯');
    expect(services.engine.music.key).toBe(6);
  });

  test('a feel sets its default chord and voice', async () => {
    const { services } = await renderApp('/music');
    await pressControl('radio', 'Bowl');
    expect(services.engine.music).toMatchObject({ feel: 'bowl', chord: 'fifth', voice: 'bowl' });
  });

  test('Instrument starts collapsed on a phone', async () => {
    await renderApp('/music');
    expect(screen.queryByRole('adjustable', { name: 'Tuning' })).toBeNull();
  });

  test('Instrument starts expanded on a tablet', async () => {
    await renderApp('/music', { windowSize: { width: 1180, height: 820 } });
    expect(screen.getByRole('button', { name: 'Instrument' })).toBeExpanded();
  });

  test.each([
    ['Singing bowls', { voice: 'bowl' }],
    ['Minor ninth', { chord: 'minorNinth' }],
    ['Equal', { intervals: 'equal' }],
  ])('%s sets %j', async (name, expectedSettings) => {
    const { services } = await renderApp('/music');
    await pressControl('button', 'Instrument');
    await pressControl('radio', name);
    expect(services.engine.music).toMatchObject(expectedSettings);
  });

  test.each([
    ['Alive', { alive: 0.25 }, 'Gentle'],
    ['Vibrato', { vibrato: 0.05 }, 'Slight'],
    ['Width', { width: 0.65 }, 'Wide'],
    ['Cycle length', { cycleSec: 90 }, '1 min 30 s'],
    ['Tuning', { tuningHz: 436 }, '436 Hz'],
  ])('decrementing %s sets %j and reads "%s"', async (name, expectedSettings, expectedText) => {
    const { services } = await renderApp('/music');
    await pressControl('button', 'Instrument');
    await adjustControl(name, 'decrement');
    expect(services.engine.music).toMatchObject(expectedSettings);
    expect(screen.getByRole('adjustable', { name })).toHaveAccessibilityValue({ text: expectedText });
  });

  test('names the sounding chord', async () => {
    await renderPlayingChord('/music');
    expect(screen.getByText('B minor 7')).toBeOnTheScreen();
  });

  test('shows the key instead of a chord after a pause', async () => {
    await renderPlayingChord('/music');
    await pressControl('button', 'Pause');
    expect(screen.getByText('Key of D')).toBeOnTheScreen();
  });

  test('the Keys button opens Keys', async () => {
    const app = await renderApp('/music');
    await pressControl('button', 'Keys');
    expect(app.getPathname()).toBe('/keys');
  });
});

describe('Keys', () => {
  test('a key sets the music key', async () => {
    const { services } = await renderKeys();
    await pressControl('radio', 'B♭');
    expect(services.engine.music.key).toBe(10);
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('B♭');
  });

  test('a key plays a haptic', async () => {
    await renderKeys();
    Haptics.selectionAsync.mockClear();
    await pressControl('radio', 'G');
    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
  });

  test('Turn on enables music that is off', async () => {
    const { services } = await renderKeys();
    await pressControl('button', 'Turn on');
    expect(services.engine.music.on).toBe(true);
  });

  test('names the sounding chord', async () => {
    await renderPlayingChord('/keys');
    expect(screen.getByText('Now playing B minor 7')).toBeOnTheScreen();
  });
});
