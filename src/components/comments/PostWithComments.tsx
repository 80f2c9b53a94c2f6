import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../hooks/storeHooks';
import { createStyleHook } from '../../hooks/useAppTheme';
import { useSetting } from '../../hooks/useSetting';
import { useThread } from '../../hooks/useThread';
import { useThreadRows } from '../../hooks/useThreadRows';
import { useThreadScrolling } from '../../hooks/useThreadScrolling';
import { useThreadSearch } from '../../hooks/useThreadSearch';
import type { StackRoutes } from '../../navigation/routes';
import { createCommentBodyCache } from '../../services/comments/createCommentBodyCache';
import type { ThreadRow } from '../../services/comments/flattenCommentTree';
import { selectThreadVisitsById } from '../../store/historySlice';
import { commonStyles } from '../../styles/commonStyles';
import { spacing } from '../../styles/tokens';
import type { CommentSort } from '../../types/settings';
import { ConnectionNotice } from '../app/ConnectionNotice';
import { PostDetail } from '../posts/PostDetail';
import { PostScreenHeader } from '../posts/PostScreenHeader';
import { BottomInset } from '../ui/BottomInset';
import { IconButton } from '../ui/IconButton';
import { ThemedRefreshControl } from '../ui/ThemedRefreshControl';
import { CommentsHeading } from './CommentsHeading';
import { FindBar } from './FindBar';
import { PartialThreadHeader } from './PartialThreadHeader';
import { ThreadStatus } from './ThreadStatus';
import { useRenderThreadRow } from './useRenderThreadRow';

const NEXT_BUTTON_SIZE = 48;
const MIN_NEXT_BUTTON_ROW_COUNT = 6;

const getRowKey = (row: ThreadRow): string => row.key;
const getRowType = (row: ThreadRow): string => row.type;

export function PostWithComments(route: StackRoutes['Post']): ReactNode {
  const { postId, commentId, initialPost } = route;
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  // Read once, because loading the thread records a new visit.
  const [previousVisit] = useState(
    useAppSelector((state) => selectThreadVisitsById(state).get(postId)),
  );
  const [defaultSort, setDefaultSort] = useSetting('commentSort');
  // A copy, so that a later change in another thread does not reload this one.
  const [sort, setSort] = useState(defaultSort);

  const { previousVisitAt = previousVisit?.visitedAt ?? null } = route;
  const hasNewComments =
    (initialPost?.numComments ?? 0) > (previousVisit?.commentCount ?? Infinity);
  const query = useMemo(() => ({ postId, commentId, sort }), [postId, commentId, sort]);
  const threadState = useThread(query, hasNewComments);
  const { thread, isRefreshing, startRefresh } = threadState;
  const post = threadState.post ?? initialPost;
  const [getBlocks] = useState(createCommentBodyCache);
  const threadRows = useThreadRows(thread);
  const search = useThreadSearch(thread?.comments, getBlocks);
  const { listRef, scrollToNextTopLevelComment, ...collapseActions } = useThreadScrolling(
    threadRows,
    search,
  );
  const renderRow = useRenderThreadRow({
    query,
    thread,
    search,
    previousVisitAt,
    getBlocks,
    ...collapseActions,
  });
  const hasComments = threadRows.rows.length > 0;

  function changeSort(nextSort: CommentSort): void {
    setSort(nextSort);
    setDefaultSort(nextSort);
  }

  return (
    <>
      {search.input === null ? (
        <PostScreenHeader post={post}>
          {hasComments && (
            <IconButton
              icon="magnify"
              label={t('find.title')}
              onPress={() => search.setInput('')}
            />
          )}
        </PostScreenHeader>
      ) : (
        <FindBar search={search} />
      )}
      <ConnectionNotice />
      <FlashList
        ref={listRef}
        testID="comment-list"
        data={threadRows.rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
        refreshControl={<ThemedRefreshControl refreshing={isRefreshing} onRefresh={startRefresh} />}
        ListHeaderComponent={
          post && (
            <>
              {commentId ? (
                <PartialThreadHeader post={post} previousVisitAt={previousVisitAt} />
              ) : (
                <PostDetail post={post} />
              )}
              <CommentsHeading sort={sort} onSortChange={changeSort} />
            </>
          )
        }
        ListFooterComponent={
          <>
            {!hasComments && (
              <ThreadStatus threadState={threadState} isBelowPost={post !== undefined} />
            )}
            <BottomInset extraHeight={NEXT_BUTTON_SIZE + 2 * spacing.lg} />
          </>
        }
      />
      {threadRows.rows.length >= MIN_NEXT_BUTTON_ROW_COUNT && search.input === null && (
        <IconButton
          icon="chevron-double-down"
          color="onAccent"
          feedback="fade"
          label={t('comments.next')}
          onPress={scrollToNextTopLevelComment}
          style={[styles.nextButton, { bottom: bottom + spacing.lg }]}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  nextButton: {
    ...commonStyles.floating,
    position: 'absolute',
    right: spacing.lg,
    width: NEXT_BUTTON_SIZE,
    height: NEXT_BUTTON_SIZE,
    backgroundColor: colors.accent,
  },
}));
