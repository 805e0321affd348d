import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../test/support/render-app';

async function enterCustomColor(colorName, codeText) {
  await pressControl('radio', 'Your own colors');
  await pressControl('button', colorName);
  await fireEvent.changeText(screen.getByLabelText('Color code'), codeText);
}

test('the Amber theme has a true black background', async () => {
  const app = await renderApp('/settings');
  await pressControl('radio', 'Amber');
  expect(app.services.system.backgroundColor).toBe('#000000');
});

test('a theme recolors the class-styled controls', async () => {
  await renderApp('/settings');
  await pressControl('radio', 'Amber');
  expect(screen.getByRole('button', { name: 'Play' })).toHaveStyle({ backgroundColor: '#ff9a3c' });
});

test('the appearance reaches the system', async () => {
  const app = await renderApp('/settings');
  await pressControl('radio', 'Light');
  expect(app.services.system.appearance).toBe('light');
});

test('a color code sets the custom background', async () => {
  const app = await renderApp('/settings');
  await enterCustomColor('Background', ' 102030');
  expect(app.services.system.backgroundColor).toBe('#102030');
});

test('a light custom background switches to the light appearance', async () => {
  const app = await renderApp('/settings');
  await enterCustomColor('Background', '#FFF8E8');
  expect(app.services.system.appearance).toBe('light');
});

test('an invalid color code shows an error', async () => {
  await renderApp('/settings');
  await enterCustomColor('Accent', 'blue-ish');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a code such as #5FDCF0.');
});

test('the credits cite the authors of the KEMAR measurements', async () => {
  await renderApp('/settings');
  await pressControl('button', 'Credits');
  expect(screen.getByText(/Bill Gardner and Keith Martin/)).toBeOnTheScreen();
});

test('the screen states that the app makes no medical claims', async () => {
  await renderApp('/settings');
  expect(screen.getByText(/makes no medical claims/)).toBeOnTheScreen();
});

test('Replay opens the tour', async () => {
  const app = await renderApp('/settings');
  await pressControl('button', 'Replay the tour');
  expect(app.getPathname()).toBe('/tour');
});
