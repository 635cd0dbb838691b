import {
  button,
  checkScreen,
  dialog,
  expect,
  figure,
  heading,
  pick,
  radio,
  tab,
  test,
  text,
} from '../support';

test.use({serverOptions: {now: '2026-03-11T18:00:00Z'}});

/** Drinks sold in February and March, with milk dearer in March, and a cake without a recipe. */
async function trade(shop) {
  const milk = await shop.addItem();
  const beans = await shop.addItem({name: 'Beans', unit: 'g'});
  await shop.deliver(
    [
      {itemId: milk.id, qty: 2000, total: 200},
      {itemId: beans.id, qty: 5000, total: 10000},
    ],
    {date: '2026-02-01'},
  );
  await shop.deliver([{itemId: milk.id, qty: 20000, total: 3000}], {
    date: '2026-03-01',
  });
  const shot = {itemId: beans.id, qtyPerPortion: 18};
  const withMilk = qtyPerPortion => [{itemId: milk.id, qtyPerPortion}, shot];
  const latte = await shop.addProduct({
    recipe: withMilk(200),
    sizes: [
      {label: 'Regular', price: 350},
      {label: 'Large', price: 420, recipe: withMilk(300)},
    ],
  });
  const espresso = await shop.addProduct({
    name: 'Espresso',
    price: 120,
    recipe: [shot],
  });
  const food = await shop.create('createCategory', {name: 'Food'});
  const cake = await shop.addProduct({
    name: 'Lemon and poppy seed cake with a glaze of elderflower',
    categoryId: food.id,
  });
  const {id: optionId, name} = await shop.create('createOption', {
    group: 'Coffee',
    name: 'Extra shot',
    price: 80,
    productIds: [latte.id],
    add: [shot],
  });
  const lattes = (qty, size, price, options?) => ({
    total: qty * price,
    lines: [{productId: latte.id, name: 'Latte', size, qty, price, options}],
  });
  await shop.sell(latte, 10, {placedAt: '2026-02-03T08:00:00Z'});
  await shop.sell(latte, 10, {
    ...lattes(10, 'Regular', 350),
    placedAt: '2026-03-02T07:00:00Z',
    paymentMethod: 'card',
  });
  await shop.sell(latte, 1, {
    ...lattes(1, 'Large', 500, [{optionId, name}]),
    placedAt: '2026-03-07T10:00:00Z',
  });
  await shop.sell(espresso, 20, {placedAt: '2026-03-10T12:00:00Z'});
  await shop.sell(cake, 2, {
    placedAt: '2026-03-11T16:00:00Z',
    paymentMethod: 'cash',
  });
}

test('the product mix shows what earns the money, and when', async ({
  page,
  open,
  shop,
}) => {
  await trade(shop);
  await open('Finance');
  await radio(page, 'Month').click();
  await button(page, /^Product/).click();
  await expect(heading(page, 'Product mix')).toBeVisible();
  const rows = button(page, /sold/);
  await expect(rows).toHaveText([
    /^Latte11 sold.*€40.00.*€7.77.*Margin was 84%€32.23/,
    /^Espresso/,
    /^Lemon.*no cost/,
  ]);
  await expect(
    text(page, 'Milk rose from €1.00 / L to €1.50 / L'),
  ).toBeVisible();
  await expect(text(page, 'Margin €49.03')).toBeVisible();
  await checkScreen(page, 'mix');

  await pick(page, 'Sort by', 'Worst margin %');
  await expect(rows).toHaveText([/^Espresso/, /^Latte/, /^Lemon/]);
  await button(page, /^Latte/).click();
  await expect(dialog(page, 'Latte')).toContainText(
    /Regular10 sold.*Large1 sold.*With Extra shot1 sold/,
  );
  await checkScreen(page, 'mix-product');
  await button(page, 'Edit price or recipe').click();
  await expect(heading(page, 'Edit product')).toBeVisible();
  await button(page, 'Back').click();

  await tab(page, 'Categories').click();
  await expect(rows).toHaveText([/^Coffee31 sold/, /^Food2 sold/]);
  await button(page, /^Food/).click();
  await expect(rows).toHaveText([/^Lemon/]);

  await tab(page, 'Times').click();
  await expect(
    page.getByRole('img', {name: /^08:00 €35.00, 09:00 €0.00/}),
  ).toBeVisible();
  await expect(figure(page, 'Monday: €17.50')).toBeVisible();
  await expect(figure(page, 'Cash, 1 order: €7.00')).toBeVisible();
  await page.emulateMedia({colorScheme: 'dark'});
  await checkScreen(page, 'mix-times');

  await button(page, 'Previous month').click();
  await button(page, 'Previous month').click();
  await expect(text(page, 'No sales in this period')).toBeVisible();
  await checkScreen(page, 'mix-empty');
});
