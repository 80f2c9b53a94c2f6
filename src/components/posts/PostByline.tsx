import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatAge } from '../../localization/format';
import { commonStyles } from '../../styles/commonStyles';
import type { Post } from '../../types/post';
import { AppText } from '../ui/AppText';

/** One line of community, author and age. The author is last in its text, so it truncates first. */
export function PostByline({
  post,
  showsCommunity,
}: {
  post: Post;
  showsCommunity: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.byline}>
      <AppText
        variant="metadata"
        color="secondaryText"
        numberOfLines={1}
        style={commonStyles.shrink}
      >
        <AppText variant="metadataName">{showsCommunity ? post.community : post.author}</AppText>
        {showsCommunity && ` · ${post.author}`}
      </AppText>
      <AppText
        variant="metadata"
        color="secondaryText"
      >{`· ${formatAge(t, post.createdUtc)}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ byline: { ...commonStyles.tightRow, flex: 1 } });
