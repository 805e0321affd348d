import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { THEME_IDS } from '@/constants/themes';
import { usePrefsStore } from '@/hooks/use-stores';
import { APPEARANCES } from '@/models/prefs';
import { useTheme } from '@/providers/theme-provider';
import { getColorScheme } from '@/utils/palette';
import { ColorRow } from './color-row';
import { ThemeTile } from './theme-tile';

export function ThemeSection(): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { themeId, accentHex, backgroundHex, appearance, updatePrefs } = usePrefsStore((state) => state);

  /** A background of the other scheme also switches the appearance, so the user sees the color that they chose. */
  function handleBackgroundChange(colorHex: string): void {
    const colorScheme = getColorScheme(colorHex);
    updatePrefs({ backgroundHex: colorHex, appearance: colorScheme === scheme ? appearance : colorScheme });
  }

  return (
    <Section label={t('settings.theme')}>
      <SegmentedControl
        label={t('settings.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
        value={appearance}
        onChange={(value) => updatePrefs({ appearance: value })}
      />
      <View role="radiogroup" aria-label={t('settings.theme')} className="-mx-1.5 flex-row flex-wrap gap-y-1">
        {THEME_IDS.map((id) => (
          <ThemeTile key={id} themeId={id} />
        ))}
        <ThemeTile themeId="custom" />
      </View>
      {themeId === 'custom' && (
        <>
          <ColorRow
            label={t('settings.accentColor')}
            colorHex={accentHex}
            onChange={(colorHex) => updatePrefs({ accentHex: colorHex })}
          />
          <ColorRow label={t('settings.backgroundColor')} colorHex={backgroundHex} onChange={handleBackgroundChange} />
        </>
      )}
    </Section>
  );
}
