import type {
  BaristaFigures,
  BaristasReport,
  DrinkFigures,
  HardTime,
  RatingChange,
} from '../records/ratings';

/** Something in a report that chance does not explain and the owner can act on. */
export type Finding =
  | {
      kind:
        'below' | 'slipping' | 'improving' | 'tangled' | 'short' | 'leftOpen';
      barista: BaristaFigures;
    }
  | {kind: 'drink'; drink: DrinkFigures}
  | {kind: 'time'; time: HardTime}
  | {
      kind: 'helpWithDrink';
      barista: BaristaFigures;
      drink: DrinkFigures;
      own: DrinkFigures['baristas'][number];
    }
  | {
      kind: 'helpAtTime';
      barista: BaristaFigures;
      own: BaristaFigures['dayParts'][number];
    };

export const hasWorked = (barista: BaristaFigures): boolean =>
  barista.orderCount + barista.shiftCount + barista.ratingCount > 0;

export const isSlipping = ({standing, shared}: RatingChange): boolean =>
  standing === 'below' && !shared;

export const isImproving = ({standing, shared}: RatingChange): boolean =>
  standing === 'above' && !shared;

/** What is worth a look, the most pressing first. Deactivated baristas are left out. */
export function findingsOf({
  team,
  baristas,
  drinks,
}: BaristasReport): Finding[] {
  const active = baristas.filter(barista => barista.active);
  const whoever = <const Kind>(
    kind: Kind,
    test: (barista: BaristaFigures) => unknown,
  ): {kind: Kind; barista: BaristaFigures}[] =>
    active.filter(test).map(barista => ({kind, barista}));
  const helpFor = (barista: BaristaFigures): Finding[] => [
    ...drinks.flatMap(drink =>
      drink.baristas
        .filter(own => own.needsHelp && own.staffId === barista.staffId)
        .map(own => ({kind: 'helpWithDrink' as const, barista, drink, own})),
    ),
    ...barista.dayParts
      .filter(own => own.standing === 'below')
      .map(own => ({kind: 'helpAtTime' as const, barista, own})),
  ];
  return [
    ...whoever('below', ({standing}) => standing === 'below'),
    ...whoever('slipping', ({trend}) => isSlipping(trend)),
    ...whoever('short', ({cash}) => cash.oftenShort),
    ...drinks
      .filter(({verdict}) => verdict === 'weak' || verdict === 'unclear')
      .map(drink => ({kind: 'drink' as const, drink})),
    ...team.hardTimes.map(time => ({kind: 'time' as const, time})),
    ...whoever('tangled', ({tangle}) => tangle?.low),
    ...active.flatMap(helpFor),
    ...whoever('leftOpen', ({oftenLeftOpen}) => oftenLeftOpen),
    ...whoever('improving', ({trend}) => isImproving(trend)),
  ];
}
