import { useMemo, useState } from 'react';
import type { GetCommentBlocks } from '../services/comments/createCommentBodyCache';
import { findInThread, type ThreadMatch } from '../services/comments/findInThread';
import { selectMutedAuthors } from '../store/mutes';
import type { Comment } from '../types/comment';
import { useAppSelector } from './storeHooks';
import { useDebouncedSearchText } from './useDebouncedSearchText';

export interface ThreadSearch {
  /** Null while the find bar is closed. */
  input: string | null;
  setInput: (input: string | null) => void;
  searchText: string;
  matchCount: number;
  activeIndex: number;
  activeMatch: ThreadMatch | undefined;
  /** Increases with each move, also when the only match stays active. */
  moveCount: number;
  /** Moves by `step` matches, wrapping at both ends. */
  moveActiveMatch: (step: 1 | -1) => void;
}

export function useThreadSearch(
  comments: Comment[] | undefined,
  getBlocks: GetCommentBlocks,
): ThreadSearch {
  const mutedAuthors = useAppSelector(selectMutedAuthors);
  const [input, setInput] = useState<string | null>(null);
  const [selection, setSelection] = useState({ searchText: '', index: 0, moveCount: 0 });
  const searchText = useDebouncedSearchText(input ?? '');

  const matches = useMemo(
    () => findInThread(comments ?? [], searchText, getBlocks, mutedAuthors),
    [comments, searchText, getBlocks, mutedAuthors],
  );
  const matchCount = matches.length;
  const isSelectionValid = selection.searchText === searchText && selection.index < matchCount;
  const activeIndex = isSelectionValid ? selection.index : 0;

  return {
    input,
    setInput,
    searchText,
    matchCount,
    activeIndex,
    activeMatch: matches[activeIndex],
    moveCount: selection.moveCount,
    moveActiveMatch(step) {
      if (matchCount > 0)
        setSelection({
          searchText,
          index: (activeIndex + step + matchCount) % matchCount,
          moveCount: selection.moveCount + 1,
        });
    },
  };
}
