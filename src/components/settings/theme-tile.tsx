import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { RadioPressable } from '@/components/ui/radio-pressable';
import { RowText } from '@/components/ui/row-text';
import { usePrefsStore } from '@/hooks/use-stores';
import type { Prefs } from '@/models/prefs';
import { useTheme } from '@/providers/theme-provider';
import { getThemePalette } from '@/utils/theme-palette';
import { ThemePreview } from './theme-preview';

interface ThemeTileProps {
  themeId: Prefs['themeId'];
}

/** Selects one theme. A built-in theme takes a third of a row; the custom theme takes a whole row. */
export function ThemeTile({ themeId }: ThemeTileProps): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const isSelected = usePrefsStore((state) => state.themeId === themeId);
  const accentHex = usePrefsStore((state) => state.accentHex);
  const backgroundHex = usePrefsStore((state) => state.backgroundHex);
  const updatePrefs = usePrefsStore((state) => state.updatePrefs);
  const isCustom = themeId === 'custom';
  const label = t(`settings.themes.${themeId}`);

  return (
    <RadioPressable
      label={label}
      isSelected={isSelected}
      className={clsx(
        'rounded-[20px] border p-1.5',
        isCustom ? 'w-full flex-row items-center gap-3' : 'w-[33.3%] gap-1.5',
        isSelected ? 'border-accent bg-accent-soft' : 'border-transparent',
      )}
      onPress={() => updatePrefs({ themeId })}
    >
      <View className={clsx(isCustom && 'w-[30.4%]')}>
        <ThemePreview palette={getThemePalette({ themeId, accentHex, backgroundHex }, scheme)} />
      </View>
      {isCustom && (
        <RowText label={label} description={t('settings.customHint')} tone={isSelected ? 'accent' : 'text'} />
      )}
      {!isCustom && (
        <AppText variant="caption" tone={isSelected ? 'accent' : 'muted'} align="center" maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
      )}
    </RadioPressable>
  );
}
