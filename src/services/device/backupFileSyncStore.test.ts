import { readFileSync } from 'node:fs';
import { exists, moveFile, readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { createEmptyEnvelope } from '../sync/createEmptyEnvelope';
import { backupFileSyncStore } from './backupFileSyncStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/files',
  exists: jest.fn(),
  moveFile: jest.fn(),
  readFile: jest.fn(),
  writeFile: jest.fn(),
}));

const files = new Map<string, string>();
const firstEnvelope = { ...createEmptyEnvelope(), updatedAt: 1 };
const secondEnvelope = { ...createEmptyEnvelope(), updatedAt: 2 };

function getFileContent(path: string) {
  const content = files.get(path);
  if (content === undefined) throw new Error(`ENOENT: ${path}`);
  return content;
}

beforeEach(() => {
  files.clear();
  jest.mocked(exists).mockImplementation(async (path) => files.has(path));
  jest.mocked(readFile).mockImplementation(async (path) => getFileContent(path));
  jest.mocked(writeFile).mockImplementation(async (path, content) => void files.set(path, content));
  jest.mocked(moveFile).mockImplementation(async (sourcePath, destinationPath) => {
    files.set(destinationPath, getFileContent(sourcePath));
    files.delete(sourcePath);
  });
});

it('returns null when the file does not exist', async () => {
  await expect(backupFileSyncStore.get()).resolves.toBeNull();
});

it('leaves only the envelope file after a write', async () => {
  await backupFileSyncStore.put(firstEnvelope);

  expect([...files.keys()]).toEqual(['/files/sync-envelope.json']);
});

it.each(['backup_rules.xml', 'data_extraction_rules.xml'])(
  'includes only the envelope file in %s',
  (fileName) => {
    const rules = readFileSync(`android/app/src/main/res/xml/${fileName}`, 'utf8');

    expect(new Set(rules.match(/<include .*>/g))).toEqual(
      new Set(['<include domain="file" path="sync-envelope.json" />']),
    );
  },
);

it('keeps the previous envelope when a write is interrupted', async () => {
  await backupFileSyncStore.put(firstEnvelope);
  jest.mocked(writeFile).mockImplementationOnce(async (path) => {
    files.set(path, '{"vers');
    throw new Error('ENOSPC');
  });

  await expect(backupFileSyncStore.put(secondEnvelope)).rejects.toThrow('ENOSPC');

  await expect(backupFileSyncStore.get()).resolves.toEqual(firstEnvelope);
});

it('keeps the later of two concurrent writes', async () => {
  await Promise.all([
    backupFileSyncStore.put(firstEnvelope),
    backupFileSyncStore.put(secondEnvelope),
  ]);

  await expect(backupFileSyncStore.get()).resolves.toEqual(secondEnvelope);
});
