// Each enum lists its members in the order of the matching name list in src/models/.

export enum EnvironmentKind {
  None,
  Rain,
  Water,
  Wind,
  Crickets,
  Birds,
  Ocean,
  Fire,
  Fan,
}

export enum MotionKind {
  None,
  Breathe,
  Waves,
  Drift,
  Pulse,
  Orbit,
}

export enum FeelKind {
  Warm,
  Bright,
  Dark,
  Open,
  Bowl,
}

export enum IntervalsKind {
  Pure,
  Equal,
}

export enum ChordKind {
  Fifth,
  Triad,
  Sus,
  Seventh,
  Ninth,
  MinorNinth,
}

export enum MusicVoiceKind {
  Pad,
  Bowl,
}

export enum OutputModeKind {
  Stereo,
  Spatial,
  HeadTracked,
}
