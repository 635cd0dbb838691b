import {groupBy, inLedgerOrder, sumBy} from '@coffee/domain';
import type {LedgerEntry, Page} from '@coffee/domain';
import {pageRows} from '../../db/paging';
import type {PageQuery} from '../../db/paging';
import type {MoveRow} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';
import {LONGEST_RUN} from './history';
import {toEntry} from './rows';

/** A page of an item's ledger, newest first, with all the sales of a date as one entry at the last of them. */
export async function dailyHistoryPage(
  {db, shop}: ShopScope,
  itemId: string,
  paging: PageQuery,
): Promise<Page<LedgerEntry>> {
  const ledger = db
    .selectFrom('moves')
    .selectAll()
    .where('shop', '=', shop.key)
    .where('itemId', '=', itemId);
  const {items: rows, nextCursor} = await pageRows(
    ledger.where(eb => eb.or([eb('qty', '<>', 0), eb('type', '<>', 'count')])),
    paging,
    {by: {at: 'int', seq: 'int', part: 'int'}, direction: 'desc'},
  );
  const [newest, oldest] = [rows[0], rows.at(-1)];
  if (!newest || !oldest) return {items: [], nextCursor};
  // Other moves cut a date's sales into several runs, which may lie on either side of this page.
  const near = await ledger
    .where('type', '=', 'sale')
    .where(eb =>
      eb.between('at', oldest.at - LONGEST_RUN, newest.at + LONGEST_RUN),
    )
    .execute();
  const runsByDate = groupBy(near.sort(inLedgerOrder), run => run.date);

  function entriesOf(row: MoveRow): LedgerEntry[] {
    if (row.type !== 'sale') return [toEntry(row)];
    const runs = runsByDate.get(row.date) ?? [];
    if (runs.at(-1)?.seq !== row.seq) return [];
    return [
      {
        ...toEntry(row),
        at: row.lastAt,
        seq: row.lastSeq,
        qty: sumBy(runs, run => run.qty),
        value: runs.reduce((sum, run) => sum + BigInt(run.value), 0n),
      },
    ];
  }
  const items = rows.flatMap(entriesOf).sort((a, b) => inLedgerOrder(b, a));
  return {items, nextCursor};
}
