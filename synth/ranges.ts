/** The closed interval and default of one parameter. The app's schemas and the synthesizer share these instances. */
export class ParameterRange {
  readonly minimum: number;
  readonly maximum: number;
  readonly defaultValue: number;

  constructor(minimum: number, maximum: number, defaultValue: number) {
    this.minimum = minimum;
    this.maximum = maximum;
    this.defaultValue = defaultValue;
  }

  /** Limits `value` to the interval. NaN yields `defaultValue`. */
  clampValue(value: number): number {
    if (value < this.minimum) return this.minimum;
    if (value > this.maximum) return this.maximum;
    return isNaN(value) ? this.defaultValue : value;
  }
}

export const TILT_RANGE = new ParameterRange(-1, 1, 0);
export const LEVEL_RANGE = new ParameterRange(0, 1, 0.7);
export const WIDTH_RANGE = new ParameterRange(0, 1, 0.85);
export const COLOR_RANGE = new ParameterRange(0, 1, 0.495);
export const ENVIRONMENT_AMOUNT_RANGE = new ParameterRange(0, 1, 0.5);
export const ENVIRONMENT_POSITION_RANGE = new ParameterRange(0, 1, 0.3);
export const ENVIRONMENT_RESTLESSNESS_RANGE = new ParameterRange(0, 1, 0.4);
export const ENVIRONMENT_MIX_RANGE = new ParameterRange(0, 1, 0.5);
export const MOTION_PERIOD_SECONDS_RANGE = new ParameterRange(5, 120, 30);
export const AZIMUTH_DEGREES_RANGE = new ParameterRange(0, 360, 0);
export const DISTANCE_RANGE = new ParameterRange(0, 1, 0.35);

export const KEY_RANGE = new ParameterRange(0, 11, 2);
export const ALIVE_RANGE = new ParameterRange(0, 1, 0.3);
export const TUNING_HZ_RANGE = new ParameterRange(400, 480, 440);
export const CYCLE_SECONDS_RANGE = new ParameterRange(30, 600, 120);
export const VIBRATO_RANGE = new ParameterRange(0, 1, 0.1);
export const MUSIC_WIDTH_RANGE = new ParameterRange(0, 1, 0.7);

export const ROOM_SIZE_RANGE = new ParameterRange(0, 1, 0.4);
export const ECHO_RANGE = new ParameterRange(0, 1, 0.25);

export const VOLUME_RANGE = new ParameterRange(0, 1, 0.9);
export const BALANCE_RANGE = new ParameterRange(-1, 1, 0);
export const EQUALIZER_GAIN_DB_RANGE = new ParameterRange(-12, 12, 0);
/** The low cut is bypassed at its minimum. */
export const LOW_CUT_HZ_RANGE = new ParameterRange(20, 200, 20);
/** The high cut is bypassed at its maximum. */
export const HIGH_CUT_HZ_RANGE = new ParameterRange(4000, 20000, 20000);

export const TRANSPORT_FADE_SECONDS_RANGE = new ParameterRange(0.05, 10, 1);
/** 0 disables the sleep timer. The maximum covers a clock time on a 25-hour day. */
export const TIMER_SECONDS_RANGE = new ParameterRange(0, 90000, 0);
export const TIMER_FADE_SECONDS_RANGE = new ParameterRange(1, 1800, 300);
