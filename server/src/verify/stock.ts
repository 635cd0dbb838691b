import {
  addTotals,
  EMPTY_HOLDING,
  NO_TOTALS,
  replay,
  totalsByDay,
} from '@coffee/domain';
import type {LedgerEntry, StockTotals} from '@coffee/domain';
import type {StockItemRow} from '../db/tables';
import {toTotals} from '../books/ledger/days';
import {holdingOf, toEntry} from '../books/ledger/entries';
import type {ShopScope} from '../scope/shop';
import {compare, inPages} from './rows';
import type {Report} from './rows';

const TOTALS = Object.keys(NO_TOTALS) as (keyof StockTotals)[];

/** An item's ledger in runs that never part a count from its corrections. */
async function* ledgerOf(
  {db}: ShopScope,
  {shop, id}: StockItemRow,
): AsyncGenerator<LedgerEntry[]> {
  const query = db
    .selectFrom('movements')
    .selectAll()
    .where('shop', '=', shop)
    .where('itemId', '=', id);
  let held: LedgerEntry[] = [];
  for await (const rows of inPages(query, {
    at: 'int',
    seq: 'int',
    part: 'int',
  })) {
    const run = [...held, ...rows.map(toEntry)];
    held = run.splice(run.findIndex(entry => entry.seq === run.at(-1)?.seq));
    yield run;
  }
  yield held;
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
  report: Report,
): Promise<void> {
  const {name, openingAt: at, openingSeq: seq} = item;
  const opening = at === null || seq === null ? null : {at, seq};
  const changes = new Map<string, StockTotals>();
  let holding = EMPTY_HOLDING;
  let reversed = 0;
  for await (const stored of ledgerOf(scope, item)) {
    const worked = replay(holding, stored, opening);
    if (worked.entries.length > stored.length) {
      report(`${name}: the movements do not add up to what was counted`);
    }
    stored.forEach((entry, i) => {
      if (entry.state === 'reversed') reversed += entry.qty;
      const fields = ['state', 'balance', 'avgCost', 'value'] as const;
      compare(
        `${name}, a movement on ${entry.day}`,
        entry,
        worked.entries[i],
        fields,
        report,
      );
    });
    for (const [day, totals] of totalsByDay(holding, worked.entries)) {
      changes.set(day, addTotals(changes.get(day) ?? NO_TOTALS, totals));
    }
    holding = worked.holding;
  }
  if (reversed !== 0)
    report(`${name}: a reversal does not cancel its movement`);
  compare(name, holdingOf(item), holding, ['balance', 'avgCost'], report);
  await verifyDays(scope, item, changes, report);
}

/** Replays every item's movements from nothing, against its balance, cost and daily totals. */
export async function verifyStock(
  scope: ShopScope,
  report: Report,
): Promise<void> {
  const items = await scope.db
    .selectFrom('stockItems')
    .selectAll()
    .where('shop', '=', scope.shop.key)
    .execute();
  for (const item of items) await verifyItem(scope, item, report);
}
