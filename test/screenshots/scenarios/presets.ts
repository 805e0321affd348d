import { createPresetContent } from '@/models/preset';
import { STARTER_PRESETS } from '@/models/starter-presets';
import { FULL_MIX, LONGEST_NAME, TYPICAL_MIX } from '../mixes';

const SAVED_NAMES = ['Nap', 'Reading', 'Night train', 'Stream'];

async function savePreset(app, name, mix) {
  const result = await app.callStore('presets', 'addPreset', createPresetContent(name, mix));
  return result.value;
}

async function openIncomingFile(app, text) {
  const uri = await app.page.evaluate((content) => URL.createObjectURL(new Blob([content])), text);
  await app.openScreen(`/import?uri=${encodeURIComponent(uri)}`);
}

export async function capturePresets(app) {
  await app.openScreen('/presets');
  await app.captureScreen('presets-empty');

  await app.pressControl('radio', 'presets.categories.babies');
  await app.captureScreen('presets-category');
  await app.pressControl('radio', 'presets.categories.all');

  const starterName = await app.page.evaluate(() => lullglass.runtime.i18n.t('starters.deepSleep'));
  await app.pressControl('button', 'presets.options', { name: starterName });
  await app.captureScreen('presets-starter-options');
  await app.closeSheet();

  for (const [index, name] of SAVED_NAMES.entries()) await savePreset(app, name, STARTER_PRESETS[index].mix);
  await savePreset(app, 'Cabin in the rain', TYPICAL_MIX);
  await app.page.getByRole('button', { name: 'Cabin in the rain', exact: true }).click();
  await app.captureScreen('presets-saved');

  const searchField = await app.findControl('textbox', 'presets.search');
  await searchField.fill('Thunder');
  await app.captureScreen('presets-no-matches');
  await searchField.clear();
}

export async function capturePresetSheets(app) {
  const { id, name } = await savePreset(app, LONGEST_NAME, FULL_MIX);
  await app.setStoreState('mix', { mix: TYPICAL_MIX, source: { presetId: id, name }, isModified: true });
  await app.openScreen('/presets');
  await app.captureScreen('presets-longest-name');

  await app.pressControl('button', 'presets.options', { name });
  await app.captureScreen('presets-options');
  await app.pressControl('button', 'common.delete');
  await app.captureScreen('presets-delete');
  await app.closeSheet();

  await app.pressControl('button', 'presets.saveCurrent');
  await app.captureScreen('presets-save');
  await (await app.findControl('textbox', 'presets.name')).fill(`${LONGEST_NAME} sill`);
  await app.pressControl('button', 'presets.saveAsNew');
  await app.captureScreen('presets-name-error');
  await app.pressControl('button', 'common.close');
  await app.captureScreen('presets-discard');
  await app.pressControl('button', 'presets.discard');
}

export async function captureImport(app) {
  const file = { format: 'noisepreset', version: 1, ...createPresetContent(LONGEST_NAME, FULL_MIX) };
  await openIncomingFile(app, JSON.stringify(file));
  await app.captureScreen('import-preview');

  await openIncomingFile(app, '{');
  await app.captureScreen('import-invalid');

  await app.page.evaluate(() => {
    lullglass.runtime.services.files.openFile = () => new Promise(() => {});
  });
  await openIncomingFile(app, '');
  await app.captureScreen('import-loading');
}

export async function capturePresetErrors(app) {
  await app.openScreen('/presets');
  await app.setStoreState('presets', { presets: [], loadStatus: 'pending' });
  await app.captureScreen('presets-loading');

  await app.setStoreState('presets', { loadStatus: 'failed' });
  await app.captureScreen('presets-load-failed');

  await app.setStoreState('presets', { loadStatus: 'loaded', unreadableIds: ['first', 'second'] });
  await app.pressControl('button', 'presets.review');
  await app.captureScreen('presets-unreadable');
  await app.closeSheet();

  // A preset without nodes makes its row throw.
  await app.setStoreState('presets', { presets: [{ id: 'invalid', name: 'Invalid' }] });
  await app.captureScreen('error-boundary');
}
