import {fromMilli, toMilli} from '../numbers/fixed';
import {DAY, localDate} from '../periods';
import type {RecentCount} from '../records/counts';
import type {OpeningStock, StockItem} from '../records/stock';
import {milliOf} from './receiving';

/**
 * A delivery is often typed in after its goods were shelved and counted. Booked on the wrong
 * side of that count, they would be added twice or not at all, so the owner is asked.
 * Opening stock settles what came before it just as a count does.
 */

export const RECENT_COUNT_DAYS = 7;
/** A surplus within this share of the delivered quantity may be the delivery itself. */
const ABOUT = 0.25;

type Lines = readonly {itemId: string; qty: number}[];

type Settled = Pick<StockItem, 'id' | 'lastCountedAt' | 'opening'>;

export type Settler = 'opening' | 'count';

export const standingOpening = ({opening}: Settled): OpeningStock | null =>
  opening && !opening.undone ? opening : null;

/** What already allows for something that happened to an item at `at`, so that the balance does not move. */
export function settledBy(item: Settled, at: number): Settler | null {
  const isLater = (time?: string | null): boolean =>
    !!time && at < Date.parse(time);
  if (isLater(standingOpening(item)?.at)) return 'opening';
  return isLater(item.lastCountedAt) ? 'count' : null;
}

const AS_OPENING = 'opening stock';

/** Opening stock as the lines of a count, for `doubtfulCounts`. */
export const openingsAsCounts = (items: readonly Settled[]): RecentCount[] =>
  items.flatMap(item => {
    const countedAt = standingOpening(item)?.at;
    return countedAt
      ? {itemId: item.id, countId: AS_OPENING, countedAt, difference: 0}
      : [];
  });

/** One day's part of a count that may or may not have included a delivery's goods. */
export interface DoubtfulCount {
  settler: Settler;
  /** When the first and the last of the delivery's items were counted. */
  first: number;
  last: number;
  itemIds: string[];
  /** The lines that found about as much extra as the delivery brings. */
  surpluses: RecentCount[];
}

/** The counts to ask about, latest first. Goods already registered were there for any count after `registeredAt`. */
export function doubtfulCounts(
  {date, lines}: {date: string; lines: Lines},
  counts: readonly RecentCount[],
  registeredAt: number,
  zone: string,
): DoubtfulCount[] {
  const delivered = new Set(lines.map(line => line.itemId));
  const sittings = new Map<string, RecentCount[]>();
  for (const line of counts) {
    const at = Date.parse(line.countedAt);
    if (!delivered.has(line.itemId) || at > registeredAt) continue;
    const key = `${line.countId} ${localDate(at, zone)}`;
    sittings.set(key, [...(sittings.get(key) ?? []), line]);
  }
  const isSurplus = ({itemId, countedAt, difference}: RecentCount): boolean => {
    const qty = milliOf(lines, itemId);
    return (
      registeredAt - Date.parse(countedAt) <= RECENT_COUNT_DAYS * DAY &&
      Math.abs(toMilli(difference) - qty) <= ABOUT * qty
    );
  };
  return [...sittings.values()]
    .map((sitting): DoubtfulCount => {
      const times = sitting.map(line => Date.parse(line.countedAt));
      return {
        settler: sitting[0]?.countId === AS_OPENING ? 'opening' : 'count',
        first: Math.min(...times),
        last: Math.max(...times),
        itemIds: sitting.map(line => line.itemId),
        surpluses: sitting.filter(isSurplus),
      };
    })
    .filter(one => one.surpluses.length || localDate(one.last, zone) === date)
    .sort((a, b) => b.last - a.last);
}

/** The counts that the owner has not been asked about yet. An edit may bring more or fewer of a count's items. */
export const newlyDoubtful = (
  counts: readonly DoubtfulCount[],
  asked: readonly DoubtfulCount[],
): DoubtfulCount[] =>
  counts.filter(
    ({first, last}) =>
      !asked.some(old => old.first <= last && first <= old.last),
  );

/** The counts since a delivery that may have come before or after some of its goods went back. A `surplus` is then a shortage. */
export const countsAroundReturn = (
  sent: {date: string; lines: Lines},
  receivedAt: number,
  counts: readonly RecentCount[],
  now: number,
  zone: string,
): DoubtfulCount[] =>
  doubtfulCounts(
    {...sent, lines: sent.lines.filter(line => line.qty > 0)},
    counts
      .filter(line => Date.parse(line.countedAt) > receivedAt)
      .map(line => ({...line, difference: -line.difference})),
    now,
    zone,
  );

/**
 * Moves a time of receipt as little as it takes to agree with the owner's answers. Asking stops
 * at the first count that came before the goods. Gives null if the owner backs out.
 */
export async function settleReceivedAt(
  assumed: number,
  counts: readonly DoubtfulCount[],
  wasOnShelf: (count: DoubtfulCount) => Promise<boolean | undefined>,
): Promise<number | null> {
  let at = assumed;
  for (const count of counts) {
    const answer = await wasOnShelf(count);
    if (answer === undefined) return null;
    if (!answer) return Math.max(at, count.last + 1);
    at = Math.min(at, count.first - 1);
  }
  return at;
}

export interface Receipt {
  receivedAt: number;
  lines: Lines;
}

/** An item whose balance does not simply follow a delivery's quantity. */
export interface SettledChange<Item> {
  item: Item;
  settler: Settler;
  /** What the balance changes by: 0, unless the delivery moves to the other side of the settler. */
  change: number;
}

/** The items for which a count or opening stock has a say when one receipt replaces another. Either may be absent. */
export function settledChanges<Item extends Settled>(
  items: readonly Item[],
  before?: Receipt,
  after?: Receipt,
): SettledChange<Item>[] {
  return items.flatMap(item => {
    function share(receipt?: Receipt): {qty: number; settler: Settler | null} {
      const qty = milliOf(receipt?.lines ?? [], item.id);
      return {
        qty,
        settler: receipt && qty ? settledBy(item, receipt.receivedAt) : null,
      };
    }
    const [old, next] = [share(before), share(after)];
    const settler = next.settler ?? old.settler;
    if (!settler || (old.qty === next.qty && old.settler === next.settler)) {
      return [];
    }
    const change = fromMilli(
      (next.settler ? 0 : next.qty) - (old.settler ? 0 : old.qty),
    );
    return {item, settler, change};
  });
}
