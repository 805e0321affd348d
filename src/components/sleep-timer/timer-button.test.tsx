import { act, screen } from '@testing-library/react-native';
import { adjustControl, pressControl, renderApp } from '../../../test/support/render-app';

async function openTimerSheet() {
  const app = await renderApp('/');
  jest.setSystemTime(new Date(2027, 0, 10, 23, 0));
  await pressControl('button', 'Sleep timer');
  return app;
}

async function openActiveTimerSheet() {
  const app = await openTimerSheet();
  await pressControl('button', '30 min');
  await pressControl('button', 'Sleep timer, 30 min left');
  return app;
}

test('starts a timer with two taps from the Pad', async () => {
  const app = await openTimerSheet();
  await pressControl('button', '12 h');

  expect(app.services.engine.getSleepTimerSeconds()).toBe(12 * 3600);
  expect(screen.getByRole('button', { name: 'Sleep timer, 12 h left' })).toBeOnTheScreen();
});

test('plays a paused mix when a timer starts', async () => {
  const app = await openTimerSheet();
  await act(() => app.stores.mix.getState().addNode());
  await pressControl('button', '30 min');

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('marks no duration while no timer runs', async () => {
  await openTimerSheet();

  expect(screen.queryByRole('button', { name: /^\d/, selected: true })).toBeNull();
});

test('starts a timer that ends at a clock time', async () => {
  await openTimerSheet();
  await pressControl('radio', 'Play until');
  await pressControl('button', '1 h earlier');
  await pressControl('button', '5 min later');
  await pressControl('button', 'Play until 6:05 AM');

  expect(screen.getByRole('button', { name: 'Sleep timer, 7 h 5 min left' })).toBeOnTheScreen();
});

test('shows no timer once a clock time has passed during a pause', async () => {
  await openTimerSheet();
  await pressControl('radio', 'Play until');
  await pressControl('button', 'Play until 7:00 AM');
  jest.setSystemTime(new Date(2027, 0, 11, 7, 0));
  await act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByRole('button', { name: 'Sleep timer' })).toBeOnTheScreen();
});

test("changes the current timer's fade", async () => {
  const app = await openActiveTimerSheet();
  await adjustControl('Fade-out', 'increment');

  expect(app.stores.playback.getState().timer.fadeSeconds).toBe(6 * 60);
});

test('turns the timer off', async () => {
  const app = await openActiveTimerSheet();
  await pressControl('button', 'Turn off');

  expect(app.services.engine.getSleepTimerSeconds()).toBe(0);
});

test('marks the last duration', async () => {
  await openActiveTimerSheet();

  expect(screen.getByRole('button', { name: '30 min', selected: true })).toBeOnTheScreen();
});
