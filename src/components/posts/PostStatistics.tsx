import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCommentCounts } from '../../hooks/useCommentCounts';
import { formatCount } from '../../localization/format';
import { commonStyles } from '../../styles/commonStyles';
import type { ColorName } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import type { IconName } from '../../types/action';
import type { Post } from '../../types/post';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface StatisticProps {
  icon: IconName;
  count: number;
  label: string;
  color: ColorName;
  children?: ReactNode;
}

interface PostStatisticsProps {
  post: Post;
  color?: ColorName;
  children?: ReactNode;
}

function Statistic({ icon, count, label, color, children }: StatisticProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible aria-label={label} style={commonStyles.tightRow}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="metadata" color={color}>
        {formatCount(t, count)}
      </AppText>
      {children}
    </View>
  );
}

/** The score and comment count, followed by `children`. */
export function PostStatistics({
  post,
  color = 'secondaryText',
  children,
}: PostStatisticsProps): ReactNode {
  const { t } = useTranslation();
  const comments = useCommentCounts(post);
  return (
    <View style={styles.statistics}>
      <Statistic
        icon="trending-up"
        count={post.score}
        label={t('post.score', { count: post.score })}
        color={color}
      />
      {comments && (
        <Statistic
          icon="comment-outline"
          count={comments.totalCount}
          label={t('post.commentCount', { count: comments.totalCount })}
          color={color}
        >
          {comments.newCount > 0 && (
            <AppText
              variant="metadataName"
              color="accent"
            >{`+${formatCount(t, comments.newCount)}`}</AppText>
          )}
        </Statistic>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  statistics: {
    ...commonStyles.wrappingRow,
    alignContent: 'center',
    columnGap: 14,
    rowGap: spacing.xs,
    minHeight: 22,
  },
});
