import type {Milli} from '../numbers/fixed';

/**
 * How much of a sale's move went into each row of the product mix, by the row's code. The rows of
 * sizes add up to the move. An option's row repeats what the lines with that option took.
 */
export type Shares = Map<number, Milli>;

/** A sale's move. It carries its shares as text, which is read only where its value changes. */
interface Shared {
  qty: Milli;
  shares?: string;
}

export function addShare(shares: Shares, code: number, qty: Milli): void {
  shares.set(code, (shares.get(code) ?? 0) + qty);
}

/** "3,7:18000": row 3 took all that was `taken`, and row 7 took 18 g of it. */
export const packShares = (shares: Shares, taken: Milli): string =>
  [...shares]
    .sort(([a], [b]) => a - b)
    .map(([code, qty]) => (qty === taken ? code : `${code}:${qty}`))
    .join();

/** The shares of some moves together. */
export function sharesOf(moves: readonly Shared[]): Shares {
  const all: Shares = new Map();
  for (const {qty, shares} of moves) {
    for (const share of shares ? shares.split(',') : []) {
      const colon = share.indexOf(':');
      const taken = colon < 0 ? -qty : Number(share.slice(colon + 1));
      addShare(all, parseInt(share, 10), taken);
    }
  }
  return all;
}
