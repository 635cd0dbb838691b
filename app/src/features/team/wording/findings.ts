import {
  FEWEST_TO_COMPARE,
  isImproving,
  isSlipping,
  PART_STARTS,
} from '@coffee/domain';
import type {
  BaristaFigures,
  BaristasReport,
  DayPart,
  DrinkFigures,
  Period,
  RatingChange,
  Standing,
  Trend,
} from '@coffee/domain';
import type {Format, Status} from '../../../components';
import {oneDecimal, scoreText} from './scores';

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
  unclear: [{label: 'No fair comparison', icon: 'help-outline', tone: 'muted'}],
  too_few: [TOO_FEW],
};

export const TIME_STANDINGS: Record<Standing, Status[]> = {
  ...STANDINGS,
  above: [{label: 'Above other times', icon: 'arrow-upward', tone: 'positive'}],
  below: [{label: 'Below other times', icon: 'schedule', tone: 'warning'}],
};

/** Nothing is said of no ratings at all. */
export const standingStatuses = ({
  standing,
  ratingCount,
}: {
  standing: Standing;
  ratingCount: number;
}): Status[] => (ratingCount > 0 ? STANDINGS[standing] : []);

export function trendStatuses(trend: Trend): Status[] {
  if (isSlipping(trend))
    return [{label: 'Slipping', icon: 'trending-down', tone: 'negative'}];
  return isImproving(trend)
    ? [{label: 'Improving', icon: 'trending-up', tone: 'positive'}]
    : [];
}

export const baristaStatuses = (barista: BaristaFigures): Status[] => [
  ...standingStatuses(barista),
  ...trendStatuses(barista.trend),
];

export const explainTangle = ({tangle}: BaristaFigures): string =>
  tangle?.with === 'drinks'
    ? 'Hardly anyone else makes the same drinks, so ratings cannot tell the barista from the drinks. Share them out to find out.'
    : 'Hardly anyone else was rated in the same hours, so ratings cannot tell the barista from the hours. Swap a few shifts to find out.';

export function explainStanding(barista: BaristaFigures): string {
  const {standing, others, ratingCount, averageRating, expected} = barista;
  if (ratingCount === 0) return 'No ratings in this period.';
  if (others.ratingCount === 0) return 'No one else was rated.';
  if (standing === 'unclear') return explainTangle(barista);
  if (standing === 'too_few')
    return `The others have ${scoreText(others)}. A fair comparison takes ${FEWEST_TO_COMPARE} ratings on each side.`;
  const verdict =
    standing === 'level'
      ? 'There is no clear difference.'
      : 'The gap is more than chance explains.';
  return `${oneDecimal(averageRating)}, where others get ${oneDecimal(expected)} on the same hours and drinks. ${verdict}`;
}

/** The recent side of a trend. */
export const sideName = (side: Period, format: Format): string =>
  side.to === format.today ? 'Last 4 weeks' : format.period(side);

export function explainChange({standing, shared}: RatingChange): string {
  if (standing === 'too_few') return 'Too few ratings to tell a change.';
  if (standing === 'level')
    return 'No change beyond what chance, hours and drinks explain.';
  if (standing === 'unclear')
    return 'Too few ratings come from the same hours and drinks to tell a change.';
  const move = standing === 'below' ? 'fallen' : 'risen';
  return shared
    ? `Ratings have ${move}, but so have the others’, so the cause may lie elsewhere.`
    : `Ratings have ${move} by more than chance explains, on the same hours and drinks.`;
}

export function noteStatuses(change: RatingChange): Status[] {
  if (isSlipping(change))
    return [{label: 'Lower after', icon: 'trending-down', tone: 'warning'}];
  return isImproving(change)
    ? [{label: 'Better after', icon: 'trending-up', tone: 'positive'}]
    : [];
}

export function explainNote(change: RatingChange, isOver: boolean): string {
  if (change.earlier.ratingCount < FEWEST_TO_COMPARE)
    return 'There were too few ratings in the 4 weeks before it to tell a change.';
  return change.standing === 'too_few' && !isOver
    ? `Before and after show once ${FEWEST_TO_COMPARE} ratings have followed it. So far: ${change.recent.ratingCount}.`
    : explainChange(change);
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
      return 'It is low whoever makes it and whenever it is ordered. Look at the recipe, the ingredients or the price.';
    case 'barista':
      return `It is rated lower from ${needingHelp(drink, report)} than from the others, and lower than their other drinks. Practice may help.`;
    case 'unclear':
      return 'It is rated below the rest of the menu, but the ratings do not yet show whether the cause is the drink, who makes it, its hours or what is ordered with it.';
    case 'fine':
      return 'It is not clearly below the rest of the menu.';
    case 'too_few':
      return `A fair comparison takes ${FEWEST_TO_COMPARE} ratings of it, and as many of other orders.`;
  }
}

export const clockText = (hour: number): string =>
  `${String(hour).padStart(2, '0')}:00`;

const {midday, afternoon, evening} = PART_STARTS;
export const DAY_PART_NAMES: Record<DayPart, string> = {
  morning: `Before ${clockText(midday)}`,
  midday: `${clockText(midday)} – ${clockText(afternoon)}`,
  afternoon: `${clockText(afternoon)} – ${clockText(evening)}`,
  evening: `After ${clockText(evening)}`,
};
