import { useEffect, useEffectEvent } from 'react';
import { type SharedValue, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { useRuntime } from '@/providers/runtime-context';
import { advanceSpectrumLayers, SILENT_SPECTRUM_LAYERS } from '@/utils/spectrum-layers';
import { useIsScreenVisible } from './use-is-screen-visible';
import { usePlaybackStore } from './use-stores';

const FADE_MS = 700;
const REDUCED_MOTION_SPEED = 0.15;

export interface LiveSpectrum {
  /** One height from 0 to 1 per layer and band. */
  heights: SharedValue<number[][]>;
  /** A factor for every height, which falls to 0 when the source stops. */
  scale: SharedValue<number>;
}

export interface SpectrumSource {
  usesMicrophone?: boolean;
  onMicrophoneError?(): void;
}

/** Follows the engine's spectrum, or the microphone's, while the screen is visible. */
export function useSpectrumLayers({ usesMicrophone = false, onMicrophoneError }: SpectrumSource = {}): LiveSpectrum {
  const { engine } = useRuntime().services;
  const isPlaying = usePlaybackStore((state) => state.isPlaying);
  const isActive = useIsScreenVisible() && (isPlaying || usesMicrophone);
  const speed = useReducedMotion() ? REDUCED_MOTION_SPEED : 1;
  const heights = useSharedValue(SILENT_SPECTRUM_LAYERS.heights);
  const scale = useSharedValue(0);
  const handleMicrophoneError = useEffectEvent((): void => onMicrophoneError?.());

  useEffect(() => {
    scale.set(withTiming(isActive ? 1 : 0, { duration: FADE_MS }));
    if (!isActive) return;
    let layers = SILENT_SPECTRUM_LAYERS;
    let previousTimeMs = performance.now();

    function handleSpectrum(bandsDb: number[]): void {
      const timeMs = performance.now();
      layers = advanceSpectrumLayers(layers, bandsDb, (speed * (timeMs - previousTimeMs)) / 1000);
      previousTimeMs = timeMs;
      heights.set(layers.heights);
    }

    if (usesMicrophone) return engine.onMicrophoneSpectrum(handleSpectrum, () => handleMicrophoneError());
    return engine.onSpectrum(handleSpectrum);
  }, [engine, isActive, usesMicrophone, speed, heights, scale]);

  return { heights, scale };
}
