import { afterEach, expect, test, vi } from 'vitest';
import { restartRuntime, startRuntime } from '../../test/support/start-runtime';

const createEvent = (count) => ({ type: 'screenOpens', screen: 'pad', count });
const refusingAnalytics = { sendEvents: () => Promise.reject(new Error('The endpoint refused the events.')) };

afterEach(() => vi.useRealTimers());

test('an event is sent with the Support ID', async () => {
  const { stores, services } = await startRuntime({ createUuid: () => 'support-1' });
  stores.analytics.getState().recordEvent(createEvent(1));
  expect(services.analytics.sentEvents).toEqual([{ ...createEvent(1), supportId: 'support-1' }]);
});

test('the queue keeps the newest 500 events', async () => {
  const { stores } = await startRuntime({ analytics: refusingAnalytics });
  const events = Array.from({ length: 510 }, (_, index) => createEvent(index));
  for (const event of events) stores.analytics.getState().recordEvent(event);
  expect(stores.analytics.getState().queue).toEqual(events.slice(10));
});

test('refused events are sent after a restart', async () => {
  const firstRuntime = await startRuntime({ analytics: refusingAnalytics });
  firstRuntime.stores.analytics.getState().recordEvent(createEvent(1));
  const { stores, services } = await restartRuntime(firstRuntime);
  stores.analytics.getState().recordEvent(createEvent(2));
  expect(services.analytics.sentEvents).toMatchObject([createEvent(1), createEvent(2)]);
});

test('a send that never answers is retried after its timeout', async () => {
  vi.useFakeTimers();
  const sendEvents = vi.fn(() => new Promise(() => {}));
  const { stores } = await startRuntime({ analytics: { sendEvents } });
  stores.analytics.getState().recordEvent(createEvent(1));
  await vi.runAllTimersAsync();
  stores.analytics.getState().recordEvent(createEvent(2));
  expect(sendEvents).toHaveBeenLastCalledWith(expect.any(String), [createEvent(1), createEvent(2)]);
});
