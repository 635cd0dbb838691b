import {headingKey, WORDS} from '../words/headings';
import type {Columns, ImportChoices} from '../records';

/** The start of a heading over one location's balances. */
export const LOCATION = /^(?:in stock|current quantity)\b ?/;

const TRACKING =
  /\b(?:track|seguir|controlar|rastrear|suivi|suivre|verfolgen|traccia|sledz|bijhouden)\b/;

/** Loyverse ends each of a store's headings with its name: "In stock [Harbour]". */
const storeOf = (heading = ''): string | undefined =>
  /\[(.*)\]$/.exec(heading.slice(0, 200))?.[1];

/** The English headings of a whole export, by column. Its order is the same in every language. */
function headingsByOrder(headings: string[]): Map<number, string> | undefined {
  const digits = headings.map(heading => /\d/.exec(heading)?.[0] ?? '-');
  const options = digits.join('').indexOf('112233');
  const firstStore = headings.findIndex(heading => storeOf(heading));
  // Five columns from Cost to Track stock; before them a default price, after them three on purchasing.
  const between = firstStore - options - 6;
  if (options < 4 || ![5, 6, 8, 9].includes(between)) return undefined;
  const cost = options + (between % 3 === 0 ? 7 : 6);
  const english = new Map([
    [0, 'handle'],
    [2, 'name'],
    ...[1, 2, 3].map(n => [options + 2 * n - 1, `option ${n} value`] as const),
    [cost, 'cost'],
    [cost + 4, 'track stock'],
  ]);
  const stores = headings.map(heading => storeOf(heading));
  for (const store of new Set(stores.filter(Boolean))) {
    const first = stores.indexOf(store);
    if (stores[first + 3] !== store) return undefined;
    english.set(first + 2, 'in stock').set(first + 3, 'low stock');
  }
  return english;
}

function headingByWords(key: string, isOfStore: boolean): string {
  if (isOfStore) {
    if (WORDS.minimum.test(key)) return 'low stock';
    return WORDS.balance.test(key) && !/\bo[pt]t?[iy]m/.test(key)
      ? 'in stock'
      : key;
  }
  if (TRACKING.test(key)) return 'track stock';
  const option = /\b[123]\b/.exec(key)?.[0];
  if (option && WORDS.value.test(key)) return `option ${option} value`;
  if (key.includes(' ')) return key;
  if (WORDS.cost.test(key)) return 'cost';
  return WORDS.name.test(key) ? 'name' : key;
}

/** The keys that a Loyverse export would have in English, or nothing for another sheet. */
export function loyverseKeys(headings: string[]): string[] | undefined {
  const byOrder = headingsByOrder(headings);
  const isKnown = (heading: string): boolean =>
    /^(?:handle|track stock)$/.test(headingKey(heading));
  if (!byOrder && !headings.some(isKnown)) return undefined;
  return headings.map((heading, i) => {
    const store = storeOf(heading);
    const key = headingKey(heading.replace(`[${store}]`, ''));
    const english = byOrder
      ? (byOrder.get(i) ?? key)
      : headingByWords(key, store !== undefined);
    return `${english} ${headingKey(store ?? '')}`.trim();
  });
}

/** A till's export has no unit or pack, its price is no cost, and each location has its own columns. */
export function tillColumns(
  keys: string[],
  shopName: string,
  choices: ImportChoices,
): Partial<Columns> {
  const find = (...names: string[]): number =>
    keys.findIndex(key => names.includes(key.trim())) + 1;
  const here = headingKey(shopName);
  const balance =
    choices.balance ??
    (find(`in stock ${here}`, `current quantity ${here}`) ||
      keys.findIndex(key => LOCATION.test(key)) + 1);
  const place = keys[balance - 1]?.replace(LOCATION, '') ?? '';
  return {
    name: find('name', 'item name'),
    balance,
    minLevel: find(
      ...['low stock', 'stock alert count'].map(key =>
        `${key} ${place}`.trim(),
      ),
    ),
    cost: find('cost', 'default unit cost'),
    unit: find('unit'),
    pack: 0,
    packSize: 0,
    extra: 0,
    costUnit: 0,
  };
}
