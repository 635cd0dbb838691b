import {localDate, Redo} from '@coffee/domain';
import type {MenuHistory, OrderLine} from '@coffee/domain';
import {sql} from 'kysely';
import type {SqlBool} from 'kysely';
import {invalid} from '../../errors';
import type {ShopScope, WriteScope} from '../../scope/shop';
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
    // The engines differ in LIKE, and share no other search for text.
    .where(eb =>
      eb.or(
        ids.map(
          id =>
            sql<SqlBool>`replace(lines, ${JSON.stringify(id)}, '') <> lines`,
        ),
      ),
    )
    .execute();
  return rows.map(({id, at, day, bookedSeq, ...row}) => {
    const lines = JSON.parse(row.lines) as OrderLine[];
    return {orderId: id, at, date: day, bookedSeq, lines, before: lines};
  });
}

/** The booked sales whose write-offs a change redoes. */
export async function planRedo(
  scope: ShopScope,
  {id, means, from, apply}: HistoryChange,
): Promise<{redo: Redo; sales: Sale[]}> {
  if (from && from > localDate(scope.now, scope.shop.timeZone))
    throw invalid('applyFrom', 'Choose today or an earlier date');
  const ids = means ? [id, means] : [id];
  let history = await loadHistory(scope, ids);
  const aliases = history.matches.flatMap(one =>
    one.to === id ? one.sent : [],
  );
  const named = from ? await salesNaming(scope, [id, ...aliases], from) : [];
  if (named.length > 0) {
    const others = named.flatMap(sale => idsIn(sale.lines));
    history = await loadHistory(scope, [...ids, ...others]);
  }
  const redo = new Redo(history, apply(history));
  return {
    redo,
    sales: named.filter(sale => redo.touchedLines(sale).length > 0),
  };
}

/** The one way in which the menu's history changes. Gives the number of sales redone. */
export async function changeHistory(
  scope: WriteScope,
  change: HistoryChange,
): Promise<number> {
  const {redo, sales} = await planRedo(scope, change);
  await storeHistory(scope, redo.before, redo.after);
  const unreciped = new UnrecipedTotals(scope);
  for (const sale of sales) {
    unreciped.count(redo.was, sale.lines, sale, -1);
    unreciped.count(redo.now, sale.lines, sale, 1);
  }
  await postUse(scope, sales, (sale, standing) => redo.usedBy(sale, standing));
  await unreciped.save();
  return sales.length;
}
