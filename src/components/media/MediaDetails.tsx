import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSystemActions } from '../../hooks/useSystemActions';
import { getPostUrl } from '../../services/forum/shareUrls';
import { commonStyles } from '../../styles/commonStyles';
import { MAX_BAR_FONT_SCALE, radius, spacing } from '../../styles/tokens';
import type { Action } from '../../types/action';
import type { MediaItem, Post } from '../../types/post';
import { PostStatistics } from '../posts/PostStatistics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface MediaDetailsProps {
  item: MediaItem;
  post: Post | undefined;
  onOpenPost: (post: Post) => void;
}

function LabelledAction({
  icon,
  label,
  ...touchableProps
}: Action & { disabled?: boolean }): ReactNode {
  return (
    <Touchable {...touchableProps} aria-label={label} style={styles.action}>
      <Icon name={icon} size={24} color="onMedia" />
      <AppText
        variant="label"
        color="onMedia"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={commonStyles.centredText}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function MediaDetails({ item, post, onOpenPost }: MediaDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { shareUrl, saveImage } = useSystemActions();
  const [isSaving, setIsSaving] = useState(false);

  function handleSave(): void {
    setIsSaving(true);
    void saveImage(item.url).then(() => setIsSaving(false));
  }

  return (
    <>
      {item.caption !== undefined && (
        <AppText color="onMediaSecondary" numberOfLines={3}>
          {item.caption}
        </AppText>
      )}
      {post && (
        <>
          <AppText variant="postTitle" color="onMedia" numberOfLines={2}>
            {post.title}
          </AppText>
          <View style={styles.statistics}>
            <AppText variant="metadataName" color="onMedia">
              {post.community}
            </AppText>
            <PostStatistics post={post} color="onMediaSecondary" />
          </View>
        </>
      )}
      <View style={styles.actions}>
        {post && (
          <LabelledAction
            icon="post-outline"
            label={t('post.openPost')}
            onPress={() => onOpenPost(post)}
          />
        )}
        <LabelledAction
          icon="export-variant"
          label={t('common.share')}
          onPress={() => shareUrl(post ? getPostUrl(post) : item.url)}
        />
        {item.type !== 'video' && (
          <LabelledAction
            icon="tray-arrow-down"
            label={t('media.saveImage')}
            disabled={isSaving}
            onPress={handleSave}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  statistics: { ...commonStyles.wrappingRow, columnGap: 14, rowGap: 0 },
  actions: { flexDirection: 'row', marginTop: spacing.xs },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
});
