import { useTranslation } from 'react-i18next';
import { MAX_MUTE_RULE_COUNT_PER_KIND, MAX_MUTE_VALUE_LENGTHS } from '../constants/limits';
import { useShowToast } from '../contexts/ToastContext';
import { addMuteRule, deleteMuteRule, type MuteError } from '../store/mutes';
import type { MuteKind, MuteRule } from '../types/envelope';
import { useAppDispatch } from './storeHooks';
import { useShowRemovalToast } from './useShowRemovalToast';
import { useShowUndoToast } from './useShowUndoToast';

interface MuteActions {
  /** Returns the message for a rejected `input`, or null on success. */
  addRule: (kind: MuteKind, input: string) => string | null;
  /** Like `addRule`, but shows a rejection as a toast. */
  muteValue: (kind: MuteKind, value: string) => void;
  deleteRule: (rule: MuteRule) => void;
}

export function useMuteActions(): MuteActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showUndoToast = useShowUndoToast();
  const showRemovalToast = useShowRemovalToast();

  function getErrorMessage(kind: MuteKind, error: MuteError): string {
    if (error === 'empty' || error === 'invalid') return t(`filters.${kind}.invalid`);
    const limit = error === 'tooLong' ? MAX_MUTE_VALUE_LENGTHS[kind] : MAX_MUTE_RULE_COUNT_PER_KIND;
    return t(`filters.errors.${error}`, { limit });
  }

  function addRule(kind: MuteKind, input: string): string | null {
    const result = dispatch(addMuteRule(kind, input));
    if ('error' in result) return getErrorMessage(kind, result.error);
    showUndoToast(t('filters.muted', { value: result.rule.value }), () =>
      dispatch(deleteMuteRule(result.rule)),
    );
    return null;
  }

  return {
    addRule,

    muteValue(kind, value) {
      const errorMessage = addRule(kind, value);
      if (errorMessage) showToast(errorMessage);
    },

    deleteRule(rule) {
      dispatch(deleteMuteRule(rule));
      showRemovalToast(t('filters.unmuted', { value: rule.value }), { mutes: [rule] });
    },
  };
}
