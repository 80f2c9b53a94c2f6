import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { ListEnd } from '../../hooks/usePostList';
import type { PostPages } from '../../hooks/usePostPages';
import { commonStyles } from '../../styles/commonStyles';
import { spacing } from '../../styles/tokens';
import { omitAbsent } from '../../utils/array';
import { ForumErrorMessage } from '../app/ForumErrorMessage';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { StatusMessage, type MessagePlacement } from '../ui/StatusMessage';
import { PostListSkeleton } from './PostListSkeleton';

interface PostListEndProps {
  listEnd: ListEnd;
  postPages: PostPages;
  isListEmpty: boolean;
  emptyState: ReactNode;
  placement: MessagePlacement;
}

/** The footer of a list of posts, or its whole content when it has no visible post. */
export function PostListEnd({
  listEnd,
  postPages,
  isListEmpty,
  emptyState,
  placement,
}: PostListEndProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { pushScreen } = useAppNavigation();

  switch (listEnd) {
    case 'loading':
      if (isListEmpty) return <PostListSkeleton />;
      return (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.secondaryText}
          style={styles.footer}
        />
      );
    case 'error':
      return (
        <ForumErrorMessage
          kind={postPages.errorKind ?? 'serverError'}
          onRetry={postPages.hasNextPage ? postPages.loadNextPage : postPages.retryRequest}
          placement={placement}
        />
      );
    case 'filtered':
      return (
        <StatusMessage
          icon="filter-outline"
          title={t('feed.filteredTitle')}
          message={t('feed.filteredMessage')}
          placement={placement}
          buttons={omitAbsent([
            postPages.hasNextPage && { label: t('feed.loadMore'), onPress: postPages.loadNextPage },
            { label: t('feed.reviewFilters'), onPress: () => pushScreen('Filters') },
          ])}
        />
      );
    case 'complete':
      if (isListEmpty) return emptyState;
      return (
        <View style={styles.footer}>
          <Icon name="check-circle-outline" />
          <AppText variant="metadata" color="secondaryText">
            {t('feed.end')}
          </AppText>
        </View>
      );
    case 'outdated':
      return null;
  }
}

const styles = StyleSheet.create({
  footer: { ...commonStyles.centred, gap: spacing.xs, paddingVertical: spacing.section },
});
