import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {send} from '../harness';
import {serveForTests} from '../serve';
import {fullShop} from './fullShop';
import {listen, PATIENTLY} from './processes';
import {EVERY_ROUTE, paramsFor, readEverything, requestFor} from './requests';

const server = serveForTests();
let theirs, mine, before;

beforeAll(async () => {
  theirs = await fullShop(server, 'Private');
  mine = await fullShop(server, 'Visitor');
  before = await readEverything(theirs);
});

const guarded = EVERY_ROUTE.filter(route => route.auth !== 'none');
const inShop = EVERY_ROUTE.filter(route => route.path.includes(':shopId'));
const textOf = ({body}) =>
  Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);

test('only these routes are open to anyone', () => {
  expect(
    EVERY_ROUTE.filter(route => route.auth === 'none').map(route => route.name),
  ).toEqual([
    'health',
    'login',
    'refresh',
    'logout',
    'requestMagicLink',
    'verifyMagicLink',
    'getPhoto',
  ]);
});

describe('another owner’s shop', () => {
  afterAll(async () => expect(await readEverything(theirs)).toEqual(before));

  test.each(guarded)(
    '$name refuses no token and the wrong kinds',
    async route => {
      const {accessToken, refreshToken} = theirs.owner.tokens;
      const [, claims] = accessToken.split('.');
      const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${claims}.`;
      const otherKind = route.auth === 'service' ? accessToken : theirs.key;
      for (const token of [null, otherKind, refreshToken, unsigned]) {
        const reply = await send(
          server.url,
          token,
          route.name,
          await requestFor(route, theirs),
        );
        expect(reply).toMatchObject({
          status: 401,
          body: {code: 'unauthorized'},
        });
      }
    },
  );

  test.each(inShop)('$name finds no such shop', async route => {
    const reply = await mine.attempt(
      route.name,
      await requestFor(route, theirs),
    );
    expect(reply).toMatchObject({status: 404, body: {code: 'not_found'}});
  });

  test.each(inShop.filter(route => route.path.includes('/:id')))(
    '$name finds no such record',
    async route => {
      const params = {...paramsFor(route, theirs), shopId: mine.id};
      const reply = await mine.attempt(route.name, {
        ...(await requestFor(route, mine)),
        params,
      });
      expect(reply.status).toBe(404);
    },
  );

  test.each(guarded.filter(route => route.query || route.body))(
    '$name gets nothing by naming its records',
    async route => {
      const request = {
        ...(await requestFor(route, theirs)),
        params: paramsFor(route, mine),
      };
      const reply = await mine.attempt(route.name, request);
      expect(reply.status).toBeLessThan(500);
      expect(textOf(reply)).not.toMatch(/Private(?!-shift)/);
      const {itemId, photoUrl} = theirs.ids;
      const sent = JSON.stringify(request.body) ?? '';
      if (sent.includes(itemId) || sent.includes(photoUrl))
        expect(reply.status).toBeGreaterThanOrEqual(400);
    },
  );

  test('its id and its photos cannot be taken or read', async () => {
    const photo = paramsFor({path: '/photos/:id'}, theirs);
    expect((await server.attempt('getPhoto', {params: photo})).status).toBe(
      401,
    );
    expect(
      (await send(server.url, theirs.key, 'getPhoto', {params: photo})).status,
    ).toBe(401);
    expect((await mine.attempt('getPhoto', {params: photo})).status).toBe(404);
    const body = {
      id: theirs.id,
      name: 'Mine',
      currency: 'EUR',
      timeZone: 'UTC',
    };
    const reply = await mine.attempt('createShop', {body});
    expect(reply.status).toBeGreaterThanOrEqual(400);
    expect(textOf(reply)).not.toContain('Private');
  });
});

describe('sockets', () => {
  test('need an access token', async () => {
    for (const token of [
      undefined,
      theirs.key,
      theirs.owner.tokens.refreshToken,
      {toString: 1},
    ]) {
      await expect(listen(server.url, token)).rejects.toThrow('unauthorized');
    }
  });

  test('hear nothing of another owner', async () => {
    const owner = await listen(server.url, theirs.owner.tokens.accessToken);
    const visitor = await listen(server.url, mine.owner.tokens.accessToken);
    expect(await owner.emitWithAck('join', theirs.id)).toBe(true);
    expect(await visitor.emitWithAck('join', mine.id)).toBe(true);
    for (const room of [
      theirs.id,
      `owner:${theirs.ownerId}`,
      [theirs.id],
      null,
    ]) {
      expect(await visitor.emitWithAck('join', room)).toBe(false);
    }
    const rating = {
      id: 'again',
      orderId: theirs.ids.orderId,
      rating: 1,
      createdAt: theirs.createdAt,
    };
    await theirs.call('sendFeedback', {body: {feedback: [rating]}});
    await mine.addItem({name: 'Sugar'});
    await expect.poll(() => owner.heard.alert.length, PATIENTLY).toBe(1);
    await expect.poll(() => visitor.heard.changed.length, PATIENTLY).toBe(1);
    expect(visitor.heard).toMatchObject({
      changed: [{shopId: mine.id}],
      alert: [],
    });
  });

  test('end with their sign-in', async () => {
    const {tokens} = await server.addOwner();
    const socket = await listen(server.url, tokens.accessToken);
    await server.attempt('logout', {body: {refreshToken: tokens.refreshToken}});
    await expect.poll(() => socket.connected, PATIENTLY).toBe(false);
  });
});
