import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Toast } from '@/stores/toast-store';
import { AppPressable } from './app-pressable';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

/** The least window width, at the default font scale, that fits an action beside a message with a detail. */
const INLINE_ACTION_MIN_WIDTH = 360;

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
  const { width, fontScale } = useWindowDimensions();
  const isActionBelow = detail !== undefined && width / fontScale < INLINE_ACTION_MIN_WIDTH;
  const actionButton = action && (
    <AppPressable
      aria-label={action.label}
      className={clsx('min-h-11 min-w-11 justify-center', isActionBelow ? '-mt-1 -mb-3' : 'max-w-2/5')}
      onPress={action.onPress}
    >
      <AppText variant="label" tone="primary" align={isActionBelow ? 'start' : 'center'} maxFontSizeMultiplier={1.5}>
        {action.label}
      </AppText>
    </AppPressable>
  );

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
        {isActionBelow && actionButton}
      </View>
      {!isActionBelow && actionButton}
    </View>
  );
}
