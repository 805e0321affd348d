import { clsx } from 'clsx';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { PlayButton } from '@/components/playback/play-button';
import { usePresetSheetRequest } from '@/hooks/use-preset-sheet-request';
import { usePresetsStore } from '@/hooks/use-stores';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { CategoryFilter, type PresetCategory } from './category-filter';
import { PresetList } from './preset-list';
import { PresetSheet } from './preset-sheet';
import { PresetToolbar } from './preset-toolbar';

export function PresetsScreen(): ReactNode {
  const { t } = useTranslation();
  const { hasTwoColumns } = useWindowLayout();
  const headerPartClassName = clsx(hasTwoColumns && 'min-h-15 flex-1 justify-center');
  const loadPresets = usePresetsStore((state) => state.loadPresets);
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<PresetCategory>('all');
  const [sheetRequest, openSheet] = usePresetSheetRequest();

  useEffect(() => {
    void loadPresets();
  }, [loadPresets]);

  /** Makes a new or renamed preset visible. */
  function clearFilters(): void {
    setQuery('');
    setCategory('all');
  }

  return (
    <Screen title={t('tabs.presets')} subtitle={t('presets.subtitle')} actions={<PlayButton />}>
      <PresetList
        category={category}
        query={query.trim()}
        header={
          <View className={clsx(hasTwoColumns ? 'flex-row items-start gap-2' : 'gap-3')}>
            <View className={headerPartClassName}>
              <PresetToolbar
                query={query}
                onQueryChange={setQuery}
                onSave={() => openSheet(null)}
                onImported={clearFilters}
              />
            </View>
            <View className={headerPartClassName}>
              {query === '' && <CategoryFilter category={category} onChange={setCategory} />}
            </View>
          </View>
        }
        onOpenOptions={openSheet}
      />
      {sheetRequest && <PresetSheet key={sheetRequest.serial} request={sheetRequest} onSubmitName={clearFilters} />}
    </Screen>
  );
}
