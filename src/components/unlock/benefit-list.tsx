import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';

const BENEFITS = [
  { key: 'unlock.benefits.unlimited', icon: 'infinity' },
  { key: 'unlock.benefits.everything', icon: 'chart-bubble' },
  { key: 'unlock.benefits.offline', icon: 'airplane' },
] as const;

export function BenefitList(): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="max-w-full gap-2 self-center px-2">
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} className="flex-row items-center gap-3">
          <Icon name={icon} tone="accent" />
          <AppText variant="label" className="shrink">
            {t(key)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
