import { screen } from '@testing-library/react-native';
import { createMuteRule } from '../support/factories';
import { type AppOptions, renderApp } from '../support/renderApp';
import { importFile } from '../support/screenFlows';
import { openTab, pressButton } from '../support/userActions';

const DATA: AppOptions = {
  followedNames: ['AskHistorians', 'books'],
  settings: { accent: 'teal' },
  added: {
    mutes: [createMuteRule('keyword', 'café')],
    savedPosts: [{ id: 'bok001' }],
    groups: [{ id: 'g1', name: 'Reading' }],
    groupMembers: [{ groupId: 'g1', communityName: 'books' }],
  },
};

async function exportFile(buttonName: string) {
  const device = await renderApp(DATA);
  await openTab('Settings');
  await pressButton(buttonName);
  screen.unmount();
  return device.sharedFiles[0].content;
}

it('exports the community names as lines of text', async () => {
  expect(await exportFile('Export community names')).toBe('AskHistorians\nbooks\n');
});

it('previews everything that a backup adds on another device', async () => {
  await importFile(await exportFile('Export a backup'));

  expect(screen.getByRole('listitem', { name: 'Communities' })).toHaveTextContent(/2 to add/);
  expect(screen.getAllByText('1 to add')).toHaveLength(4);
  expect(screen.getByText('From the backup')).toBeOnTheScreen();
});

it('merges a restored backup with the local communities', async () => {
  await importFile(await exportFile('Export a backup'));

  await pressButton('Restore backup');

  expect(screen.getAllByText(/^(AskHistorians|books|science)$/)).toHaveLength(3);
});

it.each([
  ['a byte-order mark and CRLF', (backup: string) => `\uFEFF${backup.replaceAll('\n', '\r\n')}`],
  ['a Markdown fence', (backup: string) => ['```json', backup, '```'].join('\n')],
])('reads a backup with %s', async (_description, changeBackup) => {
  await importFile(changeBackup(await exportFile('Export a backup')));

  expect(screen.getByRole('button', { name: 'Restore backup' })).toBeEnabled();
});

it.each([
  [
    /^This backup is from a newer version/,
    (backup: string) => backup.replace('"version": 1', '"version": 2'),
  ],
  [/^This file is damaged/, (backup: string) => backup.replace('"version": 1', '"version": "1"')],
  [/^This file is damaged/, (backup: string) => backup.slice(0, -20)],
  [/^This file is damaged/, (backup: string) => backup.replace('"teal"', '7')],
])('refuses a changed backup with %s', async (expectedMessage, changeBackup) => {
  await importFile(changeBackup(await exportFile('Export a backup')));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('restores the settings of a backup beside one changed on the new device', async () => {
  await importFile(await exportFile('Export a backup'), { settings: { theme: 'dark' } });

  await pressButton('Restore backup');
  await openTab('Settings');

  expect(screen.getByRole('radio', { name: 'Teal' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
