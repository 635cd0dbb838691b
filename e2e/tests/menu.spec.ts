import {button, checkScreen, dialog, expect, figure} from '../support';
import {radio, tab, test, text, textbox, toggle} from '../support';

const feed = shop => shop.call('getServiceMenu');
const order = async shop => (await feed(shop)).categories.map(one => one.name);
const group = (page, name) => page.getByRole('group', {name, exact: true});

test('check 8: a product switched off is unavailable in the service’s feed', async ({
  page,
  shop,
  open,
}) => {
  await shop.addProduct();
  await shop.addProduct({
    name: 'Iced salted caramel oat flat white with vanilla',
    price: 520,
  });
  await shop.create('createCategory', {name: 'Pastries'});
  const latte = async () =>
    (await feed(shop)).products.find(one => one.name === 'Latte');
  await open('Menu');
  await toggle(page, 'Latte available').click();
  await expect.poll(latte).toMatchObject({available: false});
  await expect(button(page, /^Latte.*Hidden/)).toBeVisible();
  await checkScreen(page, 'menu');
  await toggle(page, 'Latte available').click();
  await expect.poll(latte).toMatchObject({available: true});
});

test('check 9: a category that holds products cannot be deleted', async ({
  page,
  shop,
  open,
}) => {
  await shop.addProduct();
  await open('Menu');
  await tab(page, 'Categories').click();
  await button(page, /^Coffee/).click();
  await button(page, 'Delete').click();
  await expect(dialog(page, 'Coffee cannot be deleted')).toContainText(
    'It still holds 1 product',
  );
  expect(await order(shop)).toEqual(['Coffee']);
});

test('a category is added, renamed, moved without dragging and deleted', async ({
  page,
  shop,
  open,
}) => {
  await shop.addProduct();
  await open('Menu');
  await tab(page, 'Categories').click();
  await button(page, 'Add category').click();
  await textbox(page, 'Category name').fill('Tae');
  await button(page, 'Save').click();
  await button(page, /^Tae/).click();
  await button(page, 'Rename').click();
  await textbox(page, 'Category name').fill('Tea');
  await button(page, 'Save').click();
  await button(page, /^Tea/).click();
  await button(page, 'Move up').click();
  await expect.poll(() => order(shop)).toEqual(['Tea', 'Coffee']);
  await checkScreen(page, 'menu-categories');
  await button(page, /^Tea/).click();
  await button(page, 'Delete').click();
  await button(dialog(page, 'Delete Tea?'), 'Delete').click();
  await expect.poll(() => order(shop)).toEqual(['Coffee']);
});

for (const pointer of ['mouse', 'finger']) {
  test.describe(pointer, () => {
    test.use({hasTouch: pointer === 'finger'});
    test('categories are reordered by drag', async ({
      page,
      context,
      shop,
      open,
    }) => {
      for (const name of ['Coffee', 'Tea', 'Pastries']) {
        await shop.create('createCategory', {name});
      }
      await open('Menu');
      await tab(page, 'Categories').click();
      const device = await context.newCDPSession(page);
      const touch = (type, touchPoints) =>
        device.send('Input.dispatchTouchEvent', {type, touchPoints});
      const hand =
        pointer === 'mouse'
          ? {
              down: ({x, y}) =>
                page.mouse.move(x, y).then(() => page.mouse.down()),
              move: ({x, y}) => page.mouse.move(x, y),
              up: () => page.mouse.up(),
            }
          : {
              down: point => touch('touchStart', [point]),
              move: point => touch('touchMove', [point]),
              up: () => touch('touchEnd', []),
            };
      async function drag(name, onto) {
        const from = await page.getByTestId(`Drag ${name}`).boundingBox();
        const to = await page.getByTestId(`Drag ${onto}`).boundingBox();
        const point = share => ({
          x: from.x + 24,
          y: from.y + 30 + (to.y - from.y) * 1.1 * share,
        });
        await hand.down(point(0));
        for (let step = 1; step <= 20; step++) {
          await hand.move(point(step / 20));
          await page.evaluate(() => new Promise(requestAnimationFrame));
        }
        await hand.up();
      }

      await drag('Coffee', 'Pastries');
      await expect
        .poll(() => order(shop))
        .toEqual(['Tea', 'Pastries', 'Coffee']);
      await expect(button(page, /0 products/)).toHaveText([
        /^Tea0 products.$/,
        /^Pastries/,
        /^Coffee/,
      ]);
      await drag('Pastries', 'Tea');
      await expect
        .poll(() => order(shop))
        .toEqual(['Pastries', 'Tea', 'Coffee']);
    });
  });
}

