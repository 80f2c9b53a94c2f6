import {
  createFakeHttpAdapter,
  type FakeRequest,
  type FakeResult,
} from '../../../dev/fakes/createFakeHttpAdapter';
import { createListingBody, createPostThing } from '../../../dev/fakes/redditBodies';
import { createForumClient } from './createForumClient';

const QUERY = {
  communityNames: ['aww', 'books'],
  sort: 'hot',
  topRange: 'day',
  after: null,
} as const;
const LISTING = { body: createListingBody([createPostThing('p1')]) };
const RATE_LIMITED = { status: 429, body: {} };

jest.useFakeTimers();

/** Answers with `results` in order, and repeats the last one. */
function createClient(results: FakeResult[], clientId: string | null = null) {
  const requests: FakeRequest[] = [];
  const httpAdapter = createFakeHttpAdapter(
    (request) => results[requests.push(request) - 1] ?? results.at(-1),
  );
  const client = createForumClient({
    httpAdapter,
    userAgent: 'test-agent',
    getClientId: () => clientId,
    onRateLimit: () => undefined,
  });
  return { client, requests };
}

const createTokenResponse = (token: string) => ({
  body: { access_token: token, expires_in: 3600 },
});
const getAuthorisations = (requests: FakeRequest[]) =>
  requests.map(({ config }) => config.headers.get('Authorization'));

describe('without a client ID', () => {
  it('requests the public endpoint', async () => {
    const { client, requests } = createClient([LISTING]);

    await client.fetchListing(QUERY);

    expect(requests[0].url.href).toBe(
      'https://www.reddit.com/r/aww+books/hot.json?limit=50&sr_detail=true&raw_json=1',
    );
  });

  it('sends its own User-Agent', async () => {
    const { client, requests } = createClient([LISTING]);

    await client.fetchListing(QUERY);

    expect(requests[0].config.headers.get('User-Agent')).toBe('test-agent');
  });

  it('keeps search text inside its parameter', async () => {
    const { client, requests } = createClient([LISTING]);

    await client.searchPosts({
      communityName: 'books',
      searchText: 'c++ & restrict_sr=false#',
      after: null,
    });

    expect(Object.fromEntries(requests[0].url.searchParams)).toMatchObject({
      q: 'c++ & restrict_sr=false#',
      restrict_sr: 'true',
      sort: 'relevance',
    });
  });

  it.each([
    ['accessRefused', { status: 403, body: '<html></html>' }],
    ['accessRefused', { status: 200, body: '\n<!doctype html>' }],
    ['accessRefused', { status: 401, body: {} }],
    ['unavailable', { status: 403, body: { reason: 'quarantined' } }],
    ['unavailable', { status: 404, body: { reason: 'banned' } }],
    [
      'unavailable',
      { ...LISTING, finalUrl: 'https://www.reddit.com/subreddits/search.json?q=aww' },
    ],
    ['serverError', { status: 503, body: '<html></html>' }],
    ['serverError', { status: 200, body: '{"data":' }],
    ['tooLarge', { body: new Uint8Array(21 * 1024 * 1024) }],
  ] as const)('rejects as %s in case %#', async (expectedKind, result) => {
    await expect(createClient([result]).client.fetchListing(QUERY)).rejects.toMatchObject({
      kind: expectedKind,
    });
  });
});

describe('a rate limit', () => {
  it.each([
    [{ 'retry-after': '4', 'x-ratelimit-reset': '30' }, 4000],
    [{ 'x-ratelimit-reset': '30' }, 30_000],
    [{}, 10_000],
  ])('with the headers %j retries after %i ms', async (headers, expectedDelayMs) => {
    const { client, requests } = createClient([{ ...RATE_LIMITED, headers }, LISTING]);
    const listing = client.fetchListing(QUERY);

    await jest.advanceTimersByTimeAsync(expectedDelayMs - 1);
    expect(requests).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(1);

    expect((await listing).posts).toHaveLength(1);
  });

  it('is reported after one retry', async () => {
    const { client, requests } = createClient([RATE_LIMITED]);
    const error = client.fetchListing(QUERY).catch((reason) => reason);

    await jest.runAllTimersAsync();

    expect(await error).toMatchObject({ kind: 'busy' });
    expect(requests).toHaveLength(2);
  });

  it('is not retried after a cancellation', async () => {
    const controller = new AbortController();
    const { client, requests } = createClient([RATE_LIMITED]);
    const error = client.fetchListing(QUERY, controller.signal).catch((reason) => reason);
    await jest.advanceTimersByTimeAsync(1);

    controller.abort();

    expect(await error).toMatchObject({ failure: 'cancelled' });
    expect(requests).toHaveLength(1);
  });
});

describe('with a client ID', () => {
  const BASIC = 'Basic dGVzdC1pZDo=';

  it('shares one token request between concurrent calls', async () => {
    const { client, requests } = createClient([createTokenResponse('first'), LISTING], 'test-id');

    await Promise.all([client.fetchListing(QUERY), client.fetchListing(QUERY)]);

    expect(getAuthorisations(requests)).toEqual([BASIC, 'Bearer first', 'Bearer first']);
  });

  it('asks Reddit not to track the device', async () => {
    const { client, requests } = createClient([createTokenResponse('first'), LISTING], 'test-id');

    await client.fetchListing(QUERY);

    expect(requests[0].config.data).toContain('device_id=DO_NOT_TRACK_THIS_DEVICE');
  });

  it('replaces a rejected token once', async () => {
    const { client, requests } = createClient(
      [
        createTokenResponse('first'),
        { status: 401, body: {} },
        createTokenResponse('second'),
        LISTING,
      ],
      'test-id',
    );

    await client.fetchListing(QUERY);

    expect(getAuthorisations(requests)).toEqual([BASIC, 'Bearer first', BASIC, 'Bearer second']);
  });

  it('replaces an expired token before using it', async () => {
    const { client, requests } = createClient(
      [createTokenResponse('first'), LISTING, createTokenResponse('second'), LISTING],
      'test-id',
    );
    await client.fetchListing(QUERY);

    jest.advanceTimersByTime(3_600_000);
    await client.fetchListing(QUERY);

    expect(getAuthorisations(requests).slice(2)).toEqual([BASIC, 'Bearer second']);
  });

  it('reads a token error with status 200 as refused access', async () => {
    const { client } = createClient([{ body: { error: 'invalid_request' } }], 'test-id');

    await expect(client.fetchListing(QUERY)).rejects.toMatchObject({ kind: 'accessRefused' });
  });

  it('requests a token again after a failed request', async () => {
    const { client } = createClient(
      ['networkError', createTokenResponse('first'), LISTING],
      'test-id',
    );
    await client.fetchListing(QUERY).catch(() => undefined);

    expect((await client.fetchListing(QUERY)).posts).toHaveLength(1);
  });
});
