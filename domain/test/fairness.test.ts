import {describe, expect, test} from 'vitest';
import {addDays, isImproving, isSlipping, noteSides} from '../src';
import {changeAround, trendsOf, Verdicts} from '../src/team/model';
import {
  anyDrink,
  diceOf,
  FIVES_AND_ONES,
  MIDDLING,
  MONTH,
  POOR,
  simulate,
  TEAM,
  TODAY,
  USUAL,
} from './support/cafe';

/** `MONTHS=1000` prints the rates of docs/baristas.md. */
const MONTHS = Number(process.env.MONTHS ?? 100);
const SLOW = {timeout: 600_000};

/** Everything that a month's report marks. */
function marksOf(sample) {
  const verdicts = new Verdicts(sample, MONTH);
  const trendOf = trendsOf(sample, TODAY);
  return [
    ...sample.staffIds.slice(1).flatMap(id => {
      const {standing, tangle, dayParts} = verdicts.barista(id);
      const trend = trendOf(id);
      return [
        ['above', 'below'].includes(standing) && `${id} ${standing}`,
        tangle?.low && `${id} or their ${tangle.with}`,
        dayParts.some(part => part.standing === 'below') && `${id} needs help`,
        isSlipping(trend) && `${id} slipping`,
        isImproving(trend) && `${id} improving`,
      ];
    }),
    ...verdicts
      .drinks()
      .flatMap(({productId, verdict, baristas}) => [
        ['weak', 'unclear'].includes(verdict) && `${productId} ${verdict}`,
        ...baristas.map(
          one => one.needsHelp && `${one.staffId} needs help with ${productId}`,
        ),
      ]),
    ...verdicts
      .team()
      .hardTimes.map(time => `${time.days} ${time.fromHour}-${time.toHour}`),
  ].filter(Boolean);
}

/** Simulates many months, and gives the share of them whose marks pass a test. */
function monthsOf(cafe, read = marksOf) {
  const dice = diceOf(20_260_715);
  const months = Array.from({length: MONTHS}, () => read(simulate(dice, cafe)));
  return (what, passes) => {
    const share = months.filter(passes).length / MONTHS;
    if (process.env.MONTHS) {
      const name = expect.getState().currentTestName;
      process.stdout.write(`${(100 * share).toFixed(1)}% ${what}: ${name}\n`);
    }
    return share;
  };
}
const any = pattern => marks => marks.some(mark => pattern.test(mark));

const OTHERS = TEAM.slice(1);
const has = (order, product) => order.productIds.includes(product);
const mornings = ({hour}) => hour < 11;
/** One barista works two mornings in three, and the odd afternoon. */
const morningsTo = (id, {hour, day}) => {
  const others = TEAM.filter(other => other !== id);
  if (hour < 11) return day % 3 ? id : others[(day / 3) % 4];
  return day % 6 === 0 ? id : others[(day + Number(hour >= 15)) % 4];
};
const mostlyBy =
  (id, drink, own, others) =>
  ({staffId}, dice) => [
    dice.chance(staffId === id ? own : others) ? drink : anyDrink(dice),
  ];

const WEAK_MATCHA = {
  products: mostlyBy('A', 'Matcha', 0.55, 0.15),
  loss: order => 2 * has(order, 'Matcha'),
};
const HARD_MORNINGS = {
  barista: order => morningsTo('A', order),
  loss: mornings,
};
const RUSH_MOVED = {
  days: 84,
  barista: order => morningsTo(order.day < 56 ? 'B' : 'A', order),
  loss: mornings,
};
const ONLY_A_WORKS_MORNINGS = {
  barista: (order, dice) => (mornings(order) ? 'A' : dice.pick(OTHERS)),
  loss: mornings,
};
const oddRush = ({hour}) => hour >= 7.67 && hour < 9.28;

