import { createRuntime } from '@/runtime';
import { createTestServices } from './create-test-services';

/** Starts the app's stores and controllers, without React, on fake services. */
export async function startRuntime(serviceOverrides = {}) {
  const runtime = createRuntime(createTestServices(serviceOverrides));
  await runtime.ready;
  return runtime;
}

/** Sends `runtime` to the background, then starts a new one on the same storage. */
export async function restartRuntime(runtime, serviceOverrides = {}) {
  const { system, storage, secureStorage } = runtime.services;
  system.setForeground(false);
  return startRuntime({ storage, secureStorage, ...serviceOverrides });
}
