import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { TRIAL_SECONDS } from '@/models/entitlement';
import { pressControl, renderApp } from '../../../test/support/render-app';
import { prepareTrial } from '../../../test/support/trial';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

function renderUnlock(outcome = 'success') {
  return renderApp('/unlock', { prepareState: ({ services }) => services.billing.setOutcome(outcome) });
}

test("the Pad's trial meter opens Unlock", async () => {
  const app = await renderApp('/', { prepareState: (runtime) => prepareTrial(runtime, 10_080) });
  await pressControl('button', '21 h 12 min of free listening left');
  expect(app.getPathname()).toBe('/unlock');
});

test.each([
  ['/', 'Play'],
  ['/presets', 'Deep sleep'],
  ['/visualizer', 'Visualizer'],
  ['/settings', 'Unlock Lullglass'],
])('after expiry, on %s the %s button opens Unlock without sound', async (pathname, buttonName) => {
  const app = await renderApp(pathname, { prepareState: (runtime) => prepareTrial(runtime, TRIAL_SECONDS) });
  await pressControl('button', buttonName);
  expect(app.getPathname()).toBe('/unlock');
  expect(app.services.engine.isRunning).toBe(false);
});

test('a slow store shows the loading state until 15 s have passed', async () => {
  await renderUnlock('timeout');
  await act(() => jest.advanceTimersByTimeAsync(14_900));
  expect(screen.getByText('Getting prices from the store…')).toBeOnTheScreen();
});

test('after the timeout, a retry loads the prices', async () => {
  const app = await renderUnlock('timeout');
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  app.services.billing.setOutcome('success');
  await pressControl('button', 'Try again');
  expect(screen.getByRole('radio', { name: 'Monthly, $2.99' })).toBeOnTheScreen();
});

test('Monthly shows its renewal terms', async () => {
  await renderUnlock();
  await pressControl('radio', /Monthly/);
  expect(screen.getByText(/Renews each month at \$2\.99/)).toBeOnTheScreen();
});

test.each([
  ['cancelled', 'Purchase canceled'],
  ['pending', 'Your purchase is awaiting approval'],
  ['error', "The store couldn't be reached"],
  ['timeout', 'Waiting for the store…'],
])('a purchase with the outcome %s shows "%s"', async (outcome, expectedText) => {
  const app = await renderUnlock();
  app.services.billing.setOutcome(outcome);
  await pressControl('button', 'Unlock for $29.99');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a subscriber can open subscription management', async () => {
  const app = await renderUnlock();
  await pressControl('radio', /Monthly/);
  await pressControl('button', 'Subscribe for $2.99 a month');
  await pressControl('button', 'Manage subscription');
  expect(app.services.billing.managementOpenCount).toBe(1);
});

test('a restore that finds nothing says so', async () => {
  await renderUnlock();
  await pressControl('button', 'Restore purchases');
  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('an unverified subscription is confirmed by checking again', async () => {
  const app = await renderUnlock();
  await act(() => app.stores.entitlement.setState({ state: 'subscribed', lastVerifiedAt: '2020-01-01T00:00:00.000Z' }));
  app.services.billing.entitlement = { state: 'subscribed', renewsAt: null };
  await pressControl('button', 'Check again');
  expect(screen.getByRole('heading', { name: 'Monthly plan' })).toBeOnTheScreen();
});

test('the Support ID can be copied', async () => {
  const app = await renderUnlock();
  await pressControl('button', 'Copy Support ID');
  expect(setStringAsync).toHaveBeenCalledWith(app.services.secureStorage.values.get('support-id'));
});
