import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { PresetRow } from '@/components/presets/preset-row';
import { FEATURED_STARTERS } from '@/models/starter-presets';
import { createStarterEntry } from '@/utils/preset-entries';
import { PresetHighlight } from './preset-highlight';

function ignorePress(): void {}

export function PresetsIllustration(): ReactNode {
  const { t } = useTranslation();
  // Rows grow with the font scale, and the frame does not.
  const rowCount = Math.ceil(FEATURED_STARTERS.length / useWindowDimensions().fontScale);
  const starters = FEATURED_STARTERS.slice(0, rowCount);

  return (
    <View className="flex-1 justify-center gap-3">
      {starters.map((starter, index) => (
        <PresetHighlight key={starter.id} peakFraction={index / starters.length}>
          <PresetRow entry={createStarterEntry(starter, t)} onPlay={ignorePress} onOpenOptions={ignorePress} />
        </PresetHighlight>
      ))}
    </View>
  );
}
