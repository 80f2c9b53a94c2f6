const MAX_ENTRY_COUNT = 100;

interface SummaryCacheEntry {
  /** A post ID or an article URL. */
  key: string;
  bullets: string[];
  /** Epoch milliseconds. */
  createdAt: number;
}

interface SummaryCache {
  getEntry: (key: string) => SummaryCacheEntry | undefined;
  addEntry: (key: string, bullets: string[]) => void;
}

/** Creates an in-memory cache that evicts its oldest entry above `MAX_ENTRY_COUNT` entries. */
export function createSummaryCache(): SummaryCache {
  let entries: SummaryCacheEntry[] = [];

  return {
    getEntry: (key) => entries.find((entry) => entry.key === key),
    addEntry: (key, bullets) => {
      entries = [{ key, bullets, createdAt: Date.now() }, ...entries].slice(0, MAX_ENTRY_COUNT);
    },
  };
}
