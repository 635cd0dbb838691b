import {averageCheck, netOf} from '../numbers/money';
import {eachDay} from '../periods';
import type {Period} from '../periods';
import type {FinanceReport} from '../records/finance';
import type {Transaction} from '../records/transactions';

export const NO_MONEY = {
  sales: 0,
  refunds: 0,
  expenses: 0,
  tips: 0,
  orderCount: 0,
};
export type DayMoney = typeof NO_MONEY;
export const MONEY_FIGURES = Object.keys(NO_MONEY) as (keyof DayMoney)[];

export type Booking = Pick<Transaction, 'type' | 'amount' | 'date' | 'tip'>;
/** Totals by date. */
export type MoneyDays = Map<string, DayMoney>;

/** Positive for money in, negative for money out. */
export const flowOf = ({type, amount}: Booking): number =>
  type === 'sale' ? amount : 0 - amount;

const FIGURE = {sale: 'sales', refund: 'refunds', expense: 'expenses'} as const;

/** Adds a transaction to its day's totals or, with a sign of −1, takes it out. */
export function countBooking(
  days: MoneyDays,
  {type, amount, date, tip}: Booking,
  sign: 1 | -1,
): void {
  const day = {...(days.get(date) ?? NO_MONEY)};
  day[FIGURE[type]] += sign * amount;
  day.tips += sign * (tip ?? 0);
  if (type === 'sale') day.orderCount += sign;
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
  new Map(days.map(day => [day.date, day]));
