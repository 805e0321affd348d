import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { PlayButton } from '@/components/playback/play-button';
import { usePresetSheetRequest } from '@/hooks/use-preset-sheet-request';
import { usePresetsStore } from '@/hooks/use-stores';
import { CategoryFilter, type PresetCategory } from './category-filter';
import { PresetList } from './preset-list';
import { PresetSheet } from './preset-sheet';
import { PresetToolbar } from './preset-toolbar';

export function PresetsScreen(): ReactNode {
  const { t } = useTranslation();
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
          <View className="gap-3">
            <PresetToolbar
              query={query}
              onQueryChange={setQuery}
              onSave={() => openSheet(null)}
              onImported={clearFilters}
            />
            {query === '' && <CategoryFilter category={category} onChange={setCategory} />}
          </View>
        }
        onOpenOptions={openSheet}
      />
      {sheetRequest && <PresetSheet key={sheetRequest.serial} request={sheetRequest} onSubmitName={clearFilters} />}
    </Screen>
  );
}
