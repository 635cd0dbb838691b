import {randomUUID} from 'node:crypto';
import {HOUR, toIso} from '@coffee/domain';
import {afterEach, beforeEach, describe, expect, test} from 'vitest';
import {serveForTests} from './serve';
import {stockProblems} from './stockProblems';

const server = serveForTests();
const JULY = {from: '2026-07-01', to: '2026-07-31'};
let shop, beans, brew;

beforeEach(async () => {
  shop = await server.addShop();
  beans = await shop.addItem({name: 'Beans', unit: 'g'});
  brew = await shop.addItem({name: 'Cold brew'});
});
afterEach(async () => expect(await stockProblems(server, shop)).toEqual([]));

const receive = (qty, total, more?) =>
  shop.deliver([{itemId: beans.id, qty, total}], more);
const usual = () => ({
  itemId: brew.id,
  qty: 7000,
  lines: [{itemId: beans.id, qty: 1000}],
});
const make = (fields = {}) =>
  shop.create('createBatch', {...usual(), ...fields});
const undo = ({id, version}) =>
  shop.call('undoBatch', {params: {id}, query: {version}});
const report = (name = 'getStockReport') => shop.call(name, {query: JULY});
const ago = hours => toIso(server.clock.now() - hours * HOUR);

test('1 kg of beans worth 28.00 makes 7 L at 4.00 a litre, and no value or money moves', async () => {
  await receive(1000, 2800);
  const batch = await make();
  expect(batch).toMatchObject({qty: 7000, value: 2800, date: '2026-07-15'});
  expect(await shop.item(beans)).toMatchObject({balance: 0, value: 0});
  expect(await shop.item(brew)).toMatchObject({
    balance: 7000,
    avgCost: 0.4,
    value: 2800,
    version: 1,
    canOpen: false,
  });
  expect(await report()).toMatchObject({
    received: 2800,
    used: 0,
    wasted: 0,
    other: 0,
    closingValue: 2800,
    costOfGoods: 0,
    items: [{other: -2800}, {other: 2800}],
  });
  expect((await report('getFinanceReport')).net).toBe(-2800);
  const {items} = await shop.call('listMovements', {query: {kind: 'manual'}});
  expect(items).toMatchObject([
    {itemId: brew.id, qty: 7000, reason: 'batch', refId: batch.id},
    {itemId: beans.id, qty: -1000, reason: 'batch', refId: batch.id},
  ]);
});

test('a short yield costs more a litre, joins the average, and is what sales write off', async () => {
  const sugar = await shop.addItem({name: 'Sugar', unit: 'g'});
  await shop.deliver([{itemId: sugar.id, qty: 1000, total: 800}]);
  await receive(2000, 5600);
  await make();
  await make({
    qty: 5000,
    lines: [...usual().lines, {itemId: sugar.id, qty: 500}],
  });
  expect(await shop.item(brew)).toMatchObject({balance: 12000, avgCost: 0.5});
  await shop.sell(
    await shop.addProduct({recipe: [{itemId: brew.id, qtyPerPortion: 250}]}),
  );
  expect(await report()).toMatchObject({used: 125, costOfGoods: 125});
});

test('its cost is fixed when entered: a late delivery revalues only the beans, under other', async () => {
  await receive(1000, 2800);
  await make();
  await receive(1000, 2000, {date: '2026-07-14'});
  expect(await shop.item(brew)).toMatchObject({avgCost: 0.4, value: 2800});
  expect(await shop.item(beans)).toMatchObject({avgCost: 2.4, value: 2400});
  expect(await report()).toMatchObject({
    received: 4800,
    other: 400,
    closingValue: 5200,
  });
});

test('one that was queued offline takes the cost of its own moment', async () => {
  await receive(1000, 2800, {receivedAt: ago(3)});
  await receive(1000, 9000);
  expect(await make({at: ago(2)})).toMatchObject({value: 2800});
  expect(await shop.item(beans)).toMatchObject({balance: 1000, value: 9000});
});

