import {HOUR, localDate, MINUTE} from '@coffee/domain';
import {stuckKeys} from '../../src/services/sync/edit';
import {devicesForTests, FAULTS} from '../support/device';
import {createEditor, seededRandom} from '../support/randomEdits';
import {serverForTests} from '../support/server';

const EDITS = 1000;
const SEED = Number(process.env.FAULT_SEED ?? 20260715);
const PERIOD = {from: '2026-07-01', to: '2026-07-31'};
const READS = [
  ['listStockItems', {}],
  ['getFinanceReport', PERIOD],
  ['listTransactions', {type: 'expense', limit: 500}],
  ['listDeliveries', {limit: 500}],
  ['listCounts', {status: 'draft'}],
  ['listCategories', {}],
  ['listProducts', {limit: 500}],
];

const server = serverForTests({now: '2026-07-15T10:00:00Z'});
const addDevice = devicesForTests(server);

async function everything(shop, route, query) {
  const items = [];
  let cursor;
  do {
    const page = await shop.call(route, {
      query: {...query, limit: 500, cursor},
    });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** A device keeps only its last 200 sent edits to lay over old reads. The app reads again far more often than this. */
async function catchUp(device) {
  const {faultOf} = device;
  device.faultOf = () => undefined;
  await device.sync();
  for (const read of READS)
    await device.load(...read).catch(() => device.load(...read));
  device.faultOf = faultOf;
}

test(`${EDITS} edits from two devices under faults: each is applied once or waits visibly`, async () => {
  const random = seededRandom(SEED);
  const {clock} = server();
  const shop = await server().addShop();
  const shared = [await shop.addItem(), await shop.addItem({name: 'Beans'})];
  const recipe = [{itemId: shared[0].id, qtyPerPortion: 200}];
  const latte = await shop.addProduct({recipe});
  let unnoticed = 0;
  let faults = 0;

  const editors = [];
  for (const [index, skew] of [-3 * HOUR, 40 * MINUTE].entries()) {
    // Nobody else touches this item or this day, so the device must show them exactly at all times.
    const ownItem = await shop.addItem({name: `Own ${index}`});
    const ownDate = `2026-07-0${index + 1}`;
    const device = await addDevice(shop, {
      deviceTime: () => clock.now() + skew - unnoticed,
    });
    for (const read of READS) await device.load(...read);
    const luck = seededRandom(SEED + index + 1);
    device.faultOf = () => {
      if (!luck.chance(0.15)) return undefined;
      faults++;
      return luck.pick(Object.values(FAULTS));
    };
    const today = () => localDate(device.engine.clock.now(), shop.timeZone);
    const setting = {device, random, ownItem, ownDate, shared, latte, today};
    editors.push(createEditor(setting, READS));
  }

  const made = [];
  const underWay = [];
  const meanwhile = work => underWay.push(work.catch(() => {}));
  while (made.length < EDITS) {
    const editor = random.pick(editors);
    const {device} = editor;
    clock.advance(MINUTE);
    if (random.chance(0.03)) device.goOffline();
    else if (random.chance(device.online ? 0.7 : 0.1)) meanwhile(device.sync());
    if (random.chance(0.4)) meanwhile(device.load(...random.pick(READS)));
    if (random.chance(0.03)) await device.restart();
    if (random.chance(0.005)) await server().restart();
    if (random.chance(0.05)) await shop.sell(latte);
    if (random.chance(0.01)) {
      // The tokens run out without the devices knowing.
      clock.advance(HOUR);
      unnoticed += HOUR;
    }
    if (random.chance(0.15)) await editor.resolveOne(made);
    const edit = await editor.edit();
    if (edit) {
      // A count that is typed over before it is sent is rightly never sent.
      const typedOver = made.findLast(
        one =>
          one.device === device && one.countOf && one.countOf === edit.countOf,
      );
      if (typedOver) typedOver.mayBeVoid = true;
      made.push(edit);
      if (made.length % 150 === 0)
        for (const one of editors) await catchUp(one.device);
    }
    await editor.expectOwnFigures();
  }

  await Promise.all(underWay);
  for (const {device} of editors) {
    device.faultOf = () => undefined;
    await device.sync();
    await device.sync();
    expect(stuckKeys(device.waiting).size).toBe(device.waiting.length);
  }
  expect(faults).toBeGreaterThan(100);

  const writes = editors
    .flatMap(({device}) => device.traffic)
    .filter(
      ({config, response}) => config.method !== 'get' && response.status < 300,
    )
    .map(({config, response}) => ({
      request: `${config.method} ${config.url} ${config.data}`,
      tick: response.headers['x-revision'],
    }));
  const misfits = made.filter(({mark, device, mayBeVoid}) => {
    const applied = new Set(
      writes.filter(({request}) => request.includes(mark)).map(w => w.tick),
    ).size;
    const waits = device.waiting.some(edit =>
      JSON.stringify(edit.args).includes(mark),
    );
    const outcomes = applied + Number(waits);
    return outcomes > 1 || (outcomes === 0 && !mayBeVoid);
  });
  expect(misfits.map(({route, mark}) => `${route} ${mark}`)).toEqual([]);

  const manual = await everything(shop, 'listMovements', {kind: 'manual'});
  const notes = manual.flatMap(m => m.note ?? []);
  for (const route of ['createReturn', 'createBatch'])
    expect(made.map(edit => edit.route)).toContain(route);
  expect(notes.sort()).toEqual(
    made
      .filter(edit => edit.route === 'createMovement')
      .map(edit => edit.tag)
      .sort(),
  );
  for (const editor of editors) {
    for (const [route, query] of READS) {
      const shown = await editor.device.load(route, query);
      expect(shown).toEqual(await shop.call(route, {query}));
    }
    await editor.expectOwnFigures();
  }
}, 900_000);
