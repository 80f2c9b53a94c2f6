import { createPost } from '../../../test/support/factories';
import { collectVisiblePosts } from './collectVisiblePosts';

const createPage = (...ids: string[]) => ({ posts: ids.map((id) => createPost({ id })) });

it('lists a repeated post once, at its first position', () => {
  const { posts } = collectVisiblePosts([createPage('a', 'b'), createPage('c', 'a')], () => true);

  expect(posts.map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});

it('counts only the empty pages at the end', () => {
  const pages = [createPage('hidden'), createPage('a'), createPage('hidden'), createPage('a')];

  expect(collectVisiblePosts(pages, ({ id }) => id !== 'hidden').trailingEmptyPageCount).toBe(2);
});
