import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/providers/theme-provider';
import { AppPressable, type AppPressableProps } from './app-pressable';
import { AppText, type TextTone } from './app-text';
import { Icon, type IconName } from './icon';

const VARIANTS = {
  primary: { className: 'border-primary bg-primary', tone: 'onPrimary' },
  secondary: { className: 'border-border bg-surface', tone: 'text' },
  danger: { className: 'border-danger bg-surface', tone: 'danger' },
  plain: { className: 'border-transparent', tone: 'muted' },
} satisfies Record<string, { className: string; tone: TextTone }>;

interface ButtonProps extends AppPressableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  /** Shows a spinner and disables the button. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'secondary',
  isBusy = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { className: variantClassName, tone } = VARIANTS[variant];

  return (
    <AppPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={clsx(
        'rounded-sheet min-h-12 flex-row items-center justify-center gap-2 border px-5 py-2',
        variantClassName,
        className,
      )}
      {...props}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[tone]} />}
      {!isBusy && icon && <Icon name={icon} tone={tone} />}
      <AppText tone={tone} align="center" className="shrink">
        {label}
      </AppText>
    </AppPressable>
  );
}
