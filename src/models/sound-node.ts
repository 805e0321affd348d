import * as ranges from '@synth/ranges';
import * as v from 'valibot';
import { createEnumSchema, createRangeSchema, numberSchema } from './field-schemas';

export const ENVIRONMENTS = ['none', 'rain', 'water', 'wind', 'crickets', 'birds', 'ocean', 'fire', 'fan'] as const;
export type Environment = (typeof ENVIRONMENTS)[number];

export const MOTIONS = ['none', 'breathe', 'waves', 'drift', 'pulse', 'orbit'] as const;
export type Motion = (typeof MOTIONS)[number];

/** Maps any finite angle to whole degrees from 0 to 359. */
export function wrapAzimuth(degrees: number): number {
  'worklet';
  return ((Math.round(degrees) % 360) + 360) % 360;
}

export const soundNodeSchema = v.object({
  id: v.string(),
  order: v.pipe(numberSchema, v.finite()),
  tilt: createRangeSchema(ranges.TILT_RANGE),
  level: createRangeSchema(ranges.LEVEL_RANGE),
  width: createRangeSchema(ranges.WIDTH_RANGE),
  color: createRangeSchema(ranges.COLOR_RANGE),
  noiseOn: v.boolean(),
  env: createEnumSchema(ENVIRONMENTS),
  envAmount: createRangeSchema(ranges.ENVIRONMENT_AMOUNT_RANGE),
  envPosition: createRangeSchema(ranges.ENVIRONMENT_POSITION_RANGE),
  envRestless: createRangeSchema(ranges.ENVIRONMENT_RESTLESSNESS_RANGE),
  envMix: createRangeSchema(ranges.ENVIRONMENT_MIX_RANGE),
  motion: createEnumSchema(MOTIONS),
  motionPeriodSec: createRangeSchema(ranges.MOTION_PERIOD_SECONDS_RANGE),
  azimuthDeg: v.pipe(numberSchema, v.finite(), v.transform(wrapAzimuth)),
  distance: createRangeSchema(ranges.DISTANCE_RANGE),
});
export type SoundNode = v.InferOutput<typeof soundNodeSchema>;

/** The fields of a node that determine its sound. */
export type NodeSettings = Omit<SoundNode, 'id' | 'order'>;

export const DEFAULT_NODE_SETTINGS: NodeSettings = {
  tilt: ranges.TILT_RANGE.defaultValue,
  level: ranges.LEVEL_RANGE.defaultValue,
  width: ranges.WIDTH_RANGE.defaultValue,
  color: ranges.COLOR_RANGE.defaultValue,
  noiseOn: true,
  env: 'none',
  envAmount: ranges.ENVIRONMENT_AMOUNT_RANGE.defaultValue,
  envPosition: ranges.ENVIRONMENT_POSITION_RANGE.defaultValue,
  envRestless: ranges.ENVIRONMENT_RESTLESSNESS_RANGE.defaultValue,
  envMix: ranges.ENVIRONMENT_MIX_RANGE.defaultValue,
  motion: 'none',
  motionPeriodSec: ranges.MOTION_PERIOD_SECONDS_RANGE.defaultValue,
  azimuthDeg: ranges.AZIMUTH_DEGREES_RANGE.defaultValue,
  distance: ranges.DISTANCE_RANGE.defaultValue,
};
