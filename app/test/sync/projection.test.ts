import {HOUR, MINUTE, toIso} from '@coffee/domain';
import {delivery, engineForTests} from '../support/engine';
import {seededRandom} from '../support/randomEdits';

const world = engineForTests();
const JULY = {from: '2026-07-01', to: '2026-07-31'};

test('deleting the first delivery offline moves the quantity and calls the cost an estimate', async () => {
  const {phone, shop, milk, server} = world;
  const latte = await shop.addProduct({
    recipe: [{itemId: milk.id, qtyPerPortion: 5}],
  });
  const first = await shop.deliver([
    {itemId: milk.id, qty: 100, unitCost: 600},
  ]);
  server.clock.advance(MINUTE);
  await shop.deliver([{itemId: milk.id, qty: 10, unitCost: 310}]);
  await shop.sell(latte);
  const {avgCost} = (await phone.load('listStockItems')).items[0];
  phone.goOffline();
  await phone.save('deleteDelivery', {}, first);
  expect(phone.item(milk)).toMatchObject({
    balance: 5,
    avgCost,
    estimated: true,
  });
  await phone.sync();
  await phone.load('listStockItems');
  expect(phone.item(milk)).toMatchObject({balance: 5, avgCost: 310});
  expect(phone.item(milk).estimated).toBeUndefined();
});

/** Makes one random edit of an item, from what the phone shows. */
async function randomEdit(random, item, lateness) {
  const {phone, server} = world;
  server.clock.advance(20 * MINUTE);
  const {id: itemId} = item;
  const qty = random.upTo(40_000) / 1000;
  const price = random.upTo(5000);
  const at = toIso(
    server.clock.now() - (random.chance(0.4) ? random.upTo(lateness) : 0),
  );
  const move = (reason, fields) =>
    phone.save('createMovement', {itemId, reason, at, ...fields});
  const withOne = async (route, args, matches, edit) => {
    const old = random.pick(
      (await phone.show(route, args)).items.filter(matches),
    );
    if (old) await edit(old);
  };
  const isOwn = ({lines}) =>
    lines.some(line => line.itemId === itemId && line.counted !== null);
  const deliver = () =>
    phone.save('createDelivery', delivery(item, qty, price, {receivedAt: at}));
  await random.pick([
    deliver,
    deliver,
    () => move('spilled', {qty: -qty}),
    () => move('cost_correction', {qty: 0, unitCost: price / 8}),
    () => {
      const shown = phone.item(item);
      if (shown.opening) return phone.save('correctOpening', {qty}, shown);
      return shown.canOpen && move('opening', {qty, unitCost: price});
    },
    async () => {
      const {id} = await phone.save('startCount', {});
      server.clock.advance(MINUTE);
      await phone.save(
        'finishCount',
        {lines: [{itemId, counted: qty}]},
        await phone.show('getCount', {id}),
      );
    },
    () =>
      withOne('listCounts', {}, isOwn, old =>
        phone.save('correctCount', {lines: [{itemId, counted: qty}]}, old),
      ),
    () =>
      withOne('listDeliveries', {}, isOwn, old =>
        phone.save('updateDelivery', delivery(item, qty, price), old),
      ),
    () =>
      withOne('listDeliveries', {}, isOwn, old =>
        phone.save('deleteDelivery', {}, old),
      ),
    () =>
      withOne(
        'listMovements',
        {itemId},
        one => !one.refId && !one.reversed,
        old => phone.save('undoMovement', {}, old),
      ),
  ])();
}

/** Every figure that the ledger decides, as `read` gives them. */
async function figuresOf(item, read) {
  const [{balance, avgCost, value, estimated}] = (await read('listStockItems'))
    .items;
  const report = await read('getStockReport', JULY);
  await read('listDeliveries');
  return {
    estimated,
    held: {balance, avgCost, value},
    expenses: (await read('getFinanceReport', JULY)).expenses,
    report: [report.received, report.closingValue],
    chart: await read('getBalanceHistory', {id: item.id, ...JULY}),
    counts: (await read('listCounts')).items.map(count => count.lines),
    // A count's adjustment is split in two only where the count reached the server first.
    history: (await read('listMovements', {itemId: item.id})).items
      .filter(one => !one.reversed && one.kind !== 'inventory_adjust')
      .map(one => [one.type, one.at, one.qty, one.value, one.balanceAfter]),
  };
}

test("wherever the app's projection claims to be exact, it equals the server's ledger", async () => {
  const random = seededRandom(20260715);
  const claims = [];
  for (let run = 0; run < 40; run++) {
    world.server.clock.set('2026-07-15T04:00:00Z');
    const shop = await world.shop.owner.addShop();
    const item = await shop.addItem();
    const drink = await shop.addProduct({
      recipe: [{itemId: item.id, qtyPerPortion: 1.25}],
    });
    const phone = (world.phone = await world.addDevice(shop));
    await figuresOf(item, phone.load);
    for (let i = random.upTo(4); i > 1; i--) {
      await randomEdit(random, item, HOUR);
      world.server.clock.advance(MINUTE);
      await shop.sell(drink, random.upTo(9));
      await figuresOf(item, phone.load);
    }
    world.server.clock.advance(2 * HOUR);
    await figuresOf(item, phone.load);
    phone.goOffline();
    for (let i = 0; i < 10; i++) await randomEdit(random, item, 3 * HOUR);
    const shown = await figuresOf(item, phone.show);
    await phone.sync();
    expect(phone.waiting).toEqual([]);
    const booked = await figuresOf(item, phone.load);
    expect(shown.expenses).toBe(booked.expenses);
    if (!shown.estimated) expect(shown).toEqual(booked);
    claims.push(!shown.estimated);
  }
  expect(claims.filter(Boolean).length).toBeGreaterThan(15);
  expect(claims).toContain(false);
});
