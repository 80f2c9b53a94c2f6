import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';

export type RequestFailure = 'network' | 'timeout' | 'tooLarge' | 'cancelled';

export class RequestError extends Error {
  constructor(
    readonly failure: RequestFailure,
    url: string,
  ) {
    super(`Request to ${url} failed: ${failure}`);
    this.name = 'RequestError';
  }
}

interface RequestOptions extends AxiosRequestConfig {
  url: string;
  timeout: number;
  maxResponseBytes: number;
  signal?: AbortSignal;
}

/**
 * Sends a request without cookies. Resolves for every HTTP status, and rejects with a
 * `RequestError` when no complete response arrives.
 */
export async function sendRequest<Body>(
  adapter: AxiosAdapter,
  { maxResponseBytes, timeout, signal, ...config }: RequestOptions,
): Promise<AxiosResponse<Body>> {
  const controller = new AbortController();
  let abortCause: RequestFailure | undefined;

  function abortRequest(cause: RequestFailure): void {
    abortCause ??= cause;
    controller.abort();
  }
  const cancelRequest = (): void => abortRequest('cancelled');

  // Android's XHR reports its own timeout as a network error.
  const timeoutTimer = setTimeout(() => abortRequest('timeout'), timeout);
  if (signal?.aborted) cancelRequest();
  signal?.addEventListener('abort', cancelRequest);
  try {
    return await axios.request<Body>({
      ...config,
      adapter,
      signal: controller.signal,
      withCredentials: false,
      validateStatus: null,
      // The XHR adapter ignores maxContentLength.
      onDownloadProgress: ({ loaded, total = 0 }) => {
        if (Math.max(loaded, total) > maxResponseBytes) abortRequest('tooLarge');
      },
    });
  } catch (error) {
    if (!axios.isAxiosError(error)) throw error;
    throw new RequestError(abortCause ?? 'network', config.url);
  } finally {
    clearTimeout(timeoutTimer);
    signal?.removeEventListener('abort', cancelRequest);
  }
}

/** Returns the URL of `response` after redirects. */
export function getFinalUrl(response: AxiosResponse): string {
  const request = response.request as { responseURL?: string } | undefined;
  return request?.responseURL || axios.getUri(response.config);
}
