import { useEffect, useEffectEvent } from 'react';
import { type SharedValue, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { useRuntime } from '@/providers/runtime-context';
import { advanceSpectrumDisplay, EMPTY_SPECTRUM_DISPLAY } from '@/utils/spectrum-display';
import { useIsScreenVisible } from './use-is-screen-visible';
import { usePlaybackStore } from './use-stores';

const FADE_MS = 700;
const REDUCED_MOTION_SPEED = 0.15;

export interface LiveSpectrum {
  /** One height from 0 to 1 per band. */
  heights: SharedValue<number[]>;
  /** Advances with the spectrum, and stands still under Reduce Motion. */
  animationSeconds: SharedValue<number>;
  /** A factor for every height, which falls to 0 when the source stops. */
  scale: SharedValue<number>;
}

export interface SpectrumSource {
  usesMicrophone?: boolean;
  onMicrophoneError?(): void;
}

/** Follows the engine's spectrum, or the microphone's, while the screen is visible. */
export function useLiveSpectrum({ usesMicrophone = false, onMicrophoneError }: SpectrumSource = {}): LiveSpectrum {
  const { engine } = useRuntime().services;
  const isPlaying = usePlaybackStore((state) => state.isPlaying);
  const isActive = useIsScreenVisible() && (isPlaying || usesMicrophone);
  const isMotionReduced = useReducedMotion();
  const heights = useSharedValue(EMPTY_SPECTRUM_DISPLAY.heights);
  const animationSeconds = useSharedValue(0);
  const scale = useSharedValue(0);
  const handleMicrophoneError = useEffectEvent((): void => onMicrophoneError?.());

  useEffect(() => {
    scale.set(withTiming(isActive ? 1 : 0, { duration: FADE_MS }));
    if (!isActive) return;
    let display = EMPTY_SPECTRUM_DISPLAY;
    let previousTimeMs = performance.now();

    function handleSpectrum(bandsDb: number[]): void {
      const timeMs = performance.now();
      const elapsedSeconds = (timeMs - previousTimeMs) / 1000;
      display = advanceSpectrumDisplay(display, bandsDb, elapsedSeconds * (isMotionReduced ? REDUCED_MOTION_SPEED : 1));
      previousTimeMs = timeMs;
      heights.set(display.heights);
      if (!isMotionReduced) animationSeconds.set(timeMs / 1000);
    }

    if (usesMicrophone) return engine.onMicrophoneSpectrum(handleSpectrum, () => handleMicrophoneError());
    return engine.onSpectrum(handleSpectrum);
  }, [engine, isActive, usesMicrophone, isMotionReduced, heights, animationSeconds, scale]);

  return { heights, animationSeconds, scale };
}
