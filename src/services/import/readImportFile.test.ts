import { MAX_IMPORT_BYTES } from '../../constants/limits';
import type { PickedFile } from '../../types/services';
import { readImportFile } from './readImportFile';

function createFile(bytes: Uint8Array, sizeBytes: number | null = bytes.length): PickedFile {
  return {
    sizeBytes,
    readBytes: async (maxByteCount) => new Uint8Array(bytes.subarray(0, maxByteCount)),
  };
}

describe('readImportFile', () => {
  it.each([
    ['UTF-8', Buffer.from('• aww')],
    ['UTF-8 with a byte-order mark', Buffer.from('\uFEFF• aww')],
    ['UTF-16LE', Buffer.from('\uFEFF• aww', 'utf16le')],
    ['UTF-16BE', Buffer.from('\uFEFF• aww', 'utf16le').swap16()],
  ])('decodes %s', async (_encoding, bytes) => {
    await expect(readImportFile(createFile(bytes))).resolves.toBe('• aww');
  });

  it('reads a file at the size limit', async () => {
    const file = createFile(Buffer.alloc(MAX_IMPORT_BYTES, 'a'));

    await expect(readImportFile(file)).resolves.toHaveLength(MAX_IMPORT_BYTES);
  });

  it('refuses an oversized file without reading it', async () => {
    const file = { sizeBytes: MAX_IMPORT_BYTES + 1, readBytes: jest.fn() };

    await expect(readImportFile(file)).rejects.toMatchObject({ reason: 'tooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('refuses an oversized file of unknown size', async () => {
    const file = createFile(Buffer.alloc(MAX_IMPORT_BYTES + 10, 'a'), null);

    await expect(readImportFile(file)).rejects.toMatchObject({ reason: 'tooLarge' });
  });

  it.each([
    ['ZIP', 'PK\x03\x04\x14'],
    ['PNG', '\x89PNG\r\n\x1A\n\0\0\0\rIHDR'],
    ['PDF', '%PDF-1.7\n1 0 obj'],
  ])('refuses a %s file as binary', async (_format, content) => {
    const file = createFile(Buffer.from(content, 'latin1'));

    await expect(readImportFile(file)).rejects.toMatchObject({ reason: 'binary' });
  });
});
