export type ForumErrorKind =
  'offline' | 'timeout' | 'busy' | 'unavailable' | 'accessRefused' | 'tooLarge' | 'serverError';

export class ForumError extends Error {
  constructor(
    readonly kind: ForumErrorKind,
    message: string,
  ) {
    super(message);
    this.name = 'ForumError';
  }
}
