import {existsSync, mkdirSync} from 'node:fs';
import path from 'node:path';
import {sql} from 'kysely';
import type {Settings} from '../settings';
import type {Database} from './database';
import {migrate} from './migrate';
import {openSqlite} from './sqlite';

export const sqliteFile = ({DATA_DIR}: Settings): string =>
  path.resolve(DATA_DIR, 'shop.sqlite');

/** For commands that would otherwise report on an empty database made by a mistyped folder. */
export function requireDatabase(settings: Settings): void {
  if (settings.DATABASE_URL || existsSync(sqliteFile(settings))) return;
  throw new Error(
    `There is no database at ${sqliteFile(settings)}. Check DATA_DIR.`,
  );
}

async function connect(settings: Settings): Promise<Database> {
  mkdirSync(settings.DATA_DIR, {recursive: true, mode: 0o700});
  if (settings.DATABASE_URL) {
    return (await import('./postgres')).openPostgres(settings.DATABASE_URL);
  }
  return openSqlite(sqliteFile(settings));
}

/** Opens the database that the settings name, and brings its format up to date. */
export async function openDatabase(settings: Settings): Promise<Database> {
  const database = await connect(settings);
  try {
    await migrate(database);
    // This changes the file, so it waits until the format is known to be ours.
    if (database.engine === 'sqlite')
      await sql`pragma journal_mode = wal`.execute(database.db);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
