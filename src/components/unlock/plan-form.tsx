import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { useStoreAction } from '@/hooks/use-store-action';
import { useEntitlementStore } from '@/hooks/use-stores';
import { useRuntime } from '@/providers/runtime-context';
import { getPlanName, PRODUCT_IDS, type Product, type ProductId } from '@/services/billing/billing';
import { PlanOption } from './plan-option';

interface PlanFormProps {
  products: Product[];
}

export function PlanForm({ products }: PlanFormProps): ReactNode {
  const { t } = useTranslation();
  const { purchases } = useRuntime();
  const isSubscribed = useEntitlementStore(({ state }) => state === 'subscribed');
  // The default is the plan that never renews.
  const [selectedId, setSelectedId] = useState<ProductId>(PRODUCT_IDS.lifetime);
  const [isPurchasing, startPurchase] = useStoreAction(() => purchases.purchaseProduct(selectedId));
  const offeredProducts = products.filter(({ productId }) => !isSubscribed || productId === PRODUCT_IDS.lifetime);
  const price = products.find(({ productId }) => productId === selectedId)?.priceText;
  const plan = getPlanName(selectedId);

  return (
    <View className="gap-3">
      <View role="radiogroup" aria-label={t('unlock.plans')} className="gap-2">
        {offeredProducts.map((product) => (
          <PlanOption
            key={product.productId}
            product={product}
            isSelected={product.productId === selectedId}
            onSelect={() => setSelectedId(product.productId)}
          />
        ))}
      </View>
      <Button
        variant={isSubscribed ? 'secondary' : 'primary'}
        label={isPurchasing ? t('unlock.purchasing') : t(`unlock.${plan}.action`, { price })}
        isBusy={isPurchasing}
        onPress={startPurchase}
      />
      <AppText variant="description" tone="muted" align="center" className="px-2">
        {isSubscribed ? t('unlock.upgradeTerms') : t(`unlock.${plan}.terms`, { price })}
      </AppText>
    </View>
  );
}
