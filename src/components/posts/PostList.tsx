import { useScrollToTop } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListActivity } from '../../hooks/useListActivity';
import { usePostList } from '../../hooks/usePostList';
import type { PostPages } from '../../hooks/usePostPages';
import { commonStyles } from '../../styles/commonStyles';
import { radius, spacing } from '../../styles/tokens';
import type { Post } from '../../types/post';
import type { ListView } from '../../types/settings';
import { memoiseByObject } from '../../utils/memoiseByObject';
import { ConnectionNotice } from '../app/ConnectionNotice';
import { BottomInset } from '../ui/BottomInset';
import { PillButton } from '../ui/PillButton';
import { ThemedRefreshControl } from '../ui/ThemedRefreshControl';
import { PostListEnd } from './PostListEnd';
import { PostListNotice } from './PostListNotice';
import { PostRow } from './PostRow';
import { RemovedPostRow } from './RemovedPostRow';

interface PostListProps {
  postPages: PostPages;
  view: ListView;
  /** Changes when the reader asks for another list, such as another sort. */
  listKey: string;
  header?: ReactElement;
  emptyState: ReactNode;
}

const getPageId = memoiseByObject(() => nanoid());
/** Rows of one type have the same structure, which makes recycling them cheap. */
const getPostType = (post: Post): string => (post.isSelf ? 'text' : post.media.type);

export function PostList({
  postPages,
  view,
  listKey,
  header,
  emptyState,
}: PostListProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Post>>(null);
  const { isTouchedOrScrolled, listHandlers } = useListActivity();
  const { posts, firstPage, listEnd, hasNewPosts, showNewPosts, handleEndReached } = usePostList(
    postPages,
    { view, listKey, isTouchedOrScrolled },
  );
  const isListEmpty = posts.length === 0;

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [firstPage]);

  // The list keeps its position at a row with a known key. A new first page must start at the top.
  const keyPrefix = firstPage ? getPageId(firstPage) : '';
  const getPostKey = useCallback((post: Post) => keyPrefix + post.id, [keyPrefix]);

  const renderPost = useCallback<ListRenderItem<Post>>(
    ({ item: post }) =>
      view === 'saved' && post.isRemoved ? (
        <RemovedPostRow postId={post.id} />
      ) : (
        <PostRow post={post} view={view} />
      ),
    [view],
  );

  return (
    <>
      <ConnectionNotice>
        <PostListNotice postPages={postPages} hasPosts={!isListEmpty} />
      </ConnectionNotice>
      <View style={commonStyles.fill}>
        <FlashList
          ref={listRef}
          testID="post-list"
          data={posts}
          renderItem={renderPost}
          keyExtractor={getPostKey}
          getItemType={getPostType}
          {...listHandlers}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          onEndReached={handleEndReached}
          onEndReachedThreshold={1.5}
          refreshControl={
            <ThemedRefreshControl
              refreshing={postPages.isRefreshing}
              onRefresh={postPages.startRefresh}
            />
          }
          ListHeaderComponent={header}
          ListFooterComponent={
            <>
              <PostListEnd
                listEnd={listEnd}
                postPages={postPages}
                isListEmpty={isListEmpty}
                emptyState={emptyState}
                placement={isListEmpty && !header ? 'screen' : 'inline'}
              />
              {view !== 'feed' && <BottomInset />}
            </>
          }
        />
        {hasNewPosts && (
          <PillButton
            icon="arrow-up"
            label={t('feed.newPosts')}
            onPress={showNewPosts}
            style={styles.newPostsButton}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  newPostsButton: {
    ...commonStyles.floating,
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    borderRadius: radius.pill,
  },
});
