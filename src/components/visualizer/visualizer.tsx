import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { usePlaybackStore, usePrefsStore } from '@/hooks/use-stores';
import { useVisualizerSource } from '@/hooks/use-visualizer-source';
import { useRuntime } from '@/providers/runtime-context';
import { SpectrumRibbon } from './spectrum-ribbon';

interface VisualizerProps {
  /** Lowers the brightness of the source control. */
  isDim?: boolean;
}

/** The spectrum, which toggles playback when tapped, above the choice of its source. */
export function Visualizer({ isDim = false }: VisualizerProps): ReactNode {
  const { t } = useTranslation();
  const { playback } = useRuntime();
  const source = useVisualizerSource();
  const isPlaying = usePlaybackStore((state) => state.isPlaying);
  const isRoomSelected = usePrefsStore((state) => state.micVisualizer);
  const updatePrefs = usePrefsStore((state) => state.updatePrefs);
  const tapHint = t(isPlaying ? 'visualizer.tapToPause' : 'visualizer.tapToPlay');

  return (
    <View className="flex-1 gap-3">
      <AppPressable
        aria-label={t('visualizer.title')}
        accessibilityHint={tapHint}
        className="flex-1 gap-2"
        onPress={() => playback.togglePlayback()}
      >
        <View className="flex-1 items-center justify-center">
          <SpectrumRibbon {...source} />
          {!isPlaying && !source.usesMicrophone && (
            <View className="rounded-pill border-border bg-surface absolute size-16 items-center justify-center border">
              <Icon name="play" size={32} tone="primary" />
            </View>
          )}
        </View>
        <AppText variant="description" tone="muted" align="center" className="px-4">
          {source.usesMicrophone ? t('visualizer.listening') : tapHint}
        </AppText>
      </AppPressable>
      <View className={clsx('w-full max-w-64 self-center', isDim && 'opacity-75')}>
        <SegmentedControl
          label={t('visualizer.source')}
          options={[
            { value: 'sound', label: t('visualizer.sound') },
            { value: 'room', label: t('visualizer.room') },
          ]}
          value={isRoomSelected ? 'room' : 'sound'}
          onChange={(value) => updatePrefs({ micVisualizer: value === 'room' })}
        />
      </View>
    </View>
  );
}
