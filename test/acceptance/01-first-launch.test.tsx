import { screen } from '@testing-library/react-native';
import { pressControl, renderRuntime } from '../support/render-app';
import { restartRuntime, startRuntime } from '../support/start-runtime';

test('the first launch shows the tour', async () => {
  await renderRuntime(await startRuntime());
  expect(screen.getByRole('heading', { name: 'Shape sound by touch' })).toBeOnTheScreen();
});

test.each([0, 1, 2, 3])('Skip on the card at index %d opens an empty Pad', async (cardIndex) => {
  await renderRuntime(await startRuntime());
  for (let index = 0; index < cardIndex; index++) await pressControl('button', 'Next');
  await pressControl('button', 'Skip');
  expect(screen.getByText('Tap anywhere to add a sound')).toBeOnTheScreen();
});

test('the last card completes the tour', async () => {
  const runtime = await startRuntime();
  await renderRuntime(runtime);
  for (const name of ['Next', 'Next', 'Next', 'Start listening']) await pressControl('button', name);
  expect(runtime.stores.prefs.getState().tourDone).toBe(true);
});

test('a relaunch after Skip does not show the tour', async () => {
  const runtime = await startRuntime();
  await renderRuntime(runtime);
  await pressControl('button', 'Skip');
  await screen.unmount();

  const { getPathname } = await renderRuntime(await restartRuntime(runtime));
  expect(getPathname()).toBe('/');
});
