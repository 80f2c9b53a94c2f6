import { FORUM_OAUTH_ORIGIN, FORUM_ORIGIN } from '../../constants/forum';
import { parseWebUrl } from '../../utils/url';
import { getFinalUrl } from '../http/sendRequest';
import { createTokenProvider } from './createTokenProvider';
import { ForumError, type ForumErrorKind } from './ForumError';
import {
  sendForumRequest,
  type ForumConnection,
  type ForumRequest,
  type ForumResponse,
} from './sendForumRequest';

export interface ForumTransportOptions extends ForumConnection {
  /** Returns null when the public endpoints are to be used. */
  getClientId: () => string | null;
}

interface ForumTransport {
  fetchJson: (
    path: string,
    params: ForumRequest['params'],
    signal?: AbortSignal,
  ) => Promise<unknown>;
  fetchRedirectUrl: (path: string, signal?: AbortSignal) => Promise<string>;
}

export const COMMUNITY_SEARCH_PATH = '/subreddits/search';

function classifyFailure(response: ForumResponse, path: string): ForumErrorKind | null {
  const { status, data } = response;
  const isJson = typeof data === 'object' && data !== null;
  const isHtml = typeof data === 'string' && data.trimStart().startsWith('<');

  if (status === 401) return 'accessRefused';
  if (status === 403) return isJson ? 'unavailable' : 'accessRefused';
  if (status === 404) return 'unavailable';
  if (status !== 200) return 'serverError';
  if (!isJson) return isHtml ? 'accessRefused' : 'serverError';

  // Reddit redirects a request for an unknown community to the community search.
  const isSearchResult = parseWebUrl(getFinalUrl(response))?.pathname.startsWith(
    COMMUNITY_SEARCH_PATH,
  );
  return isSearchResult && path !== COMMUNITY_SEARCH_PATH ? 'unavailable' : null;
}

/** Sends requests with application-only OAuth or, without a client ID, to the public endpoints. */
export function createForumTransport(options: ForumTransportOptions): ForumTransport {
  const getToken = createTokenProvider(options);

  async function sendToEndpoint(
    path: string,
    publicSuffix: string,
    request: Omit<ForumRequest, 'url'>,
  ): Promise<ForumResponse> {
    const clientId = options.getClientId();
    if (!clientId) {
      return sendForumRequest(options, { ...request, url: FORUM_ORIGIN + path + publicSuffix });
    }

    const sendWithToken = (token: string): Promise<ForumResponse> =>
      sendForumRequest(options, {
        ...request,
        url: FORUM_OAUTH_ORIGIN + path,
        headers: { Authorization: `Bearer ${token}` },
      });
    const token = await getToken(clientId);
    const response = await sendWithToken(token);
    return response.status === 401 ? sendWithToken(await getToken(clientId, token)) : response;
  }

  return {
    async fetchJson(path, params, signal) {
      const response = await sendToEndpoint(path, '.json', {
        params: { ...params, raw_json: 1 },
        signal,
      });
      const errorKind = classifyFailure(response, path);
      if (errorKind)
        throw new ForumError(errorKind, `${path} failed with status ${response.status}`);
      return response.data;
    },

    async fetchRedirectUrl(path, signal) {
      return getFinalUrl(await sendToEndpoint(path, '', { method: 'head', signal }));
    },
  };
}
