import { useMemo } from 'react';
import { useGetCommunitiesByNameQuery } from '../store/forumApi';
import { selectFollowedNames } from '../store/subscriptions';
import type { Community } from '../types/community';
import { useAppSelector } from './storeHooks';
import { useGrowingList } from './useGrowingList';
import { useRetryOnReconnect } from './useRetryOnReconnect';
import { useValueWhileFocused } from './useValueWhileFocused';

/** Maps lower-case names to icons and member counts. Rows remain usable when this is empty. */
export function useCommunityDetails(names: string[]): ReadonlyMap<string, Community> {
  const { data, error, refetch } = useGetCommunitiesByNameQuery(names);
  useRetryOnReconnect(error, refetch);
  return useMemo(() => new Map(data?.map((community) => [community.name, community])), [data]);
}

export function useFollowedCommunityDetails(): ReadonlyMap<string, Community> {
  const followedNames = useValueWhileFocused(useAppSelector(selectFollowedNames));
  return useCommunityDetails(useGrowingList(followedNames));
}
