import { countMatches, highlightMatches } from './highlightMatches';
import { parseRichText } from './parseRichText';
import { getSpanLists } from './spanLists';

const getHighlights = (html: string, searchText: string) =>
  getSpanLists(highlightMatches(parseRichText(html), searchText, 0))
    .flat()
    .filter(({ highlight }) => highlight);

it('marks a match that crosses a change of format', () => {
  expect(getHighlights('<p>a <em>big</em> river</p>', 'big river')).toEqual([
    { text: 'big', isItalic: true, highlight: 'activeMatch' },
    { text: ' river', highlight: 'activeMatch' },
  ]);
});

it.each([
  ['İİ river', 'river', 'river'],
  ['It’s here', "it's", 'It’s'],
])('finds the right characters in "%s"', (text, searchText, expectedText) => {
  expect(getHighlights(text, searchText)).toMatchObject([{ text: expectedText }]);
});

it('counts matches in quotes, lists, tables and code', () => {
  const html =
    '<blockquote>x</blockquote><ul><li>x</li></ul><table><tr><td>x</td></tr></table><pre>x</pre>';

  expect(countMatches(parseRichText(html), 'x')).toBe(4);
});

it('finds nothing inside a spoiler', () => {
  expect(
    countMatches(parseRichText('It was <span class="md-spoiler-text">the cook</span>'), 'cook'),
  ).toBe(0);
});
