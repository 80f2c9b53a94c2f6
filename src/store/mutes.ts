import { createSelector } from '@reduxjs/toolkit';
import { MAX_MUTE_RULE_COUNT_PER_KIND } from '../constants/limits';
import { createPostFilter } from '../services/filters/createPostFilter';
import { normaliseMuteValue } from '../services/filters/normaliseMuteValue';
import type { MuteKind, MuteRule } from '../types/envelope';
import { memoiseByObject } from '../utils/memoiseByObject';
import { applyEdit, selectEnvelope } from './syncedSlice';
import type { AppThunk, RootState } from './types';

export type MuteError = 'empty' | 'invalid' | 'tooLong' | 'duplicate' | 'limitReached';

const selectMuteRules = (state: RootState): MuteRule[] => selectEnvelope(state).mutes;

export const selectMuteRulesOfKind = createSelector(
  [selectMuteRules, (_: RootState, kind: MuteKind) => kind],
  (rules, kind) => rules.filter((rule) => rule.kind === kind),
);

export const selectMutedAuthors = createSelector(
  (state: RootState) => selectMuteRulesOfKind(state, 'author'),
  (rules): ReadonlySet<string> => new Set(rules.map((rule) => rule.value)),
);

/** Evaluates each post once per set of rules. */
export const selectPostFilter = createSelector(selectMuteRules, (rules) =>
  memoiseByObject(createPostFilter(rules)),
);

export function addMuteRule(
  kind: MuteKind,
  input: string,
): AppThunk<{ rule: MuteRule } | { error: MuteError }> {
  return (dispatch, getState) => {
    const result = normaliseMuteValue(kind, input);
    if ('error' in result) return result;

    const rules = selectMuteRulesOfKind(getState(), kind);
    const rule = {
      id: `${kind}:${result.value}`,
      kind,
      value: result.value,
      createdAt: Date.now(),
    };
    if (rules.some(({ id }) => id === rule.id)) return { error: 'duplicate' };
    if (rules.length >= MAX_MUTE_RULE_COUNT_PER_KIND) return { error: 'limitReached' };

    dispatch(applyEdit({ added: { mutes: [rule] } }));
    return { rule };
  };
}

export function deleteMuteRule(rule: MuteRule): AppThunk {
  return applyEdit({ removed: { mutes: [rule] } });
}
