import * as z from 'zod/mini';
import { BUNDLED_RATINGS } from './bundledRatings';
import { createRatingLookup } from './createRatingLookup';

const ratingSchema = z.strictObject({
  domain: z.string().check(z.regex(/^(?!www\.)[a-z0-9-]+(\.[a-z0-9-]+)+$/)),
  rating: z.enum(['high', 'mixed', 'low']),
  note: z.string().check(z.includes("Wikipedia's editors"), z.endsWith('.'), z.maxLength(280)),
});

const findRating = createRatingLookup(BUNDLED_RATINGS);

describe('BUNDLED_RATINGS', () => {
  it('has a bare domain, a level and a short attributed note in every row', () => {
    expect(BUNDLED_RATINGS.filter((row) => !ratingSchema.safeParse(row).success)).toEqual([]);
  });

  it('lists each domain once', () => {
    expect(new Set(BUNDLED_RATINGS.map((row) => row.domain)).size).toBe(BUNDLED_RATINGS.length);
  });

  it.each([
    ['reuters.com', 'high', 'generally reliable'],
    ['edition.cnn.com', 'high', 'CNN'],
    ['foxnews.com', 'mixed', 'politics and science'],
    ['cnet.com', 'low', 'since November 2022'],
    ['theonion.com', 'low', 'satire'],
    ['zoominfo.com', 'low', 'spam list'],
  ])('rates %s as %s and mentions %j', (domain, rating, phrase) => {
    expect(findRating(domain)).toEqual({ domain, rating, note: expect.stringContaining(phrase) });
  });

  it.each(['youtube.com', 'reddit.com', 'amazon.com', 'wikipedia.org', 'arxiv.org'])(
    'does not rate the platform %s',
    (domain) => {
      expect(findRating(domain)).toBeUndefined();
    },
  );
});
