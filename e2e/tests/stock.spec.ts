import {addDays} from '@coffee/domain';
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
  textbox,
} from '../support';
import {
  addLatte,
  back,
  balanceOf,
  fromStock,
  row,
  stockMilk,
} from '../support/stock';

test('an item is added with a pack and opening stock, and books no expense', async ({
  page,
  open,
  shop,
}) => {
  await open('Stock');
  await expect(text(page, 'No stock items yet')).toBeVisible();
  await checkScreen(page, 'stock-empty');
  await button(page, 'Add item').click();
  await textbox(page, 'Opening quantity').fill('2');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a name')).toBeVisible();
  await expect(text(page, 'Enter a cost')).toBeVisible();

  await textbox(page, 'Name').fill('Milk');
  await radio(page, 'ml').first().click();
  await textbox(page, 'Minimum level').fill('6000');
  await button(page, 'Add pack').click();
  await textbox(page, 'Pack 1 name').fill('case');
  await textbox(page, 'Pack 1 size').fill('12,000');
  await radio(page, 'case').click();
  await textbox(page, 'Cost per case').fill('14,28');
  await checkScreen(page, 'item-form');
  await button(page, 'Save').click();

  await expect(row(page, 'Milk')).toContainText('24 L');
  await expect(figure(page, 'Stock value: €28.56')).toBeVisible();
  expect((await shop.call('listStockItems')).items).toMatchObject([
    {avgCost: 0.119, minLevel: 6000, packs: [{name: 'case', qty: 12000}]},
  ]);
  expect((await shop.call('listTransactions')).items).toEqual([]);

  await button(page, 'Add item').click();
  await textbox(page, 'Name').fill(' milk ');
  await button(page, 'Save').click();
  await expect(text(page, 'already have an item')).toBeVisible();
});

test('an item is edited, but not its unit once it has moved', async ({
  page,
  open,
  shop,
}) => {
  await stockMilk(shop);
  await open('Stock');
  await row(page, 'Milk').click();
  await button(page, 'Edit').click();
  await expect(radio(page, 'g')).toBeDisabled();
  await textbox(page, 'Name').fill('Whole milk');
  await textbox(page, 'Minimum level').fill('10000.5');
  await button(page, 'Save').click();
  await expect(heading(page, 'Whole milk')).toBeVisible();
  await expect(figure(page, /^Balance: /)).toContainText('Low');
});

test('check 6: an order for 2 lattes takes 400 ml off the milk', async ({
  page,
  open,
  shop,
}) => {
  const latte = await addLatte(shop, await stockMilk(shop));
  await open('Stock');
  await expect(row(page, 'Milk')).toContainText('10 L');
  await shop.sell(latte, 2);
  await expect(row(page, 'Milk')).toContainText('9.6 L');
  await row(page, 'Milk').click();
  await expect(row(page, 'Sales')).toContainText('−400 ml');
  await row(page, 'Sales').click();
  await row(page, 'Sale').click();
  await expect(text(page, /Latte/)).toBeVisible();
});

test('check 7: a write-off below the minimum flags the item and sends one push', async ({
  page,
  open,
  shop,
}) => {
  await page.addInitScript(() => {
    window.pushes = [];
    window.Notification = class {
      static permission = 'granted';
      constructor(title) {
        window.pushes.push(title);
      }
    };
  });
  const milk = await stockMilk(shop, {qty: 9500, minLevel: 9300});
  const latte = await addLatte(shop, milk);
  await open('Stock');
  await expect(row(page, 'Milk')).toContainText('9.5 L');
  await expect(row(page, 'Milk')).not.toContainText('Low');
  await shop.sell(latte, 2);
  await expect(row(page, 'Milk')).toContainText(/Low.*9.1 L/);
  const pushes = () => page.evaluate(() => window.pushes);
  await expect.poll(pushes).toEqual(['Milk is low']);
  await shop.sell(latte, 2);
  await expect(row(page, 'Milk')).toContainText('8.7 L');
  expect(await pushes()).toEqual(['Milk is low']);
  expect((await shop.call('listAlerts')).items).toHaveLength(1);
});

