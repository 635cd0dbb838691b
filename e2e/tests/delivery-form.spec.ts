import {button, checkScreen, dialog, expect, figure} from '../support';
import {radio, tab, test, text, textbox} from '../support';
import {addLine, CASE, deliveriesOf} from '../support/deliveries';
import {draftKept, expensesOf, register} from '../support/deliveries';

test.use({serverOptions: {now: '2026-07-13T10:00:00Z'}});

async function usualDelivery(shop) {
  const milk = await shop.addItem({packs: [CASE]});
  const beans = await shop.addItem({name: 'Espresso beans', unit: 'g'});
  const delivery = await shop.deliver(
    [
      {itemId: milk.id, qty: 24000, total: 2856, pack: CASE},
      {itemId: beans.id, qty: 3000, total: 5000},
    ],
    {supplier: 'Hill Farm', date: '2026-07-06', otherCharges: 450},
  );
  return {milk, beans, delivery};
}

async function save(page) {
  await button(page, 'Save').click();
  await expect(text(page, 'Delivery saved')).toBeVisible();
}

test('check 3: 10,000 ml at 0.10 raises the balance and books 1,000.00', async ({
  page,
  shop,
  open,
}) => {
  const milk = await shop.addItem();
  await open('Stock');
  await register(page);
  await expect(textbox(page, 'Supplier')).toBeVisible();
  await checkScreen(page, 'delivery-empty');
  await textbox(page, 'Supplier').fill('Dairy');
  await addLine(page, 'Milk', '10,000 ml');
  await textbox(page, 'Price per ml of Milk').fill('0.10');
  await expect(textbox(page, 'Line total of Milk')).toHaveValue('1000.00');
  await save(page);

  await expect(button(page, /Milk.*10 L/)).toBeVisible();
  expect(await shop.item(milk)).toMatchObject({balance: 10000, avgCost: 10});
  await tab(page, 'Finance').click();
  await expect(button(page, /Stock delivery.*€1,000\.00/)).toBeVisible();
});

test('an invoice is typed as it reads, and a dearer price is pointed out', async ({
  page,
  shop,
  open,
}) => {
  const {milk} = await usualDelivery(shop);
  await open('Stock');
  await register(page);
  await textbox(page, 'Supplier').fill('HILL');
  await expect(radio(page, 'Hill Farm')).toBeVisible();
  await textbox(page, 'Supplier').fill('hill farm');
  await addLine(page, 'Milk', '2');
  await expect(textbox(page, 'Price per case of Milk')).toHaveValue('14.28');
  await expect(textbox(page, 'Line total of Milk')).toHaveValue('28.56');

  await textbox(page, 'Line total of Milk').fill('31,40');
  await expect(textbox(page, 'Price per case of Milk')).toHaveValue('15.70');
  await expect(text(page, 'than last time')).toHaveCount(0);
  await textbox(page, 'Line total of Milk').fill('33');
  await expect(
    text(page, '15.5% more than last time: €14.28 / case from Hill Farm'),
  ).toBeVisible();
  await checkScreen(page, 'delivery-line');

  await textbox(page, 'Other charges').fill('-40');
  await button(page, 'Save').click();
  await expect(text(page, /^The discount is more/)).toBeVisible();
  await textbox(page, 'Other charges').fill('-1.50');
  await expect(figure(page, 'Total: €31.50')).toBeVisible();
  await save(page);
  expect((await deliveriesOf(shop))[0]).toMatchObject({
    supplier: 'Hill Farm',
    total: 3150,
    lines: [{itemId: milk.id, qty: 24000, total: 3300, pack: CASE}],
  });
});

test('the usual delivery is repeated in four taps from Stock', async ({
  page,
  shop,
  open,
}) => {
  const {delivery} = await usualDelivery(shop);
  await open('Stock');
  await register(page);
  await radio(page, 'Hill Farm').click();
  await button(page, /Repeat last delivery/).click();
  await save(page);
  const {lines, total} = delivery;
  expect((await deliveriesOf(shop))[0]).toMatchObject({
    date: '2026-07-13',
    total,
    lines: lines.map(({pack: _pack, pricedBy: _by, ...line}) => line),
  });
});

