import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/icon-button';
import { RowText } from '@/components/ui/row-text';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { useIsForeground } from '@/hooks/use-is-foreground';
import type { SimulatorSectionProps } from './simulated-device';

export function LockScreenSection({ device: { audioHost, appState } }: SimulatorSectionProps): ReactNode {
  const isForeground = useIsForeground();
  const { hasControls, isRunning, nowPlaying } = useStore(audioHost.device);

  return (
    <Section label="Lock screen">
      <SwitchRow
        label="Phone locked"
        description="Sends the app to the background."
        value={!isForeground}
        onChange={(isLocked) => appState.setForeground(!isLocked)}
      />
      {hasControls && (
        <View style={{ flexDirection: 'row', alignItems: 'center', gap: 8 }}>
          <RowText label={nowPlaying.title} description={nowPlaying.subtitle} />
          {isRunning && (
            <IconButton label="Remote pause" icon="pause" onPress={() => audioHost.stopWithReason('remotePause')} />
          )}
          {!isRunning && <IconButton label="Remote play" icon="play" onPress={() => audioHost.pressRemotePlay()} />}
          <IconButton label="Remote stop" icon="stop" onPress={() => audioHost.stopWithReason('remoteStop')} />
        </View>
      )}
    </Section>
  );
}
