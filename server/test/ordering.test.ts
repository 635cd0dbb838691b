import {randomUUID} from 'node:crypto';
import {addDays, eachDay, isoWeekday, lastDays} from '@coffee/domain';
import {describe, expect, test} from 'vitest';
import {serveForTests} from './serve';
import {stockedShop} from './stockedShop';

const server = serveForTests();

describe('the forecast', () => {
  const usageOf = async (s, itemId = s.itemId) =>
    (await s.call('getUsageReport')).items.find(one => one.itemId === itemId);
  const noon = date => `${date}T10:00:00Z`;

  test('follows weekdays through a closure, today first, and leaves waste out', async () => {
    const s = await stockedShop(server);
    const useOn = date =>
      [0, 0, 100, 100, 100, 100, 300, 100][isoWeekday(date)];
    for (const date of eachDay(lastDays(56, addDays(s.today(), -15)))) {
      if (useOn(date) > 0) await s.use(useOn(date), noon(date));
    }
    await s.move(-9000, 'expired', {at: noon(addDays(s.today(), -16))});
    await s.use(7);
    const {forecast, usedToday} = await usageOf(s);
    expect(usedToday).toBe(7);
    expect(forecast).toHaveLength(14);
    forecast.forEach((qty, day) => {
      const expected = useOn(addDays(s.today(), day));
      expect(Math.abs(qty - expected)).toBeLessThanOrEqual(expected * 0.05);
    });
  });

  test('goes by the days since an item was first sold', async () => {
    const s = await stockedShop(server);
    const other = await s.addProduct({name: 'Tea'});
    for (const date of eachDay(lastDays(10, addDays(s.today(), -1))))
      await s.sell(other, 1, {placedAt: noon(date)});
    await s.use(40);
    expect((await usageOf(s)).forecast).toEqual(Array(14).fill(40));
    await s.use(90, noon(addDays(s.today(), -1)));
    expect((await usageOf(s)).forecast).toEqual(Array(14).fill(90));
  });

  test('counts what batches take, unless they are undone', async () => {
    const s = await stockedShop(server, {name: 'Beans', unit: 'g'});
    const brew = await s.addItem({name: 'Cold brew'});
    const make = days =>
      s.create('createBatch', {
        itemId: brew.id,
        qty: 7000,
        lines: [{itemId: s.itemId, qty: 700}],
        at: noon(addDays(s.today(), days)),
      });
    await s.use(50, noon(addDays(s.today(), -1)));
    for (const days of [-16, -9, -2]) await make(days);
    const {id} = await make(-1);
    await s.call('undoBatch', {params: {id}});
    expect((await usageOf(s)).forecast).toEqual(Array(14).fill(150));
  });
});

describe('suppliers', () => {
  const patch = (s, {id, version}, fields) =>
    s.attempt('updateSupplier', {params: {id}, body: {version, ...fields}});
  const spending = async s =>
    (await s.call('getDeliveriesReport', {query: lastDays(1, s.today())}))
      .suppliers;

  test('a rename reaches deliveries, prices, money and orders, and late ones under the old name', async () => {
    const s = await stockedShop(server);
    const lines = [{itemId: s.itemId, qty: 1, total: 1}];
    const first = await s.receive(10, 1, {supplier: 'dairy'});
    const noted = await s.receive(10, 1);
    await s.call('updateExpense', {
      params: {id: noted.id},
      body: {version: 1, note: 'For the fair'},
    });
    await s.create('createReturn', {
      deliveryId: first.id,
      date: s.today(),
      lines,
    });
    await s.create('createPurchaseOrder', {
      supplier: 'Dairy',
      date: addDays(s.today(), 1),
      lines: [{itemId: s.itemId, qty: 1}],
    });
    const dairy = await s.create('createSupplier', {name: 'Dairy'});
    await patch(s, dairy, {name: 'Hill Farm'});
    expect(await s.receive(10, 1, {supplier: 'DAIRY'})).toMatchObject({
      supplier: 'Hill Farm',
    });

    expect(await spending(s)).toMatchObject([
      {supplier: 'Hill Farm', total: 29, count: 3},
    ]);
    const listed = async (route, field, options?) =>
      (await s.call(route, options)).items.map(one => one[field]).sort();
    const three = Array(3).fill('Hill Farm');
    expect(
      await listed('listPurchases', 'supplier', {params: {id: s.itemId}}),
    ).toEqual(three);
    expect(await listed('listTransactions', 'note')).toEqual([
      'For the fair',
      ...three,
    ]);
    expect(await listed('listPurchaseOrders', 'supplier')).toEqual([
      'Hill Farm',
    ]);
    expect(await listed('listDeliveries', 'version')).toEqual([1, 1, 1]);
  });

  test('a merge must be asked for, and keeps the details that one of the two lacks', async () => {
    const s = await stockedShop(server);
    for (const supplier of ['Dairy', 'Diary', 'The Dairy', 'Bakery'])
      await s.receive(10, 1, {supplier});
    const dairy = await s.create('createSupplier', {
      name: 'Dairy',
      contact: '555 0100',
    });
    await s.create('createSupplier', {
      name: 'The Dairy',
      deliveryDays: [4, 1, 4],
      merges: ['Diary'],
    });
    expect(
      (await patch(s, dairy, {name: 'the dairy'})).body.fields,
    ).toHaveProperty('name');
    await patch(s, dairy, {merges: ['The Dairy']});
    expect((await s.call('listSuppliers')).items).toMatchObject([
      {
        name: 'Dairy',
        contact: '555 0100',
        deliveryDays: [1, 4],
        formerNames: ['Diary', 'The Dairy'],
      },
    ]);
    expect(await spending(s)).toMatchObject([
      {supplier: 'Dairy', count: 3},
      {supplier: 'Bakery', count: 1},
    ]);

    await s.create('createSupplier', {name: 'The Dairy'});
    expect((await s.receive(1, 1, {supplier: 'The Dairy'})).supplier).toBe(
      'The Dairy',
    );
  });
});

describe('an order to a supplier', () => {
  async function ordering() {
    const s = await stockedShop(server);
    return {
      ...s,
      order: (days, supplier = 'Dairy') =>
        s.create('createPurchaseOrder', {
          supplier,
          date: addDays(s.today(), days),
          lines: [{itemId: s.itemId, qty: 12}],
        }),
      open: async () => (await s.call('listPurchaseOrders')).items,
    };
  }

  test('moves nothing, is closed by its delivery, and opens again if that is deleted', async () => {
    const s = await ordering();
    const order = await s.order(2);
    expect([(await s.held()).balance, await s.expenses()]).toEqual([0, 0]);
    const {id} = await s.receive(6, 1, {purchaseOrderId: order.id});
    expect(await s.open()).toEqual([]);
    const edit = await s.attempt('updatePurchaseOrder', {
      params: {id: order.id},
      body: {version: 1, date: s.today()},
    });
    expect(edit.body.code).toBe('read_only');
    await s.call('deleteDelivery', {params: {id}, query: {version: 1}});
    expect(await s.open()).toEqual([order]);
  });

  test('that is due is also closed by a delivery entered the usual way', async () => {
    const s = await ordering();
    await s.order(0);
    const others = [await s.order(-1, 'Bakery'), await s.order(1)];
    await s.receive(12, 1, {supplier: 'dairy'});
    expect(await s.open()).toEqual(others);
  });

  test('that was cancelled meanwhile does not stop its delivery', async () => {
    const s = await ordering();
    await s.receive(12, 1, {purchaseOrderId: randomUUID()});
    expect((await s.held()).balance).toBe(12);
  });
});
