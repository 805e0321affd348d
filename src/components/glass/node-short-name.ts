import type { TFunction } from 'i18next';
import type { NodeSettings } from '@/models/sound-node';
import { getNoiseColorName } from '@/utils/node-appearance';
import { getNodeName } from '@/utils/node-labels';

/** The name for a label among other nodes: "Pink" rather than "Pink noise". */
export function getNodeShortName(node: NodeSettings, t: TFunction): string {
  const isNoiseOnly = node.noiseOn && node.env === 'none';
  return isNoiseOnly ? t(`noiseColors.${getNoiseColorName(node.color)}`) : getNodeName(node, t);
}
