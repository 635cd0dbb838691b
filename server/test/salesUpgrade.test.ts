import {expect, onTestFinished, test} from 'vitest';
import {initialFormat} from '../src/db/migrations/initial';
import {secondFormat} from '../src/db/migrations/second';
import {openPostgres} from '../src/db/postgres';
import {openSqlite} from '../src/db/sqlite';
import {feedStatus} from '../src/features/feed/status';
import {takeOrders} from '../src/features/orders/feed';
import {takeShifts} from '../src/features/shifts/feed';
import {getShift} from '../src/features/shifts/shifts';
import {findRow} from '../src/scope/records';
import {checkTeamTotals} from '../src/verify/sales';
import {shift} from './feedShop';
import {NOON} from './serve';
import {emptyStorage} from './storage';
import {at, DATE, order} from './teamShop';

const ms = time => Date.parse(at(time));

/** Stores rows of format 1. A column that a row leaves out is null, 0 or empty. */
async function storeOld(db, rowsByTable) {
  const tables = await db.introspection.getTables();
  for (const [table, rows] of Object.entries(rowsByTable)) {
    const blanks = tables
      .find(({name}) => name === table)
      .columns.filter(column => !column.isNullable)
      .map(({name, dataType}) => [
        name,
        name === 'shop' ? 1 : /int/i.test(dataType) ? 0 : '',
      ]);
    for (const row of rows)
      await db
        .insertInto(table)
        .values({...Object.fromEntries(blanks), ...row})
        .execute();
  }
}

test('orders and shifts of format 1 keep their totals, and go on from where they were', async () => {
  const {env, remove} = await emptyStorage();
  const database = env.DATABASE_URL
    ? await openPostgres(env.DATABASE_URL)
    : openSqlite(':memory:');
  onTestFinished(() => database.close().then(remove));
  const placed = {
    day: DATE,
    at: ms('09:00'),
    placedAt: ms('09:00'),
    total: 350,
    paymentMethod: 'cash',
    lines: '[]',
  };
  const sold = {...placed, status: 'completed', completedAt: ms('09:00')};
  const one = {orderCount: 1, revenue: 350};
  await database.write(async db => {
    await initialFormat(db, database.engine);
    await storeOld(db, {
      owners: [{id: 'owner'}],
      shops: [
        {key: 1, ownerId: 'owner', currency: 'EUR', timeZone: 'Europe/Berlin'},
      ],
      shifts: [{id: 's', staffId: 'mia', day: DATE, openedAt: ms('08:00')}],
      orders: [
        {...placed, id: 'under way', status: 'preparing'},
        {...sold, id: 'early', shiftId: 'later', servedIn: 'later'},
        {
          ...sold,
          id: 'back',
          status: 'refunded',
          refundedAt: ms('08:30'),
          servedIn: 's',
          servedBy: 'mia',
          refundedIn: 's',
        },
      ],
      shiftTotals: [
        {...one, id: 's', cashTaken: 350, cashRefunds: 350},
        {...one, id: 'later', cashTaken: 350},
      ],
      staffDays: ['', 'mia'].map(staffId => ({...one, day: DATE, staffId})),
    });
    await secondFormat(db, database.engine);

    const shop = await db.selectFrom('shops').selectAll().executeTakeFirst();
    const scope = {db, shop, now: Date.parse(NOON), raised: []};
    expect(await checkTeamTotals(scope)).toEqual([]);
    expect(await getShift(scope, 's')).toMatchObject({
      refunds: 350,
      cashRefunds: 350,
    });
    expect((await feedStatus(scope)).lastArrivals).toMatchObject({
      orders: '2026-07-14T07:00:00.000Z',
      feedback: null,
    });

    await takeOrders(scope, [
      order('under way', at('09:00'), {status: 'cancelled'}),
    ]);
    await takeShifts(scope, [shift('later', 'theo', '14:00')]);
    expect((await findRow(scope, 'orders', 'under way')).status).toBe(
      'cancelled',
    );
    expect((await findRow(scope, 'orders', 'early')).servedBy).toBe('theo');
    expect(await checkTeamTotals(scope)).toEqual([]);
  });
});
