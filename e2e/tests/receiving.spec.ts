import {DAY, HOUR} from '@coffee/domain';
import {button, checkScreen, dialog, expect, figure} from '../support';
import {radio, tab, test, text, textbox, toggle} from '../support';
import {addLine, CASE, deliveriesOf, expensesOf} from '../support/deliveries';
import {openDelivery, openLine, register} from '../support/deliveries';
import {goOffline} from '../support/offline';
import {fromStock, row} from '../support/stock';

test.use({serverOptions: {now: '2026-07-13T10:00:00Z'}});

const BLOCK = {name: 'block', qty: 250};

test('an invoice reads a row a line, keeps its supplier’s terms, and is not registered twice unasked', async ({
  page,
  shop,
  open,
}) => {
  const lines = [];
  for (const name of [
    'Butter',
    'Cheddar',
    'Cream cheese',
    'Unsalted cultured farmhouse butter',
    'Feta',
    'Halloumi',
    'Ricotta',
  ]) {
    const item = await shop.addItem({name, unit: 'g', packs: [BLOCK]});
    lines.push({itemId: item.id, qty: 500, total: 508, pack: BLOCK});
  }
  await shop.deliver(lines, {
    date: '2026-07-01',
    dueDate: '2026-07-08',
    invoiceNumber: 'INV-042',
    tax: 356,
  });
  await open('Stock');
  await register(page);
  await radio(page, 'Dairy').click();
  await button(page, /Repeat last delivery/).click();
  await expect(button(page, 'Ricotta · 2 blocks × 2.54 · 5.08')).toBeInViewport(
    {ratio: 1},
  );
  await checkScreen(page, 'delivery-rows');
  await openLine(page, 'Butter');
  await textbox(page, 'Quantity of Butter').fill('4');
  await expect(textbox(page, 'Tax')).toHaveValue('4.07');

  await textbox(page, 'Invoice number').fill('inv 042');
  await expect(
    text(page, 'INV-042 from Dairy is already registered'),
  ).toBeVisible();
  await checkScreen(page, 'delivery-repeat');
  await button(page, 'Save').click();
  await button(
    dialog(page, 'Register this invoice again?'),
    'Let me check',
  ).click();
  await textbox(page, 'Invoice number').fill('INV-043');
  await button(page, 'Save').click();
  await expect
    .poll(() => deliveriesOf(shop))
    .toMatchObject([{dueDate: '2026-07-20', total: 4471}, {}]);

  await fromStock(page, 'Deliveries');
  await tab(page, 'Owed').click();
  await expect(figure(page, 'Owed: €83.83')).toBeVisible();
  await checkScreen(page, 'deliveries-owed');
  await button(page, /^Mark paid/)
    .first()
    .dblclick();
  await expect(figure(page, 'Owed: €44.71')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(figure(page, 'Overdue: €39.12')).toBeVisible();
  await button(page, /^Mark all 2 paid/).click();
  await expect(text(page, '2 invoices marked paid')).toBeVisible();
  await expect(text(page, 'Nothing is owed')).toBeVisible();
  expect(await expensesOf(shop)).toMatchObject([
    {date: '2026-07-13'},
    {date: '2026-07-01'},
  ]);
});

test('a locked delivery is mended by returns, and what a count missed does not leave twice', async ({
  page,
  server,
  shop,
  open,
}) => {
  const milk = await shop.addItem({packs: [CASE]});
  await shop.deliver(
    [{itemId: milk.id, qty: 60_000, total: 7000, pack: CASE}],
    {tax: 700},
  );
  server.clock.advance(DAY);
  await shop.count([{itemId: milk.id, counted: 36_000}]);
  server.clock.advance(DAY);
  await open('Stock');
  await openDelivery(page, 'Dairy');
  await expect(text(page, 'record a return or credit note')).toBeVisible();
  const saved = dialog(page, 'Credit of €15.40 saved');

  await button(page, 'Return or credit').click();
  await radio(page, 'Never came').click();
  await textbox(page, 'Quantity of Milk').fill('6');
  await button(page, 'Save').click();
  await expect(text(page, 'more than is left of the delivery')).toBeVisible();
  await textbox(page, 'Quantity of Milk').fill('1');
  await checkScreen(page, 'return-form');
  await button(page, 'Save').click();
  await expect(saved).toContainText('stays as counted');
  await button(saved, 'OK').click();

  await button(page, 'Return or credit').click();
  await textbox(page, 'Quantity of Milk').fill('1');
  await button(page, 'Save').click();
  await button(page, 'No, they were left out').click();
  await button(saved, 'OK').click();
  expect((await shop.call('listCounts')).items).toMatchObject([{variance: 0}]);

  await button(page, 'Return or credit').click();
  await radio(page, 'Wrong price').click();
  await textbox(page, 'Credit for Milk').fill('6');
  await button(page, 'Save').click();
  await expect(figure(page, 'After credits: €39.60')).toBeVisible();
  expect(await shop.item(milk)).toMatchObject({balance: 36_000, value: 3600});
  await checkScreen(page, 'delivery-returns');
  await button(page, /^Undo: Wrong price/).click();
  await button(page, 'Undo credit').click();
  await expect.poll(() => shop.item(milk)).toMatchObject({value: 4200});

  await button(page, /^Invoice/).click();
  const invoice = dialog(page, 'Invoice');
  await textbox(invoice, 'Invoice number').fill('A7');
  await toggle(invoice, 'Pay later').click();
  await button(invoice, 'Save').click();
  await expect(button(page, /^Invoice A7.*€46\.20 to pay/)).toBeVisible();
});

test('offline, a return and a payment show through a reload, and are sent once', async ({
  page,
  context,
  shop,
  open,
}) => {
  const cups = await shop.addItem({name: 'Cups', unit: 'pcs'});
  const lids = await shop.addItem({name: 'Lids', unit: 'pcs'});
  await shop.deliver(
    [cups, lids].map(({id}) => ({itemId: id, qty: 500, total: 2000})),
    {dueDate: '2026-07-27'},
  );
  await open('Stock');
  await goOffline(page);
  await openDelivery(page, 'Dairy');
  await button(page, 'Return or credit').click();
  await openLine(page, 'Cups');
  await textbox(page, 'Quantity of Cups').fill('100');
  await button(page, 'Save').click();
  await expect(text(page, '€36.00 to pay')).toBeVisible();
  await checkScreen(page, 'delivery-owed');
  await button(page, 'Delete').click();
  await button(dialog(page, 'It has a return'), 'OK').click();
  await button(page, 'Mark paid').click();
  await expect(text(page, '1 invoice marked paid')).toBeVisible();

  await page.reload();
  await tab(page, 'Stock').click();
  await expect(row(page, 'Cups')).toContainText('400 pcs');
  await tab(page, 'Finance').click();
  await expect(figure(page, /^Expenses: €36\.00/)).toBeVisible();
  await context.setOffline(false);
  await expect
    .poll(() => deliveriesOf(shop))
    .toMatchObject([{paidDate: '2026-07-13', returns: [{total: 400}]}]);
  expect((await shop.item(cups)).balance).toBe(400);
});

test('a delivery on a count’s day is asked about once, and the answer can be changed', async ({
  page,
  server,
  shop,
  open,
}) => {
  const milk = await shop.addItem();
  await shop.count([{itemId: milk.id, counted: 20_000}]);
  server.clock.advance(HOUR);
  await open('Stock');
  await register(page);
  await textbox(page, 'Supplier').fill('Dairy');
  await addLine(page, 'Milk', '6');
  await textbox(page, 'Price per L of Milk').fill('1.20');
  await button(page, 'Save').click();
  await button(page, 'No, they came after').click();

  await openDelivery(page, 'Dairy');
  await button(page, 'Edit').click();
  await textbox(page, 'Quantity of Milk').fill('7');
  await button(page, 'Save').click();
  await expect.poll(() => shop.item(milk)).toMatchObject({balance: 27_000});

  await button(page, 'Edit').click();
  await button(page, 'Change').click();
  await button(page, 'Yes, they were counted').click();
  await button(page, 'Save').click();
  await expect.poll(() => shop.item(milk)).toMatchObject({balance: 20_000});
});
