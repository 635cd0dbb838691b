import {describeAlerts, MINUTE} from '@coffee/domain';
import {CompiledQuery} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';
import {initialFormat} from '../src/db/migrations/initial';
import {upgradeAccounts} from '../src/db/migrations/second/accounts';
import {openPostgres} from '../src/db/postgres';
import {openSqlite} from '../src/db/sqlite';
import {countUnread, listInbox, readUntil} from '../src/features/alerts/inbox';
import {startMailer} from '../src/features/alerts/mailer';
import {storageForTest} from './ops/processes';
import {NOON, serveForTests} from './serve';
import {onPostgres} from './storage';
import {rating, withTeam} from './teamShop';

const server = serveForTests();

async function twoShops() {
  const owner = await server.addOwner();
  return {
    owner,
    cafe: await withTeam(await owner.addShop({name: 'Café'})),
    kiosk: await withTeam(await owner.addShop({name: 'Kiosk'})),
    unread: async () => (await owner.call('countUnreadAlerts')).count,
    inbox: async () => (await owner.call('listInbox')).items,
  };
}

test('the inbox pages through the alerts of all an owner’s shops, and no one else’s', async () => {
  const {owner, cafe, kiosk} = await twoShops();
  await (await twoShops()).cafe.send('feedback', rating('x', 1, NOON));
  await kiosk.send('feedback', rating('a', 1, NOON));
  server.clock.advance(MINUTE);
  await cafe.send('feedback', rating('a', 2, NOON), rating('b', 3, NOON));

  const seen = [];
  let cursor;
  do {
    const page = await owner.call('listInbox', {query: {limit: 1, cursor}});
    seen.push(...page.items.map(alert => [alert.shopName, alert.title]));
    cursor = page.nextCursor;
  } while (cursor);
  expect(seen).toEqual([
    ['Café', '3-star rating'],
    ['Café', '2-star rating'],
    ['Kiosk', '1-star rating'],
  ]);
});

test('a read alert stays, and marking all spares one that came meanwhile', async () => {
  const {owner, cafe, kiosk, unread, inbox} = await twoShops();
  const stranger = await twoShops();
  for (const shop of [cafe, kiosk, stranger.cafe])
    await shop.send('feedback', rating('a', 1, NOON));
  const [newest] = await inbox();
  await kiosk.call('markAlertRead', {params: {id: newest.id}});
  expect(await unread()).toBe(1);

  server.clock.advance(MINUTE);
  await cafe.send('feedback', rating('b', 2, NOON));
  await owner.call('markInboxRead', {body: {until: newest.createdAt}});
  expect((await inbox()).map(alert => alert.read)).toEqual([false, true, true]);
  expect([await unread(), await stranger.unread()]).toEqual([1, 1]);
});

test('a summary counts as the ratings that it stands for', async () => {
  const {cafe, inbox} = await twoShops();
  await cafe.rate(cafe.mia, Array(12).fill(1), NOON);
  await cafe.rate(cafe.mia, [1, 2, 3], NOON);
  expect(await inbox()).toHaveLength(4);
  expect(describeAlerts(await inbox())).toBe('15 low ratings');
});

test('the upgrade gives earlier alerts their owner and their count', async () => {
  const {DATABASE_URL} = await storageForTest();
  const {db, engine, close} = onPostgres
    ? await openPostgres(DATABASE_URL)
    : openSqlite(':memory:');
  onTestFinished(close);
  await initialFormat(db, engine);
  for (const rows of [
    `owners values ('o', 'o@example.com', 'o', '', 0)`,
    `shops values (1, 's', 'o', 'Café', '', 'EUR', 'UTC', 1, 1, 0, 1, 1)`,
    `alerts values
      (1, 'low_rating:a', 1, 'low_rating', '1-star rating', '', 'a', 0, 0, 0),
      (1, 'many_ratings:7', 2, 'low_rating', '12 low ratings', '', null, 0, 0, 0),
      (1, 'old_ratings:2026-07-15', 3, 'low_rating', 'Older low ratings have arrived', '', null, 0, 0, 0)`,
  ]) {
    await db.executeQuery(CompiledQuery.raw(`insert into ${rows}`));
  }
  await upgradeAccounts(db, engine);
  const {items} = await listInbox(db, 'o', {});
  expect(items.map(alert => alert.count)).toEqual([0, 12, 1]);
});

test.skipIf(onPostgres)(
  'no read of alerts walks through past ones',
  async () => {
    const {owner, cafe} = await twoShops();
    await cafe.send('feedback', rating('a', 1, NOON));
    server.clock.advance(MINUTE);
    const {services} = server;
    const queries = [];
    const db = services.database.db.withPlugin({
      transformQuery({node, queryId}) {
        queries.push(db.getExecutor().compileQuery(node, queryId));
        return node;
      },
      transformResult: async ({result}) => result,
    });
    await listInbox(db, owner.id, {});
    await countUnread(db, owner.id);
    const database = {...services.database, db, read: work => work(db)};
    const mailer = startMailer(
      {...services, database, sendMail: async () => {}},
      () => {},
    );
    await mailer.flush().then(mailer.stop);
    await readUntil(db, owner.id, 0);

    const plans = [];
    for (const {sql, parameters} of queries.filter(q =>
      /"alerts"/.test(q.sql),
    )) {
      const {rows} = await services.database.db.executeQuery(
        CompiledQuery.raw(`explain query plan ${sql}`, parameters),
      );
      plans.push(
        ...rows.map(({detail}) => /alerts_\w+/.exec(detail)?.[0] ?? detail),
      );
    }
    expect([...new Set(plans)]).toEqual([
      'alerts_inbox',
      'alerts_unread',
      'alerts_unmailed',
    ]);
  },
);
