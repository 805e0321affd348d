import { LONGEST_NAME, playMix, TYPICAL_MIX } from '../mixes';

export async function captureSleepTimer(app) {
  await app.openScreen('/');
  await playMix(app, TYPICAL_MIX, 'Cabin in the rain');
  await app.pressControl('button', 'sleepTimer.title');
  await app.capturePages('timer-duration');

  await app.pressControl('radio', 'sleepTimer.kinds.clockTime');
  await app.captureScreen('timer-clock-time');

  await app.page.evaluate(() => lullglass.runtime.playback.startSleepTimer({ kind: 'duration', durationMinutes: 645 }));
  await app.capturePages('timer-running');
  await app.closeSheet();
  await app.captureScreen('pad-longest-timer');
}

export async function capturePlayer(app) {
  await app.openScreen('/player');
  await app.captureScreen('player-empty');

  await playMix(app, TYPICAL_MIX, LONGEST_NAME);
  await app.captureScreen('player-all-night');

  await playMix(app, TYPICAL_MIX, 'Cabin in the rain');
  await app.page.evaluate(() => lullglass.runtime.playback.startSleepTimer({ kind: 'duration', durationMinutes: 45 }));
  await app.captureScreen('player-timer');

  await app.page.evaluate(() => lullglass.audioHost.beginInterruption());
  await app.captureScreen('player-interrupted');
  await app.page.evaluate(() => lullglass.audioHost.endInterruption(true));

  // Restarts fail during a call, so the controller waits for its next retry.
  await app.page.evaluate(() => lullglass.audioHost.device.setState({ isInCall: true }));
  await app.page.evaluate(() => lullglass.audioHost.stopWithReason('streamFailed'));
  await app.captureScreen('player-recovering');
  await app.page.evaluate(() => lullglass.audioHost.device.setState({ isInCall: false }));
  await (await app.findControl('button', 'common.pause')).waitFor();

  await app.pressControl('button', 'player.lock');
  await app.captureScreen('player-locked');
}

export async function captureVisualizer(app) {
  await app.openScreen('/visualizer');
  await app.captureScreen('visualizer-empty');

  await playMix(app, TYPICAL_MIX, LONGEST_NAME);
  await app.captureScreen('visualizer-playing');

  await app.pressControl('radio', 'visualizer.room');
  await app.captureScreen('visualizer-room');
  await app.pressControl('radio', 'visualizer.sound');

  await app.page.evaluate(() => {
    lullglass.runtime.services.permissions.requestMicrophone = async () => false;
  });
  await app.pressControl('radio', 'visualizer.room');
  await app.captureScreen('visualizer-microphone-denied');
}
