import {fileURLToPath} from 'node:url';
import {test as base, expect, type Page} from '@playwright/test';
import {startTestServer} from '../../server/test/harness';

export const webRoot = fileURLToPath(
  new URL('../../app/dist', import.meta.url),
);

type Server = Awaited<ReturnType<typeof startTestServer>>;
type Owner = Awaited<ReturnType<Server['addOwner']>>;

interface Fixtures {
  /** `test.use({serverOptions: {now: '2026-03-10T09:00:00Z'}})` stops the server's clock at that time. */
  serverOptions: {now?: string; env?: Record<string, string>};
  /** The real server with an empty database, serving the built app. */
  server: Server;
  /** The sign-in links that the server has mailed. */
  mailbox: unknown[][];
  owner: Owner;
  /** "Test Shop", in EUR and Berlin time. */
  shop: Awaited<ReturnType<Owner['addShop']>>;
  /** Opens the app as the owner of `shop`, on a tab. Seed first, then call it. */
  open: (tab?: string, on?: Page) => Promise<void>;
  consoleErrors: string[];
}

/** The browser reports each refused or cut request itself, and tests cause both on purpose. */
const NETWORK_NOISE =
  /^Failed to load resource|^WebSocket (connection to|is already in CLOS)/;

/** Opens the app with a sign-in already on the device. */
export async function openSignedIn(
  page: Page,
  server: Server,
  {email, password},
) {
  const {body} = await server.attempt('login', {body: {email, password}});
  await page.addInitScript(tokens => {
    if (location.protocol !== 'http:' || localStorage.getItem('seeded')) return;
    localStorage.setItem('seeded', 'yes');
    localStorage.setItem('tokens', tokens);
  }, JSON.stringify(body));
  await page.goto(server.url);
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, {option: true}],
  // eslint-disable-next-line no-empty-pattern
  mailbox: ({}, use) => use([]),
  async server({serverOptions, mailbox}, use) {
    const server = await startTestServer({
      webRoot,
      sendMagicLink: async (...mail) => void mailbox.push(mail),
      ...serverOptions,
    });
    await use(server);
    await server.stop();
  },
  // Depending on the server closes the page first.
  async page({context, server: _server}, use) {
    const page = await context.newPage();
    await use(page);
    if (test.info().status !== test.info().expectedStatus) {
      await page
        .screenshot({path: test.info().outputPath('failed.png')})
        .catch(() => {});
    }
    await page.close();
  },
  owner: async ({server}, use) => use(await server.addOwner()),
  shop: async ({owner}, use) => use(await owner.addShop()),
  open: ({page, server, shop}, use) =>
    use(async (tab = 'Dashboard', on = page) => {
      await openSignedIn(on, server, shop.owner);
      await on.getByRole('tab', {name: tab, exact: true}).click();
    }),
  consoleErrors: [
    async ({context}, use) => {
      const errors: string[] = [];
      context.on('weberror', error => errors.push(String(error.error().stack)));
      context.on('console', message => {
        if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) {
          errors.push(message.text());
        }
      });
      await use(errors);
      expect(errors, 'console errors').toEqual([]);
    },
    {auto: true},
  ],
});
