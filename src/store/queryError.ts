import type { SerializedError } from '@reduxjs/toolkit';
import {
  UnreadableArticleError,
  type UnreadableReason,
} from '../services/articles/UnreadableArticleError';
import { ForumError, type ForumErrorKind } from '../services/forum/ForumError';

export interface QueryError {
  kind: ForumErrorKind;
  message: string;
}

export type QueryResultError = QueryError | SerializedError | undefined;

const KINDS_BY_ARTICLE_REASON: Partial<Record<UnreadableReason, ForumErrorKind>> = {
  network: 'offline',
  timeout: 'timeout',
  tooLarge: 'tooLarge',
};

export function createQueryError(error: unknown): QueryError {
  const message = String(error);
  if (error instanceof ForumError) return { kind: error.kind, message };
  const articleKind =
    error instanceof UnreadableArticleError ? KINDS_BY_ARTICLE_REASON[error.reason] : undefined;
  return { kind: articleKind ?? 'serverError', message };
}

/** A cancelled request has not failed. */
export function getErrorKind(error: QueryResultError): ForumErrorKind | undefined {
  if (!error) return undefined;
  if ('kind' in error) return error.kind;
  return error.name === 'AbortError' ? undefined : 'serverError';
}

/** RTK Query keeps `error` while a retry is in flight, when it no longer describes the query. */
export function getSettledErrorKind(
  error: QueryResultError,
  isFetching: boolean,
): ForumErrorKind | undefined {
  return isFetching ? undefined : getErrorKind(error);
}
