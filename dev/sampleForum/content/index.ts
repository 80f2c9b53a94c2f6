import type { SampleCommunity } from '../types';
import { AWW_COMMUNITY } from './aww';
import { BOOKS_COMMUNITY } from './books';
import { NEWS_COMMUNITY } from './news';
import { SCIENCE_COMMUNITY } from './science';

/** Every person, place, book, outlet and study in this content is fictional. */
export const SAMPLE_COMMUNITIES: SampleCommunity[] = [
  AWW_COMMUNITY,
  BOOKS_COMMUNITY,
  NEWS_COMMUNITY,
  SCIENCE_COMMUNITY,
];

export const PRIVATE_COMMUNITY_NAME = 'secretgarden';
export const BANNED_COMMUNITY_NAME = 'spamcentral';

export const POST_IDS_BY_SHARE_CODE: Record<string, string> = {
  Sg7Kq2mXwP: 'sci001',
  Bk4Tn9vRcL: 'bok001',
};
