import * as fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {readFormat} from '../db/migrate';
import {requireDatabase, sqliteFile} from '../db/open';
import {openSqlite} from '../db/sqlite';
import type {Settings} from '../settings';
import {fileDamage} from '../verify';

/** More writes than a shop makes in a backup's lifetime. */
const TICK_LEAP = 1_000_000;

function requireSqlite({DATABASE_URL}: Settings, tool: string): void {
  if (DATABASE_URL)
    throw new Error(`With PostgreSQL, use ${tool}. See docs/deployment.md.`);
}

function sync(name: string, mode: string): void {
  const handle = fs.openSync(name, mode);
  fs.fsyncSync(handle);
  fs.closeSync(handle);
}

/** The file appears whole and on disk, or not at all. */
async function writeWhole(
  file: string,
  write: (draft: string) => Promise<void>,
): Promise<void> {
  const folder = path.dirname(file);
  fs.mkdirSync(folder, {recursive: true});
  const draft = `${file}.${process.pid}.partial`;
  try {
    await write(draft);
    sync(draft, 'r+');
    fs.renameSync(draft, file);
    if (process.platform !== 'win32') sync(folder, 'r');
  } finally {
    fs.rmSync(draft, {force: true});
  }
}

const isFolder = (name: string): boolean =>
  name.endsWith('/') ||
  (fs.statSync(name, {throwIfNoEntry: false})?.isDirectory() ?? false);

/** Writes one snapshot, photos included, while the server goes on serving. */
export async function backup(
  settings: Settings,
  target: string,
): Promise<void> {
  requireSqlite(settings, 'pg_dump');
  requireDatabase(settings);
  const stamp = new Date().toISOString().replace(/[-:]|\.\d+/g, '');
  const file = isFolder(target)
    ? path.join(target, `shop-${stamp}.sqlite`)
    : target;
  if (fs.existsSync(file))
    throw new Error(
      `${file} exists already. Choose another name, or a folder.`,
    );
  const source = new Sqlite(sqliteFile(settings));
  await writeWhole(
    file,
    async draft => void source.prepare('vacuum into ?').run(draft),
  ).finally(() => source.close());
  console.log(`Backed up to ${file}.`);
}

async function prepareCopy(draft: string): Promise<void> {
  const copy = openSqlite(draft);
  try {
    const [damage] = await fileDamage(copy);
    if (damage) throw new Error(damage);
    await readFormat(copy.db);
    // Phones remember the last change and alert that they saw, so numbering must not go back.
    await copy.db
      .updateTable('shops')
      .set(eb => ({revision: eb('revision', '+', TICK_LEAP)}))
      .execute();
  } finally {
    await copy.close();
  }
}

/** Whether a database holds anything to lose. It must not be in use. */
function holdsData(file: string): boolean {
  if (!fs.existsSync(file)) return false;
  const current = new Sqlite(file, {timeout: 0});
  try {
    current.pragma('locking_mode = exclusive');
    current.exec('begin exclusive; commit');
    return current.prepare('select 1 from owners').get() !== undefined;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'SQLITE_BUSY') {
      throw new Error('The database is in use. Stop the server, then restore.');
    }
    return true;
  } finally {
    current.close();
  }
}

export async function restore(
  settings: Settings,
  source: string,
  replace: boolean,
): Promise<void> {
  requireSqlite(settings, 'pg_restore');
  if (isFolder(source) || !fs.existsSync(source))
    throw new Error(`There is no backup file at ${source}.`);
  const file = sqliteFile(settings);
  await writeWhole(file, async draft => {
    fs.copyFileSync(source, draft);
    fs.chmodSync(draft, 0o600);
    await prepareCopy(draft).catch(({message}: Error) => {
      throw new Error(
        `This is not a usable backup, and nothing was changed. (${message})`,
      );
    });
    if (holdsData(file) && !replace) {
      throw new Error(
        `${file} holds data. Add --replace to overwrite it, or set DATA_DIR to an empty folder.`,
      );
    }
    for (const suffix of ['-wal', '-shm'])
      fs.rmSync(file + suffix, {force: true});
  });
  console.log(`Restored to ${file}.`);
}
