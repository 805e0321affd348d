import { MAX_NODE_COUNT, SPECTRUM_BAND_COUNT } from '@synth/constants';
import { getNodeParameterIndex, NodeParameter, Parameter } from '@synth/parameter-layout';
import { describe, expect, test, vi } from 'vitest';
import { flushCommands, startHostRuntime, startPlayingRuntime } from '../../../test/support/start-host-runtime';
import { IDLE_ACTIVITY, SILENT_SPECTRUM } from './engine-activity';
import { POLL_INTERVAL_MS } from './engine-monitor';

/** Returns an array that receives a copy of each buffer written to the host. */
function recordWrites(app) {
  const writes = [];
  const writeParameters = app.host.writeParameters.bind(app.host);
  vi.spyOn(app.host, 'writeParameters').mockImplementation((parameters) => {
    writes.push(parameters.slice());
    writeParameters(parameters);
  });
  return writes;
}

function getSerials(parameters) {
  return Array.from(
    { length: MAX_NODE_COUNT },
    (_, slotIndex) => parameters[getNodeParameterIndex(slotIndex, NodeParameter.Serial)],
  );
}

function renderAndPoll(app) {
  app.renderLevelDb();
  vi.advanceTimersByTime(POLL_INTERVAL_MS);
}

describe('parameters', () => {
  test('replaces a full mix in one write, with a new serial in every slot', async () => {
    const app = await startHostRuntime();
    const writes = recordWrites(app);
    const { addNode, loadMix } = app.stores.mix.getState();
    for (let nodeCount = 1; nodeCount < MAX_NODE_COUNT; nodeCount++) addNode();
    const previousSerials = getSerials(writes.splice(0).at(-1));
    loadMix(app.stores.mix.getState().mix, null);

    expect(writes).toHaveLength(1);
    expect(new Set([0, ...previousSerials, ...getSerials(writes[0])]).size).toBe(2 * MAX_NODE_COUNT + 1);
  });

  test("keeps a node's slot and serial when it is edited and another is removed", async () => {
    const app = await startHostRuntime();
    const writes = recordWrites(app);
    const { mix, addNode, updateNode, removeNode } = app.stores.mix.getState();
    updateNode(addNode(), { level: 0.2 });
    removeNode(mix.nodes[0].id);

    expect(getSerials(writes.at(-1))).toEqual([0, getSerials(writes[0])[1], 0, 0, 0, 0]);
  });
});

describe('output seconds', () => {
  async function startCountingRuntime() {
    const app = await startPlayingRuntime();
    const meter = { seconds: 0 };
    app.services.engine.addListener('outputCounted', (addedSeconds) => {
      meter.seconds += addedSeconds;
    });
    return { ...app, meter };
  }

  test('include the fraction of a second before a stop', async () => {
    const app = await startCountingRuntime();
    await app.advanceSeconds(2);
    app.renderLevelDb(0.4);
    app.host.stopWithReason('remotePause');
    await app.advanceSeconds(60);

    expect(app.meter.seconds).toBeCloseTo(2.4, 1);
  });

  test('continue across a reinitialized synthesizer', async () => {
    const app = await startCountingRuntime();
    await app.advanceSeconds(5);
    app.host.stopWithReason('synthesizerTrapped');
    await app.advanceSeconds(3);

    expect(app.meter.seconds).toBeCloseTo(8, 1);
  });
});

describe('monitoring', () => {
  test('reports activity under the node id', async () => {
    const app = await startPlayingRuntime();
    const nodeId = app.stores.mix.getState().addNode({ azimuthDeg: 90 });
    const listener = vi.fn();
    app.services.engine.onActivity(listener);
    renderAndPoll(app);

    expect(listener.mock.lastCall[0].nodes[nodeId]).toMatchObject({
      azimuthDeg: expect.closeTo(90),
      level: expect.closeTo(1, 0),
    });
  });

  test.each([
    ['onActivity', IDLE_ACTIVITY],
    ['onSpectrum', SILENT_SPECTRUM],
  ])('%s reports silence once when output stops', async (methodName, expectedValue) => {
    const app = await startPlayingRuntime();
    const listener = vi.fn();
    app.services.engine[methodName](listener);
    app.host.stopWithReason('remotePause');
    await flushCommands();
    renderAndPoll(app);

    expect(listener.mock.calls).toEqual([[expectedValue]]);
  });

  test('requests the spectrum only while it has a listener', async () => {
    const app = await startPlayingRuntime();
    const writes = recordWrites(app);
    const listener = vi.fn();
    const removeListener = app.services.engine.onSpectrum(listener);
    renderAndPoll(app);
    removeListener();

    expect(listener.mock.lastCall[0]).toHaveLength(SPECTRUM_BAND_COUNT);
    expect(writes.map((parameters) => parameters[Parameter.SpectrumEnabled])).toEqual([1, 0]);
  });

  test('stops polling with the last listener', async () => {
    const app = await startPlayingRuntime();
    const removeListener = app.services.engine.onActivity(vi.fn());
    removeListener();
    const readStatus = vi.spyOn(app.host, 'readStatus');
    renderAndPoll(app);

    expect(readStatus).not.toHaveBeenCalled();
  });

  test('neither polls nor requests the spectrum in the background', async () => {
    const app = await startPlayingRuntime();
    const writes = recordWrites(app);
    app.services.engine.onActivity(vi.fn());
    app.services.engine.onSpectrum(vi.fn());
    app.services.system.setForeground(false);
    const readStatus = vi.spyOn(app.host, 'readStatus');
    renderAndPoll(app);

    expect(readStatus).not.toHaveBeenCalled();
    expect(writes.at(-1)[Parameter.SpectrumEnabled]).toBe(0);
  });
});

describe('the microphone', () => {
  test('reports its spectrum while playback is paused', async () => {
    const app = await startHostRuntime();
    const listener = vi.fn();
    app.services.engine.onMicrophoneSpectrum(listener, vi.fn());
    app.host.analyzer.input[0] = 1;
    for (let blockIndex = 0; blockIndex < 200; blockIndex++) app.host.analyzer.exports.analyzeBlock();
    vi.advanceTimersByTime(POLL_INTERVAL_MS);

    expect(Math.max(...listener.mock.lastCall[0])).toBeGreaterThan(-40);
  });

  test('is held only in the foreground', async () => {
    const app = await startHostRuntime();
    app.services.engine.onMicrophoneSpectrum(vi.fn(), vi.fn());
    app.services.system.setForeground(false);
    expect(app.host.analyzer).toBeNull();

    app.services.system.setForeground(true);
    expect(app.host.analyzer).not.toBeNull();
  });

  test('is released with the last listener', async () => {
    const app = await startHostRuntime();
    const removeListener = app.services.engine.onMicrophoneSpectrum(vi.fn(), vi.fn());
    removeListener();

    expect(app.host.analyzer).toBeNull();
  });

  test('reports a failed start', async () => {
    const app = await startHostRuntime();
    const error = new Error('The microphone is in use.');
    vi.spyOn(app.host, 'startMicrophone').mockRejectedValue(error);
    const onError = vi.fn();
    app.services.engine.onMicrophoneSpectrum(vi.fn(), onError);
    await flushCommands();

    expect(onError).toHaveBeenCalledWith(error);
  });
});
