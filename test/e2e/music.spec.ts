import { expect, test } from '@playwright/test';
import { measureRmsDb } from '../../scripts/audio/statistics';
import { captureOutput } from './capture-output';
import { openApp } from './open-app';

function getKeyLight(page, noteName) {
  return page.getByRole('radio', { name: noteName, exact: true }).getByTestId('pitch-light');
}

test.beforeEach(async ({ page }) => {
  await openApp(page, '/music');
  await page.getByRole('switch', { name: 'Ambient music' }).click();
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await expect(page.getByText('D major')).toBeVisible();
});

test('music is audible with an empty Pad', async ({ page }) => {
  await expect.poll(async () => measureRmsDb((await captureOutput(page)).left)).toBeGreaterThan(-45);
});

test('Keys lights the notes of a newly chosen key', async ({ page }) => {
  await page.getByRole('button', { name: 'Keys' }).click();

  await page.getByRole('radio', { name: 'E♭' }).click();

  await expect(getKeyLight(page, 'G')).toHaveCSS('opacity', '1');
  await expect(getKeyLight(page, 'D')).toHaveCSS('opacity', '0');
});
