import {eachDay, lastDays} from '../../src';
import {monthOf, repack, unpack} from '../../src/team/model';

export const TODAY = '2026-07-15';
export const MONTH = lastDays(30, TODAY);
export const TEAM = ['A', 'B', 'C', 'D', 'E'];

/** The shares of 1 to 5 stars. */
export const USUAL = [0.02, 0.02, 0.04, 0.27, 0.65];
export const POOR = [0.07, 0.07, 0.14, 0.21, 0.51];
export const FIVES_AND_ONES = [0.07, 0.01, 0.01, 0.06, 0.85];
export const MIDDLING = [0.05, 0.2, 0.5, 0.2, 0.05];

const MENU = [
  'Latte',
  'Cappuccino',
  'Flat white',
  'Americano',
  'Espresso',
  'Tea',
  'Chai',
  'Cortado',
];
const ORDERED = [26, 20, 16, 14, 9, 7, 5, 3];
/** How busy each hour is, from 07:00. */
const BUSY = [9, 15, 12, 9, 8, 10, 10, 7, 7, 6, 4, 3];

/** Numbers that depend on the seed alone. */
export function diceOf(seed) {
  let state = seed;
  const next = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const index = weights => {
    let left = next() * weights.reduce((sum, weight) => sum + weight);
    return weights.findIndex(weight => (left -= weight) < 0);
  };
  return {
    next,
    index,
    chance: share => next() < share,
    pick: (choices, weights = choices.map(() => 1)) => choices[index(weights)],
  };
}

export const anyDrink = dice => dice.pick(MENU, ORDERED);

/**
 * The ratings of a made-up café, packed and unpacked as the server stores them. By default five
 * equal baristas work side by side for a month of 600 ratings. `loss` is the stars that an order loses.
 */
export function simulate(dice, cafe) {
  const {
    days = 30,
    perDay = 20,
    barista = () => dice.pick(TEAM),
    products = () => [anyDrink(dice)],
    shares = () => USUAL,
    loss = () => 0,
  } = cafe;
  const months = new Map();
  let turn = 0;
  eachDay(lastDays(days, TODAY)).forEach((date, day) => {
    const weekend = new Date(date).getUTCDay() % 6 === 0;
    const month = months.get(monthOf(date)) ?? [];
    months.set(monthOf(date), month);
    for (let i = 0; i < perDay; i++) {
      const minute = Math.floor(60 * (7 + dice.index(BUSY) + dice.next()));
      const order = {
        date,
        day,
        weekend,
        minute,
        hour: minute / 60,
        turn: turn++,
        staffId: '',
        productIds: [],
        stars: 0,
      };
      order.staffId = barista(order, dice);
      order.productIds = products(order, dice);
      const lost = Math.floor(Number(loss(order)) + dice.next());
      order.stars = Math.max(1, 1 + dice.index(shares(order)) - lost);
      month.push([order, 1]);
    }
  });
  return unpack(
    [...months].map(([month, rated]) => repack(month, undefined, rated)),
  );
}
