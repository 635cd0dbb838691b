import {hasCafeWeek, loadCafeWeek} from '../../server/test/cafeWeek';
import {
  button,
  checkScreen,
  dialog,
  expect,
  figure,
  heading,
  radio,
  tab,
  test,
  text,
} from '../support';
import {addLatte, back, fromStock, row, stockMilk} from '../support/stock';

// The Sunday that ends the café's week.
test.use({serverOptions: {now: '2024-02-18T10:00:00Z'}});

test('low stock shows days left, and leads to an order', async ({
  page,
  open,
  shop,
}) => {
  const pack = {name: 'case', qty: 12000};
  const milk = await shop.addItem({minLevel: 10000, packs: [pack]});
  await shop.deliver([{itemId: milk.id, qty: 12000, total: 1428, pack}], {
    date: '2024-02-17',
  });
  await shop.sell(await addLatte(shop, milk), 15, {
    placedAt: '2024-02-17T10:00:00Z',
  });
  const cups = await shop.addItem({name: 'Cups', unit: 'pcs', minLevel: 50});
  await shop.create('createMovement', {
    itemId: cups.id,
    qty: -4,
    reason: 'damaged',
  });
  await stockMilk(shop, {name: 'Crème fraîche'});

  await open('Stock');
  await expect(row(page, 'Cups')).toContainText('Negative');
  await checkScreen(page, 'stock');
  await page.getByRole('searchbox').fill('creme');
  await expect(row(page, 'Milk')).toBeHidden();
  await expect(text(page, 'Crème fraîche')).toBeVisible();
  await button(page, 'Clear search').click();
  await page.getByRole('checkbox', {name: 'Low only'}).click();
  await expect(row(page, 'Milk')).toBeVisible();
  await expect(text(page, 'Crème fraîche')).toBeHidden();

  await fromStock(page, 'Low stock');
  await expect(row(page, 'Milk')).toContainText('3 days left');
  await checkScreen(page, 'low-stock');
  await button(page, 'Suggest an order').click();
  await expect(heading(page, 'Dairy')).toBeVisible();
});

test('the stock report adds up, in total and for an item', async ({
  page,
  open,
  shop,
}) => {
  const milk = await shop.addItem();
  for (const date of ['2024-01-20', '2024-02-02']) {
    await shop.deliver([{itemId: milk.id, qty: 10000, total: 1200}], {date});
  }
  await shop.sell(await addLatte(shop, milk), 10);
  await shop.sell(await shop.addProduct({name: 'Scone', price: 250}), 2);
  await shop.create('createMovement', {
    itemId: milk.id,
    qty: -1000,
    reason: 'expired',
  });
  await shop.count([{itemId: milk.id, counted: 16500}]);
  await open('Stock');
  await expect(figure(page, 'Stock value: €19.80')).toBeVisible();
  await fromStock(page, 'Report');
  await expect(
    figure(page, 'Cost of goods: €4.20, 10.5% of €40.00 net sales'),
  ).toBeVisible();
  for (const line of [
    'Opening value: €12.00',
    'Received: +€12.00',
    'Used: −€2.40',
    'Wasted: −€1.20',
    'Count variance: −€0.60',
    'Closing value: €19.80',
  ]) {
    await expect(figure(page, line)).toBeVisible();
  }
  await expect(row(page, 'Scone')).toContainText('2 sold');
  await checkScreen(page, 'stock-report');
  await row(page, 'Milk').click();
  const sheet = dialog(page, 'Milk');
  await expect(figure(sheet, 'Used (2 L): −€2.40')).toBeVisible();
  await checkScreen(page, 'stock-report-item');
  await button(sheet, 'Open item').click();
  await expect(heading(page, 'Milk')).toBeVisible();
});

test('a café’s week shows its sales, orders, remaining stock and ingredients used', async ({
  page,
  open,
  shop,
}) => {
  test.skip(
    !hasCafeWeek,
    'the cafe-week data set is not beside the repository',
  );
  await loadCafeWeek(shop);
  await open('Finance');
  await radio(page, 'Week').click();
  await expect(figure(page, 'Revenue: €1,857.45')).toBeVisible();
  await button(page, 'Orders').click();
  await expect(figure(page, 'Completed: 389')).toBeVisible();
  await back(page);

  await tab(page, 'Stock').click();
  await checkScreen(page, 'cafe-stock');
  await fromStock(page, 'Report');
  await radio(page, 'Week').click();
  await expect(figure(page, 'Opening value: €606.84')).toBeVisible();
  await expect(figure(page, 'Ingredients used: €247.29')).toBeVisible();
  await back(page);
  for (const [name, left] of Object.entries({
    'Barista caramel sauce': /^90 (g|ml)$/,
    'Barista chocolate syrup': /^910 (g|ml)$/,
    Cheddar: '180 g',
    'Cocoa powder': '3.91 kg',
    'Whole Milk': '5.22 L',
    'Espresso beans': '1.18 kg',
  })) {
    await page.getByRole('searchbox').fill(name);
    await expect(row(page, name).getByText(left, {exact: true})).toBeVisible();
  }
});