test('it is undone whole, once, and never by its movements', async () => {
  await receive(1000, 2800);
  const batch = await make();
  await make({id: batch.id});
  expect(await shop.item(brew)).toMatchObject({balance: 7000});
  const {items} = await shop.call('listMovements', {query: {kind: 'manual'}});
  for (const {id} of [batch, ...items]) {
    const {body} = await shop.attempt('undoMovement', {params: {id}});
    expect(body.code).toBe('read_only');
  }
  await undo(batch);
  const again = await shop.attempt('createBatch', {
    body: {id: batch.id, ...usual()},
  });
  expect(again.body.code).toBe('deleted');
  expect(await shop.item(brew)).toMatchObject({
    balance: 0,
    hasMovements: false,
  });
  expect(await shop.item(beans)).toMatchObject({balance: 1000, value: 2800});
  expect((await shop.call('listBatches')).items).toEqual([]);
});

test('a count settles a batch that is entered late, and its undoing', async () => {
  await receive(3000, 8400, {receivedAt: ago(3)});
  await shop.count([
    {itemId: beans.id, counted: 2000},
    {itemId: brew.id, counted: 7000},
  ]);
  const batch = await make({at: ago(1)});
  expect(batch.correctedCounts).toHaveLength(2);
  expect(await shop.item(brew)).toMatchObject({balance: 7000, value: 2800});
  expect(await report()).toMatchObject({countVariance: 0, closingValue: 8400});
  await undo(batch);
  expect(await shop.item(beans)).toMatchObject({balance: 2000});
  expect(await report()).toMatchObject({countVariance: -2800});
});

test('bad input is refused by its field, and moves nothing', async () => {
  await receive(1000, 2800);
  const line = {itemId: beans.id, qty: 1};
  for (const [fields, field] of [
    [{qty: 0}, 'qty'],
    [{qty: 0.001, lines: [{...line, qty: 1e9}]}, 'qty'],
    [{lines: []}, 'lines'],
    [{lines: [line, line]}, 'lines.1.itemId'],
    [{lines: [line, {itemId: brew.id, qty: 1}]}, 'lines.1.itemId'],
    [{lines: [{...line, itemId: randomUUID()}]}, 'lines.0.itemId'],
    [{lines: [{...line, unit: 'ml'}]}, 'lines.0.itemId'],
    [{at: ago(-48)}, 'at'],
  ]) {
    const {body} = await shop.attempt('createBatch', {
      body: {id: randomUUID(), ...usual(), ...fields},
    });
    expect(Object.keys(body.fields)).toEqual([field]);
  }
  expect(await shop.item(beans)).toMatchObject({balance: 1000});
});

describe('a recipe', () => {
  const recipeOf = ({id}) => ({qty: 7000, lines: [{itemId: id, qty: 1000}]});
  const patch = async (item, fields) => {
    const {id, version} = await shop.item(item);
    return shop.attempt('updateStockItem', {
      params: {id},
      body: {version, ...fields},
    });
  };

  test('cannot contain itself, however many batches lie between', async () => {
    await patch(brew, {batchRecipe: recipeOf(beans)});
    const tonic = await shop.addItem({
      name: 'Tonic',
      batchRecipe: recipeOf(brew),
    });
    for (const [ingredient, message] of [
      [beans, 'Beans cannot be made from itself'],
      [tonic, 'Tonic is made from Beans, so it cannot go into it'],
    ]) {
      const {body} = await patch(beans, {batchRecipe: recipeOf(ingredient)});
      expect(body.fields).toEqual({'batchRecipe.lines.0.itemId': message});
    }
    const id = randomUUID();
    const {status} = await shop.attempt('createStockItem', {
      body: {id, name: 'Starter', unit: 'g', batchRecipe: recipeOf({id})},
    });
    expect(status).toBe(400);
  });

  test('fixes the units of its ingredients until it is removed', async () => {
    await patch(brew, {batchRecipe: recipeOf(beans), shelfLifeDays: 7});
    const {body} = await patch(brew, {name: 'Brew'});
    expect(body).toMatchObject({
      batchRecipe: recipeOf(beans),
      shelfLifeDays: 7,
    });
    expect((await patch(beans, {unit: 'pcs'})).body.fields).toHaveProperty(
      'unit',
    );
    await patch(brew, {batchRecipe: null});
    expect((await patch(beans, {unit: 'pcs'})).status).toBe(200);
  });
});
