import { renderMarkdown } from './renderMarkdown';

it.each([
  ['a spoiler', '>!hidden!<', '<p><span class="md-spoiler-text">hidden</span></p>'],
  ['superscript', 'n^(2)', 'n<sup>2</sup>'],
  ['strikethrough', '~~old~~', '<del>old</del>'],
  ['a community link', 'See /r/science.', '<a href="/r/science">/r/science</a>.'],
  ['cell alignment', '| Size |\n|--:|\n| 1 |', '<td align="right">1</td>'],
])("renders %s in Reddit's form", (_feature, markdown, expectedHtml) => {
  expect(renderMarkdown(markdown)).toContain(expectedHtml);
});
