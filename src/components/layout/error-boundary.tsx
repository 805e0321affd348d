import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

/** Replaces a screen that threw while rendering. Playback is outside the React tree and continues. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="bg-background flex-1 justify-center">
      <EmptyState icon="weather-cloudy-alert" title={t('errorScreen.title')} description={t('errorScreen.description')}>
        <Button variant="primary" icon="refresh" label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </View>
  );
}
