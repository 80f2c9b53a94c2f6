import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useContentWidth } from '../../hooks/useContentWidth';
import { spacing } from '../../styles/tokens';
import type { MediaItem } from '../../types/post';
import { MediaPreview } from '../media/MediaPreview';
import { AppText } from '../ui/AppText';
import { useRichTextContext } from './RichTextContext';

const MIN_MEDIA_WIDTH = 160;

export function MediaBlock({
  item,
  spoilerId,
}: {
  item: MediaItem;
  spoilerId?: number;
}): ReactNode {
  const contentWidth = useContentWidth();
  const { isSpoilerConcealed, revealSpoilers, mediaConcealment, openMedia } = useRichTextContext();
  const isSpoiler = isSpoilerConcealed(spoilerId);
  const maxWidth = Math.min(Math.max(item.width || contentWidth, MIN_MEDIA_WIDTH), contentWidth);
  // Inline media is on Reddit's hosts, so an image without previews can be its own preview.
  const previews = item.previews.length === 0 && item.type !== 'video' ? [item] : item.previews;

  return (
    <View style={{ maxWidth, gap: spacing.xs }}>
      <MediaPreview
        items={[{ ...item, previews }]}
        width={maxWidth}
        concealment={isSpoiler ? 'spoiler' : mediaConcealment}
        onPress={() => (isSpoiler ? revealSpoilers([spoilerId]) : openMedia(item))}
      />
      {item.caption !== undefined && !isSpoiler && (
        <AppText variant="metadata" color="secondaryText">
          {item.caption}
        </AppText>
      )}
    </View>
  );
}
