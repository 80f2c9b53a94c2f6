import Papa from 'papaparse';
import { extractListReferences } from './extractListReferences';
import { ImportError } from './ImportError';
import { normaliseFieldName } from './normaliseFieldName';

/** Tab is first, because under another delimiter an empty tab-separated cell looks like padding. */
const DELIMITERS = ['\t', ',', ';', '|'];
/** Spreadsheets put titles and empty rows above the header. */
const HEADER_SEARCH_ROW_COUNT = 10;
const HEADER_SEARCH_LENGTH = 4096;

const SUBREDDIT_HEADER_PATTERN = /^(?:subreddits?|(?:subreddit|community|display)name)$/;
/** These can also be list items (r/community exists), so they need a metadata column beside them. */
const AMBIGUOUS_HEADER_PATTERN = /^(?:name|community|sub|url|link)$/;
const METADATA_HEADER_PATTERN =
  /^(?:id|url|link|title|description|notes?|category|subscribers|members|favou?rite|time(?:stamp)?|date(?:added)?|(?:added|created|joined|subscribed)(?:at|on|utc)?)$/;
const EXCLUDED_HEADER_PATTERN = /^(?:username|(?:blocked|muted|filtered)(?:subreddits?|users?))$/;

/** A single word or a community link, as opposed to the title of a sheet. */
const LIST_ITEM_PATTERN = /^\W*\w+\W*$|\br\//i;
const MARKDOWN_RULE_PATTERN = /^\s*:?-+:?\s*$/;
const TOTAL_LABEL_PATTERN = /^(?:grand )?totals?:?$/i;

interface TableLayout {
  delimiter: string;
  headerRowIndex: number;
  nameColumnIndex: number;
  columnCount: number;
}

function isMetadataHeader(header: string): boolean {
  return METADATA_HEADER_PATTERN.test(header);
}

function findNameColumnIndex(headers: string[], requiresMetadataColumn: boolean): number {
  const subredditIndex = headers.findIndex((header) => SUBREDDIT_HEADER_PATTERN.test(header));
  if (subredditIndex !== -1 && !requiresMetadataColumn) return subredditIndex;
  const nameIndex =
    subredditIndex === -1
      ? headers.findIndex((header) => AMBIGUOUS_HEADER_PATTERN.test(header))
      : subredditIndex;
  const hasMetadataColumn = headers.some(
    (header, index) => index !== nameIndex && isMetadataHeader(header),
  );
  return hasMetadataColumn ? nameIndex : -1;
}

function assertNotOtherTable(firstRow: string[]): void {
  const headers = firstRow.map(normaliseFieldName);
  const hasOnlyMetadata = headers.length > 1 && headers.every(isMetadataHeader);
  if (hasOnlyMetadata || headers.some((header) => EXCLUDED_HEADER_PATTERN.test(header))) {
    throw new ImportError('unrecognised', `header has no community column: ${firstRow.join()}`);
  }
}

function findTableLayout(text: string): TableLayout | null {
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(sample, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data;
    // Text that can be a typed list needs stronger evidence, because a header hides earlier items.
    let canBeList = rows.length === 1 && text.includes(delimiter);
    for (const [headerRowIndex, row] of rows.entries()) {
      const nameColumnIndex = findNameColumnIndex(row.map(normaliseFieldName), canBeList);
      if (nameColumnIndex !== -1) {
        return { delimiter, headerRowIndex, nameColumnIndex, columnCount: row.length };
      }
      canBeList ||= LIST_ITEM_PATTERN.test(row[0] ?? '');
    }
    assertNotOtherTable(rows[0] ?? []);
  }
  return null;
}

function extractNameColumn(text: string, layout: TableLayout): string[] {
  const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter: layout.delimiter });
  if (errors[0]) throw new ImportError('damaged', `text is not valid CSV: ${errors[0].message}`);
  const cells = rows
    .slice(layout.headerRowIndex + 1)
    .map((row) => row[layout.nameColumnIndex] ?? '')
    .filter((cell) => !MARKDOWN_RULE_PATTERN.test(cell));
  return TOTAL_LABEL_PATTERN.test(cells.at(-1) ?? '') ? cells.slice(0, -1) : cells;
}

/** Returns the community column of delimited `text`, or null when no header names such a column. */
export function extractTableReferences(text: string): Iterable<string> | null {
  const layout = findTableLayout(text);
  if (!layout) return null;
  if (layout.columnCount > 1) return extractNameColumn(text, layout);
  // Below a lone header, a line can hold several names.
  const bodyLines = text.split('\n').slice(layout.headerRowIndex + 1);
  return extractListReferences(bodyLines.join('\n'));
}
