import type { DeviceRotation, Orientation } from '@/services/orientation/orientation';
import { EventEmitter } from '@/utils/event-emitter';

export class FakeOrientation implements Orientation {
  isPortraitLocked = false;
  private deviceRotation: DeviceRotation = 'portrait';
  private interfaceRotation: DeviceRotation = 'portrait';
  private readonly events = new EventEmitter<{ rotation: [rotation: DeviceRotation] }>();

  onRotation(listener: (rotation: DeviceRotation) => void): () => void {
    listener(this.interfaceRotation);
    return this.events.addListener('rotation', listener);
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
    this.events.emitEvent('rotation', interfaceRotation);
  }
}
