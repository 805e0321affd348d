// Seeded random event sequences, through the production Engine and the synthesizer's transport.
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { BUILT_IN_SPEAKER, WIRED_HEADPHONES, WIRELESS_SPEAKER } from '../../test/fakes/audio-routes';
import { TransportAudioHost } from '../../test/fakes/transport-audio-host';
import { flushCommands, startHostRuntime } from '../../test/support/start-host-runtime';

const SEED = 20270110;
const MAX_SETTLING_TICKS = 100;

function requestSound(model) {
  // A refused Play leaves a pending resume as it is.
  if (model.isInCall || (model.isOutputBroken && !model.isSoundRequested)) return;
  model.isSoundRequested = true;
}

function cancelSound(model) {
  model.isSoundRequested = false;
}

function restartStream(model) {
  if (model.isOutputBroken && !model.isInCall) cancelSound(model);
}

function createStopEvent(reason, updateModel) {
  return { applyEvent: (app) => app.host.stopWithReason(reason), updateModel };
}

function isOnExternalDevice(app) {
  return app.getDeviceState().route !== BUILT_IN_SPEAKER;
}

/** Each event acts on the app, and on a model that states only whether sound is expected. */
const EVENTS = {
  play: { isPlayRequest: true, applyEvent: (app) => app.playback.startPlayback(), updateModel: requestSound },
  pause: { applyEvent: (app) => app.playback.pausePlayback(), updateModel: cancelSound },
  remotePlay: {
    isPlayRequest: true,
    canOccur: (app) => app.getDeviceState().hasControls,
    applyEvent: (app) => app.host.pressRemotePlay(),
    updateModel: requestSound,
  },
  remotePause: createStopEvent('remotePause', cancelSound),
  remoteStop: createStopEvent('remoteStop', cancelSound),
  focusLost: createStopEvent('focusLost', cancelSound),
  mediaServicesReset: createStopEvent('mediaServicesReset', cancelSound),
  configurationChanged: createStopEvent('configurationChanged', restartStream),
  streamFailed: createStopEvent('streamFailed', restartStream),
  synthesizerTrapped: createStopEvent('synthesizerTrapped', restartStream),
  streamStalled: {
    canOccur: (app) => app.getDeviceState().isRunning,
    applyEvent: (app) => Object.assign(app.host, { isStalled: true }),
    updateModel: restartStream,
  },
  outputBrokenToggled: {
    applyEvent: (app) => Object.assign(app.host, { isOutputBroken: !app.host.isOutputBroken }),
    updateModel: (model) => Object.assign(model, { isOutputBroken: !model.isOutputBroken }),
  },
  callBegan: {
    applyEvent: (app) => app.host.beginInterruption(),
    updateModel: (model) => Object.assign(model, { isInCall: true }),
  },
  callEnded: {
    canOccur: (app) => app.getDeviceState().isInCall,
    applyEvent: (app) => app.host.endInterruption(true),
    updateModel: (model) => restartStream(Object.assign(model, { isInCall: false })),
  },
  callEndedWithoutResume: {
    canOccur: (app) => app.getDeviceState().isInCall,
    applyEvent: (app) => app.host.endInterruption(false),
    updateModel: (model) => cancelSound(Object.assign(model, { isInCall: false })),
  },
  headphonesConnected: { applyEvent: (app) => app.host.changeRoute(WIRED_HEADPHONES) },
  speakerConnected: { applyEvent: (app) => app.host.changeRoute(WIRELESS_SPEAKER) },
  deviceDisconnected: {
    isDisconnection: true,
    canOccur: isOnExternalDevice,
    applyEvent: (app) => app.host.disconnectDevice(),
    updateModel: cancelSound,
  },
  mixingToggled: {
    applyEvent(app) {
      const { mixWithOthers, updateOutput } = app.stores.output.getState();
      updateOutput({ mixWithOthers: !mixWithOthers });
    },
    updateModel: restartStream,
  },
  lockToggled: { applyEvent: ({ services: { system } }) => system.setForeground(!system.isForeground()) },
};

const eventNames = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...Object.keys(EVENTS)) },
  { weight: 1, arbitrary: fc.constant('play') },
);

/** Ticks until fades, stalls and retries have ended. Returns whether the output then has sound. */
async function settleOutput(app) {
  await flushCommands();
  for (let tickIndex = 0; tickIndex < MAX_SETTLING_TICKS; tickIndex++) {
    const { status } = app.getPlaybackState();
    if (status !== 'stopping' && status !== 'recovering' && !app.host.isStalled) break;
    if (status === 'stopping') app.host.renderSeconds(0.4);
    vi.setSystemTime(Date.now() + 1000);
    app.host.emitTick();
    await flushCommands();
  }
  return app.host.renderSeconds(0.02).left.some((sample) => sample !== 0);
}

test('outputs sound exactly when the model expects it, and displays that state', async () => {
  const property = fc.asyncProperty(fc.array(eventNames, { maxLength: 30, size: 'max' }), async (names) => {
    const app = await startHostRuntime({ route: WIRED_HEADPHONES, host: new TransportAudioHost() });
    const model = { isSoundRequested: false, isInCall: false, isOutputBroken: false };

    for (const event of names.map((name) => EVENTS[name])) {
      if (event.canOccur?.(app) === false) continue;
      event.applyEvent(app);
      event.updateModel?.(model);

      const isSoundExpected = model.isSoundRequested && !model.isInCall;
      expect(await settleOutput(app)).toBe(isSoundExpected);
      expect(app.getPlaybackState().isPlaying).toBe(isSoundExpected);
      expect(app.getDeviceState().isIntended).toBe(model.isSoundRequested);
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: 1000 });
});

test('displays the real state and never starts the loudspeaker when events race with pending commands', async () => {
  const burst = fc.array(fc.record({ name: eventNames, microtaskCount: fc.nat(16) }), { minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(fc.array(burst, { maxLength: 15, size: 'max' }), async (bursts) => {
    const app = await startHostRuntime({ route: WIRED_HEADPHONES, host: new TransportAudioHost() });
    let hasPlayRequestSinceDisconnection = false;

    for (const steps of bursts) {
      for (const { name, microtaskCount } of steps) {
        const event = EVENTS[name];
        if (event.canOccur?.(app) === false) continue;
        event.applyEvent(app);
        if (event.isPlayRequest) hasPlayRequestSinceDisconnection = true;
        if (event.isDisconnection) hasPlayRequestSinceDisconnection = false;
        for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
      }

      const hasSound = await settleOutput(app);
      expect(app.getPlaybackState().isPlaying).toBe(hasSound);
      expect(app.getDeviceState().isIntended).toBe(app.getPlaybackState().status !== 'paused');
      expect(hasSound && !hasPlayRequestSinceDisconnection).toBe(false);
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: 1000 });
});
