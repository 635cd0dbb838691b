import {addDays, periodAround} from '@coffee/domain';
import type {Period} from '@coffee/domain';

/** Ratings are totalled by day, month and year, so that any period is a few rows. */
export type Scale = 'day' | 'month' | 'year';
export type Stretch = Period & {scale: Scale};

/** The first date of the day, month and year that a date is counted in. */
export const startsOf = (date: string): [Scale, string][] => [
  ['day', date],
  ['month', `${date.slice(0, 7)}-01`],
  ['year', `${date.slice(0, 4)}-01-01`],
];

function around(scale: 'month' | 'year', date: string): Period {
  const year = date.slice(0, 4);
  return scale === 'month'
    ? periodAround('month', date)
    : {from: `${year}-01-01`, to: `${year}-12-31`};
}

/** A period as its whole years, the whole months on either side, and the days left over. */
export function stretchesOf(
  {from, to}: Period,
  scale: Scale = 'year',
): Stretch[] {
  if (from > to) return [];
  if (scale === 'day') return [{scale, from, to}];
  const finer = scale === 'year' ? 'month' : 'day';
  const first = addDays(around(scale, addDays(from, -1)).to, 1);
  const last = addDays(around(scale, addDays(to, 1)).from, -1);
  if (first > last) return stretchesOf({from, to}, finer);
  return [
    ...stretchesOf({from, to: addDays(first, -1)}, finer),
    {scale, from: first, to: last},
    ...stretchesOf({from: addDays(last, 1), to}, finer),
  ];
}
