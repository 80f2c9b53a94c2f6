import { createSelector } from '@reduxjs/toolkit';
import { COMMUNITY_NAME_PATTERN } from '../constants/forum';
import { MAX_SUBSCRIPTION_COUNT } from '../constants/limits';
import { getSubscriptionKey, type Collections } from '../services/sync/collections';
import type { Subscription } from '../types/envelope';
import type { Post } from '../types/post';
import { applyEdit, selectEnvelope } from './syncedSlice';
import type { AppThunk, RootState } from './types';

interface FollowResult {
  addedNames: string[];
  /** Names that did not fit within the subscription limit. */
  overLimitNames: string[];
}

/** Sorted by name. */
export const selectSubscriptions = (state: RootState): Subscription[] =>
  selectEnvelope(state).subscriptions;

export const selectFollowedNames = createSelector(
  selectSubscriptions,
  (subscriptions): ReadonlySet<string> => new Set(subscriptions.map(({ name }) => name)),
);

/** Returns a predicate that is false for a post whose community was unfollowed after it loaded. */
export const selectSubscriptionFilter = createSelector(
  (state: RootState) => selectEnvelope(state).tombstones,
  (tombstones) => {
    const deletedKeys = new Set(tombstones.map(({ key }) => key));
    return (post: Post): boolean =>
      !deletedKeys.has(getSubscriptionKey(post.community.toLowerCase()));
  },
);

/** How many more communities can be followed. A merge can exceed the limit. */
export function selectFollowCapacity(state: RootState): number {
  return Math.max(0, MAX_SUBSCRIPTION_COUNT - selectSubscriptions(state).length);
}

/** Ignores duplicates and names that are already followed. */
export function followCommunities(displayNames: string[]): AppThunk<FollowResult> {
  return (dispatch, getState) => {
    const invalidName = displayNames.find((name) => !COMMUNITY_NAME_PATTERN.test(name));
    if (invalidName !== undefined) {
      throw new RangeError(`displayNames contains the invalid community name "${invalidName}"`);
    }

    const followedNames = selectFollowedNames(getState());
    const candidates = [...new Map(displayNames.map((name) => [name.toLowerCase(), name]))]
      .map(([name, displayName]) => ({ name, displayName }))
      .filter(({ name }) => !followedNames.has(name));
    const capacity = selectFollowCapacity(getState());
    const subscriptions = candidates.slice(0, capacity);

    if (subscriptions.length > 0) dispatch(applyEdit({ added: { subscriptions } }));
    return {
      addedNames: subscriptions.map(({ displayName }) => displayName),
      overLimitNames: candidates.slice(capacity).map(({ displayName }) => displayName),
    };
  };
}

/** Also removes the community from its groups. Returns the removed records. */
export function unfollowCommunity(displayName: string): AppThunk<Partial<Collections>> {
  return (dispatch, getState) => {
    const name = displayName.toLowerCase();
    const { subscriptions, groupMembers } = selectEnvelope(getState());
    const removed = {
      subscriptions: subscriptions.filter((subscription) => subscription.name === name),
      groupMembers: groupMembers.filter((member) => member.communityName === name),
    };
    dispatch(applyEdit({ removed }));
    return removed;
  };
}
