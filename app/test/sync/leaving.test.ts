import {DAY, HOUR} from '@coffee/domain';
import {waitFor} from '@testing-library/react-native';
import {FAULTS} from '../support/device';
import {engineForTests, expense} from '../support/engine';

const world = engineForTests();
const signInOf = device => device.engine.session.state.getState();

async function reopen({engine, storage}) {
  await engine.stop();
  await engine.start(storage);
}

async function heldOn(device) {
  const shelves = ['edits', 'reads', 'drafts', 'notes', 'waitingPhotos'];
  const keys = shelves.map(s => device.storage.keys(world.shop.owner.id, s));
  return (await Promise.all(keys)).flat();
}

async function workOffline(device) {
  device.goOffline();
  const photoUrl = await device.workspace.photos.add('/9j/');
  await device.save('createExpense', expense(500, {photoUrl}));
  await device.workspace.drafts.set('delivery', {supplier: 'Dairy'});
}

const deleteElsewhere = ({shop}) =>
  shop.owner.call('deleteAccount', {body: {shopName: shop.name}});

const expectWiped = device =>
  waitFor(async () => {
    expect(signInOf(device)).toEqual({
      ownerId: null,
      expired: false,
      deleted: true,
    });
    expect(await heldOn(device)).toEqual([]);
  });

describe('a deleted account leaves a device at its next contact', () => {
  test.each([
    ['at once', 0],
    ['after its token ran out', 2 * HOUR],
    ['after its sign-in ran out', 1000 * DAY],
  ])('%s', async (_when, wait) => {
    const {phone, server} = world;
    await workOffline(phone);
    await deleteElsewhere(world);
    server.clock.advance(wait);
    await phone.sync();
    await expectWiped(phone);
  });

  test('when the reply to its own deletion was lost', async () => {
    const {phone, shop} = world;
    const remove = () =>
      phone.engine.session.send('deleteAccount', {shopName: shop.name});
    phone.failOnce(FAULTS.replyLost);
    await expect(remove()).rejects.toThrow('cannot be reached');
    await expect(remove()).rejects.toThrow('deleted');
    await expectWiped(phone);
  });

  test('when its sign-in had ended before the deletion', async () => {
    const {phone, server} = world;
    await workOffline(phone);
    server.clock.advance(1000 * DAY);
    await phone.sync();
    expect(signInOf(phone).expired).toBe(true);
    await reopen(phone);
    await phone.engine.session.settle();
    expect(await heldOn(phone)).toContain('delivery');

    await deleteElsewhere(world);
    await reopen(phone);
    await expectWiped(phone);
  });
});

describe('a sign-out with no network', () => {
  async function signOutOffline({phone, server}) {
    const token = await phone.engine.session.accessToken();
    phone.goOffline();
    await phone.engine.signOut();
    await reopen(phone);
    return async () => {
      const {sid} = JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));
      const rows = await server.services.database.db
        .selectFrom('sessions')
        .select('id')
        .execute();
      return rows.some(({id}) => id === sid);
    };
  }

  test('ends the sign-in on the server later, also after a restart', async () => {
    const isLive = await signOutOffline(world);
    expect(signInOf(world.phone).ownerId).toBeNull();
    expect(await isLive()).toBe(true);
    await world.phone.sync();
    await waitFor(async () => expect(await isLive()).toBe(false));
  });

  test('is not told to another server', async () => {
    const {phone, server} = world;
    await signOutOffline(world);
    await phone.engine.setServerUrl(`${server.url}/other`);
    await phone.sync();
    await phone.engine.session.settle();
    expect(phone.traffic.map(({config}) => config.url)).not.toContain(
      '/auth/logout',
    );
  });
});
