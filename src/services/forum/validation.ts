import * as z from 'zod/mini';
import { ForumError } from './ForumError';

/** Throws a `ForumError` when `body` does not match `schema`. */
export function parseBody<Output>(schema: z.ZodMiniType<Output>, body: unknown): Output {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  throw new ForumError('serverError', `Unexpected response body: ${z.prettifyError(result.error)}`);
}

/** Makes `schema` optional, and reads an invalid value as absent. */
export function ignoreInvalid<Output>(
  schema: z.ZodMiniType<Output>,
): z.ZodMiniType<Output | null | undefined> {
  return z.catch(z.nullish(schema), undefined);
}
