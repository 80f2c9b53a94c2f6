import { parseRedditUrl } from './parseRedditUrl';

it.each([
  '/r/books',
  'r/books/',
  'https://old.reddit.com/r/books/top/?t=all',
  'HTTP://M.REDDIT.COM/r/books',
  'reddit.com/r/books',
  'wallflower://r/books',
  'wallflower://https://www.reddit.com/r/books',
])('reads %s as a community', (url) => {
  expect(parseRedditUrl(url)).toEqual({ kind: 'community', name: 'books' });
});

it.each([
  '/r/books/comments/abc123/a_title/',
  'https://np.reddit.com/comments/ABC123',
  'https://redd.it/abc123',
  'https://www.reddit.com/gallery/abc123',
  'https://www.reddit.com/user/alice/comments/abc123/a_title/?utm_source=share',
])('reads %s as a post', (url) => {
  expect(parseRedditUrl(url)).toEqual({ kind: 'post', postId: 'abc123' });
});

it.each([
  '/r/books/comments/abc123/a_title/def456/?context=3',
  '/r/books/comments/abc123/comment/def456',
  '/comments/abc123/_/def456',
])('reads %s as a comment', (url) => {
  expect(parseRedditUrl(url)).toEqual({ kind: 'post', postId: 'abc123', commentId: 'def456' });
});

it('keeps the letter case of a share code and drops its parameters', () => {
  expect(parseRedditUrl('https://reddit.com/r/books/s/AbC9?utm_term=1')).toEqual({
    kind: 'share',
    url: 'https://www.reddit.com/r/books/s/AbC9',
  });
});

it.each([
  'https://notreddit.com/r/books',
  'https://reddit.com.site.example/r/books',
  'https://reddit.com@site.example/r/books',
  '//site.example/r/books',
  'https://i.redd.it/abc123',
  'ftp://reddit.com/r/books',
  '/r/books/wiki/index',
  '/u/alice',
  'books',
  '',
])('rejects "%s"', (url) => {
  expect(parseRedditUrl(url)).toBeNull();
});
