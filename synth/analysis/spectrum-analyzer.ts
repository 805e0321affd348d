import {
  BLOCK_FRAME_COUNT,
  SPECTRUM_BAND_COUNT,
  SPECTRUM_FLOOR_DB,
  SPECTRUM_MAX_HZ,
  SPECTRUM_MIN_HZ,
} from '../constants';
import { clampNumber, flushDenormal, getSmoothingCoefficient, interpolateExponential, TWO_PI } from '../dsp/math';
import { FIRST_SPECTRUM_INDEX, Status } from '../status-layout';
import { IncrementalFft } from './incremental-fft';

const WINDOW_LENGTH: i32 = 4096;
const BIN_COUNT: i32 = WINDOW_LENGTH >> 1;
/** One block loads the window, eleven run the transform's stages, and one publishes the bands. */
const BLOCKS_PER_SPECTRUM: i32 = 13;
const HANN_MEAN_POWER: number = 0.375;
const SMOOTHING_SECONDS: number = 0.08;

/** Measures the power density in logarithmically spaced bands, and writes it to the status buffer. */
export class SpectrumAnalyzer {
  private readonly history: Float64Array = new Float64Array(WINDOW_LENGTH);
  private readonly window: Float64Array = new Float64Array(WINDOW_LENGTH);
  private readonly fft: IncrementalFft = new IncrementalFft(WINDOW_LENGTH);
  /** In units of bins, where bin n covers the interval from n to n + 1. */
  private readonly bandEdges: Float64Array = new Float64Array(SPECTRUM_BAND_COUNT + 1);
  private readonly bandDensities: Float64Array = new Float64Array(SPECTRUM_BAND_COUNT);
  private readonly smoothingCoefficient: number;
  private writeOffset: i32 = 0;
  private hasTransform: boolean = false;

  constructor(sampleRate: number) {
    const spectrumRateHz: number = sampleRate / ((BLOCKS_PER_SPECTRUM * BLOCK_FRAME_COUNT) as number);
    this.smoothingCoefficient = getSmoothingCoefficient(SMOOTHING_SECONDS, spectrumRateHz);
    const length: number = WINDOW_LENGTH as number;
    const windowScale: number = 1 / Math.sqrt(HANN_MEAN_POWER * length);
    for (let index: i32 = 0; index < WINDOW_LENGTH; index++) {
      this.window[index] = windowScale * (0.5 - 0.5 * Math.cos((TWO_PI * (index as number)) / length));
    }
    for (let index: i32 = 0; index <= SPECTRUM_BAND_COUNT; index++) {
      const fraction: number = (index as number) / (SPECTRUM_BAND_COUNT as number);
      const edgeHz: number = interpolateExponential(SPECTRUM_MIN_HZ, SPECTRUM_MAX_HZ, fraction);
      this.bandEdges[index] = clampNumber((edgeHz * length) / sampleRate + 0.5, 1, BIN_COUNT as number);
    }
  }

  analyzeBlock(samples: Float64Array, status: Float64Array): void {
    this.history.set(samples, this.writeOffset);
    this.writeOffset = (this.writeOffset + BLOCK_FRAME_COUNT) % WINDOW_LENGTH;
    if (!this.hasTransform) this.loadWindow();
    else if (!this.fft.isComplete()) this.fft.runStage();
    else this.publishBands(status);
  }

  /** Forgets all input, and sets every band in `status` to the floor. */
  resetState(status: Float64Array): void {
    this.history.fill(0);
    this.bandDensities.fill(0);
    this.hasTransform = false;
    status.fill(SPECTRUM_FLOOR_DB, FIRST_SPECTRUM_INDEX, FIRST_SPECTRUM_INDEX + SPECTRUM_BAND_COUNT);
  }

  private loadWindow(): void {
    for (let index: i32 = 0; index < BIN_COUNT; index++) {
      const historyIndex: i32 = (this.writeOffset + 2 * index) & (WINDOW_LENGTH - 1);
      this.fft.real[index] = this.history[historyIndex] * this.window[2 * index];
      this.fft.imaginary[index] = this.history[historyIndex + 1] * this.window[2 * index + 1];
    }
    this.fft.startTransform();
    this.hasTransform = true;
  }

  private publishBands(status: Float64Array): void {
    for (let band: i32 = 0; band < SPECTRUM_BAND_COUNT; band++) {
      const density: number = this.getMeanDensity(this.bandEdges[band], this.bandEdges[band + 1]);
      const smoothed = this.bandDensities[band] + this.smoothingCoefficient * (density - this.bandDensities[band]);
      // Microphone input is not under our control, and one NaN would otherwise persist.
      this.bandDensities[band] = isFinite(smoothed) ? flushDenormal(smoothed) : 0;
      status[FIRST_SPECTRUM_INDEX + band] = Math.max(10 * Math.log10(this.bandDensities[band]), SPECTRUM_FLOOR_DB);
    }
    status[Status.SpectrumSerial] += 1;
    this.hasTransform = false;
  }

  /** Weights each bin by its overlap with the band. A band above the Nyquist frequency is empty. */
  private getMeanDensity(lowEdge: number, highEdge: number): number {
    if (highEdge === lowEdge) return 0;
    let sum: number = 0;
    for (let bin: i32 = Math.floor(lowEdge) as i32; (bin as number) < highEdge; bin++) {
      const overlap: number = Math.min(highEdge, (bin + 1) as number) - Math.max(lowEdge, bin as number);
      sum += overlap * this.fft.getBinPower(bin);
    }
    return sum / (highEdge - lowEdge);
  }
}
