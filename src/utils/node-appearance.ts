import { BLACK_COLOR, BLUE_COLOR, BROWN_COLOR, PINK_COLOR, VIOLET_COLOR, WHITE_COLOR } from '@synth/noise/noise-color';
import type { ColorScheme } from '@/constants/themes';
import type { Environment, NodeSettings } from '@/models/sound-node';
import { compositeColor } from './palette';

/** The named noise colors in dial order. The `light` tints are deep enough to show on a light background. */
export const NOISE_COLORS = [
  { name: 'black', color: BLACK_COLOR, dark: '#60588c', light: '#4a4272' },
  { name: 'brown', color: BROWN_COLOR, dark: '#d68a54', light: '#bd7038' },
  { name: 'pink', color: PINK_COLOR, dark: '#ff8fb8', light: '#e8679a' },
  { name: 'white', color: WHITE_COLOR, dark: '#e8eafa', light: '#9499ba' },
  { name: 'blue', color: BLUE_COLOR, dark: '#68aaff', light: '#468ce8' },
  { name: 'violet', color: VIOLET_COLOR, dark: '#b278ff', light: '#9a5aee' },
] as const;
export type NoiseColorName = (typeof NOISE_COLORS)[number]['name'];

export const ENVIRONMENT_ICONS = {
  none: 'waveform',
  rain: 'weather-pouring',
  water: 'water-outline',
  wind: 'weather-windy',
  crickets: 'grass',
  birds: 'bird',
  ocean: 'waves',
  fire: 'fire',
  fan: 'fan',
} as const satisfies Record<Environment, string>;
const SILENT_ICON = 'volume-off';

type NodeSources = Pick<NodeSettings, 'env' | 'noiseOn'>;

/** Returns the tint of the dial position `color`, interpolated between the named colors. */
export function getNoiseColorHex(color: number, scheme: ColorScheme = 'dark'): string {
  const upper = NOISE_COLORS.find((stop) => stop.color > color);
  const lower = NOISE_COLORS.findLast((stop) => stop.color <= color) ?? NOISE_COLORS[0];
  if (!upper) return lower[scheme];
  return compositeColor(upper[scheme], (color - lower.color) / (upper.color - lower.color), lower[scheme]);
}

/** Returns the named color nearest to the dial position `color`. */
export function getNoiseColorName(color: number): NoiseColorName {
  return NOISE_COLORS.reduce((nearest, stop) =>
    Math.abs(stop.color - color) < Math.abs(nearest.color - color) ? stop : nearest,
  ).name;
}

export function isNodeSilent(node: NodeSources): boolean {
  return !node.noiseOn && node.env === 'none';
}

export function getNodeIcon(node: NodeSources): (typeof ENVIRONMENT_ICONS)[Environment] | typeof SILENT_ICON {
  return isNodeSilent(node) ? SILENT_ICON : ENVIRONMENT_ICONS[node.env];
}
