import { millisecondsInHour } from 'date-fns/constants';
import { MAX_FORUM_RESPONSE_BYTES, MAX_SUBSCRIPTION_COUNT } from '../src/constants/limits';
import { SummaryError } from '../src/services/summaries/SummaryError';
import type { AppServices } from '../src/types/services';
import { waitForMs } from '../src/utils/waitForMs';
import type { RequestHandler } from './fakes/createFakeHttpAdapter';
import { createFakeSummariser } from './fakes/createFakeSummariser';
import { createFakeCloud, createFakeSyncStore } from './fakes/createFakeSyncStore';
import { createMemoryStorage } from './fakes/createMemoryStorage';
import type { InitialData } from './fakes/createStoredValues';

interface Scenario {
  /** Defaults to `POPULATED_DATA`. */
  data?: InitialData;
  services?: Partial<AppServices>;
  wrapForum?: (forum: RequestHandler) => RequestHandler;
  isOffline?: boolean;
}

const SLOW_RESPONSE_MS = 4000;
const SERVER_ERROR_RESPONSE = { status: 500, body: { error: 500 } };

const SAMPLE_COMMUNITY_NAMES = [
  'science',
  'books',
  'aww',
  'news',
  'space',
  'AskHistorians',
  'hiking',
  'Cooking',
  'programming',
  'gardening',
];

export const POPULATED_DATA: InitialData = { followedNames: SAMPLE_COMMUNITY_NAMES };

/** With the sample communities, these leave room for one more subscription. */
const FAILING_COMMUNITY_NAMES = Array.from(
  { length: MAX_SUBSCRIPTION_COUNT - SAMPLE_COMMUNITY_NAMES.length - 1 },
  (_, index) => `unreachable${index}`,
);

const RETURNING_READER_DATA: InitialData = {
  ...POPULATED_DATA,
  added: {
    mutes: [
      { id: 'keyword:spoiler', kind: 'keyword', value: 'spoiler' },
      { id: 'keyword:season finale', kind: 'keyword', value: 'season finale' },
    ],
    savedPosts: [{ id: 'bok001' }, { id: 'gone01' }, { id: 'hik001' }],
    groups: [
      { id: 'outdoors', name: 'Outdoors' },
      { id: 'later', name: 'Weekend' },
    ],
    groupMembers: ['hiking', 'gardening', 'space'].map((communityName) => ({
      groupId: 'outdoors',
      communityName,
    })),
  },
  history: {
    visitedPosts: [{ id: 'sci001', visitedAt: Date.now() }],
    threadVisits: [
      { id: 'sci001', visitedAt: Date.now() - 2.5 * millisecondsInHour, commentCount: 34 },
    ],
  },
};

function createFailingSummariser(kind: 'failed' | 'refused'): AppServices['summariser'] {
  const error = new SummaryError(kind, `The scenario rejects every summary as ${kind}`);
  return { ...createFakeSummariser(), summarise: () => Promise.reject(error) };
}

const rejectCall = (): Promise<never> =>
  Promise.reject(new Error('The scenario rejects this call'));

/** Selected by the URL parameter `scenario`. Its state is reset on every load. */
export const SCENARIOS: Record<string, Scenario> = {
  fresh: { data: {} },
  populated: {},
  returning: { data: RETURNING_READER_DATA },
  slow: {
    services: { summariser: createFakeSummariser('available', SLOW_RESPONSE_MS) },
    wrapForum: (forum) => (request) => waitForMs(SLOW_RESPONSE_MS).then(() => forum(request)),
  },
  offline: { isOffline: true },
  'rate-limited': {
    wrapForum: () => () => ({ status: 429, body: { error: 429 }, headers: { 'retry-after': '5' } }),
  },
  'server-error': { wrapForum: () => () => SERVER_ERROR_RESPONSE },
  timeout: { wrapForum: () => () => new Promise(() => undefined) },
  'too-large': { wrapForum: () => () => ({ body: new Uint8Array(MAX_FORUM_RESPONSE_BYTES + 1) }) },
  'partial-failure': {
    data: { followedNames: [...SAMPLE_COMMUNITY_NAMES, ...FAILING_COMMUNITY_NAMES] },
    wrapForum: (forum) => (request) =>
      request.url.pathname.startsWith('/r/unreachable') || request.url.searchParams.has('after')
        ? SERVER_ERROR_RESPONSE
        : forum(request),
  },
  // Any well-formed client ID gets access.
  'access-refused': {
    wrapForum: (forum) => (request) =>
      request.url.pathname.endsWith('.json')
        ? { status: 403, body: '<html>Blocked</html>' }
        : forum(request),
  },
  'no-model': { services: { summariser: createFakeSummariser('unavailable') } },
  'model-download': { services: { summariser: createFakeSummariser('downloadable') } },
  'model-download-error': {
    services: {
      summariser: { ...createFakeSummariser('downloadable'), downloadModel: rejectCall },
    },
  },
  'model-refusal': { services: { summariser: createFailingSummariser('refused') } },
  'sync-off': {
    services: {
      syncStore: { ...createFakeSyncStore(), isAvailable: () => Promise.resolve(false) },
    },
  },
  'android-backup': { services: { syncStore: { ...createFakeSyncStore(), mode: 'backup' } } },
  'storage-corrupt': {
    services: { storage: createMemoryStorage({ 'wallflower:synced': '{"envelope":' }) },
  },
  'storage-full': { services: { storage: { ...createMemoryStorage(), setItem: rejectCall } } },
  'device-errors': {
    services: {
      summariser: createFailingSummariser('failed'),
      syncStore: createFakeSyncStore(createFakeCloud('{"version":')),
      photoLibrary: { saveImage: () => Promise.resolve('denied') },
      commentImageRenderer: { renderPng: rejectCall },
      filePicker: { pickFile: rejectCall },
    },
  },
  crash: {
    services: {
      WebView: () => {
        throw new Error('The crash scenario throws when a web view renders');
      },
    },
  },
};
