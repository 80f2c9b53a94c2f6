import { useState } from 'react';
import type { PostPage } from '../services/feed/fetchPostPage';

interface DeferredPages {
  displayedPages: PostPage[] | undefined;
  /** True while newer pages are held back. */
  isDeferred: boolean;
  showLatestPages: () => void;
}

/**
 * Holds back a replacement of the first page while `isTouchedOrScrolled` is true, so that a
 * response never moves the visible rows. Appended pages and a new `listKey` apply at once.
 */
export function useDeferredPages(
  pages: PostPage[] | undefined,
  listKey: string,
  isTouchedOrScrolled: boolean,
): DeferredPages {
  const [displayed, setDisplayed] = useState({ listKey, pages });
  const showLatestPages = (): void => setDisplayed({ listKey, pages });

  const isSameList = displayed.listKey === listKey;
  const isReplacement = displayed.pages !== undefined && displayed.pages[0] !== pages?.[0];
  const isDeferred = isTouchedOrScrolled && isSameList && isReplacement;
  if (!isDeferred && (!isSameList || displayed.pages !== pages)) showLatestPages();

  return { displayedPages: isDeferred ? displayed.pages : pages, isDeferred, showLatestPages };
}
