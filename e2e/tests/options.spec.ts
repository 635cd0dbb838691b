import {button, checkScreen, dialog, expect, figure, pick} from '../support';
import {radio, tab, test, text, textbox, toggle} from '../support';
import {goOffline} from '../support/offline';

const ticked = (page, name) => page.getByRole('checkbox', {name, exact: true});

async function stockUp(shop, latteMilk = 200) {
  const milk = await shop.addItem({name: 'Whole milk'});
  const oat = await shop.addItem({name: 'Oat drink'});
  await shop.addItem({name: 'Beans', unit: 'g'});
  await shop.deliver([
    {itemId: milk.id, qty: 30_000, total: 3600},
    {itemId: oat.id, qty: 1000, total: 190},
  ]);
  const uses = qtyPerPortion => [{itemId: milk.id, qtyPerPortion}];
  const latte = await shop.addProduct({
    recipe: uses(latteMilk),
    sizes: [
      {label: 'Regular', price: 350},
      {label: 'Large', price: 420, recipe: uses(300)},
    ],
  });
  await shop.addProduct({
    name: 'Iced salted caramel cold brew with vanilla and tonic',
  });
  const balance = async item => (await shop.item(item)).balance;
  return {milk, oat, latte, balance};
}

test('an option is added and sold out offline, then edited on two devices', async ({
  page,
  context,
  shop,
  open,
}) => {
  const {latte} = await stockUp(shop);
  await open('Menu');
  await tab(page, 'Options').click();
  await checkScreen(page, 'options-empty');
  await goOffline(page);
  await button(page, 'Add option').click();
  await textbox(page, 'Name').fill('Oat milk');
  await radio(page, 'Milk').click();
  await textbox(page, 'Extra price').fill('0.50');
  await button(page, 'Replace an ingredient').click();
  await radio(page, 'Whole milk').click();
  await expect(ticked(page, 'Latte')).toBeChecked();
  await button(page, 'Save').click();
  await expect(text(page, 'Choose one')).toBeVisible();
  await button(page, /^Instead of Whole milk/).click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([
    'Oat drink',
  ]);
  await radio(page, 'Oat drink').click();
  await expect(text(page, 'Costs €0.14–€0.21')).toBeVisible();
  await ticked(page, /^Iced/).click();
  await expect(text(page, /changes no ingredient of Iced/)).toBeVisible();
  await checkScreen(page, 'option');
  await ticked(page, /^Iced/).click();
  await button(page, 'Save').click();
  await toggle(page, 'Oat milk available').click();
  await expect(
    button(page, /^Oat milk.*\+€0\.50 · Costs €0\.14–€0\.21.*Sold out/),
  ).toBeVisible();
  await checkScreen(page, 'options');

  await context.setOffline(false);
  await expect
    .poll(async () => (await shop.call('getServiceMenu')).options, {
      timeout: 30_000,
    })
    .toMatchObject([
      {group: 'Milk', price: 50, available: false, productIds: [latte.id]},
    ]);

  await button(page, /^Oat milk/).click();
  await textbox(page, 'Extra price').fill('0.60');
  const [oat] = (await shop.call('listOptions')).items;
  await shop.call('updateOption', {
    params: oat,
    body: {version: oat.version, price: 40, available: true},
  });
  await button(page, 'Save').click();
  await expect(figure(page, /^Extra price differs/)).toBeVisible();
  await button(page, 'Keep mine').click();
  await expect
    .poll(() => shop.call('getOption', {params: oat}))
    .toMatchObject({price: 60, available: true});
});

test('a mistyped recipe is mended for past sales, on saving or later', async ({
  page,
  shop,
  open,
}) => {
  const {milk, latte, balance} = await stockUp(shop, 2000);
  for (let sale = 0; sale < 10; sale++) await shop.sell(latte);
  const quantity = textbox(
    page.getByRole('group', {name: 'Recipe'}),
    'Whole milk',
  );
  const question = dialog(page, 'When does the change apply?');
  await open('Menu');
  await button(page, /^Latte/).click();
  await quantity.fill('220');
  await button(page, 'Save').dblclick({delay: 60});
  await button(question, 'Close').click();
  await expect(quantity).toHaveValue('220');
  await checkScreen(page, 'product-recipe');
  await button(page, 'Save').click();
  await radio(question, 'From a past date').click();
  await expect(text(question, /redoes what 10 sales took/)).toBeVisible();
  await checkScreen(page, 'past-sales');
  await button(question, 'Save and redo sales').click();
  await expect.poll(() => balance(milk)).toBe(27_800);

  await button(page, /^Latte/).click();
  await quantity.fill('200');
  await button(page, 'Save').click();
  await button(question, 'Save').click();
  await button(page, /^Latte/).click();
  expect(await balance(milk)).toBe(27_800);
  await button(page, 'Apply ingredients to past sales').click();
  await button(page, 'Save and redo sales').click();
  await expect.poll(() => balance(milk)).toBe(28_000);
});

