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
