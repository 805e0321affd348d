import { rmSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { createUnpaidEntitlement } from '@/models/entitlement';
import { EMPTY_MIX } from '@/models/mix';
import { getChromiumLaunchOptions } from '../../scripts/chromium';
import { openApp } from '../e2e/open-app';
import { createAppDriver } from './app-driver';
import { DEVICES } from './devices';
import { captureMusic, captureOutput, captureSpace } from './scenarios/mix-settings';
import { captureNodeEditor, capturePad } from './scenarios/pad';
import { capturePlayer, captureSleepTimer, captureVisualizer } from './scenarios/playback';
import { captureImport, capturePresetErrors, capturePresetSheets, capturePresets } from './scenarios/presets';
import { captureSettings, captureTour } from './scenarios/settings';
import { captureUnlock } from './scenarios/unlock';

const APPEARANCES = ['dark', 'light'];
const LANGUAGES = ['en', 'de', 'ja', 'ar'];
const TRIAL_USED_SECONDS = 10_080;
const SCENARIOS = [
  captureTour,
  capturePad,
  captureNodeEditor,
  captureSleepTimer,
  capturePlayer,
  captureVisualizer,
  captureMusic,
  captureSpace,
  captureOutput,
  capturePresets,
  capturePresetSheets,
  captureImport,
  captureSettings,
  captureUnlock,
  // Last, because it leaves a screen in its error boundary.
  capturePresetErrors,
];

const launchOptions = getChromiumLaunchOptions();
test.use({
  actionTimeout: 30_000,
  permissions: ['microphone'],
  launchOptions: { ...launchOptions, args: [...launchOptions.args, '--use-fake-device-for-media-stream'] },
});

/** Gives each scenario an empty, paused mix and a partly used trial, without the cost of a reload. */
async function resetApp(app) {
  await app.page.evaluate(() => {
    lullglass.runtime.playback.cancelSleepTimer();
    lullglass.runtime.playback.pausePlayback();
  });
  await app.setStoreState('mix', { mix: EMPTY_MIX, source: null, isModified: false, undoStack: [] });
  await app.setStoreState('entitlement', createUnpaidEntitlement(TRIAL_USED_SECONDS));
}

for (const { width, height, insets } of DEVICES) {
  for (const appearance of APPEARANCES) {
    for (const language of LANGUAGES) {
      const title = `${width}x${height}-${appearance}-${language}`;

      test.describe(() => {
        test.use({ viewport: { width, height } });

        test(title, async ({ page, context }) => {
          const outputDirectory = `screenshots/${title}`;
          rmSync(outputDirectory, { recursive: true, force: true });
          const pageErrors = [];
          page.on('pageerror', (error) => pageErrors.push(error.message));
          const session = await context.newCDPSession(page);
          await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
          await openApp(page, '/?simulator=off', { appearance, language });
          await page.getByRole('tablist').waitFor();
          const app = createAppDriver(page, outputDirectory);

          for (const captureScenario of SCENARIOS) {
            await resetApp(app);
            await test.step(captureScenario.name, () => captureScenario(app));
          }

          expect(pageErrors).toEqual([]);
        });
      });
    }
  }
}
