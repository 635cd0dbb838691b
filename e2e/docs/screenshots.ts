// Takes the pictures of the README and the owner's guide from the demo shop. Build the app first.
import {fileURLToPath} from 'node:url';
import {chromium, expect} from '@playwright/test';
import sharp from 'sharp';
import {prepareDemo} from '../../server/src/demo';
import {startTestServer} from '../../server/test/harness';
import config from '../playwright.config';
import {openSignedIn, webRoot} from '../support/fixtures';
import {button, radio, tab} from '../support/screens';

const {launchOptions, viewport, locale, timezoneId} = config.use;
// The demo shop takes this process's zone.
process.env.TZ = timezoneId;

const server = await startTestServer({now: '2026-06-18T13:40:00Z', webRoot});
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({
  viewport,
  locale,
  timezoneId,
  deviceScaleFactor: 1.5,
});
page.setDefaultTimeout(60_000);

async function shoot(name: string) {
  await expect(page.getByRole('progressbar')).toHaveCount(0, {timeout: 60_000});
  await page.mouse.move(0, 0);
  await page.waitForTimeout(1500);
  const file = new URL(`../../docs/screenshots/${name}.png`, import.meta.url);
  await sharp(await page.screenshot())
    .png({palette: true, dither: 0})
    .toFile(fileURLToPath(file));
}

const press = (name: string | RegExp) => button(page, name).first().click();

/** Opens a screen, takes its picture and comes back. */
async function visit(way: string | RegExp, name: string) {
  await press(way);
  await shoot(name);
  await press('Back');
}

try {
  await openSignedIn(page, server, await prepareDemo(server.services));
  await button(page, /^Revenue/).waitFor();
  await shoot('dashboard');
  await visit(/^Negative feedback/, 'feedback');
  await visit(/^Open shift/, 'shift');

  await tab(page, 'Finance').click();
  await radio(page, 'Month').click();
  await shoot('finance');
  await visit('Profit', 'profit');
  await visit('Products', 'products');
  await tab(page, 'Menu').click();
  await shoot('menu');
  await tab(page, 'Staff').click();
  await shoot('team');

  await tab(page, 'Stock').click();
  await shoot('stock');
  await visit('Order', 'order');
  await press('More');
  await visit('Report', 'stock-report');
  await page.getByRole('searchbox').fill('whole milk');
  await visit(/^Whole milk/, 'item');
  await press('Clear search');

  await press('Start inventory');
  for (const [index, packs] of ['3', '2'].entries())
    await page.getByRole('textbox').nth(index).fill(packs);
  await page.getByRole('heading').first().click();
  await shoot('count');
  await press('Back');

  await press('Register delivery');
  await page
    .getByRole('radiogroup', {name: 'Earlier suppliers'})
    .getByRole('radio')
    .first()
    .click();
  await press(/Repeat last delivery/);
  await shoot('delivery');
} finally {
  await browser.close();
  await server.stop();
}
