import {addDays, localDate, MOVES, reasonOf, roundNano} from '@coffee/domain';
import type {LedgerEntry, Nano, Period} from '@coffee/domain';
import {totalsAt} from '../../../books/ledger/days';
import {historyPage} from '../../../books/ledger/history';
import type {StockItemRow} from '../../../db/tables';
import {findRows} from '../../../scope/records';
import type {ShopScope} from '../../../scope/shop';
import type {ExportTable, Value} from './table';

interface Line {
  itemId: string;
  date: string;
  kind: string;
  value: number;
  /** Missing where the line is a value that no movement carries. */
  move?: LedgerEntry;
}

/**
 * Rounds movements so that they add up to the stock report, which rounds once for each item
 * and column: what one rounding leaves over goes into the next of its kind.
 */
function carryingRound(): (row: LedgerEntry) => number {
  const sums = new Map<string, Nano>();
  return row => {
    const {value} = row;
    if (row.state !== 'live') return roundNano(value);
    const key = row.itemId + MOVES[row.type].column;
    const before = sums.get(key) ?? 0n;
    sums.set(key, before + value);
    return roundNano(before + value) - roundNano(before);
  };
}

function cellsOf(
  {date, kind, value, move}: Line,
  item: StockItemRow | undefined,
  currency: string,
): Value[] {
  const isLive = move?.state === 'live';
  return [
    date,
    move?.at,
    item?.name,
    kind,
    move && reasonOf(move),
    move?.qty,
    move && item?.unit,
    value,
    currency,
    isLive ? move.balance : null,
    isLive ? null : move?.state,
    move?.note,
    kind === 'manual' ? null : move?.refId,
  ].map(cell => cell ?? null);
}

/** Each item's opening value, its movements, and what they leave unexplained: together, its closing value. */
export function movementsTable({from, to}: Period): ExportTable {
  const stock = new Map<string, StockItemRow>();
  const written = new Map<string, number>();
  const valueOf = carryingRound();

  function write(line: Line): Line {
    written.set(line.itemId, (written.get(line.itemId) ?? 0) + line.value);
    return line;
  }

  /** The lines that bring each item's sum so far to its value at the end of a date. */
  async function levelWith(
    scope: ShopScope,
    end: string,
    label: Pick<Line, 'date' | 'kind'>,
  ): Promise<Line[]> {
    return [...(await totalsAt(scope, end))].flatMap(([itemId, totals]) => {
      const value = roundNano(totals.value) - (written.get(itemId) ?? 0);
      return value === 0 ? [] : write({...label, itemId, value});
    });
  }

  return {
    columns: {
      Date: 'text',
      Time: 'time',
      Item: 'text',
      Kind: 'text',
      Reason: 'text',
      Quantity: 'quantity',
      Unit: 'text',
      Value: 'money',
      Currency: 'text',
      'Balance after': 'quantity',
      Status: 'text',
      Note: 'text',
      Reference: 'text',
    },
    async page(scope, paging) {
      const {currency, timeZone} = scope.shop;
      const today = localDate(scope.now, timeZone);
      const {items: moves, nextCursor} = await historyPage(
        scope,
        {from, to, ...paging},
        'asc',
      );
      const first = {date: from, kind: 'opening_value'};
      const last = {date: to < today ? to : today, kind: 'other'};
      const lines = [
        ...(paging.cursor
          ? []
          : await levelWith(scope, addDays(from, -1), first)),
        ...moves.map(move =>
          write({
            itemId: move.itemId,
            date: move.date,
            kind: MOVES[move.type].kind,
            value: valueOf(move),
            move,
          }),
        ),
        ...(nextCursor ? [] : await levelWith(scope, to, last)),
      ];
      const unseen = lines
        .map(line => line.itemId)
        .filter(id => !stock.has(id));
      for (const [id, item] of await findRows(scope, 'stockItems', unseen))
        stock.set(id, item);
      const items = lines.map(line =>
        cellsOf(line, stock.get(line.itemId), currency),
      );
      return {items, nextCursor};
    },
  };
}
