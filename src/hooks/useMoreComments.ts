import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../contexts/ToastContext';
import type { ThreadQuery } from '../services/forum/createForumClient';
import { loadMoreComments } from '../store/forumThunks';
import { createQueryError } from '../store/queryError';
import { useAppDispatch } from './storeHooks';

interface MoreComments {
  loadingParentIds: string[];
  loadReplies: (parentId: string, moreIds: string[]) => void;
}

export function useMoreComments(query: ThreadQuery): MoreComments {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [loadingParentIds, setLoadingParentIds] = useState<string[]>([]);

  const loadReplies = useCallback(
    (parentId: string, moreIds: string[]) => {
      setLoadingParentIds((ids) => [...ids, parentId]);
      void dispatch(loadMoreComments(query, parentId, moreIds))
        .catch((error: unknown) => showToast(t(`errors.${createQueryError(error).kind}.title`)))
        .finally(() => setLoadingParentIds((ids) => ids.filter((id) => id !== parentId)));
    },
    [dispatch, query, showToast, t],
  );
  return { loadingParentIds, loadReplies };
}
