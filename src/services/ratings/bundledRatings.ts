import sourceRatings from '../../assets/sourceRatings.json';
import type { SourceRating } from '../../types/sourceRating';

/** bundledRatings.test.ts validates the asset, so that start-up does not have to. */
export const BUNDLED_RATINGS = sourceRatings as readonly SourceRating[];
