import type { SourceRating } from '../../types/sourceRating';
import { createRatingLookup } from './createRatingLookup';

const rating: SourceRating = { domain: 'example.com', rating: 'mixed', note: 'Opinion-heavy' };

describe('createRatingLookup', () => {
  it.each(['example.com', 'www.example.com', 'WWW.Example.COM'])('rates %s', (domain) => {
    expect(createRatingLookup([rating])(domain)).toBe(rating);
  });

  it.each(['blog.example.com', 'example.org', 'constructor', ''])('does not rate %j', (domain) => {
    expect(createRatingLookup([rating])(domain)).toBeUndefined();
  });
});
