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
import {expect, tab, test as base} from '../support';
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
