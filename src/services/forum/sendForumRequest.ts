import type { AxiosAdapter, AxiosRequestConfig, AxiosResponse } from 'axios';
import { millisecondsInSecond } from 'date-fns/constants';
import { FORUM_TIMEOUT_MS, MAX_FORUM_RESPONSE_BYTES } from '../../constants/limits';
import { waitForMs } from '../../utils/waitForMs';
import { RequestError, sendRequest } from '../http/sendRequest';
import { ForumError } from './ForumError';

export interface ForumConnection {
  httpAdapter: AxiosAdapter;
  userAgent: string;
  /** Receives the time of the retry when a rate-limited request starts to wait, then null. */
  onRateLimit: (retryAt: number | null) => void;
}

export interface ForumRequest extends Pick<AxiosRequestConfig, 'method' | 'data'> {
  url: string;
  headers?: Record<string, string>;
  params?: Record<string, string | number | boolean | null | undefined>;
  signal?: AbortSignal;
}

export type ForumResponse = AxiosResponse<unknown>;

const DEFAULT_RETRY_DELAY_SECONDS = 10;

function getRetryDelaySeconds({ headers }: ForumResponse): number {
  const retryAfter = String(headers['retry-after']);
  const delaysSeconds = [
    Number.parseFloat(retryAfter),
    (Date.parse(retryAfter) - Date.now()) / millisecondsInSecond,
    Number.parseFloat(String(headers['x-ratelimit-reset'])),
  ];
  return delaysSeconds.find((delaySeconds) => delaySeconds >= 0) ?? DEFAULT_RETRY_DELAY_SECONDS;
}

async function sendAttempt(
  connection: ForumConnection,
  request: ForumRequest,
): Promise<ForumResponse> {
  try {
    return await sendRequest(connection.httpAdapter, {
      ...request,
      headers: { ...request.headers, 'User-Agent': connection.userAgent },
      timeout: FORUM_TIMEOUT_MS,
      maxResponseBytes: MAX_FORUM_RESPONSE_BYTES,
    });
  } catch (error) {
    if (!(error instanceof RequestError) || error.failure === 'cancelled') throw error;
    throw new ForumError(error.failure === 'network' ? 'offline' : error.failure, error.message);
  }
}

/** Sends `request`, and retries it once after the server's delay when it is rate limited. */
export async function sendForumRequest(
  connection: ForumConnection,
  request: ForumRequest,
): Promise<ForumResponse> {
  const response = await sendAttempt(connection, request);
  if (response.status !== 429) return response;

  const retryDelayMs = getRetryDelaySeconds(response) * millisecondsInSecond;
  connection.onRateLimit(Date.now() + retryDelayMs);
  await waitForMs(retryDelayMs, request.signal);
  connection.onRateLimit(null);

  const retryResponse = await sendAttempt(connection, request);
  if (retryResponse.status !== 429) return retryResponse;
  throw new ForumError('busy', `${request.url} answered status 429 twice`);
}
