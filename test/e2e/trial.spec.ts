import { expect, test } from '@playwright/test';
import { openApp } from './open-app';

test.use({ viewport: { width: 320, height: 568 } });

test('check 6: when the trial ends, Unlock shows the Support ID without scrolling', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => lullglass.runtime.stores.entitlement.setState({ trialUsedSec: 86_398 }));
  await page.getByRole('button', { name: 'Deep sleep' }).click();
  const supportId = await page.evaluate(() => localStorage.getItem('support-id'));

  await expect(page.getByText(supportId)).toBeInViewport({ ratio: 1 });
});
