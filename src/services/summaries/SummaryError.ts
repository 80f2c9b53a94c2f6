export type SummaryErrorKind =
  'unavailable' | 'refused' | 'contextExceeded' | 'busy' | 'cancelled' | 'failed';

export class SummaryError extends Error {
  constructor(
    readonly kind: SummaryErrorKind,
    message: string,
  ) {
    super(message);
    this.name = 'SummaryError';
  }
}

/** The device has no usable model: unsupported device, feature off or unsupported language. */
export class Unavailable extends SummaryError {
  constructor(message = 'The on-device model is unavailable') {
    super('unavailable', message);
    this.name = 'Unavailable';
  }
}
