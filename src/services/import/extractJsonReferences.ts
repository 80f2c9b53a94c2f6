import { ImportError } from './ImportError';
import { normaliseFieldName } from './normaliseFieldName';

const MAX_SEARCH_DEPTH = 16;

/** Keys that name followed communities wherever they appear. */
const SUBSCRIPTION_KEY_PATTERN =
  /^(?:anonymous|local|my)?(?:subscriptions?|subscribed|subbed|followed|joined|favou?rites?)(?:subreddits|communities|subs)?(?:list)?$/;
/** Keys that name followed communities unless an enclosing key is excluded. */
const COMMUNITY_KEY_PATTERN = /^(?:local|my)?(?:subreddits?|communities|subs)(?:list|names)?$/;
const EXCLUDED_KEY_PATTERN =
  /block|blacklist|filter|mute|hid(?:e|den)|banned|exclude|ignore|history|recent/;
/** Keys under which API responses wrap a top-level list. */
const WRAPPER_KEYS = ['data', 'children', 'items', 'results', 'records'];
/** In order of preference: in Reddit's own objects, `name` is an ID. */
const NAME_FIELDS = ['displayname', 'subreddit', 'subredditname', 'community', 'name', 'url'];
/** Reddit's type prefixes for comments, accounts, posts and messages. A community is `t5`. */
const OTHER_KIND_PATTERN = /^t[1-4](?:_|$)/;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function parseJsonOrThrow(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError('damaged', `text is not valid JSON: ${String(error)}`);
  }
}

function findNamedLists(value: unknown, isExcluded: boolean, depth: number): unknown[][] {
  if (!isObject(value) || depth > MAX_SEARCH_DEPTH) return [];
  return Object.entries(value).flatMap(([rawKey, child]) => {
    // Redlib joins the names of its list with `+`.
    if (rawKey === 'subscriptions' && typeof child === 'string') return [[child]];
    if (!isObject(child)) return [];
    const key = normaliseFieldName(rawKey);
    const isListKey =
      SUBSCRIPTION_KEY_PATTERN.test(key) || (!isExcluded && COMMUNITY_KEY_PATTERN.test(key));
    if (isListKey && Array.isArray(child)) return [child];
    return findNamedLists(child, isExcluded || EXCLUDED_KEY_PATTERN.test(key), depth + 1);
  });
}

function findTopLevelList(value: unknown, depth: number): unknown[] {
  if (Array.isArray(value)) return value;
  if (!isObject(value) || depth > MAX_SEARCH_DEPTH) return [];
  return WRAPPER_KEYS.flatMap((key) => findTopLevelList(value[key], depth + 1));
}

function isOtherKind({ kind, id, username }: Record<string, unknown>): boolean {
  // Infinity exports a followed user with the fields of a community, except for `id`.
  if (username !== undefined && id === undefined) return true;
  return [kind, id].some((value) => typeof value === 'string' && OTHER_KIND_PATTERN.test(value));
}

function getItemReference(item: unknown): string | undefined {
  if (typeof item === 'string' || typeof item === 'number') return String(item);
  if (!isObject(item) || isOtherKind(item)) return undefined;
  const fields = Object.entries(isObject(item.data) ? item.data : item);
  const valueByField = new Map(fields.map(([key, value]) => [normaliseFieldName(key), value]));
  return NAME_FIELDS.map((field) => valueByField.get(field)).find(
    (value) => typeof value === 'string',
  );
}

function getItemReferences(items: unknown[]): string[] {
  return items.map(getItemReference).filter((reference) => reference !== undefined);
}

/** Returns the followed communities in another client's JSON export or a Reddit listing. */
export function extractJsonReferences(text: string): string[] {
  const root = parseJsonOrThrow(text);
  const namedLists = findNamedLists(root, false, 0);
  if (namedLists.length > 0) return getItemReferences(namedLists.flat());

  const references = getItemReferences(findTopLevelList(root, 0));
  if (references.length === 0) {
    throw new ImportError('unrecognised', 'JSON text has no list of communities');
  }
  return references;
}
