import {averageCheck, netOf} from '../numbers/money';
import {eachDay} from '../periods';
import type {Period} from '../periods';
import type {FinanceReport} from '../records/finance';
import type {Transaction} from '../records/transactions';

export const NO_MONEY = {
  sales: 0,
  refunds: 0,
  expenses: 0,
  supplierCredits: 0,
  purchaseTax: 0,
  tips: 0,
  orderCount: 0,
};
export type DayMoney = typeof NO_MONEY;
export const MONEY_FIGURES = Object.keys(NO_MONEY) as (keyof DayMoney)[];

export type Booking = Pick<
  Transaction,
  'type' | 'amount' | 'date' | 'tax' | 'tip'
>;
/** Totals by date. */
export type MoneyDays = Map<string, DayMoney>;

/** Positive for money in, negative for money out. */
export const flowOf = ({type, amount}: Booking): number =>
  type === 'sale' || type === 'supplier_credit' ? amount : 0 - amount;

/** Whether it is an order's money, which has a time of day. The rest has only a date. */
export const isPayment = ({type}: Pick<Booking, 'type'>): boolean =>
  type === 'sale' || type === 'refund';

export const TAX_TOO_LARGE =
  'The tax is part of the amount, so it cannot be more';

export const holdsItsTax = ({
  amount,
  tax,
}: Pick<Booking, 'amount' | 'tax'>): boolean => (tax ?? 0) <= amount;

/** Adds a transaction to its day's totals or, with a sign of −1, takes it out. */
export function countBooking(
  days: MoneyDays,
  {type, amount, date, tax, tip}: Booking,
  sign: 1 | -1,
): void {
  const day = {...(days.get(date) ?? NO_MONEY)};
  if (type === 'sale') {
    day.sales += sign * amount;
    day.tips += sign * (tip ?? 0);
    day.orderCount += sign;
  } else if (type === 'refund') {
    day.refunds += sign * amount;
  } else {
    const spent = type === 'expense' ? sign : -sign;
    day.expenses += spent * amount;
    day.purchaseTax += spent * (tax ?? 0);
    if (type === 'supplier_credit') day.supplierCredits += sign * amount;
  }
  days.set(date, day);
}

/** The report of a period. Days outside it are left out, and missing ones are empty. */
export function financeReportOf(
  days: ReadonlyMap<string, DayMoney>,
  period: Period,
): FinanceReport {
  const totals = {...NO_MONEY};
  const listed = eachDay(period).map(date => {
    const booked = days.get(date) ?? NO_MONEY;
    const day = {date, ...NO_MONEY, net: netOf(booked)};
    for (const figure of MONEY_FIGURES) {
      day[figure] = booked[figure];
      totals[figure] += booked[figure];
    }
    return day;
  });
  return {
    ...totals,
    net: netOf(totals),
    averageCheck: averageCheck(totals.sales, totals.orderCount),
    days: listed,
  };
}

/** A report's days, to count more transactions into or to report a part of. */
export const moneyDaysOf = ({days}: FinanceReport): MoneyDays =>
  new Map(days.map(day => [day.date, {...NO_MONEY, ...day}]));

export const accountsFileName = ({from, to}: Period): string =>
  `accounts_${from}_${to}.zip`;
