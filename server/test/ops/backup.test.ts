import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync, statSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {describe, expect, test} from 'vitest';
import {findPostgres} from '../../../scripts/lib/postgres.mjs';
import {onPostgres, queryPostgres} from '../storage';
import {fullShop} from './fullShop';
import {runCli, serveProcess, storageForTest} from './processes';
import {readEverything} from './requests';

const refusal = pattern => ({code: 1, output: expect.stringMatching(pattern)});

async function servedShop() {
  const env = await storageForTest();
  const server = await serveProcess(env);
  const file = path.join((await storageForTest()).DATA_DIR, 'backup');
  return {env, server, file, shop: await fullShop(server)};
}

/** Points the shop's client at a server on other storage. */
async function moveTo(env, server) {
  expect(await runCli(['verify'], env)).toMatchObject({code: 0});
  server.url = (await serveProcess(env)).url;
}

describe.skipIf(onPostgres)('SQLite', () => {
  test('a backup taken under load holds all that was acknowledged before it, photos included', async () => {
    const {env, server, file, shop} = await servedShop();
    const before = await readEverything(shop);
    const busy = await fullShop(server, 'Busy');
    let result;
    const backingUp = runCli(['backup', file], env).then(
      done => (result = done),
    );
    while (!result) await busy.sell(busy.product);
    expect(await backingUp).toMatchObject({code: 0});
    expect(statSync(file).mode & 0o077).toBe(0);

    const fresh = await storageForTest();
    expect(await runCli(['restore', file], fresh)).toMatchObject({code: 0});
    await moveTo(fresh, server);
    // A restore moves the shop's tick on, and this is one.
    before.getRatingsReport.arrivedBy = expect.any(Number);
    expect(await readEverything(shop)).toEqual(before);
  });

  test('nothing is overwritten unasked, in use, or with a bad backup', async () => {
    const {env, server, file, shop} = await servedShop();
    await runCli(['backup', file], env);
    const late = await shop.addItem({name: 'Late'});
    expect(await runCli(['backup', file], env)).toEqual(
      refusal(/exists already/),
    );
    expect(await runCli(['restore', file, '--replace'], env)).toEqual(
      refusal(/Stop the server/),
    );
    await server.process.stop('SIGKILL');
    expect(await runCli(['restore', file], env)).toEqual(refusal(/--replace/));
    for (const bytes of [
      '',
      'not a database',
      readFileSync(file).subarray(0, 50_000),
    ]) {
      writeFileSync(`${file}.bad`, bytes);
      expect(
        await runCli(['restore', `${file}.bad`, '--replace'], env),
      ).toEqual(refusal(/not a usable backup/));
    }
    await server.start();
    const findLate = async () =>
      (await shop.attempt('getStockItem', {params: late})).status;
    expect(await findLate()).toBe(200);

    await server.process.stop('SIGKILL');
    expect(await runCli(['restore', file, '--replace'], env)).toMatchObject({
      code: 0,
    });
    await server.start();
    expect(await findLate()).toBe(404);
  });

  test('backup and verify refuse a folder without a database', async () => {
    const env = await storageForTest();
    expect(await runCli(['verify'], env)).toEqual(refusal(/DATA_DIR/));
    expect(await runCli(['backup', env.DATA_DIR], env)).toEqual(
      refusal(/DATA_DIR/),
    );
    expect(readdirSync(env.DATA_DIR)).toEqual([]);
  });

  test('a database or backup from a newer release is refused untouched', async () => {
    const {env, server, file} = await servedShop();
    await server.process.stop();
    const live = path.join(env.DATA_DIR, 'shop.sqlite');
    new Sqlite(live)
      .exec("update meta set value = '999' where name = 'format'")
      .close();
    await runCli(['backup', file], env);
    const bytes = readFileSync(live);
    for (const args of [
      ['serve'],
      ['verify'],
      ['restore', file, '--replace'],
    ]) {
      expect(await runCli(args, env)).toEqual(refusal(/newer release/));
    }
    expect(readdirSync(env.DATA_DIR)).toEqual(['shop.sqlite']);
    expect(readFileSync(live).equals(bytes)).toBe(true);
  });
});

describe.runIf(onPostgres)('PostgreSQL', () => {
  test('pg_dump and pg_restore, run as the manual shows, bring everything back', async () => {
    const {env, server, file, shop} = await servedShop();
    const before = await readEverything(shop);
    expect(await runCli(['backup', file], env)).toEqual(refusal(/pg_dump/));
    const manual = readFileSync(
      new URL('../../../docs/deployment.md', import.meta.url),
      'utf8',
    );
    const fresh = await storageForTest();
    for (const [start, {DATABASE_URL}] of [
      ['pg_dump', env],
      ['pg_restore', fresh],
    ]) {
      const [, commands] = manual.match(
        new RegExp(`\`\`\`sh\n(${start} [^\`]+)`),
      );
      const PATH = `${findPostgres()}:${process.env.PATH}`;
      execFileSync('sh', ['-ec', commands], {
        cwd: path.dirname(file),
        env: {PATH, DATABASE_URL},
      });
    }
    await moveTo(fresh, server);
    before.getRatingsReport.arrivedBy += 1_000_000;
    expect(await readEverything(shop)).toEqual(before);
  });

  test('a database from a newer release is refused', async () => {
    const env = await storageForTest();
    await queryPostgres(
      "create table meta (name text, value text); insert into meta values ('format', '999')",
      env.DATABASE_URL,
    );
    expect(await runCli(['serve'], env)).toEqual(refusal(/newer release/));
    expect(
      await queryPostgres(
        "select tablename from pg_tables where schemaname = 'public'",
        env.DATABASE_URL,
      ),
    ).toEqual([{tablename: 'meta'}]);
  });
});
