import { read, stat, unlink } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import type { FilePicker } from '../../types/services';

const COPY_FILE_NAME = 'import';

/** Reads `uri` once: on iOS, `keepLocalCopy` moves the picker's temporary file. */
async function readPickedFile(uri: string, maxByteCount: number): Promise<Uint8Array> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`Copy of ${uri} failed: ${copy.copyError}`);

  try {
    const { size } = await stat(copy.localUri);
    const byteCount = Math.min(size, maxByteCount);
    // `read` rejects an empty file on Android.
    if (byteCount === 0) return new Uint8Array();
    return fromBase64(await read(copy.localUri, byteCount, 0, 'base64'));
  } finally {
    // `keepLocalCopy` creates a new directory for each call.
    await unlink(copy.localUri.slice(0, copy.localUri.lastIndexOf('/')));
  }
}

export const filePicker: FilePicker = {
  async pickFile() {
    try {
      // Providers report no consistent type for OPML, CSV or JSON, so every type is allowed.
      const [{ uri, size }] = await pick();
      return { sizeBytes: size, readBytes: (maxByteCount) => readPickedFile(uri, maxByteCount) };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
