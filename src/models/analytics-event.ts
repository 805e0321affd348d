import * as v from 'valibot';

export const screenNameSchema = v.picklist([
  'pad',
  'presets',
  'music',
  'space',
  'output',
  'settings',
  'node',
  'player',
  'visualizer',
  'keys',
  'unlock',
  'import',
  'tour',
]);

/** Everything that analytics may contain, apart from the Support ID. No field takes free text. */
export const analyticsEventSchema = v.variant('type', [
  v.object({ type: v.literal('screenOpens'), screen: screenNameSchema, count: v.number() }),
  v.object({
    type: v.literal('purchase'),
    product: v.picklist(['monthly', 'lifetime']),
    outcome: v.picklist(['success', 'cancelled', 'pending', 'error']),
  }),
]);
export type AnalyticsEvent = v.InferOutput<typeof analyticsEventSchema>;
export type PurchaseOutcome = Extract<AnalyticsEvent, { type: 'purchase' }>['outcome'];
