import {
  addDays,
  addQuantities,
  addTotals,
  eachDay,
  fromMilli,
  holdingOf,
  inPeriod,
  NO_TOTALS,
  reportLine,
  sumStockReport,
  toMilli,
  toNano,
  totalsBehind,
  totalsByDate,
  wasteShares,
} from '@coffee/domain';
import type {Period, StockTotals, WasteShare} from '@coffee/domain';
import type {Area} from '../area';
import {ledgersAfter, type Projected} from './ledger';

/** What the edits add to an item's running totals by the end of a date. */
function addedBy({
  base,
  late,
  recent,
}: Projected): (date: string) => StockTotals {
  // A reversal counts here, since the cached totals still hold what it reverses.
  const entries = [...late, ...recent].map(entry => ({
    ...entry,
    state: 'live' as const,
  }));
  const days = [...totalsByDate(holdingOf(base), entries)];
  return until =>
    days.reduce(
      (sum, [date, totals]) => (date <= until ? addTotals(sum, totals) : sum),
      NO_TOTALS,
    );
}

const wasteWith = (
  known: WasteShare[] = [],
  {late, recent}: Projected,
  period: Period,
): WasteShare[] =>
  wasteShares([
    ...known.map(({reason, qty, value}) => ({
      reason,
      qty: -toMilli(qty),
      value: -toNano(value),
    })),
    ...[...late, ...recent]
      .filter(entry => entry.type === 'waste')
      .filter(entry => inPeriod(entry.date, period)),
  ]);

export const stockReportArea: Area = {
  projections: {
    getStockReport(report, edits, {args, shop}) {
      const ledgers = ledgersAfter(edits, shop);
      const lines = new Map(report.items.map(line => [line.itemId, line]));
      const changed: Projected[] = [];
      for (const [itemId, ledger] of ledgers) {
        const added = addedBy(ledger);
        if (added(args.to) === NO_TOTALS) continue;
        const {name, unit} = ledger.base;
        const [opening, closing] = totalsBehind(
          lines.get(itemId),
          holdingOf(ledger.base),
        );
        const figures = reportLine(
          addTotals(opening, added(addDays(args.from, -1))),
          addTotals(closing, added(args.to)),
        );
        lines.set(itemId, {
          itemId,
          name,
          unit,
          ...lines.get(itemId),
          ...figures,
          waste: wasteWith(lines.get(itemId)?.waste, ledger, args),
        });
        changed.push(ledger);
      }
      if (changed.length === 0) return report;
      return {
        ...report,
        ...sumStockReport([...lines.values()], report),
        ...(changed.some(ledger => ledger.estimated) && {estimated: true}),
      };
    },
    getBalanceHistory(history, edits, {args, shop}) {
      const ledger = ledgersAfter(edits, shop).get(args.id);
      if (!ledger) return history;
      const added = addedBy(ledger);
      return {
        days: history.days.map(({date, balance}) => ({
          date,
          balance: addQuantities(balance, fromMilli(added(date).balance)),
        })),
      };
    },
  },
  blanks: {
    getBalanceHistory: period => ({
      days: eachDay(period).map(date => ({date, balance: 0})),
    }),
  },
};
