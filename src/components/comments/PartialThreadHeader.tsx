import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { commonStyles } from '../../styles/commonStyles';
import { spacing } from '../../styles/tokens';
import type { Post } from '../../types/post';
import { PostByline } from '../posts/PostByline';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

/** Replaces the post above a thread rooted at one comment, so that the comment is in view. */
export function PartialThreadHeader({
  post,
  previousVisitAt,
}: {
  post: Post;
  previousVisitAt: number | null;
}): ReactNode {
  const { t } = useTranslation();
  const { pushScreen } = useAppNavigation();
  return (
    <>
      <Notice
        icon="source-branch"
        message={t('comments.partialThread')}
        action={{
          label: t('comments.viewAll'),
          onPress: () =>
            pushScreen('Post', { postId: post.id, initialPost: post, previousVisitAt }),
        }}
      />
      <View style={[commonStyles.paddedColumn, { gap: spacing.xs }]}>
        <View style={commonStyles.row}>
          <PostByline post={post} showsCommunity />
        </View>
        <AppText role="heading" variant="postTitle">
          {post.title}
        </AppText>
      </View>
    </>
  );
}
