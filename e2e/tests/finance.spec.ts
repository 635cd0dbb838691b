import sharp from 'sharp';
import {
  button,
  checkScreen,
  dialog,
  expect,
  figure,
  radio,
  tab,
  test,
  text,
  textbox,
} from '../support';

// A Wednesday.
test.use({serverOptions: {now: '2026-03-11T10:00:00Z'}});

const expenses = async shop =>
  (await shop.call('listTransactions', {query: {type: 'expense'}})).items;

test('check 2: an expense of 12.50 for rent makes the net for today −12.50', async ({
  page,
  open,
}) => {
  await open('Finance');
  await expect(text(page, 'No transactions yet')).toBeVisible();
  await checkScreen(page, 'finance-empty');
  await button(page, 'Add expense').click();
  await textbox(page, 'Amount').fill('12.50');
  await textbox(page, 'Category').fill('Rent');
  await checkScreen(page, 'expense-form');
  await button(page, 'Save').click();

  await expect(figure(page, 'Net: −€12.50')).toBeVisible();
  await expect(text(page, /^Today$/)).toBeVisible();
  await expect(button(page, 'Rent −€12.50')).toBeVisible();
});

test('bad input is named beside its field, and typed text is not lost unasked', async ({
  page,
  open,
  shop,
}) => {
  await open('Finance');
  await button(page, 'Add expense').click();
  for (const [typed, message] of [
    ['', 'Enter an amount'],
    ['-5', 'Enter more than 0'],
    ['1.2345', 'Use at most 2 decimals'],
    ['twelve', 'Enter a number, such as 12.50'],
  ]) {
    await textbox(page, 'Amount').fill(typed);
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText(message);
  }
  await textbox(page, 'Amount').fill('1.234,50');
  await expect(text(page, '= €1,234.50')).toBeVisible();
  await textbox(page, 'Amount').press('Enter');
  await expect(textbox(page, 'Category')).toBeFocused();
  await page.keyboard.insertText('x'.repeat(61));
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Use at most 60 characters');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(textbox(page, 'Amount')).toHaveValue('1.234,50');
  await page.goBack();
  await button(page, 'Discard').click();
  await expect(figure(page, 'Net: €0.00')).toBeVisible();
  expect(await expenses(shop)).toEqual([]);
});

test('a server error keeps the form, and Retry saves once', async ({
  page,
  open,
  shop,
}) => {
  await open('Finance');
  let failing = true;
  await page.route('**/transactions', route =>
    failing && route.request().method() === 'POST'
      ? route.fulfill({
          status: 500,
          json: {code: 'internal', message: 'The server had a problem.'},
        })
      : route.fallback(),
  );
  await button(page, 'Add expense').click();
  await textbox(page, 'Amount').fill('7');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('The server had a problem.');
  failing = false;
  await button(page, 'Retry').click();
  await expect(figure(page, 'Net: −€7.00')).toBeVisible();
  await expect.poll(() => expenses(shop)).toMatchObject([{amount: 700}]);
});

