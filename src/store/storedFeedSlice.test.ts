import { createNames, createPost } from '../../test/support/factories';
import { storedFeedSlice, storeFeed } from './storedFeedSlice';

it.each([
  [50, 0],
  [4, 100_000],
])('stores %i of 100 posts with %i characters of text', (expectedCount, textLength) => {
  const posts = createNames(100).map((id) => createPost({ id, selfText: 'x'.repeat(textLength) }));

  const { feed } = storedFeedSlice.reducer(
    undefined,
    storeFeed({ listKey: 'hot', posts, fetchedAt: 1 }),
  );

  expect(feed.posts).toHaveLength(expectedCount);
});
