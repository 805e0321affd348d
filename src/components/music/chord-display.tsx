import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { useSoundingChord } from '@/hooks/use-sounding-chord';
import { useMixStore, usePlaybackStore } from '@/hooks/use-stores';
import { getChordName, getNoteName } from '@/utils/music-labels';
import { ChordDisc } from './chord-disc';

/** The center of the key wheel: the sounding chord, or the key and the reason for the silence. */
export function ChordDisplay(): ReactNode {
  const { t } = useTranslation();
  const chord = useSoundingChord();
  const musicKey = useMixStore((state) => state.mix.music.key);
  const isMusicOn = useMixStore((state) => state.mix.music.on);
  const playbackStatus = usePlaybackStore((state) => (state.isPlaying ? 'playing' : 'paused'));

  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
      <View className="absolute inset-0">
        <ChordDisc chord={chord} />
      </View>
      <View accessible className="w-32">
        <AppText variant="heading" tone={isMusicOn ? 'text' : 'muted'} align="center" maxFontSizeMultiplier={1.2}>
          {chord ? getChordName(chord, t) : t('music.keyOf', { note: getNoteName(musicKey, t) })}
        </AppText>
        <AppText variant="caption" tone="muted" align="center" maxFontSizeMultiplier={1.2}>
          {t(`music.status.${isMusicOn ? playbackStatus : 'off'}`)}
        </AppText>
      </View>
    </View>
  );
}
