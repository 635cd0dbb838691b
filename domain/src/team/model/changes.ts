import {addDays, periodAround} from '../../periods';
import type {RatingChange, Trend} from '../../records/ratings';
import {canCompare, meanOf, scoreOf, TREND_WEEKS, trendSides} from '../ratings';
import type {Sides} from '../ratings';
import {dayNumber, NO_TIME, NOBODY, Tally} from './sample';
import type {Sample} from './sample';
import {BARS, isMark, sharedBy, standingIn} from './standings';
import type {Bar} from './standings';
import {Terms} from './terms';

/** So many of the most rated products may have got better or worse by themselves. */
const CHANGING_PRODUCTS = 10;

type Verdict = Pick<RatingChange, 'standing' | 'shared'>;

/** Fits the ratings of both sides, and gives a function that judges one barista's change between them. */
function judgeOf(
  all: Sample,
  sides: Sides,
  bar: Bar,
): (barista: number) => Verdict {
  const terms = new Terms(all.during(sides.earlier, sides.recent));
  // Each of these terms is true only of the recent ratings.
  const shop = terms.add();
  const baristas = all.staffIds.map(() => terms.add());
  const times = new Int32Array(NO_TIME + 1).fill(terms.add());
  for (const {from, to} of terms.slots) times.fill(terms.add(), from, to);
  const products = new Map(
    terms.common.slice(0, CHANGING_PRODUCTS).map(one => [one, terms.add()]),
  );
  const start = dayNumber(sides.recent.from);
  const fit = terms
    .fit((rating, take) => {
      if (rating.day < start) return;
      take(shop);
      take(baristas[rating.barista] ?? 0);
      take(times[rating.time] ?? 0);
      for (const product of rating.products) {
        const term = products.get(product);
        if (term) take(term);
      }
    })
    .given([...terms.times, ...terms.products, ...terms.baristas]);

  return barista => {
    const own = baristas.slice(barista, barista + 1);
    const alone = fit.given(baristas.toSpliced(barista, 1));
    const standing = standingIn(alone, own, bar);
    if (!isMark(standing)) return {standing, shared: false};

    // Against how the same hours and drinks changed for the others, or failing that the whole shop.
    const broad = fit.given([shop, baristas[NOBODY] ?? shop]);
    const close = broad.given([...times, ...products.values()]);
    const beside = [close, broad].find(one => one.gapOf(own).separable);
    if (!beside) return {standing, shared: false};
    if (beside.gapOf(own).stars / alone.gapOf(own).stars < 0.5)
      return {standing, shared: true};
    const holds = standingIn(beside, own, bar) === standing;
    return {standing: holds ? standing : 'level', shared: false};
  };
}

/** How each barista's ratings changed. A change must show in their plain average, and on the same hours and drinks. */
function changesOf(
  all: Sample,
  sides: Sides,
  barFor: (baristas: number) => Bar,
): (staffId: string) => RatingChange {
  const [earlier, recent] = [new Tally(), new Tally()];
  all.during(sides.earlier).each(rating => earlier.add(rating));
  all.during(sides.recent).each(rating => recent.add(rating));
  const isRated = (barista: number): boolean =>
    canCompare(earlier.own(barista), recent.own(barista));
  const bar = barFor(recent.baristas().filter(isRated).length);
  let judge: ReturnType<typeof judgeOf> | undefined;

  function verdictOn(barista: number): Verdict {
    if (!isRated(barista)) return {standing: 'too_few', shared: false};
    const plain = meanOf(recent.own(barista)) - meanOf(earlier.own(barista));
    if (Math.abs(plain) >= bar.stars) {
      const verdict = (judge ??= judgeOf(all, sides, bar))(barista);
      if (verdict.standing !== (plain > 0 ? 'below' : 'above')) return verdict;
    }
    return {standing: 'level', shared: false};
  }

  return staffId => {
    const barista = all.staffIds.indexOf(staffId);
    return {
      ...verdictOn(barista),
      earlier: {...sides.earlier, ...scoreOf(earlier.own(barista))},
      recent: {...sides.recent, ...scoreOf(recent.own(barista))},
    };
  };
}

/** One barista's ratings on the two sides of a coaching note. */
export const changeAround = (
  sample: Sample,
  staffId: string,
  sides: Sides,
): RatingChange => changesOf(sample, sides, () => BARS.note)(staffId);

/** Each barista's ratings by week up to a date, and whether the last four weeks differ from the eight before. */
export function trendsOf(all: Sample, to: string): (staffId: string) => Trend {
  const changeOf = changesOf(all, trendSides(to), baristas =>
    sharedBy(baristas, BARS.trend),
  );
  const from = addDays(periodAround('week', to).from, 7 * (1 - TREND_WEEKS));
  const weeks = Array.from({length: TREND_WEEKS}, (_, week) => ({
    monday: addDays(from, 7 * week),
    tally: new Tally(),
  }));
  const first = dayNumber(from);
  all.during({from, to}).each(rating => {
    weeks[Math.floor((rating.day - first) / 7)]?.tally.add(rating);
  });

  return staffId => {
    const barista = all.staffIds.indexOf(staffId);
    return {
      ...changeOf(staffId),
      weeks: weeks.map(({monday, tally}) => ({
        from: monday,
        ...scoreOf(tally.own(barista)),
        others: scoreOf(tally.others(barista)),
      })),
    };
  };
}
