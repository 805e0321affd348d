import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/icon';
import { TileGroup } from '@/components/ui/tile-group';
import { STARTER_CATEGORIES } from '@/models/starter-presets';

const CATEGORIES = ['all', ...STARTER_CATEGORIES] as const;
export type PresetCategory = (typeof CATEGORIES)[number];

const CATEGORY_ICONS: Record<PresetCategory, IconName> = {
  all: 'view-grid-outline',
  sleep: 'weather-night',
  focus: 'book-open-blank-variant-outline',
  babies: 'baby-face-outline',
  unwind: 'spa-outline',
};

interface CategoryFilterProps {
  category: PresetCategory;
  onChange(category: PresetCategory): void;
}

export function CategoryFilter({ category, onChange }: CategoryFilterProps): ReactNode {
  const { t } = useTranslation();
  const options = CATEGORIES.map((value) => ({
    value,
    label: t(`presets.categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));

  return <TileGroup label={t('presets.category')} options={options} value={category} onChange={onChange} />;
}