test('a half-typed form survives a reload, and is gone once saved', async ({
  page,
  shop,
  open,
}) => {
  await shop.addItem();
  await open('Stock');
  await register(page);
  await textbox(page, 'Supplier').fill('Dairy');
  await addLine(page, 'Milk', '12');
  await button(page, 'Save').click();
  await expect(text(page, 'Milk: Enter the price or the total')).toBeVisible();

  await draftKept(page);
  await page.reload();
  await tab(page, 'Stock').click();
  await register(page);
  await expect(text(page, 'unfinished delivery')).toBeVisible();
  await expect(textbox(page, 'Supplier')).toHaveValue('Dairy');
  await expect(textbox(page, 'Quantity of Milk')).toHaveValue('12');
  await textbox(page, 'Line total of Milk').fill('14.28');
  await expect(textbox(page, 'Price per L of Milk')).toHaveValue('1.19');
  await save(page);
  await register(page);
  await expect(textbox(page, 'Supplier')).toHaveValue('');
  expect(await deliveriesOf(shop)).toMatchObject([{total: 1428}]);
});

test('a save whose answer never came cannot be discarded, and is not offered again after a reload', async ({
  page,
  shop,
  open,
}) => {
  await shop.addItem();
  await open('Stock');
  await register(page);
  await textbox(page, 'Supplier').fill('Dairy');
  await addLine(page, 'Milk', '1', '1.50');
  await button(page, 'Back').click();
  await register(page);
  await expect(button(page, 'Start again')).toBeVisible();
  await page.route(/deliveries\??$/, async route => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
  });
  await button(page, 'Save').click();
  await expect.poll(() => deliveriesOf(shop)).toHaveLength(1);
  await expect(button(page, 'Start again')).toBeHidden();
  await page.reload();
  await page.unrouteAll({behavior: 'ignoreErrors'});
  await tab(page, 'Stock').click();
  await register(page);
  await expect(textbox(page, 'Supplier')).toHaveValue('');
  expect(await expensesOf(shop)).toHaveLength(1);
});

test('offline, a repeat and a new item are received, and sent once later', async ({
  page,
  context,
  shop,
  open,
}) => {
  const {milk} = await usualDelivery(shop);
  const cached = page.waitForResponse(/\/categories/);
  await open('Stock');
  await cached;
  await context.setOffline(true);
  await register(page);
  await radio(page, 'Hill Farm').click();
  await button(page, /Repeat last delivery/).click();
  await expect(
    button(page, 'Espresso beans · 3 kg × 16.67 · 50.00'),
  ).toBeVisible();
  await button(page, 'Add item').click();
  await button(page, 'New item').click();
  const sheet = dialog(page, 'New item');
  await textbox(sheet, 'Name').fill('Cups');
  await radio(sheet, /pcs|Pieces/).click();
  await button(sheet, 'Add item').click();
  await textbox(page, 'Quantity of Cups').fill('500');
  await textbox(page, 'Price per piece of Cups').fill('0.035');
  await save(page);
  await expect(button(page, /Cups.*500 pcs/)).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(async () => (await expensesOf(shop)).map(one => one.amount))
    .toEqual([8306 + 1750, 8306]);
  expect((await shop.item(milk)).balance).toBe(48000);
});

for (const [answer, balance, variance] of [
  ['Yes, they were counted', 14000, 0],
  ['No, they came after', 26000, 12000],
] as const) {
  test(`Friday’s delivery, entered after Sunday’s surplus: “${answer}”`, async ({
    page,
    server,
    shop,
    open,
  }) => {
    server.clock.set('2026-07-12T16:00:00Z');
    const milk = await shop.addItem({packs: [CASE]});
    await shop.deliver([{itemId: milk.id, qty: 2000, total: 238}], {
      date: '2026-07-01',
    });
    const {id} = await shop.count([{itemId: milk.id, counted: 14000}]);
    server.clock.set('2026-07-13T10:00:00Z');
    await open('Stock');
    await register(page);
    await radio(page, 'Dairy').click();
    await page.getByLabel('Date', {exact: true}).fill('2026-07-10');
    await addLine(page, 'Milk', '1', '14.28');
    await button(page, 'Save').click();
    await expect(text(page, 'found 12 L more Milk')).toBeVisible();
    if (variance === 0) await checkScreen(page, 'delivery-question');
    await button(page, answer).click();
    await expect(
      text(page, variance ? 'Delivery saved' : 'the balance stays as counted'),
    ).toBeVisible();

    expect((await shop.item(milk)).balance).toBe(balance);
    const count = await shop.call('getCount', {params: {id}});
    expect(count.lines[0].difference).toBe(variance);
    expect((await expensesOf(shop))[0]).toMatchObject({
      date: '2026-07-10',
      amount: 1428,
    });
  });
}
