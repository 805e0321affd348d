import type { Mix } from '../mix';
import { BABY_MIXES } from './babies';
import { FOCUS_MIXES } from './focus';
import { SLEEP_MIXES } from './sleep';
import { UNWIND_MIXES } from './unwind';

export const STARTER_CATEGORIES = ['sleep', 'focus', 'babies', 'unwind'] as const;
export type StarterCategory = (typeof STARTER_CATEGORIES)[number];

export type StarterId = keyof (typeof SLEEP_MIXES & typeof FOCUS_MIXES & typeof BABY_MIXES & typeof UNWIND_MIXES);

/** A built-in preset. Its name is the catalog's `starters.<id>`. */
export interface StarterPreset {
  id: StarterId;
  category: StarterCategory;
  mix: Mix;
}

function createStarters(category: StarterCategory, mixes: Partial<Record<StarterId, Mix>>): StarterPreset[] {
  return Object.entries(mixes).map(([id, mix]) => ({ id: id as StarterId, category, mix }));
}

export const STARTER_PRESETS: readonly StarterPreset[] = [
  ...createStarters('sleep', SLEEP_MIXES),
  ...createStarters('focus', FOCUS_MIXES),
  ...createStarters('babies', BABY_MIXES),
  ...createStarters('unwind', UNWIND_MIXES),
];

const FEATURED_STARTER_IDS: readonly StarterId[] = ['deepSleep', 'softRain', 'nightField'];

/** The starters that the empty Pad offers. */
export const FEATURED_STARTERS = STARTER_PRESETS.filter(({ id }) => FEATURED_STARTER_IDS.includes(id));

export function findStarter(presetId: string): StarterPreset | undefined {
  return STARTER_PRESETS.find(({ id }) => id === presetId);
}
