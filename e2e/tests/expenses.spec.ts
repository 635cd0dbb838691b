import {readFile} from 'node:fs/promises';
import {unzipSync} from 'fflate';
import {
  button,
  checkScreen,
  dialog,
  expect,
  figure,
  pick,
  radio,
  tab,
  test,
  text,
  textbox,
} from '../support';
import {goOffline} from '../support/offline';

// A Thursday.
test.use({serverOptions: {now: '2027-01-07T10:00:00Z'}});

test('a date ahead is asked about, and such an expense can be reached and mended', async ({
  page,
  open,
}) => {
  await open('Finance');
  await button(page, 'Add expense').click();
  await textbox(page, 'Amount').fill('30');
  await expect(textbox(page, 'Tax included')).toHaveCount(0);
  await expect(button(page, /^Paid from the till/)).toHaveCount(0);
  await textbox(page, 'Date').fill('2027-12-31');
  await button(page, 'Save').click();
  const question = dialog(page, 'Fri 31 Dec 2027 is in the future');
  await expect(button(question, 'Use 31 Dec 2026')).toBeVisible();
  await checkScreen(page, 'date-ahead');
  await button(question, 'Keep this date').click();
  await expect(text(page, 'Expense saved (Fri 31 Dec 2027)')).toBeVisible();

  await button(page, /^1 expense dated ahead/).click();
  await button(page, 'Expense −€30.00').click();
  await button(page, 'Edit').click();
  await textbox(page, 'Date').fill('2027-12-30');
  await button(page, 'Save').click();
  await button(page, 'Use 30 Dec 2026').click();
  await expect(figure(page, 'Expense: −€30.00, 30 Dec 2026')).toBeVisible();
});

test('another length of period stays at the dates in view', async ({
  page,
  open,
}) => {
  await open('Finance');
  await radio(page, 'Month').click();
  await button(page, 'Previous month').click();
  await radio(page, 'Week').click();
  await expect(text(page, /^30 Nov – 6 Dec 2026$/)).toBeVisible();
  await radio(page, 'Month').click();
  await expect(text(page, /^December 2026$/)).toBeVisible();
  await radio(page, 'Day').click();
  await expect(text(page, /^1 Dec 2026$/)).toBeVisible();
});

test('Finance opens on its transactions, with a day’s sales in one row', async ({
  page,
  open,
  shop,
}) => {
  const orders = Array.from({length: 240}, (_, n) => ({
    id: `order-${n}`,
    status: 'completed',
    placedAt: `2027-01-0${n % 2 ? 7 : 6}T10:00:00Z`,
    total: 350,
    lines: [{name: 'Latte', qty: 1, price: 350}],
  }));
  await shop.create('createExpense', {
    amount: 4000,
    category: 'Repairs',
    date: shop.today(),
  });
  await shop.call('sendOrders', {body: {orders}});
  await open('Finance');
  await expect(button(page, 'Repairs −€40.00')).toBeInViewport();
  await checkScreen(page, 'finance-folded');
  for (const height of [568, 844]) {
    await page.setViewportSize({width: height > 600 ? 390 : 320, height});
    const [row, link, add, tabs] = await Promise.all(
      [
        button(page, /^120 sales/),
        button(page, 'Orders'),
        button(page, 'Add expense'),
        tab(page, 'Finance'),
      ].map(one => one.boundingBox()),
    );
    expect(row.y + row.height).toBeLessThanOrEqual(tabs.y);
    expect(link.y + link.height).toBeLessThanOrEqual(add.y);
  }
  await radio(page, 'Week').click();
  await expect(button(page, '120 sales +€420.00')).toHaveCount(2);
  await button(page, '120 sales +€420.00').first().click();
  await expect(button(page, /^Sale 11:00/).first()).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Export').click();
  await checkScreen(page, 'accountant');
  const started = page.waitForEvent('download');
  await button(page, 'Export ZIP').click();
  const download = await started;
  expect(download.suggestedFilename()).toBe(
    'accounts_2027-01-04_2027-01-10.zip',
  );
  expect(unzipSync(await readFile(await download.path()))).toHaveProperty([
    'daily-summary.csv',
  ]);
});

