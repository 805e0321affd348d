import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { PAGE_PADDING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useTheme } from '@/providers/theme-provider';
import { BillingSection } from './billing-section';
import { InterruptionSection } from './interruption-section';
import { LockScreenSection } from './lock-screen-section';
import { OrientationSection } from './orientation-section';
import { RouteSection } from './route-section';
import type { SimulatorSectionProps } from './simulated-device';
import { simulatorStore } from './simulator-store';

const styles = StyleSheet.create({
  // The handle stays inside the page padding, so it covers no control.
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: PAGE_PADDING - 2,
    height: 56,
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
  },
  panel: {
    position: 'absolute',
    right: 8,
    bottom: 8,
    width: 374,
    maxWidth: '96%',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: 28,
    boxShadow: '0 8px 32px #00000088',
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: 8, paddingLeft: 16 },
  sections: { gap: 16, padding: 12, paddingTop: 0 },
});

/** Controls the stand-ins for a phone's hardware. The app stays usable while it is open. */
export function DeviceSimulator({ device }: SimulatorSectionProps): ReactNode {
  const { colors } = useTheme();
  const { hasTwoColumns } = useWindowLayout();
  const { isOpen } = useStore(simulatorStore);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Device simulator"
        style={[styles.handle, { backgroundColor: colors.track }]}
        onPress={() => simulatorStore.setState({ isOpen: true })}
      >
        <Icon name="menu-left" size={14} />
      </Pressable>
    );
  }

  return (
    <View
      style={[
        styles.panel,
        { maxHeight: hasTwoColumns ? '96%' : '45%', borderColor: colors.border, backgroundColor: colors.background },
      ]}
    >
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          Device simulator
        </AppText>
        <IconButton label="Hide simulator" icon="close" onPress={() => simulatorStore.setState({ isOpen: false })} />
      </View>
      <ScrollView contentContainerStyle={styles.sections}>
        <RouteSection device={device} />
        <LockScreenSection device={device} />
        <InterruptionSection device={device} />
        <OrientationSection device={device} />
        <BillingSection device={device} />
      </ScrollView>
    </View>
  );
}
