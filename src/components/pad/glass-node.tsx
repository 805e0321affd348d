import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { GlassBody } from '@/components/glass/glass-body';
import { GlassCanvas } from '@/components/glass/glass-canvas';
import { GlassGlow } from '@/components/glass/glass-glow';
import { GlassReflections } from '@/components/glass/glass-reflections';
import type { PadScene } from '@/hooks/use-pad-scene';
import { useTheme } from '@/providers/theme-provider';
import { clampToRange } from '@/utils/geometry';
import { getNoiseColorHex } from '@/utils/node-appearance';
import { getNodeTransform, snapToStep } from '@/utils/pad/pad-layout';
import { MergedBody } from './merged-body';
import { getNodeFrameStyle } from './node-frame';

const RESTING_GLOW_OPACITY = 0.8;
/** The change of the glow's opacity, and of its size, at the largest pulse or under a finger. */
const GLOW_OPACITY_DEPTH = 0.6;
const GLOW_SCALE_DEPTH = 0.25;
const PRESS_FADE_MS = 140;
/** The smallest visible changes: about one 8-bit level of the glow, and a quarter point of the reflections. */
const GLOW_BOOST_STEP = 0.04;
const OVERLAP_COUNT_STEP = 0.025;
const REFLECTION_STRETCH_STEP = 0.006;

interface GlassNodeProps {
  nodeId: string;
  color: number;
  /** The radius that the layers are drawn at. Transforms scale them to the node's size. */
  maxRadius: number;
  scene: PadScene;
  pressedNodeId: DerivedValue<string | undefined>;
}

/** A node's glass. Its glow and reflections follow its own sound, also while its outline moves with a cluster. */
export function GlassNode({ nodeId, color, maxRadius, scene, pressedNodeId }: GlassNodeProps): ReactNode {
  const { layout, dynamics, intensity } = scene;
  const tint = getNoiseColorHex(color, useTheme().scheme);
  const diameter = 2 * maxRadius;
  const nodeLayout = useDerivedValue(() => layout.get().find((node) => node.id === nodeId));
  const press = useDerivedValue(() => withTiming(pressedNodeId.get() === nodeId ? 1 : 0, { duration: PRESS_FADE_MS }));
  // Numbers, unlike objects, notify a style only when they change.
  const overlapCount = useDerivedValue(() => snapToStep(nodeLayout.get()?.overlapCount ?? 1, OVERLAP_COUNT_STEP));
  const glowBoost = useDerivedValue(() =>
    snapToStep(press.get() + intensity.get() * (dynamics.get()[nodeId]?.pulse ?? 0), GLOW_BOOST_STEP),
  );
  const reflectionStretch = useDerivedValue(() =>
    snapToStep(intensity.get() * (dynamics.get()[nodeId]?.stretch ?? 0), REFLECTION_STRETCH_STEP),
  );

  const nodeStyle = useAnimatedStyle(() => {
    const node = nodeLayout.get();
    if (!node) return { opacity: 0 };
    const { x, y, scaleX, scaleY } = getNodeTransform(node, dynamics.get(), intensity.get());
    const scale = node.radius / maxRadius;
    return {
      opacity: 1,
      transform: [{ translateX: x }, { translateY: y }, { scaleX: scale * scaleX }, { scaleY: scale * scaleY }],
    };
  });

  const glowStyle = useAnimatedStyle(() => {
    const boost = glowBoost.get();
    const opacity = (RESTING_GLOW_OPACITY + GLOW_OPACITY_DEPTH * boost) / overlapCount.get();
    return { opacity: clampToRange(opacity, 0, 1), transform: [{ scale: 1 + GLOW_SCALE_DEPTH * boost }] };
  });

  const bodyStyle = useAnimatedStyle(() => ({ opacity: nodeLayout.get()?.outline.length ? 0 : 1 }));

  const reflectionStyle = useAnimatedStyle(() => {
    const stretch = reflectionStretch.get();
    return {
      opacity: 1 / overlapCount.get(),
      transform: [{ scaleX: 1 + stretch }, { scaleY: 1 - stretch }],
    };
  });

  return (
    <Animated.View style={[getNodeFrameStyle(maxRadius), nodeStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, glowStyle]}>
        <GlassGlow tint={tint} diameter={diameter} />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, bodyStyle]}>
        <GlassCanvas diameter={diameter}>
          <GlassBody tint={tint} />
        </GlassCanvas>
      </Animated.View>
      <MergedBody nodeLayout={nodeLayout} tint={tint} diameter={diameter} />
      <Animated.View style={[StyleSheet.absoluteFill, reflectionStyle]}>
        <GlassCanvas diameter={diameter}>
          <GlassReflections tint={tint} />
        </GlassCanvas>
      </Animated.View>
    </Animated.View>
  );
}
