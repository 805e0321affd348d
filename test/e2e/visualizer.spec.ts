import { expect, test } from '@playwright/test';
import { openApp } from './open-app';

/** Returns the drawn ribbon's thickness near 3.6 kHz divided by its thickness near 180 Hz. */
function measureThicknessRatio(page) {
  return page
    .getByTestId('spectrum-ribbon')
    .locator('path')
    .first()
    .evaluate((path) => {
      const { width, height } = path.ownerSVGElement.getBoundingClientRect();
      const measureThickness = (x) =>
        Array.from({ length: height }).filter((_, y) => path.isPointInFill(new DOMPoint(x, y))).length;
      return measureThickness(0.75 * width) / measureThickness(0.25 * width);
    });
}

async function playNoise(page, color) {
  await openApp(page, '/visualizer');
  await page.evaluate((color) => lullglass.runtime.stores.mix.getState().addNode({ color, width: 1 }), color);
  await page.getByRole('button', { name: 'Visualizer' }).click();
}

test('black noise is drawn sloping down', async ({ page }) => {
  await playNoise(page, 0);
  await expect.poll(() => measureThicknessRatio(page)).toBeLessThan(0.4);
});

test('white noise is drawn level', async ({ page }) => {
  await playNoise(page, 0.66);
  await expect.poll(() => measureThicknessRatio(page)).toBeCloseTo(1, 1);
});

test('violet noise is drawn sloping up', async ({ page }) => {
  await playNoise(page, 1);
  await expect.poll(() => measureThicknessRatio(page)).toBeGreaterThan(2.5);
});
