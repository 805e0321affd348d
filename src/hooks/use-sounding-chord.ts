import { useEffect, useState } from 'react';
import { useRuntime } from '@/providers/runtime-context';
import type { SoundingChord } from '@/utils/music-labels';
import { useIsScreenVisible } from './use-is-screen-visible';
import { useMixStore, usePlaybackStore } from './use-stores';

const NO_ROOT = -1;

/** Returns the chord that the engine is playing, or `null`. The caller renders only when the chord changes. */
export function useSoundingChord(): SoundingChord | null {
  const { engine } = useRuntime().services;
  const isVisible = useIsScreenVisible();
  const isPlaying = usePlaybackStore((state) => state.isPlaying);
  const isMusicOn = useMixStore((state) => state.mix.music.on);
  const [chord, setChord] = useState<SoundingChord | null>(null);
  const isLive = isVisible && isPlaying && isMusicOn;

  useEffect(() => {
    if (!isLive) return;
    let latest: SoundingChord = { rootPitchClass: NO_ROOT, intervalMask: 0 };
    const unsubscribe = engine.onActivity(({ chordRoot, chordIntervalMask }) => {
      if (chordRoot === latest.rootPitchClass && chordIntervalMask === latest.intervalMask) return;
      latest = { rootPitchClass: chordRoot, intervalMask: chordIntervalMask };
      setChord(chordRoot === NO_ROOT ? null : latest);
    });
    return () => {
      unsubscribe();
      setChord(null);
    };
  }, [engine, isLive]);

  return chord;
}
