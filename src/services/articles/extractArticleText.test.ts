import { extractArticleText } from './extractArticleText';

const FIRST =
  'The harbour reopened on Monday after engineers finished repairs to the northern sea wall.';
const SECOND =
  'Fishing crews had used a port forty miles away since the storm damaged it in February.';
const THIRD =
  'The council expects the remaining work on the lighthouse to continue until the autumn.';
const OTHER =
  'This sentence is long enough to resemble prose, but it is not a part of the article.';
const BODY = `<p>${FIRST}</p><p>${SECOND}</p><p>${THIRD}</p>`;

function extractParagraphs(html: string): string[] {
  return extractArticleText(html).split('\n\n');
}

function insertIntoArticle(html: string): string {
  return `<article><p>${FIRST}</p>${html}<p>${SECOND}</p><p>${THIRD}</p></article>`;
}

describe('extractArticleText', () => {
  it('separates paragraphs with blank lines', () => {
    expect(extractArticleText(BODY)).toBe(`${FIRST}\n\n${SECOND}\n\n${THIRD}`);
  });

  it.each(['', '<div id="root"></div><script>start()</script>'])(
    'returns no text for %j',
    (html) => {
      expect(extractArticleText(html)).toBe('');
    },
  );

  it.each([
    ['navigation', `<nav><p>${OTHER}</p></nav>`],
    ['a complementary region', `<div role="complementary">${OTHER}</div>`],
    ['a figure caption', `<figure><img src="a.jpg"><figcaption>${OTHER}</figcaption></figure>`],
    ['an unmarked caption', '<img src="a.jpg"><div>The sea wall (Photo: Agency)</div>'],
    ['an inline photo credit', `<span class="photo-credit">${OTHER}</span>`],
    ['a promotion', `<div class="inlineNewsletterBox"><p>${OTHER}</p></div>`],
    ['a list of links', `<ul><li><a href="/other">${OTHER}</a></li></ul>`],
    ['hidden text', `<p style="display: none">${OTHER}</p>`],
    ['a script', `<script>write("<p>${OTHER}</p>")</script>`],
  ])('drops %s inside the article', (_name, html) => {
    expect(extractParagraphs(insertIntoArticle(html))).toEqual([FIRST, SECOND, THIRD]);
  });

  it.each([
    ['a subheading', '<h2 id="social-costs">Social costs</h2>', ['Social costs']],
    ['a subheading that links to itself', '<h2><a href="#costs">Costs</a></h2>', ['Costs']],
    ['list items', '<ul><li>Stone<li>Steel</ul>', ['Stone', 'Steel']],
    ['a quotation', '<blockquote><p>We are glad</p></blockquote>', ['We are glad']],
    ['a table row as one paragraph', '<table><tr><td>Wall<td>£2m</table>', ['Wall · £2m']],
    ['the lines of code', '<pre>if (a &lt; b)\n  run();</pre>', ['if (a < b)\n  run();']],
    ['inline markup', '<p>A <b>b</b><i>c</i> <a href="/d">d</a>\n  e.</p>', ['A bc d e.']],
    ['entities, decoded once', '<p>Caf&eacute;&nbsp;&#8364;5 &amp;lt;</p>', ['Café €5 &lt;']],
    ['a sentence after an image', '<img src="a.jpg"><p>It held.</p>', ['It held.']],
  ])('keeps %s', (_name, html, expectedParagraphs) => {
    expect(extractParagraphs(insertIntoArticle(html))).toEqual([
      FIRST,
      ...expectedParagraphs,
      SECOND,
      THIRD,
    ]);
  });

  it('drops the headline, byline and labels around the body text', () => {
    const html = `<article><h1>Harbour reopens</h1><div>By A. Writer</div>${BODY}<h3>More stories</h3></article>`;

    expect(extractParagraphs(html)).toEqual([FIRST, SECOND, THIRD]);
  });

  it('drops a discussion that is longer than the article', () => {
    const comments = `<div class="comment"><p>${OTHER}</p><p>${OTHER}</p></div>`.repeat(50);
    const html = `<div>${BODY}</div><div id="comments">${comments}</div>`;

    expect(extractParagraphs(html)).toEqual([FIRST, SECOND, THIRD]);
  });

  it('drops a long discussion whose entries have no class name', () => {
    const html = `<div>${BODY}</div><div id="comments">${`<p>${OTHER}</p>`.repeat(50)}</div>`;

    expect(extractParagraphs(html)).toEqual([FIRST, SECOND, THIRD]);
  });

  it('finds an article inside wrappers that are named like boilerplate', () => {
    const html = `<div class="ad-layout"><div class="sidebar-right"><h1>Harbour</h1><div>${BODY}</div></div></div><p>${OTHER}</p>`;

    expect(extractParagraphs(html)).toEqual([FIRST, SECOND, THIRD]);
  });

  it('joins the parts of an article that an advertisement splits', () => {
    const html = `<article>
      <div><div class="text"><p>${THIRD}</p></div></div>
      <div class="ad">${OTHER}</div>
      <div><div class="text">${BODY}${BODY}</div></div>
    </article>`;

    expect(extractParagraphs(html)).toEqual([THIRD, FIRST, SECOND, THIRD, FIRST, SECOND, THIRD]);
  });

  it('drops the next article of a continuous page', () => {
    const html = `<article><div class="text">${BODY}${BODY}</div></article>
      <article><div class="text"><p>${OTHER}</p></div></article>`;

    expect(extractArticleText(html)).not.toContain(OTHER);
  });

  it('reads text that line breaks divide in a layout table', () => {
    const html = `<table><tr><td><a href="/">Home</a><td>${FIRST}<br><br>${SECOND}</table>`;

    expect(extractParagraphs(html)).toEqual([FIRST, SECOND]);
  });

  it('reads Japanese text without its ruby annotations', () => {
    const html =
      '<div><p><ruby>港<rt>みなと</rt></ruby>が再開した。</p><p>工事は秋まで続く。</p></div>';

    expect(extractParagraphs(html)).toEqual(['港が再開した。', '工事は秋まで続く。']);
  });

  it('reads 50,000 nested elements without a stack overflow', () => {
    expect(extractParagraphs('<div>'.repeat(50_000) + BODY)).toEqual([FIRST, SECOND, THIRD]);
  });
});
