import type { Analytics } from './analytics/analytics';
import type { Billing } from './billing/billing';
import type { Engine } from './engine/engine';
import type { RoutePicker } from './engine/route-picker';
import type { Files } from './files/files';
import type { Orientation } from './orientation/orientation';
import type { Permissions } from './permissions/permissions';
import type { KeyValueStorage, SecureStorage } from './storage/key-value-storage';
import type { System } from './system/system';

/** The app's access to the device. An entry point creates it. */
export interface Services {
  engine: Engine;
  RoutePicker: RoutePicker;
  billing: Billing;
  analytics: Analytics;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  files: Files;
  permissions: Permissions;
  orientation: Orientation;
  system: System;
  createUuid(): string;
}
