import {randomUUID} from 'node:crypto';
import {afterAll, beforeEach, expect, test} from 'vitest';
import {verifyBooks} from '../../src/verify';
import {serveForTests} from '../serve';
import {line, openCafe} from './cafe';

const server = serveForTests();
const [MONDAY, TUESDAY, TODAY] = ['2026-03-09', '2026-03-10', '2026-03-11'];
const on = date => ({placedAt: `${date}T09:00:00Z`});
const WEEK = {query: {from: MONDAY, to: TODAY}};

let cafe;
beforeEach(async () => {
  server.clock.set(`${TODAY}T12:00:00Z`);
  cafe = await openCafe(server);
});
afterAll(async () => {
  expect((await verifyBooks(server.services.database)).problems).toEqual([]);
});

const milk = async () => (await cafe.item({id: cafe.ids.milk})).balance;
const withLarge = (uses, label = 'Large') => [
  cafe.latte.sizes[0],
  {label, price: 420, recipe: cafe.recipe(uses)},
];
const unreciped = async () =>
  (await cafe.call('getStockReport', WEEK)).productsWithoutRecipe;
const match = body => cafe.call('setMatch', {body: {name: body.sent, ...body}});

test('a recipe says 2,000 ml for 200; ten are sold; it is mended from yesterday', async () => {
  const cocoa = await cafe.addProduct({recipe: cafe.recipe({milk: 2000})});
  await cafe.deliver([{itemId: cafe.ids.milk, qty: 30_000, total: 3000}], {
    date: MONDAY,
  });
  for (let sale = 0; sale < 10; sale++)
    await cafe.order([line(cocoa)], on(TUESDAY));
  await cafe.order([line(cocoa)], {status: 'cancelled'});
  const mended = {recipe: cafe.recipe({milk: 200}), applyFrom: TUESDAY};
  expect(
    await cafe.call('previewProductRedo', {params: cocoa, body: mended}),
  ).toEqual({saleCount: 10});
  expect(await milk()).toBe(10_000);
  await cafe.editProduct(cocoa, mended);
  expect(await milk()).toBe(28_000);
  expect(await cafe.call('getStockReport', WEEK)).toMatchObject({
    used: 200,
    other: 0,
    closingValue: 2800,
  });
});

test('the date is the shop’s, and a change without one touches no past sale', async () => {
  const {mocha} = cafe;
  await cafe.order([line(mocha)], {placedAt: `${MONDAY}T22:59:00Z`});
  await cafe.order([line(mocha)], {placedAt: `${MONDAY}T23:00:00Z`});
  await cafe.editProduct(mocha, {recipe: cafe.recipe({milk: 1})});
  await cafe.editProduct(mocha, {name: 'Mokka', applyFrom: MONDAY});
  expect(await milk()).toBe(-300);
  await cafe.editProduct(mocha, {applyFrom: TUESDAY});
  expect(await cafe.balances()).toEqual({milk: -151, beans: -18});
  await expect(
    cafe.editProduct(mocha, {applyFrom: '2026-03-12'}),
  ).rejects.toThrow('applyFrom');
});

test('a product sold before it had a recipe', async () => {
  const tea = await cafe.addProduct({name: 'Tea'});
  for (const date of [MONDAY, TUESDAY, TODAY])
    await cafe.order([line(tea, {qty: 2})], on(date));
  await cafe.editProduct(tea, {
    recipe: cafe.recipe({milk: 30}),
    applyFrom: TUESDAY,
  });
  expect(await milk()).toBe(-120);
  expect(await unreciped()).toMatchObject([{name: 'Tea', qty: 2, sales: 700}]);
  await cafe.editProduct(tea, {applyFrom: MONDAY});
  expect([await milk(), await unreciped()]).toEqual([-180, []]);
});

