import {shiftAt} from '@coffee/domain';
import {insertRows} from '../../db/bulk';
import type {OrderRow} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';
import {findNamed} from '../feed/matches';
import {jsonOrNull, refundsIn} from './orderRows';
import {followOrders} from './ratings';
import type {Change} from './runningTotals';
import {SalesTotals} from './salesTotals';
import {shiftsDuring, uncheckShifts} from './shifts';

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
  const sent = changes.map(({row}) => row);
  const timeline = await shiftsDuring(
    scope,
    sent.flatMap(row => [row, ...refundsIn(row)].map(({at}) => at)),
  );
  const shifts = await findNamed(
    scope,
    'shifts',
    sent.map(row => row.shiftId),
  );
  const staff = await findNamed(
    scope,
    'staff',
    sent.map(row => row.staffId),
  );
  const totals = new SalesTotals(scope);
  const rows: OrderRow[] = [];
  for (const {row, before} of changes) {
    const barista = staff.get(row.staffId ?? '')?.id ?? row.staffId;
    const shift =
      shifts.get(row.shiftId ?? '') ??
      shiftAt(timeline, row.at, ({staffId}) => staffId === barista);
    const refundShifts = refundsIn(row).map(({at}) =>
      shiftAt(timeline, at, ({id}) => id === shift?.id),
    );
    const next = {
      ...row,
      servedIn: shift?.id ?? null,
      servedBy: barista ?? shift?.staffId ?? null,
      refundedIn: jsonOrNull(refundShifts.map(one => one?.id ?? null)),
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
      'tax',
      'tip',
      'refunds',
      'origins',
      'bookedSeq',
      'version',
      'lines',
      ...ATTRIBUTION,
    ],
  });
  await totals.save();
  await uncheckShifts(scope, totals.changedTills());
  await followOrders(scope, rows);
}