test('waste takes three taps and a number, and is undone with one more', async ({
  page,
  open,
  shop,
}) => {
  const milk = await stockMilk(shop, {packs: [{name: 'case', qty: 12000}]});
  await open('Stock');
  await row(page, 'Milk').click();
  await button(page, 'Record waste').click();
  await expect(textbox(page, 'Quantity wasted')).toBeFocused();
  await page.keyboard.type('500');
  await checkScreen(page, 'waste');
  await button(page, 'Spilled').click();
  await expect(figure(page, 'Balance: 9.5 L')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(figure(page, 'Balance: 10 L')).toBeVisible();
  await expect(text(page, 'Waste: spilled')).toHaveCount(2);
  await expect.poll(balanceOf(shop, milk)).toBe(10000);
});

test('waste and its undo work offline, and reach the books once', async ({
  page,
  context,
  open,
  shop,
}) => {
  const milk = await stockMilk(shop);
  await open('Stock');
  await expect(row(page, 'Milk')).toBeVisible();
  await context.setOffline(true);
  await row(page, 'Milk').click();
  for (const litres of ['0.5', '2']) {
    await button(page, 'Record waste').click();
    await radio(page, 'L').click();
    await textbox(page, 'Quantity wasted').fill(litres);
    await button(page, 'Expired').click();
  }
  await expect(figure(page, 'Balance: 7.5 L')).toContainText('Waiting');
  await button(page, 'Undo').click();
  await expect(figure(page, 'Balance: 9.5 L')).toBeVisible();
  await checkScreen(page, 'item-offline');
  await context.setOffline(false);
  await expect(figure(page, 'Balance: 9.5 L')).not.toContainText('Waiting');
  await expect.poll(balanceOf(shop, milk)).toBe(9500);
});

test('undoing waste from before a count says that the count stands', async ({
  page,
  open,
  shop,
}) => {
  const milk = await stockMilk(shop);
  await shop.create('createMovement', {
    itemId: milk.id,
    qty: -500,
    reason: 'spilled',
  });
  await shop.count([{itemId: milk.id, counted: 9500}]);
  await open('Stock');
  await row(page, 'Milk').click();
  await row(page, 'Waste: spilled').click();
  await expect(dialog(page, 'Waste: spilled')).toContainText(
    'stays as counted',
  );
  await button(page, 'Undo').click();
  await expect(figure(page, 'Balance: 9.5 L')).toBeVisible();
  await row(page, 'Inventory correction').click();
  await expect(figure(page, 'Variance: −€0.60')).toBeVisible();
  await expect(text(page, 'variance has been corrected')).toBeVisible();
});

test('opening stock is added later, and a wrong cost corrected', async ({
  page,
  open,
  shop,
}) => {
  await shop.addItem({name: 'Beans', unit: 'g'});
  await open('Stock');
  await row(page, 'Beans').click();
  await checkScreen(page, 'item-new');
  await button(page, 'Add opening stock').click();
  await textbox(page, 'Opening quantity').fill('2500');
  await textbox(page, 'Cost per kg').fill('180');
  await button(page, 'Save').click();
  await expect(figure(page, 'Value: €450.00')).toBeVisible();
  await button(page, 'Correct cost').click();
  await textbox(page, 'Cost per kg').fill('-18');
  await button(page, 'Save').click();
  await expect(text(page, 'A cost cannot be negative')).toBeVisible();
  await textbox(page, 'Cost per kg').fill('18');
  await checkScreen(page, 'cost-correction');
  await button(page, 'Save').click();
  await expect(figure(page, 'Average cost: €18.00 / kg')).toBeVisible();
  await expect(figure(page, 'Value: €45.00')).toBeVisible();
});

test('archiving names the recipes and asks; restoring brings the item back', async ({
  page,
  open,
  shop,
}) => {
  const milk = await stockMilk(shop);
  await addLatte(shop, milk);
  const recipe = [{itemId: milk.id, qtyPerPortion: 100}];
  await shop.addProduct({
    name: 'Mocha',
    sizes: [{label: 'Large', price: 400, recipe}],
  });
  await open('Stock');
  await row(page, 'Milk').click();
  await tab(page, 'Details').click();
  await expect(figure(page, 'Used in: Latte, Mocha')).toBeVisible();
  await button(page, 'Archive').click();
  const question = dialog(page, 'Archive Milk?');
  await expect(question).toContainText('used in Latte and Mocha');
  await button(question, 'Archive').click();
  await expect(button(page, 'Restore')).toBeVisible();
  await back(page);
  await expect(row(page, 'Milk')).toBeHidden();
  await fromStock(page, 'Archived');
  await row(page, 'Milk').click();
  await button(page, 'Restore').click();
  await expect(button(page, 'Record waste')).toBeVisible();
  await back(page);
  await expect(row(page, 'Milk')).not.toContainText('Archived');
});

test('an item shows its chart, its prices by supplier and a day’s sales in one row', async ({
  page,
  open,
  shop,
}) => {
  const milk = await shop.addItem({minLevel: 20000});
  const deliveries = [
    [20, 'Dairy', 1200],
    [12, 'Market', 1450],
    [5, 'DAIRY', 1320],
  ];
  for (const [ago, supplier, total] of deliveries) {
    const date = addDays(shop.today(), -ago);
    await shop.deliver([{itemId: milk.id, qty: 10000, total}], {
      date,
      supplier,
    });
  }
  const latte = await addLatte(shop, milk);
  for (let sale = 0; sale < 105; sale++) await shop.sell(latte);
  await open('Stock');
  await row(page, 'Milk').click();
  await expect(figure(page, /from 0 ml to 9 L. Minimum 20 L/)).toBeVisible();
  await checkScreen(page, 'item');
  await expect(row(page, 'Delivery')).toHaveCount(3);
  await expect(row(page, 'Sales')).toContainText(/−21 L.*9 L left/);
  await row(page, 'Sales').click();
  await expect(row(page, 'Sale').first()).toBeVisible();
  await expect(async () => {
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 20000);
    await expect(text(page, '29.8 L left')).toBeVisible({timeout: 300});
  }).toPass({timeout: 30_000});
  await back(page);
  await tab(page, 'Prices').click();
  await expect(figure(page, /^Dairy: €1.32 \/ L$/i)).toBeVisible();
  await expect(figure(page, 'Market: €1.45 / L')).toBeVisible();
  await text(page, 'Up 10%').scrollIntoViewIfNeeded();
  await checkScreen(page, 'item-prices');
  await text(page, 'Up 10%').click();
  await expect(heading(page, /Delivery/)).toBeVisible();
});
