import { expect, test } from '@playwright/test';
import { measurePeak, measureRmsDb } from '../../scripts/audio/statistics';
import { captureOutput } from './capture-output';
import { openApp } from './open-app';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function expectSound(page) {
  return expect.poll(async () => measureRmsDb((await captureOutput(page)).left)).toBeGreaterThan(-45);
}

function expectSilence(page) {
  return expect.poll(async () => measurePeak((await captureOutput(page)).left)).toBe(0);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, '/player');
  await page.evaluate(() => lullglass.runtime.stores.mix.getState().addNode());
  await getButton(page, 'Play').click();
  await expectSound(page);
});

test('Pause silences the output, and Play restores it', async ({ page }) => {
  await getButton(page, 'Pause').click();
  await expectSilence(page);

  await getButton(page, 'Play').click();
  await expectSound(page);
});

test('a simulated call silences the output until it ends', async ({ page }) => {
  await getButton(page, 'Device simulator').click();
  await page.getByRole('switch', { name: 'Phone call' }).click();
  await expectSilence(page);

  await page.getByRole('switch', { name: 'Phone call' }).click();
  await expectSound(page);
});

test('a head turn to the left moves a frontal sound to the right ear', async ({ page }) => {
  await getButton(page, 'Device simulator').click();
  await page.getByRole('radio', { name: 'AirPods Pro' }).click();
  await page.evaluate(() => lullglass.runtime.playback.selectOutputMode('headTracked'));
  // The first yaw sample becomes the reference, so the head turns gradually.
  let yawRadians = 0;

  async function turnAndMeasureDifferenceDb() {
    yawRadians = Math.min(yawRadians + 0.3, Math.PI / 2);
    await page.evaluate((radians) => lullglass.audioHost.setHeadYaw(radians), yawRadians);
    const { left, right } = await captureOutput(page);
    return measureRmsDb(right) - measureRmsDb(left);
  }

  await expect.poll(turnAndMeasureDifferenceDb).toBeGreaterThan(3);
});

test('resizing a phone-sized window to landscape opens the visualizer', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });

  await expect(page).toHaveURL(/\/visualizer$/);
});
