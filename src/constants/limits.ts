import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_SUBSCRIPTION_COUNT = 500;
export const MAX_MUTE_RULE_COUNT_PER_KIND = 200;
export const MAX_MUTE_VALUE_LENGTHS = { author: 20, domain: 253, keyword: 100 } as const;
export const MAX_VISITED_POST_COUNT = 5000;
export const MAX_SAVED_POST_COUNT = 1000;
export const MAX_GROUP_COUNT = 50;
export const MAX_GROUP_NAME_LENGTH = 30;

export const MAX_IMPORT_BYTES = 5 * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_ENTRY_COUNT = 5000;

export const MAX_ARTICLE_BYTES = 5 * BYTES_PER_MEGABYTE;
export const ARTICLE_TIMEOUT_MS = 15_000;
export const MAX_SUMMARY_INPUT_LENGTH = 12_000;
/** Self-text longer than this can be summarised. */
export const LONG_POST_LENGTH = 1500;

export const MAX_FORUM_RESPONSE_BYTES = 20 * BYTES_PER_MEGABYTE;
export const FORUM_TIMEOUT_MS = 20_000;
/** The most names or IDs that one forum request accepts. */
export const FORUM_BATCH_SIZE = 100;
export const MAX_AUTO_FILL_PAGE_COUNT = 3;
export const MAX_COMMENT_LEVEL_COUNT = 10;
export const MAX_RICH_TEXT_DEPTH = 32;
export const MAX_SHARE_CARD_TEXT_LENGTH = 1200;

export const STORED_CONTENT_LIFETIME_MS = 48 * millisecondsInHour;
export const TOMBSTONE_LIFETIME_MS = 30 * millisecondsInDay;
export const SYNC_WRITE_DELAY_MS = 2000;
/** The quota of iCloud key-value storage. */
export const MAX_LIVE_SYNC_BYTES = 1_000_000;

export const MAX_STORED_FEED_POST_COUNT = 50;
/** Characters of JSON. Android's AsyncStorage cannot read a value over 2 MB. */
export const MAX_STORED_FEED_LENGTH = 500_000;
export const MAX_THREAD_VISIT_COUNT = 1000;
/** Lists, threads and articles that stay in memory after their screen closes. */
export const MAX_UNUSED_CACHE_ENTRY_COUNT = 10;
export const UNUSED_CACHE_LIFETIME_SECONDS = 300;
/** A list stops loading pages at this size. */
export const MAX_LIST_POST_COUNT = 2000;
