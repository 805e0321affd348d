import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PlayButton } from '@/components/playback/play-button';
import { TimerButton } from '@/components/sleep-timer/timer-button';
import { VolumeControl } from './volume-control';

export function TransportBar(): ReactNode {
  return (
    <View className="rounded-pill border-border bg-card flex-row items-center gap-2.5 border py-2 ps-2 pe-3">
      <PlayButton />
      <VolumeControl />
      <View className="shrink">
        <TimerButton />
      </View>
    </View>
  );
}
