import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppPressable, type AppPressableProps } from './app-pressable';
import { Icon, type IconName } from './icon';
import { RowText } from './row-text';

interface ListRowProps extends AppPressableProps {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Shows that the row opens another screen or sheet. */
  hasChevron?: boolean;
}

export function ListRow({
  label,
  description,
  icon,
  isDestructive = false,
  hasChevron = false,
  ...props
}: ListRowProps): ReactNode {
  return (
    <AppPressable
      aria-label={label}
      accessibilityHint={description}
      className="min-h-11 flex-row items-center gap-3"
      {...props}
    >
      <View className="rounded-tile bg-surface size-10 items-center justify-center">
        <Icon name={icon} tone={isDestructive ? 'danger' : 'accent'} />
      </View>
      <RowText label={label} description={description} tone={isDestructive ? 'danger' : 'text'} />
      {hasChevron && <Icon name="chevron-right" tone="muted" />}
    </AppPressable>
  );
}
