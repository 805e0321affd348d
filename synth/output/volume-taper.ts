import { convertDbToGain } from '../dsp/math';

const VOLUME_RANGE_DB: number = 60;

/** Maps `volume` in (0, 1] linearly to (-60, 0] dB. */
export function getVolumeDb(volume: number): number {
  return (volume - 1) * VOLUME_RANGE_DB;
}

/** A `volume` of 0 is silence. */
export function getVolumeGain(volume: number): number {
  return volume > 0 ? convertDbToGain(getVolumeDb(volume)) : 0;
}
