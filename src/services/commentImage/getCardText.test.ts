import { getCardText } from './getCardText';

const placeholders = {
  spoiler: '[spoiler]',
  link: '[link]',
  username: '[username]',
  media: '[image]',
};
const getText = (bodyHtml: string, hideUsernames = false) =>
  getCardText(
    { bodyHtml },
    { maxLength: 1200, revealSpoilers: false, hideUsernames, placeholders },
  );

it.each([
  ['See https://site.example/a?b=1.', 'See [link].'],
  ['See (www.site.example)', 'See ([link])'],
  ['See site.example/path', 'See [link]'],
  ['<a href="https://site.example">the study</a>', 'the study'],
  ['詳細はhttps://site.example/aを見て', '詳細は[link]を見て'],
  ['It costs 3.50/hour', 'It costs 3.50/hour'],
  ['<ol><li>One</li><li>Two</li></ol>', '1. One\n2. Two'],
  ['<img src="https://i.redd.it/a.png">', '[image]'],
])('writes %j as %j', (html, expectedText) => {
  expect(getText(html)).toBe(expectedText);
});

it('hides mentioned usernames with the authors', () => {
  expect(getText('Ask /u/alice or u/bob_1', true)).toBe('Ask [username] or [username]');
});

it('keeps a text of exactly 1,200 characters', () => {
  expect(getText('👩‍👩‍👧'.repeat(1200))).toBe('👩‍👩‍👧'.repeat(1200));
});

it.each(['a', '👩‍👩‍👧', 'e\u0301', '🇬🇧'])(
  'caps a longer text of "%s" between characters',
  (character) => {
    expect(getText(character.repeat(1201))).toBe(`${character.repeat(1199)}…`);
  },
);
