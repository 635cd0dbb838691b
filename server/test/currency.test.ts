import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {serveForTests} from './serve';

const server = serveForTests();

test.each([
  ['JPY', 500, 4, 1],
  ['KWD', 500_000, 3500, 500],
  ['EUR', 50_000, 350, 50],
])(
  'from USD to %s, menu prices keep their face value',
  async (currency, price, sizePrice, optionPrice) => {
    const shop = await server.addShop({currency: 'USD'});
    const other = await shop.owner.addShop({currency: 'USD'});
    await other.addProduct();
    const {id} = await shop.addProduct({
      price: 50_000,
      sizes: [{label: 'Small', price: 350}],
    });
    const oat = {group: 'Milk', name: 'Oat', price: 50, productIds: [id]};
    await shop.create('createOption', oat);

    await shop.call('updateShop', {body: {version: 1, currency}});
    expect(await shop.call('getServiceMenu')).toMatchObject({
      products: [{price, sizes: [{price: sizePrice}]}],
      options: [{price: optionPrice}],
    });
    expect((await other.call('listProducts')).items[0].price).toBe(350);
  },
);

test('an amount typed in the currency before is refused', async () => {
  const shop = await server.addShop({currency: 'USD'});
  await shop.call('updateShop', {body: {version: 1, currency: 'JPY'}});
  const {body} = await shop.attempt('createExpense', {
    body: {id: randomUUID(), amount: 1250, date: shop.today(), currency: 'USD'},
  });
  expect(body.code).toBe('currency_changed');
  expect((await shop.call('listTransactions')).items).toEqual([]);
});
