import { clampNumber } from './dsp/math';

/** Converts a parameter to a member of an enum that ends with `lastMember`. NaN yields the first member. */
export function decodeEnum(value: number, lastMember: i32): i32 {
  return isNaN(value) ? 0 : (Math.floor(clampNumber(value, 0, lastMember as number)) as i32);
}

/** NaN yields false. */
export function decodeFlag(value: number): boolean {
  return value >= 0.5;
}

/** A value that is not finite yields 0. NaN would differ from itself and so repeat its command. */
export function decodeSerial(value: number): number {
  return isFinite(value) ? value : 0;
}
