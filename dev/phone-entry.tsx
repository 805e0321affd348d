import { registerRootComponent } from 'expo';
import { AppRoot } from '@/app-root';
import { createRuntime } from '@/runtime';
import { createDeviceServices } from '@/services/create-device-services';
import { FakeBilling } from '../test/fakes/fake-billing';
import { FakeAnalytics } from './fake-analytics';

const runtime = createRuntime({
  ...createDeviceServices(),
  billing: new FakeBilling(),
  analytics: new FakeAnalytics(),
});
registerRootComponent(() => <AppRoot runtime={runtime} />);
