import {
  button,
  checkScreen,
  expect,
  heading,
  tab,
  test,
  textbox,
} from '../support';

async function signIn(page, {email, password}) {
  await textbox(page, 'E-mail').fill(email);
  await textbox(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

test('an owner with one shop goes straight to its dashboard', async ({
  page,
  server,
  shop,
}) => {
  await page.goto(server.url);
  await expect(heading(page, 'Coffee Shop Owner')).toBeVisible();
  await checkScreen(page, 'sign-in');
  await signIn(page, shop.owner);
  await expect(tab(page, 'Dashboard')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Test Shop, switch shop')).toBeVisible();
});

test('open', async ({page, open}) => {
  await open();
  await expect(button(page, 'Test Shop, switch shop')).toBeVisible();
});
