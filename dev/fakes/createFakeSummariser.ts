import { Unavailable } from '../../src/services/summaries/SummaryError';
import type { ModelAvailability, Summariser } from '../../src/types/summariser';
import { waitForMs } from '../../src/utils/waitForMs';

const BULLET_COUNT = 4;
const MIN_PARAGRAPH_LENGTH = 80;
const DOWNLOAD_STEP_COUNT = 5;

/** Its bullets are the opening sentences of the text's first paragraphs. */
export function createFakeSummariser(
  initialAvailability: ModelAvailability = 'available',
  stepDurationMs = 600,
): Summariser {
  let availability = initialAvailability;
  return {
    getAvailability: () => Promise.resolve(availability),

    async downloadModel(onProgress) {
      for (let step = 1; step <= DOWNLOAD_STEP_COUNT; step++) {
        onProgress(step / DOWNLOAD_STEP_COUNT);
        await waitForMs(stepDurationMs);
      }
      availability = 'available';
    },

    async summarise(text) {
      if (availability !== 'available') throw new Unavailable();
      await waitForMs(stepDurationMs);
      return text
        .split('\n\n')
        .filter((paragraph) => paragraph.length >= MIN_PARAGRAPH_LENGTH)
        .slice(0, BULLET_COUNT)
        .map((paragraph) => paragraph.split(/(?<=[.!?])\s/)[0] ?? paragraph);
    },
  };
}