test('a first product gets a category, a recipe, and a size with its own', async ({
  page,
  shop,
  open,
}) => {
  const milk = await shop.addItem();
  await shop.deliver([{itemId: milk.id, qty: 1000, total: 150}]);
  await open('Menu');
  await expect(text(page, 'No products yet')).toBeVisible();
  await checkScreen(page, 'menu-empty');
  await button(page, 'Add product').click();
  await textbox(page, 'Price').fill('1000000.01');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a name')).toBeVisible();
  await expect(text(page, 'Use at most 1,000,000')).toBeVisible();
  await textbox(page, 'Name').fill('Latte');
  await textbox(page, 'Price').fill('3');
  await button(page, /^Category:/).click();
  await button(page, 'New category').click();
  await textbox(page, 'Category name').fill('Coffee');
  await button(dialog(page, 'New category'), 'Save').click();
  await expect(button(page, 'Category: Coffee')).toBeVisible();

  await button(page, 'Add ingredient').click();
  await radio(page, 'Milk').click();
  await textbox(page, 'Milk').fill('200');
  await expect(figure(page, 'Portion cost: €0.30')).toBeVisible();
  await expect(figure(page, 'Margin: €2.70 (90%)')).toBeVisible();
  for (const [index, label] of ['Tiny', 'Large', 'large'].entries()) {
    await button(page, 'Add size').click();
    await textbox(group(page, `Size ${index + 1}`), 'Size name').fill(label);
    await textbox(group(page, `Size ${index + 1}`), 'Size price').fill('4');
  }
  await button(group(page, 'Size 2'), 'Start from that recipe').click();
  await textbox(group(page, 'Size 2'), 'Milk').fill('400');
  await button(page, 'Remove Size 1').click();
  await expect(
    figure(group(page, 'Size 1'), 'Margin: €3.40 (85%)'),
  ).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, 'This size is listed twice')).toBeVisible();
  await textbox(group(page, 'Size 2'), 'Size name').fill('Iced');
  await checkScreen(page, 'product-sizes');
  await button(page, 'Save').click();
  await expect(button(page, /^Latte.*€4\.00 · 2 sizes/)).toBeVisible();

  const [{recipe, sizes}] = (await shop.call('listProducts')).items;
  expect(recipe).toEqual([{itemId: milk.id, qtyPerPortion: 200}]);
  expect(
    sizes.map(size => [size.label, size.price, size.recipe?.[0].qtyPerPortion]),
  ).toEqual([
    ['Large', 400, 400],
    ['Iced', 400, undefined],
  ]);
});

test('an archived ingredient stays, marked; past orders outlive a change and a deletion', async ({
  page,
  shop,
  open,
}) => {
  const milk = await shop.addItem();
  const latte = await shop.addProduct({
    recipe: [{itemId: milk.id, qtyPerPortion: 200}],
  });
  const {id} = await shop.sell(latte);
  await shop.call('updateStockItem', {
    params: {id: milk.id},
    body: {version: 1, archived: true},
  });
  await open('Menu');
  await button(page, /^Latte/).click();
  await expect(textbox(page, 'Milk (archived)')).toHaveValue('200');
  await checkScreen(page, 'product');
  await textbox(page, 'Name').fill('Caffè latte');
  await textbox(page, 'Price').fill('3.80');
  await button(page, 'Save').click();
  await expect
    .poll(() => feed(shop))
    .toMatchObject({products: [{name: 'Caffè latte', price: 380}]});
  await button(page, /^Caffè latte/).click();
  await button(page, 'Delete product').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Product deleted')).toBeVisible();
  expect((await feed(shop)).products).toEqual([]);
  expect((await shop.call('getOrder', {params: {id}})).lines).toMatchObject([
    {name: 'Latte', price: 350},
  ]);
});
