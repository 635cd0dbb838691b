import {cashFlow} from '@coffee/domain';
import type {
  FeedbackRow,
  OrderRow,
  ShiftTotalRow,
  StaffDayRow,
  TransactionRow,
} from '../../db/tables';
import {refundsIn} from './orderRows';
import {entry, RunningTotals} from './runningTotals';
import type {Sign, TotalsTable} from './runningTotals';

export const NO_SHIFT_TOTALS = {
  orderCount: 0,
  revenue: 0,
  refunds: 0,
  tips: 0,
  cashTaken: 0,
  cashRefunds: 0,
  cashPaidOut: 0,
  ratingCount: 0,
  ratingSum: 0,
};
const SHIFT_COLUMNS = Object.keys(
  NO_SHIFT_TOTALS,
) as (keyof typeof NO_SHIFT_TOTALS)[];

/** What a write changes in the totals of shifts and of baristas' days. */
export class SalesTotals extends RunningTotals {
  private readonly shifts = new Map<string, ShiftTotalRow>();
  private readonly days = new Map<string, StaffDayRow>();

  private shift(id: string): ShiftTotalRow {
    return entry(this.shifts, id, () => ({
      shop: this.scope.shop.key,
      id,
      ...NO_SHIFT_TOTALS,
    }));
  }

  countOrder(order: OrderRow | undefined, sign: Sign): void {
    if (!order || order.completedAt === null) return;
    const {shop, day, servedIn} = order;
    const staffId = order.servedBy ?? '';
    const amount = sign * order.total;
    const isCash = order.paymentMethod === 'cash';
    const staffDay = entry(this.days, day + staffId, () => ({
      shop,
      day,
      staffId,
      orderCount: 0,
      revenue: 0,
    }));
    staffDay.orderCount += sign;
    staffDay.revenue += amount;
    if (servedIn) {
      const shift = this.shift(servedIn);
      shift.orderCount += sign;
      shift.revenue += amount;
      shift.tips += sign * (order.tip ?? 0);
      if (isCash) shift.cashTaken += amount;
    }
    for (const refund of refundsIn(order)) {
      if (!refund.shiftId) continue;
      const shift = this.shift(refund.shiftId);
      shift.refunds += sign * refund.amount;
      if (isCash) shift.cashRefunds += sign * refund.amount;
    }
  }

  countPaidOut({shiftId, amount}: TransactionRow, sign: Sign): void {
    if (shiftId) this.shift(shiftId).cashPaidOut += sign * amount;
  }

  countFeedback(feedback: FeedbackRow | undefined, sign: Sign): void {
    if (!feedback) return;
    const {rating, servedIn} = feedback;
    if (servedIn) {
      const shift = this.shift(servedIn);
      shift.ratingCount += sign;
      shift.ratingSum += sign * rating;
    }
  }

  /** The shifts whose till should now hold another amount. */
  changedTills(): string[] {
    return [...this.shifts.values()]
      .filter(shift => cashFlow(shift) !== 0)
      .map(shift => shift.id);
  }

  tables(): TotalsTable[] {
    return [
      {
        table: 'shiftTotals',
        rows: [...this.shifts.values()],
        key: ['shop', 'id'],
        add: SHIFT_COLUMNS,
      },
      {
        table: 'staffDays',
        rows: [...this.days.values()],
        key: ['shop', 'day', 'staffId'],
        add: ['orderCount', 'revenue'],
      },
    ];
  }
}
