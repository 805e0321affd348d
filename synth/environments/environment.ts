/** The controls of an environment. Each is in [0, 1] and already smoothed. */
export class EnvironmentControls {
  amount: number = 0.5;
  /** 0 is in the midst of the sound; 1 is far away or under shelter. */
  position: number = 0.3;
  restlessness: number = 0.4;
}

/**
 * A generator of one natural sound. Implementations take `(sampleRate: number, random: Random)` in their constructor,
 * which is the only place where they may allocate.
 */
export interface Environment {
  /**
   * Overwrites one block of `mid` and `side`, which are uncorrelated and of similar power. The voice plays
   * `mid + width * side` on the left and `mid - width * side` on the right, so `mid` alone must contain every event.
   * At the default controls, `mid` measures -23 LUFS as a single channel.
   */
  renderBlock(controls: EnvironmentControls, mid: Float64Array, side: Float64Array): void;
}
