import { screen } from '@testing-library/react-native';
import { createNames } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { importFile, openImportScreen } from '../support/screenFlows';
import { enterText, pressButton, pressControl } from '../support/userActions';

it('lists the communities of a picked file', async () => {
  await importFile('subreddit\naww\nbooks\n');

  expect(screen.getByRole('button', { name: 'Import 2 communities' })).toBeEnabled();
});

it('imports only the checked names', async () => {
  await importFile('aww books');

  await pressControl('checkbox', 'aww');
  await pressButton('Import 1 community');

  expect(screen.getByText('books')).toBeOnTheScreen();
  expect(screen.queryByText('aww')).toBeNull();
});

it('clears every checkbox with Select all', async () => {
  await importFile('aww books');

  await pressControl('checkbox', 'Select all');

  expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
});

it('keeps reporting the names beyond the limit after the import', async () => {
  await importFile('aww books news', { followedNames: createNames(499) });

  await pressButton('Import 1 community');

  expect(
    screen.getByText("2 selected names don't fit: you can follow up to 500 communities."),
  ).toBeOnTheScreen();
});

it.each([
  [/^This isn't a text file/, new Uint8Array([0x50, 0x4b, 3, 4, 0, 0, 0, 0])],
  [/^This is over the 5 MB limit/, new Uint8Array(6 * 1024 * 1024)],
  [/^No community names found/, '\n'],
])('says %s', async (expectedMessage, content) => {
  await importFile(content);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('asks before discarding pasted text', async () => {
  await renderApp();
  await openImportScreen();
  await enterText('Communities to import', 'aww');

  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
