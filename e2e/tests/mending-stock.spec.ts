import {button, checkScreen, dialog, expect, figure} from '../support';
import {radio, tab, test, text, textbox} from '../support';
import {goOffline} from '../support/offline';
import {addLatte, balanceOf, row} from '../support/stock';

/** 10 kg of beans at 20.00 typed for 1 kg, and 200 g sold since. */
async function mistypedOpening(shop) {
  const beans = await shop.addItem({name: 'Beans', unit: 'g'});
  await shop.create('createMovement', {
    itemId: beans.id,
    reason: 'opening',
    qty: 10_000,
    unitCost: 2,
  });
  await shop.sell(await addLatte(shop, beans));
  return beans;
}

test('a new item’s cost follows the measure, and is kept without any stock', async ({
  page,
  open,
  shop,
}) => {
  await open('Stock');
  await button(page, 'Add item').click();
  await textbox(page, 'Name').fill('Milk');
  await radio(page, 'ml').first().click();
  await button(page, 'Add pack').click();
  await textbox(page, 'Pack 1 name').fill('case');
  await textbox(page, 'Pack 1 size').fill('12000');
  await textbox(page, 'Opening quantity').fill('3');
  await radio(page, 'case').click();
  await textbox(page, 'Cost per case').fill('14.40');
  await button(page, 'Save').click();
  await expect(figure(page, 'Stock value: €43.20')).toBeVisible();

  await button(page, 'Add item').click();
  await textbox(page, 'Name').fill('Tea');
  await textbox(page, 'Opening quantity').fill('0.0');
  await textbox(page, 'Cost per kg').fill('35');
  await button(page, 'Save').click();
  await row(page, 'Tea').click();
  await expect(figure(page, 'Average cost: €35.00 / kg')).toBeVisible();
  expect((await shop.call('listStockItems')).items).toMatchObject([
    {balance: 36_000, avgCost: 0.12},
    {balance: 0, avgCost: 3.5},
  ]);
  await button(page, 'Add opening stock').click();
  await expect(textbox(page, 'Cost per kg')).toHaveValue('35.00');
});

test('opening stock is corrected offline, and the sale since still counts', async ({
  page,
  open,
  shop,
}) => {
  const beans = await mistypedOpening(shop);
  await open('Stock');
  await goOffline(page);
  await row(page, 'Beans').click();
  await tab(page, 'Details').click();
  await button(page, 'Correct opening stock').click();
  await expect(textbox(page, 'Opening quantity')).toHaveValue('10');
  await textbox(page, 'Opening quantity').fill('1');
  await checkScreen(page, 'opening-correction');
  await button(page, 'Save').click();
  await expect(figure(page, 'Balance: 800 g')).toContainText('Waiting');
  await button(page, /1 edit waiting/).click();
  await expect(text(page, 'Beans, 1 kg')).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(() => shop.item(beans))
    .toMatchObject({balance: 800, value: 1600});
});

for (const [answer, balance] of [
  ['Correct the earlier figure', 800],
  ['It is on the shelf now', 1000],
] as const) {
  test(`opening stock is undone and entered again after a sale: “${answer}”`, async ({
    page,
    open,
    shop,
  }) => {
    const beans = await mistypedOpening(shop);
    await open('Stock');
    await row(page, 'Beans').click();
    await row(page, 'Opening stock').click();
    await button(dialog(page, 'Opening stock'), 'Undo').click();
    await button(page, 'Add opening stock').click();
    await textbox(page, 'Opening quantity').fill('1000');
    await textbox(page, 'Cost per kg').fill('20');
    await button(page, 'Save').click();
    await button(page, answer).click();
    await expect.poll(balanceOf(shop, beans)).toBe(balance);
  });
}
