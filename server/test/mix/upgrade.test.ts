import {Recipes, toMilli} from '@coffee/domain';
import {expect, test} from 'vitest';
import {PastPortions} from '../../src/db/migrations/second/pastPortions';

const CODES = {latte: 1, mocha: 2, cake: 3, deleted: 4};

/** Shares the milk of one order after another, where a latte now takes 200 ml and a mocha 150. */
function milkSharer() {
  const versions = Object.entries({latte: 200, mocha: 150, cake: 0}).map(
    ([id, qtyPerPortion]) => ({
      id,
      size: '',
      seq: 0,
      applyFrom: null,
      usage: {
        add: qtyPerPortion ? [{itemId: 'milk', qtyPerPortion}] : [],
        replace: [],
      },
    }),
  );
  const portions = new PastPortions(new Recipes({versions, matches: []}));
  return (taken, ...ids) =>
    portions.withShares(
      [{itemId: 'milk', qty: -toMilli(taken)}],
      ids.map(productId => ({productId, name: productId, qty: 1})),
      ({id}) => CODES[id],
    )[0].shares;
}

test("a format 1 order is shared by today's recipes where they explain it", () => {
  expect(milkSharer()(350, 'latte', 'cake', 'mocha')).toBe('1:200000,2:150000');
});

test('and otherwise by what its products took when they were last sold alone', () => {
  const share = milkSharer();
  expect(share(260, 'latte')).toBe('1');
  expect(share(410, 'latte', 'mocha')).toBe('1:260000,2:150000');
  expect(share(350, 'latte', 'mocha')).toBe('1:200000,2:150000');
});

test('what no recipe explains goes to a deleted product, and never to one without a recipe', () => {
  expect(milkSharer()(320, 'latte', 'cake', 'deleted')).toBe(
    '1:200000,4:120000',
  );
  expect(milkSharer()(320, 'latte', 'cake')).toBe('1');
});
