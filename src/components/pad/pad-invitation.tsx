import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GlassBody } from '@/components/glass/glass-body';
import { GlassCanvas } from '@/components/glass/glass-canvas';
import { GlassGlow } from '@/components/glass/glass-glow';
import { GlassReflections } from '@/components/glass/glass-reflections';
import { StarterTiles } from '@/components/presets/starter-tiles';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { useNodeActions } from '@/hooks/use-node-actions';
import { useTheme } from '@/providers/theme-provider';
import { clampToRange } from '@/utils/geometry';

const MIN_ORB_DIAMETER = 44;
const MAX_ORB_DIAMETER = 112;
/** The height that the text and the margins around the orb need. */
const RESERVED_HEIGHT = 122;

interface PadInvitationProps {
  hasStarters: boolean;
}

/** Lies over the empty canvas, which receives every tap outside its buttons. */
export function PadInvitation({ hasStarters }: PadInvitationProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { addNode } = useNodeActions();
  const [size, handleLayout] = useMeasuredSize();
  const availableHeight = size ? size.height - RESERVED_HEIGHT : MAX_ORB_DIAMETER;
  const diameter = clampToRange(Math.round(availableHeight), MIN_ORB_DIAMETER, MAX_ORB_DIAMETER);

  return (
    <View pointerEvents="box-none" className="absolute inset-0">
      <View
        pointerEvents="box-none"
        className="flex-1 items-center justify-center"
        style={{ gap: diameter / 4 }}
        onLayout={handleLayout}
      >
        <AppPressable
          aria-label={t('pad.add')}
          className="items-center justify-center"
          style={{ width: diameter, height: diameter }}
          onPress={() => addNode()}
        >
          <GlassGlow tint={colors.outline} diameter={diameter} />
          <View className="absolute inset-0 opacity-50">
            <GlassCanvas diameter={diameter}>
              <GlassBody tint={colors.outline} />
              <GlassReflections tint={colors.primary} />
            </GlassCanvas>
          </View>
          <View className="rounded-pill border-outline absolute -inset-2 border border-dashed" />
          <Icon name="plus" size={30} />
        </AppPressable>
        <View pointerEvents="none" className="gap-1">
          <AppText variant="heading" align="center" maxFontSizeMultiplier={1.3}>
            {t('pad.emptyTitle')}
          </AppText>
          <AppText variant="description" tone="muted" align="center" maxFontSizeMultiplier={1.3}>
            {t('pad.emptyHint')}
          </AppText>
        </View>
      </View>
      {hasStarters && <StarterTiles />}
    </View>
  );
}
