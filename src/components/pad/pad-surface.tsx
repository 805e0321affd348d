import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { useMixStore } from '@/hooks/use-stores';
import { isMixEmpty } from '@/models/mix';
import { getPadMetrics } from '@/utils/pad/pad-metrics';
import { PadCanvas } from './pad-canvas';
import { PadInvitation } from './pad-invitation';
import { PadShortcuts } from './pad-shortcuts';

interface PadSurfaceProps {
  hasShortcuts: boolean;
}

/** The canvas above its shortcuts. It has the same size while empty, so the first node appears under the finger. */
export function PadSurface({ hasShortcuts }: PadSurfaceProps): ReactNode {
  const hasNodes = useMixStore((state) => state.mix.nodes.length > 0);
  const isEmpty = useMixStore((state) => isMixEmpty(state.mix));
  const [size, handleLayout] = useMeasuredSize();

  return (
    <View className="flex-1">
      <View testID="pad-area" className="flex-1" onLayout={handleLayout}>
        {size && <PadCanvas metrics={getPadMetrics(size)} />}
      </View>
      {hasShortcuts && <View className="h-11">{!isEmpty && <PadShortcuts />}</View>}
      {!hasNodes && <PadInvitation hasStarters={isEmpty} />}
    </View>
  );
}
