import type { TFunction } from 'i18next';
import type { Mix } from '@/models/mix';
import type { Preset } from '@/models/preset';
import {
  STARTER_CATEGORIES,
  STARTER_PRESETS,
  type StarterCategory,
  type StarterPreset,
} from '@/models/starter-presets';
import { describeMix } from './mix-labels';

/** A saved preset or a starter, as a list shows it. */
export interface PresetEntry {
  id: string;
  name: string;
  mix: Mix;
  /** Absent for a starter. */
  savedPreset?: Preset;
}

export interface PresetSection {
  key: 'yours' | StarterCategory;
  entries: PresetEntry[];
}

export function createStarterEntry({ id, mix }: StarterPreset, t: TFunction): PresetEntry {
  return { id, name: t(`starters.${id}`), mix };
}

export function createPresetSections(presets: readonly Preset[], t: TFunction): PresetSection[] {
  const savedEntries = presets.map((preset) => ({
    id: preset.id,
    name: preset.name,
    mix: preset,
    savedPreset: preset,
  }));
  const starterSections = STARTER_CATEGORIES.map((key) => ({
    key,
    entries: STARTER_PRESETS.filter(({ category }) => category === key).map((starter) =>
      createStarterEntry(starter, t),
    ),
  }));
  return [{ key: 'yours', entries: savedEntries }, ...starterSections];
}

/** Removes letter case and accents. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[\u0300-\u036f]/g, '');
}

/** Keeps the entries whose name or sounds contain every word of `query`, and the sections that have such an entry. */
export function filterPresetSections(sections: PresetSection[], query: string, t: TFunction): PresetSection[] {
  const words = normalizeSearchText(query).split(/\s+/);

  function matchesQuery(entry: PresetEntry): boolean {
    const text = normalizeSearchText(`${entry.name} ${describeMix(entry.mix, t)}`);
    return words.every((word) => text.includes(word));
  }

  return sections
    .map(({ key, entries }) => ({ key, entries: entries.filter(matchesQuery) }))
    .filter(({ entries }) => entries.length > 0);
}
