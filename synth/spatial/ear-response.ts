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

/** The path from a source in one direction to one ear. */
export class EarResponse {
  readonly filters: BiquadCoefficients[] = [];
  delayFrames: number = 0;
  gain: number = 1;

  constructor(sampleRate: number) {
    for (let index: i32 = 0; index < FILTER_COUNT; index++) this.filters.push(new BiquadCoefficients(sampleRate));
  }

  getFilterDelaySeconds(): number {
    let phaseRadians: number = 0;
    for (let index: i32 = 0; index < FILTER_COUNT; index++) {
      phaseRadians += this.filters[index].getPhaseRadians(PHASE_DELAY_FREQUENCY_HZ);
    }
    return -phaseRadians / (TWO_PI * PHASE_DELAY_FREQUENCY_HZ);
  }
}

function createUndelayedResponse(row: number[], sampleRate: number): EarResponse {
  const response = new EarResponse(sampleRate);
  response.gain = convertDbToGain(row[KemarColumn.BroadbandGainDb]);
  for (let index: i32 = 0; index < FILTER_COUNT; index++) {
    const frequencyHz: number = KEMAR_FILTER_FREQUENCIES_HZ[index];
    const gainDb: number = row[KemarColumn.FirstFilterGainDb + index];
    if (frequencyHz >= sampleRate / 2) continue;
    if (index === 0) response.filters[index].setHighShelf(frequencyHz, KEMAR_FILTER_Q_VALUES[index], gainDb);
    else response.filters[index].setPeaking(frequencyHz, KEMAR_FILTER_Q_VALUES[index], gainDb);
  }
  return response;
}

/** The filters already delay the far ear, so its delay line adds only the rest of the measured time difference. */
function createEarResponse(rowIndex: i32, sampleRate: number): EarResponse {
  const rowCount: i32 = KEMAR_RIGHT_EAR_ROWS.length;
  const row: number[] = KEMAR_RIGHT_EAR_ROWS[rowIndex];
  const response = createUndelayedResponse(row, sampleRate);
  const measuredSeconds: number = row[KemarColumn.DelayMicroseconds] * SECONDS_PER_MICROSECOND;
  if (measuredSeconds === 0) return response;
  const nearResponse = createUndelayedResponse(KEMAR_RIGHT_EAR_ROWS[rowCount - rowIndex], sampleRate);
  const filterSeconds: number = response.getFilterDelaySeconds() - nearResponse.getFilterDelaySeconds();
  response.delayFrames = (measuredSeconds - filterSeconds) * sampleRate;
  return response;
}

/** The right ear's response at every measured azimuth. All voices share one table. */
export class EarResponseTable {
  readonly maxDelayFrames: number;
  private readonly responses: EarResponse[] = [];

  constructor(sampleRate: number) {
    let maxDelayFrames: number = 0;
    for (let index: i32 = 0; index < KEMAR_RIGHT_EAR_ROWS.length; index++) {
      const response = createEarResponse(index, sampleRate);
      maxDelayFrames = Math.max(maxDelayFrames, response.delayFrames);
      this.responses.push(response);
    }
    // The repeated first entry closes the circle for interpolation.
    this.responses.push(this.responses[0]);
    this.maxDelayFrames = maxDelayFrames;
  }

  interpolateResponse(azimuthDegrees: number, result: EarResponse): void {
    const position: number = wrapDegrees(azimuthDegrees) / KEMAR_AZIMUTH_STEP_DEGREES;
    const rowIndex: i32 = Math.floor(position) as i32;
    const fraction: number = position - (rowIndex as number);
    const start: EarResponse = this.responses[rowIndex];
    const end: EarResponse = this.responses[rowIndex + 1];
    result.delayFrames = interpolateLinear(start.delayFrames, end.delayFrames, fraction);
    result.gain = interpolateLinear(start.gain, end.gain, fraction);
    for (let index: i32 = 0; index < FILTER_COUNT; index++) {
      result.filters[index].interpolateCoefficients(start.filters[index], end.filters[index], fraction);
    }
  }
}