test('mending one size leaves the order’s other sizes, products and options as they were booked', async () => {
  const {latte, mocha, shot, oat} = cafe;
  await cafe.order(
    [
      line(latte, {size: 'Large', options: [shot]}),
      line(latte, {size: 'Large', options: [oat]}),
      line(latte, {size: 'Regular'}),
      line(mocha),
    ],
    on(TUESDAY),
  );
  await cafe.editProduct(mocha, {recipe: cafe.recipe({milk: 1})});
  await cafe.editProduct(latte, {recipe: cafe.recipe({milk: 2})});
  await cafe.editOption(shot, {add: cafe.recipe({beans: 3})});
  await cafe.editProduct(latte, {
    sizes: withLarge({milk: 340, beans: 20}),
    applyFrom: MONDAY,
  });
  expect(await cafe.balances()).toEqual({
    milk: -(340 + 200 + 150),
    oat: -340,
    beans: -(20 + 9 + 20 + 18 + 18),
    cups: -1,
  });
});

test('an option is mended from a past date too', async () => {
  const {mocha, shot, decaf} = cafe;
  await cafe.order([line(mocha, {options: [shot, decaf]})], on(TUESDAY));
  await cafe.order([line(mocha)], on(TUESDAY));
  const body = {add: cafe.recipe({beans: 7}), applyFrom: MONDAY};
  expect(await cafe.call('previewOptionRedo', {params: shot, body})).toEqual({
    saleCount: 1,
  });
  await cafe.editOption(shot, body);
  expect(await cafe.balances()).toEqual({milk: -300, decaf: -25, beans: -18});
});

test('behind a count, the balance stays as counted and the false variance goes', async () => {
  const itemId = cafe.ids.milk;
  await cafe.deliver([{itemId, qty: 1000, total: 1000}], {date: MONDAY});
  await cafe.order([line(cafe.mocha)], on(TUESDAY));
  await cafe.count([{itemId, counted: 750}]);
  await cafe.editProduct(cafe.mocha, {
    recipe: cafe.recipe({milk: 250}),
    applyFrom: MONDAY,
  });
  expect(await milk()).toBe(750);
  expect(await cafe.call('getStockReport', WEEK)).toMatchObject({
    used: 250,
    countVariance: 0,
  });
});

test('an item archived since keeps what it gave, unless the recipe drops it', async () => {
  await cafe.order([line(cafe.latte)], on(TUESDAY));
  for (const id of [cafe.ids.milk, cafe.ids.cups])
    await cafe.call('updateStockItem', {
      params: {id},
      body: {version: 1, archived: true},
    });
  await cafe.editProduct(cafe.latte, {
    recipe: cafe.recipe({oat: 200, cups: 2}),
    applyFrom: MONDAY,
  });
  expect(await cafe.balances()).toEqual({oat: -200, cups: -1});
});

test('a revised order uses the recipes of when it was booked, or those applied to its date', async () => {
  const {latte, mocha, oat} = cafe;
  const tea = await cafe.addProduct({name: 'Tea'});
  const {order} = await cafe.order([line(latte), line(tea)], on(TUESDAY));
  await cafe.editProduct(latte, {sizes: withLarge({milk: 999})});
  await cafe.editProduct(mocha, {
    recipe: cafe.recipe({milk: 160}),
    applyFrom: TUESDAY,
  });
  const lines = [line(latte, {size: 'Large', options: [oat]}), line(mocha)];
  await cafe.send({...order, revision: 2, lines});
  expect(await cafe.balances()).toEqual({
    oat: -300,
    milk: -160,
    beans: -18,
    cups: -1,
  });
  expect(await unreciped()).toEqual([]);
});

test('a renamed size goes on answering to its old name', async () => {
  const {latte} = cafe;
  const sell = size => cafe.order([line(latte, {size})], on(TUESDAY));
  await sell('Large');
  const [regular, large] = latte.sizes;
  await cafe.editProduct(latte, {
    sizes: [regular, {...large, label: 'Grande'}],
  });
  expect((await sell('Large')).warnings).toEqual([]);
  await sell('Grande');
  expect(await milk()).toBe(-900);
  await cafe.editProduct(latte, {
    sizes: withLarge({milk: 310}, 'Grande'),
    applyFrom: MONDAY,
  });
  expect(await milk()).toBe(-930);
  await cafe.editProduct(latte, {
    sizes: withLarge({milk: 320}),
    applyFrom: MONDAY,
  });
  expect(await milk()).toBe(-960);
  await cafe.editProduct(latte, {sizes: []});
  await sell('Large');
  expect(await milk()).toBe(-1280);
});

