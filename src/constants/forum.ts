export const FORUM_ORIGIN = 'https://www.reddit.com';
export const FORUM_OAUTH_ORIGIN = 'https://oauth.reddit.com';
export const APP_URL_PROTOCOL = 'wallflower:';

export const COMMUNITY_NAME_PATTERN = /^[A-Za-z0-9_]{2,21}$/;
export const CLIENT_ID_PATTERN = /^[\w-]{10,64}$/;
export const DELETED_AUTHOR = '[deleted]';

export const SUGGESTED_COMMUNITY_NAMES = [
  'science',
  'books',
  'aww',
  'space',
  'AskHistorians',
  'Cooking',
  'hiking',
  'news',
];
