import type { AxiosAdapter, AxiosResponse } from 'axios';
import { ARTICLE_TIMEOUT_MS, MAX_ARTICLE_BYTES } from '../../constants/limits';
import type { Article } from '../../types/article';
import { parseWebUrl } from '../../utils/url';
import { getFinalUrl, RequestError, sendRequest } from '../http/sendRequest';
import { buildArticleContent } from './buildArticleContent';
import { decodeHtmlBytes } from './decodeHtmlBytes';
import { detectAccessBarrier } from './detectAccessBarrier';
import { estimateWordCount } from './estimateWordCount';
import { parsePage } from './parsePage';
import { selectArticleBlocks } from './selectArticleBlocks';
import { UnreadableArticleError } from './UnreadableArticleError';

/** Script-rendered shells, bot checks and error pages have fewer words. */
const MIN_WORD_COUNT = 60;
const WORDS_PER_MINUTE = 230;
const HTML_CONTENT_TYPE_PATTERN = /^(?:text\/html|application\/xhtml\+xml)\b/i;

interface ArticleClient {
  httpAdapter: AxiosAdapter;
  userAgent: string;
}

async function requestPage(
  client: ArticleClient,
  url: string,
  signal?: AbortSignal,
): Promise<AxiosResponse<ArrayBuffer>> {
  try {
    return await sendRequest<ArrayBuffer>(client.httpAdapter, {
      // iOS blocks cleartext requests outside a web view.
      url: url.replace(/^http:/i, 'https:'),
      signal,
      headers: { Accept: 'text/html, application/xhtml+xml', 'User-Agent': client.userAgent },
      // XHR's own text decoding ignores <meta charset>.
      responseType: 'arraybuffer',
      timeout: ARTICLE_TIMEOUT_MS,
      maxResponseBytes: MAX_ARTICLE_BYTES,
    });
  } catch (error) {
    throw error instanceof RequestError ? new UnreadableArticleError(error.failure, url) : error;
  }
}

function readHtml({ status, headers, data }: AxiosResponse<ArrayBuffer>, url: string): string {
  if (status < 200 || status >= 300) throw new UnreadableArticleError('errorStatus', url);

  const contentType = headers['content-type'];
  if (typeof contentType !== 'string' || !HTML_CONTENT_TYPE_PATTERN.test(contentType)) {
    throw new UnreadableArticleError('notHtml', url);
  }
  const bytes = new Uint8Array(data);
  // Progress events are throttled, so a fast download can finish before `sendRequest` aborts it.
  if (bytes.byteLength > MAX_ARTICLE_BYTES) throw new UnreadableArticleError('tooLarge', url);
  return decodeHtmlBytes(bytes, contentType);
}

/** Downloads the article at `url`. Rejects with an `UnreadableArticleError`, also on abort. */
export async function fetchArticle(
  client: ArticleClient,
  url: string,
  signal?: AbortSignal,
): Promise<Article> {
  if (!parseWebUrl(url)) throw new UnreadableArticleError('invalidUrl', url);
  const response = await requestPage(client, url, signal);
  const page = parsePage(readHtml(response, url));

  const articleBlocks = selectArticleBlocks(page);
  const accessBarrier = detectAccessBarrier(page, articleBlocks);
  if (accessBarrier) throw new UnreadableArticleError(accessBarrier, url);

  const content = buildArticleContent(page, articleBlocks);
  const wordCount = estimateWordCount(content.paragraphs.join(' '));
  if (wordCount < MIN_WORD_COUNT) throw new UnreadableArticleError('tooShort', url);

  return {
    ...content,
    url: getFinalUrl(response),
    readingMinutes: Math.ceil(wordCount / WORDS_PER_MINUTE),
  };
}
