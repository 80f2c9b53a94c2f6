import { isArticleUrl } from './isArticleUrl';

describe('isArticleUrl', () => {
  it.each([
    'https://example.com/news/story',
    'http://example.com/story.html?image=a.jpg',
    'https://www.vox.com/story',
    'https://example.com/youtube.com',
  ])('accepts %s', (url) => {
    expect(isArticleUrl(url)).toBe(true);
  });

  it.each([
    'https://old.reddit.com/r/science/comments/p1',
    'https://v.redd.it/abc',
    'https://m.youtube.com/watch?v=abc',
    'https://imgur.com/a/abc',
    'https://x.com/alice/status/1',
    'https://example.com/photo.JPG?width=640',
    'https://example.com/report.pdf#page=2',
    'ftp://example.com/story',
    'not a URL',
  ])('rejects %s', (url) => {
    expect(isArticleUrl(url)).toBe(false);
  });
});
