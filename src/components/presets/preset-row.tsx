import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { useFormatter } from '@/hooks/use-formatter';
import { useMixStore, usePlaybackStore } from '@/hooks/use-stores';
import { describeMix } from '@/utils/mix-labels';
import type { PresetEntry } from '@/utils/preset-entries';
import { PresetThumbnail } from './preset-thumbnail';

const THUMBNAIL_SIZE = 56;

interface PresetRowProps {
  entry: PresetEntry;
  onPlay(entry: PresetEntry): void;
  onOpenOptions(entry: PresetEntry): void;
}

export function PresetRow({ entry, onPlay, onOpenOptions }: PresetRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const isLoaded = useMixStore((state) => state.source?.presetId === entry.id);
  const isModified = useMixStore((state) => isLoaded && state.isModified);
  const isPlaying = usePlaybackStore((state) => isLoaded && state.isPlaying);
  const description = describeMix(entry.mix, t);
  const dateLabel = entry.savedPreset && `· ${formatDay(entry.savedPreset.updatedAt)}`;
  const spokenDetails = [isPlaying && t('presets.playing'), isModified && t('presets.unsavedChanges'), description];

  return (
    <View
      className={clsx(
        'rounded-card bg-card grow flex-row items-center border pe-1',
        isLoaded ? 'border-accent' : 'border-border',
      )}
    >
      <AppPressable
        aria-label={entry.name}
        aria-selected={isLoaded}
        accessibilityHint={spokenDetails.filter(Boolean).join('. ')}
        className="flex-1 flex-row items-center gap-3 py-2 ps-2"
        onPress={() => onPlay(entry)}
      >
        <PresetThumbnail mix={entry.mix} size={THUMBNAIL_SIZE} />
        <View className="flex-1">
          <AppText numberOfLines={2}>{entry.name}</AppText>
          <View className="flex-row gap-1">
            <AppText variant="description" tone="muted" numberOfLines={entry.savedPreset ? 1 : 2} className="shrink">
              {description}
            </AppText>
            {dateLabel !== undefined && (
              <AppText variant="description" tone="muted" numberOfLines={1} className="max-w-3/5 shrink-0">
                {dateLabel}
              </AppText>
            )}
          </View>
          {isModified && (
            <AppText variant="caption" tone="primary">
              {t('presets.unsavedChanges')}
            </AppText>
          )}
        </View>
        {isPlaying && <Icon name="equalizer" size={18} tone="accent" />}
      </AppPressable>
      <IconButton
        label={t('presets.options', { name: entry.name })}
        icon="dots-horizontal"
        variant="plain"
        onPress={() => onOpenOptions(entry)}
      />
    </View>
  );
}
