import {eachDay} from '@coffee/domain';
import {
  button,
  checkScreen,
  dialog,
  expect,
  heading,
  radio,
  tab,
  test,
  text,
  textbox,
} from '../support';
import {CASE, deliveriesOf} from '../support/deliveries';
import {goOffline} from '../support/offline';
import {back, row} from '../support/stock';

// A Tuesday, before opening.
test.use({serverOptions: {now: '2026-07-14T04:00:00Z'}});

/** A bakery that has come every day, and a dairy that comes on Mondays and Thursdays. */
async function tradeForAWeek(shop) {
  const milk = await shop.addItem({minLevel: 6000, packs: [CASE]});
  const butter = await shop.addItem({
    name: 'Butter',
    unit: 'g',
    packs: [{name: 'block', qty: 250}],
  });
  const croissants = await shop.addItem({
    name: 'Croissants',
    unit: 'pcs',
    shelfLifeDays: 1,
  });
  await shop.addItem({
    name: 'Compostable cups, extra large',
    unit: 'pcs',
    minLevel: 50,
  });
  await shop.create('createSupplier', {name: 'Dairy', deliveryDays: [1, 4]});
  await shop.deliver(
    [
      {itemId: butter.id, qty: 1000, total: 1016},
      {itemId: milk.id, qty: 36000, total: 4284, pack: CASE},
    ],
    {date: '2026-07-06', dueDate: '2026-07-13'},
  );
  const breakfast = await shop.addProduct({
    recipe: [
      {itemId: milk.id, qtyPerPortion: 225},
      {itemId: butter.id, qtyPerPortion: 5},
      {itemId: croissants.id, qtyPerPortion: 1},
    ],
  });
  for (const date of eachDay({from: '2026-07-07', to: '2026-07-14'})) {
    await shop.deliver([{itemId: croissants.id, qty: 20, total: 1700}], {
      supplier: 'Bakery',
      date,
    });
    if (date < shop.today())
      await shop.sell(breakfast, 20, {placedAt: `${date}T09:00:00Z`});
  }
  return {milk, butter};
}

const suggested = (page, supplier) =>
  page.getByRole('group', {name: `Suggested: ${supplier}`});
const onOrder = async shop => (await shop.call('listPurchaseOrders')).items;

test('orders are suggested, shared or edited, remembered offline, and received with ticks', async ({
  page,
  open,
  shop,
}) => {
  await page.addInitScript(() => {
    navigator.share = async data => void (window.shared = data.text);
  });
  const {milk} = await tradeForAWeek(shop);
  await open('Stock');
  await button(page, 'Order').click();
  await expect(suggested(page, 'Dairy')).toContainText(
    /until Mon 20 Jul.*Milk4.5 L on hand · runs out tomorrow2 cases.*Butter300 g on hand · runs out Fri 17 Jul2 blocks/,
  );
  await checkScreen(page, 'ordering');
  await button(suggested(page, 'Bakery'), 'Share').dblclick();
  await expect(row(page, 'Bakery')).toContainText('1 item, due tomorrow');
  expect(await page.evaluate(() => window.shared)).toBe(
    'Order for Test Shop, to arrive Wednesday 15 July\n\nCroissants: 20 pcs',
  );
  await expect(suggested(page, 'Bakery')).toBeHidden();

  await goOffline(page);
  await button(suggested(page, 'Dairy'), 'Edit').click();
  await textbox(page, 'Order Milk, case').fill('1..');
  await button(page, 'Save order').click();
  await checkScreen(page, 'order-form');
  await textbox(page, 'Order Milk, case').fill('1');
  await textbox(page, 'Order Butter, block').fill('');
  await button(page, 'Save order').click();
  await expect(row(page, 'Dairy')).toContainText('Short and not on it: Butter');
  await page.reload();
  await tab(page, 'Stock').click();
  await button(page, 'Order').click();
  await expect(row(page, 'Dairy')).toContainText('Waiting');
  await expect(suggested(page, 'Dairy')).toBeHidden();
  await checkScreen(page, 'on-order');
  await row(page, 'Dairy').click();
  await textbox(page, 'Order Butter, block').fill('4');
  await button(page, 'Share and save').click();
  await expect(row(page, 'Dairy')).toContainText('2 items');
  expect(await page.evaluate(() => window.shared)).toContain(
    'Milk: 1 case (12 L)\nButter: 4 blocks (1 kg)',
  );

  await button(page, 'Receive from Dairy').click();
  await page.getByRole('checkbox', {name: 'Milk came'}).click();
  await button(page, /^Save/).click();
  await expect(heading(page, 'Order stock')).toBeVisible();
  await expect(row(page, 'Dairy')).toBeHidden();
  await expect(suggested(page, 'Dairy')).toContainText('Butter');

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await shop.item(milk)).balance, {timeout: 30_000})
    .toBe(16500);
  expect(await onOrder(shop)).toMatchObject([{supplier: 'Bakery'}]);
  await row(page, 'Bakery').click();
  await button(page, 'Cancel order').click();
  await button(dialog(page, 'Cancel this order?'), 'Cancel order').click();
  await expect(suggested(page, 'Bakery')).toBeVisible();

  await button(page, 'Choose a supplier').click();
  await button(page, 'Save order').click();
  await expect(text(page, 'Enter a name')).toBeVisible();
  await radio(page, 'Dairy').click();
  await button(page, 'Add item').click();
  await radio(dialog(page, 'Add item'), /^Butter/).click();
  await button(page, 'Save order').click();
  await expect(row(page, 'Dairy')).toContainText('2 items, due Thu 16 Jul');
});

test('a supplier gets days and a contact, and is renamed and merged', async ({
  page,
  open,
  shop,
}) => {
  const {butter} = await tradeForAWeek(shop);
  await shop.deliver([{itemId: butter.id, qty: 10, total: 10}], {
    supplier: 'Diary',
  });
  await open('Stock');
  await button(page, 'Order').click();
  await button(page, 'Suppliers').click();
  await expect(row(page, 'Bakery')).toContainText('Usually delivers every day');
  await checkScreen(page, 'suppliers');

  await row(page, 'Bakery').click();
  await textbox(page, 'Name').fill('Corner Bakery');
  await page.getByRole('checkbox', {name: 'Sat'}).click();
  await button(page, 'Save').click();
  await expect(row(page, 'Corner Bakery')).toContainText('Delivers Sat');

  await row(page, 'Dairy').click();
  await expect(row(page, 'You owe')).toContainText('€53.00 overdue');
  await textbox(page, 'Contact').fill('Order desk, 555 0100');
  await expect(row(page, 'Call 555 0100')).toBeVisible();
  await button(page, 'Merge with another').click();
  await radio(page, 'Diary').click();
  await checkScreen(page, 'supplier');
  await button(page, 'Save').click();
  await button(dialog(page, 'Merge Dairy and Diary?'), 'Merge').click();
  await expect(heading(page, 'Suppliers')).toBeVisible();
  await expect(row(page, 'Diary')).toBeHidden();
  await back(page);
  await expect(suggested(page, 'Corner Bakery')).toContainText(
    'For Sat 18 Jul',
  );
  await expect(suggested(page, 'Dairy')).toContainText('Butter');
  expect(new Set((await deliveriesOf(shop)).map(one => one.supplier))).toEqual(
    new Set(['Corner Bakery', 'Dairy']),
  );
});