test('an expense is edited, given a receipt and deleted', async ({
  page,
  open,
  shop,
}) => {
  await shop.create('createExpense', {
    amount: 4000,
    category: 'Repairs',
    note: 'Grinder burrs',
    date: shop.today(),
  });
  await open('Finance');
  await button(page, /^Repairs/).click();
  await button(page, 'Edit').click();
  await expect(textbox(page, 'Amount')).toHaveValue('40.00');
  await textbox(page, 'Amount').fill('45');
  await textbox(page, 'Date').fill('2026-03-10');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photo from library').click();
  const buffer = await sharp({
    create: {width: 300, height: 400, channels: 3, background: 'wheat'},
  })
    .jpeg()
    .toBuffer();
  await (
    await chooser
  ).setFiles({name: 'receipt.jpg', mimeType: 'image/jpeg', buffer});
  await expect(button(page, 'Remove photo')).toBeVisible();
  await button(page, 'Save').click();

  await expect(figure(page, 'Repairs: −€45.00, Yesterday')).toBeVisible();
  await expect
    .poll(() => expenses(shop))
    .toMatchObject([
      {
        amount: 4500,
        date: '2026-03-10',
        note: 'Grinder burrs',
        photoUrl: expect.stringMatching(/^\/photos\//),
      },
    ]);
  await checkScreen(page, 'expense');

  await button(page, 'Delete').click();
  await button(dialog(page, /^Delete this expense/), 'Delete').click();
  await radio(page, 'Week').click();
  await expect(text(page, 'No transactions yet')).toBeVisible();
  expect(await expenses(shop)).toEqual([]);
});

test('periods and the type filter narrow the totals and the list', async ({
  page,
  open,
  shop,
}) => {
  const product = await shop.addProduct({name: 'Brunch', price: 2000});
  for (let n = 0; n < 4; n++) await shop.sell(product);
  await shop.sell(product, 1, {
    status: 'refunded',
    completedAt: '2026-03-11T10:00:00Z',
  });
  await shop.sell(product, 3, {placedAt: '2026-03-09T10:00:00Z'});
  await shop.sell(product, 2, {placedAt: '2026-03-03T10:00:00Z'});
  await shop.create('createExpense', {
    amount: 123456,
    category: 'Rent',
    date: '2026-03-01',
  });
  await open('Finance');
  await expect(figure(page, 'Revenue: €100.00')).toBeVisible();
  await expect(figure(page, 'Refunds: €20.00')).toBeVisible();
  await expect(figure(page, 'Net: €80.00')).toBeVisible();
  await checkScreen(page, 'finance-day');

  await radio(page, 'Week').click();
  await expect(
    page.getByRole('img', {name: 'Revenue by day, €160.00 in all'}),
  ).toBeVisible();
  await expect(button(page, 'Next week')).toBeDisabled();
  await button(page, 'Previous week').click();
  await expect(figure(page, 'Net: €40.00')).toBeVisible();
  await radio(page, 'Month').click();
  await expect(figure(page, 'Net: −€1,054.56')).toBeVisible();
  await checkScreen(page, 'finance-month');
  await tab(page, 'Expenses').click();
  await expect(button(page, /€[\d,.]+$/)).toHaveText([/Rent/]);

  await radio(page, 'Custom').click();
  await textbox(page, 'From').fill('2026-03-09');
  await textbox(page, 'To').fill('2026-03-03');
  await expect(
    text(page, 'The end must not be before the start'),
  ).toBeVisible();
  await checkScreen(page, 'custom-period');
  await textbox(page, 'To').fill('2026-03-10');
  await button(page, 'Show').click();
  await expect(figure(page, 'Net: €60.00')).toBeVisible();

  await tab(page, 'Dashboard').click();
  await button(page, 'Revenue: €100.00').click();
  await expect(figure(page, 'Net: €80.00')).toBeVisible();
  await button(page, /^Refund /).click();
  await expect(figure(page, '1 × Brunch: €20.00')).toBeVisible();
  await expect(button(page, /^(Edit|Delete)$/)).toHaveCount(0);
  await checkScreen(page, 'payment');
});

test('a failed read offers Retry', async ({page, open}) => {
  await page.route('**/orders?*', route =>
    route.fulfill({
      status: 500,
      json: {code: 'internal', message: 'The server had a problem.'},
    }),
  );
  await open('Finance');
  await button(page, 'Orders').click();
  await expect(text(page, 'Could not load')).toBeVisible();
  await checkScreen(page, 'load-error');
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(text(page, 'No orders in this period')).toBeVisible();
});

test('a save with no answer in 15 seconds keeps the form, and Retry saves once', async ({
  page,
  open,
  shop,
}) => {
  await open('Finance');
  await page.route('**/transactions', route =>
    route.request().method() === 'POST' ? undefined : route.fallback(),
  );
  await button(page, 'Add expense').click();
  await textbox(page, 'Amount').fill('7');
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toHaveAttribute('aria-busy', 'true');
  await expect(
    page.getByRole('alert').filter({hasText: 'took too long'}),
  ).toBeVisible({timeout: 40_000});
  await expect(textbox(page, 'Amount')).toHaveValue('7');
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(figure(page, 'Net: −€7.00')).toBeVisible();
  await expect
    .poll(() => expenses(shop), {timeout: 40_000})
    .toMatchObject([{amount: 700}]);
});
