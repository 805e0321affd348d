import { DEFAULT_PREFS } from '@/models/prefs';

/** Opens `path` for a user who has seen the tour. `prefs` applies to the first load only. */
export async function openApp(page, path = '/', prefs = {}) {
  const storedPrefs = JSON.stringify({ version: 1, state: { ...DEFAULT_PREFS, tourDone: true, ...prefs } });
  await page.addInitScript(
    (value) => localStorage.getItem('prefs') ?? localStorage.setItem('prefs', value),
    storedPrefs,
  );
  // A dev server must not hot-reload the page during a test.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.goto(path);
  await page.evaluate(() => lullglass.runtime.ready);
}
