import { clampNumber } from './dsp/math';

/** Converts a parameter to a member of an enum that ends with `lastMember`. NaN yields the first member. */
export function decodeEnum(value: number, lastMember: i32): i32 {
  return isNaN(value) ? 0 : (Math.floor(clampNumber(value, 0, lastMember as number)) as i32);
}

/** NaN yields false. */
export function decodeFlag(value: number): boolean {
  return value >= 0.5;
}

/** NaN yields 0, because it would differ from itself and repeat its command. */
export function decodeSerial(value: number): number {
  return isNaN(value) ? 0 : value;
}
