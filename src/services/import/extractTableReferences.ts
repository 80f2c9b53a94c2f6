import Papa from 'papaparse';
import { ImportError } from './ImportError';
import { normaliseFieldName } from './normaliseFieldName';

const DELIMITERS = [',', ';', '\t', '|'];
/** Spreadsheets put titles and empty rows above the header. */
const HEADER_SEARCH_ROW_COUNT = 10;
const HEADER_SEARCH_LENGTH = 4096;

const SUBREDDIT_HEADER_PATTERN = /^(?:subreddits?|(?:subreddit|community|display)name)$/;
/** These can also be list items (r/community exists), so they need a metadata column beside them. */
const AMBIGUOUS_HEADER_PATTERN = /^(?:name|community|sub|url|link)$/;
const METADATA_HEADER_PATTERN =
  /^(?:id|url|link|title|description|notes?|category|subscribers|members|favou?rite|time(?:stamp)?|date(?:added)?|(?:added|created|joined|subscribed)(?:at|on|utc)?)$/;

interface TableLayout {
  delimiter: string;
  headerRowIndex: number;
  nameColumnIndex: number;
  columnCount: number;
}

function findNameColumnIndex(row: string[]): number {
  const headers = row.map(normaliseFieldName);
  const subredditIndex = headers.findIndex((header) => SUBREDDIT_HEADER_PATTERN.test(header));
  if (subredditIndex !== -1) return subredditIndex;
  const nameIndex = headers.findIndex((header) => AMBIGUOUS_HEADER_PATTERN.test(header));
  const hasMetadataColumn = headers.some(
    (header, index) => index !== nameIndex && METADATA_HEADER_PATTERN.test(header),
  );
  return hasMetadataColumn ? nameIndex : -1;
}

function findTableLayout(text: string): TableLayout | null {
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(sample, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data;
    for (const [headerRowIndex, row] of rows.entries()) {
      const nameColumnIndex = findNameColumnIndex(row);
      if (nameColumnIndex !== -1) {
        return { delimiter, headerRowIndex, nameColumnIndex, columnCount: row.length };
      }
    }
  }
  return null;
}

/** Returns the community column of delimited `text`, or null when no header names such a column. */
export function extractTableReferences(text: string): string[] | null {
  const layout = findTableLayout(text);
  if (!layout) return null;
  const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter: layout.delimiter });
  if (errors[0]) throw new ImportError('damaged', `text is not valid CSV: ${errors[0].message}`);
  return rows.slice(layout.headerRowIndex + 1).map((row) => row[layout.nameColumnIndex] ?? '');
}
