import { FULL_MIX, LONGEST_NAME, playMix, TYPICAL_MIX } from '../mixes';

export async function captureMusic(app) {
  await app.openScreen('/music');
  await app.captureScreen('music-off');
  await app.openScreen('/keys');
  await app.captureScreen('keys-off');

  await playMix(app, { ...FULL_MIX, nodes: [] }, LONGEST_NAME);
  await app.captureScreen('keys-playing');

  await app.openScreen('/music');
  const expander = await app.findControl('button', 'music.instrument');
  if ((await expander.getAttribute('aria-expanded')) === 'false') await expander.click();
  await app.capturePages('music-playing');

  await app.openScreen('/');
  await app.captureScreen('pad-music-only');
}

export async function captureSpace(app) {
  await app.openScreen('/space');
  await app.captureScreen('space-empty');

  await playMix(app, FULL_MIX, LONGEST_NAME);
  await app.capturePages('space-full-stereo');

  await playMix(app, TYPICAL_MIX, 'Cabin in the rain');
  await app.setStoreState('playback', { isHeadTrackingAvailable: true });
  await app.callStore('output', 'updateOutput', { mode: 'headTracked' });
  await app.capturePages('space-head-tracked');
  await app.callStore('output', 'updateOutput', { mode: 'stereo' });
  await app.setStoreState('playback', { isHeadTrackingAvailable: false });
}

export async function captureOutput(app) {
  await app.openScreen('/output');
  await playMix(app, TYPICAL_MIX, 'Cabin in the rain');
  await app.capturePages('output');

  await app.pressControl('radio', 'output.modes.headTracked');
  await app.captureScreen('output-head-tracking-unavailable');
}
