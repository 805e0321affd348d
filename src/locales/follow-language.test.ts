import { expect, test } from 'vitest';
import { FakeSystem } from '../../test/fakes/fake-system';
import { restartRuntime, startRuntime } from '../../test/support/start-runtime';

function startRuntimeWithDeviceLanguage(languageTag) {
  const system = new FakeSystem();
  system.languageTags = [languageTag];
  return startRuntime({ system });
}

test.each([
  ['zh-TW', '儲存'],
  ['zh-CN', '保存'],
  ['pt-PT', 'Salvar'],
  ['de-AT', 'Speichern'],
  ['fi-FI', 'Save'],
])('follows a device set to %s on the first run', async (languageTag, expected) => {
  const { i18n } = await startRuntimeWithDeviceLanguage(languageTag);

  expect(i18n.t('common.save')).toBe(expected);
});

test('follows a device language that changed while the app was in the background', async () => {
  const { i18n, services } = await startRuntimeWithDeviceLanguage('en-US');
  services.system.setForeground(false);
  services.system.languageTags = ['fr-CA'];
  services.system.setForeground(true);

  expect(i18n.t('common.save')).toBe('Enregistrer');
});

test('applies a chosen language synchronously', async () => {
  const { i18n, stores } = await startRuntime();
  stores.prefs.getState().updatePrefs({ language: 'sv' });

  expect(i18n.t('common.save')).toBe('Spara');
});

test('prefers the chosen language to the device language after a restart', async () => {
  const runtime = await startRuntime();
  runtime.stores.prefs.getState().updatePrefs({ language: 'ko' });
  const { i18n } = await restartRuntime(runtime);

  expect(i18n.t('common.save')).toBe('저장');
});
