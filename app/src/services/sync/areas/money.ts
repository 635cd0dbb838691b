import {
  countBooking,
  financeReportOf,
  inPeriod,
  isPayment,
  moneyDaysOf,
  rebooked,
  toIso,
} from '@coffee/domain';
import type {
  FinanceReport,
  MoneyEffect,
  Shop,
  Transaction,
} from '@coffee/domain';
import type {Area, Surroundings} from '../area';
import {editSpecOf, type Edit} from '../edit';
import {
  ascending,
  collection,
  inRange,
  removed,
  versioned,
  type Change,
} from './collection';
import {differenceMadeBy} from './documents';
import {seriesAfter, seriesArea} from './series';

/** The transactions that an edit takes off the books, and those it puts on. */
export const moneyMadeBy = (
  edit: Edit,
  shop: Shop,
): {before: MoneyEffect[]; after: MoneyEffect[]} =>
  edit.route === 'createSeries' || edit.route === 'updateSeries'
    ? {
        before: [],
        after: seriesAfter(edit, shop).expenses.map(one => ({
          ...one,
          deliveryId: null,
        })),
      }
    : differenceMadeBy(edit).money;

function changes(edit: Edit, {shop}: Surroundings): Change<Transaction>[] {
  const {before, after} = moneyMadeBy(edit, shop);
  const {record} = editSpecOf(edit);
  const gone = before.filter(old => !after.some(({id}) => id === old.id));
  const booked = after.map((next): Change<Transaction> => {
    const old = before.find(({id}) => id === next.id);
    const fresh = {
      seriesId: null,
      tax: null,
      ...(old ?? next),
      shopId: edit.shopId,
      version: 1,
      orderId: null,
      paymentMethod: null,
      tip: null,
      deliveryTotal: null,
      createdAt: toIso(edit.at),
    };
    return {
      id: next.id,
      seen: edit.route === 'updateExpense' ? edit.record : fresh,
      to: standing =>
        record === 'expense'
          ? versioned(rebooked(standing, undefined, next), edit)
          : {
              ...rebooked(standing, old, next),
              deliveryTotal: record === 'delivery' ? next.amount : null,
            },
    };
  });
  return [...gone.map(({id}) => removed<Transaction>(id)), ...booked];
}

const totals: Area = {
  overlays: {
    getFinanceReport(report, edit, {args, shop}) {
      const {before, after} = moneyMadeBy(edit, shop);
      if (![...before, ...after].some(({date}) => inPeriod(date, args)))
        return report;
      const days = moneyDaysOf(report);
      for (const old of before) countBooking(days, old, -1);
      for (const next of after) countBooking(days, next, 1);
      return financeReportOf(days, args);
    },
  },
  standIns: {
    getFinanceReport: {
      from: 'getFinanceReport',
      pick({data}, wanted) {
        const [from, to] = [String(wanted.from), String(wanted.to)];
        const days = moneyDaysOf(data as FinanceReport);
        return days.has(from) && days.has(to)
          ? financeReportOf(days, {from, to})
          : undefined;
      },
    },
  },
};

export const moneyAreas: Area[] = [
  totals,
  seriesArea,
  collection({
    list: 'listTransactions',
    get: 'getTransaction',
    changes,
    matches: ({type, date, category, shiftId, deliveryId}, args) =>
      type === (args.type ?? type) &&
      !(type === 'sale' && args.sales === false) &&
      !(type === 'refund' && args.refunds === false) &&
      shiftId === (args.shiftId ?? shiftId) &&
      (args.category === undefined ||
        (!isPayment({type}) &&
          !deliveryId &&
          args.category === (category ?? ''))) &&
      inRange(date, args),
    order: (a, b) =>
      ascending(b.date, a.date) || ascending(b.createdAt, a.createdAt),
  }),
];
