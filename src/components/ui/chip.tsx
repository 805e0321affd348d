import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { AppPressable, type AppPressableProps } from './app-pressable';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface ChipProps extends AppPressableProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
}

export function Chip({ label, icon, isSelected = false, className, ...props }: ChipProps): ReactNode {
  const tone = isSelected ? 'accent' : 'muted';

  return (
    <AppPressable
      aria-label={label}
      className={clsx(
        'rounded-card min-h-11 max-w-full min-w-11 flex-row items-center justify-center gap-1.5 border px-3 py-1',
        isSelected ? 'border-accent bg-accent-soft' : 'border-border',
        className,
      )}
      {...props}
    >
      {icon && <Icon name={icon} size={17} tone={tone} />}
      <AppText variant="label" tone={tone} align="center" maxFontSizeMultiplier={1.6} className="shrink">
        {label}
      </AppText>
    </AppPressable>
  );
}
