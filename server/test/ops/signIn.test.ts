import {DAY, MINUTE} from '@coffee/domain';
import {describe, expect, test} from 'vitest';
import {PASSWORD, send} from '../harness';
import {serveForTests} from '../serve';

// An https address makes the server believe the proxy on loopback, so a test can be many callers.
const server = serveForTests({env: {PUBLIC_URL: 'https://shop.example.com'}});

const login = (email, password, from = '192.0.2.1') =>
  server.attempt('login', {
    body: {email, password},
    headers: {'x-forwarded-for': from},
  });
const refresh = ({refreshToken}) =>
  server.attempt('refresh', {body: {refreshToken}});
const statusWith = async ({accessToken}) =>
  (await send(server.url, accessToken, 'getAccount')).status;

async function guess(times, email, from) {
  const replies = await Promise.all(
    Array.from({length: times}, (_, i) => login(email, 'a guess', from(i))),
  );
  return replies.filter(reply => reply.status === 401).length;
}

describe('by password', () => {
  test('takes the address in any case', async () => {
    await server.addOwner('ana@example.com');
    const {body} = await login(' Ana@Example.com ', PASSWORD);
    expect(await statusWith(body)).toBe(200);
  });

  test('answers a wrong password and an unknown address alike', async () => {
    const {email} = await server.addOwner();
    const wrong = await login(email, 'wrong');
    expect(wrong).toMatchObject({
      status: 401,
      body: {code: 'wrong_credentials'},
    });
    expect((await login('unknown@example.com', 'wrong')).body).toEqual(
      wrong.body,
    );
  });

  test('a new password needs the current one, and ends the other sign-ins', async () => {
    const owner = await server.addOwner();
    const other = (await login(owner.email, PASSWORD)).body;
    const change = currentPassword =>
      owner.attempt('setPassword', {
        body: {password: 'a new password', currentPassword},
      });
    expect((await change('wrong')).body.fields).toHaveProperty(
      'currentPassword',
    );
    expect((await change(PASSWORD)).status).toBe(200);
    expect([await statusWith(owner.tokens), await statusWith(other)]).toEqual([
      200, 401,
    ]);
    expect((await login(owner.email, PASSWORD)).status).toBe(401);
    expect((await login(owner.email, 'a new password')).status).toBe(200);
  });

  test('a change of password that is sent again, its reply lost, succeeds again', async () => {
    const owner = await server.addOwner();
    const change = password =>
      owner.attempt('setPassword', {
        body: {password, currentPassword: PASSWORD},
      });
    await change('a new password');
    expect((await change('a new password')).status).toBe(200);
    expect((await change('a third password')).status).toBe(400);
    expect((await login(owner.email, 'a new password')).status).toBe(200);
  });
});

describe('the throttle', () => {
  test('stops a guesser for five minutes, and not the owner elsewhere', async () => {
    const {email} = await server.addOwner();
    expect(await guess(20, email, () => '198.51.100.1')).toBe(8);
    server.clock.advance(4 * MINUTE);
    const refused = await login(email, PASSWORD, '198.51.100.1');
    expect(refused).toMatchObject({status: 429, body: {code: 'rate_limited'}});
    expect(refused.headers.get('retry-after')).toBe('60');
    expect((await login(email, PASSWORD, '198.51.100.2')).status).toBe(200);
    server.clock.advance(MINUTE);
    expect((await login(email, PASSWORD, '198.51.100.1')).status).toBe(200);
  });

  test('stops a crowd, and not the owner in a familiar place', async () => {
    const {email} = await server.addOwner();
    await login(email, PASSWORD, '198.51.100.3');
    expect(await guess(45, email, i => `203.0.113.${i}`)).toBe(40);
    expect((await login(email, PASSWORD, '198.51.100.3')).status).toBe(200);
    server.clock.advance(15 * MINUTE);
    expect((await login(email, PASSWORD, '198.51.100.4')).status).toBe(200);
  });

  test('takes an IPv6 network or a made-up forwarding chain as one caller, with or without an account', async () => {
    expect(
      await guess(10, 'none@example.com', i => `2001:db8:0:1::${i + 1}`),
    ).toBe(8);
    expect(
      await guess(10, 'none@example.com', i => `203.0.113.${i}, 198.51.100.5`),
    ).toBe(8);
  });

  test('lets any number of right passwords in at once', async () => {
    const {email} = await server.addOwner();
    const replies = await Promise.all(
      Array.from({length: 12}, () => login(email, PASSWORD)),
    );
    expect(replies.map(reply => reply.status)).toEqual(Array(12).fill(200));
  });
});

describe('refreshing', () => {
  test('replaces an expired access token, also after a restart', async () => {
    const {tokens} = await server.addOwner();
    server.clock.advance(16 * MINUTE);
    expect(await statusWith(tokens)).toBe(401);
    await server.restart();
    const {body} = await refresh(tokens);
    expect(body.refreshToken).not.toBe(tokens.refreshToken);
    expect(await statusWith(body)).toBe(200);
  });

  test('can be repeated when the reply was lost, however much later', async () => {
    const {tokens} = await server.addOwner();
    await refresh(tokens);
    server.clock.advance(3 * DAY);
    expect(await statusWith((await refresh(tokens)).body)).toBe(200);
  });

  test('with a token whose successor is in use ends that sign-in, and no other', async () => {
    const {tokens, email} = await server.addOwner();
    const other = (await login(email, PASSWORD)).body;
    const next = (await refresh(tokens)).body;
    expect(await statusWith(next)).toBe(200);
    expect((await refresh(tokens)).status).toBe(401);
    expect([await statusWith(next), (await refresh(next)).status]).toEqual([
      401, 401,
    ]);
    expect(await statusWith(other)).toBe(200);
  });

  test('with a forged token ends nothing', async () => {
    const {tokens} = await server.addOwner();
    expect(
      (await refresh({refreshToken: tokens.refreshToken.replace('~0~', '~1~')}))
        .status,
    ).toBe(401);
    expect(await statusWith(tokens)).toBe(200);
  });

  test('fails after signing out, or 90 idle days', async () => {
    const [left, idle] = [await server.addOwner(), await server.addOwner()];
    await server.attempt('logout', {
      body: {refreshToken: left.tokens.refreshToken},
    });
    expect([
      await statusWith(left.tokens),
      (await refresh(left.tokens)).status,
    ]).toEqual([401, 401]);
    server.clock.advance(91 * DAY);
    expect((await refresh(idle.tokens)).status).toBe(401);
  });
});
