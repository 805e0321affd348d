import { interpolateExponential } from '../../dsp/math';

const SHORTEST_DECAY_SECONDS: number = 0.3;
const LONGEST_DECAY_SECONDS: number = 6;

/** Returns the time in which the room's low frequencies decay by 60 dB. */
export function getRoomDecaySeconds(roomSize: number): number {
  return interpolateExponential(SHORTEST_DECAY_SECONDS, LONGEST_DECAY_SECONDS, roomSize);
}
