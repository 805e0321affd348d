import { fireEvent, screen } from '@testing-library/react-native';
import { adjustControl, pressControl, renderApp } from '../../../test/support/render-app';
import { performGesture, renderPad } from '../../../test/support/render-pad';

const RAIN = { env: 'rain', color: 0.33, envAmount: 0.5, level: 0.7, width: 0.85 };

async function openRainEditor(otherNodes = []) {
  const pad = await renderPad([RAIN, ...otherNodes]);
  await adjustControl('Rain', 'activate');
  return pad;
}

const getSlider = (name) => screen.getByRole('adjustable', { name });

describe('the color dial', () => {
  test('speaks the nearest color and the slope after a step', async () => {
    await openRainEditor();
    await adjustControl('Noise color', 'increment');
    expect(getSlider('Noise color')).toHaveAccessibilityValue({ text: 'Brown, −5.1 dB per octave' });
  });

  test('moves to a named color when its label is pressed', async () => {
    const pad = await openRainEditor();
    await pressControl('button', 'White');
    expect(pad.getNodes()[0].color).toBe(0.66);
  });

  test('ignores a touch that begins off its arc', async () => {
    const pad = await openRainEditor();
    await performGesture('dial-pan', { x: 150, y: 128 });
    expect(pad.getNodes()[0].color).toBe(0.33);
  });
});

describe('the controls', () => {
  test.each([
    ['Amount', { envAmount: 0.55 }],
    ['Position', { envPosition: 0.35 }],
    ['Restlessness', { envRestless: 0.45 }],
    ['Loudness', { envMix: 0.55 }],
    ['Tone', { tilt: 0.1 }],
    ['Level', { level: 0.75 }],
    ['Width', { width: 0.9 }],
  ])('a step up on %s sets %j', async (sliderName, expected) => {
    const pad = await openRainEditor();
    await adjustControl(sliderName, 'increment');
    expect(pad.getNodes()[0]).toMatchObject(expected);
  });

  test('the amount reads in the words of the chosen environment', async () => {
    await openRainEditor();
    await pressControl('radio', 'Fire');
    expect(getSlider('Amount')).toHaveAccessibilityValue({ text: 'Hearth · 50%' });
  });

  test('with the noise off, an explanation replaces the loudness slider', async () => {
    await openRainEditor();
    await pressControl('switch', 'Noise');
    expect(screen.queryByRole('adjustable', { name: 'Loudness' })).toBeNull();
    expect(screen.getByText(/the environment plays at this sound's level/)).toBeOnTheScreen();
  });

  test('a node without noise or environment shows a hint', async () => {
    await openRainEditor();
    await pressControl('switch', 'Noise');
    await pressControl('radio', 'None');
    expect(screen.getByText(/This sound is silent/)).toBeOnTheScreen();
  });

  test('a motion has an adjustable period', async () => {
    const pad = await openRainEditor();
    await pressControl('radio', 'Orbit');
    await adjustControl('Cycle length', 'increment');
    expect(pad.getNodes()[0]).toMatchObject({ motion: 'orbit', motionPeriodSec: 36 });
  });

  test('Play starts the engine', async () => {
    const pad = await openRainEditor();
    await pressControl('button', 'Play');
    expect(pad.services.engine.isRunning).toBe(true);
  });
});

describe('Duplicate', () => {
  test('continues with a copy of the node', async () => {
    const pad = await openRainEditor();
    await pressControl('button', 'Duplicate');
    expect(pad.getNodes()[1]).toMatchObject({ env: 'rain', color: 0.33 });
    expect(screen.getByText('Sound 2 of 2')).toBeOnTheScreen();
  });

  test('is refused with a notice in a full mix', async () => {
    await openRainEditor(new Array(5).fill({}));
    await pressControl('button', 'Duplicate');
    expect(screen.getByText(/The Pad holds 6 sounds/)).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  test('removes the node and returns to the Pad', async () => {
    const pad = await openRainEditor();
    await pressControl('button', 'Delete');
    expect(pad.getNodes()).toEqual([]);
    expect(pad.getPathname()).toBe('/');
  });

  // The toast follows the header, which has an Undo button too.
  const pressToastUndo = () => fireEvent.press(screen.getAllByRole('button', { name: 'Undo' }).at(-1));

  test('is undone from its toast', async () => {
    const pad = await openRainEditor([{ env: 'wind' }]);
    const expectedNodes = pad.getNodes();
    await pressControl('button', 'Delete');
    await pressToastUndo();
    expect(pad.getNodes()).toEqual(expectedNodes);
  });

  test('keeps a later change when it is undone from its toast', async () => {
    const pad = await openRainEditor([{ env: 'wind', level: 0.2 }]);
    await pressControl('button', 'Delete');
    await adjustControl('Wind', 'increment');
    await pressToastUndo();
    expect(pad.getNodes()).toMatchObject([{ env: 'wind', level: 0.25 }, RAIN]);
  });
});

test('an unknown id leads back to the Pad', async () => {
  const app = await renderApp('/node/unknown');
  await pressControl('button', 'Back to the Pad');
  expect(app.getPathname()).toBe('/');
});
