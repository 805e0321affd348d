import { randomUUID } from 'node:crypto';
import { FakeOrientation } from '../fakes/fake-orientation';
import { FakeStorage } from '../fakes/fake-storage';
import { FakeSystem } from '../fakes/fake-system';

/** Creates a fake of every service. `overrides` replaces some of them. */
export function createTestServices(overrides = {}) {
  return {
    storage: new FakeStorage(),
    secureStorage: new FakeStorage(),
    orientation: new FakeOrientation(),
    system: new FakeSystem(),
    createUuid: randomUUID,
    ...overrides,
  };
}
