import type { RequestFailure } from '../http/sendRequest';

export type UnreadableReason =
  RequestFailure | 'invalidUrl' | 'errorStatus' | 'notHtml' | 'paywall' | 'consent' | 'tooShort';

export class UnreadableArticleError extends Error {
  constructor(
    readonly reason: UnreadableReason,
    url: string,
  ) {
    super(`Article at ${url} is unreadable: ${reason}`);
    this.name = 'UnreadableArticleError';
  }
}
