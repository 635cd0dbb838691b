import {button, checkScreen, expect, figure, heading, test} from '../support';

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
