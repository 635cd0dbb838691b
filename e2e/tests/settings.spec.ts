import {
  button,
  checkScreen,
  expect,
  openSignedIn,
  pick,
  test,
  text,
  textbox,
  toggle,
} from '../support';

/** Headless Chromium answers for notifications by itself, so the test states what the owner chose. */
const setNotifications = (page, permission) =>
  page.addInitScript(
    value => Object.defineProperty(Notification, 'permission', {value}),
    permission,
  );

test('alert toggles and shop details are saved', async ({page, open, shop}) => {
  await shop.sell(await shop.addProduct());
  await setNotifications(page, 'granted');
  await open();
  await button(page, 'Settings').click();
  await toggle(page, 'Low stock').click();
  await expect(toggle(page, 'Low stock')).not.toBeChecked();
  await checkScreen(page, 'settings');

  await button(page, /^Shop details/).click();
  await expect(button(page, 'Currency: EUR')).toBeDisabled();
  await textbox(page, 'Name').fill('Harbour Café');
  await pick(page, 'Time zone', 'Europe/Lisbon');
  await button(page, 'Save').click();
  await expect(button(page, /Harbour Café · EUR/)).toBeVisible();
  expect(await shop.call('getShop')).toMatchObject({
    name: 'Harbour Café',
    timeZone: 'Europe/Lisbon',
    lowStockAlerts: false,
    feedbackAlerts: true,
  });
});

test('denied notifications disable the toggles, with a hint', async ({
  page,
  open,
}) => {
  await setNotifications(page, 'denied');
  await open();
  await button(page, 'Settings').click();
  await expect(text(page, 'Notifications are blocked')).toBeVisible();
  await expect(toggle(page, 'Low stock')).toBeDisabled();
  await expect(toggle(page, 'Low ratings')).toBeDisabled();
});

test('a service key is shown once, works, and stops when revoked', async ({
  page,
  open,
  server,
}) => {
  await open();
  await button(page, 'Settings').click();
  await button(page, /^Pre-order service/).click();
  await expect(text(page, 'Not used yet')).toBeVisible();
  await button(page, 'Create key').click();
  const key = await page.getByTestId('service-key').innerText();
  await checkScreen(page, 'new-key');
  await button(page, 'Close').click();
  const readMenu = async () =>
    (
      await fetch(`${server.url}/service/menu`, {
        headers: {authorization: `Bearer ${key}`},
      })
    ).status;
  expect(await readMenu()).toBe(200);
  await button(page, 'Refresh').click();
  await expect(text(page, 'Last used')).toBeVisible();
  await checkScreen(page, 'keys');

  await button(page, `Revoke key ending ${key.slice(-4)}`).click();
  await button(page, 'Revoke').click();
  await expect(text(page, `Key ending ${key.slice(-4)}`)).toHaveCount(0);
  expect(await readMenu()).toBe(401);
});

test('changing the password takes the current one', async ({
  page,
  open,
  server,
  owner,
}) => {
  await open();
  await button(page, 'Settings').click();
  await button(page, 'Change password').click();
  await textbox(page, 'Current password').fill('a wrong guess');
  await textbox(page, 'New password').fill('a brand new secret');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(
    'This is not your current password',
  );
  await checkScreen(page, 'password');
  await textbox(page, 'Current password').fill(owner.password);
  await button(page, 'Save').click();
  await expect(text(page, 'Password changed')).toBeVisible();
  const login = await server.attempt('login', {
    body: {email: owner.email, password: 'a brand new secret'},
  });
  expect(login.status).toBe(200);
});

async function expectDeleted(page, server, {email, password}) {
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(textbox(page, 'E-mail')).toBeVisible();
  await expect(text(page, 'Your account is deleted')).toBeVisible();
  await expect(text(page, 'Your sign-in has ended')).toHaveCount(0);
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('tokens')))
    .toBeNull();
  expect(
    (await server.attempt('login', {body: {email, password}})).status,
  ).toBe(401);
}

test('deleting the account lists every shop and takes the current one’s name', async ({
  page,
  server,
  owner,
  shop,
}) => {
  await owner.addShop({name: 'Kiosk'});
  await openSignedIn(page, server, shop.owner);
  await button(page, /^Test Shop/).click();
  await expect(button(page, 'Test Shop, switch shop')).toBeVisible();
  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await expect(text(page, 'Kiosk')).toBeVisible();
  await textbox(page, /Test Shop/).fill('Kiosk');
  await expect(button(page, 'Delete account')).toBeDisabled();
  await checkScreen(page, 'delete-account');
  await textbox(page, /Test Shop/).fill('test shop');
  await expectDeleted(page, server, owner);
});

test('an owner with no shop deletes the account by its e-mail address', async ({
  page,
  server,
  owner,
}) => {
  await openSignedIn(page, server, owner);
  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await textbox(page, /to confirm/).fill(owner.email);
  await expectDeleted(page, server, owner);
});
