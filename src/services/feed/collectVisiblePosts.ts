import type { Post } from '../../types/post';

interface VisiblePosts {
  posts: Post[];
  /** Count of consecutive pages at the end that add no visible post. */
  trailingEmptyPageCount: number;
}

/** Joins `pages` without duplicates or hidden posts. */
export function collectVisiblePosts(
  pages: readonly { posts: Post[] }[],
  isVisible: (post: Post) => boolean,
): VisiblePosts {
  const postsById = new Map<string, Post>();
  let trailingEmptyPageCount = 0;

  for (const page of pages) {
    const previousPostCount = postsById.size;
    for (const post of page.posts) {
      if (!postsById.has(post.id) && isVisible(post)) postsById.set(post.id, post);
    }
    trailingEmptyPageCount = postsById.size > previousPostCount ? 0 : trailingEmptyPageCount + 1;
  }
  return { posts: [...postsById.values()], trailingEmptyPageCount };
}
