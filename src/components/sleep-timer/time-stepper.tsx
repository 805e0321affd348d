import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { useFormatter } from '@/hooks/use-formatter';

interface TimeStepperProps {
  stepMinutes: number;
  onStep(offsetMinutes: number): void;
}

export function TimeStepper({ stepMinutes, onStep }: TimeStepperProps): ReactNode {
  const { t } = useTranslation();
  const duration = useFormatter().formatDuration(stepMinutes * 60);

  return (
    <View className="rounded-sheet border-border bg-surface min-w-32 flex-1 flex-row items-center border">
      <IconButton
        label={t('sleepTimer.earlier', { duration })}
        icon="minus"
        variant="plain"
        onPress={() => onStep(-stepMinutes)}
      />
      <AppText aria-hidden variant="label" align="center" maxFontSizeMultiplier={1.6} className="flex-1">
        {duration}
      </AppText>
      <IconButton
        label={t('sleepTimer.later', { duration })}
        icon="plus"
        variant="plain"
        onPress={() => onStep(stepMinutes)}
      />
    </View>
  );
}
