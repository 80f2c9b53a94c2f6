import { useState } from 'react';
import type { ThreadQuery } from '../services/forum/createForumClient';
import { loadMoreComments } from '../store/forumThunks';
import { createQueryError } from '../store/queryError';
import { useAppDispatch } from './storeHooks';
import { useShowErrorToast } from './useShowErrorToast';

interface MoreComments {
  loadingParentIds: string[];
  loadReplies: (parentId: string, moreIds: string[]) => void;
}

export function useMoreComments(query: ThreadQuery): MoreComments {
  const dispatch = useAppDispatch();
  const showErrorToast = useShowErrorToast('post');
  const [loadingParentIds, setLoadingParentIds] = useState<string[]>([]);

  function loadReplies(parentId: string, moreIds: string[]): void {
    setLoadingParentIds((ids) => [...ids, parentId]);
    void dispatch(loadMoreComments(query, parentId, moreIds))
      .catch((error: unknown) => showErrorToast(createQueryError(error).kind))
      .finally(() => setLoadingParentIds((ids) => ids.filter((id) => id !== parentId)));
  }
  return { loadingParentIds, loadReplies };
}
