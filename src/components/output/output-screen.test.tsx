import { act, screen } from '@testing-library/react-native';
import { EQUALIZER_CURVES } from '@/models/equalizer-curves';
import { DEFAULT_EQUALIZER_SETTINGS } from '@/models/equalizer-settings';
import { adjustControl, pressControl, renderApp } from '../../../test/support/render-app';
import { getGainY, getResponsePoints } from './equalizer-geometry';

test('the header names the current device', async () => {
  const app = await renderApp('/output');
  await act(() => app.services.engine.changeRoute({ kind: 'externalSpeaker', name: 'Bedroom' }));
  expect(screen.getByText('Plays on Bedroom')).toBeOnTheScreen();
});

test.each([
  ['Volume', { volume: 0.85 }],
  ['Balance', { balance: -0.1 }],
])('the %s slider reaches the engine', async (name, expected) => {
  const app = await renderApp('/output');
  await adjustControl(name, 'decrement');
  expect(app.services.engine.output).toMatchObject(expected);
});

test.each([
  ['Mix with others', { mixWithOthers: true }],
  ['Mono', { mono: true }],
])('the %s switch reaches the engine', async (name, expected) => {
  const app = await renderApp('/output');
  await pressControl('switch', name);
  expect(app.services.engine.output).toMatchObject(expected);
});

test('choosing a mode turns Automatic off', async () => {
  await renderApp('/output');
  await pressControl('radio', 'Spatial');
  expect(screen.getByRole('switch', { name: 'Automatic' })).not.toBeChecked();
});

describe('equalizer', () => {
  test('a band steps by 1 dB', async () => {
    const app = await renderApp('/output');
    await adjustControl('2.4 kHz', 'increment');
    expect(app.services.engine.equalizer.eqGainsDb).toEqual([0, 0, 0, 0, 1, 0, 0]);
  });

  test('a band stops at +12 dB', async () => {
    const prepareState = ({ stores }) => stores.mix.getState().updateEqualizer({ eqGainsDb: [12, 0, 0, 0, 0, 0, 0] });
    await renderApp('/output', { prepareState });
    await adjustControl('60 Hz', 'increment');
    expect(screen.getByRole('adjustable', { name: '60 Hz' })).toHaveAccessibilityValue({ text: '+12 dB' });
  });

  test('a starting curve sets the bands and the cuts', async () => {
    const app = await renderApp('/output');
    await pressControl('radio', 'Small speaker');
    expect(app.services.engine.equalizer).toEqual(EQUALIZER_CURVES.smallSpeaker);
  });

  test('Reset restores the flat response', async () => {
    const app = await renderApp('/output');
    await pressControl('radio', 'Soft');
    await pressControl('button', 'Reset');
    expect(app.services.engine.equalizer).toEqual(DEFAULT_EQUALIZER_SETTINGS);
  });

  test('the curve peaks at the handle of a single raised band', () => {
    const points = getResponsePoints({ ...DEFAULT_EQUALIZER_SETTINGS, eqGainsDb: [0, 0, 0, 6, 0, 0, 0] }, 350);
    const peak = points.reduce((highest, point) => (point.y < highest.y ? point : highest));
    expect(Math.hypot(peak.x - 175, peak.y - getGainY(6))).toBeLessThan(2);
  });

  test('the curve includes the low cut', () => {
    const [firstPoint] = getResponsePoints({ ...DEFAULT_EQUALIZER_SETTINGS, lowCutHz: 200 }, 350);
    expect(firstPoint.y).toBeCloseTo(getGainY(-40), 0);
  });
});
