import { PITCH_CLASS_COUNT } from '@synth/constants';

/** Fits a card on a 320-point screen. */
export const WHEEL_DIAMETER = 252;
export const NOTE_DIAMETER = 44;
export const WHEEL_CENTER = WHEEL_DIAMETER / 2;
export const NOTE_RING_RADIUS = WHEEL_CENTER - NOTE_DIAMETER / 2;
/** The disc inside the ring of notes, on whose edge the chord's polygon has its vertices. */
export const DISC_RADIUS = WHEEL_CENTER - NOTE_DIAMETER - 6;

/** C is at the top, and the semitones ascend clockwise. */
export function getWheelPoint(pitchClass: number, radius: number): { x: number; y: number } {
  const angle = (2 * Math.PI * pitchClass) / PITCH_CLASS_COUNT;
  return { x: WHEEL_CENTER + radius * Math.sin(angle), y: WHEEL_CENTER - radius * Math.cos(angle) };
}
