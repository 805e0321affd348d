import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GlassCanvas } from '@/components/glass/glass-canvas';
import { Icon } from '@/components/ui/icon';
import type { Mix } from '@/models/mix';
import { getNodeIcon } from '@/utils/node-appearance';
import { computeThumbnailOrbs } from '@/utils/thumbnail-layout';
import { ThumbnailOrb } from './thumbnail-orb';

/** An icon's size relative to its orb's diameter. */
const ICON_SCALE = 0.52;
const MIN_ICON_SIZE = 9;

interface PresetThumbnailProps {
  mix: Mix;
  size: number;
}

/** The nodes of `mix` as glass orbs. They share one SVG, which keeps a long list light. */
export function PresetThumbnail({ mix, size }: PresetThumbnailProps): ReactNode {
  const orbs = computeThumbnailOrbs(mix.nodes);
  const orbsWithIcons = orbs.filter(({ radius }) => radius * size * ICON_SCALE >= MIN_ICON_SIZE);

  return (
    <View
      aria-hidden
      className="rounded-tile bg-background items-center justify-center overflow-hidden"
      style={{ width: size, height: size }}
    >
      <GlassCanvas diameter={size}>
        {orbs.map((orb) => (
          <ThumbnailOrb key={orb.node.id} {...orb} />
        ))}
      </GlassCanvas>
      {orbsWithIcons.map(({ node, x, y, radius }) => (
        <View
          key={node.id}
          className="absolute"
          style={{ transform: [{ translateX: (x * size) / 2 }, { translateY: (y * size) / 2 }] }}
        >
          <Icon name={getNodeIcon(node)} size={Math.round(radius * size * ICON_SCALE)} />
        </View>
      ))}
      {orbs.length === 0 && <Icon name={mix.music.on ? 'music-note' : 'volume-off'} size={size / 2} tone="muted" />}
    </View>
  );
}
