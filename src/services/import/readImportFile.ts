import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { MAX_IMPORT_BYTES } from '../../constants/limits';
import type { PickedFile } from '../../types/services';
import { assertNotBinary, assertSizeWithinLimit } from './inputChecks';

/** Resolves to the text of `file`. Rejects with an `ImportError`: `tooLarge` or `binary`. */
export async function readImportFile(file: PickedFile): Promise<string> {
  if (file.sizeBytes !== null) assertSizeWithinLimit(file.sizeBytes);
  // One byte over the limit reveals an oversized file whose provider reports no size.
  const bytes = await file.readBytes(MAX_IMPORT_BYTES + 1);
  assertSizeWithinLimit(bytes.length);
  const text = legacyHookDecode(bytes);
  assertNotBinary(text);
  return text;
}
