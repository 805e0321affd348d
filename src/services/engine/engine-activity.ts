import { PITCH_CLASS_COUNT, SPECTRUM_BAND_COUNT, SPECTRUM_FLOOR_DB } from '@synth/constants';

/** The fields are described in synth/status-layout.ts. */
export interface NodeActivity {
  level: number;
  azimuthDeg: number;
  motionGain: number;
  motionTilt: number;
}

/** What the synthesizer is sounding now. */
export interface EngineActivity {
  /** Keyed by node id. */
  nodes: Record<string, NodeActivity>;
  headYawDeg: number;
  /** A pitch class, or -1 while no music sounds. */
  chordRoot: number;
  chordIntervalMask: number;
  pitchLevels: number[];
}

export const IDLE_ACTIVITY: EngineActivity = {
  nodes: {},
  headYawDeg: 0,
  chordRoot: -1,
  chordIntervalMask: 0,
  pitchLevels: new Array(PITCH_CLASS_COUNT).fill(0),
};

export const SILENT_SPECTRUM: number[] = new Array(SPECTRUM_BAND_COUNT).fill(SPECTRUM_FLOOR_DB);
