import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createStyleHook } from '../../hooks/useAppTheme';
import { useContentWidth } from '../../hooks/useContentWidth';
import { usePostOpeners } from '../../hooks/usePostOpeners';
import { formatAge } from '../../localization/format';
import { commonStyles, createBorder } from '../../styles/commonStyles';
import { radius, spacing } from '../../styles/tokens';
import type { Post } from '../../types/post';
import { CommunityAvatar } from '../communities/CommunityAvatar';
import { AppText } from '../ui/AppText';
import { ListRow, NavigationRow } from '../ui/ListRow';
import { PillButton } from '../ui/PillButton';
import { PostAttachment } from './PostAttachment';
import { PostStatistics } from './PostStatistics';
import { PostTags } from './PostTags';
import { SelfText } from './SelfText';
import { usePostReadingActions } from './usePostReadingActions';

export const PostDetail = memo(function PostDetail({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pushScreen } = useAppNavigation();
  const openers = usePostOpeners(post);
  const readingActions = usePostReadingActions(post);
  const width = useContentWidth() - 2 * spacing.lg;
  const source = post.crosspostSource;
  const attachment = <PostAttachment post={post} width={width} openers={openers} />;

  return (
    <>
      <ListRow
        aria-label={t('post.openCommunity', { name: post.community })}
        leading={<CommunityAvatar name={post.community} iconUrl={post.communityIconUrl} />}
        label={post.community}
        description={`${post.author} · ${formatAge(t, post.createdUtc)}`}
        onPress={() => pushScreen('Community', { name: post.community })}
      />
      <View style={styles.body}>
        <AppText role="heading" variant="detailTitle">
          {post.title}
        </AppText>
        {source && (
          <NavigationRow
            icon="shuffle-variant"
            label={t('post.crosspostedFrom', { name: source.community })}
            description={source.title}
            onPress={() => pushScreen('Post', { postId: source.postId })}
            style={styles.card}
          />
        )}
        {!post.isSelf && attachment}
        {post.isRemoved ? (
          <ListRow
            icon="delete-outline"
            label={t('post.removed')}
            description={t('post.removedMessage')}
            style={styles.card}
          />
        ) : (
          <SelfText post={post} />
        )}
        {post.isSelf && attachment}
        <PostStatistics post={post}>
          <PostTags post={post} />
        </PostStatistics>
        {readingActions.length > 0 && (
          <View style={styles.actions}>
            {readingActions.map((action) => (
              <PillButton key={action.label} variant="outlined" size="small" {...action} />
            ))}
          </View>
        )}
      </View>
    </>
  );
});

const useStyles = createStyleHook((theme) => ({
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  card: { ...createBorder(theme, radius.md), paddingHorizontal: spacing.md },
  actions: { ...commonStyles.wrappingRow, rowGap: 0, marginTop: -spacing.xs },
}));
