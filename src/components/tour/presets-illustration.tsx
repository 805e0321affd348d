import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PresetRow } from '@/components/presets/preset-row';
import { FEATURED_STARTERS } from '@/models/starter-presets';
import { createStarterEntry } from '@/utils/preset-entries';
import { PresetHighlight } from './preset-highlight';

function ignorePress(): void {}

export function PresetsIllustration(): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-1 justify-center gap-3">
      {FEATURED_STARTERS.map((starter, index) => (
        <PresetHighlight key={starter.id} peakFraction={index / FEATURED_STARTERS.length}>
          <PresetRow entry={createStarterEntry(starter, t)} onPlay={ignorePress} onOpenOptions={ignorePress} />
        </PresetHighlight>
      ))}
    </View>
  );
}
