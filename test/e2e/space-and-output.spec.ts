import { expect, test } from '@playwright/test';
import { measureRmsDb } from '../../scripts/audio/statistics';
import { captureOutput } from './capture-output';
import { openApp } from './open-app';
import { createTouchscreen, getCenter } from './touchscreen';

test.use({ hasTouch: true });

async function dragSlider(page, name, offset) {
  const touchscreen = await createTouchscreen(page);
  await touchscreen.pressFingers(await getCenter(page.getByRole('slider', { name, exact: true })));
  await touchscreen.moveFingers(offset);
  await touchscreen.liftFingers();
}

test('dragging a source to the right makes the right channel louder', async ({ page }) => {
  await openApp(page, '/space');
  await page.evaluate(() => lullglass.runtime.stores.mix.getState().addNode());
  await page.getByRole('button', { name: 'Play', exact: true }).tap();
  await dragSlider(page, 'Pink noise', { x: 100, y: 100 });

  const measureLevelDifferenceDb = async () => {
    const { left, right } = await captureOutput(page);
    return measureRmsDb(right) - measureRmsDb(left);
  };
  await expect.poll(measureLevelDifferenceDb).toBeGreaterThan(6);
});

test('dragging an equalizer band up raises its gain to the limit', async ({ page }) => {
  await openApp(page, '/output');
  await dragSlider(page, '1 kHz', { x: 0, y: -120 });
  await expect(page.getByRole('slider', { name: '1 kHz', exact: true })).toHaveAttribute('aria-valuetext', '+12 dB');
});

test('one drag of a slider is one undo step', async ({ page }) => {
  await openApp(page, '/space');
  await dragSlider(page, 'Room size', { x: 120, y: 0 });
  expect(await page.evaluate(() => lullglass.runtime.stores.mix.getState().undoStack)).toHaveLength(1);
});
