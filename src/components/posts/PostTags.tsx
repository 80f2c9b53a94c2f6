import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { commonStyles } from '../../styles/commonStyles';
import type { Post } from '../../types/post';
import { Badge } from '../ui/Badge';

export function PostTags({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  if (!post.isPinned && !post.nsfw && !post.spoiler && !post.flair) return null;
  return (
    <View style={[commonStyles.tightRow, commonStyles.shrink]}>
      {post.isPinned && <Badge icon="pin" label={t('post.pinned')} color="success" />}
      {post.nsfw && <Badge label={t('post.nsfw')} color="danger" />}
      {post.spoiler && <Badge label={t('post.spoiler')} color="warning" />}
      {post.flair !== null && <Badge label={post.flair} />}
    </View>
  );
}
