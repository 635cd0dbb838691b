import {addShare, packShares, sharesOf} from '../books/shares';
import type {Shares} from '../books/shares';
import type {Ingredients} from '../menu/recipes';
import {sumBy} from '../numbers/fixed';
import type {Milli} from '../numbers/fixed';

/** A line of an order, with the codes of its rows in the product mix. */
export interface CodedLine {
  codes: readonly number[];
  qty: number;
  /** Of one portion. */
  ingredients: Ingredients;
}

export const dueOf = (line: CodedLine, itemId: string): Milli =>
  line.qty * (line.ingredients.get(itemId) ?? 0);

/** The packed shares of a move, given what each line took of it. */
export function sharesByLine(
  lines: readonly CodedLine[],
  taken: readonly Milli[],
): string {
  const shares: Shares = new Map();
  lines.forEach(({codes}, i) => {
    const qty = taken[i];
    if (qty) for (const code of codes) addShare(shares, code, qty);
  });
  return packShares(shares, sumBy(taken, Number));
}

/**
 * Shares what an order takes of an item among its lines, by their recipes. Where those say
 * something else, as for an archived item, a move that stands unchanged keeps its shares, and
 * in any other the first lines are served first.
 */
export function sharesOfUse(
  lines: readonly CodedLine[],
  {itemId, qty}: {itemId: string; qty: Milli},
  standing?: {qty: Milli; shares?: string},
): string | undefined {
  const due = lines.map(line => dueOf(line, itemId));
  const stands =
    standing?.qty === qty &&
    sumBy(due, Number) !== -qty &&
    [...sharesOf([standing]).keys()].every(code =>
      lines.some(line => line.codes.includes(code)),
    );
  if (stands) return standing.shares;
  let left = -qty;
  return sharesByLine(
    lines,
    due.map(wanted => {
      const taken = Math.min(wanted, left);
      left -= taken;
      return taken;
    }),
  );
}
