import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { SectionLabel } from '@/components/ui/section-label';
import { usePlayPreset } from '@/hooks/use-play-preset';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { FEATURED_STARTERS } from '@/models/starter-presets';
import { describeMix } from '@/utils/mix-labels';
import { createStarterEntry } from '@/utils/preset-entries';
import { PresetThumbnail } from './preset-thumbnail';

const THUMBNAIL_SIZE = 54;
const COMPACT_THUMBNAIL_SIZE = 40;

/** Three starters that play with one tap. */
export function StarterTiles(): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useWindowLayout();
  const playPreset = usePlayPreset();
  const entries = FEATURED_STARTERS.map((starter) => createStarterEntry(starter, t));

  return (
    <View>
      <View className="flex-row items-end justify-between gap-2">
        <View className="shrink pb-2">
          <SectionLabel label={t('presets.startFrom')} />
        </View>
        <AppPressable
          aria-label={t('pad.allPresets')}
          className="min-h-11 justify-end px-1 pb-2"
          onPress={() => router.navigate('/presets')}
        >
          <AppText variant="caption" tone="accent" maxFontSizeMultiplier={1.4}>
            {t('pad.allPresets')}
          </AppText>
        </AppPressable>
      </View>
      <View className="flex-row gap-2">
        {entries.map((entry) => (
          <AppPressable
            key={entry.id}
            aria-label={entry.name}
            accessibilityHint={describeMix(entry.mix, t)}
            className="rounded-card border-border bg-card flex-1 items-center gap-1.5 border px-1 py-2"
            onPress={() => playPreset(entry)}
          >
            <PresetThumbnail mix={entry.mix} size={isCompact ? COMPACT_THUMBNAIL_SIZE : THUMBNAIL_SIZE} />
            <AppText
              variant={isCompact ? 'caption' : 'label'}
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {entry.name}
            </AppText>
          </AppPressable>
        ))}
      </View>
    </View>
  );
}
