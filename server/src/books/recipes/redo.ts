import {MOST_REDONE, Redo} from '@coffee/domain';
import type {MenuHistory, OrderLine} from '@coffee/domain';
import {invalid} from '../../errors';
import type {ShopScope, WriteScope} from '../../scope/shop';
import {namesAny} from '../sales/orderRows';
import {idsIn, loadHistory, storeHistory} from './history';
import {UnrecipedTotals} from './unreciped';
import {postUse} from './writeOffs';
import type {Sale} from './writeOffs';

/** A change to what one product or option writes off. */
export interface HistoryChange {
  /** Its id, as orders name it. */
  id: string;
  /** The product or option that the id comes to mean. */
  means?: string | null;
  /** The date of the first past sale that it may touch. Without one it touches none. */
  from?: string | null;
  apply: (history: MenuHistory) => MenuHistory;
}

/** Bounds the memory that redoing years of sales takes. */
const SALES_AT_ONCE = 5000;

/** The sales from a date on whose lines name any of some ids. */
async function salesNaming(
  {db, shop}: ShopScope,
  ids: readonly string[],
  from: string,
): Promise<Sale[]> {
  const rows = await db
    .selectFrom('orders')
    .select(['id', 'at', 'day', 'bookedSeq', 'lines'])
    .where('shop', '=', shop.key)
    .where('day', '>=', from)
    .where('completedAt', 'is not', null)
    .where(namesAny(ids))
    .limit(MOST_REDONE + 1)
    .execute();
  if (rows.length > MOST_REDONE) {
    throw invalid(
      'applyFrom',
      `There are over ${MOST_REDONE.toLocaleString('en')} sales since then. Choose a later date`,
    );
  }
  return rows.map(({id, at, day, bookedSeq, ...row}) => {
    const lines = JSON.parse(row.lines) as OrderLine[];
    return {orderId: id, at, date: day, bookedSeq, lines, before: lines};
  });
}

interface Plan {
  redo: Redo;
  /** The sales since the change's date that name its product or option. */
  named: Sale[];
  /** Those of them whose write-offs are redone. */
  sales: Sale[];
}

export async function planRedo(
  scope: ShopScope,
  {id, means, from, apply}: HistoryChange,
): Promise<Plan> {
  const ids = means ? [id, means] : [id];
  let history = await loadHistory(scope, ids);
  const aliases = history.matches.flatMap(one =>
    one.to === id ? one.sent : [],
  );
  const named = from ? await salesNaming(scope, [id, ...aliases], from) : [];
  if (named.length > 0) {
    const others = idsIn(named.flatMap(sale => sale.lines));
    history = await loadHistory(scope, [...ids, ...others]);
  }
  const redo = new Redo(history, apply(history));
  return {
    redo,
    named,
    sales: named.filter(sale => redo.touchedLines(sale).length > 0),
  };
}

/** The one way in which the menu's history changes. Gives the number of sales redone. */
export async function changeHistory(
  scope: WriteScope,
  change: HistoryChange,
): Promise<number> {
  const {redo, named, sales} = await planRedo(scope, change);
  await storeHistory(scope, redo.before, redo.after);
  if (!change.from || sales.length === 0) return 0;
  const unreciped = new UnrecipedTotals(scope);
  for (const sale of named) unreciped.count(redo.was, sale.lines, sale, -1);
  // Counted afresh, since a sale may be older than the product's history.
  await unreciped.clear(change.id, change.from);
  for (const sale of named) unreciped.count(redo.now, sale.lines, sale, 1);
  for (let done = 0; done < sales.length; done += SALES_AT_ONCE) {
    // The lines that are redone come first, since they take all that their recipes say.
    const some = sales.slice(done, done + SALES_AT_ONCE).map(sale => ({
      ...sale,
      lines: [
        ...new Set([...redo.touchedLines(sale), ...sale.lines]),
      ] as OrderLine[],
    }));
    await postUse(scope, some, redo.now, (sale, taken) =>
      redo.usedBy(sale, taken),
    );
  }
  await unreciped.save();
  return sales.length;
}
