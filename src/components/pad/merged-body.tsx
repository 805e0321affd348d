import type { ReactNode } from 'react';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';
import type { NodeLayout } from '@/utils/pad/pad-layout';
import { MergedBodyLayer } from './merged-body-layer';

/** Nested bands approximate the gradient of `GlassBody` along any outline. */
const BODY_BANDS = [
  { width: 270, opacity: 0.05 },
  { width: 195, opacity: 0.07 },
  { width: 130, opacity: 0.1 },
  { width: 75, opacity: 0.15, fillOpacity: 0.16 },
];
const RIM_BANDS = [{ width: 30, opacity: 0.85 }];
/** Phones rasterize an SVG on the CPU whenever a path changes, and only the rim needs every pixel. */
const BODY_RESOLUTION = 1 / 3;

interface MergedBodyProps {
  nodeLayout: DerivedValue<NodeLayout | undefined>;
  tint: string;
  diameter: number;
}

/**
 * The body and rim of a merged node. Each member of a cluster paints the shared outline in its own tint, which fades
 * with distance. The tints therefore blend across the necks, and no SVG is much larger than one node.
 */
export function MergedBody({ nodeLayout, ...layerProps }: MergedBodyProps): ReactNode {
  const bodySnapshot = useDerivedValue(() => nodeLayout.get()?.bodySnapshot);
  const rimSnapshot = useDerivedValue(() => nodeLayout.get()?.rimSnapshot);

  return (
    <>
      <MergedBodyLayer {...layerProps} snapshot={bodySnapshot} bands={BODY_BANDS} resolution={BODY_RESOLUTION} />
      <MergedBodyLayer {...layerProps} snapshot={rimSnapshot} bands={RIM_BANDS} resolution={1} />
    </>
  );
}
