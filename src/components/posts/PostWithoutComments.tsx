import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useRetryOnReconnect } from '../../hooks/useRetryOnReconnect';
import type { StackRoutes } from '../../navigation/routes';
import { useGetPostsByIdQuery } from '../../store/forumApi';
import { getErrorKind } from '../../store/queryError';
import { ForumErrorMessage } from '../app/ForumErrorMessage';
import { ConnectionNotice } from '../app/ConnectionNotice';
import { BottomInset } from '../ui/BottomInset';
import { TextSkeleton } from '../ui/TextSkeleton';
import { PostDetail } from './PostDetail';
import { PostScreenHeader } from './PostScreenHeader';

/** The post screen in antisocial mode, which never requests the thread. */
export function PostWithoutComments({ postId, initialPost }: StackRoutes['Post']): ReactNode {
  const { data, error, isFetching, refetch } = useGetPostsByIdQuery(
    initialPost ? skipToken : [postId],
  );
  const post = initialPost ?? data?.[0];
  useRetryOnReconnect(error, refetch);

  return (
    <>
      <PostScreenHeader post={post} />
      <ConnectionNotice />
      <ScrollView>
        {post && <PostDetail post={post} />}
        {!post && isFetching && <TextSkeleton paragraphCount={3} />}
        {!post && !isFetching && (
          <ForumErrorMessage
            subject="post"
            kind={getErrorKind(error) ?? 'unavailable'}
            onRetry={() => void refetch()}
          />
        )}
        <BottomInset />
      </ScrollView>
    </>
  );
}
