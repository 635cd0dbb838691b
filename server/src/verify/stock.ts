import {
  addTotals,
  EMPTY_HOLDING,
  foldSales,
  inLedgerOrder,
  NO_TOTALS,
  replay,
  totalsByDate,
} from '@coffee/domain';
import type {LedgerEntry, Placed, StockTotals} from '@coffee/domain';
import {toTotals} from '../books/ledger/days';
import {entriesFrom} from '../books/ledger/entries';
import {heldIn, toMoveRow} from '../books/ledger/rows';
import {toSale, writeOffsOf} from '../books/ledger/sales';
import {MixCosts} from '../db/mixTotals';
import {inPages} from '../db/paging';
import type {StockItemRow} from '../db/tables';
import type {ShopScope} from '../scope/shop';
import {compare, compareTotals} from './rows';
import type {Report} from './rows';

const TOTALS = Object.keys(NO_TOTALS) as (keyof StockTotals)[];

/** An item's moves, with its runs made afresh from the single write-offs. */
async function movesOf(
  scope: ShopScope,
  {id}: StockItemRow,
  stored: LedgerEntry[],
): Promise<Placed[]> {
  const query = writeOffsOf(scope, id);
  let moves: Placed[] = stored.filter(entry => entry.type !== 'sale');
  for await (const rows of inPages(query, {at: 'int', seq: 'int'})) {
    moves = foldSales([...moves, ...rows.map(toSale)].sort(inLedgerOrder));
  }
  return moves;
}

async function verifyDays(
  {db}: ShopScope,
  item: StockItemRow,
  changes: Map<string, StockTotals>,
  report: Report,
): Promise<void> {
  const rows = await db
    .selectFrom('stockDays')
    .selectAll()
    .where('shop', '=', item.shop)
    .where('itemId', '=', item.id)
    .execute();
  const stored = new Map(rows.map(row => [row.day, toTotals(row)]));
  let [has, due] = [NO_TOTALS, NO_TOTALS];
  for (const day of [
    ...new Set([...stored.keys(), ...changes.keys()]),
  ].sort()) {
    has = stored.get(day) ?? has;
    due = addTotals(due, changes.get(day) ?? NO_TOTALS);
    compare(`${item.name} on ${day}`, has, due, TOTALS, report);
  }
}

async function verifyItem(
  scope: ShopScope,
  item: StockItemRow,
  costs: MixCosts,
  report: Report,
): Promise<void> {
  const stored = await entriesFrom(scope, item.id, {at: 0, seq: 0});
  const {entries, held} = replay(
    EMPTY_HOLDING,
    await movesOf(scope, item, stored),
  );
  const [has = [], due = []] = [stored, entries].map(side =>
    side.map(entry => toMoveRow(item.shop, entry)),
  );
  compareTotals(
    row =>
      `${item.name}, movement ${row.at}-${row.seq}-${row.part} on ${row.date}`,
    has,
    due,
    [
      'balance',
      'qty',
      'avgCost',
      'value',
      'state',
      'lastAt',
      'lastSeq',
      'shares',
    ],
    report,
  );
  compare(item.name, heldIn(item), held, ['balance', 'avgCost'], report);
  await verifyDays(scope, item, totalsByDate(EMPTY_HOLDING, entries), report);
  for (const next of entries) costs.count({next});
}

/** Replays every item's movements from nothing, against its balance, cost and daily totals, and the products' costs. */
export async function verifyStock(
  scope: ShopScope,
  report: Report,
): Promise<void> {
  const items = await scope.db
    .selectFrom('stockItems')
    .selectAll()
    .where('shop', '=', scope.shop.key)
    .execute();
  const costs = new MixCosts(scope);
  for (const item of items) await verifyItem(scope, item, costs, report);
  for (const span of await costs.differingSpans())
    report(`Costs by product in ${span} differ from the ledger`);
}
