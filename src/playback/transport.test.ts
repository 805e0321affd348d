import { describe, expect, test, vi } from 'vitest';
import { EMPTY_MIX } from '@/models/mix';
import { BUILT_IN_SPEAKER, WIRED_HEADPHONES, WIRELESS_SPEAKER } from '../../test/fakes/audio-routes';
import {
  AUDIBLE_LEVEL_DB,
  flushCommands,
  startHostRuntime,
  startPlayingRuntime,
} from '../../test/support/start-host-runtime';

describe('play and pause', () => {
  test('fades a pause out before the host stops', async () => {
    const app = await startPlayingRuntime();
    app.playback.pausePlayback();

    expect(app.renderLevelDb(0.1)).toBeGreaterThan(AUDIBLE_LEVEL_DB);
    await app.advanceSeconds(1);
    expect(app.getDeviceState()).toMatchObject({ isRunning: false, isIntended: false, hasControls: true });
  });

  test('keeps playing when Play follows during the fade-out', async () => {
    const app = await startPlayingRuntime();
    app.playback.pausePlayback();
    app.renderLevelDb(0.1);
    app.playback.startPlayback();
    await app.advanceSeconds(1);

    expect(app.renderLevelDb()).toBeGreaterThan(AUDIBLE_LEVEL_DB);
  });

  test('does not restart output on Play while playing', async () => {
    const app = await startPlayingRuntime();
    const startOutput = vi.spyOn(app.host, 'startOutput');
    app.playback.startPlayback();

    expect(startOutput).not.toHaveBeenCalled();
  });

  test('says what to do instead of playing an empty mix', async () => {
    const app = await startHostRuntime();
    app.stores.mix.getState().loadMix(EMPTY_MIX, null);
    app.playback.startPlayback();
    await flushCommands();

    expect(app.getDeviceState().isRunning).toBe(false);
    expect(app.getToast().detail).toBe('Tap the Pad to add a sound, or choose a preset.');
  });

  test('stays paused and says so when the system refuses Play', async () => {
    const app = await startHostRuntime();
    app.host.beginInterruption();
    app.playback.startPlayback();
    await flushCommands();

    expect(app.getPlaybackState().status).toBe('paused');
    expect(app.getToast().message).toBe("The sound couldn't start");
  });

  test('applies Mix With Others during playback', async () => {
    const app = await startPlayingRuntime();
    app.stores.output.getState().updateOutput({ mixWithOthers: true });
    await flushCommands();

    expect(app.getDeviceState()).toMatchObject({ isRunning: true, mixWithOthers: true });
  });
});

describe('interruptions', () => {
  async function endCall(app, shouldResume = true) {
    await flushCommands();
    app.host.endInterruption(shouldResume);
    await app.advanceSeconds(1);
  }

  test('resumes after a call', async () => {
    const app = await startPlayingRuntime();
    app.host.beginInterruption();
    await app.advanceSeconds(15 * 60);
    await endCall(app);

    expect(app.renderLevelDb()).toBeGreaterThan(AUDIBLE_LEVEL_DB);
  });

  test('still resumes after a Play that the call refused', async () => {
    const app = await startPlayingRuntime();
    app.host.beginInterruption();
    app.playback.startPlayback();
    await endCall(app);

    expect(app.getDeviceState().isRunning).toBe(true);
  });

  test('does not resume when the call began during a pause fade', async () => {
    const app = await startPlayingRuntime();
    app.playback.pausePlayback();
    app.host.beginInterruption();
    await endCall(app);

    expect(app.getDeviceState()).toMatchObject({ isRunning: false, isIntended: false });
  });

  test('does not resume when the system forbids it', async () => {
    const app = await startPlayingRuntime();
    app.host.beginInterruption();
    await endCall(app, false);

    expect(app.getDeviceState()).toMatchObject({ isRunning: false, isIntended: false });
  });

  test('does not resume after the headphones disconnected during the call', async () => {
    const app = await startPlayingRuntime({ route: WIRED_HEADPHONES });
    app.host.beginInterruption();
    app.host.changeRoute(BUILT_IN_SPEAKER);
    await endCall(app);

    expect(app.getDeviceState().isRunning).toBe(false);
  });
});

describe('routes', () => {
  test.each([WIRED_HEADPHONES, WIRELESS_SPEAKER])('pauses when $kind disconnects', async (route) => {
    const app = await startPlayingRuntime({ route });
    app.host.disconnectDevice();
    await app.advanceSeconds(1);

    expect(app.getPlaybackState()).toMatchObject({ isPlaying: false, lastStop: { cause: 'deviceDisconnected' } });
  });

  test('keeps playing when the user picks the loudspeaker', async () => {
    const app = await startPlayingRuntime({ route: WIRED_HEADPHONES });
    app.host.changeRoute(BUILT_IN_SPEAKER);
    await flushCommands();

    expect(app.getDeviceState().isRunning).toBe(true);
  });

  test('pauses on a change to the loudspeaker in the background', async () => {
    const app = await startPlayingRuntime({ route: WIRED_HEADPHONES });
    app.services.system.setForeground(false);
    app.host.changeRoute(BUILT_IN_SPEAKER);
    await flushCommands();

    expect(app.getDeviceState().isRunning).toBe(false);
  });

  test('does not retry on the loudspeaker when a failure precedes its route event', async () => {
    const app = await startPlayingRuntime({ route: WIRED_HEADPHONES });
    const startOutput = vi.spyOn(app.host, 'startOutput');
    app.host.device.setState({ route: BUILT_IN_SPEAKER });
    app.host.stopWithReason('streamFailed');
    await app.advanceSeconds(5);

    expect(startOutput).not.toHaveBeenCalled();
  });
});

describe('the gate', () => {
  function closeGate(app) {
    const gate = { canPlay: () => false, onBlocked: vi.fn() };
    app.playback.setGate(gate);
    return gate;
  }

  test.each([
    ['Play', (app) => app.playback.startPlayback()],
    ['remote Play', (app) => app.host.pressRemotePlay()],
  ])('blocks %s', async (_name, requestPlay) => {
    const app = await startPlayingRuntime();
    app.host.stopWithReason('remotePause');
    const gate = closeGate(app);
    requestPlay(app);
    await flushCommands();

    expect(app.getDeviceState().isRunning).toBe(false);
    expect(gate.onBlocked).toHaveBeenCalledOnce();
  });

  test('blocks the resume after a call', async () => {
    const app = await startPlayingRuntime();
    app.host.beginInterruption();
    const gate = closeGate(app);
    app.host.endInterruption(true);
    await flushCommands();

    expect(app.getDeviceState()).toMatchObject({ isRunning: false, isIntended: false });
    expect(gate.onBlocked).toHaveBeenCalledOnce();
  });

  test('lets fadeOutPlayback run for 3 s, then removes the system controls', async () => {
    const app = await startPlayingRuntime();
    closeGate(app);
    app.playback.fadeOutPlayback('trialEnded');
    app.playback.startPlayback();
    await flushCommands();

    app.renderLevelDb(2.9);
    expect(app.getDeviceState().isRunning).toBe(true);
    app.renderLevelDb(0.2);
    await flushCommands();
    expect(app.getDeviceState()).toMatchObject({ isRunning: false, hasControls: false });
  });
});
