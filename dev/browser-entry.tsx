import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { AppRoot } from '@/app-root';
import { AppProviders } from '@/providers/app-providers';
import { createRuntime } from '@/runtime';
import { BrowserRoot } from './browser-root';
import { createBrowserServices } from './create-browser-services';
import { DeviceSimulator } from './simulator/device-simulator';
import { createSimulatedDevice } from './simulator/simulated-device';

const device = createSimulatedDevice();
const runtime = createRuntime(createBrowserServices(device));
const hasSimulator = new URLSearchParams(location.search).get('simulator') !== 'off';

// Browser tests and the debugger console reach the app's state and the stand-ins through this global.
Object.assign(globalThis, { lullglass: { runtime, router, ...device } });

registerRootComponent(() => (
  <AppProviders runtime={runtime}>
    <BrowserRoot>
      <AppRoot runtime={runtime} />
      {hasSimulator && <DeviceSimulator device={device} />}
    </BrowserRoot>
  </AppProviders>
));
