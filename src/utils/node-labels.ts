import type { TFunction } from 'i18next';
import { type NodeSettings, wrapAzimuth } from '@/models/sound-node';
import { getNoiseColorName, isNodeSilent } from './node-appearance';

/** Clockwise from straight ahead. */
const DIRECTIONS = ['front', 'frontRight', 'right', 'backRight', 'back', 'backLeft', 'left', 'frontLeft'] as const;
const SECTOR_DEG = 360 / DIRECTIONS.length;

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
  return parts.join(' · ');
}

/** The nearest of eight directions, in lower case: "front left". */
export function describeDirection(azimuthDeg: number, t: TFunction): string {
  const direction = DIRECTIONS[Math.round(wrapAzimuth(azimuthDeg) / SECTOR_DEG)] ?? 'front';
  return t(`directions.${direction}`);
}
