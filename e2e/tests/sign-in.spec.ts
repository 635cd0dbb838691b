import {
  button,
  checkScreen,
  expect,
  figure,
  heading,
  openSignedIn,
  pick,
  tab,
  test,
  text,
  textbox,
} from '../support';

async function signIn(page, {email, password}) {
  await textbox(page, 'E-mail').fill(email);
  await textbox(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

test('check 1: a new account creates a shop, with no revenue and no stock', async ({
  page,
  server,
  owner,
}) => {
  await page.goto(server.url);
  await expect(heading(page, 'Coffee Shop Owner')).toBeVisible();
  await checkScreen(page, 'sign-in');
  await signIn(page, owner);
  await expect(text(page, 'No shops yet')).toBeVisible();
  await checkScreen(page, 'shops-empty');

  await button(page, 'Create shop').click();
  await expect(button(page, 'Time zone: Europe/Berlin')).toBeVisible();
  await button(page, 'Create shop').click();
  await expect(text(page, 'Enter a name')).toBeVisible();
  await textbox(page, 'Name').fill('Test Shop');
  await pick(page, 'Currency', 'EUR');
  await checkScreen(page, 'create-shop');
  await button(page, 'Create shop').click();

  await expect(figure(page, 'Revenue: €0.00')).toBeVisible();
  await expect(figure(page, 'Average check: —')).toBeVisible();
  await checkScreen(page, 'dashboard-empty');
  await tab(page, 'Stock').click();
  await expect(text(page, 'No stock items yet')).toBeVisible();
  await expect(button(page, 'Add item').first()).toBeVisible();
});

test('a wrong password and a dead network each say so, and keep the form', async ({
  page,
  context,
  server,
  shop,
}) => {
  await page.goto(server.url);
  await signIn(page, {...shop.owner, password: 'not the password'});
  await expect(page.getByRole('alert')).toHaveText(/password/i);

  await context.setOffline(true);
  await textbox(page, 'Password').fill(shop.owner.password);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText(/^Connect to sign in/);

  await context.setOffline(false);
  await textbox(page, 'Password').press('Enter');
  await expect(button(page, 'Test Shop, switch shop')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Test Shop, switch shop')).toBeVisible();
});

test('a mailed link signs in once, on a tap, and allows a new password', async ({
  page,
  server,
  shop,
  mailbox,
}) => {
  const {email} = shop.owner;
  await page.goto(server.url);
  await textbox(page, 'E-mail').fill(email);
  await button(page, 'E-mail me a sign-in link').click();
  await expect(text(page, 'a sign-in link is on its way')).toBeVisible();
  await expect.poll(() => mailbox.length).toBe(1);
  const link = String(mailbox[0][1]);

  await page.goto(link);
  await expect(button(page, 'Sign in with this link')).toBeVisible();
  expect(page.url()).not.toContain('magic');
  await checkScreen(page, 'sign-in-link');
  await page.goto('about:blank');
  await page.goto(link);
  await button(page, 'Sign in with this link').click();

  await button(page, 'Set a password').click();
  await textbox(page, 'New password').fill('a brand new secret');
  await button(page, 'Save').click();
  await expect(text(page, 'Password changed')).toBeVisible();
  await button(page, 'Settings').click();
  await button(page, /^Sign out/).click();
  await expect(textbox(page, 'E-mail')).toBeVisible();

  await page.goto(link);
  await button(page, 'Sign in with this link').click();
  await expect(page.getByRole('alert')).toHaveText(/link/);
  await button(page, 'Sign in another way').click();
  await signIn(page, {email, password: 'a brand new secret'});
  await expect(tab(page, 'Dashboard')).toBeVisible();
});

test('an owner of several shops picks one, adds another and switches', async ({
  page,
  server,
  owner,
  shop,
}) => {
  const long = 'The Very Long Name of a Coffee Shop by the Old Harbour Steps';
  await owner.addShop({name: long, currency: 'JPY', timeZone: 'Asia/Tokyo'});
  await shop.sell(await shop.addProduct(), 2);
  await openSignedIn(page, server, owner);
  await expect(button(page, /^Test Shop/)).toBeVisible();
  await checkScreen(page, 'shops');
  await button(page, /^The Very Long/).click();
  await expect(figure(page, 'Revenue: ¥0')).toBeVisible();
  await checkScreen(page, 'dashboard-long-name');

  await button(page, /switch shop/).click();
  await button(page, 'Create shop').click();
  await textbox(page, 'Name').fill('Kiosk');
  await pick(page, 'Currency', 'Pound Sterling');
  await pick(page, 'Time zone', 'Europe/London');
  await button(page, 'Create shop').click();
  await expect(figure(page, 'Revenue: £0.00')).toBeVisible();

  await button(page, 'Kiosk, switch shop').click();
  await button(page, /^Test Shop/).click();
  await expect(figure(page, 'Revenue: €7.00')).toBeVisible();
  await page.reload();
  await expect(figure(page, 'Revenue: €7.00')).toBeVisible();
});

test('a sign-in that the server has ended returns to Sign in', async ({
  page,
  open,
  owner,
}) => {
  await open();
  await expect(figure(page, 'Revenue: €0.00')).toBeVisible();
  await owner.call('setPassword', {
    body: {currentPassword: owner.password, password: 'a brand new secret'},
  });
  await page.reload();
  await expect(text(page, 'Your sign-in has ended')).toBeVisible();
  await signIn(page, {email: owner.email, password: 'a brand new secret'});
  await expect(tab(page, 'Dashboard')).toBeVisible();
});
