import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConcealment } from '../../hooks/useConcealment';
import { useContentWidth } from '../../hooks/useContentWidth';
import type { PostOpeners } from '../../hooks/usePostOpeners';
import { useSetting } from '../../hooks/useSetting';
import { getPostExcerpt } from '../../services/richText/getPostExcerpt';
import { commonStyles } from '../../styles/commonStyles';
import { spacing } from '../../styles/tokens';
import type { Post } from '../../types/post';
import { AVATAR_SIZE, CommunityAvatar } from '../communities/CommunityAvatar';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { DomainLabel } from './DomainLabel';
import { MediaSourceLabel } from './MediaSourceLabel';
import { PostAttachment } from './PostAttachment';
import { PostByline } from './PostByline';
import { PostStatistics } from './PostStatistics';
import { PostTags } from './PostTags';
import { PostThumbnail } from './PostThumbnail';

interface PostRowContentProps {
  post: Post;
  isVisited: boolean;
  openers: PostOpeners;
  /** Absent in a list of one community, whose rows lead with the author. */
  onOpenCommunity?: () => void;
  onOpenMenu: () => void;
}

const AVATAR_GAP = 10;

function PostTitle({ post, isVisited }: PostRowContentProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="postTitle" color={isVisited ? 'secondaryText' : 'text'}>
        {post.title}
      </AppText>
      {post.crosspostSource && (
        <View style={commonStyles.tightRow}>
          <Icon name="shuffle-variant" size={16} />
          <AppText
            variant="metadata"
            color="secondaryText"
            numberOfLines={1}
            style={commonStyles.fill}
          >
            {t('post.crosspostedFrom', { name: post.crosspostSource.community })}
          </AppText>
        </View>
      )}
    </>
  );
}

function CardBody(props: PostRowContentProps): ReactNode {
  const { post, openers, onOpenMenu } = props;
  const width = useContentWidth() - 2 * spacing.lg - AVATAR_SIZE - AVATAR_GAP;
  const { concealment } = useConcealment(post);
  const excerpt = post.isSelf && !concealment ? getPostExcerpt(post) : '';
  return (
    <View style={styles.cardBody}>
      <View style={styles.text}>
        <PostTitle {...props} />
        {excerpt !== '' && (
          <AppText color="secondaryText" numberOfLines={3}>
            {excerpt}
          </AppText>
        )}
      </View>
      <PostAttachment post={post} width={width} openers={openers} onLongPress={onOpenMenu} />
      <PostStatistics post={post}>
        <PostTags post={post} />
      </PostStatistics>
    </View>
  );
}

function CompactBody(props: PostRowContentProps): ReactNode {
  const { post, openers, onOpenMenu } = props;
  return (
    <View style={styles.compactBody}>
      <View style={[commonStyles.fill, styles.text]}>
        <PostTitle {...props} />
        {!post.isSelf && post.media.type === 'none' && <DomainLabel domain={post.domain} />}
        <MediaSourceLabel post={post} />
        <PostStatistics post={post}>
          <PostTags post={post} />
        </PostStatistics>
      </View>
      <PostThumbnail post={post} openers={openers} onLongPress={onOpenMenu} />
    </View>
  );
}

/** The content of a post row in the reader's layout. */
export function PostRowContent(props: PostRowContentProps): ReactNode {
  const { post, onOpenCommunity, onOpenMenu } = props;
  const { t } = useTranslation();
  const [layout] = useSetting('postLayout');
  const avatar = onOpenCommunity ? (
    <Touchable
      aria-label={t('post.openCommunity', { name: post.community })}
      feedback="fade"
      hitSlop={spacing.xs}
      onPress={onOpenCommunity}
    >
      <CommunityAvatar name={post.community} iconUrl={post.communityIconUrl} />
    </Touchable>
  ) : (
    <CommunityAvatar name={post.author} />
  );

  return (
    <View style={styles.content}>
      {layout === 'card' && avatar}
      <View style={commonStyles.fill}>
        <View style={styles.byline}>
          <PostByline post={post} showsCommunity={onOpenCommunity !== undefined} />
        </View>
        {layout === 'card' ? <CardBody {...props} /> : <CompactBody {...props} />}
      </View>
      <IconButton
        icon="dots-horizontal"
        iconSize={20}
        color="secondaryText"
        label={t('post.options')}
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: AVATAR_GAP,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  byline: { flexDirection: 'row', paddingRight: spacing.section, paddingBottom: 3 },
  menuButton: { position: 'absolute', top: 0, right: spacing.xs },
  text: { gap: spacing.xs },
  cardBody: { gap: spacing.sm },
  compactBody: { flexDirection: 'row', gap: spacing.md, paddingTop: 2 },
});
