import {button, checkScreen, dialog, expect, figure} from '../support';
import {tab, test, text, textbox} from '../support';
import {CASE, deliveriesOf, expensesOf} from '../support/deliveries';
import {openDelivery, pickUnit} from '../support/deliveries';
import {fromStock} from '../support/stock';

const HOUR = 3_600_000;
const KG = {name: 'kg', qty: 1000};

test.use({serverOptions: {now: '2026-07-13T10:00:00Z'}});

test('check 4: a delivery that is 25 hours old cannot be edited, and says why', async ({
  page,
  server,
  shop,
  open,
}) => {
  const milk = await shop.addItem();
  await shop.deliver([{itemId: milk.id, qty: 1000, total: 119}]);
  server.clock.advance(25 * HOUR);
  await open('Stock');
  await openDelivery(page, 'Dairy');
  await expect(button(page, 'Edit')).toBeDisabled();
  await expect(button(page, 'Delete')).toBeDisabled();
  await expect(text(page, 'only for 24 hours')).toBeVisible();
  await checkScreen(page, 'delivery-closed');
});

test('500 kg for 10.00 is corrected to 500 g, and then deleted', async ({
  page,
  server,
  shop,
  open,
}) => {
  const tea = await shop.addItem({name: 'Tea', unit: 'g'});
  await shop.deliver([{itemId: tea.id, qty: 500_000, total: 1000, pack: KG}]);
  server.clock.advance(23 * HOUR);
  await open('Stock');
  await openDelivery(page, 'Dairy');
  await button(page, 'Edit').click();
  await pickUnit(page, 'Tea', 'g');
  await button(page, 'Save').click();
  await button(page, 'Yes, save').click();
  await expect(button(page, /Tea.*500 g.*€10\.00/)).toBeVisible();
  expect(await shop.item(tea)).toMatchObject({balance: 500, avgCost: 2});

  await button(page, 'Delete').click();
  await button(page, 'Delete delivery').click();
  await expect(text(page, 'No deliveries yet')).toBeVisible();
  await checkScreen(page, 'deliveries-empty');
  expect(await expensesOf(shop)).toEqual([]);
  expect((await shop.item(tea)).balance).toBe(0);
});

test('a changed expense is shown, and replaced only after asking', async ({
  page,
  shop,
  open,
}) => {
  const milk = await shop.addItem({packs: [CASE]});
  const {id} = await shop.deliver([
    {itemId: milk.id, qty: 12000, total: 1428, pack: CASE},
  ]);
  await shop.call('updateExpense', {
    params: {id},
    body: {version: 1, amount: 1000},
  });
  await open('Stock');
  await openDelivery(page, 'Dairy');
  await expect(text(page, 'Its expense was changed to €10.00')).toBeVisible();
  await checkScreen(page, 'delivery-detail');
  await button(page, 'Edit').click();
  await textbox(page, 'Line total of Milk').fill('15');
  await button(page, 'Save').click();
  await button(dialog(page, 'Replace the expense?'), 'Cancel').click();
  expect(await deliveriesOf(shop)).toMatchObject([{total: 1428}]);
  await button(page, 'Save').click();
  await button(page, 'Replace expense').click();
  await expect(text(page, 'Delivery saved')).toBeVisible();
  expect(await expensesOf(shop)).toMatchObject([{amount: 1500}]);
});

test('deleting a delivery from before a count says that the count stands', async ({
  page,
  server,
  shop,
  open,
}) => {
  const milk = await shop.addItem();
  await shop.deliver([{itemId: milk.id, qty: 1000, total: 119}]);
  server.clock.advance(HOUR);
  await shop.count([{itemId: milk.id, counted: 900}]);
  await open('Stock');
  await openDelivery(page, 'Dairy');
  await button(page, 'Delete').click();
  await button(page, 'Delete delivery').click();
  await expect(dialog(page, 'Delivery deleted')).toContainText(
    'stays as counted',
  );
  expect((await shop.item(milk)).balance).toBe(900);
});

test('the breakdown adds up by supplier and item, and opens a supplier’s deliveries', async ({
  page,
  shop,
  open,
}) => {
  const milk = await shop.addItem();
  const beans = await shop.addItem({
    name: 'Ethiopia Yirgacheffe washed single-origin espresso beans',
    unit: 'g',
  });
  const deliver = (supplier, date, item, total, otherCharges = 0) =>
    shop.deliver([{itemId: item.id, qty: 12000, total}], {
      supplier,
      date,
      otherCharges,
    });
  await deliver('Dairy', '2026-06-30', milk, 1400);
  await deliver('DAIRY', '2026-07-02', milk, 1428);
  await deliver('Dairy', '2026-07-13', milk, 1500, 200);
  await deliver(
    'Northern Lights Speciality Coffee Roasters',
    '2026-07-08',
    beans,
    21000,
  );
  await open('Stock');
  await fromStock(page, 'Deliveries');
  await expect(button(page, /^Northern Lights/)).toBeVisible();
  await checkScreen(page, 'deliveries-list');
  await tab(page, 'Breakdown').click();
  await expect(figure(page, 'Spent: €241.28')).toBeVisible();
  await expect(button(page, 'Milk · 24 L: €29.28')).toBeVisible();
  await checkScreen(page, 'deliveries-breakdown');
  await button(page, /^Dairy \(2\): €31\.28/i).click();
  await expect(button(page, /^Dairy/i)).toHaveCount(2);
  await button(page, 'Show all').click();
  await expect(button(page, /^Dairy/i)).toHaveCount(3);
});
