import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { usePendingAction } from '@/hooks/use-pending-action';
import { usePresetFiles } from '@/hooks/use-preset-files';
import { usePresetsStore } from '@/hooks/use-stores';

/** Fewer saved presets than this fit on one screen. */
const MIN_PRESET_COUNT_FOR_SEARCH = 5;

interface PresetToolbarProps {
  query: string;
  onQueryChange(query: string): void;
  onSave(): void;
  onImported(): void;
}

export function PresetToolbar({ query, onQueryChange, onSave, onImported }: PresetToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { importPickedFile } = usePresetFiles();
  const isLongList = usePresetsStore((state) => state.presets.length >= MIN_PRESET_COUNT_FOR_SEARCH);
  const clearQuery = (): void => onQueryChange('');
  const [isImporting, runImport] = usePendingAction(onImported);
  const hasQuery = query !== '';

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        <Button variant="primary" icon="plus" label={t('presets.saveCurrent')} className="grow-8" onPress={onSave} />
        <Button
          icon="tray-arrow-down"
          label={t('presets.import')}
          isBusy={isImporting}
          className="grow"
          onPress={() => runImport(importPickedFile)}
        />
      </View>
      {(isLongList || hasQuery) && (
        <TextField
          label={t('presets.search')}
          placeholder={t('presets.search')}
          icon="magnify"
          value={query}
          returnKeyType="search"
          autoCapitalize="none"
          autoCorrect={false}
          accessory={
            hasQuery && (
              <IconButton label={t('presets.clearSearch')} icon="close-circle" variant="plain" onPress={clearQuery} />
            )
          }
          onChangeText={onQueryChange}
        />
      )}
    </View>
  );
}
