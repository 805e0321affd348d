import { BLUE_COLOR, BROWN_COLOR, VIOLET_COLOR } from '@synth/noise/noise-color';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RoomBackdrop } from '@/components/space/room-backdrop';
import { useEngineActivity } from '@/hooks/use-engine-activity';
import { ILLUSTRATION_SIZE } from './illustration-frame';
import { MovingOrb } from './moving-orb';

const SOURCES = [
  { color: BROWN_COLOR, environment: 'rain', radius: 106, startAngle: -0.8, periodMs: 24000 },
  { color: BLUE_COLOR, environment: 'ocean', radius: 106, startAngle: 2.1, periodMs: 24000 },
  { color: VIOLET_COLOR, environment: 'birds', radius: 54, startAngle: 3.8, periodMs: 14000 },
] as const;

export function OutputIllustration(): ReactNode {
  const activity = useEngineActivity();

  return (
    <View className="flex-1 items-center justify-center">
      <RoomBackdrop radius={ILLUSTRATION_SIZE / 2} activity={activity} />
      {SOURCES.map(({ radius, ...source }) => (
        <MovingOrb
          key={source.environment}
          diameter={46}
          path={{ centerX: 0, centerY: 0, radiusX: radius, radiusY: radius }}
          {...source}
        />
      ))}
    </View>
  );
}
