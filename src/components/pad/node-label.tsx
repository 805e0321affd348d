import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';
import Animated, { type DerivedValue } from 'react-native-reanimated';
import { getNodeShortName } from '@/components/glass/node-short-name';
import { AppText } from '@/components/ui/app-text';
import { usePadLabelStyle } from '@/hooks/use-pad-label-style';
import type { PadScene } from '@/hooks/use-pad-scene';
import type { SoundNode } from '@/models/sound-node';
import { useTheme } from '@/providers/theme-provider';
import type { Extent } from '@/utils/geometry';
import { getNodeDetail, getNodeName } from '@/utils/node-labels';
import type { LabelBox } from '@/utils/pad/label-layout';

const FRAME_STYLE = { position: 'absolute', left: 0, top: 0, maxWidth: '60%' } as const;
/** The list view shows the same text at any size. */
const MAX_FONT_SCALE = 1.3;

interface NodeLabelProps {
  node: SoundNode;
  /** Shows the full name, with the color and the motion under it. */
  hasDetail: boolean;
  layout: PadScene['layout'];
  labelBoxes: DerivedValue<Record<string, LabelBox>>;
  onMeasure(nodeId: string, size: Extent): void;
}

export function NodeLabel({ node, hasDetail, layout, labelBoxes, onMeasure }: NodeLabelProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const nodeId = node.id;
  const name = hasDetail ? getNodeName(node, t) : getNodeShortName(node, t);
  const detail = getNodeDetail(node, t);
  const textProps = {
    align: 'center',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: { textShadowColor: colors.background, textShadowRadius: 3 },
  } as const;
  const positionStyle = usePadLabelStyle(nodeId, layout, labelBoxes);

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen reports an empty layout.
    if (width > 0) onMeasure(nodeId, { width, height });
  }

  return (
    <Animated.View style={[FRAME_STYLE, positionStyle]} onLayout={handleLayout}>
      <AppText variant={hasDetail ? 'label' : 'caption'} {...textProps}>
        {name}
      </AppText>
      {hasDetail && detail !== '' && (
        <AppText variant="caption" tone="muted" {...textProps}>
          {detail}
        </AppText>
      )}
    </Animated.View>
  );
}
