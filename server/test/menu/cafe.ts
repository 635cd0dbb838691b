import {randomUUID} from 'node:crypto';
import {toIso} from '@coffee/domain';

const UNITS = {milk: 'ml', oat: 'ml', beans: 'g', decaf: 'g', cups: 'pcs'};

/** A shop with a latte in two sizes, a mocha and four options. */
export async function openCafe(server) {
  const shop = await server.addShop();
  const ids = {};
  for (const [name, unit] of Object.entries(UNITS))
    ids[name] = (await shop.addItem({name, unit})).id;
  const recipe = uses =>
    Object.entries(uses).map(([name, qtyPerPortion]) => ({
      itemId: ids[name],
      qtyPerPortion,
    }));
  const latte = await shop.addProduct({
    recipe: recipe({milk: 200, beans: 18, cups: 1}),
    sizes: [
      {label: 'Regular', price: 350},
      {
        label: 'Large',
        price: 420,
        recipe: recipe({milk: 300, beans: 18, cups: 1}),
      },
    ],
  });
  const mocha = await shop.addProduct({
    name: 'Mocha',
    recipe: recipe({milk: 150, beans: 18}),
  });
  const option = (group, name, fields) =>
    shop.create('createOption', {
      group,
      name,
      price: 50,
      productIds: [latte.id, mocha.id],
      ...fields,
    });
  const instead = (name, other?) => ({
    replace: [{itemId: ids[name], withItemId: ids[other] ?? null}],
  });
  const send = async order => ({
    order,
    ...(await shop.call('sendOrders', {body: {orders: [order]}})),
  });
  const edit =
    kind =>
    async ({id}, fields) => {
      const {version} = await shop.call(`get${kind}`, {params: {id}});
      return shop.call(`update${kind}`, {
        params: {id},
        body: {version, ...fields},
      });
    };
  return {
    ...shop,
    ids,
    recipe,
    instead,
    latte,
    mocha,
    oat: await option('Milk', 'Oat', instead('milk', 'oat')),
    decaf: await option('Coffee', 'Decaf', instead('beans', 'decaf')),
    shot: await option('Coffee', 'Extra shot', {add: recipe({beans: 9})}),
    ownCup: await option('Cup', 'Own cup', instead('cups')),
    editProduct: edit('Product'),
    editOption: edit('Option'),
    send,
    order: (lines, fields = {}) =>
      send({
        id: randomUUID(),
        status: 'completed',
        placedAt: toIso(server.clock.now()),
        total: 1000,
        lines,
        ...fields,
      }),
    /** Each balance that is not zero, by the item's name. */
    async balances() {
      const {items} = await shop.call('listStockItems');
      return Object.fromEntries(
        items
          .filter(item => item.balance !== 0)
          .map(item => [item.name, item.balance]),
      );
    },
  };
}

export const line = ({id, name}, {options = [], ...fields} = {}) => ({
  productId: id,
  name,
  qty: 1,
  price: 350,
  options: options.map(one => ({
    optionId: one.id,
    name: one.name,
    qty: one.qty,
  })),
  ...fields,
});
