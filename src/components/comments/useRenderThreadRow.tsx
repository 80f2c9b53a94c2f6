import type { ListRenderItem } from '@shopify/flash-list';
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useSheet } from '../../contexts/SheetContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMoreComments } from '../../hooks/useMoreComments';
import type { ThreadSearch } from '../../hooks/useThreadSearch';
import type { ThreadRow } from '../../services/comments/flattenCommentTree';
import type { ThreadQuery } from '../../services/forum/createForumClient';
import type { Thread } from '../../types/comment';
import { CommentMenu } from './CommentMenu';
import { CommentRow, type CommentRowActions } from './CommentRow';
import { ThreadLinkRow } from './ThreadLinkRow';

interface ThreadRowOptions extends Omit<CommentRowActions, 'openMenu'> {
  query: ThreadQuery;
  thread: Thread | undefined;
  search: ThreadSearch;
  previousVisitAt: number | null;
}

export function useRenderThreadRow({
  query,
  thread,
  search,
  previousVisitAt,
  getBlocks,
  setCommentCollapsed,
  collapseBranch,
}: ThreadRowOptions): ListRenderItem<ThreadRow> {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { openSheet } = useSheet();
  const { pushScreen } = useAppNavigation();
  const { loadingParentIds, loadReplies } = useMoreComments(query);

  const actions = useMemo<CommentRowActions>(
    () => ({
      getBlocks,
      setCommentCollapsed,
      collapseBranch,
      openMenu(comment) {
        haptics.triggerImpact();
        if (thread)
          openSheet(<CommentMenu thread={thread} comment={comment} blocks={getBlocks(comment)} />);
      },
    }),
    [getBlocks, setCommentCollapsed, collapseBranch, haptics, openSheet, thread],
  );

  return function renderThreadRow({ item: row }) {
    if (!thread) return null;
    switch (row.type) {
      case 'comment':
        return (
          <CommentRow
            post={thread.post}
            comment={row.comment}
            isCollapsed={row.isCollapsed}
            isMuted={row.isMuted}
            isNew={
              !row.isMuted &&
              secondsToMilliseconds(row.comment.createdUtc) > (previousVisitAt ?? Infinity)
            }
            searchText={search.searchText}
            activeOccurrenceIndex={
              search.activeMatch?.commentId === row.comment.id
                ? search.activeMatch.occurrenceIndex
                : null
            }
            actions={actions}
          />
        );
      case 'more':
        return (
          <ThreadLinkRow
            depth={row.depth}
            icon="chevron-down"
            label={t(row.depth === 0 ? 'comments.moreComments' : 'comments.moreReplies', {
              count: row.moreCount,
            })}
            isLoading={loadingParentIds.includes(row.parentId)}
            onPress={() => loadReplies(row.parentId, row.moreIds)}
          />
        );
      case 'continuation':
        return (
          <ThreadLinkRow
            depth={row.depth}
            icon="arrow-right"
            label={t('comments.continueThread')}
            onPress={() =>
              pushScreen('Post', {
                postId: query.postId,
                commentId: row.commentId,
                initialPost: thread.post,
                previousVisitAt,
              })
            }
          />
        );
    }
  };
}
