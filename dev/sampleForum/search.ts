import { SAMPLE_COMMUNITIES } from './content';
import { sortDescending } from './sorting';
import type { PostRecord, SampleCommunity } from './types';

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

function countMatchingTerms(terms: string[], text: string): number {
  const words = splitWords(text);
  return terms.filter((term) => words.some((word) => word.startsWith(term))).length;
}

/** Returns the items in which every term of `query` starts a word, title matches first. */
function searchItems<Item>(
  items: Item[],
  query: string,
  getFields: (item: Item) => { title: string; text: string },
): Item[] {
  const terms = splitWords(query);
  if (terms.length === 0) {
    return [];
  }
  const matches = items.filter((item) => {
    const { title, text } = getFields(item);
    return countMatchingTerms(terms, `${title} ${text}`) === terms.length;
  });
  return sortDescending(matches, (item) => countMatchingTerms(terms, getFields(item).title));
}

export function searchPosts(posts: PostRecord[], query: string): PostRecord[] {
  return searchItems(posts, query, (post) => ({ title: post.title, text: post.selfText ?? '' }));
}

export function searchCommunities(query: string): SampleCommunity[] {
  return searchItems(SAMPLE_COMMUNITIES, query, (community) => ({
    title: community.displayName,
    text: `${community.title} ${community.description}`,
  }));
}
