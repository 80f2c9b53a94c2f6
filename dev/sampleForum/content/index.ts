import type { SampleCommunity } from '../types';
import { ASK_HISTORIANS_COMMUNITY } from './askHistorians';
import { AWW_COMMUNITY } from './aww';
import { BOOKS_COMMUNITY } from './books';
import { COOKING_COMMUNITY } from './cooking';
import { GARDENING_COMMUNITY } from './gardening';
import { HIKING_COMMUNITY } from './hiking';
import { NEWS_COMMUNITY } from './news';
import { PROGRAMMING_COMMUNITY } from './programming';
import { SCIENCE_COMMUNITY } from './science';
import { SPACE_COMMUNITY } from './space';

/** Every person, place, book, outlet and study in this content is fictional. */
export const SAMPLE_COMMUNITIES: SampleCommunity[] = [
  ASK_HISTORIANS_COMMUNITY,
  AWW_COMMUNITY,
  BOOKS_COMMUNITY,
  COOKING_COMMUNITY,
  GARDENING_COMMUNITY,
  HIKING_COMMUNITY,
  NEWS_COMMUNITY,
  PROGRAMMING_COMMUNITY,
  SCIENCE_COMMUNITY,
  SPACE_COMMUNITY,
];

export const PRIVATE_COMMUNITY_NAME = 'secretgarden';
export const BANNED_COMMUNITY_NAME = 'spamcentral';

export const POST_IDS_BY_SHARE_CODE: Record<string, string> = {
  Sg7Kq2mXwP: 'sci001',
  Bk4Tn9vRcL: 'bok001',
};
