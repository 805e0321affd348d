import { EMPTY_MIX } from '@/models/mix';
import { DEFAULT_NODE_SETTINGS } from '@/models/sound-node';

/** Has `MAX_PRESET_NAME_LENGTH` characters. */
export const LONGEST_NAME = 'Warm summer downpour on Grandma’s window';

function createMix(nodeSettings, sections = {}) {
  const nodes = nodeSettings.map((settings, order) => ({
    ...DEFAULT_NODE_SETTINGS,
    ...settings,
    id: `node-${order}`,
    order,
  }));
  return { ...EMPTY_MIX, ...sections, nodes };
}

export const TYPICAL_MIX = createMix(
  [
    { env: 'rain', color: 0.33, tilt: -0.55, level: 0.78, width: 1, azimuthDeg: 315, distance: 0.5 },
    { color: 0.5, tilt: 0.12, level: 0.95, width: 0.45, azimuthDeg: 50, distance: 0.3 },
    { env: 'wind', color: 0.77, tilt: 0.75, level: 0.36, width: 0.55, motion: 'drift', azimuthDeg: 130, distance: 0.6 },
    { env: 'birds', color: 1, noiseOn: false, tilt: -0.4, level: 0.12, width: 0.15, motion: 'orbit', azimuthDeg: 225 },
  ],
  { eq: { eqGainsDb: [4, 2, 0, -1, -2, -4, -6], lowCutHz: 30, highCutHz: 14_000 } },
);

/** Six nodes with two-line labels, close together, and music. */
export const FULL_MIX = createMix(
  [
    { env: 'rain', color: 0.33, tilt: -0.6, level: 0.85, width: 0.9, motion: 'waves', azimuthDeg: 0 },
    { env: 'crickets', color: 1, tilt: 0.7, level: 0.75, width: 0.3, motion: 'orbit', azimuthDeg: 60 },
    { env: 'fan', color: 0.5, tilt: 0.1, level: 0.6, width: 0.6, motion: 'breathe', azimuthDeg: 120 },
    { env: 'ocean', color: 0.77, tilt: 0.5, level: 0.35, width: 0.8, motion: 'drift', azimuthDeg: 180 },
    { env: 'fire', color: 0, tilt: -0.7, level: 0.4, width: 0.5, motion: 'pulse', azimuthDeg: 240 },
    { color: 0.66, tilt: -0.2, level: 0.2, width: 0.4, motion: 'breathe', azimuthDeg: 300 },
  ],
  { music: { ...EMPTY_MIX.music, on: true } },
);

export async function playMix(app, mix, name) {
  await app.callStore('mix', 'loadMix', mix, { presetId: name, name });
  await app.page.evaluate(() => lullglass.runtime.playback.startPlayback());
}
