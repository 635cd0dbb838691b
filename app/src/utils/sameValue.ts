/** Compares JSON values, taking null and a missing field for the same. */
export function sameValue(a: unknown, b: unknown): boolean {
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') {
    return (a ?? null) === (b ?? null);
  }
  const [left, right] = [a, b] as Record<string, unknown>[];
  return Object.keys({...a, ...b}).every(key =>
    sameValue(left?.[key], right?.[key]),
  );
}
