import { type ReactNode, useState } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import type { PadScene } from '@/hooks/use-pad-scene';
import type { SoundNode } from '@/models/sound-node';
import type { Extent } from '@/utils/geometry';
import { layOutLabels } from '@/utils/pad/label-layout';
import { NodeLabel } from './node-label';

interface NodeLabelsProps {
  nodes: SoundNode[];
  layout: PadScene['layout'];
  canvas: Extent;
}

export function NodeLabels({ nodes, layout, canvas }: NodeLabelsProps): ReactNode {
  const [labelSizes, setLabelSizes] = useState<Record<string, Extent>>({});
  const labelBoxes = useDerivedValue(() => layOutLabels(layout.get(), labelSizes, canvas));

  function handleMeasure(nodeId: string, size: Extent): void {
    setLabelSizes((sizes) => ({ ...sizes, [nodeId]: size }));
  }

  return nodes.map((node) => (
    <NodeLabel key={node.id} node={node} layout={layout} labelBoxes={labelBoxes} onMeasure={handleMeasure} />
  ));
}
