import { randomUUID } from 'node:crypto';
import { FakeAnalytics } from '../../dev/fake-analytics';
import { FakeBilling } from '../fakes/fake-billing';
import { FakeEngine } from '../fakes/fake-engine';
import { FakeFiles } from '../fakes/fake-files';
import { FakeOrientation } from '../fakes/fake-orientation';
import { FakePermissions } from '../fakes/fake-permissions';
import { FakeRoutePicker } from '../fakes/fake-route-picker';
import { FakeStorage } from '../fakes/fake-storage';
import { FakeSystem } from '../fakes/fake-system';

/** Creates a fake of every service. `overrides` replaces some of them. */
export function createTestServices(overrides = {}) {
  return {
    engine: new FakeEngine(),
    RoutePicker: FakeRoutePicker,
    billing: new FakeBilling(),
    analytics: new FakeAnalytics(),
    storage: new FakeStorage(),
    secureStorage: new FakeStorage(),
    files: new FakeFiles(),
    permissions: new FakePermissions(),
    orientation: new FakeOrientation(),
    system: new FakeSystem(),
    createUuid: randomUUID,
    ...overrides,
  };
}
