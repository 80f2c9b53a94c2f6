import { summariserModule, type DownloadProgress } from '../../../modules/summariser';
import { createLanguageModel } from './createLanguageModel';

jest.mock('expo', () => ({
  requireNativeModule: () => ({
    getAvailability: jest.fn(),
    downloadModel: jest.fn(),
    generateText: jest.fn(),
    cancelGeneration: jest.fn(),
    addListener: jest.fn(),
  }),
}));

const nativeModule = jest.mocked(summariserModule);
const removeListener = jest.fn();

function createNativeError(code: string) {
  return Object.assign(new Error('Native failure'), { code });
}

function emitProgress(progress: DownloadProgress) {
  nativeModule.addListener.mock.lastCall?.[1](progress);
}

beforeEach(() => {
  jest.resetAllMocks();
  nativeModule.addListener.mockReturnValue({ remove: removeListener });
});

describe('getAvailability', () => {
  it('returns the native status', async () => {
    nativeModule.getAvailability.mockResolvedValue('downloadable');

    await expect(createLanguageModel().getAvailability()).resolves.toBe('downloadable');
  });

  it('returns unavailable when the status check fails', async () => {
    nativeModule.getAvailability.mockRejectedValue(createNativeError('ERR_FAILED'));

    await expect(createLanguageModel().getAvailability()).resolves.toBe('unavailable');
  });
});

describe('downloadModel', () => {
  it.each([
    { downloadedBytes: 50, totalBytes: 200, expectedCalls: [[0.25]] },
    { downloadedBytes: 210, totalBytes: 200, expectedCalls: [[1]] },
    { downloadedBytes: 50, totalBytes: 0, expectedCalls: [] },
  ])(
    'reports $expectedCalls for $downloadedBytes of $totalBytes bytes',
    async ({ expectedCalls, ...progress }) => {
      const onProgress = jest.fn();
      nativeModule.downloadModel.mockImplementation(async () => emitProgress(progress));

      await createLanguageModel().downloadModel(onProgress);

      expect(onProgress.mock.calls).toEqual(expectedCalls);
    },
  );

  it('removes its progress listener after a failure', async () => {
    nativeModule.downloadModel.mockRejectedValue(createNativeError('ERR_FAILED'));

    await expect(createLanguageModel().downloadModel(jest.fn())).rejects.toThrow('Native failure');

    expect(removeListener).toHaveBeenCalledTimes(1);
  });
});

describe('generateText', () => {
  it('passes the instructions and the prompt separately', async () => {
    await createLanguageModel().generateText('Summarise', 'Article');

    expect(nativeModule.generateText).toHaveBeenCalledWith(1, 'Summarise', 'Article');
  });

  it.each([
    ['ERR_UNAVAILABLE', 'unavailable'],
    ['ERR_REFUSED', 'refused'],
    ['ERR_CONTEXT_EXCEEDED', 'contextExceeded'],
    ['ERR_BUSY', 'busy'],
    ['ERR_UNEXPECTED', 'failed'],
  ])('maps %s to the kind %s', async (code, kind) => {
    nativeModule.generateText.mockRejectedValue(createNativeError(code));

    const reply = createLanguageModel().generateText('Summarise', 'Article');

    await expect(reply).rejects.toMatchObject({ kind });
  });

  it('cancels the native request when the signal aborts', async () => {
    const controller = new AbortController();
    nativeModule.generateText.mockRejectedValue(createNativeError('ERR_FAILED'));

    const reply = createLanguageModel().generateText('Summarise', 'Article', controller.signal);
    controller.abort();

    await expect(reply).rejects.toMatchObject({ kind: 'cancelled' });
    expect(nativeModule.cancelGeneration).toHaveBeenCalledWith(1);
  });

  it('starts no native request when the signal is already aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    const reply = createLanguageModel().generateText('Summarise', 'Article', controller.signal);

    await expect(reply).rejects.toMatchObject({ kind: 'cancelled' });
    expect(nativeModule.generateText).not.toHaveBeenCalled();
  });

  it('ignores an abort after the reply', async () => {
    const controller = new AbortController();
    await createLanguageModel().generateText('Summarise', 'Article', controller.signal);

    controller.abort();

    expect(nativeModule.cancelGeneration).not.toHaveBeenCalled();
  });
});
