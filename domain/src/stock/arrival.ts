import {toMilli} from '../numbers/fixed';
import {DAY, localDate} from '../periods';
import type {RecentCount} from '../records/counts';
import {milliOf} from './receiving';

/**
 * A delivery is often typed in after its goods were shelved and counted. Booked on the wrong
 * side of that count, they would be added twice or not at all, so the owner is asked.
 */

export const RECENT_COUNT_DAYS = 7;
/** A surplus within this share of the delivered quantity may be the delivery itself. */
const ABOUT = 0.25;

type Lines = readonly {itemId: string; qty: number}[];

/** One day's part of a count that may or may not have included a delivery's goods. */
export interface DoubtfulCount {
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
    .map(sitting => {
      const times = sitting.map(line => Date.parse(line.countedAt));
      return {
        first: Math.min(...times),
        last: Math.max(...times),
        itemIds: sitting.map(line => line.itemId),
        surpluses: sitting.filter(isSurplus),
      };
    })
    .filter(one => one.surpluses.length || localDate(one.last, zone) === date)
    .sort((a, b) => b.last - a.last);
}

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

/** The items whose last count has to be corrected when one receipt replaces another. Either may be absent. */
export function itemsCountedSince<
  Item extends {id: string; lastCountedAt: string | null},
>(items: readonly Item[], before?: Receipt, after?: Receipt): Item[] {
  return items.filter(({id, lastCountedAt}) => {
    if (lastCountedAt === null) return false;
    const counted = (receipt?: Receipt): number =>
      receipt && receipt.receivedAt < Date.parse(lastCountedAt)
        ? milliOf(receipt.lines, id)
        : 0;
    return counted(before) !== counted(after);
  });
}
