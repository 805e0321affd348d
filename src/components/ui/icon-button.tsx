import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { AppPressable, type AppPressableProps } from './app-pressable';
import type { TextTone } from './app-text';
import { Icon, type IconName } from './icon';

const VARIANTS = {
  primary: { className: 'border-primary bg-primary', tone: 'onPrimary' },
  secondary: { className: 'border-border bg-card', tone: 'text' },
  selected: { className: 'border-accent bg-accent-soft', tone: 'accent' },
  plain: { className: 'border-transparent', tone: 'muted' },
} satisfies Record<string, { className: string; tone: TextTone }>;

interface IconButtonProps extends AppPressableProps {
  /** The name that a screen reader speaks. */
  label: string;
  icon: IconName;
  variant?: keyof typeof VARIANTS;
  /** The diameter in points. */
  size?: number;
}

export function IconButton({
  label,
  icon,
  variant = 'secondary',
  size = 44,
  className,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <AppPressable
      aria-label={label}
      className={clsx('rounded-pill items-center justify-center border', VARIANTS[variant].className, className)}
      style={{ width: size, height: size }}
      {...props}
    >
      <Icon name={icon} size={Math.round(size / 2)} tone={VARIANTS[variant].tone} />
    </AppPressable>
  );
}
