import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollScreen } from '@/components/layout/scroll-screen';
import { PrivacyRow } from '@/components/settings/privacy-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { SectionLabel } from '@/components/ui/section-label';
import { useAccessSummary } from '@/hooks/use-access-summary';
import { useStoreAction } from '@/hooks/use-store-action';
import { useEntitlementStore } from '@/hooks/use-stores';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { isPaidState } from '@/models/entitlement';
import { useRuntime } from '@/providers/runtime-context';
import { closeScreen } from '@/utils/close-screen';
import { AccessStatus } from './access-status';
import { BenefitList } from './benefit-list';
import { PlanOffer } from './plan-offer';
import { SubscriptionRow } from './subscription-row';
import { SupportIdRow } from './support-id-row';

export function UnlockScreen(): ReactNode {
  const { t } = useTranslation();
  const { purchases } = useRuntime();
  const { access } = useAccessSummary();
  const hasPaid = useEntitlementStore(({ state }) => isPaidState(state));
  const isPurchasePending = useEntitlementStore((state) => state.isPurchasePending);
  const [isRestoring, startRestore] = useStoreAction(purchases.restorePurchases);
  const [isVerifying, startVerification] = useStoreAction(purchases.verifyEntitlement);
  const { isCompact, hasTwoColumns } = useWindowLayout();
  const isSideBySide = isCompact && hasTwoColumns;
  const columnClassName = clsx('gap-5', isSideBySide && 'flex-1');

  return (
    <ScrollScreen
      title={t(hasPaid ? 'unlock.paidTitle' : 'unlock.title')}
      actions={<IconButton label={t('common.close')} icon="close" onPress={closeScreen} />}
      footer={<SupportIdRow />}
    >
      <View className={clsx('w-full gap-5 self-center', isSideBySide ? 'flex-row' : 'max-w-120')}>
        <View className={columnClassName}>
          <AccessStatus />
          {!hasPaid && !isCompact && <BenefitList />}
        </View>
        <View className={columnClassName}>
          {isPurchasePending && (
            <Notice icon="clock-outline" message={t('unlock.pending.title')} detail={t('unlock.pending.body')} />
          )}
          {access === 'unverified' && (
            <Button
              variant="primary"
              icon="refresh"
              label={t('unlock.verify')}
              isBusy={isVerifying}
              onPress={startVerification}
            />
          )}
          {!hasPaid && <PlanOffer />}
          {!isPaidState(access) && <Button label={t('unlock.restore')} isBusy={isRestoring} onPress={startRestore} />}
          <Card>
            {hasPaid && <SubscriptionRow />}
            {hasPaid && <Divider />}
            <PrivacyRow />
          </Card>
          {access === 'subscribed' && (
            <View className="gap-2">
              <SectionLabel label={t('unlock.upgrade')} />
              <PlanOffer />
            </View>
          )}
        </View>
      </View>
    </ScrollScreen>
  );
}
