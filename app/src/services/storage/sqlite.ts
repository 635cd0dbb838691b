import {openDatabaseAsync, type SQLiteDatabase} from 'expo-sqlite';
import {oneAtATime} from '../../utils/oneAtATime';
import {keysPastLimit, NewerFormatError, STORAGE_FORMAT} from './storage';
import type {Storage} from './storage';
import {fromFormat1} from './upgrade';

export const DATABASE_NAME = 'coffee-shop-owner.db';

const SCHEMA = `
  BEGIN;
  CREATE TABLE entries (
    owner TEXT NOT NULL,
    shelf TEXT NOT NULL,
    key TEXT NOT NULL,
    size INTEGER NOT NULL,
    value TEXT NOT NULL,
    UNIQUE (owner, shelf, key)
  ) STRICT;
  PRAGMA user_version = ${STORAGE_FORMAT};
  COMMIT;`;

const SHELF = 'FROM entries WHERE owner = ? AND shelf = ?';

async function upgrade(db: SQLiteDatabase): Promise<void> {
  const rows = await db.getAllAsync<
    {id: number} & Record<'shelf' | 'key' | 'value', string>
  >(`SELECT rowid AS id, shelf, key, value FROM entries
     WHERE shelf IN ('edits', 'reads')`);
  for (const {id, shelf, key, value} of rows) {
    const json = fromFormat1(shelf, key, value);
    await (json === undefined
      ? db.runAsync('DELETE FROM entries WHERE rowid = ?', [id])
      : db.runAsync('UPDATE entries SET size = ?, value = ? WHERE rowid = ?', [
          json.length,
          json,
          id,
        ]));
  }
  await db.execAsync(`PRAGMA user_version = ${STORAGE_FORMAT}`);
}

export async function openSqlite(name = DATABASE_NAME): Promise<Storage> {
  const db = await openDatabaseAsync(name);
  const stored = await db.getFirstAsync<{user_version: number}>(
    'PRAGMA user_version',
  );
  const format = stored?.user_version ?? 0;
  if (format > STORAGE_FORMAT) {
    await db.closeAsync();
    throw new NewerFormatError();
  }
  await db.execAsync('PRAGMA synchronous = FULL; PRAGMA secure_delete = ON');
  if (format === 0) await db.execAsync(SCHEMA);
  if (format === 1) await db.withTransactionAsync(() => upgrade(db));

  // One connection: a statement must not slip into another caller's transaction.
  const inTurn = oneAtATime();

  const sizes = (
    owner: string,
    shelf: string,
  ): Promise<{key: string; size: number}[]> =>
    inTurn(() =>
      db.getAllAsync(`SELECT key, size ${SHELF} ORDER BY rowid DESC`, [
        owner,
        shelf,
      ]),
    );

  const write: Storage['write'] = async (owner, shelf, entries) => {
    if (entries.length === 0) return;
    await inTurn(() =>
      db.withTransactionAsync(async () => {
        for (const [key, value] of entries) {
          const json = JSON.stringify(value);
          await (value === undefined
            ? db.runAsync(`DELETE ${SHELF} AND key = ?`, [owner, shelf, key])
            : db.runAsync('REPLACE INTO entries VALUES (?, ?, ?, ?, ?)', [
                owner,
                shelf,
                key,
                json.length,
                json,
              ]));
        }
      }),
    );
  };

  return {
    write,
    async get(owner, shelf, key) {
      const row = await inTurn(() =>
        db.getFirstAsync<{value: string}>(`SELECT value ${SHELF} AND key = ?`, [
          owner,
          shelf,
          key,
        ]),
      );
      return row ? JSON.parse(row.value) : undefined;
    },
    keys: async (owner, shelf) => (await sizes(owner, shelf)).map(r => r.key),
    async all(owner, shelf) {
      const rows = await inTurn(() =>
        db.getAllAsync<{key: string; value: string}>(
          `SELECT key, value ${SHELF}`,
          [owner, shelf],
        ),
      );
      return rows.map(({key, value}) => [key, JSON.parse(value)]);
    },
    async trim(owner, shelf, most, spared) {
      const old = keysPastLimit(await sizes(owner, shelf), most, spared);
      await write(
        owner,
        shelf,
        old.map(key => [key, undefined]),
      );
    },
    async wipe(owner) {
      await inTurn(() =>
        db.runAsync('DELETE FROM entries WHERE owner = ?', [owner]),
      );
    },
  };
}
