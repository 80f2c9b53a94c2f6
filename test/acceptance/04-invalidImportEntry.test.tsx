import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { openImportScreen } from '../support/screenFlows';
import { enterText, pressButton } from '../support/userActions';

beforeEach(async () => {
  await renderApp();
  await openImportScreen();
});

it('shows the entry as invalid', async () => {
  await enterText('Communities to import', 'a!b');

  expect(screen.getByRole('listitem', { name: 'a!b' })).toHaveTextContent(/Invalid/);
});

it('offers nothing to import for the invalid entry alone', async () => {
  await enterText('Communities to import', 'a!b');

  expect(screen.getByRole('button', { name: 'Import 0 communities' })).toBeDisabled();
});

it('does not add the invalid entry along with a valid one', async () => {
  await enterText('Communities to import', 'a!b, aww');

  await pressButton('Import 1 community');

  expect(screen.getByText('aww')).toBeOnTheScreen();
  expect(screen.queryByText('a!b')).toBeNull();
});
