import {daysIn, eachDay, periodAround} from '../periods';
import type {Period} from '../periods';

/** A year, a month or a date: `2026`, `2026-07` or `2026-07-15`. */
export type Span = string;

export const spansAround = (date: string): Span[] => [
  date.slice(0, 4),
  date.slice(0, 7),
  date,
];

const isYear = (span: Span): boolean => span.length === 4;

function periodOf(span: Span): Period {
  if (isYear(span)) return {from: `${span}-01-01`, to: `${span}-12-31`};
  return span.length === 7
    ? periodAround('month', `${span}-01`)
    : periodAround('day', span);
}

const partsOf = (span: Span): Span[] =>
  isYear(span)
    ? Array.from(
        {length: 12},
        (_, i) => `${span}-${String(i + 1).padStart(2, '0')}`,
      )
    : eachDay(periodOf(span));

/**
 * The few spans whose totals, added (1) or taken away (−1), give a period's. A span that lies
 * mostly in the period is taken whole, less what lies outside.
 */
export function spansCovering(period: Period): Map<Span, number> {
  const signs = new Map<Span, number>();
  function cover(span: Span, counted: number): void {
    const own = periodOf(span);
    const from = own.from > period.from ? own.from : period.from;
    const to = own.to < period.to ? own.to : period.to;
    const inside = Math.max(0, daysIn({from, to})) / daysIn(own);
    const wanted = Math.round(inside);
    if (wanted !== counted) signs.set(span, wanted - counted);
    if (wanted !== inside) partsOf(span).forEach(part => cover(part, wanted));
  }
  const last = parseInt(period.to, 10);
  for (let year = parseInt(period.from, 10); year <= last; year++)
    cover(String(year), 0);
  return signs;
}
