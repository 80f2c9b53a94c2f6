import { createSelector, nanoid } from '@reduxjs/toolkit';
import { MAX_GROUP_COUNT, MAX_GROUP_NAME_LENGTH } from '../constants/limits';
import type { Collections } from '../services/sync/collections';
import { selectFollowedNames } from './subscriptions';
import { applyEdit, selectEnvelope } from './syncedSlice';
import type { AppThunk, RootState } from './types';

export interface Group {
  id: string;
  name: string;
  communityNames: string[];
}

export type GroupError = 'emptyName' | 'nameTooLong' | 'duplicateName' | 'limitReached';

/** Sorted by name. Omits members that another device has unfollowed. */
export const selectGroups = createSelector(
  [
    (state: RootState) => selectEnvelope(state).groups,
    (state: RootState) => selectEnvelope(state).groupMembers,
    selectFollowedNames,
  ],
  (groups, members, followedNames): Group[] =>
    groups
      .map(({ id, name }) => ({
        id,
        name,
        communityNames: members
          .filter((member) => member.groupId === id && followedNames.has(member.communityName))
          .map((member) => member.communityName),
      }))
      .sort((first, second) => first.name.localeCompare(second.name)),
);

export function selectGroup(
  state: RootState,
  groupId: string | null | undefined,
): Group | undefined {
  return selectGroups(state).find(({ id }) => id === groupId);
}

export function selectFeedGroup(state: RootState): Group | undefined {
  return selectGroup(state, state.session.feedGroupId);
}

/** The selected group, if any, and the communities whose posts the feed shows. */
export const selectFeedScope = createSelector(
  [selectFeedGroup, selectFollowedNames],
  (group, followedNames) => ({
    group,
    communityNames: group?.communityNames ?? [...followedNames],
  }),
);

function validateGroupName(name: string, otherGroups: Group[]): GroupError | null {
  if (!name) return 'emptyName';
  if (name.length > MAX_GROUP_NAME_LENGTH) return 'nameTooLong';
  const isDuplicate = otherGroups.some((group) => group.name.toLowerCase() === name.toLowerCase());
  return isDuplicate ? 'duplicateName' : null;
}

/** Creates a group, or writes only what differs from `originalGroup`. */
export function saveGroup(
  draft: Omit<Group, 'id'>,
  originalGroup?: Group,
): AppThunk<GroupError | null> {
  return (dispatch, getState) => {
    const groupId = originalGroup?.id ?? nanoid(10);
    const name = draft.name.trim();
    const otherGroups = selectGroups(getState()).filter(({ id }) => id !== groupId);
    if (!originalGroup && otherGroups.length >= MAX_GROUP_COUNT) return 'limitReached';
    const nameError = validateGroupName(name, otherGroups);
    if (nameError) return nameError;

    const originalNames = originalGroup?.communityNames ?? [];
    const addedNames = draft.communityNames.filter((member) => !originalNames.includes(member));
    const removedNames = originalNames.filter((member) => !draft.communityNames.includes(member));
    const isNameCurrent = name === originalGroup?.name && selectGroup(getState(), groupId);
    dispatch(
      applyEdit({
        added: {
          groups: isNameCurrent ? [] : [{ id: groupId, name }],
          groupMembers: addedNames.map((communityName) => ({ groupId, communityName })),
        },
        removed: {
          groupMembers: selectEnvelope(getState()).groupMembers.filter(
            (member) => member.groupId === groupId && removedNames.includes(member.communityName),
          ),
        },
      }),
    );
    return null;
  };
}

/** Returns the removed records. */
export function deleteGroup(groupId: string): AppThunk<Partial<Collections>> {
  return (dispatch, getState) => {
    const { groups, groupMembers } = selectEnvelope(getState());
    const removed = {
      groups: groups.filter((group) => group.id === groupId),
      groupMembers: groupMembers.filter((member) => member.groupId === groupId),
    };
    dispatch(applyEdit({ removed }));
    return removed;
  };
}
