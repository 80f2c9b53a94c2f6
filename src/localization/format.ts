import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { differenceInYears } from 'date-fns/differenceInYears';
import { secondsInMinute } from 'date-fns/constants';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import type { TFunction } from 'i18next';

const AGE_UNITS = [
  ['minutes', differenceInMinutes],
  ['hours', differenceInHours],
  ['days', differenceInDays],
  ['months', differenceInMonths],
  ['years', differenceInYears],
] as const;

/** Formats the time since `epochSeconds` as "3h" (`short`) or "3 hours ago" (`long`). */
export function formatAge(
  t: TFunction,
  epochSeconds: number,
  style: 'short' | 'long' = 'short',
): string {
  const date = fromUnixTime(epochSeconds);
  let age: { unit: (typeof AGE_UNITS)[number][0]; count: number } | undefined;
  for (const [unit, getDifference] of AGE_UNITS) {
    const count = getDifference(Date.now(), date);
    if (count < 1) break;
    age = { unit, count };
  }
  return age ? t(`age.${style}.${age.unit}`, { count: age.count }) : t(`age.${style}.now`);
}

/** Abbreviates `count` to at most three significant digits, as in "12.4k". */
export function formatCount(t: TFunction, count: number): string {
  const magnitude = Math.abs(count);
  if (magnitude < 1000) return String(count);

  const [unit, divisor] =
    magnitude < 999_500 ? (['thousands', 1e3] as const) : (['millions', 1e6] as const);
  const fractionDigitCount = magnitude / divisor < 100 ? 1 : 0;
  return t(`number.${unit}`, { value: Number((count / divisor).toFixed(fractionDigitCount)) });
}

export function formatMemberCount(t: TFunction, count: number): string {
  return t('community.memberCount', { count, formattedCount: formatCount(t, count) });
}

export function formatDuration(durationSeconds: number): string {
  const minutes = Math.floor(durationSeconds / secondsInMinute);
  const seconds = Math.floor(durationSeconds % secondsInMinute);
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}
