import {addDays, formatDate} from '@coffee/domain';

const A_SUNDAY = '2023-12-31';

export const weekdayName = (day: number, pattern = 'EEE'): string =>
  formatDate(addDays(A_SUNDAY, day), pattern);

/** "Mon, Thu", or "every day". */
export const weekdaysText = (days: readonly number[]): string =>
  days.length === 7
    ? 'every day'
    : days.map(day => weekdayName(day)).join(', ');
