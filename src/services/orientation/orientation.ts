/** The direction in which the user turned the device from portrait. */
export type DeviceRotation = 'portrait' | 'left' | 'right';

export interface Orientation {
  /** Reports the current rotation and each change. Returns a function that unsubscribes. */
  onRotation(listener: (rotation: DeviceRotation) => void): () => void;
  setPortraitLocked(isLocked: boolean): void;
}
