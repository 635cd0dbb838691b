import {addDays, DAY, toIso} from '@coffee/domain';
import {
  button,
  checkScreen,
  dialog,
  expect,
  figure,
  radio,
  tab,
  test,
  text,
  textbox,
} from '../support';
import {goOffline} from '../support/offline';
import {
  addLatte,
  back,
  balanceOf,
  fromStock,
  row,
  stockMilk,
} from '../support/stock';

/** Ten pieces of each, at 1.00. */
async function stockPieces(shop, names) {
  const items = [];
  for (const name of names)
    items.push(await shop.addItem({name, unit: 'pcs', minLevel: 2}));
  await shop.deliver(
    items.map(({id}) => ({itemId: id, qty: 10, total: 1000})),
    {date: addDays(shop.today(), -9)},
  );
  return items;
}

const SUNDRIES = [
  'Aprons',
  'Bags',
  'Cups, large',
  'Cups, small',
  'Filters',
  'Lids',
  'Napkins',
];

test('the Stock tab leads with its items, and with those that need action', async ({
  page,
  open,
  shop,
}) => {
  const [scones] = await stockPieces(shop, ['Scones', ...SUNDRIES]);
  const scone = await shop.addProduct({
    name: 'Scone',
    recipe: [{itemId: scones.id, qtyPerPortion: 1}],
  });
  for (let days = 8; days > 0; days--)
    await shop.sell(scone, 1, {placedAt: toIso(Date.now() - days * DAY)});
  await stockMilk(shop, {name: 'Whole milk', minLevel: 12000});
  await shop.sell(
    await addLatte(
      shop,
      await shop.addItem({name: 'Vanilla syrup', minLevel: 500}),
    ),
  );
  await open('Stock');

  const rows = page.getByRole('button', {name: /Min\. /});
  await expect(rows.nth(0)).toContainText(/Vanilla syrup.*Negative/);
  await expect(rows.nth(1)).toContainText(/Whole milk.*Low.*Min. 12 L.*10 L/);
  await expect(rows.nth(2)).toContainText(/Scones.*2 pcs.*2 days left/);
  await checkScreen(page, 'stock');
  for (const [width, height, least] of [
    [390, 844, 7],
    [320, 568, 3],
  ]) {
    await page.setViewportSize({width, height});
    await expect(async () => {
      const last = await rows.nth(least - 1).boundingBox();
      const bar = await tab(page, 'Stock').boundingBox();
      expect(last.y + last.height).toBeLessThanOrEqual(bar.y);
    }).toPass({timeout: 5000});
  }
});

test('three pastries are thrown away in six taps, and come back with one Undo', async ({
  page,
  open,
  shop,
}) => {
  const names = ['Pain au chocolat', 'Scones', 'Waffles'];
  const pastries = (await stockPieces(shop, [...names, ...SUNDRIES])).slice(
    0,
    3,
  );
  await shop.create('createWaste', {
    reason: 'expired',
    lines: pastries.map(({id}) => ({itemId: id, qty: 2})),
  });
  const balances = () =>
    Promise.all(pastries.map(one => balanceOf(shop, one)()));
  await open('Stock');
  async function sixTaps() {
    for (const target of [
      button(page, 'Waste'),
      ...names.map(name => button(page, `One more ${name}`)),
      radio(page, 'Unsold'),
      button(page, 'Save'),
    ]) {
      await expect(target).toBeInViewport();
      await target.click();
    }
    await expect.poll(balances).toEqual([7, 7, 7]);
  }
  await sixTaps();
  await button(page, 'Undo').click();
  await expect.poll(balances).toEqual([8, 8, 8]);
  await sixTaps();

  await fromStock(page, 'Report');
  await expect(figure(page, 'Expired: €6.00')).toBeVisible();
  await figure(page, 'Unsold: €3.00').click();
  await expect(figure(page, 'Scones (1 pc): €1.00')).toBeVisible();
  await checkScreen(page, 'waste-report');
});

