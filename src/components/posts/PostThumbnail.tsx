import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/useAppTheme';
import { useConcealment } from '../../hooks/useConcealment';
import type { PostOpeners } from '../../hooks/usePostOpeners';
import { commonStyles, createBorder } from '../../styles/commonStyles';
import { radius } from '../../styles/tokens';
import type { IconName } from '../../types/action';
import type { Post, PostMedia } from '../../types/post';
import { PreviewImage } from '../media/PreviewImage';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface PostThumbnailProps {
  post: Post;
  openers: PostOpeners;
  onLongPress: () => void;
}

const THUMBNAIL_SIZE = 72;
const MEDIA_ICONS: Partial<Record<PostMedia['type'], IconName>> = {
  video: 'play',
  gallery: 'image-multiple-outline',
};

export function PostThumbnail({ post, openers, onLongPress }: PostThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { concealment, revealContent } = useConcealment(post);
  const icon = concealment ? 'eye-off-outline' : MEDIA_ICONS[post.media.type];
  if (post.previews.length === 0 && post.media.type === 'none') return null;

  return (
    <Touchable
      aria-label={
        concealment
          ? t(`post.reveal.${concealment}`)
          : t('post.openDomain', { domain: post.domain })
      }
      feedback="fade"
      onPress={concealment ? revealContent : openers.link}
      onLongPress={onLongPress}
      style={styles.thumbnail}
    >
      <PreviewImage
        previews={post.previews}
        width={THUMBNAIL_SIZE}
        aspectRatio={1}
        isBlurred={concealment !== null}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={16} color="onMedia" />
          </View>
        )}
      </PreviewImage>
    </Touchable>
  );
}

const useStyles = createStyleHook((theme) => ({
  thumbnail: { ...createBorder(theme, radius.md), width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  icon: {
    ...commonStyles.centred,
    width: 28,
    height: 28,
    borderRadius: radius.pill,
    backgroundColor: theme.colors.mediaScrim,
  },
}));