test('milk paid from the till clears the shortage, also offline, and deleting it undoes that', async ({
  page,
  open,
  shop,
  context,
}) => {
  const {id: staffId} = await shop.create('createStaff', {displayName: 'Mia'});
  const shifts = [
    {
      id: 's',
      staffId,
      openedAt: '2027-01-07T06:00:00Z',
      closedAt: '2027-01-07T10:00:00Z',
      cashOpen: 5000,
      cashClose: 19_500,
      cashDropped: 20_000,
    },
  ];
  await shop.call('sendShifts', {body: {shifts}});
  await shop.sell(await shop.addProduct(), 100, {paymentMethod: 'cash'});
  await open('Finance');
  await goOffline(page);
  await button(page, 'Add expense').click();
  await textbox(page, 'Amount').fill('5');
  await textbox(page, 'Category').fill('Milk');
  await pick(page, 'Paid from the till', 'Mia’s shift');
  await textbox(page, 'Date').fill('2027-01-05');
  await expect(button(page, /^Paid from the till/)).toHaveCount(0);
  await textbox(page, 'Date').fill('2027-01-07');
  await pick(page, 'Paid from the till', 'Mia’s shift');
  await checkScreen(page, 'expense-till');
  await button(page, 'Save').click();
  await expect(button(page, /^Milk From the till/)).toBeVisible();

  await tab(page, 'Staff').click();
  await tab(page, 'Shifts').click();
  await button(page, /^Mia/).click();
  await expect(figure(page, 'Cash difference: €0.00')).toBeVisible();
  await expect(figure(page, 'Dropped to the safe: −€200.00')).toBeVisible();
  await button(page, /^Milk/).scrollIntoViewIfNeeded();
  await context.setOffline(false);
  await expect
    .poll(() => shop.call('getShift', {params: {id: 's'}}))
    .toMatchObject({cashDifference: 0});
  await expect(figure(page, 'Paid from the till: −€5.00')).toBeVisible();
  await checkScreen(page, 'shift-till');
  await button(page, /^Milk/).click();
  await button(page, 'Delete').click();
  await button(dialog(page, /^Delete this expense/), 'Delete').click();
  await expect(figure(page, 'Cash difference: −€5.00')).toBeVisible();

  await button(page, 'Expense from this till').click();
  await textbox(page, 'Amount').fill('4');
  await button(page, 'Save').click();
  await expect(figure(page, 'Cash difference: −€1.00')).toBeVisible();
});

test('rent with tax is made to repeat offline, then raised and stopped', async ({
  page,
  open,
  shop,
  context,
}) => {
  await shop.call('updateShop', {body: {version: 1, taxRate: 20}});
  const booked = async () =>
    (await shop.call('listTransactions')).items.map(({date, amount, tax}) => [
      date,
      amount,
      tax,
    ]);
  await open('Finance');
  await goOffline(page);
  await button(page, 'Add expense').click();
  await textbox(page, 'Amount').fill('1200');
  await textbox(page, 'Tax included').fill('2000');
  await radio(page, 'Rent').click();
  await textbox(page, 'Date').fill('2026-12-07');
  await radio(page, 'Monthly').click();
  await button(page, 'Save').click();
  await expect(text(page, /^The tax is part of the amount/)).toBeVisible();
  await textbox(page, 'Tax included').fill('200');
  await checkScreen(page, 'expense-repeating');
  await button(page, 'Save').click();
  await button(dialog(page, 'Book 2 expenses now?'), 'Book 2').click();
  await expect(figure(page, 'Net: −€1,200.00')).toBeVisible();
  await context.setOffline(false);
  const both = [
    ['2027-01-07', 120_000, 20_000],
    ['2026-12-07', 120_000, 20_000],
  ];
  await expect.poll(booked).toEqual(both);

  await button(page, 'Rent −€1,200.00').click();
  await button(page, 'Repeating expense Every month on the 7th').click();
  await expect(textbox(page, 'Next date')).toHaveValue('2027-02-07');
  await textbox(page, 'Amount').fill('1300');
  await textbox(page, 'Next date').fill('2027-01-07');
  await button(page, 'Save').click();
  await expect(
    text(page, 'Choose a date after the last one booked'),
  ).toBeVisible();
  await textbox(page, 'Next date').fill('2027-01-31');
  await checkScreen(page, 'series-form');
  await button(page, 'Save').click();
  await expect(button(page, /Every month on the last day$/)).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Expenses').click();
  await button(page, '1 repeating expense').click();
  await checkScreen(page, 'series-list');
  await button(page, /^Rent.*€1,300.00 Next: Sun 31 Jan/).click();
  await button(page, 'Stop repeating').click();
  await button(page, 'Stop').click();
  await expect(text(page, 'No repeating expenses')).toBeVisible();
  expect((await shop.call('listSeries')).items).toEqual([]);
  expect(await booked()).toEqual(both);
});

test('a repeating expense whose reply is lost is booked once', async ({
  page,
  open,
  shop,
}) => {
  await open('Finance');
  await button(page, 'Add expense').click();
  await textbox(page, 'Amount').fill('70');
  await radio(page, 'Weekly').click();
  let posts = 0;
  await page.route('**/repeating-expenses', async route => {
    const response = await route.fetch();
    await route.fulfill(posts++ === 0 ? {status: 500} : {response});
  });
  await button(page, 'Save').dblclick();
  await expect(text(page, /waiting to be sent$/)).toBeVisible();
  await expect(button(page, 'Expense −€70.00')).toBeVisible();
  await expect(figure(page, 'Net: −€70.00')).toBeVisible();
  await expect.poll(() => posts).toBe(2);
  expect((await shop.call('listTransactions')).items).toHaveLength(1);
});
