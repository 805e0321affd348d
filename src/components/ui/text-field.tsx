import { clsx } from 'clsx';
import { type ComponentRef, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFontStyle } from '@/hooks/use-font-style';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/providers/theme-provider';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  label: string;
  /** Replaces the visible label, as in a search field. */
  icon?: IconName;
  error?: string;
  /** A control at the end of the field. */
  accessory?: ReactNode;
}

export function TextField({ label, icon, error, accessory, ...inputProps }: TextFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const { direction } = useLanguage();
  const fontStyle = useFontStyle('500');
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;
  useAnnouncement(error);

  return (
    <View className="gap-1.5">
      {!icon && (
        <AppText aria-hidden variant="label" tone="muted" className="px-1">
          {label}
        </AppText>
      )}
      <View
        className={clsx(
          'rounded-sheet bg-surface min-h-12 flex-row items-center gap-2 border ps-4 pe-1',
          hasError && 'border-danger',
          !hasError && (isFocused ? 'border-accent' : 'border-border'),
        )}
      >
        {icon && <Icon name={icon} tone="muted" />}
        <TextInput
          aria-label={label}
          className="min-h-11 min-w-0 flex-1"
          style={[
            fontStyle,
            {
              color: colors.text,
              fontSize: 16,
              outlineWidth: 0,
              outlineStyle: 'solid',
              textAlign: direction === 'rtl' ? 'right' : 'left',
            },
          ]}
          maxFontSizeMultiplier={2}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {accessory}
      </View>
      {hasError && (
        <AppText role="alert" variant="description" tone="danger" className="px-1">
          {error}
        </AppText>
      )}
    </View>
  );
}
