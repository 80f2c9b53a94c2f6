import { useEffect } from 'react';
import { MAX_AUTO_FILL_PAGE_COUNT } from '../constants/limits';
import type { PostPage } from '../services/feed/fetchPostPage';
import type { Post } from '../types/post';
import type { ListView } from '../types/settings';
import { useDeferredPages } from './useDeferredPages';
import type { PostPages } from './usePostPages';
import { useVisiblePosts } from './useVisiblePosts';

/** What follows the last visible post. */
export type ListEnd = 'loading' | 'error' | 'filtered' | 'complete' | 'outdated';

interface PostListOptions {
  view: ListView;
  listKey: string;
  isTouchedOrScrolled: boolean;
}

interface PostList {
  posts: Post[];
  firstPage: PostPage | undefined;
  listEnd: ListEnd;
  hasNewPosts: boolean;
  showNewPosts: () => void;
  handleEndReached: () => void;
}

/** Filters the pages for display, and loads further pages while the filters hide whole pages. */
export function usePostList(
  postPages: PostPages,
  { view, listKey, isTouchedOrScrolled }: PostListOptions,
): PostList {
  const { pages, errorKind, isFetching, hasNextPage, loadNextPage } = postPages;
  const { displayedPages, isDeferred, showLatestPages } = useDeferredPages(
    pages,
    listKey,
    isTouchedOrScrolled,
  );
  const { posts, trailingEmptyPageCount } = useVisiblePosts(displayedPages, view);
  // Each requested page that turns out empty allows another run of automatic pages.
  const isAutoFillExhausted =
    trailingEmptyPageCount > 0 && trailingEmptyPageCount % (1 + MAX_AUTO_FILL_PAGE_COUNT) === 0;

  function getListEnd(): ListEnd {
    if (isFetching || (!pages && !errorKind)) return 'loading';
    if (errorKind && (hasNextPage || posts.length === 0)) return 'error';
    if (isDeferred || errorKind) return 'outdated';
    if (hasNextPage) return isAutoFillExhausted ? 'filtered' : 'loading';
    const hasOnlyHiddenPosts = posts.length === 0 && pages?.some((page) => page.posts.length > 0);
    return hasOnlyHiddenPosts && view !== 'saved' ? 'filtered' : 'complete';
  }

  const listEnd = getListEnd();
  const shouldAutoFill = listEnd === 'loading' && trailingEmptyPageCount > 0;
  useEffect(() => {
    if (shouldAutoFill) loadNextPage();
  }, [shouldAutoFill, loadNextPage]);

  return {
    posts,
    firstPage: displayedPages?.[0],
    listEnd,
    hasNewPosts: isDeferred && !isFetching && !errorKind,
    showNewPosts: showLatestPages,
    handleEndReached() {
      if (listEnd === 'loading') loadNextPage();
    },
  };
}
