import { MAX_IMPORT_BYTES } from '../../constants/limits';
import { ImportError } from './ImportError';

const BINARY_SAMPLE_LENGTH = 1024;
/** Control characters that text files do not contain, or the signature of a PDF. */
// eslint-disable-next-line no-control-regex
const BINARY_DATA_PATTERN = /[\x00-\x08\x0E-\x19\x1C-\x1F]|^%PDF-/;

export function assertSizeWithinLimit(size: number): void {
  if (size > MAX_IMPORT_BYTES) {
    throw new ImportError('tooLarge', `size must be at most ${MAX_IMPORT_BYTES}, received ${size}`);
  }
}

export function assertNotBinary(text: string): void {
  if (text.includes('\0') || BINARY_DATA_PATTERN.test(text.slice(0, BINARY_SAMPLE_LENGTH))) {
    throw new ImportError('binary', 'text contains binary data');
  }
}
