import { createNames, createPost } from '../../../test/support/factories';
import type { FeedSort } from '../../types/settings';
import { ForumError } from '../forum/ForumError';
import { type FeedChunk, fetchFeedPage } from './fetchFeedPage';

const communityNames = createNames(101);

/** Each list holds the pages of one chunk. A number is a post with that score and creation time. */
function createClient(firstChunkPages: number[][], secondChunkPages: number[][]) {
  return {
    fetchListing: jest.fn(async ({ communityNames: names, after }) => {
      const pages = names.length === 100 ? firstChunkPages : secondChunkPages;
      const pageIndex = Number(after);
      return {
        posts: pages[pageIndex].map((rank) => createPost({ score: rank, createdUtc: rank })),
        after: pageIndex + 1 < pages.length ? String(pageIndex + 1) : null,
      };
    }),
  };
}

async function fetchAllRanks(client: ReturnType<typeof createClient>, sort: FeedSort) {
  const ranks: number[] = [];
  let chunks: FeedChunk[] | null = null;
  while (chunks?.length !== 0) {
    const page = await fetchFeedPage(client, { communityNames, sort, topRange: 'day' }, chunks);
    ranks.push(...page.posts.map(({ score }) => score));
    chunks = page.remainingChunks;
  }
  return ranks;
}

it('interleaves Hot in the order of the server', async () => {
  expect(await fetchAllRanks(createClient([[1, 9, 3]], [[5]]), 'hot')).toEqual([1, 5, 9, 3]);
});

it.each(['new', 'top'] as const)('keeps %s in order across pages', async (sort) => {
  const client = createClient([[90, 80], [70, 20], [5]], [[60, 30], [], [10]]);

  expect(await fetchAllRanks(client, sort)).toEqual([90, 80, 70, 60, 30, 20, 10, 5]);
});

describe('a failed chunk', () => {
  const query = { communityNames, sort: 'hot', topRange: 'day' } as const;
  const error = new ForumError('serverError', 'Status 500');

  it('is counted on the first page', async () => {
    const client = createClient([[1]], [[2]]);
    client.fetchListing.mockRejectedValueOnce(error);

    expect(await fetchFeedPage(client, query, null)).toMatchObject({
      posts: [{ score: 2 }],
      failedCommunityCount: 100,
    });
  });

  it('fails the first page when no chunk loads', async () => {
    await expect(
      fetchFeedPage({ fetchListing: () => Promise.reject(error) }, query, null),
    ).rejects.toBe(error);
  });

  it('fails a later page', async () => {
    const client = createClient([[1], [3]], [[2], [4]]);
    const { remainingChunks } = await fetchFeedPage(client, query, null);
    client.fetchListing.mockRejectedValueOnce(error);

    await expect(fetchFeedPage(client, query, remainingChunks)).rejects.toBe(error);
  });
});
