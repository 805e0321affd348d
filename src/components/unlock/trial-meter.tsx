import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { useAccessSummary } from '@/hooks/use-access-summary';
import { isPaidState } from '@/models/entitlement';

/** Extends the line of text to a 44-point target. */
const HIT_SLOP = { top: 22, bottom: 4 };

/** The remaining trial time, which opens Unlock. It draws nothing for a user who has paid. */
export function TrialMeter(): ReactNode {
  const { t } = useTranslation();
  const { access, text } = useAccessSummary();

  if (isPaidState(access)) return null;
  return (
    <AppPressable
      aria-label={text}
      accessibilityHint={t('unlock.title')}
      hitSlop={HIT_SLOP}
      className="shrink"
      onPress={() => router.push('/unlock')}
    >
      <AppText
        variant="description"
        tone={access === 'trial' ? 'muted' : 'primary'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
      >
        {text}
      </AppText>
    </AppPressable>
  );
}
