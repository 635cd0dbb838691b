import {sql} from 'kysely';
import {addColumns, createIndexes, createTables} from '../table';
import type {Migration} from '../table';

export const upgradeExpenses: Migration = async (db, engine) => {
  await addColumns(db, engine, 'transactions', {
    shiftId: 'text?',
    seriesId: 'text?',
  });
  await createIndexes(db, 'transactions', {
    till: {
      on: ['shop', 'shiftId', 'date', 'createdAt', 'seq'],
      where: '"shiftId" is not null',
    },
    unsoldByDate: {
      on: ['shop', 'date', 'createdAt', 'seq'],
      where: "type <> 'sale'",
    },
  });
  await addColumns(db, engine, 'moneyDays', {
    supplierCredits: 'int',
    purchaseTax: 'int',
  });
  await addColumns(db, engine, 'shifts', {cashDropped: 'int?'});
  await addColumns(db, engine, 'shiftTotals', {cashPaidOut: 'int'});
  await createTables(db, engine, {
    spendingDays: {
      columns: {
        shop: 'shop',
        day: 'text',
        fromSupplier: 'int',
        category: 'text',
        amount: 'int',
        tax: 'int',
      },
      key: ['shop', 'day', 'fromSupplier', 'category'],
      clustered: true,
    },
    expenseSeries: {
      columns: {
        shop: 'shop',
        id: 'text',
        amount: 'int',
        tax: 'int?',
        category: 'text?',
        note: 'text?',
        photoUrl: 'text?',
        every: 'text',
        startDate: 'text',
        lastDate: 'text?',
        nextDate: 'text',
        version: 'int',
      },
      key: ['shop', 'id'],
      indexes: {due: {on: ['nextDate']}},
    },
  });
  await sql`
    insert into "spendingDays" (shop, day, "fromSupplier", category, amount, tax)
    select shop, date, case when "deliveryId" is null then 0 else 1 end, coalesce(category, ''), sum(amount), 0
    from transactions where type = 'expense' and type <> 'sale'
    group by 1, 2, 3, 4
  `.execute(db);
};
