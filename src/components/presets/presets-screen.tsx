import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { PlayButton } from '@/components/playback/play-button';
import { usePresetSheetRequest } from '@/hooks/use-preset-sheet-request';
import { usePresetsStore } from '@/hooks/use-stores';
import { PresetList } from './preset-list';
import { PresetSheet } from './preset-sheet';
import { PresetToolbar } from './preset-toolbar';

export function PresetsScreen(): ReactNode {
  const { t } = useTranslation();
  const loadPresets = usePresetsStore((state) => state.loadPresets);
  const [query, setQuery] = useState('');
  const [sheetRequest, openSheet] = usePresetSheetRequest();

  useEffect(() => {
    void loadPresets();
  }, [loadPresets]);

  return (
    <Screen title={t('tabs.presets')} subtitle={t('presets.subtitle')} actions={<PlayButton />}>
      <PresetList
        query={query.trim()}
        header={<PresetToolbar query={query} onQueryChange={setQuery} onSave={() => openSheet(null)} />}
        onOpenOptions={openSheet}
      />
      {sheetRequest && (
        <PresetSheet key={sheetRequest.serial} request={sheetRequest} onSubmitName={() => setQuery('')} />
      )}
    </Screen>
  );
}
