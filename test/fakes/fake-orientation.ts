import type { DeviceRotation, Orientation } from '@/services/orientation/orientation';

export class FakeOrientation implements Orientation {
  isPortraitLocked = false;
  private deviceRotation: DeviceRotation = 'portrait';
  private interfaceRotation: DeviceRotation = 'portrait';
  private readonly listeners = new Set<(rotation: DeviceRotation) => void>();

  onRotation(listener: (rotation: DeviceRotation) => void): () => void {
    this.listeners.add(listener);
    listener(this.interfaceRotation);
    return () => this.listeners.delete(listener);
  }

  setPortraitLocked(isLocked: boolean): void {
    this.isPortraitLocked = isLocked;
    this.rotateDevice(this.deviceRotation);
  }

  rotateDevice(rotation: DeviceRotation): void {
    this.deviceRotation = rotation;
    const interfaceRotation = this.isPortraitLocked ? 'portrait' : rotation;
    if (interfaceRotation === this.interfaceRotation) return;
    this.interfaceRotation = interfaceRotation;
    for (const listener of this.listeners) listener(interfaceRotation);
  }
}
