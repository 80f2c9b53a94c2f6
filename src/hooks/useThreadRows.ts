import { useCallback, useMemo, useState } from 'react';
import { flattenCommentTree, type ThreadRow } from '../services/comments/flattenCommentTree';
import { selectMutedAuthors } from '../store/mutes';
import type { Thread } from '../types/comment';
import { useAppSelector } from './storeHooks';

export interface ThreadRows {
  rows: ThreadRow[];
  setCollapsed: (commentIds: string[], isCollapsed: boolean) => void;
}

export function useThreadRows(thread: Thread | undefined): ThreadRows {
  const mutedAuthors = useAppSelector(selectMutedAuthors);
  const [collapsedById, setCollapsedById] = useState<ReadonlyMap<string, boolean>>(new Map());

  const rows = useMemo(
    () => (thread ? flattenCommentTree(thread, collapsedById, mutedAuthors) : []),
    [thread, collapsedById, mutedAuthors],
  );
  const setCollapsed = useCallback((commentIds: string[], isCollapsed: boolean) => {
    const entries = commentIds.map((id) => [id, isCollapsed] as const);
    setCollapsedById((previous) => new Map([...previous, ...entries]));
  }, []);
  return { rows, setCollapsed };
}