describe('in a team of equals', () => {
  test.each([
    ['who share the work evenly', {}],
    ['with twelve weeks of ratings', {days: 84}],
    ['rated mostly 5 and sometimes 1', {shares: () => FIVES_AND_ONES}],
    ['rated around 3', {shares: () => MIDDLING}],
    ['of two', {barista: (_, dice) => dice.pick(['A', 'B'])}],
    ['of twelve', {barista: (_, dice) => dice.pick([...'ABCDEFGHIJKL'])}],
    ['with 90 ratings a month', {perDay: 3}],
    [
      'with from 12 to 360 ratings each',
      {
        barista: (_, dice) => dice.pick(TEAM, [60, 25, 9, 4, 2]),
        shares: () => FIVES_AND_ONES,
      },
    ],
    ['where A makes most of a weak drink', WEAK_MATCHA],
    [
      'where A makes most of forty rare weak drinks',
      {
        products: ({staffId}, dice) => [
          dice.chance(staffId === 'A' ? 0.5 : 0.05)
            ? `Special ${Math.floor(40 * dice.next())}`
            : anyDrink(dice),
        ],
        loss: ({productIds}) => 1.5 * productIds[0].startsWith('Special'),
      },
    ],
    ['where A works most hard mornings', HARD_MORNINGS],
    ['where A works every hard morning', ONLY_A_WORKS_MORNINGS],
    ['where the hard mornings moved from B to A', RUSH_MOVED],
    [
      'where A leaves as a 07:40 to 09:17 rush ends',
      {
        barista: ({hour}, dice) => (hour < 9.28 ? 'A' : dice.pick(OTHERS)),
        loss: order => 1.5 * oddRush(order),
      },
    ],
    [
      'where A is called in for that rush',
      {
        barista: (order, dice) =>
          dice.chance(oddRush(order) ? 0.8 : 0.05) ? 'A' : dice.pick(OTHERS),
        loss: order => 1.5 * oddRush(order),
      },
    ],
    [
      'where a rush swells and fades, and A with it',
      {
        barista: ({hour}, dice) =>
          dice.chance(0.9 * Math.exp(-((hour - 8.5) ** 2)))
            ? 'A'
            : dice.pick(TEAM),
        loss: ({hour}) => 2 * Math.exp(-((hour - 8.5) ** 2)),
      },
    ],
    [
      'where only weekday mornings are hard, and A works most',
      {
        barista: (order, dice) =>
          order.weekend ? dice.pick(OTHERS) : morningsTo('A', order),
        shares: order =>
          mornings(order) && !order.weekend
            ? [0.25, 0.1, 0.1, 0.15, 0.4]
            : USUAL,
      },
    ],
    [
      'where A works most hard weekends',
      {
        barista: ({weekend}, dice) =>
          dice.chance(weekend ? 0.7 : 0.03) ? 'A' : dice.pick(OTHERS),
        loss: ({weekend}) => weekend,
      },
    ],
  ])('%s, under 5% of months count against anyone', SLOW, (_, cafe) => {
    const share = monthsOf(cafe);
    expect(share('below', any(/below/))).toBeLessThan(0.05);
    expect(share('any mark', any(/below|slipping|help/))).toBeLessThan(0.05);
  });
});

test.each([
  ['side by side', ({turn}) => TEAM[turn % 5]],
  ['whole days in turn', ({day}) => TEAM[day % 5]],
])(
  'where five work %s, 28% negative against 8% on 120 ratings each is found',
  SLOW,
  (_, barista) => {
    const shares = ({staffId}) => (staffId === 'D' ? POOR : USUAL);
    const share = monthsOf({barista, shares});
    expect(share('found', any(/D below/))).toBeGreaterThanOrEqual(0.9);
  },
);

test('one terrible day in six seldom marks whoever was on', SLOW, () => {
  const share = monthsOf({
    barista: ({day}) => TEAM[day % 5],
    loss: ({day}) => 2.5 * Number(day === 10),
  });
  expect(share('below', any(/below/))).toBeLessThan(0.1);
  expect(share('any mark', any(/below|slipping|help/))).toBeLessThan(0.15);
});

