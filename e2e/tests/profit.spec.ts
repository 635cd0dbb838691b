import {button, checkScreen, dialog, expect, figure} from '../support';
import {heading, radio, tab, test, text, textbox} from '../support';
import {addExpense, goOffline} from '../support/offline';

test.use({serverOptions: {now: '2026-07-15T10:00:00Z'}});

const back = page => button(page, 'Back').click();
const group = (page, name) => page.getByRole('group', {name, exact: true});

async function openProfit(page) {
  await tab(page, 'Finance').click();
  await radio(page, 'Month').click();
  await button(page, /^Profit/).click();
}

/** Ten lattes in July, with waste and rent. June had two by the 15th, and five after it. */
async function trade(shop, tax = {}) {
  const {id: itemId} = await shop.addItem();
  await shop.deliver([{itemId, qty: 1400, total: 140}], {date: '2026-06-01'});
  const latte = await shop.addProduct({
    price: 360,
    recipe: [{itemId, qtyPerPortion: 200}],
  });
  await shop.sell(latte, 2, {placedAt: '2026-06-10T10:00:00Z'});
  await shop.sell(latte, 5, {placedAt: '2026-06-20T10:00:00Z'});
  await shop.deliver([{itemId, qty: 10_000, total: 1000}], {
    date: '2026-07-01',
    otherCharges: 200,
    ...tax,
  });
  await shop.sell(latte, 10, {placedAt: '2026-07-10T10:00:00Z'});
  await shop.create('createMovement', {itemId, qty: -500, reason: 'spilled'});
  await shop.count([{itemId, counted: 7000}]);
  await shop.create('createExpense', {
    type: 'expense',
    amount: 1200,
    category: 'Rent',
    date: '2026-07-01',
    ...tax,
  });
}

test('with a tax rate, Profit stands beside the same part of June, and each line opens', async ({
  page,
  shop,
  open,
}) => {
  await trade(shop, {tax: 200});
  await open();
  await button(page, 'Settings').click();
  await button(page, /^Shop details/).click();
  await textbox(page, /^Tax rate/).fill('200');
  await button(page, 'Save').click();
  await expect(text(page, 'Use a percentage from 0 to 100')).toBeVisible();
  await textbox(page, /^Tax rate/).fill('20');
  await expect(radio(page, 'All sales')).toBeChecked();
  await radio(page, 'All sales').scrollIntoViewIfNeeded();
  await checkScreen(page, 'shop-tax');
  await button(page, 'Save').click();
  await expect(heading(page, 'Shop details')).toBeHidden();
  await back(page);

  await openProfit(page);
  await expect(
    button(page, 'Net sales: €30.00, 100%. 1 – 15 Jun 2026: €6.00, 100%'),
  ).toBeVisible();
  await expect(figure(page, 'Profit: €15.00, 50% of net sales')).toBeVisible();
  await checkScreen(page, 'profit');
  await expect(group(page, 'From Net to profit')).toContainText(
    'Net€10.00Tax you pass on−€6.00Tax you get back+€4.00Stock bought+€10.00Stock used or lost−€3.00Profit€15.00',
  );
  await figure(page, 'Difference to pay: €2.00').scrollIntoViewIfNeeded();
  await checkScreen(page, 'profit-bridge');

  await button(page, /^Net sales:/).click();
  await expect(
    figure(dialog(page, 'Net sales'), 'Revenue: €36.00'),
  ).toBeVisible();
  await button(page, 'Close').click();
  for (const [line, behind] of [
    [
      /^Cost of goods: €3.00, 10%/,
      figure(page, 'Cost of goods: €3.00, 10% of'),
    ],
    [/^Waste: €0.50/, button(page, /^Milk.*€0.50/)],
    [/^Rent: €10.00/, button(page, /^Rent.*€12.00/)],
    [/^Delivery charges: €2.00/, heading(page, 'Deliveries')],
    [/^Profit: €15.00/, heading(page, 'Product mix')],
  ] as const) {
    await button(page, line).click();
    await expect(behind).toBeVisible();
    await back(page);
  }
  await back(page);

  await tab(page, 'Menu').click();
  await button(page, /^Latte/).click();
  await expect(figure(page, 'Margin: €2.80 (93%)')).toBeVisible();
  await textbox(page, /^Tax rate/).fill('0');
  await expect(figure(page, 'Margin: €3.40 (94%)')).toBeVisible();
  await radio(page, 'From a date').click();
  await page.getByLabel('Rate applies from').fill('2026-07-01');
  await textbox(page, 'Name').fill('Caffè latte');
  await checkScreen(page, 'product-tax');
  await button(page, 'Save').click();
  await expect(text(page, 'Product saved')).toBeVisible();
  const query = {from: '2026-06-01', to: '2026-07-31'};
  expect(await shop.call('getProfitReport', {query})).toMatchObject({
    salesTax: 420,
  });
  expect((await shop.call('listProducts')).items).toMatchObject([
    {name: 'Caffè latte', taxRate: 0},
  ]);
});

test('without tax, Profit never mentions it, and names what its figures lack', async ({
  page,
  shop,
  open,
}) => {
  await trade(shop);
  const {id: itemId} = await shop.addItem({name: 'Tea bags', unit: 'pcs'});
  await shop.sell(
    await shop.addProduct({name: 'Tea', recipe: [{itemId, qtyPerPortion: 1}]}),
    4,
  );
  await shop.sell(await shop.addProduct({name: 'Cake', price: 240}), 2);
  await open();
  await openProfit(page);
  await expect(
    figure(page, /^Profit: €37.80.*Costs are missing/),
  ).toBeVisible();
  await expect(text(page, /\btax/i)).toHaveCount(0);

  await button(page, /^Cake\s*2 sold\s*€4.80/).click();
  await expect(button(page, 'Add ingredient')).toBeVisible();
  await expect(text(page, /\btax/i)).toHaveCount(0);
  await back(page);
  await button(page, /^Tea bags.*4 pcs used/).click();
  await expect(heading(page, 'Tea bags')).toBeVisible();
  await back(page);
  await checkScreen(page, 'profit-gaps');
  await back(page);

  await goOffline(page);
  await addExpense(page, '5', 'Repairs');
  await button(page, /^Profit/).click();
  const notice = text(page, 'These figures do not include 1 waiting edit.');
  await expect(notice).toBeVisible();
  await page.context().setOffline(false);
  await expect(button(page, /^Repairs: €5.00/)).toBeVisible({timeout: 30_000});
  await expect(notice).toBeHidden();
});
