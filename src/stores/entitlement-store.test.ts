import { expect, test } from 'vitest';
import { FakeStorage } from '../../test/fakes/fake-storage';
import { restartRuntime, startRuntime } from '../../test/support/start-runtime';

function startWithUnreadableId() {
  const secureStorage = new FakeStorage();
  secureStorage.values.set('support-id', 'support-1');
  secureStorage.unreadableKeys.add('support-id');
  return startRuntime({ secureStorage });
}

test('the Support ID is created once', async () => {
  const { stores } = await restartRuntime(await startRuntime({ createUuid: () => 'support-1' }));
  expect(stores.entitlement.getState().supportId).toBe('support-1');
});

test('a failed read creates no Support ID', async () => {
  const { stores } = await startWithUnreadableId();
  expect(stores.entitlement.getState().supportId).toBeNull();
});

test('a read after a failed one returns the original Support ID', async () => {
  const { stores, services } = await startWithUnreadableId();
  services.secureStorage.unreadableKeys.clear();
  await stores.entitlement.getState().loadSupportId();
  expect(stores.entitlement.getState().supportId).toBe('support-1');
});
