import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionLabel } from '@/components/ui/section-label';
import { usePlayPreset } from '@/hooks/use-play-preset';
import { useScrollPadding } from '@/hooks/use-scroll-padding';
import { usePresetsStore } from '@/hooks/use-stores';
import { useWindowLayout } from '@/hooks/use-window-layout';
import {
  createPresetSections,
  filterPresetSections,
  type PresetEntry,
  type PresetSection,
} from '@/utils/preset-entries';
import type { PresetCategory } from './category-filter';
import { PresetRow } from './preset-row';
import { SavedPresetsStatus } from './saved-presets-status';

/** Section headers and footers count as items. This fills a tablet in portrait. */
const INITIAL_ITEM_COUNT = 16;
/** The height of the mounted rows, in screens. */
const WINDOW_SIZE = 5;

function splitIntoRows(entries: PresetEntry[], columnCount: number): PresetEntry[][] {
  return Array.from({ length: Math.ceil(entries.length / columnCount) }, (_, rowIndex) =>
    entries.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

interface PresetListProps {
  category: PresetCategory;
  /** Unless empty, searches every category. */
  query: string;
  header: ReactElement;
  onOpenOptions(entry: PresetEntry): void;
}

export function PresetList({ category, query, header, onOpenOptions }: PresetListProps): ReactNode {
  const { t } = useTranslation();
  const scrollPadding = useScrollPadding();
  const columnCount = useWindowLayout().hasTwoColumns ? 2 : 1;
  const presets = usePresetsStore((state) => state.presets);
  const playPreset = usePlayPreset();
  const allSections = createPresetSections(presets, t);
  const categorySections = allSections.filter(({ key }) => category === 'all' || key === category);
  const sections = query === '' ? categorySections : filterPresetSections(allSections, query, t);

  return (
    <SectionList<PresetEntry[], Pick<PresetSection, 'key'>>
      sections={sections.map(({ key, entries }) => ({ key, data: splitIntoRows(entries, columnCount) }))}
      keyExtractor={(row) => row[0]?.id ?? ''}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState icon="magnify" title={t('presets.noMatches', { query })} description={t('presets.noMatchesHint')} />
      }
      renderSectionHeader={({ section }) => (
        <View className="gap-2 pt-5">
          <SectionLabel label={t(`presets.sections.${section.key}`)} />
          {section.key === 'yours' && <SavedPresetsStatus />}
        </View>
      )}
      renderItem={({ item: row }) => (
        <View className="flex-row gap-2 pt-2">
          {row.map((entry) => (
            <View key={entry.id} className="flex-1">
              <PresetRow entry={entry} onPlay={playPreset} onOpenOptions={onOpenOptions} />
            </View>
          ))}
          {row.length < columnCount && <View className="flex-1" />}
        </View>
      )}
      initialNumToRender={INITIAL_ITEM_COUNT}
      windowSize={WINDOW_SIZE}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={scrollPadding}
      contentInsetAdjustmentBehavior="never"
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
