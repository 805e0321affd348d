import { BiquadCoefficients } from '../dsp/biquad-coefficients';
import { convertDbToGain, interpolateLinear, TWO_PI } from '../dsp/math';
import { wrapDegrees } from '../dsp/smoothed-angle';
import {
  KEMAR_AZIMUTH_STEP_DEGREES,
  KEMAR_FILTER_FREQUENCIES_HZ,
  KEMAR_FILTER_Q_VALUES,
  KEMAR_RIGHT_EAR_ROWS,
  KemarColumn,
} from './kemar-data';

const FILTER_COUNT: i32 = 4;
const SECONDS_PER_MICROSECOND: number = 1e-6;
/** The filters' phase delay at this frequency is their share of the time difference measured below 1.5 kHz. */
const PHASE_DELAY_FREQUENCY_HZ: number = 950;

/** The values of one table row. `EarFilter` defines the filter coefficients. */
export enum EarColumn {
  DelayFrames,
  Gain,
  ShelfInputGain,
  ShelfLowGain,
  ShelfBandGain,
  ShelfA1,
  ShelfTuning,
  UpperBandGain,
  UpperA1,
  UpperTuning,
  MiddleBandGain,
  MiddleA1,
  MiddleTuning,
  LowerBandGain,
  LowerA1,
  LowerTuning,
}
const COLUMN_COUNT: i32 = EarColumn.LowerTuning + 1;

function designFilters(kemarRow: number[], sampleRate: number): BiquadCoefficients[] {
  const filters: BiquadCoefficients[] = [];
  for (let index: i32 = 0; index < FILTER_COUNT; index++) {
    const frequencyHz: number = KEMAR_FILTER_FREQUENCIES_HZ[index];
    const gainDb: number = kemarRow[KemarColumn.FirstFilterGainDb + index];
    filters.push(new BiquadCoefficients(sampleRate));
    if (frequencyHz >= sampleRate / 2) continue;
    if (index === 0) filters[index].setHighShelf(frequencyHz, KEMAR_FILTER_Q_VALUES[index], gainDb);
    else filters[index].setPeaking(frequencyHz, KEMAR_FILTER_Q_VALUES[index], gainDb);
  }
  return filters;
}

function getPhaseDelaySeconds(filters: BiquadCoefficients[]): number {
  let phaseRadians: number = 0;
  for (let index: i32 = 0; index < FILTER_COUNT; index++) {
    phaseRadians += filters[index].getPhaseRadians(PHASE_DELAY_FREQUENCY_HZ);
  }
  return -phaseRadians / (TWO_PI * PHASE_DELAY_FREQUENCY_HZ);
}

/** `filters` already delay the far ear, so its delay line adds only the rest of the measured time difference. */
function getDelayFrames(rowIndex: i32, filters: BiquadCoefficients[], sampleRate: number): number {
  const measuredMicroseconds: number = KEMAR_RIGHT_EAR_ROWS[rowIndex][KemarColumn.DelayMicroseconds];
  if (measuredMicroseconds === 0) return 0;
  const nearFilters = designFilters(KEMAR_RIGHT_EAR_ROWS[KEMAR_RIGHT_EAR_ROWS.length - rowIndex], sampleRate);
  const filterSeconds: number = getPhaseDelaySeconds(filters) - getPhaseDelaySeconds(nearFilters);
  return (measuredMicroseconds * SECONDS_PER_MICROSECOND - filterSeconds) * sampleRate;
}

/** The right ear's response at every measured azimuth. All voices share one table. */
export class EarResponseTable {
  /** Rows of `EarColumn` values. The last row repeats the first, which closes the circle for interpolation. */
  readonly values: Float64Array = new Float64Array((KEMAR_RIGHT_EAR_ROWS.length + 1) * COLUMN_COUNT);
  maxDelayFrames: number = 0;

  constructor(sampleRate: number) {
    for (let rowIndex: i32 = 0; rowIndex < KEMAR_RIGHT_EAR_ROWS.length; rowIndex++) this.writeRow(rowIndex, sampleRate);
    this.values.copyWithin(KEMAR_RIGHT_EAR_ROWS.length * COLUMN_COUNT, 0, COLUMN_COUNT);
  }

  private writeRow(rowIndex: i32, sampleRate: number): void {
    const filters = designFilters(KEMAR_RIGHT_EAR_ROWS[rowIndex], sampleRate);
    const row: Float64Array = this.values.subarray(rowIndex * COLUMN_COUNT);
    row[EarColumn.DelayFrames] = getDelayFrames(rowIndex, filters, sampleRate);
    row[EarColumn.Gain] = convertDbToGain(KEMAR_RIGHT_EAR_ROWS[rowIndex][KemarColumn.BroadbandGainDb]);
    // The shelf's input gain is its gain at the Nyquist frequency. At 0 Hz its gain is 1, and that of low is 2.
    const shelfInputGain: number = Math.sqrt(filters[0].getPowerGain(sampleRate / 2));
    row[EarColumn.ShelfInputGain] = shelfInputGain;
    row[EarColumn.ShelfLowGain] = 0.5 * (1 - shelfInputGain);
    writeBandCoefficients(filters[0], shelfInputGain, row, EarColumn.ShelfBandGain);
    writeBandCoefficients(filters[1], 1, row, EarColumn.UpperBandGain);
    writeBandCoefficients(filters[2], 1, row, EarColumn.MiddleBandGain);
    writeBandCoefficients(filters[3], 1, row, EarColumn.LowerBandGain);
    this.maxDelayFrames = Math.max(this.maxDelayFrames, row[EarColumn.DelayFrames]);
  }
}

function writeBandCoefficients(
  filter: BiquadCoefficients,
  inputGain: number,
  row: Float64Array,
  firstColumn: i32,
): void {
  row[firstColumn] = filter.b0 - inputGain;
  row[firstColumn + 1] = filter.a1;
  row[firstColumn + 2] = 1 + filter.a1 + filter.a2;
}

/** The path from one direction to the right ear, interpolated between two rows of the table. */
export class EarResponse {
  private readonly values: Float64Array;
  private rowOffset: i32 = 0;
  private fraction: number = 0;

  constructor(table: EarResponseTable) {
    this.values = table.values;
  }

  setAzimuth(azimuthDegrees: number): void {
    const position: number = wrapDegrees(azimuthDegrees) / KEMAR_AZIMUTH_STEP_DEGREES;
    this.rowOffset = (Math.floor(position) as i32) * COLUMN_COUNT;
    this.fraction = position - Math.floor(position);
  }

  getValue(column: EarColumn): number {
    const index: i32 = this.rowOffset + column;
    return interpolateLinear(this.values[index], this.values[index + COLUMN_COUNT], this.fraction);
  }
}
