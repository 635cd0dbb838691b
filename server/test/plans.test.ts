import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {openSqlite} from '../src/db/sqlite';
import {migrate} from '../src/db/migrate';

test.each([
  [
    'transactions_unsoldByDate',
    `transactions where shop = 1 and type <> 'sale' and date >= '2021' and date <= '2027' order by date desc, "createdAt" desc, seq desc`,
  ],
  [
    'transactions_till',
    `transactions where shop = 1 and type = 'expense' and type <> 'sale' and "shiftId" = 's' and date >= '0' order by date desc, "createdAt" desc, seq desc`,
  ],
  [
    'moves_item',
    `moves where shop = 1 and "itemId" = 'milk' and (at, seq) < (5, 5) and state = 'live' order by at desc, seq desc, part desc`,
  ],
  [
    'moves_manual',
    `moves where shop = 1 and type not in ('sale', 'receipt', 'count', 'correction') and "refId" = 'a'`,
  ],
  [
    'writeOffs_item',
    `(select *, 0 as part from "writeOffs" where shop = 1 and item = (select code from codes where shop = 1 and id = 'milk' and kind = 'item') and at > 1) where (at, seq, part) < (5, 5, 0) order by at desc, seq desc, part desc`,
  ],
])(
  "SQLite uses %s for %s, and does not walk the shop's ledger",
  async (index, filter) => {
    const database = openSqlite(':memory:');
    await migrate(database);
    const {rows} = await sql
      .raw(`explain query plan select * from ${filter} limit 9`)
      .execute(database.db);
    await database.close();
    const plan = rows.map(row => row.detail).join();
    expect(plan).toContain(`USING INDEX ${index} `);
    expect(plan).not.toContain('B-TREE FOR ORDER BY');
  },
);
