import { act, fireEvent, screen } from '@testing-library/react-native';
import { addNumberedPresets, addPreset, getPresetNames, getPresets } from '../../../test/support/presets';
import { pressControl, renderApp } from '../../../test/support/render-app';

function renderPresets(prepareState = undefined) {
  return renderApp('/presets', { prepareState });
}

function addFireNode(runtime) {
  runtime.stores.mix.getState().addNode({ env: 'fire' });
}

function addStream(runtime) {
  return addPreset(runtime, 'Stream');
}

async function pressButtons(...names) {
  for (const name of names) await pressControl('button', name);
}

function typeName(text) {
  return fireEvent.changeText(screen.getByLabelText('Name'), text);
}

async function saveCurrentAs(name) {
  await pressButtons('Save current');
  await typeName(name);
  await pressButtons('Save');
}

/** An open sheet draws a second copy of the toast. */
function expectText(text) {
  expect(screen.queryAllByText(text)).not.toHaveLength(0);
}

describe('the list', () => {
  test('shows the empty state beside the starters', async () => {
    await renderPresets();
    expectText('No presets yet — shape a sound and tap Save.');
    expectText('Deep sleep');
  });

  test('mounts only the first rows of 200', async () => {
    await renderPresets((runtime) => addNumberedPresets(runtime, 200));
    expect(screen.getAllByText(/^Mix \d+$/).length).toBeLessThan(40);
  });

  test('is filtered by a search', async () => {
    await renderPresets((runtime) => addNumberedPresets(runtime, 6));
    await fireEvent.changeText(screen.getByLabelText('Search presets'), 'mix 3');
    expect(screen.getByRole('button', { name: /^Options for/ })).toHaveAccessibleName('Options for Mix 3');
  });

  test('is filtered by a category', async () => {
    await renderPresets();
    await pressControl('radio', 'Babies');
    expectText('Lullaby');
    expect(screen.queryByText('Deep sleep')).toBeNull();
  });

  test('shows a mix that is saved while a category is selected', async () => {
    await renderPresets(addFireNode);
    await pressControl('radio', 'Babies');
    await saveCurrentAs('Hearth');
    expect(screen.getByRole('button', { name: 'Hearth' })).toBeOnTheScreen();
  });

  test('says when a search finds nothing', async () => {
    await renderPresets((runtime) => addNumberedPresets(runtime, 6));
    await fireEvent.changeText(screen.getByLabelText('Search presets'), 'thunder');
    expectText('Nothing matches “thunder”');
  });

  test('offers to retry a failed load', async () => {
    await renderPresets(({ services }) => {
      jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('The database is locked.'));
    });
    expectText("Your presets couldn't be loaded.");
    await pressButtons('Try again');
    expectText(/^No presets yet/);
  });

  test('reports an unreadable entry until the user deletes it', async () => {
    const app = await renderPresets(({ services }) => services.storage.setItem('preset:corrupt', '{'));
    expectText("1 preset couldn't be read.");
    await pressButtons('Review', 'Delete unreadable presets');
    expect(app.services.storage.values.has('preset:corrupt')).toBe(false);
  });
});

describe('loading', () => {
  test('marks the preset as playing', async () => {
    await renderPresets(addStream);
    await pressButtons('Stream');
    expect(screen.getByHintText('Playing. Water, pink noise')).toBeSelected();
  });

  test('can be undone, also after a further edit', async () => {
    const app = await renderPresets(addFireNode);
    const expectedMix = app.stores.mix.getState().mix;
    await pressButtons('Deep sleep');
    await act(() => app.stores.mix.getState().updateSpace({ echo: 1 }));
    await pressButtons('Undo');
    expect(app.stores.mix.getState().mix).toEqual(expectedMix);
  });

  test('the same preset twice is one undo step', async () => {
    const app = await renderPresets();
    await pressButtons('Deep sleep', 'Deep sleep');
    expect(app.stores.mix.getState().undoStack).toHaveLength(1);
  });
});

