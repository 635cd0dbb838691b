import {shiftAt} from '@coffee/domain';
import {insertRows} from '../../db/bulk';
import type {OrderRow} from '../../db/tables';
import {findRows} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';
import {followOrders} from './ratings';
import {shiftsAround} from './shifts';
import type {Change} from './runningTotals';
import {SalesTotals} from './salesTotals';

const ATTRIBUTION = ['servedIn', 'servedBy', 'refundedIn'] as const;

/**
 * The one way in which orders are stored: each with its shift and barista worked out,
 * and the totals and its feedback brought into line. A row passed as its own `before`
 * is written only if its attribution has changed.
 */
export async function storeOrders(
  scope: ShopScope,
  changes: readonly Change<OrderRow>[],
): Promise<void> {
  const timeline = await shiftsAround(
    scope,
    changes.flatMap(({row}) => [row.at, row.refundedAt ?? row.at]),
  );
  const named = await findRows(
    scope,
    'shifts',
    changes.flatMap(({row}) => row.shiftId ?? []),
  );
  const totals = new SalesTotals(scope);
  const rows: OrderRow[] = [];
  for (const {row, before} of changes) {
    const shift = row.shiftId
      ? named.get(row.shiftId)
      : shiftAt(timeline, row.at);
    const refundShift =
      row.refundedAt === null ? undefined : shiftAt(timeline, row.refundedAt);
    const next = {
      ...row,
      servedIn: row.shiftId ?? shift?.id ?? null,
      servedBy: row.staffId ?? shift?.staffId ?? null,
      refundedIn: refundShift?.id ?? null,
    };
    if (row === before && ATTRIBUTION.every(key => next[key] === row[key]))
      continue;
    totals.countOrder(before, -1);
    totals.countOrder(next, 1);
    rows.push(next);
  }
  await insertRows(scope.db, 'orders', rows, {
    key: ['shop', 'id'],
    set: [
      'status',
      'day',
      'at',
      'placedAt',
      'completedAt',
      'refundedAt',
      'paymentMethod',
      'shiftId',
      'staffId',
      'total',
      'version',
      'lines',
      ...ATTRIBUTION,
    ],
  });
  await totals.save();
  await followOrders(scope, rows);
}
