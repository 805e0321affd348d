import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { usePresetsStore } from '@/hooks/use-stores';
import { useTheme } from '@/providers/theme-provider';
import { UnreadablePresetsNotice } from './unreadable-presets-notice';

/** The loading, empty and error states of the user's section. */
export function SavedPresetsStatus(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const loadStatus = usePresetsStore((state) => state.loadStatus);
  const hasEntries = usePresetsStore((state) => state.presets.length + state.unreadableIds.length > 0);
  const reloadPresets = usePresetsStore((state) => state.reloadPresets);
  const isPending = loadStatus === 'pending';

  if (loadStatus === 'failed') {
    const action = { label: t('common.retry'), onPress: reloadPresets };
    return (
      <Notice tone="error" message={t('presets.loadFailed')} detail={t('presets.loadFailedHint')} action={action} />
    );
  }
  return (
    <>
      {!hasEntries && (
        <View className="rounded-card border-border flex-row items-center gap-3 border border-dashed p-2 pe-4">
          <View className="rounded-tile bg-accent-soft size-14 items-center justify-center">
            {isPending && <ActivityIndicator color={colors.accent} />}
            {!isPending && <Icon name="bookmark-plus-outline" size={24} tone="accent" />}
          </View>
          <AppText variant="paragraph" tone="muted" className="flex-1">
            {t(isPending ? 'presets.loading' : 'presets.empty')}
          </AppText>
        </View>
      )}
      <UnreadablePresetsNotice />
    </>
  );
}
