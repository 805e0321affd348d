import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WindowRoot } from '@/components/layout/window-root';
import { usePortraitLock } from '@/hooks/use-portrait-lock';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { ThemeProvider, useTheme } from '@/providers/theme-provider';
import { AppText } from './app-text';
import { IconButton } from './icon-button';

const MAX_WIDTH = 520;

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose(): void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A bottom sheet on phones and a dialog on tablets, as tall as its content and clear of the keyboard.
 * iOS cannot present anything while a sheet is closing, so a flow of several steps changes one sheet's content.
 */
export function Sheet({ isVisible, title, onClose, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { isTablet } = useWindowLayout();
  const insets = useSafeAreaInsets();
  usePortraitLock(isVisible);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <ThemeProvider forcedScheme={scheme}>
        <WindowRoot>
          <Pressable aria-hidden focusable={false} className="bg-scrim absolute inset-0" onPress={onClose} />
          <KeyboardAvoidingView
            behavior="padding"
            pointerEvents="box-none"
            style={{
              flex: 1,
              alignItems: 'center',
              justifyContent: isTablet ? 'center' : 'flex-end',
              paddingTop: insets.top + 16,
            }}
          >
            <Animated.View
              entering={FadeInDown.duration(220)}
              style={{ width: '100%', maxWidth: MAX_WIDTH, flexShrink: 1 }}
            >
              <View
                className={clsx(
                  'border-border bg-background shrink',
                  isTablet ? 'rounded-sheet mb-6 border' : 'rounded-t-sheet border border-b-0',
                )}
                style={{ paddingBottom: isTablet ? 0 : insets.bottom }}
                onAccessibilityEscape={onClose}
              >
                <View className="flex-row items-center gap-3 ps-5 pe-4 pt-4 pb-3">
                  <AppText
                    role="heading"
                    variant="heading"
                    numberOfLines={3}
                    maxFontSizeMultiplier={1.4}
                    className="flex-1"
                  >
                    {title}
                  </AppText>
                  <IconButton label={t('common.close')} icon="close" onPress={onClose} />
                </View>
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  alwaysBounceVertical={false}
                  contentContainerClassName="gap-4 px-4 pb-4"
                >
                  {children}
                </ScrollView>
                {footer && <View className="gap-2 px-4 pt-2 pb-4">{footer}</View>}
              </View>
            </Animated.View>
          </KeyboardAvoidingView>
        </WindowRoot>
      </ThemeProvider>
    </Modal>
  );
}
