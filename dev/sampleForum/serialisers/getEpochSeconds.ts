import { millisecondsInSecond, secondsInHour } from 'date-fns/constants';

/** Returns the time `ageHours` before `now`, which is in epoch milliseconds. */
export function getEpochSeconds(now: number, ageHours: number): number {
  return Math.floor(now / millisecondsInSecond - ageHours * secondsInHour);
}
