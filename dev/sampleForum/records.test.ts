import { flattenComments, POST_RECORDS } from './records';

it('gives every post a unique ID', () => {
  expect(new Set(POST_RECORDS.map(({ id }) => id)).size).toBe(POST_RECORDS.length);
});

it('gives every post at least three comments', () => {
  const sparsePosts = POST_RECORDS.filter((post) => flattenComments(post.comments).length < 3);

  expect(sparsePosts.map(({ id }) => id)).toEqual([]);
});

it('gives every link without a paywall an article of at least 700 characters', () => {
  const shortArticlePosts = POST_RECORDS.filter(
    ({ attachment }) =>
      attachment?.kind === 'link' && !attachment.isPaywalled && attachment.article.length < 700,
  );

  expect(shortArticlePosts.map(({ id }) => id)).toEqual([]);
});
