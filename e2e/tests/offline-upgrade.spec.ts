import {execFileSync} from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {shopOfFormat1} from '../../server/test/phoneFormat1';
import {
  button,
  expect,
  figure,
  openSignedIn,
  tab,
  test as base,
} from '../support';
import {goOffline} from '../support/offline';

const inApp = file =>
  fileURLToPath(new URL(`../../app/${file}`, import.meta.url));

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  async serverOptions({}, use) {
    const webRoot = mkdtempSync(path.join(tmpdir(), 'coffee-web-'));
    cpSync(inApp('dist'), webRoot, {recursive: true});
    await use({webRoot});
    rmSync(webRoot, {recursive: true});
  },
});

test('a new build shows at the next load, and is then the one that opens offline', async ({
  page,
  open,
  server,
  serverOptions: {webRoot},
}) => {
  const builds = () => page.evaluate(() => caches.keys());
  await open();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const [old] = await builds();

  const index = path.join(webRoot, 'index.html');
  writeFileSync(
    index,
    readFileSync(index, 'utf8').replace(
      /<title>.*<\/title>/,
      '<title>Upgraded</title>',
    ),
  );
  execFileSync(process.execPath, [
    inApp('scripts/list-offline-files.mjs'),
    webRoot,
  ]);
  await server.restart();
  await page.reload();
  await expect(page).toHaveTitle('Upgraded');
  await expect.poll(builds, {timeout: 30_000}).not.toContain(old);

  await goOffline(page);
  await page.reload();
  await expect(tab(page, 'Finance')).toBeVisible();
  await expect(page).toHaveTitle('Upgraded');
});

base.describe(() => {
  base.use({serverOptions: {now: '2026-07-15T10:00:00Z'}});

  base(
    'IndexedDB in format 1 opens without the server, and its edits are sent',
    async ({page, server, owner}) => {
      const file = inApp('test/fixtures/phone-format-1-stock.sql');
      const {shop, beans, sql} = await shopOfFormat1(
        owner,
        readFileSync(file, 'utf8'),
      );
      const rows = [
        ...sql.matchAll(/\('(.*?)', '(\w+)', '(.*?)', \d+, '(.*)'\)/g),
      ];
      await page.goto(`${server.url}/health`);
      await page.evaluate(async entries => {
        const opening = indexedDB.open('coffee-shop-owner', 1);
        opening.onupgradeneeded = () => {
          const store = opening.result.createObjectStore('entries');
          for (const [, ownerId, shelf, key, json] of entries) {
            store.put({key, at: 1, json}, [ownerId, shelf, key]);
          }
        };
        await new Promise(resolve => (opening.onsuccess = resolve));
        opening.result.close();
      }, rows);
      await page.addInitScript(() =>
        Object.defineProperty(window, 'isSecureContext', {value: false}),
      );
      await page.route(/\/(health|shops|auth)/, route => route.abort());
      await openSignedIn(page, server, owner);

      await tab(page, 'Stock').click();
      await button(page, /^Beans.*(1,900 g|1\.9 kg)/).click();
      await button(page, /9 edits waiting/).click();
      await expect(
        figure(page, /^Edit delivery: Roaster, €50.00/),
      ).toBeVisible();
      await page.unrouteAll();
      await expect(button(page, 'Done')).toBeVisible({timeout: 30_000});
      expect((await shop.item(beans)).balance).toBe(1900);
    },
  );
});
