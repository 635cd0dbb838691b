import {
  button,
  checkScreen,
  expect,
  figure,
  heading,
  test,
  text,
  toggle,
} from '../support';

test.use({serverOptions: {now: '2026-03-11T10:00:00Z'}});

test('the dashboard follows orders as they arrive, and opens them', async ({
  page,
  open,
  shop,
}) => {
  const milk = await shop.addItem({minLevel: 900});
  await shop.deliver([{itemId: milk.id, qty: 1000, total: 119}]);
  const latte = await shop.addProduct({
    recipe: [{itemId: milk.id, qtyPerPortion: 200}],
  });
  await open();
  await expect(figure(page, 'Low stock: 0')).toBeVisible();
  await expect(figure(page, 'Open shift: None')).toBeVisible();
  await expect(text(page, /Profit|Needs you|week/)).toHaveCount(0);

  await shop.sell(latte, 2);
  await shop.sell(latte, 1, {total: 300, paymentMethod: 'cash'});
  await shop.sell(latte, 1, {status: 'preparing'});
  await expect(figure(page, 'Revenue: €10.00')).toBeVisible();
  await expect(figure(page, 'Average check: €5.00')).toBeVisible();
  await expect(figure(page, 'Low stock: 1')).toBeVisible();
  await checkScreen(page, 'dashboard');
  await page.emulateMedia({colorScheme: 'dark'});
  await checkScreen(page, 'dashboard-dark');
  await page.emulateMedia({colorScheme: 'light'});

  await button(page, 'Orders: 2').click();
  await expect(button(page, /× Latte/)).toHaveCount(3);
  await checkScreen(page, 'orders');
  await button(page, /Cash/).click();
  await expect(heading(page, 'Order')).toBeVisible();
  await expect(figure(page, 'Discount: −€0.50')).toBeVisible();
  await expect(figure(page, 'Completed: Today, 11:00')).toBeVisible();
  await checkScreen(page, 'order');
});

test('the open shift and new negative feedback show live', async ({
  page,
  open,
  shop,
  server,
}) => {
  const {id: staffId} = await shop.create('createStaff', {displayName: 'Mia'});
  await open();
  await expect(figure(page, 'Negative feedback: 0')).toBeVisible();
  await shop.call('sendShifts', {
    body: {
      shifts: [
        {id: 's1', staffId, openedAt: '2026-03-11T06:30:00Z', cashOpen: 10000},
      ],
    },
  });
  const order = await shop.sell(await shop.addProduct());
  await shop.call('sendFeedback', {
    body: {
      feedback: [
        {
          id: 'f1',
          orderId: order.id,
          rating: 2,
          createdAt: '2026-03-11T10:00:00Z',
        },
      ],
    },
  });
  await expect(button(page, 'Open shift: Mia, Since 07:30')).toBeVisible();
  await expect(figure(page, 'Negative feedback: 1')).toBeVisible();

  server.clock.set('2026-03-11T23:30:00Z');
  await button(page, 'Refresh').click();
  await expect(
    button(page, 'Open shift: Mia, Since 07:30 (Yesterday), Not closed'),
  ).toBeVisible();
  await expect(figure(page, 'Revenue: €0.00')).toBeVisible();
  await checkScreen(page, 'dashboard-shift');
});

test('it compares today with last week, shows profit, and leads to what needs the owner', async ({
  page,
  open,
  shop,
}) => {
  const milk = await shop.addItem();
  const lines = [{itemId: milk.id, qty: 1000, total: 100}];
  await shop.deliver(lines, {date: '2026-03-02', dueDate: '2026-03-09'});
  await shop.create('createPurchaseOrder', {
    supplier: 'Dairy',
    date: '2026-03-10',
    lines: [{itemId: milk.id, qty: 1000}],
  });
  const latte = await shop.addProduct({
    recipe: [{itemId: milk.id, qtyPerPortion: 200}],
  });
  await shop.sell(latte, 1, {placedAt: '2026-03-04T09:00:00Z'});
  await shop.sell(latte, 2, {placedAt: '2026-03-04T15:00:00Z'});
  await shop.sell(latte, 2, {placedAt: '2026-03-10T09:00:00Z'});
  await shop.sell(latte, 3);
  await shop.create('createExpense', {
    type: 'expense',
    amount: 2022,
    category: 'Repairs',
    date: '2026-03-10',
  });
  const {id: staffId} = await shop.create('createStaff', {displayName: 'Mia'});
  const shift = {
    id: 's1',
    staffId,
    openedAt: '2026-03-10T06:00:00Z',
    closedAt: '2026-03-10T14:00:00Z',
    cashOpen: 10000,
    cashClose: 9500,
  };
  await shop.call('sendShifts', {body: {shifts: [shift]}});
  await open();

  await expect(
    figure(page, 'Revenue: €10.50, €7.00 ahead of last Wednesday at this time'),
  ).toBeVisible();
  await expect(figure(page, 'Profit this month: €6.18')).toBeVisible();
  await expect(button(page, /1 item is below zero/)).toBeVisible();
  await expect(
    button(page, /1 delivery to receive Dairy \(late\)/),
  ).toBeVisible();
  await checkScreen(page, 'dashboard-full');
  await page.setViewportSize({width: 320, height: 568});
  await expect
    .poll(async () => (await text(page, '−€13.62').boundingBox()).height)
    .toBeLessThan(36);

  await button(page, /1 invoice is overdue/).click();
  await button(page, /^Mark paid/).click();
  await button(page, 'Back').click();
  await button(page, /The till was €5.00 short Mia, Yesterday/).click();
  await toggle(page, 'I have checked this shift').click();
  await button(page, 'Back').click();
  await expect(heading(page, 'Needs you')).toBeVisible();
  await expect(text(page, /is overdue|The till was/)).toHaveCount(0);

  await figure(page, 'Profit yesterday: −€13.62').click();
  await expect(figure(page, 'Profit: −€13.62').first()).toBeVisible();
});

test('the browser’s Back closes a sheet, then a screen, and stays in the app', async ({
  page,
  open,
}) => {
  await open();
  await button(page, 'Orders: 0').click();
  await page.getByRole('radio', {name: 'Custom'}).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(heading(page, 'Orders')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Orders: 0')).toBeVisible();
});
