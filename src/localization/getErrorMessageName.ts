import type { ForumErrorKind } from '../services/forum/ForumError';

/** What a failed request asked for. */
export type ErrorSubject = 'community' | 'post';

/** Returns the key below `errors` in the translation files. */
export function getErrorMessageName(
  kind: ForumErrorKind,
  subject: ErrorSubject,
): ForumErrorKind | 'postUnavailable' {
  return kind === 'unavailable' && subject === 'post' ? 'postUnavailable' : kind;
}
