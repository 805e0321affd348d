import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '@/components/ui/notice';
import { useToastStore } from '@/hooks/use-stores';

const FADE_MS = 180;
/** Keeps a phone's header buttons and a tablet's tab bar uncovered. */
const TOP_OFFSET = 72;

/** Draws the current toast over its parent. Tapping the toast dismisses it. */
export function ToastOutlet(): ReactNode {
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const dismissToast = useToastStore((state) => state.dismissToast);

  function handleAction(): void {
    dismissToast();
    toast?.action?.onPress();
  }

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-0 items-center px-4"
      style={{ paddingTop: insets.top + TOP_OFFSET }}
    >
      {toast && (
        <Animated.View
          entering={FadeInUp.duration(FADE_MS)}
          exiting={FadeOut.duration(FADE_MS)}
          style={{ maxWidth: '100%' }}
        >
          <Pressable
            role="alert"
            accessible={false}
            className="rounded-card max-w-105"
            style={{ boxShadow: '0 8px 24px #00000055' }}
            onPress={dismissToast}
          >
            <Notice {...toast} action={toast.action && { label: toast.action.label, onPress: handleAction }} />
          </Pressable>
        </Animated.View>
      )}
    </View>
  );
}
