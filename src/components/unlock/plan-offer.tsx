import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { useProducts } from '@/hooks/use-products';
import { useTheme } from '@/providers/theme-provider';
import { PlanForm } from './plan-form';

/** Loads the store's prices, then offers the plans. */
export function PlanOffer(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [products, reloadProducts] = useProducts();

  if (products === null) {
    return (
      <Card className="min-h-60 items-center justify-center">
        <ActivityIndicator size="large" color={colors.accent} />
        <AppText variant="description" tone="muted" align="center">
          {t('unlock.loading')}
        </AppText>
      </Card>
    );
  }
  if (!products.ok) {
    return (
      <Card>
        <EmptyState icon="cloud-off-outline" title={t('unlock.error.title')} description={t('unlock.error.body')}>
          <Button icon="refresh" label={t('common.retry')} onPress={reloadProducts} />
        </EmptyState>
      </Card>
    );
  }
  return <PlanForm products={products.value} />;
}
