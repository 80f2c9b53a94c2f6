import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommunityHeader } from '../components/communities/CommunityHeader';
import { NoPostsMessage } from '../components/posts/NoPostsMessage';
import { PostList } from '../components/posts/PostList';
import { SortTabs } from '../components/posts/SortTabs';
import { StackHeader } from '../components/ui/HeaderBar';
import { Screen } from '../components/ui/Screen';
import { SectionLabel } from '../components/ui/SectionLabel';
import { StatusMessage } from '../components/ui/StatusMessage';
import { TextField } from '../components/ui/TextField';
import { useAppSelector } from '../hooks/storeHooks';
import { useDebouncedSearchText } from '../hooks/useDebouncedSearchText';
import { usePostPages } from '../hooks/usePostPages';
import type { ScreenProps } from '../navigation/routes';
import { useGetCommunityQuery } from '../store/forumApi';
import { selectFollowedNames } from '../store/subscriptions';
import { DEFAULT_SETTINGS } from '../types/settings';

export function CommunityScreen({ route }: ScreenProps<'Community'>): ReactNode {
  const { t } = useTranslation();
  const communityName = route.params.name.toLowerCase();
  const [sort, setSort] = useState(DEFAULT_SETTINGS.feedSort);
  const [topRange, setTopRange] = useState(DEFAULT_SETTINGS.topRange);
  const [input, setInput] = useState('');
  const searchText = useDebouncedSearchText(input);

  const { data: community, isError, refetch } = useGetCommunityQuery(communityName);
  const activeRange = sort === 'top' ? topRange : undefined;
  const query = useMemo(
    () =>
      searchText
        ? { communityName, searchText }
        : { communityNames: [communityName], sort, topRange: activeRange },
    [communityName, searchText, sort, activeRange],
  );
  const postPages = usePostPages(query);
  const displayName = community?.displayName ?? route.params.name;
  const isFollowed = useAppSelector((state) => selectFollowedNames(state).has(communityName));
  const hasHeader = postPages.errorKind !== 'unavailable' || searchText !== '' || isFollowed;

  const firstPage = postPages.pages?.[0];
  const retryFailedDetails = useEffectEvent(() => {
    if (isError) void refetch();
  });
  useEffect(() => {
    if (firstPage) retryFailedDetails();
  }, [firstPage]);

  const header = (
    <>
      <CommunityHeader displayName={displayName} community={community}>
        <TextField
          icon="magnify"
          label={t('community.search', { name: displayName })}
          value={input}
          onChangeText={setInput}
          returnKeyType="search"
        />
      </CommunityHeader>
      {searchText ? (
        <SectionLabel title={t('community.searchResults')} />
      ) : (
        <SortTabs
          sort={sort}
          topRange={topRange}
          onSortChange={setSort}
          onTopRangeChange={setTopRange}
        />
      )}
    </>
  );
  const emptyState = searchText ? (
    <StatusMessage
      icon="magnify"
      title={t('community.noResultsTitle')}
      message={t('community.noResultsMessage')}
      buttons={[{ label: t('community.clearSearch'), onPress: () => setInput('') }]}
      placement="inline"
    />
  ) : (
    <NoPostsMessage onRefresh={postPages.startRefresh} placement="inline" />
  );

  return (
    <Screen>
      <StackHeader title={`r/${displayName}`} />
      <PostList
        postPages={postPages}
        view={searchText ? 'search' : 'community'}
        listKey={`${sort}/${topRange}/${searchText}`}
        header={hasHeader ? header : undefined}
        emptyState={emptyState}
      />
    </Screen>
  );
}
