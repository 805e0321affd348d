import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { getDialPoint } from '@/utils/dial-geometry';
import type { Circle } from '@/utils/geometry';
import { NOISE_COLORS, type NoiseColorName } from '@/utils/node-appearance';

const LABEL_WIDTH = 76;
const LABEL_HEIGHT = 44;
/** The distance from the arc to a label's center. Text is wider than tall, so it needs more room beside the arc. */
const LABEL_OFFSET_X = 42;
const LABEL_OFFSET_Y = 34;

interface ColorDialLabelsProps {
  dial: Circle;
  selectedName: NoiseColorName;
  onSelect(color: number): void;
}

/** The named colors around the dial. Each is a button that sets its exact position. */
export function ColorDialLabels({ dial, selectedName, onSelect }: ColorDialLabelsProps): ReactNode {
  const { t } = useTranslation();

  return NOISE_COLORS.map(({ name, color }) => (
    <AppPressable
      key={name}
      aria-label={t(`noiseColors.${name}`)}
      className="absolute justify-center"
      style={{
        left: getDialPoint({ ...dial, radius: dial.radius + LABEL_OFFSET_X }, color).x - LABEL_WIDTH / 2,
        top: getDialPoint({ ...dial, radius: dial.radius + LABEL_OFFSET_Y }, color).y - LABEL_HEIGHT / 2,
        width: LABEL_WIDTH,
        height: LABEL_HEIGHT,
      }}
      onPress={() => onSelect(color)}
    >
      <AppText
        variant="caption"
        tone={name === selectedName ? 'text' : 'muted'}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {t(`noiseColors.${name}`)}
      </AppText>
    </AppPressable>
  ));
}
