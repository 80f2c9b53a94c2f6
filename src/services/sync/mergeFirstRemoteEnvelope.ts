import type { SyncEnvelope } from '../../types/envelope';
import { DEFAULT_SETTINGS } from '../../types/settings';
import { editEnvelope } from './editEnvelope';
import { mergeEnvelopes } from './mergeEnvelopes';

function omitDefaults<Values extends object>(values: Values, defaults: Values): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([key, value]) => value !== defaults[key as keyof Values],
  );
  return Object.fromEntries(entries) as Partial<Values>;
}

/**
 * Merges the first envelope that a device reads from an account. One setting changed before that
 * read makes all local settings the newer ones, so only those that differ from the defaults apply.
 */
export function mergeFirstRemoteEnvelope(
  local: SyncEnvelope,
  remote: SyncEnvelope,
  now: number,
): SyncEnvelope {
  const merged = mergeEnvelopes(local, remote, now);
  if (local.settings.updatedAt <= remote.settings.updatedAt) return merged;

  const settings = {
    ...remote.settings,
    ...omitDefaults(local.settings, DEFAULT_SETTINGS),
    tapAction: {
      ...remote.settings.tapAction,
      ...omitDefaults(local.settings.tapAction, DEFAULT_SETTINGS.tapAction),
    },
  };
  return editEnvelope(merged, { settings }, now);
}
