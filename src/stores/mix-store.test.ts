import { beforeEach, describe, expect, test } from 'vitest';
import { EMPTY_MIX } from '@/models/mix';
import { DEFAULT_NODE_SETTINGS } from '@/models/sound-node';
import { restartRuntime, startRuntime } from '../../test/support/start-runtime';

const SOURCE = { presetId: 'preset-1', name: 'Stream' };
const PRESET_MIX = { ...EMPTY_MIX, nodes: [{ ...DEFAULT_NODE_SETTINGS, id: 'node-1', order: 0, env: 'water' }] };

let runtime = null;
const getState = () => runtime.stores.mix.getState();

beforeEach(async () => {
  runtime = await startRuntime();
});

test('a seventh node is refused', () => {
  const nodeIds = Array.from({ length: 7 }, () => getState().addNode());
  expect(nodeIds.at(-1)).toBeNull();
  expect(getState().mix.nodes).toHaveLength(6);
});

test('removing a node renumbers the others', () => {
  const firstId = getState().addNode();
  const secondId = getState().addNode();
  getState().removeNode(firstId);
  expect(getState().mix.nodes).toMatchObject([{ id: secondId, order: 0 }]);
});

describe('with a loaded preset', () => {
  const getNodeId = () => getState().mix.nodes[0].id;

  beforeEach(() => getState().loadMix(PRESET_MIX, SOURCE));

  test('the nodes have new ids', () => {
    expect(getNodeId()).not.toBe('node-1');
  });

  test('an edit keeps the source and marks the mix as modified', () => {
    getState().updateSpace({ echo: 1 });
    expect(getState()).toMatchObject({ source: SOURCE, isModified: true });
  });

  test('setting an unchanged value is not an edit', () => {
    getState().updateNode(getNodeId(), { env: 'water' });
    expect(getState().isModified).toBe(false);
  });

  test('removing the last sound clears the source', () => {
    getState().removeNode(getNodeId());
    expect(getState().source).toBeNull();
  });

  test.each([
    ['addNode', () => getState().addNode()],
    ['updateNode', () => getState().updateNode(getNodeId(), { level: 0.1 })],
    ['removeNode', () => getState().removeNode(getNodeId())],
    ['updateMusic', () => getState().updateMusic({ on: true })],
    ['updateSpace', () => getState().updateSpace({ roomSize: 1 })],
    ['updateEqualizer', () => getState().updateEqualizer({ lowCutHz: 90 })],
    ['loadMix', () => getState().loadMix(EMPTY_MIX, null)],
  ])('undo reverts %s', (_name, applyChange) => {
    const { mix, source, isModified } = getState();
    applyChange();
    getState().undoChange();
    expect(getState()).toMatchObject({ mix, source, isModified });
  });

  test('undo reverts exactly one gesture', () => {
    for (const levels of [
      [0.6, 0.5],
      [0.4, 0.3],
    ]) {
      getState().startGesture();
      for (const level of levels) getState().updateNode(getNodeId(), { level });
      getState().finishGesture();
    }
    getState().undoChange();
    expect(getState().mix.nodes[0].level).toBe(0.5);
  });

  test('undo keeps the new name of a renamed preset', () => {
    getState().addNode();
    getState().replaceSource(SOURCE.presetId, { ...SOURCE, name: 'Creek' });
    getState().undoChange();
    expect(getState().source.name).toBe('Creek');
  });
});

describe('after a restart', () => {
  const getEnvironments = () => getState().mix.nodes.map((node) => node.env);

  async function replaceUnsavedMixAndRestart() {
    getState().addNode({ env: 'rain' });
    getState().loadMix(PRESET_MIX, SOURCE);
    getState().addNode({ env: 'wind' });
    runtime = await restartRuntime(runtime);
  }

  test('undo restores the unsaved mix that a preset replaced', async () => {
    await replaceUnsavedMixAndRestart();
    getState().undoChange();
    expect(getEnvironments()).toEqual(['rain']);
  });

  test('a second undo returns to the edits made to that preset', async () => {
    await replaceUnsavedMixAndRestart();
    getState().undoChange();
    getState().undoChange();
    expect(getEnvironments()).toEqual(['water', 'wind']);
  });

  test('a saved mix that a preset replaced leaves nothing to undo', async () => {
    getState().loadMix(PRESET_MIX, SOURCE);
    getState().loadMix(PRESET_MIX, { presetId: 'preset-2', name: 'Creek' });
    runtime = await restartRuntime(runtime);
    expect(getState().undoStack).toEqual([]);
  });
});
