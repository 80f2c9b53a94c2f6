import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { openImportScreen } from '../support/screenFlows';
import { enterText, pressButton } from '../support/userActions';

beforeEach(async () => {
  await renderApp({ followedNames: ['books'] });
  await openImportScreen();
  await enterText('Communities to import', 'r/aww, /r/books\nnews');
});

it('parses three names', () => {
  expect(screen.getAllByText(/^(aww|books|news)$/)).toHaveLength(3);
});

it('tags the followed name', () => {
  expect(screen.getByRole('listitem', { name: 'books' })).toHaveTextContent(/Already followed/);
});

it('adds the two new names', async () => {
  await pressButton('Import 2 communities');

  expect(screen.getAllByRole('button', { name: /^(aww|books|news)$/ })).toHaveLength(3);
});
