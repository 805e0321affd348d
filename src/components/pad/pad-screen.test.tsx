import { act, screen } from '@testing-library/react-native';
import { getPresetNames } from '../../../test/support/presets';
import { adjustControl, pressControl } from '../../../test/support/render-app';
import { renderPad } from '../../../test/support/render-pad';

const RAIN = { env: 'rain', color: 0.33, tilt: 0, level: 0.4, width: 0.5, azimuthDeg: 315 };

describe('the empty Pad', () => {
  test('adds a node from its button', async () => {
    await renderPad();
    await pressControl('button', 'Add a sound');
    expect(screen.getByRole('adjustable', { name: 'Brown noise' })).toBeOnTheScreen();
  });

  test('shows the name of a starter after its tile is pressed', async () => {
    await renderPad();
    await pressControl('button', 'Soft rain');
    expect(screen.getByRole('heading', { name: 'Soft rain' })).toBeOnTheScreen();
  });

  test('links to all presets', async () => {
    const pad = await renderPad();
    await pressControl('button', 'See all');
    expect(pad.getPathname()).toBe('/presets');
  });

  test('has no Undo button', async () => {
    await renderPad();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('a node under a screen reader', () => {
  test.each([
    ['increment', { level: 0.45 }],
    ['decrement', { level: 0.35 }],
    ['darken', { tilt: -0.1 }],
    ['brighten', { tilt: 0.1 }],
    ['narrow', { width: 0.45 }],
    ['widen', { width: 0.55 }],
  ])('the %s action sets %j', async (actionName, expected) => {
    const pad = await renderPad([RAIN]);
    await adjustControl('Rain', actionName);
    expect(pad.getNodes()[0]).toMatchObject(expected);
  });

  test('speaks its color, new level and direction', async () => {
    await renderPad([RAIN]);
    await adjustControl('Rain', 'increment');
    expect(screen.getByRole('adjustable', { name: 'Rain' })).toHaveAccessibilityValue({
      text: 'brown, 45%, front left',
    });
  });

  test('opens its editor when activated', async () => {
    const pad = await renderPad([RAIN]);
    await adjustControl('Rain', 'activate');
    expect(pad.getPathname()).toBe(`/node/${pad.getNodes()[0].id}`);
  });

  test('leaves the Pad empty after its delete action', async () => {
    await renderPad([RAIN]);
    await adjustControl('Rain', 'delete');
    expect(screen.getByText('Tap anywhere to add a sound')).toBeOnTheScreen();
  });
});

describe('the list view', () => {
  async function renderList(nodes) {
    const pad = await renderPad(nodes);
    await pressControl('button', 'Show as a list');
    return pad;
  }

  test('adds a node', async () => {
    await renderList([RAIN]);
    await pressControl('button', 'Add a sound');
    expect(screen.getByRole('button', { name: 'Edit Pink noise' })).toBeOnTheScreen();
  });

  test("adjusts and speaks a node's level", async () => {
    await renderList([RAIN]);
    await adjustControl('Rain', 'decrement');
    expect(screen.getByRole('adjustable', { name: 'Rain' })).toHaveAccessibilityValue({
      text: 'brown, 35%, front left',
    });
  });

  test("opens a node's editor", async () => {
    const pad = await renderList([RAIN]);
    await pressControl('button', 'Edit Rain');
    expect(pad.getPathname()).toBe(`/node/${pad.getNodes()[0].id}`);
  });
});

describe('the header and the transport bar', () => {
  test('a preset is marked once it is edited', async () => {
    const pad = await renderPad([RAIN]);
    await act(() => pad.stores.mix.getState().markSaved({ presetId: 'cabin', name: 'Cabin' }));
    expect(screen.queryByRole('img', { name: 'Edited' })).toBeNull();
    await adjustControl('Rain', 'increment');
    expect(screen.getByRole('img', { name: 'Edited' })).toBeOnTheScreen();
  });

  test('an edited mix is saved without leaving the Pad', async () => {
    const pad = await renderPad([RAIN]);
    await pressControl('button', 'Save this mix');
    await pressControl('button', 'Save');
    expect(getPresetNames(pad)).toEqual(['Rain']);
  });

  test('Undo reverts the last change', async () => {
    const pad = await renderPad([RAIN]);
    await adjustControl('Rain', 'increment');
    await pressControl('button', 'Undo');
    expect(pad.getNodes()[0].level).toBe(0.4);
  });

  test("the volume slider sets the engine's volume", async () => {
    const pad = await renderPad([RAIN]);
    await adjustControl('Volume', 'decrement');
    expect(pad.services.engine.output.volume).toBe(0.85);
  });

  test.each([
    ['Open the bedside player', '/player'],
    ['Open the visualizer', '/visualizer'],
  ])('"%s" opens %s', async (buttonName, expectedPathname) => {
    const pad = await renderPad([RAIN]);
    await pressControl('button', buttonName);
    expect(pad.getPathname()).toBe(expectedPathname);
  });
});

test.each([
  ['a landscape tablet', 2, { width: 1180, height: 820 }],
  ['a portrait tablet', 2, { width: 820, height: 1180 }],
  ['half of a split view', 2, { width: 585, height: 820 }],
  ['a third of a split view', 0, { width: 375, height: 820 }],
])('%s shows %d of the visualizer and keys panels', async (_name, expectedCount, windowSize) => {
  await renderPad([RAIN], { windowSize });
  expect(screen.queryAllByRole('heading', { name: /^(Visualizer|Key)/ })).toHaveLength(expectedCount);
});
