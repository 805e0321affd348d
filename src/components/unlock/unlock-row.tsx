import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import { useAccessSummary } from '@/hooks/use-access-summary';
import { isPaidState } from '@/models/entitlement';

export function UnlockRow(): ReactNode {
  const { t } = useTranslation();
  const { access, text } = useAccessSummary();

  return (
    <ListRow
      icon="lock-open-variant-outline"
      label={t(isPaidState(access) ? 'unlock.paidTitle' : 'unlock.title')}
      description={text}
      hasChevron
      onPress={() => router.push('/unlock')}
    />
  );
}
