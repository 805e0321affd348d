import { getColorSlopeDbPerOctave } from '@synth/noise/noise-color';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GlassOrb } from '@/components/glass/glass-orb';
import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { useFormatter } from '@/hooks/use-formatter';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { DIAL_TOUCH_MARGIN } from '@/utils/dial-geometry';
import { getNoiseColorName } from '@/utils/node-appearance';
import { ColorDialLabels } from './color-dial-labels';
import { ColorDialRing } from './color-dial-ring';

const MAX_RADIUS = 102;
/** Room for the color names beside and above the arc. */
const SIDE_MARGIN = 60;
const TOP_MARGIN = 42;
/** In a smaller dial, the color name does not fit between the labels of the arc's ends and sits below them. */
const INLINE_NAME_MIN_RADIUS = 84;
const ORB_RADIUS_RATIO = 0.48;

interface ColorDialProps {
  /** The noise color, from 0 to 1. */
  value: number;
  icon?: IconName;
  onChange(value: number): void;
}

/** The continuous noise color dial around a preview of the node. It shrinks to fit its parent's width. */
export function ColorDial({ value, icon, onChange }: ColorDialProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [size, handleLayout] = useMeasuredSize();
  const radius = size ? Math.min(MAX_RADIUS, size.width / 2 - SIDE_MARGIN) : MAX_RADIUS;
  const dial = { x: radius + SIDE_MARGIN, y: radius + TOP_MARGIN, radius };
  const orbRadius = Math.round(radius * ORB_RADIUS_RATIO);
  const colorName = getNoiseColorName(value);
  const colorText = t(`noiseColors.${colorName}`);
  const slopeText = t('nodeEditor.slope', { value: formatter.formatSignedNumber(getColorSlopeDbPerOctave(value), 1) });

  return (
    <View className="w-full items-center" style={{ direction: 'ltr' }} onLayout={handleLayout}>
      <View className="items-center" style={{ width: 2 * dial.x, paddingTop: dial.y - orbRadius }}>
        <View
          className="absolute"
          style={{ left: SIDE_MARGIN - DIAL_TOUCH_MARGIN, top: TOP_MARGIN - DIAL_TOUCH_MARGIN }}
        >
          <ColorDialRing
            radius={radius}
            value={value}
            valueText={t('nodeEditor.colorValue', { color: colorText, slope: slopeText })}
            onChange={onChange}
          />
        </View>
        <ColorDialLabels dial={dial} selectedName={colorName} onSelect={onChange} />
        {/* Hides the ring's gesture from a drag that starts here, which scrolls. Android needs the background for it. */}
        <View aria-hidden className="rounded-pill bg-card">
          <GlassOrb color={value} diameter={2 * orbRadius} icon={icon} />
        </View>
        <View aria-hidden pointerEvents="none" className={radius < INLINE_NAME_MIN_RADIUS ? 'pt-7' : 'pt-2.5'}>
          <AppText variant="heading" align="center" maxFontSizeMultiplier={1.4}>
            {colorText}
          </AppText>
          <AppText variant="caption" tone="accent" align="center">
            {slopeText}
          </AppText>
        </View>
      </View>
    </View>
  );
}
