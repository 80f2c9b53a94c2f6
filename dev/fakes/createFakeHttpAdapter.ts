import axios, { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

export interface FakeRequest {
  url: URL;
  config: InternalAxiosRequestConfig;
}

export interface FakeResponse {
  status?: number;
  /** A string or byte array is sent as HTML, and any other value as JSON. */
  body: unknown;
  headers?: Record<string, string>;
  /** The URL after redirects. */
  finalUrl?: string;
}

export type FakeResult = FakeResponse | 'networkError';
export type RequestHandler = (request: FakeRequest) => FakeResult | Promise<FakeResult>;

function encodeBody(body: unknown): { bytes: Uint8Array; contentType: string } {
  if (ArrayBuffer.isView(body)) {
    const bytes = new Uint8Array(body.buffer, body.byteOffset, body.byteLength);
    return { bytes, contentType: 'text/html' };
  }
  const isHtml = typeof body === 'string';
  return {
    bytes: new TextEncoder().encode(isHtml ? body : JSON.stringify(body)),
    contentType: isHtml ? 'text/html; charset=utf-8' : 'application/json; charset=utf-8',
  };
}

function waitForAbort({ signal }: InternalAxiosRequestConfig): Promise<FakeResult> {
  return new Promise((resolve) => {
    signal?.addEventListener?.('abort', () => resolve('networkError'));
  });
}

/** Creates an axios adapter that answers from `handleRequest`, as the XHR adapter would. */
export function createFakeHttpAdapter(handleRequest: RequestHandler): AxiosAdapter {
  return async (config) => {
    const url = new URL(axios.getUri(config));
    const result = await Promise.race([handleRequest({ url, config }), waitForAbort(config)]);
    if (result === 'networkError') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }

    const { bytes, contentType } = encodeBody(result.body);
    const byteCount = bytes.byteLength;
    config.onDownloadProgress?.({ loaded: byteCount, bytes: byteCount, lengthComputable: false });
    return {
      config,
      status: result.status ?? 200,
      statusText: '',
      headers: { 'content-type': contentType, ...result.headers },
      request: { responseURL: result.finalUrl ?? url.href },
      data:
        config.responseType === 'arraybuffer'
          ? bytes.slice().buffer
          : new TextDecoder().decode(bytes),
    };
  };
}
