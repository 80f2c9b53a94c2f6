import { createI18n } from './createI18n';
import { formatAge, formatCount } from './format';

const NOW_SECONDS = 1_799_000_000;

jest.useFakeTimers({ now: NOW_SECONDS * 1000 });

it.each([
  ['en', 999, '999'],
  ['en', -1250, '-1.3k'],
  ['en', 12_400, '12.4k'],
  ['en', 124_400, '124k'],
  ['en', 999_999, '1M'],
  ['es', 12_400, '12,4 mil'],
  ['de', 2_500_000, '2,5 Mio.'],
])('in %s abbreviates %i as %s', (language, count, expectedText) => {
  expect(formatCount(createI18n([language]).t, count)).toBe(expectedText);
});

it.each([
  [-600, 'now'],
  [59, 'now'],
  [3599, '59m'],
  [86_400, '1d'],
  [86_400 * 70, '2mo'],
  [86_400 * 800, '2y'],
])('writes an age of %i seconds as %s', (ageSeconds, expectedText) => {
  expect(formatAge(createI18n(['en']).t, NOW_SECONDS - ageSeconds)).toBe(expectedText);
});

it.each([
  ['es', 3600, 'hace 1 hora'],
  ['de', 7200, 'vor 2 Stunden'],
])('in %s speaks an age of %i seconds as "%s"', (language, ageSeconds, expectedText) => {
  expect(formatAge(createI18n([language]).t, NOW_SECONDS - ageSeconds, 'long')).toBe(expectedText);
});
