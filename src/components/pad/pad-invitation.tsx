import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GlassGlow } from '@/components/glass/glass-glow';
import { StarterTiles } from '@/components/presets/starter-tiles';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { useNodeActions } from '@/hooks/use-node-actions';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useTheme } from '@/providers/theme-provider';
import { PadShortcuts } from './pad-shortcuts';

const OUTLINE_DIAMETER = 112;
const COMPACT_OUTLINE_DIAMETER = 76;

/** Lies over the empty canvas, which receives every tap outside its buttons. */
export function PadInvitation(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { addNode } = useNodeActions();
  const diameter = useWindowLayout().isCompact ? COMPACT_OUTLINE_DIAMETER : OUTLINE_DIAMETER;

  return (
    <View pointerEvents="box-none" className="absolute inset-0">
      <View pointerEvents="box-none" className="flex-1 items-center justify-center" style={{ gap: diameter / 5 }}>
        <AppPressable aria-label={t('pad.add')} style={{ width: diameter, height: diameter }} onPress={() => addNode()}>
          <GlassGlow tint={colors.primary} diameter={diameter} />
          <View className="rounded-pill border-muted flex-1 items-center justify-center border border-dashed">
            <Icon name="plus" size={30} />
          </View>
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
      <View pointerEvents="box-none" className="pt-7">
        <StarterTiles />
        <View className="absolute end-0 top-0">
          <PadShortcuts />
        </View>
      </View>
    </View>
  );
}
