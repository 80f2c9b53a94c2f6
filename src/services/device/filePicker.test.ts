import { read, stat, unlink, type StatResultT } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { filePicker } from './filePicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  read: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const sourceUri = 'content://documents/1';

function setPickedFile(bytes: number[]) {
  (pick as jest.Mock).mockResolvedValue([{ uri: sourceUri, size: bytes.length }]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'success', sourceUri, localUri: 'file:///cache/uuid/import' }]);
  jest.mocked(stat).mockResolvedValue({ size: bytes.length } as StatResultT);
  jest.mocked(read).mockImplementation(async (_path, length) => {
    if (bytes.length === 0) throw new Error('Read of an empty file');
    return Buffer.from(bytes.slice(0, length)).toString('base64');
  });
}

beforeEach(() => jest.resetAllMocks());

it('returns null when the reader cancels', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  await expect(filePicker.pickFile()).resolves.toBeNull();
});

it('rejects when the picker fails', async () => {
  jest.mocked(pick).mockRejectedValue(new Error('No file provider'));

  await expect(filePicker.pickFile()).rejects.toThrow('No file provider');
});

it('reports the size without copying the file', async () => {
  setPickedFile([1, 2, 3]);

  await expect(filePicker.pickFile()).resolves.toMatchObject({ sizeBytes: 3 });

  expect(keepLocalCopy).not.toHaveBeenCalled();
});

it.each([
  { name: 'bytes that are not UTF-8', bytes: [0xff, 0xfe, 0], expectedBytes: [0xff, 0xfe, 0] },
  { name: 'at most maxByteCount bytes', bytes: [1, 2, 3, 4, 5], expectedBytes: [1, 2, 3, 4] },
  { name: 'an empty file', bytes: [], expectedBytes: [] },
])('reads $name', async ({ bytes, expectedBytes }) => {
  setPickedFile(bytes);
  const file = await filePicker.pickFile();

  await expect(file?.readBytes(4)).resolves.toEqual(new Uint8Array(expectedBytes));
});

it('deletes the directory of the local copy', async () => {
  setPickedFile([1]);
  const file = await filePicker.pickFile();

  await file?.readBytes(4);

  expect(unlink).toHaveBeenCalledWith('file:///cache/uuid');
});

it('rejects when the copy fails', async () => {
  setPickedFile([1]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', sourceUri, copyError: 'Provider is offline' }]);
  const file = await filePicker.pickFile();

  await expect(file?.readBytes(4)).rejects.toThrow('Provider is offline');
});
