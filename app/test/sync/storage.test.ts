import {readFileSync} from 'node:fs';
import path from 'node:path';
import {openSqlite} from '../../src/services/storage/sqlite';
import {STORAGE_FORMAT} from '../../src/services/storage/storage';
import {FAULTS} from '../support/device';
import {amountsOn, engineForTests, expense} from '../support/engine';
import {shopOfFormat1} from '../../../server/test/phoneFormat1';
import {databaseFolder} from '../support/standIns/sqlite';

const world = engineForTests();
const fixture = (name, encoding) =>
  readFileSync(path.join(__dirname, '../fixtures', name), encoding);

function writeDatabase(file, sql) {
  const database = new globalThis.outside.Database(
    path.join(databaseFolder, file),
  );
  database.exec(sql);
  database.close();
}

test('an outbox stored in format 1 is opened and sent', async () => {
  const {owner} = world.shop;
  const shop = await owner.addShop({
    id: '5a0b7c1e-0000-4000-8000-000000000001',
  });
  writeDatabase(
    'old.db',
    fixture('phone-format-1.sql', 'utf8').replaceAll('OWNER', owner.id),
  );
  const phone = await world.addDevice(shop, {file: 'old.db'});
  await phone.sync();
  expect(phone.waiting).toEqual([]);
  expect(await amountsOn(shop)).toEqual([1250, 1428]);
  expect((await shop.call('listStockItems')).items).toMatchObject([
    {name: 'Oat milk', balance: 11_000},
  ]);
  expect((await shop.call('listProducts')).items).toMatchObject([
    {name: 'Chai'},
  ]);
});

test('format 1 shows its stock edits offline, and the server then books the same', async () => {
  const {shop, milk, beans, sql} = await shopOfFormat1(
    world.shop.owner,
    fixture('phone-format-1-stock.sql', 'utf8'),
  );
  writeDatabase('stock.db', sql);
  const phone = await world.addDevice(shop, {file: 'stock.db', offline: true});
  const figures = [
    {name: 'Beans', balance: 1900, avgCost: 2.5},
    {name: 'Milk', balance: 2800, avgCost: 0.1},
  ];
  expect(phone.waiting).toHaveLength(9);
  expect([beans, milk].map(phone.item)).toMatchObject(figures);
  expect((await phone.show('listDeliveries')).items).toMatchObject([
    {total: 5000},
    {total: 2400},
  ]);
  await phone.sync();
  expect(phone.waiting).toEqual([]);
  expect((await shop.call('listStockItems')).items).toMatchObject(figures);
  expect(await amountsOn(shop)).toEqual([1250, 2400, 5000]);
});

test('a database of a newer format is refused and left as it is', async () => {
  writeDatabase(
    'new.db',
    `CREATE TABLE later (x); PRAGMA user_version = ${STORAGE_FORMAT + 1}`,
  );
  const bytes = () => readFileSync(path.join(databaseFolder, 'new.db'), 'hex');
  const before = bytes();
  await expect(openSqlite('new.db')).rejects.toThrow('newer version');
  expect(bytes()).toBe(before);
});

test('a photo waits through a restart and a lost reply, and another device can then see it', async () => {
  const {phone, shop, addDevice} = world;
  const jpeg = fixture('receipt.jpg', 'base64');
  phone.goOffline();
  const photoUrl = await phone.workspace.photos.add(jpeg);
  const abandoned = await phone.workspace.photos.add(jpeg);
  const {id} = await phone.save('createExpense', expense(1250, {photoUrl}));
  await phone.restart();
  expect(await phone.workspace.photos.stored(photoUrl)).toBe(jpeg);
  expect(await phone.workspace.photos.stored(abandoned)).toBeUndefined();
  phone.failOnce(FAULTS.replyLost);
  await phone.sync();
  await phone.sync();
  expect(await shop.call('getTransaction', {params: {id}})).toMatchObject({
    photoUrl,
  });
  const other = await addDevice(shop);
  expect(await other.workspace.photos.download(photoUrl)).toMatch(/^\/9j\//);
});

test('trimming drops the oldest reads, and spares those that forms need', async () => {
  const storage = await openSqlite('trim.db');
  for (const key of ['items', 'old', 'newer', 'newest']) {
    await storage.write('owner', 'reads', [[key, 'x'.repeat(98)]]);
  }
  await storage.trim('owner', 'reads', 250, ['items']);
  expect(await storage.keys('owner', 'reads')).toEqual([
    'newest',
    'newer',
    'items',
  ]);
});
