import type {z} from 'zod';
import {addDays, periodAround, stepPeriod} from '../periods';
import type {Series, seriesInput, seriesPatch} from '../records/series';
import type {Transaction} from '../records/transactions';

export type SeriesState = Omit<Series, 'shopId' | 'version'>;
type Schedule = Pick<Series, 'every' | 'startDate' | 'nextDate'>;
type SeriesExpense = Pick<
  Series,
  'id' | 'amount' | 'tax' | 'category' | 'note' | 'photoUrl'
> &
  Pick<Transaction, 'type' | 'date'> & {seriesId: string};

/** Further back than this, the year is more likely mistyped than meant. */
const MOST_DAYS_BACK = 366;

/** Why the next expense of a series cannot be put on a date, if it cannot. */
export function nextDateProblem(
  {nextDate, lastDate}: Pick<Series, 'nextDate' | 'lastDate'>,
  today: string,
): string | undefined {
  if (lastDate && nextDate <= lastDate)
    return 'Choose a date after the last one booked';
  if (nextDate < addDays(today, -MOST_DAYS_BACK))
    return 'A repeating expense can start at most a year ago';
  return undefined;
}

export const newSeries = (input: z.infer<typeof seriesInput>): SeriesState => ({
  id: input.id,
  amount: input.amount,
  tax: input.tax || null,
  category: input.category || null,
  note: input.note || null,
  photoUrl: input.photoUrl ?? null,
  every: input.every,
  startDate: input.nextDate,
  lastDate: null,
  nextDate: input.nextDate,
});

/** A new date or rhythm starts the schedule afresh. Any other change keeps it. */
export function changedSeries(
  series: SeriesState,
  patch: Partial<z.infer<typeof seriesPatch>>,
): SeriesState {
  const next = {...newSeries({...series, ...patch}), lastDate: series.lastDate};
  return next.nextDate === series.nextDate && next.every === series.every
    ? {...next, startDate: series.startDate}
    : next;
}

/** A month without the day of the start takes its last. */
function dateAfter({every, startDate}: Schedule, date: string): string {
  if (every === 'week') return addDays(date, 7);
  const {from, to} = stepPeriod('month', periodAround('month', date), 1);
  const sameDay = from.slice(0, 8) + startDate.slice(8);
  return sameDay < to ? sameDay : to;
}

/** The expenses that a series has yet to book by a date, and how it stands once they are. */
export function seriesUpTo(
  series: SeriesState,
  today: string,
): {expenses: SeriesExpense[]; series: SeriesState} {
  const expenses: SeriesExpense[] = [];
  let state = series;
  while (state.nextDate <= today) {
    const {id, amount, tax, category, note, photoUrl, nextDate: date} = state;
    const own = {id: `${id}:${date}`, seriesId: id, date};
    expenses.push({
      ...own,
      type: 'expense',
      amount,
      tax,
      category,
      note,
      photoUrl,
    });
    state = {
      ...state,
      photoUrl: null,
      lastDate: date,
      nextDate: dateAfter(state, date),
    };
  }
  return {expenses, series: state};
}