test('a copy keeps its recipes and options, and its sizes can follow its price', async ({
  page,
  shop,
  open,
}) => {
  const {latte} = await stockUp(shop);
  await shop.create('createOption', {
    group: 'Extras',
    name: 'Extra hot',
    price: 0,
    productIds: [latte.id],
  });
  await open('Menu');
  await button(page, /^Latte.*€3\.50–€4\.20/).click();
  await button(page, 'Duplicate product').scrollIntoViewIfNeeded();
  await checkScreen(page, 'product-end');
  await button(page, 'Duplicate product').click();
  await expect(textbox(page, 'Name')).toHaveValue('Latte copy');
  await textbox(page, 'Name').fill('Mocha');
  await textbox(page, 'Price').fill('3.80');
  await expect(
    text(page, /still pay by size: Regular €3.50, Large €4.20/),
  ).toBeVisible();
  await checkScreen(page, 'product-price');
  await button(page, 'Raise each size by €0.30').click();
  await button(page, /^Category:/).click();
  await button(page, 'New category').click();
  await textbox(page, 'Category name').fill('coffee');
  await button(dialog(page, 'New category'), 'Save').click();
  await expect(text(page, /already a category with this name/)).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Mocha.*€3\.80–€4\.50/)).toBeVisible();

  const {items} = await shop.call('listProducts');
  const mocha = items.find(one => one.name === 'Mocha');
  expect(items).toContainEqual(latte);
  expect(mocha).toMatchObject({
    recipe: latte.recipe,
    sizes: [{price: 380}, {price: 450, recipe: latte.sizes[1].recipe}],
  });
  expect((await shop.call('listOptions')).items).toMatchObject([
    {productIds: [latte.id, mocha.id]},
  ]);
});

test('warnings lead to matching a size and to a first recipe, and a match can be changed', async ({
  page,
  shop,
  open,
}) => {
  const {milk, latte, balance} = await stockUp(shop);
  const tea = await shop.addProduct({name: 'Tea'});
  const lastWeek = new Date(Date.now() - 7 * 86_400_000).toISOString();
  await shop.sell(tea, 1, {placedAt: lastWeek});
  await shop.sell(latte, 1, {
    lines: [
      {productId: latte.id, name: 'Latte', size: 'L', qty: 1, price: 350},
    ],
  });
  await open('Menu');
  await button(page, 'Settings').click();
  await button(page, /Pre-order service/).click();
  await button(page, /has no size “L”/).click();
  await button(page, 'Match the size').click();
  await pick(page, 'It means', 'Regular');
  await checkScreen(page, 'match');
  await button(page, 'Match and redo sales').click();
  await button(page, /^Matched names/).click();
  await checkScreen(page, 'matches');
  await button(page, /^“L” for Latte/).click();
  await pick(page, 'It means', 'Large');
  await button(page, 'Match and redo sales').click();
  await expect(text(page, 'Matched, and 1 sale redone')).toBeVisible();
  expect(await balance(milk)).toBe(29_700);

  await button(page, 'Back').click();
  await button(page, /Tea has no recipe/).click();
  await button(page, 'Add the recipe').click();
  await button(page, 'Add ingredient').click();
  await radio(page, 'Whole milk').click();
  await textbox(page, 'Whole milk').fill('30');
  await button(page, 'Save').click();
  await expect(text(page, /redoes what 1 sale took/)).toBeVisible();
  // The reply is lost.
  await page.route(
    new RegExp(`products/${tea.id}\\??$`),
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await button(page, 'Save and redo sales').click();
  await expect(button(page, /^Matched names/)).toBeVisible();
  await expect(button(page, /has no (size|recipe)/)).toHaveCount(0);
  expect(await balance(milk)).toBe(29_670);
});
