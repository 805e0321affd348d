import { BLUE_COLOR, BROWN_COLOR, PINK_COLOR } from '@synth/noise/noise-color';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { MovingOrb } from './moving-orb';

export function PadIllustration(): ReactNode {
  return (
    <View className="flex-1 items-center justify-center" style={{ direction: 'ltr' }}>
      <MovingOrb
        color={PINK_COLOR}
        environment="none"
        diameter={76}
        path={{ centerX: 106, centerY: -92, radiusX: 4, radiusY: 6 }}
        startAngle={1}
        periodMs={7000}
      />
      <MovingOrb
        color={BLUE_COLOR}
        environment="wind"
        diameter={88}
        path={{ centerX: 98, centerY: 88, radiusX: 5, radiusY: 4 }}
        startAngle={3}
        periodMs={9000}
      />
      <MovingOrb
        color={BROWN_COLOR}
        environment="rain"
        diameter={124}
        path={{ centerX: -50, centerY: -6, radiusX: 36, radiusY: 56 }}
        startAngle={0}
        periodMs={8000}
      >
        <View className="absolute right-0 -bottom-5">
          <Icon name="cursor-pointer" size={56} />
        </View>
      </MovingOrb>
    </View>
  );
}
