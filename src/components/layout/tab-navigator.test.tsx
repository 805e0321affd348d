import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../test/support/render-app';
import { TAB_ROLE } from './tabs';

test.each([
  ['Presets', '/presets'],
  ['Music', '/music'],
  ['Space', '/space'],
  ['Output', '/output'],
  ['Settings', '/settings'],
])('the %s tab opens %s', async (tabName, expectedPathname) => {
  const app = await renderApp();
  await pressControl(TAB_ROLE, tabName);
  expect(app.getPathname()).toBe(expectedPathname);
});

test('the current tab is marked as selected', async () => {
  await renderApp('/music');
  expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveAccessibleName('Music');
});
