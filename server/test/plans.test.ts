import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {openSqlite} from '../src/db/sqlite';
import {migrate} from '../src/db/migrate';

test.each([
  ['movements_item', `"itemId" = 'milk'`],
  [
    'movements_item',
    `"itemId" = 'milk' and (at, seq) < (5, 5) and state <> 'reversed'`,
  ],
  ['movements_unsold', `kind = 'manual' and kind <> 'sale_writeoff'`],
])(
  "SQLite uses %s for %s, and does not walk the shop's ledger",
  async (index, filter) => {
    const database = openSqlite(':memory:');
    await migrate(database);
    const {rows} = await sql
      .raw(
        `explain query plan select * from movements where shop = 1 and ${filter} order by at desc, seq desc, part desc limit 9`,
      )
      .execute(database.db);
    await database.close();
    expect(rows.map(row => row.detail)).toEqual([
      expect.stringContaining(`USING INDEX ${index} `),
    ]);
  },
);
