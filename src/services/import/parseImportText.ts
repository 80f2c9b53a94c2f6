import { COMMUNITY_NAME_PATTERN } from '../../constants/forum';
import { MAX_IMPORT_ENTRY_COUNT } from '../../constants/limits';
import { extractJsonReferences } from './extractJsonReferences';
import { extractListReferences } from './extractListReferences';
import { extractMarkupReferences } from './extractMarkupReferences';
import { extractTableReferences } from './extractTableReferences';
import { ImportError } from './ImportError';
import { assertNotBinary, assertSizeWithinLimit } from './inputChecks';
import { parseReference } from './parseReference';

export interface ImportEntry {
  name: string;
  isValid: boolean;
}

/** Excludes typed lists that start with a bracket: `[aww, books]` or a Markdown link. */
const JSON_START_PATTERN = /^(?:\{\s*(?:["}]|$)|\[\s*(?:["{[]|\]?$))/;
/** Excludes a link in angle brackets. */
const MARKUP_START_PATTERN = /^<(?:[?!]|[a-z][a-z0-9]*[\s>])/i;
/** Lines around the data: a Markdown code fence, a `// comment` or Excel's `sep=;` hint. */
const WRAPPER_LINE_PATTERN = /^(?:```\w*|\/\/ .*|sep=.)$/gm;
/** Reddit lists a followed user as the community `u_<name>`. */
const USER_PROFILE_PATTERN = /^u_/i;
const MAX_ENTRY_NAME_LENGTH = 200;

function normaliseText(text: string): string {
  // Leading whitespace stays, because a tab there is an empty table cell.
  return text
    .replace(/^\uFEFF/, '')
    .replace(/\r\n?/g, '\n')
    .replace(WRAPPER_LINE_PATTERN, '')
    .trimEnd();
}

function extractReferences(text: string): Iterable<string> {
  const trimmedText = text.trimStart();
  if (JSON_START_PATTERN.test(trimmedText)) return extractJsonReferences(trimmedText);
  if (MARKUP_START_PATTERN.test(trimmedText)) return extractMarkupReferences(trimmedText);
  return extractTableReferences(text) ?? extractListReferences(text);
}

function createEntry(name: string): ImportEntry {
  return { name: name.slice(0, MAX_ENTRY_NAME_LENGTH), isValid: COMMUNITY_NAME_PATTERN.test(name) };
}

/**
 * Returns the communities in a typed list or an export file, in order of first appearance.
 * Throws an `ImportError` when `text` as a whole cannot be read.
 */
export function parseImportText(text: string): ImportEntry[] {
  assertSizeWithinLimit(text.length);
  assertNotBinary(text);

  const entryByKey = new Map<string, ImportEntry>();
  for (const reference of extractReferences(normaliseText(text))) {
    for (const name of parseReference(reference.trim())) {
      const key = name.toLowerCase();
      if (name === '' || entryByKey.has(key) || USER_PROFILE_PATTERN.test(name)) continue;
      if (entryByKey.size === MAX_IMPORT_ENTRY_COUNT) {
        throw new ImportError('tooManyEntries', `text has over ${MAX_IMPORT_ENTRY_COUNT} entries`);
      }
      entryByKey.set(key, createEntry(name));
    }
  }
  return [...entryByKey.values()];
}
