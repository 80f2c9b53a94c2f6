import type { SerializedError } from '@reduxjs/toolkit';
import { UnreadableArticleError } from '../services/articles/UnreadableArticleError';
import { ForumError, type ForumErrorKind } from '../services/forum/ForumError';

export interface QueryError {
  kind: ForumErrorKind;
  message: string;
}

export function createQueryError(error: unknown): QueryError {
  const message = String(error);
  if (error instanceof ForumError) return { kind: error.kind, message };
  const isTooLarge = error instanceof UnreadableArticleError && error.reason === 'tooLarge';
  return { kind: isTooLarge ? 'tooLarge' : 'serverError', message };
}

export function getErrorKind(
  error: QueryError | SerializedError | undefined,
): ForumErrorKind | undefined {
  if (!error) return undefined;
  return 'kind' in error ? error.kind : 'serverError';
}