test('a wide gap is found in a shop with one rating a day', SLOW, () => {
  const share = monthsOf({
    perDay: 1,
    barista: ({turn}) => TEAM[turn % 2],
    loss: ({staffId}) => 3 * Number(staffId === 'A'),
  });
  expect(share('found', any(/A below/))).toBeGreaterThanOrEqual(0.8);
});

test.each([
  ['Matcha costs 2 stars, and A makes most', WEAK_MATCHA, ['Matcha weak']],
  ['mornings lose a star, and A works most', HARD_MORNINGS, ['all 7-11']],
  ['the rush moved from B to A four weeks ago', RUSH_MOVED, ['all 7-11']],
  [
    'a good cookie goes with 60% of Matchas',
    {
      ...WEAK_MATCHA,
      products: (_, dice) =>
        dice.chance(0.2)
          ? ['Matcha', 'Cookie'].slice(0, dice.chance(0.6) ? 2 : 1)
          : [anyDrink(dice)],
    },
    ['Matcha weak'],
  ],
  [
    'D is a star lower and makes most Mochas',
    {
      products: mostlyBy('D', 'Mocha', 0.6, 0.05),
      loss: ({staffId}) => staffId === 'D',
    },
    ['D below'],
  ],
  [
    'D has always been 0.8 lower',
    {days: 84, loss: ({staffId}) => 0.8 * Number(staffId === 'D')},
    ['D below'],
  ],
  [
    'C and D are both a star lower',
    {loss: ({staffId}) => 'CD'.includes(staffId)},
    ['C below', 'D below'],
  ],
  [
    'D is 0.8 higher',
    {loss: ({staffId}) => 0.8 * Number(staffId !== 'D')},
    ['D above'],
  ],
  [
    'D alone loses 2 stars on Latte',
    {loss: order => 2 * Number(order.staffId === 'D' && has(order, 'Latte'))},
    ['D below', 'D needs help with Latte'],
  ],
  [
    'D lost a star four weeks ago',
    {days: 84, loss: ({staffId, day}) => staffId === 'D' && day >= 56},
    ['D below', 'D slipping'],
  ],
  [
    'everyone lost a star four weeks ago',
    {days: 84, loss: ({day}) => day >= 54},
    [],
  ],
  [
    'the mornings that A mostly works became hard',
    {
      ...HARD_MORNINGS,
      days: 84,
      loss: order => mornings(order) && order.day >= 54,
    },
    ['all 7-11'],
  ],
  [
    'only A works the hard mornings',
    ONLY_A_WORKS_MORNINGS,
    ['A or their hours'],
  ],
])('where %s, the report names just that', SLOW, (_, cafe, expected) => {
  const share = monthsOf(cafe);
  const exact = marks => String(marks) === String(expected);
  const wronged = marks =>
    any(/below|slipping|help/)(marks.filter(mark => !expected.includes(mark)));
  expect(share('exactly', exact)).toBeGreaterThanOrEqual(0.9);
  expect(share('a wrong mark', wronged)).toBeLessThan(0.05);
});

test.each([
  ['is seen', ({staffId, day}) => staffId === 'A' && day < 28, [0.9, 1]],
  ['is not claimed for an easier rota', mornings, [0, 0.05]],
])('a gain after a note %s', SLOW, (_, loss, [least, most]) => {
  const barista = order => morningsTo(order.day < 28 ? 'A' : 'B', order);
  const share = monthsOf({days: 57, barista, loss}, sample =>
    changeAround(sample, 'A', noteSides(addDays(TODAY, -28))),
  )('improved', isImproving);
  expect(share).toBeGreaterThanOrEqual(least);
  expect(share).toBeLessThanOrEqual(most);
});