test('last night’s waste takes a product by its recipe, and is not taken off a count again', async ({
  page,
  open,
  shop,
}) => {
  const yesterday = addDays(shop.today(), -1);
  const [scones] = await stockPieces(shop, ['Scones']);
  const milk = await shop.addItem();
  await shop.deliver([{itemId: milk.id, qty: 10000, total: 1200}], {
    date: yesterday,
  });
  await addLatte(shop, milk);
  await shop.count([
    {itemId: scones.id, counted: 8, countedAt: `${yesterday}T18:00:00Z`},
  ]);
  await open('Stock');
  await button(page, 'Waste').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Choose a reason')).toBeVisible();
  await expect(text(page, 'Enter at least one quantity')).toBeVisible();
  await radio(page, 'Last night').click();
  await radio(page, 'Unsold').click();
  await textbox(page, 'Scones wasted').fill('two');
  await button(page, 'Product').click();
  await radio(page, 'Latte').click();
  await button(page, 'One more Latte').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveCount(1);
  await textbox(page, 'Scones wasted').fill('2');
  await expect(figure(page, 'Worth: €2.48')).toBeVisible();
  await checkScreen(page, 'waste-sheet');
  await button(page, 'Save').click();
  await button(page, 'Yes, it was gone').click();
  await expect(row(page, 'Milk')).toContainText('9.6 L');
  expect(await balanceOf(shop, scones)()).toBe(8);
  expect(
    await shop.call('getStockReport', {
      query: {from: yesterday, to: yesterday},
    }),
  ).toMatchObject({wasted: 248, countVariance: 0});
  await row(page, 'Milk').click();
  await expect(row(page, 'Waste: unsold')).toContainText('2 × Latte');
});

test('cold brew gets a recipe, is made in three taps offline, and is undone whole', async ({
  page,
  context,
  open,
  shop,
}) => {
  const beans = await shop.addItem({name: 'Beans', unit: 'g'});
  await shop.deliver([{itemId: beans.id, qty: 5000, total: 14000}]);
  await open('Stock');
  await button(page, 'Add item').click();
  await textbox(page, 'Name').fill('Cold brew');
  await radio(page, 'ml').first().click();
  await textbox(page, 'Shelf life').fill('1.5');
  await button(page, 'Add ingredient').click();
  await radio(page, 'Beans').click();
  await textbox(page, 'Beans').fill('1000');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a whole number of days')).toBeVisible();
  await expect(text(page, 'Enter a quantity')).toBeVisible();
  await textbox(page, 'Shelf life').fill('7');
  await textbox(page, 'Usual yield').fill('7000');
  await checkScreen(page, 'batch-recipe');
  await button(page, 'Save').click();
  await expect(row(page, 'Cold brew')).toBeVisible();

  await goOffline(page);
  await row(page, 'Cold brew').click();
  await button(page, 'Make a batch').click();
  await button(page, 'Save').click();
  await expect(figure(page, 'Average cost: €4.00 / L')).toBeVisible();
  await page.reload();
  await tab(page, 'Stock').click();
  await button(page, 'More').click();
  await checkScreen(page, 'stock-more');
  await row(page, 'Make Cold brew').click();
  await radio(page, 'Double').click();
  await textbox(page, 'Real yield').fill('13000');
  await button(page, 'Save').click();
  await button(dialog(page, 'Did it make 13,000 L?'), 'Change it').click();
  await textbox(page, 'Real yield').fill('13');
  await checkScreen(page, 'batch');
  await button(page, 'Save').click();
  await expect(row(page, 'Cold brew')).toContainText(/Waiting.*20 L/);
  await expect(row(page, 'Beans')).toContainText('2 kg');

  await context.setOffline(false);
  await expect.poll(balanceOf(shop, beans), {timeout: 20_000}).toBe(2000);
  await row(page, 'Cold brew').click();
  await expect(figure(page, 'Average cost: €4.20 / L')).toBeVisible();
  await row(page, 'Batch made').first().click();
  await expect(figure(page, 'Cost: €56.00')).toBeVisible();
  await checkScreen(page, 'batch-detail');
  await button(page, 'Undo batch').click();
  await button(dialog(page, 'Undo this batch?'), 'Undo').click();
  await expect(figure(page, 'Balance: 7 L')).toBeVisible();
  await back(page);
  await expect(row(page, 'Beans')).toContainText('4 kg');
  expect((await shop.call('listStockItems')).items).toMatchObject([
    {balance: 4000},
    {balance: 7000, avgCost: 0.4, shelfLifeDays: 7},
  ]);
});

test('a batch entered after the count that found it is not added twice', async ({
  page,
  shop,
  open,
}) => {
  const beans = await shop.addItem({name: 'Beans', unit: 'g'});
  await shop.deliver([{itemId: beans.id, qty: 5000, total: 14_000}], {
    date: addDays(shop.today(), -1),
  });
  const brew = await shop.addItem({
    name: 'Cold brew',
    batchRecipe: {qty: 7000, lines: [{itemId: beans.id, qty: 1000}]},
  });
  const params = await shop.count([
    {itemId: beans.id, counted: 4000},
    {itemId: brew.id, counted: 7000},
  ]);
  await open('Stock');
  await row(page, 'Cold brew').click();
  await button(page, 'Make a batch').click();
  await button(page, 'Save').click();
  await button(page, 'Yes, it was counted').click();
  await expect
    .poll(() => shop.call('getCount', {params}))
    .toMatchObject({variance: 0});
  expect(await shop.item(brew)).toMatchObject({balance: 7000, value: 2800});
  expect((await shop.item(beans)).balance).toBe(4000);
});
