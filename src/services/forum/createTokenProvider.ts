import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import * as z from 'zod/mini';
import { FORUM_OAUTH_ORIGIN, FORUM_ORIGIN } from '../../constants/forum';
import { ForumError } from './ForumError';
import { sendForumRequest, type ForumConnection } from './sendForumRequest';

interface AccessToken {
  value: string;
  expiresAt: number;
}

interface TokenRequest {
  clientId: string;
  promise: Promise<AccessToken>;
  /** Undefined while the request is in flight. */
  token?: AccessToken;
}

/** Resolves to a token for `clientId` other than `rejectedToken`. */
type TokenProvider = (clientId: string, rejectedToken?: string) => Promise<string>;

const EXPIRY_MARGIN_MS = millisecondsInMinute;
const tokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });

async function fetchToken(connection: ForumConnection, clientId: string): Promise<AccessToken> {
  const response = await sendForumRequest(connection, {
    method: 'post',
    url: `${FORUM_ORIGIN}/api/v1/access_token`,
    headers: {
      Authorization: `Basic ${btoa(`${clientId}:`)}`,
      'Content-Type': 'application/x-www-form-urlencoded',
    },
    data: new URLSearchParams({
      grant_type: `${FORUM_OAUTH_ORIGIN}/grants/installed_client`,
      device_id: 'DO_NOT_TRACK_THIS_DEVICE',
    }).toString(),
  });

  const body = tokenSchema.safeParse(response.data).data;
  if (!body) {
    const kind = response.status >= 500 ? 'serverError' : 'accessRefused';
    throw new ForumError(kind, `The token response with status ${response.status} has no token`);
  }
  const lifetimeMs = body.expires_in * millisecondsInSecond;
  return { value: body.access_token, expiresAt: Date.now() + lifetimeMs - EXPIRY_MARGIN_MS };
}

/** Provides application-only OAuth tokens. Concurrent callers share one token request. */
export function createTokenProvider(connection: ForumConnection): TokenProvider {
  let latestRequest: TokenRequest | undefined;

  return async (clientId, rejectedToken) => {
    const token = latestRequest?.token;
    const isStale = token && (token.value === rejectedToken || token.expiresAt <= Date.now());
    if (latestRequest?.clientId !== clientId || isStale) {
      latestRequest = { clientId, promise: fetchToken(connection, clientId) };
    }

    const request = latestRequest;
    try {
      request.token = await request.promise;
      return request.token.value;
    } catch (error) {
      if (latestRequest === request) latestRequest = undefined;
      throw error;
    }
  };
}
