import { MAX_SUMMARY_INPUT_LENGTH } from '../../constants/limits';
import type { Article } from '../../types/article';
import type { Summariser } from '../../types/summariser';
import { truncateText } from '../../utils/text';
import { UnreadableArticleError } from '../articles/UnreadableArticleError';
import { convertToPlainText } from '../richText/convertToPlainText';
import { parseRichText } from '../richText/parseRichText';
import { createSummaryCache } from './createSummaryCache';
import type { SummarySource } from './getSummarySource';
import { SummaryError } from './SummaryError';

type FailureStatus =
  'unavailable' | 'needsDownload' | 'unreadableArticle' | 'refused' | 'failed' | 'cancelled';

export type SummaryResult = { status: 'ready'; bullets: string[] } | { status: FailureStatus };

export interface SummaryService {
  /** Reports every failure as a status, and never rejects. */
  getSummary: (source: SummarySource, signal: AbortSignal) => Promise<SummaryResult>;
  /** Rejects when the download fails. */
  downloadModel: Summariser['downloadModel'];
}

interface SummaryDependencies {
  summariser: Summariser;
  fetchArticle: (url: string, signal?: AbortSignal) => Promise<Article>;
}

function getFailureStatus(error: unknown): FailureStatus {
  if (error instanceof UnreadableArticleError) return 'unreadableArticle';
  if (error instanceof SummaryError && (error.kind === 'unavailable' || error.kind === 'refused')) {
    return error.kind;
  }
  return 'failed';
}

export function createSummaryService({
  summariser,
  fetchArticle,
}: SummaryDependencies): SummaryService {
  const cache = createSummaryCache();

  async function loadText(source: SummarySource, signal: AbortSignal): Promise<string> {
    if (source.kind === 'post') {
      return convertToPlainText(parseRichText(source.html), { revealSpoilers: true });
    }
    const article = await fetchArticle(source.url, signal);
    return article.paragraphs.join('\n\n');
  }

  async function loadSummary(source: SummarySource, signal: AbortSignal): Promise<SummaryResult> {
    const availability = await summariser.getAvailability();
    if (signal.aborted) return { status: 'cancelled' };
    if (availability === 'unavailable') return { status: 'unavailable' };
    if (availability === 'downloadable') return { status: 'needsDownload' };

    const cacheKey = source.kind === 'post' ? source.postId : source.url;
    const cacheEntry = cache.getEntry(cacheKey);
    if (cacheEntry) return { status: 'ready', bullets: cacheEntry.bullets };

    const text = truncateText(await loadText(source, signal), MAX_SUMMARY_INPUT_LENGTH);
    const bullets = await summariser.summarise(text, signal);
    cache.addEntry(cacheKey, bullets);
    return signal.aborted ? { status: 'cancelled' } : { status: 'ready', bullets };
  }

  return {
    getSummary: async (source, signal) => {
      try {
        return await loadSummary(source, signal);
      } catch (error) {
        return { status: signal.aborted ? 'cancelled' : getFailureStatus(error) };
      }
    },
    downloadModel: (onProgress) => summariser.downloadModel(onProgress),
  };
}
