export const RATINGS_SOURCE_URL =
  'https://en.wikipedia.org/wiki/Wikipedia:Reliable_sources/Perennial_sources';
export const RATINGS_LICENCE_URL = 'https://creativecommons.org/licenses/by-sa/4.0/';
