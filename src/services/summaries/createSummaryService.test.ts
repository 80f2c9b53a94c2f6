import type { Article } from '../../types/article';
import { UnreadableArticleError } from '../articles/UnreadableArticleError';
import { createSummaryService } from './createSummaryService';
import type { SummarySource } from './getSummarySource';
import { SummaryError, Unavailable } from './SummaryError';

const BULLETS = ['One', 'Two', 'Three'];
const ARTICLE_URL = 'https://example.com/story';
const ARTICLE_SOURCE: SummarySource = { kind: 'article', url: ARTICLE_URL };

function createArticle(paragraphs: string[]): Article {
  return { url: ARTICLE_URL, title: null, paragraphs, headingIndexes: [], readingMinutes: 1 };
}

function createPostSource(postId: string, html = '<p>Text</p>'): SummarySource {
  return { kind: 'post', postId, html };
}

function createFixture() {
  const summariser = {
    getAvailability: jest.fn().mockResolvedValue('available'),
    downloadModel: jest.fn(),
    summarise: jest.fn().mockResolvedValue(BULLETS),
  };
  const fetchArticle = jest.fn().mockResolvedValue(createArticle(['First.', 'Second.']));
  const controller = new AbortController();
  const service = createSummaryService({ summariser, fetchArticle });
  const getSummary = (source: SummarySource) => service.getSummary(source, controller.signal);
  return { service, summariser, fetchArticle, controller, getSummary };
}

describe('createSummaryService', () => {
  it('summarises the paragraphs of an article', async () => {
    const { getSummary, summariser, fetchArticle, controller } = createFixture();

    await expect(getSummary(ARTICLE_SOURCE)).resolves.toEqual({
      status: 'ready',
      bullets: BULLETS,
    });
    expect(fetchArticle).toHaveBeenCalledWith(ARTICLE_URL, controller.signal);
    expect(summariser.summarise).toHaveBeenCalledWith('First.\n\nSecond.', controller.signal);
  });

  it('summarises the plain text of a post, including spoilers', async () => {
    const { getSummary, summariser } = createFixture();

    await getSummary(
      createPostSource('p1', '<p>She <span class="md-spoiler-text">wins</span></p>'),
    );

    expect(summariser.summarise).toHaveBeenCalledWith('She wins', expect.anything());
  });

  it('trims the input to 12,000 characters', async () => {
    const { getSummary, summariser, fetchArticle } = createFixture();
    fetchArticle.mockResolvedValue(createArticle(['a'.repeat(20_000)]));

    await getSummary(ARTICLE_SOURCE);

    expect(summariser.summarise.mock.calls[0][0].length).toBe(12_000);
  });

  it.each([
    ['unavailable', 'unavailable'],
    ['downloadable', 'needsDownload'],
  ])('fetches and sends nothing when the model is %s', async (availability, status) => {
    const { getSummary, summariser, fetchArticle } = createFixture();
    summariser.getAvailability.mockResolvedValue(availability);

    await expect(getSummary(ARTICLE_SOURCE)).resolves.toEqual({ status });
    expect(fetchArticle).not.toHaveBeenCalled();
    expect(summariser.summarise).not.toHaveBeenCalled();
    expect(summariser.downloadModel).not.toHaveBeenCalled();
  });

  it('reports an unreadable article', async () => {
    const { getSummary, fetchArticle } = createFixture();
    fetchArticle.mockRejectedValue(new UnreadableArticleError('paywall', ARTICLE_URL));

    await expect(getSummary(ARTICLE_SOURCE)).resolves.toEqual({ status: 'unreadableArticle' });
  });

  it.each([
    ['unavailable', new Unavailable()],
    ['refused', new SummaryError('refused', 'Guardrail violation')],
    ['failed', new SummaryError('busy', 'Rate limited')],
  ])('reports %s for %s', async (status, error) => {
    const { getSummary, summariser } = createFixture();
    summariser.summarise.mockRejectedValue(error);

    await expect(getSummary(ARTICLE_SOURCE)).resolves.toEqual({ status });
  });

  it('reports an aborted download as cancelled', async () => {
    const { getSummary, fetchArticle, controller } = createFixture();
    fetchArticle.mockImplementation(async () => {
      controller.abort();
      throw new UnreadableArticleError('cancelled', ARTICLE_URL);
    });

    await expect(getSummary(ARTICLE_SOURCE)).resolves.toEqual({ status: 'cancelled' });
  });

  it('answers a repeated request from the cache', async () => {
    const { getSummary, fetchArticle } = createFixture();
    await getSummary(ARTICLE_SOURCE);

    await expect(getSummary(ARTICLE_SOURCE)).resolves.toEqual({
      status: 'ready',
      bullets: BULLETS,
    });
    expect(fetchArticle).toHaveBeenCalledTimes(1);
  });

  it('does not cache a failure', async () => {
    const { getSummary, summariser } = createFixture();
    summariser.summarise.mockRejectedValueOnce(new SummaryError('busy', 'Rate limited'));
    await getSummary(ARTICLE_SOURCE);

    await expect(getSummary(ARTICLE_SOURCE)).resolves.toMatchObject({ status: 'ready' });
  });

  it('keeps only the newest 100 summaries', async () => {
    const { getSummary, summariser } = createFixture();
    for (let index = 0; index <= 100; index++) await getSummary(createPostSource(`p${index}`));
    summariser.summarise.mockResolvedValue(['A', 'B', 'C']);

    await expect(getSummary(createPostSource('p1'))).resolves.toMatchObject({ bullets: BULLETS });
    await expect(getSummary(createPostSource('p0'))).resolves.toMatchObject({
      bullets: ['A', 'B', 'C'],
    });
  });

  it('reports the progress of the model download', async () => {
    const { service, summariser } = createFixture();
    summariser.downloadModel.mockImplementation(async (reportProgress) => reportProgress(0.5));
    const onProgress = jest.fn();

    await service.downloadModel(onProgress);

    expect(onProgress).toHaveBeenCalledWith(0.5);
  });
});
