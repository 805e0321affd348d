import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { openApp } from './open-app';

const STREAM_PATH = 'test/fixtures/presets/stream.noisepreset.json';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function importFile(page, file) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Import').click()]);
  await fileChooser.setFiles(file);
}

test('check 8: a shared preset imports on a clean install and plays when tapped', async ({ page, browser }) => {
  await openApp(page, '/presets');
  await getButton(page, 'Soft rain').click();
  await getButton(page, 'Save current').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Stream');
  await getButton(page, 'Save').click();
  await getButton(page, 'Options for Stream').click();
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Share as file').click()]);
  expect(download.suggestedFilename()).toBe('Stream.noisepreset.json');

  const cleanPage = await browser.newPage();
  await openApp(cleanPage, '/presets');
  await expect(cleanPage.getByText('No presets yet')).toBeVisible();
  await importFile(cleanPage, await download.path());
  await expect(getButton(cleanPage, 'Stream')).toBeVisible();
  await expect(getButton(cleanPage, 'Play')).toBeVisible();
  await getButton(cleanPage, 'Stream').click();
  await expect(getButton(cleanPage, 'Pause')).toBeVisible();
  await cleanPage.close();
});

test('check 9: a corrupted file shows the error and creates no preset', async ({ page }) => {
  await openApp(page, '/presets');
  const buffer = readFileSync(STREAM_PATH).subarray(0, 400);
  await importFile(page, { name: 'Stream.noisepreset.json', mimeType: 'application/json', buffer });
  await expect(page.getByText("This file isn't a valid preset.")).toBeVisible();
  await page.reload();
  await expect(page.getByText('No presets yet')).toBeVisible();
});

test('a renamed Windows copy of a saved preset imports as "Stream (2)" and survives a reload', async ({ page }) => {
  await openApp(page, '/presets');
  await importFile(page, STREAM_PATH);
  const buffer = Buffer.from(`\ufeff${readFileSync(STREAM_PATH, 'utf8').replaceAll('\n', '\r\n')}`);
  await importFile(page, { name: 'ATT00001.txt', mimeType: 'text/plain', buffer });
  await expect(page.getByText('Imported “Stream (2)”')).toBeVisible();
  await page.reload();
  await expect(getButton(page, 'Stream (2)')).toBeVisible();
});
