import { convertDbToGain } from '../dsp/math';

const VOLUME_RANGE_DB: number = 60;

/** Maps `volume` in (0, 1] linearly to (-60, 0] dB. A `volume` of 0 is silence. */
export function getVolumeGain(volume: number): number {
  return volume > 0 ? convertDbToGain((volume - 1) * VOLUME_RANGE_DB) : 0;
}
