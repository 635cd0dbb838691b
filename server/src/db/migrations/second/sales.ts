import {sql} from 'kysely';
import {addColumns, createIndexes, createTables} from '../table';
import type {Migration, TableSpec} from '../table';

const feedTables: Record<string, TableSpec> = {
  feedArrivals: {
    columns: {shop: 'shop', feed: 'text', at: 'int'},
    key: ['shop', 'feed'],
    clustered: true,
  },
  feedNotices: {
    columns: {
      shop: 'shop',
      id: 'text',
      feed: 'text',
      rejected: 'int',
      code: 'text',
      message: 'text',
      subject: 'text',
      productId: 'text?',
      name: 'text?',
      count: 'int',
      recordIds: 'text',
      firstAt: 'int',
      lastAt: 'int',
      dismissed: 'int',
    },
    key: ['shop', 'id'],
  },
  feedMatches: {
    columns: {
      shop: 'shop',
      kind: 'text',
      sentId: 'text',
      matchedId: 'text',
      createdAt: 'int',
    },
    key: ['shop', 'kind', 'sentId'],
    clustered: true,
  },
};

const UNFINISHED = ['new', 'preparing', 'ready', 'cancelled'];
const DETAILS = [
  'status',
  'total',
  'lines',
  'paymentMethod',
  'shiftId',
  'staffId',
];

const upgradeOrders: Migration = async (db, engine) => {
  await addColumns(db, engine, 'orders', {
    tax: 'int?',
    tip: 'int?',
    refunds: 'text?',
    origins: 'text',
    bookedSeq: 'int',
  });
  const listOf = sql.raw(
    engine === 'sqlite' ? 'json_array' : 'json_build_array',
  );
  await sql`
    update orders set "refundedIn" = cast(${listOf}("refundedIn") as text)
    where "refundedAt" is not null
  `.execute(db);
  for (const [step, status] of UNFINISHED.entries()) {
    const origins = JSON.stringify(
      Object.fromEntries(DETAILS.map(field => [field, {step}])),
    );
    await sql`update orders set origins = ${origins} where status = ${status}`.execute(
      db,
    );
  }
  await db.schema.dropIndex('orders_refund').execute();
  await db.schema.dropIndex('orders_awaitingShift').execute();
  await createIndexes(db, 'orders', {
    shift: {
      on: ['shop', 'servedIn', 'at', 'id'],
      where: '"servedIn" is not null',
    },
    awaitingShift: {
      on: ['shop', 'shiftId', 'id'],
      where: `"shiftId" <> coalesce("servedIn", '')`,
    },
  });
};

const upgradeShifts: Migration = async (db, engine) => {
  await addColumns(db, engine, 'shifts', {
    sentStaffId: 'text',
    checked: 'int',
    origins: 'text',
  });
  await sql`update shifts set "sentStaffId" = "staffId"`.execute(db);
  await createIndexes(db, 'shifts', {
    ending: {on: ['shop', 'endedAt', 'openedAt']},
  });
  await addColumns(db, engine, 'shiftTotals', {refunds: 'int', tips: 'int'});
  await sql`
    update "shiftTotals" set refunds = given.amount
    from (
      select shop, "refundedIn" as id, sum(total) as amount from orders
      where "refundedAt" is not null and "completedAt" is not null
      group by shop, "refundedIn"
    ) as given
    where given.shop = "shiftTotals".shop and given.id = "shiftTotals".id
  `.execute(db);
};

/** Format 1 kept no arrivals, so each feed's latest record stands for its last. */
const LATEST = {orders: 'at', shifts: 'openedAt', feedback: 'createdAt'};

export const upgradeSales: Migration = async (db, engine) => {
  await addColumns(db, engine, 'transactions', {tax: 'int?', tip: 'int?'});
  await addColumns(db, engine, 'moneyDays', {tips: 'int'});
  // First, since it reads `refundedIn` as one id.
  await upgradeShifts(db, engine);
  await upgradeOrders(db, engine);
  await createTables(db, engine, feedTables);
  for (const [feed, column] of Object.entries(LATEST)) {
    await sql`
      insert into "feedArrivals" (shop, feed, at)
      select shop, ${sql.lit(feed)}, max(${sql.ref(column)})
      from ${sql.table(feed)} group by shop
    `.execute(db);
  }
};
