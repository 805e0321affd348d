import { colord, type HslColor } from 'colord';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { SliderRow } from '@/components/ui/slider-row';
import { TextField } from '@/components/ui/text-field';
import { useFormatter } from '@/hooks/use-formatter';
import { ColorSwatch } from './color-swatch';

const HUE_RANGE = { minimum: 0, maximum: 360 };
const COLOR_CODE_PATTERN = /^\s*#?([0-9a-f]{6})\s*$/i;

interface ColorEditorProps {
  colorHex: string;
  onChange(colorHex: string): void;
}

export function ColorEditor({ colorHex, onChange }: ColorEditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  // A hex value loses the hue of grays, so the sliders keep their own state.
  const [hsl, setHsl] = useState<HslColor>(() => colord(colorHex).toHsl());
  const [codeText, setCodeText] = useState(colorHex.toUpperCase());

  function handleSliderChange(changes: Partial<HslColor>): void {
    const nextHsl = { ...hsl, ...changes };
    const nextHex = colord(nextHsl).toHex();
    setHsl(nextHsl);
    setCodeText(nextHex.toUpperCase());
    onChange(nextHex);
  }

  function handleCodeChange(text: string): void {
    setCodeText(text);
    const digits = COLOR_CODE_PATTERN.exec(text)?.[1];
    if (digits === undefined) return;
    const color = colord(`#${digits}`);
    setHsl(color.toHsl());
    onChange(color.toHex());
  }

  return (
    <>
      <TextField
        label={t('settings.colorCode')}
        value={codeText}
        error={COLOR_CODE_PATTERN.test(codeText) ? undefined : t('settings.colorCodeError')}
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="done"
        accessory={<ColorSwatch colorHex={colorHex} />}
        onChangeText={handleCodeChange}
      />
      <Card>
        <SliderRow
          label={t('settings.hue')}
          value={hsl.h}
          valueText={t('settings.hueValue', { degrees: formatNumber(hsl.h) })}
          range={HUE_RANGE}
          step={1}
          onChange={(hue) => handleSliderChange({ h: hue })}
        />
        <SliderRow
          label={t('settings.saturation')}
          value={hsl.s / 100}
          valueText={formatPercent(hsl.s / 100)}
          onChange={(saturation) => handleSliderChange({ s: saturation * 100 })}
        />
        <SliderRow
          label={t('settings.lightness')}
          value={hsl.l / 100}
          valueText={formatPercent(hsl.l / 100)}
          onChange={(lightness) => handleSliderChange({ l: lightness * 100 })}
        />
      </Card>
      <AppText variant="description" tone="muted" className="px-1">
        {t('settings.colorHint')}
      </AppText>
    </>
  );
}
