import { useMemo, useState } from 'react';

/**
 * Returns `values` as an array that changes only when a value is added. As a query argument, it
 * causes no request when a value is removed or its removal is undone.
 */
export function useGrowingList(values: ReadonlySet<string>): string[] {
  const [snapshot, setSnapshot] = useState(values);
  if (snapshot !== values && [...values].some((value) => !snapshot.has(value))) setSnapshot(values);
  return useMemo(() => [...snapshot], [snapshot]);
}