describe('saving', () => {
  test('stores the working mix under the typed name', async () => {
    const app = await renderPresets(addFireNode);
    await saveCurrentAs(' Hearth ');
    expect(getPresets(app)).toMatchObject([{ name: 'Hearth', ...app.stores.mix.getState().mix }]);
    expect(screen.getByRole('button', { name: 'Hearth' })).toBeSelected();
  });

  test('stores head tracking, but neither volume nor routing', async () => {
    const app = await renderPresets(addFireNode);
    await act(() => app.stores.output.getState().updateOutput({ mode: 'headTracked', modeUserSet: true }));
    await saveCurrentAs('Hearth');
    const [preset] = getPresets(app);
    expect(preset.space.headTracking).toBe(true);
    expect(Object.keys(preset)).toEqual(['id', 'name', 'createdAt', 'updatedAt', 'nodes', 'music', 'space', 'eq']);
  });

  test('an empty mix is refused', async () => {
    await renderPresets();
    await pressButtons('Save current');
    expectText("There's nothing to save yet.");
  });

  test('a taken name shows an error beside the field', async () => {
    await renderPresets((runtime) => {
      addFireNode(runtime);
      return addStream(runtime);
    });
    await saveCurrentAs('stream');
    expectText('You already have a preset with this name.');
  });

  test('the 201st preset is refused', async () => {
    await renderPresets((runtime) => {
      addFireNode(runtime);
      return addNumberedPresets(runtime, 200);
    });
    await saveCurrentAs('Hearth');
    expectText('You can keep up to 200 presets.');
  });

  test('on a full disk shows an error and keeps the typed name', async () => {
    const app = await renderPresets(addFireNode);
    app.services.storage.isFull = true;
    await saveCurrentAs('Hearth');
    expectText("That change couldn't be saved.");
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hearth');
  });

  test('asks before discarding a typed name', async () => {
    await renderPresets(addFireNode);
    await pressButtons('Save current');
    await typeName('Hearth');
    await pressButtons('Close', 'Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hearth');
  });

  test('a copy of a starter adds it to the saved presets', async () => {
    const app = await renderPresets();
    await pressButtons('Options for Soft rain', 'Save a copy', 'Save');
    expect(getPresetNames(app)).toEqual(['Soft rain']);
  });
});

describe('a saved preset', () => {
  test.each(['Save current', 'Options for Stream'])('with unsaved changes is updated from "%s"', async (buttonName) => {
    const app = await renderPresets(addStream);
    await pressButtons('Stream');
    await act(() => addFireNode(app));
    expectText('Unsaved changes');

    await pressButtons(buttonName, 'Update “Stream”');
    expect(getPresets(app)[0].nodes).toHaveLength(3);
    expect(screen.queryByText('Unsaved changes')).toBeNull();
  });

  test('is renamed in the list and in the working mix', async () => {
    const app = await renderPresets(addStream);
    await pressButtons('Stream', 'Options for Stream', 'Rename');
    await typeName('Brook');
    await pressButtons('Save');
    expectText('Brook');
    expect(app.stores.mix.getState().source.name).toBe('Brook');
  });

  test('is deleted after confirmation, and its sound stays on the Pad', async () => {
    const app = await renderPresets(addStream);
    await pressButtons('Stream', 'Options for Stream', 'Delete');
    expectText('Delete “Stream”?');
    await pressButtons('Delete');
    expect(getPresetNames(app)).toEqual([]);
    expect(app.stores.mix.getState()).toMatchObject({
      source: null,
      mix: { nodes: [{ env: 'water' }, { env: 'none' }] },
    });
  });

  test('is kept when its deletion is cancelled', async () => {
    const app = await renderPresets(addStream);
    await pressButtons('Options for Stream', 'Delete', 'Cancel');
    expect(getPresetNames(app)).toEqual(['Stream']);
  });

  test('that cannot be shared shows an error', async () => {
    const app = await renderPresets(addStream);
    app.services.files.isSharingAvailable = false;
    await pressButtons('Options for Stream', 'Share as file');
    expectText("This preset couldn't be shared.");
  });

  test('whose name contains catalog syntax is shown literally', async () => {
    const name = '{{name}} $t(common.save) $&';
    await renderPresets((runtime) => addPreset(runtime, name));
    expect(screen.getByRole('button', { name: `Options for ${name}` })).toBeOnTheScreen();
  });
});
