import { fireEvent, screen } from '@testing-library/react-native';
import { TAB_ROLE } from '@/components/layout/tabs';
import { adjustControl, pressControl, renderApp } from './support/render-app';

// Each test completes one job as a screen reader user would: by role and label, with no drag, pinch or rotation.

async function addRainFromList() {
  await pressControl('button', 'Show as a list');
  await pressControl('button', 'Add a sound');
  await pressControl('button', 'Edit Brown noise');
  await pressControl('radio', 'Rain');
  await pressControl('button', 'Close');
}

async function saveMixAs(name) {
  await pressControl(TAB_ROLE, 'Presets');
  await pressControl('button', 'Save current');
  await fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressControl('button', 'Save');
}

function expectSpokenValue(name, expectedText) {
  expect(screen.getByRole('adjustable', { name })).toHaveAccessibilityValue({ text: expectedText });
}

test('a sound is added and shaped', async () => {
  await renderApp();
  await addRainFromList();

  await pressControl('button', 'Edit Rain');
  await adjustControl('Level', 'increment');
  await pressControl('button', 'Close');

  expectSpokenValue('Rain', 'brown, 75%, in front');
});

test('a sound is placed in the room', async () => {
  await renderApp();
  await addRainFromList();

  await pressControl(TAB_ROLE, 'Space');
  await adjustControl('Rain', 'decrement');
  await pressControl(TAB_ROLE, 'Pad');

  expectSpokenValue('Rain', /front left$/);
});

test('a saved mix plays again after another preset replaced it', async () => {
  await renderApp();
  await addRainFromList();
  await saveMixAs('Porch');
  await pressControl('button', 'Deep sleep');
  await pressControl('button', 'Pause');

  await pressControl('button', 'Porch');
  await pressControl(TAB_ROLE, 'Pad');

  expect(screen.getByRole('button', { name: 'Edit Rain' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('a starter plays with a sleep timer on the bedside player', async () => {
  await renderApp();
  await pressControl('button', 'Soft rain');

  await pressControl('button', 'Sleep timer');
  await pressControl('button', '45 min');
  await pressControl('button', 'Open the bedside player');

  expect(screen.getByLabelText('45 min left')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('music plays alone in a chosen feel', async () => {
  await renderApp();
  await pressControl(TAB_ROLE, 'Music');

  await pressControl('switch', 'Ambient music');
  await pressControl('radio', 'Dark');
  await pressControl('button', 'Play');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});
