import type { SourceRating } from '../../types/sourceRating';
import { removeWwwPrefix } from '../../utils/url';

function getDomainKey(domain: string): string {
  return removeWwwPrefix(domain.toLowerCase());
}

/** A subdomain does not inherit its parent's rating, because it can be another publication. */
export function createRatingLookup(
  ratings: readonly SourceRating[],
): (domain: string) => SourceRating | undefined {
  const ratingByDomain = new Map(ratings.map((rating) => [getDomainKey(rating.domain), rating]));
  return (domain) => ratingByDomain.get(getDomainKey(domain));
}
