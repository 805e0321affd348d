import { Random } from '@synth/dsp/random';
import { EnvironmentControls } from '@synth/environments/environment';
import type { MidSideBus } from '@synth/environments/shared/mid-side-bus';
import { OutdoorField } from '@synth/environments/shared/outdoor-field';
import { measurePowerSpectrum } from '../../scripts/audio/spectrum';
import { SAMPLE_RATE } from '../../scripts/audio/stereo-audio';
import { type MidSideAudio, renderMidSide } from './render-environment';

export interface SoundEvent {
  startSeconds: number;
  endSeconds: number;
}

const SILENCE_THRESHOLD = 1e-4;

export function createControls(values: Partial<EnvironmentControls> = {}): EnvironmentControls {
  return Object.assign(new EnvironmentControls(), values);
}

export function createOutdoorField(): OutdoorField {
  return new OutdoorField(SAMPLE_RATE, new Random(1), 1);
}

/** Renders what `addBlock` adds to the half-rate `bus`, and nothing else. */
export function renderLayer(
  bus: MidSideBus,
  seconds: number,
  addBlock: (elapsedSeconds: number) => void,
): MidSideAudio {
  let blockIndex = 0;
  return renderMidSide(seconds * SAMPLE_RATE, (mid, side) => {
    addBlock(blockIndex++ * bus.blockSeconds);
    bus.flushBlock(mid, side);
  });
}

export function measurePeakFrequencyHz(samples: Float64Array, fftSize = 8192): number {
  const { densities, binWidthHz } = measurePowerSpectrum(samples, fftSize);
  return densities.indexOf(Math.max(...densities)) * binWidthHz;
}

/** Splits a dry signal at every silence longer than `minGapSeconds`. */
export function findSoundEvents(samples: Float64Array, minGapSeconds: number): SoundEvent[] {
  const events: SoundEvent[] = [];
  samples.forEach((sample, index) => {
    if (Math.abs(sample) < SILENCE_THRESHOLD) return;
    const seconds = index / SAMPLE_RATE;
    const lastEvent = events.at(-1);
    if (lastEvent && seconds - lastEvent.endSeconds <= minGapSeconds) lastEvent.endSeconds = seconds;
    else events.push({ startSeconds: seconds, endSeconds: seconds });
  });
  return events;
}
