import {mkdirSync} from 'node:fs';
import path from 'node:path';
import type {Settings} from '../settings';
import type {Database} from './database';
import {migrate} from './migrate';
import {openSqlite} from './sqlite';

/** Opens the database that the settings name, and brings its format up to date. */
export async function openDatabase(settings: Settings): Promise<Database> {
  mkdirSync(settings.DATA_DIR, {recursive: true, mode: 0o700});
  const database = openSqlite(path.join(settings.DATA_DIR, 'shop.sqlite'));
  await migrate(database);
  return database;
}
