import {HOUR} from '@coffee/domain';
import {button, checkScreen, dialog, expect, figure} from '../support';
import {tab, test, text, textbox} from '../support';
import {addExpense, goOffline, OFFLINE} from '../support/offline';

const expenses = async shop =>
  (await shop.call('listTransactions', {query: {type: 'expense'}})).items;

async function editAmount(page, amount) {
  await button(page, /^Rent/).click();
  await button(page, /^Edit/).click();
  await textbox(page, /^Amount/).fill(amount);
}

test('check 11: an expense added in airplane mode syncs once', async ({
  page,
  open,
  shop,
}) => {
  await open();
  await goOffline(page);
  await tab(page, 'Finance').click();
  await addExpense(page, '12.50', 'Rent');
  await expect(figure(page, 'Net: −€12.50')).toBeVisible();
  await expect(button(page, /^Rent.*Waiting/)).toBeVisible();

  await page.reload();
  await tab(page, 'Finance').click();
  await expect(figure(page, 'Net: −€12.50')).toBeVisible();
  await expect(text(page, OFFLINE)).toBeVisible();
  await checkScreen(page, 'offline');
  await button(page, /1 edit waiting/).click();
  await expect(figure(page, 'Add expense: Rent, €12.50')).toBeVisible();
  await checkScreen(page, 'waiting');
  expect(await expenses(shop)).toEqual([]);

  await page.context().setOffline(false);
  await expect(text(page, 'Nothing is waiting')).toBeVisible();
  await button(page, 'Done').click();
  await expect(figure(page, 'Net: −€12.50')).toBeVisible();
  await expect(button(page, /^Rent/)).toHaveCount(1);
  await expect(text(page, OFFLINE)).toBeHidden();
  expect(await expenses(shop)).toMatchObject([{amount: 1250}]);
});

test('a conflict shows both versions, and the owner chooses', async ({
  page,
  open,
  shop,
}) => {
  const rent = await shop.create('createExpense', {
    amount: 1000,
    category: 'Rent',
    date: shop.today(),
  });
  await open('Finance');
  await editAmount(page, '20');
  await shop.call('updateExpense', {
    params: {id: rent.id},
    body: {version: 1, amount: 3000},
  });
  await button(page, 'Save').click();
  const sheet = dialog(page, 'Edit expense');
  await expect(
    figure(sheet, 'Amount differs. Yours: €20.00. On the server: €30.00'),
  ).toBeVisible();
  await checkScreen(page, 'conflict');
  await button(sheet, 'Keep mine').click();
  await expect.poll(() => expenses(shop)).toMatchObject([{amount: 2000}]);
  await expect(sheet).toBeHidden();
});

test('a refused edit says why and can be saved as new', async ({
  page,
  open,
  shop,
}) => {
  const rent = await shop.create('createExpense', {
    amount: 1000,
    category: 'Rent',
    date: shop.today(),
  });
  await open('Finance');
  await goOffline(page);
  await editAmount(page, '20');
  await button(page, 'Save').click();
  await expect(text(page, '1 edit waiting')).toBeVisible();
  await shop.call('deleteExpense', {
    params: {id: rent.id},
    query: {version: 1},
  });
  await page.context().setOffline(false);
  await button(page, '1 edit needs attention').click();
  await expect(text(page, 'This was deleted on another device')).toBeVisible();
  await checkScreen(page, 'refused');
  await button(page, 'Save as new').click();
  await expect
    .poll(() => expenses(shop))
    .toMatchObject([{amount: 2000, category: 'Rent'}]);
});

test('Wi-Fi that reaches no server is offline, also with an expired token', async ({
  page,
  open,
  shop,
  server,
}) => {
  await open('Finance');
  await expect(figure(page, 'Net: €0.00')).toBeVisible();
  // A route that is set while the service worker takes over the page can be passed by.
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.route(/\/(health|shops|auth)/, route => route.abort());
  await addExpense(page, '5', 'Ice');
  await expect(text(page, OFFLINE)).toBeVisible();
  server.clock.advance(HOUR);
  await page.unrouteAll();
  await expect
    .poll(() => expenses(shop), {timeout: 30_000})
    .toMatchObject([{amount: 500}]);
});

test('signing out with edits waiting asks first', async ({page, open}) => {
  await open('Finance');
  await goOffline(page);
  await addExpense(page, '5', 'Ice');
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await button(page, 'Stay signed in').click();
  await expect(text(page, '1 edit waiting')).toBeVisible();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out and delete').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a second tab is told, and opens once the first closes', async ({
  page,
  open,
  server,
}) => {
  await open();
  const second = await page.context().newPage();
  await second.goto(server.url);
  await expect(text(second, 'Already open in another tab')).toBeVisible();
  await page.close();
  await expect(tab(second, 'Finance')).toBeVisible();
  await second.close();
});

test('without SQLite’s files, as over plain HTTP, edits are still kept', async ({
  page,
  open,
  shop,
}) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'isSecureContext', {value: false}),
  );
  await open('Finance');
  await expect(figure(page, 'Net: €0.00')).toBeVisible();
  await page.route(/\/(health|shops|auth)/, route => route.abort());
  await addExpense(page, '5', 'Ice');
  await page.reload();
  await tab(page, 'Finance').click();
  await expect(figure(page, 'Net: −€5.00')).toBeVisible();
  await page.unrouteAll();
  await expect
    .poll(() => expenses(shop), {timeout: 30_000})
    .toMatchObject([{amount: 500}]);
});
