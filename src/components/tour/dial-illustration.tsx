import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ColorDial } from '@/components/node-editor/color-dial';
import { useLoopPhase } from '@/hooks/use-loop-phase';
import { ENVIRONMENT_ICONS } from '@/utils/node-appearance';

const SWEEP_PERIOD_MS = 14000;
/** Limits how often the dial's text renders. */
const COLOR_STEP_COUNT = 150;

export function DialIllustration(): ReactNode {
  const phase = useLoopPhase(SWEEP_PERIOD_MS);
  const [color, setColor] = useState(0.5);

  useAnimatedReaction(
    () => Math.round((0.5 - 0.5 * Math.sin(phase.get())) * COLOR_STEP_COUNT) / COLOR_STEP_COUNT,
    (nextColor, previousColor) => {
      if (nextColor !== previousColor) scheduleOnRN(setColor, nextColor);
    },
  );

  return (
    <View className="flex-1 justify-center">
      <ColorDial value={color} icon={ENVIRONMENT_ICONS.none} onChange={setColor} />
    </View>
  );
}
