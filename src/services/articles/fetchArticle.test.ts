import {
  createFakeHttpAdapter,
  type FakeRequest,
  type FakeResult,
} from '../../../dev/fakes/createFakeHttpAdapter';
import { MAX_ARTICLE_BYTES } from '../../constants/limits';
import { fetchArticle } from './fetchArticle';

const ARTICLE_URL = 'https://example.com/story';
const SENTENCE = 'The harbour reopened on Monday after engineers repaired the wall.';
const PARAGRAPH = `<p>${SENTENCE}</p>`;
const BODY = PARAGRAPH.repeat(8);
const PAID_FLAG = '<script type="application/ld+json">{"isAccessibleForFree": false}</script>';
const COOKIE_NOTICE =
  '<p>We and our partners use cookies to store data and to measure audiences.</p>';

function createClient(result: FakeResult) {
  const requests: FakeRequest[] = [];
  const httpAdapter = createFakeHttpAdapter((request) => {
    requests.push(request);
    return result;
  });
  return { httpAdapter, userAgent: 'test-agent', requests };
}

function fetchHtml(body: string) {
  return fetchArticle(createClient({ body }), ARTICLE_URL);
}

describe('fetchArticle', () => {
  it('resolves to the article at the URL after redirects', async () => {
    const client = createClient({
      body: `<title>Harbour</title><article>${PARAGRAPH}<h2>Costs</h2>${BODY}</article>`,
      finalUrl: 'https://news.example.com/harbour',
    });

    await expect(fetchArticle(client, ARTICLE_URL)).resolves.toEqual({
      url: 'https://news.example.com/harbour',
      title: 'Harbour',
      paragraphs: [SENTENCE, 'Costs', ...Array(8).fill(SENTENCE)],
      headingIndexes: [1],
      readingMinutes: 1,
    });
  });

  it('sends one request with the user agent and without cookies', async () => {
    const client = createClient({ body: BODY });

    await fetchArticle(client, ARTICLE_URL);

    expect(client.requests).toMatchObject([
      {
        config: {
          headers: { 'User-Agent': 'test-agent' },

          withCredentials: false,
        },
      },
    ]);
  });

  it('decodes the page in its declared encoding', async () => {
    const wordBytes = [0xcc, 0xe8, 0xf0, 0x20];
    const client = createClient({
      body: Uint8Array.from(Array(100).fill(wordBytes).flat()),
      headers: { 'content-type': 'text/html; charset=windows-1251' },
    });

    const { paragraphs } = await fetchArticle(client, ARTICLE_URL);

    expect(paragraphs[0]).toMatch(/^Мир Мир/);
  });

  it.each([
    [
      '<title>Harbour reopens | News</title><h1>News</h1><h2>Harbour reopens</h2>',
      'Harbour reopens',
    ],
    ['<title>News</title><meta property="og:title" content="Wind &amp; tide">', 'Wind & tide'],
    ['<svg><title>Logo</title></svg><h1>Harbour reopens</h1>', 'Harbour reopens'],
    ['', null],
  ])('finds the title in %j', async (markup, title) => {
    await expect(fetchHtml(markup + BODY)).resolves.toMatchObject({ title });
  });

  it.each([
    ['1,000 English words', PARAGRAPH.repeat(100), 5],
    ['1,000 Japanese characters', '<p>港は月曜に再開した。</p>'.repeat(100), 3],
  ])('estimates the reading time of %s', async (_name, html, readingMinutes) => {
    await expect(fetchHtml(html)).resolves.toMatchObject({ readingMinutes });
  });

  it.each<[string, FakeResult]>([
    ['network', 'networkError'],
    ['errorStatus', { status: 403, body: BODY }],
    ['notHtml', { body: BODY, headers: { 'content-type': 'application/pdf' } }],
    ['tooLarge', { body: new Uint8Array(MAX_ARTICLE_BYTES + 1) }],
    ['tooShort', { body: '<p>Enable JavaScript to use this site.</p>' }],
    ['consent', { body: `<h1>Before you continue</h1>${COOKIE_NOTICE.repeat(8)}` }],
  ])('rejects with the reason %s', async (reason, result) => {
    await expect(fetchArticle(createClient(result), ARTICLE_URL)).rejects.toMatchObject({
      name: 'UnreadableArticleError',
      reason,
    });
  });

  it.each([
    ['a prompt in the text', `${BODY}<p>Subscribe now to continue reading.</p>`],
    [
      'a prompt after the text',
      `<div>${BODY}</div><aside>This post is for paid subscribers</aside>`,
    ],
    ['a French prompt', `${BODY}<div>La suite est réservée aux abonnés.</div>`],
    ['the paid flag and truncated text', `${PAID_FLAG}${BODY}<p>The council said…</p>`],
  ])('rejects a teaser with %s', async (_name, html) => {
    await expect(fetchHtml(html)).rejects.toMatchObject({ reason: 'paywall' });
  });

  it.each([
    ['the paid flag', PAID_FLAG + BODY],
    ['an inactive paywall prompt', `${PARAGRAPH.repeat(50)}<aside>Already a subscriber?</aside>`],
    ['a newsletter offer', `${BODY}<p>Subscribe to our newsletter.</p>`],
    ['a cookie banner', `<div class="cookie-banner">${COOKIE_NOTICE.repeat(8)}</div>${BODY}`],
    [
      'cookies as its subject',
      '<p>The regulator ruled that cookies require informed consent.</p>'.repeat(9),
    ],
  ])('accepts a complete article with %s', async (_name, html) => {
    await expect(fetchHtml(html)).resolves.toMatchObject({ url: ARTICLE_URL });
  });

  it('sends no request for a URL that is not http or https', async () => {
    const client = createClient({ body: BODY });

    await expect(fetchArticle(client, 'file:///story.html')).rejects.toMatchObject({
      reason: 'invalidUrl',
    });
    expect(client.requests).toEqual([]);
  });

  it('rejects after 15 seconds without a response', async () => {
    jest.useFakeTimers();
    const httpAdapter = createFakeHttpAdapter(() => new Promise(() => undefined));
    const article = fetchArticle({ httpAdapter, userAgent: 'test-agent' }, ARTICLE_URL);

    jest.advanceTimersByTime(15_000);

    await expect(article).rejects.toMatchObject({ reason: 'timeout' });
  });

  it('requests an http link over https', async () => {
    const client = createClient({ body: BODY });

    await fetchArticle(client, 'http://example.com/story');

    expect(client.requests[0].url.href).toBe(ARTICLE_URL);
  });

  it('rejects when the signal aborts', async () => {
    const controller = new AbortController();

    const article = fetchArticle(createClient({ body: BODY }), ARTICLE_URL, controller.signal);
    controller.abort();

    await expect(article).rejects.toMatchObject({ reason: 'cancelled' });
  });
});
