import stringifyCanonically from 'fast-json-stable-stringify';
import { DEFAULT_SETTINGS, type Settings } from '../../types/settings';

function omitDefaults<Values extends object>(values: Values, defaults: Values): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([key, value]) => value !== defaults[key as keyof Values],
  );
  return Object.fromEntries(entries) as Partial<Values>;
}

export function haveEqualValues(first: Settings, second: Settings): boolean {
  return (
    stringifyCanonically({ ...first, updatedAt: second.updatedAt }) === stringifyCanonically(second)
  );
}

/** Returns `newer` with each default value replaced by the value of `older`. */
export function inheritCustomSettings(newer: Settings, older: Settings): Settings {
  const settings = {
    ...older,
    ...omitDefaults(newer, DEFAULT_SETTINGS),
    tapAction: { ...older.tapAction, ...omitDefaults(newer.tapAction, DEFAULT_SETTINGS.tapAction) },
    // The result must win on the devices that still hold `newer`.
    updatedAt: newer.updatedAt + 1,
  };
  return haveEqualValues(settings, newer) ? newer : settings;
}
