import { parseRichText } from './parseRichText';

const createParagraph = (text: string) => ({ type: 'paragraph', spans: [{ text }] });
const getSpans = (html: string) => parseRichText(`<p>${html}</p>`)[0].spans;

it.each([
  ['<h2>Title</h2>', { type: 'heading', level: 2, spans: [{ text: 'Title' }] }],
  ['<hr/>', { type: 'rule' }],
  [
    '<pre><code>  a &lt; b\n    c\n</code></pre>',
    { type: 'code', spans: [{ text: '  a < b\n    c' }] },
  ],
  [
    '<blockquote>\n<p>Quoted</p>\n</blockquote>',
    { type: 'quote', blocks: [createParagraph('Quoted')] },
  ],
  [
    '<ol start="3">\n<li>Item</li>\n</ol>',
    { type: 'list', isOrdered: true, startNumber: 3, items: [[createParagraph('Item')]] },
  ],
  ['<unknown>Text</unknown>', createParagraph('Text')],
])('parses the block %j', (html, expectedBlock) => {
  expect(parseRichText(`<!-- SC_OFF --><div class="md">${html}\n</div>`)).toEqual([expectedBlock]);
});

it.each([
  ['<strong><em>a</em></strong>', { isBold: true, isItalic: true }],
  ['<del>a</del>', { isStrikethrough: true }],
  ['<code>a</code>', { isCode: true }],
  ['<sup><sup>a</sup></sup>', { isSuperscript: true }],
  ['<a href="/r/books">a</a>', { href: 'https://www.reddit.com/r/books' }],
  ['<a href="javascript:alert(1)">a</a>', {}],
  ['<span class="md-spoiler-text">a</span>', { spoilerId: 0 }],
  ['<a href="/spoiler">a</a>', { spoilerId: 0 }],
  ['<img src="https://site.example/a.png" alt="a">', { href: 'https://site.example/a.png' }],
])('formats %s', (html, expectedFormat) => {
  expect(getSpans(html)).toEqual([{ text: 'a', ...expectedFormat }]);
});

it('conceals the title of a spoiler link', () => {
  expect(getSpans('<a href="/s" title="the cook">Killer</a>').at(-1)).toEqual({
    text: 'the cook',
    spoilerId: 0,
  });
});

it('breaks a line only at a br element', () => {
  expect(getSpans('a\nb<br/>\nc').map(({ text }) => text)).toEqual(['a b', '\n', 'c']);
});

it('drops spacer paragraphs', () => {
  expect(parseRichText('<p>&#x200B;</p><p>&nbsp;</p>')).toEqual([]);
});

it('keeps the header row and alignment of a table', () => {
  const html =
    '<table><thead><tr><th align="right">A</th></tr></thead><tbody><tr><td></td></tr></tbody></table>';

  expect(parseRichText(html)[0].rows).toEqual([
    { isHeader: true, cells: [{ align: 'right', spans: [{ text: 'A' }] }] },
    { isHeader: false, cells: [{ align: 'left', spans: [] }] },
  ]);
});

it.each([
  ['abc', 'https://preview.redd.it/abc.png?width=1'],
  ['abc', 'https://reddit.com/link/p1/video/abc/player'],
  ['giphy|abc|downsized', 'https://giphy.com/gifs/abc'],
])('turns a link to the media %s into a media block', (mediaId, href) => {
  const item = {
    type: 'image',
    url: 'https://i.redd.it/abc.png',
    width: 1,
    height: 1,
    previews: [],
  } as const;

  expect(parseRichText(`<p><a href="${href}">Caption</a></p>`, { [mediaId]: item })).toEqual([
    { type: 'media', item: { ...item, caption: 'Caption' } },
  ]);
});

it('flattens content below 32 levels to its text', () => {
  const json = JSON.stringify(parseRichText(`${'<blockquote>'.repeat(10_000)}Deep`));

  expect(json.match(/quote/g)).toHaveLength(32);
  expect(json).toContain('Deep');
});
