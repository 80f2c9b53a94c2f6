import { summariserModule } from '../../../modules/summariser';
import type { LanguageModel } from '../../types/summariser';
import { SummaryError, Unavailable } from '../summaries/SummaryError';

function convertNativeError(error: unknown): SummaryError {
  const message = String(error);
  const code = error instanceof Error && 'code' in error ? error.code : null;
  switch (code) {
    case 'ERR_UNAVAILABLE':
      return new Unavailable(message);
    case 'ERR_REFUSED':
      return new SummaryError('refused', message);
    case 'ERR_CONTEXT_EXCEEDED':
      return new SummaryError('contextExceeded', message);
    case 'ERR_BUSY':
      return new SummaryError('busy', message);
    default:
      return new SummaryError('failed', message);
  }
}

export function createLanguageModel(): LanguageModel {
  let nextRequestId = 1;

  return {
    // ML Kit's status check rejects on a device without the system's AI service.
    getAvailability: () => summariserModule.getAvailability().catch(() => 'unavailable'),

    async downloadModel(onProgress) {
      const subscription = summariserModule.addListener(
        'onDownloadProgress',
        ({ downloadedBytes, totalBytes }) => {
          if (totalBytes > 0) onProgress(Math.min(downloadedBytes / totalBytes, 1));
        },
      );
      try {
        await summariserModule.downloadModel();
      } catch (error) {
        throw convertNativeError(error);
      } finally {
        subscription.remove();
      }
    },

    async generateText(instructions, prompt, signal) {
      const requestId = nextRequestId++;
      const cancellationError = new SummaryError('cancelled', `Request ${requestId} was aborted`);
      if (signal?.aborted) throw cancellationError;

      const cancelGeneration = (): void => void summariserModule.cancelGeneration(requestId);
      signal?.addEventListener('abort', cancelGeneration);
      try {
        return await summariserModule.generateText(requestId, instructions, prompt);
      } catch (error) {
        throw signal?.aborted ? cancellationError : convertNativeError(error);
      } finally {
        signal?.removeEventListener('abort', cancelGeneration);
      }
    },
  };
}
