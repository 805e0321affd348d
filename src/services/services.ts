import type { Orientation } from './orientation/orientation';
import type { KeyValueStorage, SecureStorage } from './storage/key-value-storage';
import type { System } from './system/system';

/** The app's access to the device. An entry point creates it. */
export interface Services {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  orientation: Orientation;
  system: System;
  createUuid(): string;
}
