import type { TFunction } from 'i18next';
import { type NodeSettings, wrapAzimuth } from '@/models/sound-node';
import type { Formatter } from './formatter';
import { getNoiseColorName, isNodeSilent } from './node-appearance';
import { selectByFraction } from './select-by-fraction';

/** Clockwise from straight ahead. */
const DIRECTIONS = ['front', 'frontRight', 'right', 'backRight', 'back', 'backLeft', 'left', 'frontLeft'] as const;
const SECTOR_DEG = 360 / DIRECTIONS.length;
const MAX_NEUTRAL_TILT = 0.025;

export function joinLabels(...labels: string[]): string {
  return labels.join(' · ');
}

/** Returns the third of the range from 0 to 1 that contains `value`. */
export function getRangeBand(value: number): 'low' | 'middle' | 'high' {
  return selectByFraction(['low', 'middle', 'high'], value);
}

/** "Rain" for a node with an environment, otherwise "Brown noise". */
export function getNodeName(node: Pick<NodeSettings, 'env' | 'noiseOn' | 'color'>, t: TFunction): string {
  if (isNodeSilent(node)) return t('node.silent');
  return node.env === 'none' ? t(`node.noiseNames.${getNoiseColorName(node.color)}`) : t(`environments.${node.env}`);
}

/** What `getNodeName` omits: "Blue · Drift", or an empty string. */
export function getNodeDetail(node: NodeSettings, t: TFunction): string {
  const parts: string[] = [];
  if (node.noiseOn && node.env !== 'none') parts.push(t(`noiseColors.${getNoiseColorName(node.color)}`));
  if (node.motion !== 'none') parts.push(t(`motions.${node.motion}`));
  return joinLabels(...parts);
}

/** The nearest of eight directions, in lower case: "front left". */
export function describeDirection(azimuthDeg: number, t: TFunction): string {
  const direction = DIRECTIONS[Math.round(wrapAzimuth(azimuthDeg) / SECTOR_DEG)] ?? 'front';
  return t(`directions.${direction}`);
}

/** "Neutral", or "Darker · 40%". */
export function describeTilt(tilt: number, t: TFunction, formatter: Formatter): string {
  if (Math.abs(tilt) <= MAX_NEUTRAL_TILT) return t('node.tones.neutral');
  return joinLabels(t(tilt < 0 ? 'node.tones.darker' : 'node.tones.brighter'), formatter.formatPercent(Math.abs(tilt)));
}

/** "Full · 85%" */
export function describeWidth(width: number, t: TFunction, formatter: Formatter): string {
  return joinLabels(t(`node.widths.${getRangeBand(width)}`), formatter.formatPercent(width));
}

/** What a screen reader speaks after the node's name: "brown, 40%, front left". */
export function getSpokenNodeValue(node: NodeSettings, t: TFunction, formatter: Formatter): string {
  const values = { level: formatter.formatPercent(node.level), direction: describeDirection(node.azimuthDeg, t) };
  if (!node.noiseOn || node.env === 'none') return t('node.spokenValue', values);
  const color = t(`noiseColors.${getNoiseColorName(node.color)}`).toLowerCase();
  return t('node.spokenValueWithColor', { ...values, color });
}
