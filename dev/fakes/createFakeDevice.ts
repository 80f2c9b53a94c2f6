import { BUNDLED_RATINGS } from '../../src/services/ratings/bundledRatings';
import type { CommentCard } from '../../src/types/commentImage';
import type { AppServices, PickedFile, SharedFile } from '../../src/types/services';
import { SAMPLE_RATINGS } from '../sampleForum/sampleRatings';
import { createEmitter } from './createEmitter';
import {
  createFakeHttpAdapter,
  type FakeRequest,
  type RequestHandler,
} from './createFakeHttpAdapter';
import { createFakeSummariser } from './createFakeSummariser';
import { createFakeSyncStore } from './createFakeSyncStore';
import { createFakeWebView } from './createFakeWebView';
import { createMemoryStorage } from './createMemoryStorage';

/** Fake services, what the app has passed to them, and the system events that they can emit. */
export interface FakeDevice {
  services: AppServices;
  requests: FakeRequest[];
  sharedUrls: string[];
  sharedFiles: SharedFile[];
  copiedTexts: string[];
  savedImageUrls: string[];
  externalUrls: string[];
  renderedCards: CommentCard[];
  setOnline: (isOnline: boolean) => void;
  setForeground: (isForeground: boolean) => void;
  receiveUrl: (url: string) => void;
}

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAQAAAC1HAwCAAAAC0lEQVR42mNkYAAAAAYAAjCB0C8AAAAASUVORK5CYII=';

export function createPickedFile(content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    sizeBytes: bytes.byteLength,
    readBytes: (maxByteCount) => Promise.resolve(bytes.slice(0, maxByteCount)),
  };
}

function recordCall<Argument, Result = void>(
  calls: Argument[],
  result?: Result,
): (argument: Argument) => Promise<Result> {
  return (argument) => {
    calls.push(argument);
    return Promise.resolve(result as Result);
  };
}

export function createFakeDevice(
  handleRequest: RequestHandler,
  overrides: Partial<AppServices> = {},
): FakeDevice {
  const calls: Omit<FakeDevice, 'services' | 'setOnline' | 'setForeground' | 'receiveUrl'> = {
    requests: [],
    sharedUrls: [],
    sharedFiles: [],
    copiedTexts: [],
    savedImageUrls: [],
    externalUrls: [],
    renderedCards: [],
  };
  const networkChanges = createEmitter<boolean>();
  const lifecycleChanges = createEmitter<boolean>();
  const incomingUrls = createEmitter<string>();
  const ignoreCall = (): void => undefined;
  let isOnline = true;

  const httpAdapter = createFakeHttpAdapter((request) => {
    calls.requests.push(request);
    return isOnline ? handleRequest(request) : 'networkError';
  });

  const services: AppServices = {
    configuration: {
      appVersion: '1.0.0',
      userAgent: 'development:app.wallflower.reader:1.0.0',
      redditClientId: null,
      languageTags: ['en-GB'],
    },
    httpAdapter,
    storage: createMemoryStorage(),
    syncStore: createFakeSyncStore(),
    summariser: createFakeSummariser(),
    networkMonitor: {
      subscribe(listener) {
        listener(isOnline);
        return networkChanges.subscribe(listener);
      },
    },
    appLifecycle: lifecycleChanges,
    shareSheet: {
      shareUrl: recordCall(calls.sharedUrls),
      shareFile: recordCall(calls.sharedFiles),
    },
    filePicker: { pickFile: () => Promise.resolve(null) },
    photoLibrary: { saveImage: recordCall(calls.savedImageUrls, 'saved' as const) },
    clipboard: { setText: (text) => void calls.copiedTexts.push(text) },
    haptics: { triggerImpact: ignoreCall },
    screenReader: { moveFocus: ignoreCall },
    systemLinks: {
      openUrl: recordCall(calls.externalUrls),
      openAppSettings: () => Promise.resolve(),
      subscribe: incomingUrls.subscribe,
    },
    systemAppearance: { applyTheme: ignoreCall, hideLaunchScreen: ignoreCall },
    commentImageRenderer: {
      renderPng: recordCall(calls.renderedCards, { base64: ONE_PIXEL_PNG, width: 1, height: 1 }),
    },
    WebView: createFakeWebView(httpAdapter),
    sourceRatings: [...BUNDLED_RATINGS, ...SAMPLE_RATINGS],
    ...overrides,
  };

  return {
    ...calls,
    services,
    setForeground: lifecycleChanges.emit,
    receiveUrl: incomingUrls.emit,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      networkChanges.emit(isOnline);
    },
  };
}
