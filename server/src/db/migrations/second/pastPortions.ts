import {dueOf, mixRowsOf, shareOut, sharesByLine, sumBy} from '@coffee/domain';
import type {Ingredients, Milli, Recipes, SoldLine} from '@coffee/domain';
import type {CodeOf} from '../../codes';

const NO_LINES: readonly SoldLine[] = [{name: '', qty: 1}];

/**
 * Format 1 kept what each order took, but neither which line took it nor any earlier recipe. An
 * order of one product shows that product's recipe at the time, so the orders that follow it are
 * shared by what it took, unless today's recipes explain them exactly.
 */
export class PastPortions {
  /** By the code of a product in one size. */
  private readonly lastTaken = new Map<number | undefined, Ingredients>();

  constructor(private readonly recipes: Recipes) {}

  /** One order's write-offs. Orders are given oldest first. */
  withShares<Sale extends {itemId: string; qty: Milli}>(
    sales: readonly Sale[],
    sold: readonly SoldLine[],
    codeOf: CodeOf,
  ): (Sale & {shares: string})[] {
    const today = (sold.length > 0 ? sold : NO_LINES).map(line => {
      const {ingredients, gaps} = this.recipes.read(line);
      const codes = mixRowsOf(line).map(codeOf);
      const isKnown =
        this.lastTaken.has(codes[0]) || gaps[0]?.kind !== 'product';
      return {codes, qty: line.qty, ingredients, isKnown};
    });
    const code = today[0]?.codes[0];
    if (today.every(line => line.codes[0] === code)) {
      const portions = sumBy(today, line => line.qty);
      this.lastTaken.set(
        code,
        new Map(sales.map(({itemId, qty}) => [itemId, -qty / portions])),
      );
    }
    const then = today.map(line => ({
      ...line,
      ingredients: this.lastTaken.get(line.codes[0]) ?? line.ingredients,
    }));
    const unknown = today.map(line => (line.isKnown ? 0 : line.qty));

    return sales.map(sale => {
      const dueBy = (lines: typeof today): Milli[] =>
        lines.map(line => Math.round(dueOf(line, sale.itemId)));
      const restOf = (due: Milli[]): Milli => -sale.qty - sumBy(due, Number);
      const due = dueBy(restOf(dueBy(today)) === 0 ? today : then);
      const rest = restOf(due);
      // What no recipe explains goes to a product whose recipe is lost, if there is one.
      const extra = shareOut(
        rest,
        rest > 0 && unknown.some(Boolean) ? unknown : due,
      );
      const taken = due.map((qty, i) => qty + (extra[i] ?? 0));
      return {...sale, shares: sharesByLine(today, taken)};
    });
  }
}
