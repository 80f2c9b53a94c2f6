export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}

/** Takes one item from each list in turn. */
export function interleaveLists<Item>(lists: readonly Item[][]): Item[] {
  const maxLength = Math.max(0, ...lists.map((list) => list.length));
  return Array.from({ length: maxLength }, (_, index) =>
    lists.flatMap((list) => list.slice(index, index + 1)),
  ).flat();
}

/** The result of `condition && item`. */
export type Optional<Item> = Item | false | null | undefined;

export function omitAbsent<Item>(items: Optional<Item>[]): Item[] {
  return items.filter((item): item is Item => Boolean(item));
}
