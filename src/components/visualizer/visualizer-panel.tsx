import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { SectionLabel } from '@/components/ui/section-label';
import { Visualizer } from './visualizer';

export function VisualizerPanel(): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-1 gap-2">
      <SectionLabel label={t('visualizer.title')} />
      <Card className="flex-1">
        <Visualizer />
      </Card>
    </View>
  );
}
