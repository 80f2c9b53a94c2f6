type ImportErrorReason = 'tooLarge' | 'tooManyEntries' | 'binary' | 'damaged' | 'unrecognised';

export class ImportError extends Error {
  constructor(
    readonly reason: ImportErrorReason,
    message: string,
  ) {
    super(message);
    this.name = 'ImportError';
  }
}
