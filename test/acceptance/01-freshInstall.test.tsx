import { screen } from '@testing-library/react-native';
import { renderFreshInstall } from '../support/renderApp';

it('shows the empty feed with Communities and Import buttons', async () => {
  await renderFreshInstall();

  expect(screen.getByText('Follow a community to fill your feed')).toBeOnTheScreen();
  // The other button with this name is the tab.
  expect(screen.getAllByRole('button', { name: 'Communities' })).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
});

it('shows no sign-in', async () => {
  await renderFreshInstall();

  expect(screen.queryByText(/sign in|log in|password/i)).toBeNull();
});

it('sends no request', async () => {
  const device = await renderFreshInstall();

  expect(device.requests).toEqual([]);
});
