import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SUGGESTED_COMMUNITY_NAMES } from '../../constants/forum';
import { useCommunityDetails } from '../../hooks/useCommunityDetails';
import { useRetryOnReconnect } from '../../hooks/useRetryOnReconnect';
import { useSearchCommunitiesQuery } from '../../store/forumApi';
import { getSettledErrorKind } from '../../store/queryError';
import { commonStyles } from '../../styles/commonStyles';
import { radius, spacing } from '../../styles/tokens';
import { ForumErrorMessage } from '../app/ForumErrorMessage';
import { SectionLabel } from '../ui/SectionLabel';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { StatusMessage } from '../ui/StatusMessage';
import { CommunityRow, type CommunityRowProps } from './CommunityRow';
import { FollowButton } from './FollowButton';

const SKELETON_ROW_COUNT = 5;

function ResultRow({ displayName, community }: CommunityRowProps): ReactNode {
  return (
    <View style={styles.result}>
      <CommunityRow displayName={displayName} community={community} style={commonStyles.fill} />
      <FollowButton displayName={displayName} />
    </View>
  );
}

function ResultsSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={commonStyles.row}>
          <SkeletonBlock width={40} height={40} borderRadius={radius.pill} />
          <SkeletonBlock width="50%" />
        </View>
      ))}
    </Skeleton>
  );
}

export function SuggestedCommunities(): ReactNode {
  const { t } = useTranslation();
  const communitiesByName = useCommunityDetails(SUGGESTED_COMMUNITY_NAMES);
  return (
    <>
      <SectionLabel title={t('addCommunity.suggestions')} />
      {SUGGESTED_COMMUNITY_NAMES.map((name) => (
        <ResultRow
          key={name}
          displayName={name}
          community={communitiesByName.get(name.toLowerCase())}
        />
      ))}
    </>
  );
}

export function CommunitySearchResults({ searchText }: { searchText: string }): ReactNode {
  const { t } = useTranslation();
  const {
    currentData: communities,
    error,
    isFetching,
    refetch,
  } = useSearchCommunitiesQuery(searchText);
  const errorKind = getSettledErrorKind(error, isFetching);
  useRetryOnReconnect(error, refetch);

  if (errorKind)
    return <ForumErrorMessage kind={errorKind} onRetry={() => void refetch()} placement="inline" />;
  if (!communities) return <ResultsSkeleton />;
  if (communities.length === 0) {
    return (
      <StatusMessage
        icon="magnify"
        title={t('addCommunity.noResultsTitle')}
        message={t('addCommunity.noResultsMessage')}
        placement="inline"
      />
    );
  }
  return (
    <>
      <SectionLabel title={t('addCommunity.results')} />
      {communities.map((community) => (
        <ResultRow key={community.name} displayName={community.displayName} community={community} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  skeleton: { gap: spacing.xl, padding: spacing.lg },
});
