import {DAY, HOUR} from '@coffee/domain';
import {button, checkScreen, dialog, expect} from '../support';
import {radio, tab, test, text, textbox} from '../support';
import {addLine, CASE, deliveriesOf, expensesOf} from '../support/deliveries';
import {
  draftKept,
  openDelivery,
  openLine,
  pickUnit,
  register,
} from '../support/deliveries';
import {back, row, stockMilk} from '../support/stock';

test.use({serverOptions: {now: '2026-07-12T10:00:00Z'}});

const date = page => page.getByLabel('Date', {exact: true});

/** Milk with 10 L of opening stock at 3.50 a litre. */
async function openMilk(shop) {
  const milk = await shop.addItem();
  await shop.create('createMovement', {
    itemId: milk.id,
    reason: 'opening',
    qty: 10_000,
    unitCost: 0.35,
  });
  return milk;
}

test('mending a quantity keeps the figure that was typed: the price, or the total', async ({
  page,
  shop,
  open,
}) => {
  await shop.addItem({packs: [CASE]});
  await shop.addItem({name: 'Beans', unit: 'g'});
  await open('Stock');
  await register(page);
  await textbox(page, 'Supplier').fill('Dairy');
  await addLine(page, 'Milk', '20');
  await textbox(page, 'Price per case of Milk').fill('15');
  await addLine(page, 'Beans', '4', '50');
  await button(page, 'Save').click();

  await openDelivery(page, 'Dairy');
  await button(page, 'Edit').click();
  await openLine(page, 'Milk');
  await textbox(page, 'Quantity of Milk').fill('2');
  await expect(textbox(page, 'Line total of Milk')).toHaveValue('30.00');
  await openLine(page, 'Beans');
  await textbox(page, 'Quantity of Beans').fill('3');
  await expect(textbox(page, 'Line total of Beans')).toHaveValue('50.00');
  await button(page, 'Save').click();
  await expect.poll(() => expensesOf(shop)).toMatchObject([{amount: 8000}]);
});

test('litres are offered, and a far-off price is asked about, on an edit too', async ({
  page,
  server,
  shop,
  open,
}) => {
  const milk = await openMilk(shop);
  server.clock.advance(DAY);
  await open('Stock');
  await register(page);
  await textbox(page, 'Supplier').fill('Dairy');
  await addLine(page, 'Milk', '6', '21');
  await expect(textbox(page, 'Price per L of Milk')).toHaveValue('3.50');
  await pickUnit(page, 'Milk', 'ml');
  await button(page, 'Save').click();
  const question = dialog(page, 'Is this price right?');
  await expect(question).toContainText(/€3,500.00 \/ L.*average.*€3.50 \/ L/s);
  await checkScreen(page, 'delivery-price-question');
  await button(question, 'Let me check').click();
  await pickUnit(page, 'Milk', 'L');
  await button(page, 'Save').click();
  await expect(row(page, 'Milk')).toContainText('16 L');

  await register(page);
  await radio(page, 'Dairy').click();
  await addLine(page, 'Milk', '2', '7.20');
  server.clock.advance(1000);
  await button(page, 'Save').click();
  await expect(row(page, 'Milk')).toContainText('18');
  await openDelivery(page, 'Dairy');
  await button(page, 'Edit').click();
  await textbox(page, 'Line total of Milk').fill('720');
  await button(page, 'Save').click();
  await expect(question).toContainText(/€360.00 \/ L.*Last time.*€3.50 \/ L/s);
  await button(question, 'Yes, save').click();
  await expect.poll(() => shop.item(milk)).toMatchObject({value: 77_600});
});

test('goods that the opening stock included are an expense only', async ({
  page,
  server,
  shop,
  open,
}) => {
  const milk = await openMilk(shop);
  server.clock.advance(HOUR);
  await open('Stock');
  async function receive(day) {
    await register(page);
    await textbox(page, 'Supplier').fill('Dairy');
    await date(page).fill(day);
    await addLine(page, 'Milk', '6', '21');
    await button(page, 'Save').click();
  }
  const outcome = dialog(page, 'Delivery saved');

  await receive('2026-07-01');
  await expect(outcome).toContainText(/opening stock.*balance stays/);
  await button(page, 'OK').click();
  await receive('2026-07-12');
  await button(page, 'Yes, they were counted').click();
  await button(outcome, 'OK').click();
  expect((await shop.item(milk)).balance).toBe(10_000);
  await receive('2026-07-12');
  await button(page, 'No, they came after').click();
  await expect(row(page, 'Milk')).toContainText('16 L');
  expect(await expensesOf(shop)).toHaveLength(3);
});

