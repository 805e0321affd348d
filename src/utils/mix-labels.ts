import type { TFunction } from 'i18next';
import type { Mix } from '@/models/mix';
import type { SoundNode } from '@/models/sound-node';
import { findStarter } from '@/models/starter-presets';
import type { MixSource } from '@/models/working-mix';
import { getNoiseColorName, isNodeSilent } from './node-appearance';

function describeNode(node: SoundNode, t: TFunction): string {
  if (node.env === 'none') return t(`mixSounds.noise.${getNoiseColorName(node.color)}`);
  return t(`mixSounds.environments.${node.env}`);
}

/** Lists each kind of sound in `mix` once: "Rain, wind, birds". */
export function describeMix(mix: Mix, t: TFunction): string {
  const sounds = new Set(mix.nodes.filter((node) => !isNodeSilent(node)).map((node) => describeNode(node, t)));
  if (mix.music.on) sounds.add(t(`mixSounds.music.${mix.music.voice}`));
  const description = [...sounds].join(t('mixSounds.separator')) || t('mixSounds.silence');
  return description.charAt(0).toUpperCase() + description.slice(1);
}

/** Returns the name of a saved preset, or that of a starter in the current language. */
export function getSourceName(source: MixSource, t: TFunction): string {
  const starter = findStarter(source.presetId);
  return starter ? t(`starters.${starter.id}`) : source.name;
}

/** Returns the name of the preset that `mix` came from, or else its sounds. */
export function getWorkingMixName(mix: Mix, source: MixSource | null, t: TFunction): string {
  return source ? getSourceName(source, t) : describeMix(mix, t);
}
