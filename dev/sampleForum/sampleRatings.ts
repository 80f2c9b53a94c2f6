import type { SourceRating } from '../../src/types/sourceRating';

/** Ratings of the fictional outlets. The others in content/outlets.ts are unrated. */
export const SAMPLE_RATINGS: SourceRating[] = [
  {
    domain: 'fieldnotes.example',
    rating: 'high',
    note: 'Links to the studies that it reports and publishes corrections',
  },
  {
    domain: 'northcourier.example',
    rating: 'high',
    note: 'Original reporting, kept apart from opinion',
  },
  {
    domain: 'parallax.example',
    rating: 'high',
    note: 'Written and checked by working astronomers',
  },
  {
    domain: 'theledger.example',
    rating: 'high',
    note: 'Careful financial reporting with named sources',
  },
  {
    domain: 'eveningsignal.example',
    rating: 'mixed',
    note: 'Sound local reporting, but headlines often overstate the story',
  },
  {
    domain: 'dailymarvel.example',
    rating: 'low',
    note: 'Repeats unverified claims and rarely corrects them',
  },
  {
    domain: 'theturnip.example',
    rating: 'low',
    note: 'Satire: its stories are invented for comic effect',
  },
];
