import {DAY as ONE_DAY, HOUR} from '@coffee/domain';
import {FAULTS} from '../support/device';
import {amountsOn, DAY, engineForTests, expense} from '../support/engine';

const world = engineForTests();
const refreshes = device =>
  device.traffic.filter(({config}) => config.url === '/auth/refresh');

test('any number of calls refused for an expired token share one refresh', async () => {
  const {shop, server, addDevice} = world;
  const stopped = server.clock.now();
  const phone = await addDevice(shop, {deviceTime: () => stopped});
  server.clock.advance(2 * HOUR);
  await Promise.all([
    phone.save('createExpense', expense(500)),
    ...Array.from({length: 8}, () => phone.load('getDashboard')),
  ]);
  expect(refreshes(phone)).toHaveLength(1);
  expect(await amountsOn(shop)).toEqual([500]);
});

test('a lost answer to a refresh does not end the sign-in', async () => {
  const {phone, shop, server} = world;
  server.clock.advance(2 * HOUR);
  phone.failOnce(FAULTS.replyLost);
  await phone.save('createExpense', expense(500));
  await phone.sync();
  expect(refreshes(phone)).toHaveLength(2);
  expect(await amountsOn(shop)).toEqual([500]);
});

test('a cold start with no network and an expired token shows the last data', async () => {
  const {phone, milk, server} = world;
  phone.goOffline();
  server.clock.advance(2 * ONE_DAY);
  await phone.restart();
  expect(phone.item(milk).name).toBe('Milk');
});

test('an ended sign-in keeps the outbox for the same owner, and from any other', async () => {
  const {phone, shop, server} = world;
  phone.goOffline();
  await phone.save('createExpense', expense(500));
  server.clock.advance(1000 * ONE_DAY);
  await phone.sync();
  expect(phone.engine.session.state.getState()).toEqual({
    ownerId: null,
    expired: true,
  });

  await phone.signIn(await server.addOwner());
  expect(phone.waiting).toEqual([]);
  expect(await phone.show('listStockItems')).toBeUndefined();
  await phone.engine.signOut();

  await phone.signIn();
  await phone.sync();
  expect(await amountsOn(shop)).toEqual([500]);
});

test('signing out wipes the owner’s edits, reads, drafts and photos', async () => {
  const {phone, shop} = world;
  await phone.load('getFinanceReport', DAY);
  phone.goOffline();
  const photoUrl = await phone.workspace.photos.add('/9j/');
  await phone.save('createExpense', expense(500, {photoUrl}));
  await phone.workspace.drafts.set('delivery', {supplier: 'Dairy'});
  await phone.engine.signOut();
  for (const shelf of ['edits', 'reads', 'drafts', 'waitingPhotos']) {
    expect(await phone.storage.keys(shop.owner.id, shelf)).toEqual([]);
  }
});

test('tokens are not sent to another server', async () => {
  const {phone, server} = world;
  await phone.engine.setServerUrl(`${server.url}/other`);
  expect(phone.workspace).toBeUndefined();
  await expect(phone.engine.session.accessToken()).rejects.toThrow('Sign in');
});
