import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Toast } from '@/stores/toast-store';
import { AppPressable } from './app-pressable';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

const TONE_ICONS = {
  info: 'information-outline',
  success: 'check-circle-outline',
  error: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface NoticeProps extends Toast {
  /** Overrides the icon of `tone`. */
  icon?: IconName;
}

/** A message with an optional action, shown inline or as a toast. */
export function Notice({ message, detail, tone = 'info', icon, action }: NoticeProps): ReactNode {
  return (
    <View className="rounded-card border-border bg-surface min-h-12 flex-row items-center gap-3 border px-4">
      <Icon name={icon ?? TONE_ICONS[tone]} tone={tone === 'error' ? 'danger' : 'accent'} />
      <View className="shrink grow gap-0.5 py-3">
        <AppText variant="label">{message}</AppText>
        {detail !== undefined && (
          <AppText variant="description" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      {action && (
        <AppPressable
          aria-label={action.label}
          className="min-h-11 max-w-2/5 min-w-11 justify-center"
          onPress={action.onPress}
        >
          <AppText variant="label" tone="primary" align="center">
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}
