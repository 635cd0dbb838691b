import {
  averageCheck,
  daysIn,
  inPeriod,
  netOf,
  DELIVERY_EXPENSE_CATEGORY,
  sumBy,
  toIso,
  type Delivery,
  type FinanceReport,
  type Transaction,
} from '@coffee/domain';
import type {Area} from '../area';
import {fieldsOf, type Edit} from '../edit';
import {
  added,
  ascending,
  collection,
  inRange,
  newRecord,
  patched,
  removed,
  type Change,
} from './collection';
import {deliveriesOf} from './effects';

const BARE = {
  type: 'expense',
  category: null,
  note: null,
  photoUrl: null,
  orderId: null,
  deliveryId: null,
  deliveryTotal: null,
} as const;

const expenseOf = (delivery: Delivery): Transaction => ({
  ...BARE,
  id: delivery.id,
  shopId: delivery.shopId,
  version: 1,
  amount: delivery.total,
  date: delivery.date,
  category: DELIVERY_EXPENSE_CATEGORY,
  note: delivery.supplier,
  photoUrl: delivery.photoUrl,
  deliveryId: delivery.id,
  deliveryTotal: delivery.total,
  createdAt: delivery.createdAt,
});

function changes(edit: Edit): Change<Transaction>[] {
  if (edit.route === 'createExpense') {
    const fresh = {...BARE, ...newRecord(edit), createdAt: toIso(edit.at)};
    return [added<Transaction>({...fresh, ...fieldsOf(edit)})];
  }
  if (edit.route === 'updateExpense') return [patched(edit)];
  if (edit.route === 'deleteExpense') return [removed(edit.args.id)];
  const {before, after} = deliveriesOf(edit);
  if (after?.expense) return [added(expenseOf(after))];
  return before ? [removed(before.id)] : [];
}

type Spent = Pick<Transaction, 'amount' | 'date'> | null | undefined;

/** The expense that an edit takes off the books, and the one it puts on. */
function spending(edit: Edit): [before: Spent, after: Spent] {
  if (edit.route === 'createExpense') return [null, edit.args];
  if (edit.route === 'deleteExpense') return [edit.record, null];
  if (edit.route === 'updateExpense') {
    return [edit.record, {...edit.record, ...fieldsOf(edit)}];
  }
  const {before, after} = deliveriesOf(edit);
  return [before?.expense, after?.expense];
}

function reportOf(days: FinanceReport['days']): FinanceReport {
  const totals = {
    sales: sumBy(days, day => day.sales),
    refunds: sumBy(days, day => day.refunds),
    expenses: sumBy(days, day => day.expenses),
    orderCount: sumBy(days, day => day.orderCount),
  };
  return {
    ...totals,
    net: netOf(totals),
    averageCheck: averageCheck(totals.sales, totals.orderCount),
    days,
  };
}

const totals: Area = {
  overlays: {
    getFinanceReport(report, edit) {
      const [before, after] = spending(edit);
      if (!before && !after) return report;
      const days = report.days.map(day => {
        const on = (spent: Spent): number =>
          spent?.date === day.date ? spent.amount : 0;
        const expenses = day.expenses - on(before) + on(after);
        return expenses === day.expenses
          ? day
          : {...day, expenses, net: netOf({...day, expenses})};
      });
      const same = days.every((day, index) => day === report.days[index]);
      return same ? report : reportOf(days);
    },
  },
  standIns: {
    getFinanceReport: {
      from: 'getFinanceReport',
      pick({data}, {from, to}) {
        const period = {from: String(from), to: String(to)};
        const days = (data as FinanceReport).days.filter(day =>
          inPeriod(day.date, period),
        );
        return days.length === daysIn(period) ? reportOf(days) : undefined;
      },
    },
  },
};

export const moneyAreas: Area[] = [
  totals,
  collection({
    list: 'listTransactions',
    get: 'getTransaction',
    changes,
    matches: ({type, date}, args) =>
      type === (args.type ?? type) && inRange(date, args),
    order: (a, b) =>
      ascending(b.date, a.date) || ascending(b.createdAt, a.createdAt),
  }),
];