test('renaming a size to what the service sends redoes those sales', async () => {
  const {latte} = cafe;
  await cafe.order([line(latte, {size: 'L'})], on(MONDAY));
  const [regular, large] = latte.sizes;
  await cafe.editProduct(latte, {sizes: [regular, {...large, label: 'L'}]});
  expect(await milk()).toBe(-300);
});

test('an unknown size, option and product are named in warnings, and matching each redoes its sales', async () => {
  const {latte, mocha, oat} = cafe;
  const lines = [
    line(latte, {size: 'L', options: [{id: 'opt-7', name: 'Hafer'}]}),
    line({id: 'sku "9%"', name: 'Mokka'}),
  ];
  const {warnings, rejected} = await cafe.order(lines, on(MONDAY));
  expect(rejected).toEqual([]);
  const said = warnings.map(warning => warning.message).join();
  for (const name of [/\bL\b/, /Hafer/, /Mokka/]) expect(said).toMatch(name);
  expect(await cafe.balances()).toEqual({milk: -200, beans: -18, cups: -1});

  const size = {kind: 'size', productId: latte.id, sent: 'L', to: 'Large'};
  expect((await match(size)).saleCount).toBe(1);
  expect(await milk()).toBe(-300);
  await match({kind: 'option', sent: 'opt-7', to: oat.id});
  await match({kind: 'product', sent: 'sku "9%"', to: mocha.id});
  expect(await cafe.balances()).toEqual({
    oat: -300,
    milk: -150,
    beans: -36,
    cups: -1,
  });
  expect(await unreciped()).toEqual([]);

  expect((await cafe.order(lines)).warnings).toEqual([]);
  await cafe.editProduct(mocha, {
    recipe: cafe.recipe({milk: 100}),
    applyFrom: MONDAY,
  });
  expect(await cafe.balances()).toEqual({
    oat: -600,
    milk: -200,
    beans: -36,
    cups: -2,
  });
});

test('a wrong match is mended, and one to something not on the menu is refused', async () => {
  await cafe.order([line({id: 'gift', name: 'Gift card'})], on(MONDAY));
  const gift = {kind: 'product', sent: 'gift'};
  await match({...gift, to: cafe.mocha.id});
  expect(await milk()).toBe(-150);
  await match({...gift, to: null});
  expect([await cafe.balances(), await unreciped()]).toEqual([{}, []]);
  expect((await cafe.call('listMatches')).items).toEqual([
    {...gift, name: 'gift', to: null},
  ]);
  await expect(match({...gift, to: cafe.oat.id})).rejects.toThrow(
    'not on the menu',
  );
  await expect(match({...gift, sent: cafe.latte.id, to: null})).rejects.toThrow(
    'needs no match',
  );
});

test('a match or a revision may name what joined the menu after the sale', async () => {
  const {mocha} = cafe;
  await cafe.order([line(mocha, {options: [{id: 'x', name: 'Black'}]})]);
  const {order} = await cafe.order([line(mocha)]);
  const black = await cafe.create('createOption', {
    group: 'Milk',
    name: 'Black',
    price: 0,
    ...cafe.instead('milk'),
  });
  await match({kind: 'option', sent: 'x', to: black.id});
  expect(await milk()).toBe(-150);
  const lines = [line(mocha, {options: [black]})];
  await cafe.send({...order, revision: 2, lines});
  expect(await milk()).toBe(0);
});

test('a product that was sold before it reached the server', async () => {
  const tea = {id: randomUUID(), name: 'Tea'};
  await cafe.order([line(tea), line(cafe.mocha)], on(TUESDAY));
  await cafe.addProduct({...tea, recipe: cafe.recipe({milk: 30})});
  expect(await milk()).toBe(-150);
  await cafe.editProduct(tea, {applyFrom: MONDAY});
  expect([await milk(), await unreciped()]).toEqual([-180, []]);
});
