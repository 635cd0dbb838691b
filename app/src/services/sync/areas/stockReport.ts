import {addQuantities, flowOf, localDate} from '@coffee/domain';
import type {StockReport, StockValues} from '@coffee/domain';
import type {Area} from '../area';
import type {Edit} from '../edit';
import {isBefore, movesOf, valueOf, type Move} from './effects';

type Line = StockReport['items'][number];

const NO_FIGURES = {
  openingValue: 0,
  received: 0,
  used: 0,
  wasted: 0,
  countVariance: 0,
  other: 0,
  closingValue: 0,
  openingQty: 0,
  receivedQty: 0,
  usedQty: 0,
  wastedQty: 0,
  countVarianceQty: 0,
  closingQty: 0,
};
type Column = [
  value: keyof StockValues,
  qty: keyof typeof NO_FIGURES | null,
  sign: number,
];

const COLUMNS: Record<string, Column> = {
  opening: ['openingValue', 'openingQty', 1],
  received: ['received', 'receivedQty', 1],
  used: ['used', 'usedQty', -1],
  wasted: ['wasted', 'wastedQty', -1],
  variance: ['countVariance', 'countVarianceQty', 1],
  other: ['other', null, 1],
  closing: ['closingValue', 'closingQty', 1],
};

/** An edit's movements, each followed by the adjustment that keeps a later count true. */
const entriesOf = (edit: Edit): Move[] =>
  movesOf(edit).flatMap(move => {
    const at = edit.items[move.itemId]?.lastCountedAt ?? '';
    const total = valueOf(move, edit);
    if (!isBefore(move, at)) return {...move, total};
    const {itemId} = move;
    const kind = 'inventory_adjust';
    return [
      {...move, total},
      {itemId, kind, qty: -move.qty, total: -total, at},
    ];
  });

export const stockReportArea: Area = {
  overlays: {
    getStockReport: (start, edit, {args, shop}) =>
      entriesOf(edit).reduce((report, move) => {
        const {itemId, kind, qty, total = 0} = move;
        const item = edit.items[itemId];
        const date = localDate(Date.parse(move.at), shop.timeZone);
        if (!item || date > args.to) return report;
        const flow = flowOf({kind, qty: move.isReversal ? -qty : qty});
        const first = date < args.from ? 'opening' : (flow ?? 'other');
        const old = report.items.find(line => line.itemId === itemId);
        const {name, unit} = item;
        const line: Line = {...NO_FIGURES, itemId, name, unit, ...old};
        const next = {...report};
        for (const column of [first, 'closing']) {
          const [valueKey, qtyKey, sign] = COLUMNS[column] as Column;
          next[valueKey] += sign * total;
          line[valueKey] += sign * total;
          if (qtyKey) line[qtyKey] = addQuantities(line[qtyKey], sign * qty);
        }
        next.items = old
          ? report.items.map(one => (one === old ? line : one))
          : [...report.items, line];
        return next;
      }, start),
  },
};
