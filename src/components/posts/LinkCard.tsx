import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStyleHook } from '../../hooks/useAppTheme';
import { useConcealment } from '../../hooks/useConcealment';
import { createBorder } from '../../styles/commonStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../styles/tokens';
import type { Post } from '../../types/post';
import { ConcealmentBadge } from '../media/ConcealmentBadge';
import { PreviewImage } from '../media/PreviewImage';
import { Touchable } from '../ui/Touchable';
import { DomainLabel } from './DomainLabel';

interface LinkCardProps {
  post: Post;
  width: number;
  onPress: () => void;
  onLongPress?: () => void;
}

const PREVIEW_ASPECT_RATIO = 1.91;
/** A smaller thumbnail looks blurred at the width of the card. */
const MIN_PREVIEW_WIDTH = 200;

export function LinkCard({ post, width, onPress, onLongPress }: LinkCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { concealment, revealContent } = useConcealment(post);
  const hasPreview = post.previews.some((preview) => preview.width >= MIN_PREVIEW_WIDTH);
  const isConcealed = hasPreview && concealment !== null;

  // The link lies under the badge and does not contain it, so a screen reader can reach both.
  return (
    <View style={styles.card}>
      {hasPreview && (
        <PreviewImage
          previews={post.previews}
          width={width}
          aspectRatio={PREVIEW_ASPECT_RATIO}
          isBlurred={isConcealed}
        >
          {isConcealed && <ConcealmentBadge concealment={concealment} />}
        </PreviewImage>
      )}
      <Touchable
        role="link"
        aria-label={
          isConcealed
            ? t(`post.reveal.${concealment}`)
            : t('post.openDomain', { domain: post.domain })
        }
        onPress={isConcealed ? revealContent : onPress}
        onLongPress={onLongPress}
        style={StyleSheet.absoluteFill}
      />
      <DomainLabel domain={post.domain} style={styles.strip} />
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  card: createBorder(theme, radius.md),
  strip: {
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
}));
