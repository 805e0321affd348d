import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { useRuntime } from '@/providers/runtime-context';

/** Opens the system's speaker picker. */
export function RouteButton(): ReactNode {
  const { t } = useTranslation();
  const { RoutePicker } = useRuntime().services;
  const label = t('output.chooseSpeakers');

  return (
    <>
      <RoutePicker label={label}>
        <View className="rounded-sheet border-border bg-surface min-h-12 flex-row items-center justify-center gap-2 border px-5 py-2">
          <Icon name="speaker-wireless" />
          <AppText align="center" className="shrink">
            {label}
          </AppText>
        </View>
      </RoutePicker>
      {Platform.OS === 'android' && (
        <AppText variant="description" tone="muted" align="center">
          {t('output.singleSpeakerHint')}
        </AppText>
      )}
    </>
  );
}
