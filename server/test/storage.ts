import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

/** Set by `vitest --mode postgres`, to the socket folder of its private cluster. */
const cluster = process.env.TEST_POSTGRES_SOCKET;
export const onPostgres = Boolean(cluster);

const urlOf = name => `postgres://postgres@localhost/${name}?host=${cluster}`;

export async function queryPostgres(text, url = urlOf('postgres')) {
  const {default: pg} = await import('pg');
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

/** An empty data folder and, on PostgreSQL, an empty database. */
export async function emptyStorage() {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'coffee-test-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (onPostgres) await queryPostgres(`create database ${name}`);
  return {
    env: {DATA_DIR, DATABASE_URL: onPostgres ? urlOf(name) : ''},
    async remove() {
      rmSync(DATA_DIR, {recursive: true, force: true});
      if (onPostgres) await queryPostgres(`drop database ${name} with (force)`);
    },
  };
}
