import { DISTANCE_RANGE } from '@synth/ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';
import { GlassOrb } from '@/components/glass/glass-orb';
import { getNodeShortName } from '@/components/glass/node-short-name';
import { AppText } from '@/components/ui/app-text';
import { useSourceDrag } from '@/hooks/use-source-drag';
import { useMixStore } from '@/hooks/use-stores';
import { wrapAzimuth } from '@/models/sound-node';
import { useRuntime } from '@/providers/runtime-context';
import { useTheme } from '@/providers/theme-provider';
import type { EngineActivity } from '@/services/engine/engine-activity';
import { getNodeSettings } from '@/stores/mix-store';
import { getAdjustableProps } from '@/utils/adjustable-props';
import { getNodeIcon } from '@/utils/node-appearance';
import { describeDirection, getNodeName } from '@/utils/node-labels';
import { getDistanceRadius, getSourceOffset } from '@/utils/room-geometry';
import { selectByFraction } from '@/utils/select-by-fraction';

const ORB_DIAMETER = 44;
const LABEL_WIDTH = 104;
const AZIMUTH_STEP_DEG = 45;
const DISTANCE_STEP = 0.25;
const DISTANCE_NAMES = ['close', 'near', 'middle', 'far'] as const;

interface RoomSourceProps {
  nodeId: string;
  roomRadius: number;
  activity: SharedValue<EngineActivity>;
}

export function RoomSource({ nodeId, roomRadius, activity }: RoomSourceProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const mixStore = useRuntime().stores.mix;
  const [position, gesture] = useSourceDrag(nodeId, roomRadius, activity);
  const { name, shortName, color, icon, isOrbiting, direction, distanceName } = useMixStore(
    useShallow((state) => {
      const node = getNodeSettings(state, nodeId);
      return {
        name: getNodeName(node, t),
        shortName: getNodeShortName(node, t),
        color: node.color,
        icon: getNodeIcon(node),
        isOrbiting: node.motion === 'orbit',
        direction: describeDirection(node.azimuthDeg, t),
        distanceName: selectByFraction(DISTANCE_NAMES, node.distance),
      };
    }),
  );

  const orbStyle = useAnimatedStyle(() => {
    const { x, y } = getSourceOffset(position.get(), roomRadius);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const orbitStyle = useAnimatedStyle(() => {
    const diameter = 2 * getDistanceRadius(position.get().distance, roomRadius);
    return { width: diameter, height: diameter };
  });

  function moveSource(azimuthStepDeg: number, distanceStep: number): void {
    const state = mixStore.getState();
    const { azimuthDeg, distance } = getNodeSettings(state, nodeId);
    state.updateNode(nodeId, {
      azimuthDeg: wrapAzimuth(azimuthDeg + azimuthStepDeg),
      distance: DISTANCE_RANGE.clampValue(distance + distanceStep),
    });
  }

  const adjustableProps = getAdjustableProps(
    name,
    t('space.sourceValue', { direction, distance: t(`space.distances.${distanceName}`) }),
    (stepDirection) => moveSource(stepDirection * AZIMUTH_STEP_DEG, 0),
    [
      { name: 'moveCloser', label: t('space.moveCloser'), onAction: () => moveSource(0, -DISTANCE_STEP) },
      { name: 'moveFarther', label: t('space.moveFarther'), onAction: () => moveSource(0, DISTANCE_STEP) },
    ],
  );

  return (
    <View pointerEvents="box-none" className="absolute inset-0 items-center justify-center">
      {isOrbiting && (
        <Animated.View
          pointerEvents="none"
          style={[
            {
              position: 'absolute',
              borderRadius: roomRadius,
              borderWidth: 1,
              borderStyle: 'dashed',
              borderColor: colors.outline,
            },
            orbitStyle,
          ]}
        />
      )}
      <Animated.View style={orbStyle}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} {...adjustableProps}>
            <GlassOrb color={color} diameter={ORB_DIAMETER} icon={icon} />
          </View>
        </GestureDetector>
        <View
          aria-hidden
          pointerEvents="none"
          className="absolute"
          style={{ top: ORB_DIAMETER + 2, left: (ORB_DIAMETER - LABEL_WIDTH) / 2, width: LABEL_WIDTH }}
        >
          <AppText variant="caption" align="center" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {shortName}
          </AppText>
        </View>
      </Animated.View>
    </View>
  );
}
