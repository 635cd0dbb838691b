export type Report = (problem: string) => void;

/** Reports the first field in which what is stored differs from what was worked out. */
export function compare<T extends object>(
  what: string,
  stored: Partial<T> | undefined,
  worked: Partial<T> | undefined,
  fields: readonly (keyof T & string)[],
  report: Report,
): void {
  for (const field of fields) {
    const [has, due] = [
      String(stored?.[field] ?? 0),
      String(worked?.[field] ?? 0),
    ];
    if (has !== due)
      return report(`${what}: ${field} is ${has}, but the records give ${due}`);
  }
}

/** Compares two sets of totals by key. A missing row counts as zeros. */
export function compareTotals<T extends object>(
  nameOf: (row: T) => string,
  stored: readonly T[],
  worked: readonly T[],
  fields: readonly (keyof T & string)[],
  report: Report,
): void {
  const byName = (rows: readonly T[]): Map<string, T> =>
    new Map(rows.map(row => [nameOf(row), row]));
  const [has, due] = [byName(stored), byName(worked)];
  for (const name of new Set([...has.keys(), ...due.keys()])) {
    compare(name, has.get(name), due.get(name), fields, report);
  }
}
