import {currencyDigits, toMajor} from '../numbers/money';
import type {Unit} from '../numbers/quantity';

export type RecordKind =
  | 'shop'
  | 'expense'
  | 'item'
  | 'movement'
  | 'delivery'
  | 'return'
  | 'batch'
  | 'waste'
  | 'supplier'
  | 'purchaseOrder'
  | 'area'
  | 'series'
  | 'count'
  | 'category'
  | 'product'
  | 'option'
  | 'staff'
  | 'note'
  | 'shift'
  | 'feedback'
  | 'review'
  | 'alert';

/** What a write does to the owner's records. The outbox and the server's checks both work from it. */
export interface EditSpec {
  /** A `patch` sets fields of its record. An `act` does anything else, such as finishing a count. */
  does: 'create' | 'patch' | 'act' | 'delete';
  record: RecordKind;
  /** Where the request, or its record, holds the ids of other records. `*` stands for each entry of a list. */
  names?: {readonly [Kind in RecordKind]?: readonly string[]};
}

export interface NamedRecord {
  kind: RecordKind;
  id: string;
  /** Where it was found, such as `lines.0.itemId`. */
  field: string;
  /** For a stock item, the unit that its quantity was typed in, if the request says. */
  unit?: Unit;
}

/** The other records that a request or a record names. */
export function recordsNamed(
  {names = {}}: Pick<EditSpec, 'names'>,
  value: unknown,
): NamedRecord[] {
  const named: NamedRecord[] = [];
  function follow(
    kind: RecordKind,
    at: unknown,
    steps: string[],
    path: string,
  ): void {
    const [step, ...rest] = steps;
    if (step === undefined || typeof at !== 'object' || at === null) return;
    const holder = at as Record<string, unknown> & {unit?: Unit};
    for (const key of step === '*' ? Object.keys(holder) : [step]) {
      const next = holder[key];
      if (typeof next === 'string') {
        named.push({kind, id: next, field: path + key, unit: holder.unit});
      } else {
        follow(kind, next, rest, `${path}${key}.`);
      }
    }
  }
  for (const [kind, paths] of Object.entries(names)) {
    for (const path of paths)
      follow(kind as RecordKind, value, path.split('.'), '');
  }
  return named;
}

/** The fields that hold money, wherever they stand in a request. */
const AMOUNTS = new Set([
  'amount',
  'otherCharges',
  'price',
  'tax',
  'total',
  'unitCost',
]);

/** An amount with the same face value in another currency: 500.00 dollars become 500 yen. */
export const atFaceValue = (
  minor: number,
  from: string,
  to: string,
  decimals = 0,
): number =>
  toMajor(minor, from)
    .times(10 ** currencyDigits(to))
    .toDecimalPlaces(decimals)
    .toNumber();

/** A request with every amount in it at its face value in another currency. */
export function retyped(value: unknown, from: string, to: string): unknown {
  if (Array.isArray(value)) return value.map(one => retyped(one, from, to));
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([name, inner]) => [
      name,
      AMOUNTS.has(name) && typeof inner === 'number'
        ? atFaceValue(inner, from, to, name === 'unitCost' ? 9 : 0)
        : retyped(inner, from, to),
    ]),
  );
}
