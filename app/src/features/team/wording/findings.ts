import {DAY_PART_STARTS, FEWEST_TO_COMPARE, isNotClosed} from '@coffee/domain';
import type {
  BaristaFigures,
  BaristasReport,
  DayPart,
  DrinkFigures,
  Shift,
  Standing,
  Trend,
} from '@coffee/domain';
import type {Status} from '../../../components';
import {scoreText} from './scores';

export const TOO_FEW: Status = {
  label: 'Too few to compare',
  icon: 'hourglass-empty',
  tone: 'muted',
};
export const DEACTIVATED: Status = {
  label: 'Deactivated',
  icon: 'block',
  tone: 'muted',
};
export const NEEDS_HELP: Status = {
  label: 'May need help',
  icon: 'school',
  tone: 'warning',
};

const STANDINGS: Record<Standing, Status[]> = {
  above: [{label: 'Above the others', icon: 'arrow-upward', tone: 'positive'}],
  below: [
    {label: 'Below the others', icon: 'arrow-downward', tone: 'negative'},
  ],
  level: [],
  too_few: [TOO_FEW],
};

/** Nothing is said of no ratings at all. */
export const standingStatuses = ({
  standing,
  ratingCount,
}: {
  standing: Standing;
  ratingCount: number;
}): Status[] => (ratingCount > 0 ? STANDINGS[standing] : []);

export const hasWorked = (barista: BaristaFigures): boolean =>
  barista.orderCount + barista.shiftCount + barista.ratingCount > 0;

export const isSlipping = ({standing, shared}: Trend): boolean =>
  standing === 'below' && !shared;

export function trendStatuses(trend: Trend): Status[] {
  if (isSlipping(trend))
    return [{label: 'Slipping', icon: 'trending-down', tone: 'negative'}];
  return trend.standing === 'above'
    ? [{label: 'Improving', icon: 'trending-up', tone: 'positive'}]
    : [];
}

export const baristaStatuses = (barista: BaristaFigures): Status[] => [
  ...standingStatuses(barista),
  ...trendStatuses(barista.trend),
];

export function explainStanding({
  standing,
  others,
  ratingCount,
}: BaristaFigures): string {
  if (ratingCount === 0) return 'No ratings in this period.';
  const theirs = others.ratingCount
    ? `The others have ${scoreText(others)}.`
    : 'No one else was rated.';
  if (standing === 'too_few')
    return `${theirs} A fair comparison takes ${FEWEST_TO_COMPARE} ratings on each side.`;
  return `${theirs} ${standing === 'level' ? 'Chance alone could explain the gap.' : 'The gap is more than chance explains.'}`;
}

export function explainTrend({standing, shared}: Trend): string {
  if (standing === 'too_few') return 'Too few ratings to tell a trend.';
  if (standing === 'level') return 'No change beyond what chance explains.';
  const move = standing === 'below' ? 'fallen' : 'risen';
  return shared
    ? `Ratings have ${move}, but so have the others’ taken together, so the cause may lie elsewhere.`
    : `Ratings have ${move} by more than chance explains.`;
}

export const VERDICTS: Record<DrinkFigures['verdict'], Status[]> = {
  weak: [{label: 'Low for everyone', icon: 'local-cafe', tone: 'negative'}],
  barista: [{label: 'Depends on the barista', icon: 'school', tone: 'warning'}],
  unclear: [
    {label: 'Low, cause unclear', icon: 'help-outline', tone: 'warning'},
  ],
  fine: [],
  too_few: [TOO_FEW],
};

export const nameOf = ({baristas}: BaristasReport, id: string): string =>
  baristas.find(({staffId}) => staffId === id)?.displayName ??
  'Unknown barista';

const needingHelp = (drink: DrinkFigures, report: BaristasReport): string =>
  drink.baristas
    .filter(barista => barista.needsHelp)
    .map(({staffId}) => nameOf(report, staffId))
    .join(' and ');

export function explainDrink(
  drink: DrinkFigures,
  report: BaristasReport,
): string {
  switch (drink.verdict) {
    case 'weak':
      return 'It stays low even without the barista who pulls it down most. Look at the recipe, the ingredients or the price.';
    case 'barista':
      return `It is rated lower from ${needingHelp(drink, report)} than from the others, and lower than their other drinks. Practice may help.`;
    case 'unclear':
      return 'It is rated below the rest of the menu, but the ratings do not yet show whether the drink or one barista is the cause.';
    case 'fine':
      return 'It is not clearly below the rest of the menu.';
    case 'too_few':
      return `A fair comparison takes ${FEWEST_TO_COMPARE} ratings of it, and as many of other orders.`;
  }
}

const {midday, afternoon, evening} = DAY_PART_STARTS;
export const DAY_PART_NAMES: Record<DayPart, string> = {
  morning: `Before ${midday}:00`,
  midday: `${midday}:00 – ${afternoon}:00`,
  afternoon: `${afternoon}:00 – ${evening}:00`,
  evening: `After ${evening}:00`,
};

export function shiftStatuses(shift: Shift, now: number): Status[] {
  if (isNotClosed(shift, now))
    return [{label: 'Not closed', icon: 'warning-amber', tone: 'warning'}];
  if (shift.status === 'open')
    return [{label: 'Open', icon: 'schedule', tone: 'accent'}];
  return shift.closedWithoutCount
    ? [{label: 'Closed without a count', icon: 'help-outline', tone: 'warning'}]
    : [];
}
