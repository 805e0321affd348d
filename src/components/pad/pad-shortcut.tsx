import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';

interface PadShortcutProps {
  icon: IconName;
  hasIcon: boolean;
  label: string;
  /** Replaces `label` for screen readers. */
  spokenLabel: string;
  onPress(): void;
}

export function PadShortcut({ icon, hasIcon, label, spokenLabel, onPress }: PadShortcutProps): ReactNode {
  return (
    <AppPressable aria-label={spokenLabel} className="h-11 min-w-11 shrink justify-end" onPress={onPress}>
      <View className="rounded-pill bg-card h-9 flex-row items-center gap-1 px-2.5">
        {hasIcon && <Icon name={icon} size={16} tone="accent" />}
        <AppText
          variant="caption"
          tone="muted"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
          className="shrink"
        >
          {label}
        </AppText>
      </View>
    </AppPressable>
  );
}
