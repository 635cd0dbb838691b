import {button, checkScreen, dialog, expect, figure, pick} from '../support';
import {radio, tab, test, text, textbox} from '../support';
import {finish, line} from '../support/counts';
import {addLine, pickUnit, register} from '../support/deliveries';
import {openSignedIn} from '../support/fixtures';
import {back, row, stockMilk} from '../support/stock';

const US = {currency: 'USD', measures: 'us'};

/** Types a number into a field, and chooses its measure. */
async function enter(page, label: string, amount: string, measure: string) {
  const field = textbox(page, label);
  await field.fill(amount);
  await button(field.locator('..'), /^In /).click();
  await radio(dialog(page, 'Measured in'), measure).click();
}

async function expectEntry(
  page,
  label: string,
  amount: string,
  measure: string,
) {
  const field = textbox(page, label);
  await expect(field).toHaveValue(amount);
  await expect(button(field.locator('..'), `In ${measure}`)).toBeVisible();
}

test('quantities read as people say them, and a tap gives the exact figure', async ({
  page,
  open,
  shop,
}) => {
  await stockMilk(shop, {qty: 89_550});
  await stockMilk(shop, {name: 'Cream', qty: 9296, minLevel: 9300});
  await stockMilk(shop, {
    name: 'Oat',
    qty: 64_000,
    minLevel: 24_000,
    packs: [{name: 'case', qty: 12_000}],
  });
  await open('Stock');
  await expect(row(page, 'Oat')).toContainText('5 cases + 4 L');
  await expect(row(page, 'Cream')).toContainText('9.296 L');
  await row(page, 'Milk').click();
  await expect(text(page, 'Balance by day, L')).toBeVisible();
  await figure(page, 'Balance: 89.6 L').click();
  await expect(figure(page, 'Balance: 89,550 ml')).toBeVisible();

  await back(page);
  await button(page, 'Settings').click();
  await button(page, /^Shop details/).click();
  await pick(page, 'Measures', 'US');
  await button(page, 'Save').click();
  await expect(button(page, /^Shop details/)).toBeVisible();
  await back(page);
  await expect(row(page, 'Milk')).toContainText('23.7 gal');
});

test('a US shop’s quantities read back as they were typed, and add up in a count', async ({
  page,
  server,
  owner,
}) => {
  const shop = await owner.addShop(US);
  const latte = await shop.addProduct();
  await openSignedIn(page, server, owner);
  await tab(page, 'Stock').click();
  await button(page, 'Add item').click();
  await textbox(page, 'Name').fill('Milk');
  await radio(page, 'gal, fl oz').click();
  await textbox(page, 'Minimum level').fill('0.5');
  await button(page, 'Add pack').click();
  await textbox(page, 'Pack 1 name').fill('carton');
  await enter(page, 'Pack 1 size', '32', 'fl oz');
  await textbox(page, 'Opening quantity').fill('3');
  await textbox(page, 'Cost per gal').fill('4.29');
  await checkScreen(page, 'us-item-form');
  await button(page, 'Save').click();
  await expect(figure(page, 'Stock value: $12.87')).toBeVisible();

  await tab(page, 'Menu').click();
  await row(page, 'Latte').click();
  await button(page, 'Add ingredient').click();
  await radio(page, 'Milk').click();
  await textbox(page, 'Milk').fill('16');
  await expect(figure(page, 'Portion cost: $0.54')).toBeVisible();
  await button(page, 'Save').click();
  await radio(page, 'From now on').click();
  await button(page.getByRole('dialog'), /^Save/).click();
  await row(page, 'Latte').click();
  await expectEntry(page, 'Milk', '16', 'fl oz');
  const menu = await shop.call('listProducts');
  expect(menu.items[0].recipe).toMatchObject([{qtyPerPortion: 473.176}]);
  await button(page, 'Save').click();

  await shop.sell(latte);
  const stock = await shop.call('listStockItems');
  await tab(page, 'Stock').click();
  await row(page, 'Milk').click();
  await expect(figure(page, 'Balance: 11 cartons + 16 fl oz')).toBeVisible();
  await expect(figure(page, 'Average cost: $4.29 / gal')).toBeVisible();
  await expect(text(page, 'Balance by day, gal')).toBeVisible();
  await checkScreen(page, 'us-item');
  await button(page, /^Edit/).click();
  await expectEntry(page, 'Minimum level', '0.5', 'gal');
  await expectEntry(page, 'Pack 1 size', '32', 'fl oz');
  await button(page, 'Save').click();
  await expect(text(page, 'Milk saved')).toBeVisible();
  expect(await shop.call('listStockItems')).toEqual(stock);
  expect(await shop.call('listProducts')).toEqual(menu);

  await back(page);
  await register(page);
  await textbox(page, 'Supplier').fill('Dairy');
  await addLine(page, 'Milk', '48', '2.00');
  await pickUnit(page, 'Milk', 'fl oz');
  await button(page, /^Save/).click();
  await button(page, 'No, they came after').click();
  await expect(row(page, 'Milk')).toContainText('3.25 gal');
  await button(page, 'Start inventory').click();
  await textbox(page, 'Milk, gal').fill('3.25');
  await expect(line(page, 'Milk')).toContainText(/match/i);
  await finish(page);
  await expect(figure(page, 'Variance: $0.00')).toBeVisible();
});

test('an import asks once what “oz” is', async ({page, server, owner}) => {
  await owner.addShop(US);
  await openSignedIn(page, server, owner);
  await tab(page, 'Stock').click();
  await button(page, /Import from a spreadsheet/)
    .first()
    .click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose file').click();
  await (await chooser).setFiles('../server/test/spreadsheets/us-stock.csv');
  await expect(text(page, 'Is “oz” a weight or a volume?')).toBeVisible();
  await checkScreen(page, 'import-ounces');
  await button(page, /^Volume for liquids/).click();
  await expect(figure(page, /^Stock value: \$519.05/)).toBeVisible();
  await button(page, 'Import 8 items').click();
  await expect(row(page, 'Whole milk')).toContainText('6.5 gal');
  await expect(row(page, 'Oat milk')).toContainText('2 cases');
});
