import { type ReactNode, useState } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import type { PadScene } from '@/hooks/use-pad-scene';
import type { SoundNode } from '@/models/sound-node';
import type { Extent } from '@/utils/geometry';
import { layOutLabels } from '@/utils/pad/label-layout';
import { NodeLabel } from './node-label';

/** With less canvas area per node, in square points, two-line labels would touch other nodes. */
const MIN_AREA_FOR_DETAIL = 36_000;

interface NodeLabelsProps {
  nodes: SoundNode[];
  layout: PadScene['layout'];
  canvas: Extent;
}

export function NodeLabels({ nodes, layout, canvas }: NodeLabelsProps): ReactNode {
  const [labelSizes, setLabelSizes] = useState<Record<string, Extent>>({});
  const labelBoxes = useDerivedValue(() => layOutLabels(layout.get(), labelSizes, canvas));
  const hasDetail = (canvas.width * canvas.height) / nodes.length >= MIN_AREA_FOR_DETAIL;

  function handleMeasure(nodeId: string, size: Extent): void {
    setLabelSizes((sizes) => ({ ...sizes, [nodeId]: size }));
  }

  return nodes.map((node) => (
    <NodeLabel
      key={node.id}
      node={node}
      hasDetail={hasDetail}
      layout={layout}
      labelBoxes={labelBoxes}
      onMeasure={handleMeasure}
    />
  ));
}
