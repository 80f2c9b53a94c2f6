import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyFeed } from '../components/posts/EmptyFeed';
import { FeedHeader } from '../components/posts/FeedHeader';
import { HomeFeed } from '../components/posts/HomeFeed';
import { Screen } from '../components/ui/Screen';
import { StatusMessage } from '../components/ui/StatusMessage';
import { useAppSelector } from '../hooks/storeHooks';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useValueWhileFocused } from '../hooks/useValueWhileFocused';
import { selectFeedScope } from '../store/groups';

export function FeedScreen(): ReactNode {
  const { t } = useTranslation();
  const { pushScreen } = useAppNavigation();
  const { group, communityNames } = useValueWhileFocused(useAppSelector(selectFeedScope));
  const hasCommunities = communityNames.length > 0;

  return (
    <Screen>
      <FeedHeader groupName={group?.name} hasCommunities={hasCommunities} />
      {hasCommunities && <HomeFeed communityNames={communityNames} groupId={group?.id} />}
      {!hasCommunities && !group && <EmptyFeed />}
      {!hasCommunities && group && (
        <StatusMessage
          icon="folder-open-outline"
          title={t('groups.emptyTitle')}
          message={t('groups.emptyMessage')}
          buttons={[
            { label: t('groups.edit'), onPress: () => pushScreen('Group', { groupId: group.id }) },
          ]}
        />
      )}
    </Screen>
  );
}
