import { DEFAULT_EQUALIZER_SETTINGS } from '../equalizer-settings';
import type { Mix } from '../mix';
import { DEFAULT_MUSIC_SETTINGS, type MusicSettings } from '../music-settings';
import { DEFAULT_NODE_SETTINGS, type Environment, type Motion, type NodeSettings } from '../sound-node';
import { DEFAULT_SPACE_SETTINGS, type SpaceSettings } from '../space-settings';

interface NodeComposition {
  /** On a node with an environment, `color` only tints the glass. */
  pad: Pick<NodeSettings, 'color' | 'tilt' | 'level' | 'width'>;
  /** Plays instead of the noise. */
  environment?: { kind: Environment; amount: number; position: number; restlessness: number };
  motion?: { kind: Motion; periodSec: number };
  azimuthDeg?: number;
}

interface Composition {
  nodes: NodeComposition[];
  music?: Partial<MusicSettings>;
  room?: Pick<SpaceSettings, 'roomSize' | 'echo'>;
}

function composeNode({ pad, environment, motion, azimuthDeg = 0 }: NodeComposition): NodeSettings {
  return {
    ...DEFAULT_NODE_SETTINGS,
    ...pad,
    azimuthDeg,
    ...(motion && { motion: motion.kind, motionPeriodSec: motion.periodSec }),
    ...(environment && {
      noiseOn: false,
      env: environment.kind,
      envAmount: environment.amount,
      envPosition: environment.position,
      envRestless: environment.restlessness,
    }),
  };
}

/** Builds a mix in which every stage that the composition omits is off, and so costs no CPU. */
export function composeMix({ nodes, music, room }: Composition): Mix {
  return {
    nodes: nodes.map((node, order) => ({ id: `node-${order + 1}`, order, ...composeNode(node) })),
    music: { ...DEFAULT_MUSIC_SETTINGS, on: music !== undefined, ...music },
    space: { ...DEFAULT_SPACE_SETTINGS, echo: 0, ...room },
    eq: DEFAULT_EQUALIZER_SETTINGS,
  };
}
