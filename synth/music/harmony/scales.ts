import { createIntervalMask } from './intervals';

export const MAJOR_SCALE: i32 = createIntervalMask([0, 2, 4, 5, 7, 9, 11]);
export const LYDIAN_SCALE: i32 = createIntervalMask([0, 2, 4, 6, 7, 9, 11]);
export const NATURAL_MINOR_SCALE: i32 = createIntervalMask([0, 2, 3, 5, 7, 8, 10]);
export const MAJOR_HEXATONIC_SCALE: i32 = createIntervalMask([0, 2, 4, 7, 9, 11]);
export const DORIAN_SCALE: i32 = createIntervalMask([0, 2, 3, 5, 7, 9, 10]);
