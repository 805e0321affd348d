import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { RadioPressable } from '@/components/ui/radio-pressable';
import { RowText } from '@/components/ui/row-text';
import { getPlanName, type Product } from '@/services/billing/billing';

interface PlanOptionProps {
  product: Product;
  isSelected: boolean;
  onSelect(): void;
}

export function PlanOption({ product, isSelected, onSelect }: PlanOptionProps): ReactNode {
  const { t } = useTranslation();
  const plan = getPlanName(product.productId);
  const name = t(`unlock.${plan}.name`);
  const description = t(`unlock.${plan}.description`);

  return (
    <RadioPressable
      label={`${name}, ${product.priceText}`}
      isSelected={isSelected}
      accessibilityHint={description}
      className={clsx(
        'rounded-card flex-row items-center gap-3 border px-4 py-3.5',
        isSelected ? 'border-accent bg-accent-soft' : 'border-border bg-card',
      )}
      onPress={onSelect}
    >
      <Icon name={isSelected ? 'check-circle' : 'circle-outline'} size={22} tone={isSelected ? 'accent' : 'muted'} />
      <RowText label={name} description={description} />
      <AppText variant="heading" tone={isSelected ? 'accent' : 'text'} maxFontSizeMultiplier={1.3}>
        {product.priceText}
      </AppText>
    </RadioPressable>
  );
}
