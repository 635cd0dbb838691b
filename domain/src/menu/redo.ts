import type {MenuHistory} from './history';
import {addIngredient} from './recipes';
import type {Ingredients} from './recipes';
import {Recipes} from './writeOffs';
import type {Booked, SoldLine} from './writeOffs';

/** How far back sales are redone when a name that the service sends gets a meaning. */
export const MATCH_DAYS = 90;
/** The most sales that one edit goes through. */
export const MOST_REDONE = 100_000;

export interface BookedSale extends Booked {
  lines: readonly SoldLine[];
}

/** A change to the menu's history, and what it does to sales already booked. */
export class Redo {
  readonly was: Recipes;
  readonly now: Recipes;

  constructor(
    readonly before: MenuHistory,
    readonly after: MenuHistory,
  ) {
    this.was = new Recipes(before);
    this.now = new Recipes(after);
  }

  /** The lines of a sale that now come under another version of a recipe or an option. */
  touchedLines(sale: BookedSale): SoldLine[] {
    return sale.lines.filter(line => {
      const was = this.was.portionOf(line, sale);
      const now = this.now.portionOf(line, sale);
      return (
        was.unreciped !== now.unreciped ||
        was.parts.length !== now.parts.length ||
        was.parts.some(({usage}, index) => usage !== now.parts[index]?.usage)
      );
    });
  }

  /**
   * What a sale writes off in place of `standing`. Its other lines keep what they took, which
   * may be less than their recipes say: an item that was archived then gave nothing.
   */
  usedBy(sale: BookedSale, standing: Ingredients = new Map()): Ingredients {
    const touched = this.touchedLines(sale);
    const used = this.now.usedBy(touched, sale);
    const rest = sale.lines.filter(line => !touched.includes(line));
    if (rest.length === 0) return used;
    const shared = this.was.usedBy(touched, sale);
    const due = this.was.usedBy(rest, sale);
    for (const [itemId, taken] of standing) {
      const isShared = shared.has(itemId) || used.has(itemId);
      const kept = isShared ? Math.min(taken, due.get(itemId) ?? 0) : taken;
      if (kept > 0) addIngredient(used, itemId, kept);
    }
    return used;
  }
}