test('a draft from the 12th is saved on the 14th, then moved across the count of the 13th and back', async ({
  page,
  server,
  shop,
  open,
}) => {
  const milk = await stockMilk(shop);
  await open('Stock');
  await register(page);
  await textbox(page, 'Supplier').fill('Hill Farm');
  await addLine(page, 'Milk', '12 L', '14.40');
  await draftKept(page);
  await back(page);
  server.clock.advance(DAY);
  await shop.count([{itemId: milk.id, counted: 10_000}]);
  server.clock.advance(DAY);
  await page.reload();
  await tab(page, 'Stock').click();
  await register(page);
  await expect(date(page)).toHaveValue('2026-07-14');
  await button(page, 'Save').click();
  await expect(row(page, 'Milk')).toContainText('22 L');
  expect((await deliveriesOf(shop))[0].date).toBe('2026-07-14');
  expect((await shop.call('listCounts')).items).toMatchObject([{variance: 0}]);

  await openDelivery(page, 'Hill Farm');
  for (const [day, message, balance, onDelete] of [
    ['2026-07-12', 'goes down by 12 L', 10_000, 'stays as counted'],
    ['2026-07-14', 'goes up by 12 L', 22_000, 'taken back out of stock'],
  ] as const) {
    await button(page, 'Edit').click();
    await date(page).fill(day);
    await button(page, 'Save').click();
    await expect(dialog(page, 'Delivery saved')).toContainText(message);
    await button(page, 'OK').click();
    expect((await shop.item(milk)).balance).toBe(balance);
    await button(page, 'Delete').click();
    await expect(dialog(page, 'Delete this delivery?')).toContainText(onDelete);
    await button(page, 'Cancel').click();
  }
});

test('a draft follows a pack and a unit that were mended meanwhile', async ({
  page,
  shop,
  open,
}) => {
  const milk = await shop.addItem({packs: [{...CASE, qty: 12}]});
  const cups = await shop.addItem({name: 'Cups', unit: 'g'});
  await open('Stock');
  await register(page);
  await textbox(page, 'Supplier').fill('Dairy');
  await addLine(page, 'Milk', '2', '28.80');
  await addLine(page, 'Cups', '50', '4.50');
  await back(page);
  const mend = ({id, version}, fields) =>
    shop.call('updateStockItem', {params: {id}, body: {version, ...fields}});
  await mend(milk, {packs: [CASE]});
  await mend(cups, {unit: 'pcs'});
  await expect(row(page, 'Cups')).toContainText('0 pcs');

  await register(page);
  await expect(textbox(page, 'Quantity of Cups')).toHaveValue('');
  await textbox(page, 'Quantity of Cups').fill('50');
  await button(page, 'Save').click();
  await expect(row(page, 'Milk')).toContainText('24 L');
  await expect
    .poll(() => shop.item(cups))
    .toMatchObject({balance: 50, value: 450});
});

test('a free line is no price: the next one is compared with the last that was paid', async ({
  page,
  shop,
  open,
}) => {
  const milk = await shop.addItem();
  for (const total of [1200, 0]) {
    await shop.deliver([{itemId: milk.id, qty: 10_000, total}]);
  }
  await open('Stock');
  await register(page);
  await radio(page, 'Dairy').click();
  await addLine(page, 'Milk', '10 L');
  await expect(textbox(page, 'Price per L of Milk')).toHaveValue('1.20');
  await textbox(page, 'Line total of Milk').fill('0');
  await expect(text(page, 'than last time')).toHaveCount(0);
  await textbox(page, 'Line total of Milk').fill('15');
  await expect(text(page, '25% more than last time')).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, 'Delivery saved')).toBeVisible();

  await row(page, 'Milk').click();
  await tab(page, 'Prices').click();
  await expect(row(page, 'Dairy')).toHaveText([/Up 25%/, /Free/, /€1.20 \/ L/]);
  await expect(text(page, /^Down/)).toHaveCount(0);
});
