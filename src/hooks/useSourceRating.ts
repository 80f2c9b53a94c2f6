import { useServices } from '../contexts/ServicesContext';
import { createRatingLookup } from '../services/ratings/createRatingLookup';
import type { SourceRating } from '../types/sourceRating';
import { memoiseByObject } from '../utils/memoiseByObject';

const getRatingLookup = memoiseByObject(createRatingLookup);

export function useSourceRating(link: {
  domain: string;
  isSelf?: boolean;
}): SourceRating | undefined {
  const findRating = getRatingLookup(useServices().sourceRatings);
  return link.isSelf ? undefined : findRating(link.domain);
}
