import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

export function MissingNode(): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="bg-background flex-1 justify-center">
      <EmptyState icon="chart-bubble" title={t('nodeEditor.missingTitle')} description={t('nodeEditor.missingHint')}>
        <Button variant="primary" label={t('nodeEditor.backToPad')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </View>
  );
}
