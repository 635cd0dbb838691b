import {expect} from 'vitest';
import {viewShop} from '../src/scope/shop';
import {verifyMoney} from '../src/verify/money';
import {checkTeamTotals} from '../src/verify/sales';
import {at, DATE, withTeam} from './teamShop';

export const shift = (id, staffId, from, fields = {}) => ({
  id,
  staffId,
  openedAt: at(from),
  cashOpen: 10_000,
  ...fields,
});

export const CLEAN = {accepted: 1, rejected: [], warnings: []};

/** A rejection or warning whose message holds some words. */
export const remark = (code, words = '') =>
  expect.objectContaining({code, message: expect.stringContaining(words)});

/** A shop with two baristas and a 200 ml latte, whose plain order causes no warning. */
export async function feedShop(server, staffIds?, owner?) {
  const shop = await withTeam(await (owner ?? server).addShop(), staffIds);
  const milk = await shop.addItem();
  const latte = await shop.addProduct({
    recipe: [{itemId: milk.id, qtyPerPortion: 200}],
    sizes: [
      {label: 'Small', price: 350},
      {
        label: 'Large',
        price: 450,
        recipe: [{itemId: milk.id, qtyPerPortion: 300}],
      },
    ],
  });
  const lattes = (qty, fields = {}) => [
    {productId: latte.id, name: 'Latte', qty, price: 350, ...fields},
  ];
  const order = (fields = {}) => ({
    id: 'A1',
    status: 'completed',
    placedAt: at('09:00'),
    total: 700,
    lines: lattes(2),
    ...fields,
  });
  return {
    ...shop,
    milk,
    latte,
    lattes,
    order,
    /** Sends one state of an order, by default two lattes completed yesterday at 09:00. */
    tell: (fields?) => shop.offer('orders', order(fields)),
    getOrder: (id = 'A1') => shop.call('getOrder', {params: {id}}),
    finance: (from = DATE, to = from) =>
      shop.call('getFinanceReport', {query: {from, to}}),
    milkLeft: async () => (await shop.item(milk)).balance,
    notices: async () => (await shop.call('getFeedStatus')).notices,
    match: (kind, sentId, matchedId) =>
      shop.call('matchFeedId', {body: {kind, sentId, matchedId}}),
    /** What `verify` finds wrong with the shop's money and sales. */
    problems: () =>
      viewShop(
        server.services,
        {ownerId: shop.ownerId, shopId: shop.id},
        async scope => {
          const problems = await checkTeamTotals(scope);
          await verifyMoney(scope, problem => problems.push(problem));
          return problems;
        },
      ),
  };
}
