import {insertRows} from '../../db/bulk';
import type {
  Facet,
  FeedbackRow,
  OrderRow,
  RatingTotalRow,
  ShiftTotalRow,
  StaffDayRow,
} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';

type Sign = 1 | -1;
export const STAR_COLUMNS = [
  'stars1',
  'stars2',
  'stars3',
  'stars4',
  'stars5',
] as const;

export const NO_SHIFT_TOTALS = {
  orderCount: 0,
  revenue: 0,
  cashTaken: 0,
  cashRefunds: 0,
  ratingCount: 0,
  ratingSum: 0,
};
const SHIFT_COLUMNS = Object.keys(
  NO_SHIFT_TOTALS,
) as (keyof typeof NO_SHIFT_TOTALS)[];

export const encodeProducts = (ids: Iterable<string>): string =>
  [...ids].map(id => ` ${encodeURIComponent(id)} `).join('');

const decodeProducts = (text: string): string[] =>
  (text.match(/\S+/g) ?? []).map(decodeURIComponent);

interface TotalsTable {
  table: 'shiftTotals' | 'staffDays' | 'ratingTotals';
  rows: (ShiftTotalRow | StaffDayRow | RatingTotalRow)[];
  key: readonly string[];
  add: readonly string[];
}

function entry<T>(rows: Map<string, T>, key: string, blank: () => T): T {
  let row = rows.get(key);
  if (!row) rows.set(key, (row = blank()));
  return row;
}

/**
 * What a write changes in the totals of shifts, baristas and ratings. A changed record
 * is taken out as it was and put in as it is, so the totals never depend on arrival order.
 */
export class TeamTotals {
  private readonly shifts = new Map<string, ShiftTotalRow>();
  private readonly days = new Map<string, StaffDayRow>();
  private readonly ratings = new Map<string, RatingTotalRow>();

  constructor(private readonly scope: ShopScope) {}

  private shift(id: string): ShiftTotalRow {
    return entry(this.shifts, id, () => ({
      shop: this.scope.shop.key,
      id,
      ...NO_SHIFT_TOTALS,
    }));
  }

  countOrder(order: OrderRow | undefined, sign: Sign): void {
    if (!order || order.completedAt === null) return;
    const {shop, day, servedIn, refundedIn} = order;
    const staffId = order.servedBy ?? '';
    const amount = sign * order.total;
    const cash = order.paymentMethod === 'cash' ? amount : 0;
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
      shift.cashTaken += cash;
    }
    if (refundedIn) this.shift(refundedIn).cashRefunds += cash;
  }

  countFeedback(feedback: FeedbackRow | undefined, sign: Sign): void {
    if (!feedback) return;
    const {shop, rating, servedIn, dayPart} = feedback;
    if (servedIn) {
      const shift = this.shift(servedIn);
      shift.ratingCount += sign;
      shift.ratingSum += sign * rating;
    }
    const staffId = feedback.servedBy ?? '';
    const column = `stars${rating}` as (typeof STAR_COLUMNS)[number];
    const starts = [
      ['day', feedback.day],
      ['month', `${feedback.day.slice(0, 7)}-01`],
      ['year', `${feedback.day.slice(0, 4)}-01-01`],
    ] as const;
    const count = (facet: Facet, subject: string): void => {
      for (const [scale, day] of starts) {
        const key = [facet, scale, day, subject, staffId].join('\0');
        entry(this.ratings, key, () => ({
          shop,
          facet,
          scale,
          day,
          subject,
          staffId,
          stars1: 0,
          stars2: 0,
          stars3: 0,
          stars4: 0,
          stars5: 0,
        }))[column] += sign;
      }
    };
    count('all', '');
    if (dayPart) count('dayPart', dayPart);
    for (const id of decodeProducts(feedback.products)) count('product', id);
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
      {
        table: 'ratingTotals',
        rows: [...this.ratings.values()],
        key: ['shop', 'facet', 'scale', 'day', 'subject', 'staffId'],
        add: STAR_COLUMNS,
      },
    ];
  }

  async save(): Promise<void> {
    for (const {table, rows, key, add} of this.tables()) {
      await insertRows(this.scope.db, table, rows, {key, add} as never);
    }
  }
}
