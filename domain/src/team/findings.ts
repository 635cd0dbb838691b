import {addDays, lastDays, periodAround} from '../periods';
import type {Period} from '../periods';
import type {DrinkFigures, Trend} from '../records/ratings';
import {
  addSpreads,
  countOf,
  meanOf,
  NO_RATINGS,
  PLAIN,
  scoreOf,
  standingOf,
  STRICT,
  without,
} from './ratings';
import type {Spread} from './ratings';

/** Ratings by the id of their barista. Those of no barista are under the empty id. */
export type ByBarista = ReadonlyMap<string, Spread>;

export const ownRatings = (
  ratings: ByBarista | undefined,
  id: string,
): Spread => ratings?.get(id) ?? NO_RATINGS;

/** The ratings of the other baristas. Those of no barista might be this one's, so they are left out. */
export const othersRatings = (
  ratings: ByBarista | undefined,
  id: string,
): Spread =>
  without(
    addSpreads(ratings?.values() ?? []),
    addSpreads([ownRatings(ratings, id), ownRatings(ratings, '')]),
  );

/** Tells a drink that is low whoever makes it from a barista who needs help with it. */
export function judgeDrink(
  drink: ByBarista,
  all: ByBarista,
): Omit<DrinkFigures, 'productId' | 'name'> {
  const total = addSpreads(drink.values());
  const rest = without(addSpreads(all.values()), total);
  const restOf = (id: string): Spread =>
    without(ownRatings(all, id), ownRatings(drink, id));
  const isLow = (own: Spread, others: Spread): boolean =>
    standingOf(own, others, STRICT) === 'below';
  const makers = [...drink].filter(([id, own]) => id && countOf(own) > 0);
  const baristas = makers
    .map(([staffId, own]) => {
      const others = othersRatings(drink, staffId);
      return {
        staffId,
        ...scoreOf(own),
        others: scoreOf(others),
        needsHelp: isLow(own, others) && isLow(own, restOf(staffId)),
      };
    })
    .sort((a, b) => (a.staffId < b.staffId ? -1 : 1));

  // The drink is at fault only if it stays low without the barista who pulls it down most.
  const shortfall = (own: Spread): number =>
    countOf(own) * (meanOf(rest) - meanOf(own));
  const [worst] = makers.sort(
    ([idA, a], [idB, b]) => shortfall(b) - shortfall(a) || (idA < idB ? -1 : 1),
  );
  const standing = standingOf(total, rest, STRICT);
  const staysLow =
    worst !== undefined &&
    standingOf(without(total, worst[1]), without(rest, restOf(worst[0])), {
      ...STRICT,
      z: PLAIN.z,
    }) === 'below';

  const someoneMakesItWell = makers.some(
    ([id, own]) =>
      standingOf(own, othersRatings(drink, id), STRICT) === 'above' &&
      meanOf(restOf(id)) - meanOf(own) < STRICT.stars / 2,
  );

  let verdict: DrinkFigures['verdict'] = 'fine';
  if (standing === 'below' && staysLow && !someoneMakesItWell) verdict = 'weak';
  else if (baristas.some(barista => barista.needsHelp)) verdict = 'barista';
  else if (standing === 'below') verdict = 'unclear';
  else if (standing === 'too_few') verdict = 'too_few';
  return {...scoreOf(total), others: scoreOf(rest), verdict, baristas};
}

const TREND_WEEKS = 12;
const RECENT_DAYS = 28;

/** The days that a trend ending on a date reads. */
export const trendPeriod = (to: string): Period =>
  lastDays(7 * TREND_WEEKS, to);

/** One barista's ratings by week, and whether the last four weeks differ from the eight before. */
export function trendOf(
  days: ReadonlyMap<string, ByBarista>,
  staffId: string,
  to: string,
): Trend {
  const daily = [...days].map(([day, ratings]) => ({
    day,
    own: ownRatings(ratings, staffId),
    others: othersRatings(ratings, staffId),
  }));
  const between = (from: string, last: string): [Spread, Spread] => {
    const held = daily.filter(({day}) => from <= day && day <= last);
    return [
      addSpreads(held.map(day => day.own)),
      addSpreads(held.map(day => day.others)),
    ];
  };
  const recentFrom = lastDays(RECENT_DAYS, to).from;
  const [recent, othersRecent] = between(recentFrom, to);
  const [earlier, othersEarlier] = between(
    trendPeriod(to).from,
    addDays(recentFrom, -1),
  );
  const standing = standingOf(recent, earlier);
  const ownChange = meanOf(recent) - meanOf(earlier);
  const othersChange = meanOf(othersRecent) - meanOf(othersEarlier);
  const lastMonday = periodAround('week', to).from;
  return {
    standing,
    recent: scoreOf(recent),
    earlier: scoreOf(earlier),
    shared:
      (standing === 'above' || standing === 'below') &&
      standingOf(othersRecent, othersEarlier) === standing &&
      othersChange / ownChange >= 0.5,
    weeks: Array.from({length: TREND_WEEKS}, (_, i) => {
      const from = addDays(lastMonday, 7 * (i + 1 - TREND_WEEKS));
      const [own, others] = between(from, addDays(from, 6));
      return {from, ...scoreOf(own), others: scoreOf(others)};
    }),
  };
}
