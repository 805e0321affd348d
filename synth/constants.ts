/** Frames per rendered block. Controls update once per block. */
export const BLOCK_FRAME_COUNT: i32 = 128;
export const MAX_NODE_COUNT: i32 = 6;
export const EQUALIZER_BAND_COUNT: i32 = 7;
export const PITCH_CLASS_COUNT: i32 = 12;

/** The spectrum's bands are spaced logarithmically from `SPECTRUM_MIN_HZ` to `SPECTRUM_MAX_HZ`. */
export const SPECTRUM_BAND_COUNT: i32 = 48;
export const SPECTRUM_MIN_HZ: number = 40;
export const SPECTRUM_MAX_HZ: number = 16000;
export const SPECTRUM_FLOOR_DB: number = -120;
