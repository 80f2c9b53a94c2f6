import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/useAppTheme';
import type { Concealment } from '../../hooks/useConcealment';
import { formatDuration } from '../../localization/format';
import { commonStyles, createBorder } from '../../styles/commonStyles';
import { radius, spacing } from '../../styles/tokens';
import type { MediaItem } from '../../types/post';
import { getAspectRatio } from '../../utils/images';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { ConcealmentBadge } from './ConcealmentBadge';
import { PreviewImage } from './PreviewImage';

interface MediaPreviewProps {
  items: MediaItem[];
  width: number;
  concealment: Concealment | null;
  onPress: () => void;
  onLongPress?: () => void;
}

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 16 / 9;

function MediaBadge({ item, itemCount }: { item: MediaItem; itemCount: number }): ReactNode {
  const { t } = useTranslation();
  if (itemCount > 1)
    return <Badge color="onMedia" icon="image-multiple-outline" label={String(itemCount)} />;
  if (item.type === 'animation') return <Badge color="onMedia" label={t('media.gif')} />;
  return item.durationSeconds ? (
    <Badge color="onMedia" label={formatDuration(item.durationSeconds)} />
  ) : null;
}

/** The still preview of an image, gallery or video, with its space reserved before it loads. */
export function MediaPreview({
  items,
  width,
  concealment,
  ...pressHandlers
}: MediaPreviewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [item] = items;
  if (!item) return null;

  const aspectRatio = Math.min(Math.max(getAspectRatio(item), MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  const label = concealment
    ? t(`post.reveal.${concealment}`)
    : t(`media.open.${items.length > 1 ? 'gallery' : item.type}`);
  const playIcon = item.type === 'video' && (
    <View style={styles.playIcon}>
      <Icon name="play" size={32} color="onMedia" />
    </View>
  );

  return (
    <Touchable {...pressHandlers} aria-label={label} feedback="fade" style={styles.frame}>
      <PreviewImage
        previews={item.previews}
        width={width}
        aspectRatio={aspectRatio}
        isBlurred={concealment !== null}
      >
        {concealment ? <ConcealmentBadge concealment={concealment} /> : playIcon}
      </PreviewImage>
      <View style={styles.corner}>
        <MediaBadge item={item} itemCount={items.length} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((theme) => ({
  frame: createBorder(theme, radius.lg),
  corner: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  playIcon: {
    ...commonStyles.centred,
    width: 56,
    height: 56,
    borderRadius: radius.pill,
    backgroundColor: theme.colors.mediaScrim,
  },
}));
