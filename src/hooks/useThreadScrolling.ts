import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { ThreadRow } from '../services/comments/flattenCommentTree';
import type { ThreadRows } from './useThreadRows';
import type { ThreadSearch } from './useThreadSearch';

export interface CollapseActions {
  setCommentCollapsed: (commentId: string, isCollapsed: boolean) => void;
  /** Collapses the top-level comment above `commentId`. */
  collapseBranch: (commentId: string) => void;
}

interface ThreadScrolling extends CollapseActions {
  listRef: RefObject<FlashListRef<ThreadRow> | null>;
  scrollToNextTopLevelComment: () => void;
}

const OFFSET_TOLERANCE = 4;

/** Returns the distance from the top of the viewport to the top of the row at `index`. */
function getViewportOffset(list: FlashListRef<ThreadRow> | null, index: number): number {
  if (!list) return 0;
  const rowOffset = list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);
  return rowOffset - list.getAbsoluteLastScrollOffset();
}

/** Keeps collapsed comments and the active match in view. The collapse actions are stable. */
export function useThreadScrolling(
  { rows, setCollapsed }: ThreadRows,
  { activeMatch, moveCount }: ThreadSearch,
): ThreadScrolling {
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const rowsRef = useRef(rows);
  const pendingRowKeyRef = useRef<string>(undefined);
  // A string, so that an equal match in a changed thread does not scroll again.
  const matchPath = activeMatch?.pathIds.join('/');

  useEffect(() => {
    if (!matchPath) return;
    const pathIds = matchPath.split('/');
    pendingRowKeyRef.current = pathIds.at(-1);
    setCollapsed(pathIds, false);
  }, [matchPath, moveCount, setCollapsed]);

  useEffect(() => {
    rowsRef.current = rows;
    const index = rows.findIndex((row) => row.key === pendingRowKeyRef.current);
    if (index === -1) return;
    pendingRowKeyRef.current = undefined;
    void listRef.current?.scrollToIndex({ index });
  }, [rows]);

  const setCommentCollapsed = useCallback(
    (commentId: string, isCollapsed: boolean) => {
      const index = rowsRef.current.findIndex((row) => row.key === commentId);
      const startsAboveViewport = getViewportOffset(listRef.current, index) < -OFFSET_TOLERANCE;
      if (isCollapsed && startsAboveViewport) pendingRowKeyRef.current = commentId;
      setCollapsed([commentId], isCollapsed);
    },
    [setCollapsed],
  );

  const collapseBranch = useCallback(
    (commentId: string) => {
      const index = rowsRef.current.findIndex((row) => row.key === commentId);
      const topLevelRow = rowsRef.current.slice(0, index + 1).findLast((row) => row.depth === 0);
      if (topLevelRow) setCommentCollapsed(topLevelRow.key, true);
    },
    [setCommentCollapsed],
  );

  function scrollToNextTopLevelComment(): void {
    const list = listRef.current;
    const index = rows.findIndex(
      (row, rowIndex) => row.depth === 0 && getViewportOffset(list, rowIndex) > OFFSET_TOLERANCE,
    );
    if (index === -1) list?.scrollToEnd({ animated: true });
    else void list?.scrollToIndex({ index, animated: true });
  }

  return { listRef, setCommentCollapsed, collapseBranch, scrollToNextTopLevelComment };
}
