import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { openNodeEditor, useNodeActions } from '@/hooks/use-node-actions';
import { usePadGesture } from '@/hooks/use-pad-gesture';
import { usePadNodes } from '@/hooks/use-pad-nodes';
import { usePadScene } from '@/hooks/use-pad-scene';
import { useRuntime } from '@/providers/runtime-context';
import { playImpactHaptic } from '@/services/haptics';
import type { PadMetrics, PadPosition } from '@/utils/pad/pad-metrics';
import { AxisLegend } from './axis-legend';
import { DotGrid } from './dot-grid';
import { GlassNode } from './glass-node';
import { NodeFace } from './node-face';
import { NodeLabels } from './node-labels';
import { ShapeReadout } from './shape-readout';

interface PadCanvasProps {
  metrics: PadMetrics;
}

export function PadCanvas({ metrics }: PadCanvasProps): ReactNode {
  const { startGesture, finishGesture } = useRuntime().stores.mix.getState();
  const { addNode } = useNodeActions();
  const { nodes, poses, shapeNode } = usePadNodes();
  const scene = usePadScene(nodes, poses, metrics);
  const [shapedNodeId, setShapedNodeId] = useState<string | null>(null);

  const [gesture, pressedNodeId] = usePadGesture({
    poses,
    shapeNode,
    layout: scene.layout,
    metrics,
    onAdd: (position: PadPosition) => {
      if (addNode(position) !== null) playImpactHaptic();
    },
    onEdit: (nodeId: string) => {
      playImpactHaptic();
      openNodeEditor(nodeId);
    },
    onShapeStart: (nodeId: string) => {
      startGesture();
      setShapedNodeId(nodeId);
    },
    onShapeEnd: () => {
      finishGesture();
      setShapedNodeId(null);
    },
  });

  // A rotation can unmount the canvas during a drag, which must not leave its undo step open.
  useEffect(() => finishGesture, [finishGesture]);

  return (
    <GestureDetector gesture={gesture}>
      <View testID="pad-canvas" className="flex-1" style={{ direction: 'ltr' }}>
        {nodes.length > 0 && (
          <View aria-hidden pointerEvents="none" className="absolute inset-0">
            <DotGrid metrics={metrics} />
            {shapedNodeId === null && <AxisLegend />}
            {nodes.map(({ id, color }) => (
              <GlassNode
                key={id}
                nodeId={id}
                color={color}
                maxRadius={metrics.maxRadius}
                scene={scene}
                pressedNodeId={pressedNodeId}
              />
            ))}
            <NodeLabels nodes={nodes} layout={scene.layout} canvas={metrics} />
          </View>
        )}
        {nodes.map((node) => (
          <NodeFace key={node.id} node={node} maxRadius={metrics.maxRadius} scene={scene} />
        ))}
        {shapedNodeId !== null && (
          <View aria-hidden pointerEvents="none" className="absolute top-0 w-full items-center">
            <ShapeReadout nodeId={shapedNodeId} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}
