/** A list's entries by key, each group in the list's order. Node 20 has no `Map.groupBy`. */
export function groupBy<T, Key>(
  list: Iterable<T>,
  keyOf: (entry: T) => Key,
): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const entry of list) {
    const key = keyOf(entry);
    const group = groups.get(key);
    if (group) group.push(entry);
    else groups.set(key, [entry]);
  }
  return groups;
}
