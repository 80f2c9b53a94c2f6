import { useDebounce } from 'use-debounce';

const SEARCH_DELAY_MS = 400;

/** Returns the trimmed `input` after typing pauses. Clearing the input applies at once. */
export function useDebouncedSearchText(input: string): string {
  const searchText = input.trim();
  const [debouncedText] = useDebounce(searchText, SEARCH_DELAY_MS);
  return searchText && debouncedText;
}
