import {DAY_PARTS} from '../../records/ratings';
import type {DayPart, HardTime} from '../../records/ratings';
import {dayPartAt, expectedOf, FEWEST_TO_COMPARE, scoreOf} from '../ratings';
import type {Fit, Term} from './fit';
import {hourOf, NO_TIME, Tally, WEEKEND} from './sample';
import type {Sample} from './sample';
import {BARS, rank, sharedBy, standingIn} from './standings';
import type {Ranked} from './standings';
import type {Terms} from './terms';

type Stretch = Pick<HardTime, 'days' | 'fromHour' | 'toHour'>;

const MOST_NAMED = 3;

const holds = ({days, fromHour, toHour}: Stretch, time: number): boolean =>
  time !== NO_TIME &&
  days !== (time < WEEKEND ? 'weekends' : 'weekdays') &&
  fromHour <= hourOf(time) &&
  hourOf(time) < toHour;

const termsWhen = ({slots}: Terms, test: (time: number) => boolean): Term[] =>
  slots.filter(slot => test(slot.from)).map(slot => slot.term);

function canCompare(fit: Fit, {times}: Terms, some: Term[]): boolean {
  const count = fit.countOf(some);
  return Math.min(count, fit.countOf(times) - count) >= FEWEST_TO_COMPARE;
}

/** Each part of the day against the rest, in a fit that allows for baristas and products. */
export function rankDayParts(fit: Fit, terms: Terms): Map<DayPart, Ranked> {
  const parts = DAY_PARTS.map(part => {
    const some = termsWhen(terms, time => dayPartAt(hourOf(time)) === part);
    return [part, some] as const;
  }).filter(([, some]) => canCompare(fit, terms, some));
  return rank(fit, new Map(parts), sharedBy(parts.length, BARS.time));
}

/** The runs of hours that are rated low whoever works and whatever is ordered, the surest first. */
export function hardTimes(fit: Fit, terms: Terms, sample: Sample): HardTime[] {
  const ends = terms.slots.map(({from, to}) => [from, to - 1] as const);
  const hours = [...new Set(ends.flat().map(hourOf))];
  const cutsASlot = (stretch: Stretch): boolean =>
    ends.some(([a, b]) => holds(stretch, a) !== holds(stretch, b));
  const runs = hours.flatMap(fromHour =>
    hours.flatMap(last =>
      last < fromHour ? [] : {fromHour, toHour: last + 1},
    ),
  );
  // Of runs that hold the same ratings, the whole day is named, and else the shortest.
  runs.sort((a, b) => a.toHour - a.fromHour - (b.toHour - b.fromHour));
  let open = (['all', 'weekdays', 'weekends'] as const)
    .flatMap(days =>
      [{fromHour: 0, toHour: 24}, ...runs].map(run => {
        const stretch = {days, ...run};
        return {stretch, some: termsWhen(terms, time => holds(stretch, time))};
      }),
    )
    .filter(
      ({stretch, some}) => canCompare(fit, terms, some) && !cutsASlot(stretch),
    );
  const bar = sharedBy(open.length, BARS.time);

  const found: HardTime[] = [];
  while (found.length < MOST_NAMED) {
    const worst = open
      .map(({stretch, some}) => ({stretch, some, gap: fit.gapOf(some)}))
      .filter(({gap}) => gap.separable && gap.stars <= -bar.stars)
      .sort((a, b) => a.gap.t - b.gap.t)[0];
    if (!worst || standingIn(fit, worst.some, bar) !== 'below') break;
    const tally = new Tally();
    sample.each(rating => {
      if (holds(worst.stretch, rating.time)) tally.add(rating);
    });
    found.push({
      ...worst.stretch,
      ...scoreOf(tally.all),
      expected: expectedOf(tally.all, worst.gap.stars),
    });
    fit = fit.given(worst.some);
    open = open.filter(({some}) => !some.some(one => worst.some.includes(one)));
  }
  return found;
}
