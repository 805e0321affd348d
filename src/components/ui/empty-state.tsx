import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  description?: string;
  /** The next step, usually a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, description, children }: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-3 px-4 py-6">
      <View className="rounded-pill border-border bg-accent-soft size-16 items-center justify-center border">
        <Icon name={icon} size={28} tone="accent" />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {description !== undefined && (
        <AppText variant="paragraph" tone="muted" align="center" className="max-w-80">
          {description}
        </AppText>
      )}
      {children && <View className="pt-2">{children}</View>}
    </View>
  );
}
