import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {serveForTests} from '../serve';
import {line, openCafe} from './cafe';

const server = serveForTests();

test('two large lattes with oat, an extra shot, decaf and an own cup, and a plain one', async () => {
  const cafe = await openCafe(server);
  const {latte, oat, shot, decaf, ownCup} = cafe;
  const {warnings} = await cafe.order([
    line(latte, {size: 'Large', qty: 2, options: [oat, decaf, shot, ownCup]}),
    line(latte, {size: 'Large'}),
  ]);
  expect(warnings).toEqual([]);
  expect(await cafe.balances()).toEqual({
    oat: -600,
    decaf: -54,
    milk: -300,
    beans: -18,
    cups: -1,
  });
});

test('one option serves every drink and size, and an addition can be doubled', async () => {
  const cafe = await openCafe(server);
  const {latte, mocha, oat, shot} = cafe;
  await cafe.order([
    line(latte, {size: 'regular', options: [{...oat, qty: 2}]}),
    line(mocha, {qty: 3, options: [oat, {...shot, qty: 2}]}),
  ]);
  expect(await cafe.balances()).toEqual({oat: -650, beans: -126, cups: -1});
});

test('an archived substitute gives nothing, and neither does what it replaces', async () => {
  const cafe = await openCafe(server);
  await cafe.call('updateStockItem', {
    params: {id: cafe.ids.oat},
    body: {version: 1, archived: true},
  });
  await cafe.order([line(cafe.mocha, {options: [cafe.oat]})]);
  expect(await cafe.balances()).toEqual({beans: -18});
});

test('the service sees options, sold out or not, without ingredients or deleted products', async () => {
  const cafe = await openCafe(server);
  const {latte, mocha, oat} = cafe;
  await cafe.call('deleteProduct', {params: mocha, query: {version: 1}});
  // A device that has not heard of the deletion still lists the mocha.
  await cafe.editOption(oat, {available: false, productIds: oat.productIds});
  const {options} = await cafe.call('getServiceMenu');
  expect(options.map(one => one.name)).toEqual([
    'Decaf',
    'Extra shot',
    'Own cup',
    'Oat',
  ]);
  expect(options[3]).toEqual({
    id: oat.id,
    group: 'Milk',
    name: 'Oat',
    price: 50,
    available: false,
    productIds: [latte.id],
  });
});

test('an option that could not work is refused, naming the field', async () => {
  const [cafe, other] = [await openCafe(server), await openCafe(server)];
  const refused = async fields => {
    const body = {
      id: randomUUID(),
      group: 'Milk',
      name: 'Soy',
      price: 0,
      ...fields,
    };
    return Object.keys(
      (await cafe.attempt('createOption', {body})).body.fields,
    );
  };
  expect([
    ...(await refused(cafe.instead('milk', 'beans'))),
    ...(await refused(cafe.instead('milk', 'milk'))),
    ...(await refused({add: other.recipe({milk: 1})})),
    ...(await refused({productIds: [other.latte.id]})),
    ...(await refused({price: 100_000_001})),
  ]).toEqual([
    'replace.0.withItemId',
    'replace.0.withItemId',
    'add.0.itemId',
    'productIds',
    'price',
  ]);
});

test('a product and an option deleted while the order is prepared still write off', async () => {
  const cafe = await openCafe(server);
  const {mocha, oat} = cafe;
  const {order} = await cafe.order([line(mocha, {options: [oat]})], {
    status: 'preparing',
  });
  await cafe.call('deleteProduct', {params: mocha, query: {version: 1}});
  await cafe.call('deleteOption', {params: oat, query: {version: 1}});
  expect((await cafe.send({...order, status: 'completed'})).warnings).toEqual(
    [],
  );
  expect(await cafe.balances()).toEqual({oat: -150, beans: -18});
});

test('a repeated category name is refused, and a repeated create is not', async () => {
  const shop = await server.addShop();
  const coffee = await shop.create('createCategory', {name: 'Coffee'});
  const tea = await shop.create('createCategory', {name: 'Tea'});
  const create = (id, name) =>
    shop.attempt('createCategory', {body: {id, name}});
  const rename = name =>
    shop.attempt('updateCategory', {params: tea, body: {version: 1, name}});
  const taken = {status: 400, body: {fields: {name: expect.any(String)}}};
  expect(await create(randomUUID(), ' coffee')).toMatchObject(taken);
  expect(await rename('COFFEE')).toMatchObject(taken);
  expect((await create(coffee.id, 'Coffee')).status).toBe(201);
  expect((await rename('TEA')).status).toBe(200);
});
