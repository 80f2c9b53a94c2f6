import { flattenComments } from './records';
import type { CommentRecord, PostRecord } from './types';

/** In Reddit's Hot formula, this much age cancels a tenfold score. */
const HOT_DECAY_HOURS = 12.5;

const TOP_RANGE_HOURS: Record<string, number> = {
  hour: 1,
  day: 24,
  week: 24 * 7,
  month: 24 * 30,
  year: 24 * 365,
};

const COMMENT_SORT_KEYS: Record<string, (comment: CommentRecord) => number> = {
  top: (comment) => comment.score,
  controversial: (comment) => -Math.abs(comment.score),
  new: (comment) => -comment.ageHours,
  old: (comment) => comment.ageHours,
  qa: (comment) => flattenComments([comment]).filter(({ isSubmitter }) => isSubmitter).length,
};

export function sortDescending<Item>(items: Item[], getKey: (item: Item) => number): Item[] {
  return [...items].sort((first, second) => getKey(second) - getKey(first));
}

export function movePinnedFirst<Item extends { isPinned?: boolean }>(items: Item[]): Item[] {
  return sortDescending(items, (item) => (item.isPinned ? 1 : 0));
}

/** The `top` sort also drops posts older than `topRange`. */
export function sortPosts(posts: PostRecord[], sort: string, topRange: string): PostRecord[] {
  switch (sort) {
    case 'new':
      return sortDescending(posts, (post) => -post.ageHours);
    case 'top': {
      const maxAgeHours = TOP_RANGE_HOURS[topRange] ?? Infinity;
      const postsInRange = posts.filter((post) => post.ageHours <= maxAgeHours);
      return sortDescending(postsInRange, (post) => post.score);
    }
    default:
      return sortDescending(
        posts,
        (post) => Math.log10(post.score) - post.ageHours / HOT_DECAY_HOURS,
      );
  }
}

/** Sorts sibling comments. The `confidence` sort keeps the order of the content file. */
export function sortComments(comments: CommentRecord[], sort: string): CommentRecord[] {
  const getKey = COMMENT_SORT_KEYS[sort];
  return movePinnedFirst(getKey ? sortDescending(comments, getKey) : comments);
}
