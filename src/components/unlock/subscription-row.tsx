import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import { useFormatter } from '@/hooks/use-formatter';
import { useStoreAction } from '@/hooks/use-store-action';
import { useEntitlementStore } from '@/hooks/use-stores';
import { useRuntime } from '@/providers/runtime-context';

export function SubscriptionRow(): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { purchases } = useRuntime();
  const isLifetime = useEntitlementStore(({ state }) => state === 'lifetime');
  const renewsAt = useEntitlementStore((state) => state.subscriptionRenewsAt);
  const [isOpening, openManagement] = useStoreAction(purchases.manageSubscription);
  const hint = t(isLifetime ? 'unlock.manageLifetimeHint' : 'unlock.manageHint');

  return (
    <ListRow
      icon="calendar-sync-outline"
      label={t('unlock.manage')}
      description={renewsAt ? t('unlock.paidUntil', { date: formatDay(renewsAt) }) : hint}
      hasChevron
      disabled={isOpening}
      onPress={openManagement}
    />
  );
}
