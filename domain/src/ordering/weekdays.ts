/** 1 for a Monday, up to 7 for a Sunday. */
export const isoWeekday = (date: string): number =>
  new Date(date).getUTCDay() || 7;

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
