import {devicesForTests} from './device';
import {serverForTests} from './server';

export const TODAY = '2026-07-15';
export const DAY = {from: TODAY, to: TODAY};

/** A new shop with Milk and one device for each test, at noon in Berlin. */
export function engineForTests() {
  const server = serverForTests();
  const addDevice = devicesForTests(server);
  const world = {addDevice};
  beforeEach(async () => {
    server().clock.set(`${TODAY}T10:00:00Z`);
    const shop = await server().addShop();
    const milk = await shop.addItem();
    Object.assign(world, {server: server(), shop, milk});
    world.phone = await addDevice(shop);
  });
  return world;
}

export const expense = (amount, fields = {}) => ({
  amount,
  date: TODAY,
  ...fields,
});

export const delivery = (item, qty, total, fields = {}) => ({
  supplier: 'Dairy',
  date: TODAY,
  lines: [{itemId: item.id, qty, total}],
  ...fields,
});

export const amountsOn = async shop =>
  (await shop.call('listTransactions', {query: {type: 'expense'}})).items
    .map(({amount}) => amount)
    .sort((a, b) => a - b);
