import { registerRootComponent } from 'expo';
import { AppRoot } from '@/app-root';
import { createRuntime } from '@/runtime';
import { createDeviceServices } from '@/services/create-device-services';

const runtime = createRuntime({ ...createDeviceServices() });
registerRootComponent(() => <AppRoot runtime={runtime} />);
