import {button, checkScreen, dialog, expect, figure, pick} from '../support';
import {tab, test, text, textbox} from '../support';
import {
  addLine,
  deliveriesOf,
  expensesOf,
  register,
} from '../support/deliveries';
import {goOffline} from '../support/offline';
import {choosePhoto, storedPhoto} from '../support/photos';

async function reload(page) {
  const accept = question => question.accept();
  page.on('dialog', accept);
  await page.reload();
  page.off('dialog', accept);
  await tab(page, 'Stock').click();
}

test('a whole delivery is made offline, with a photo and reloads', async ({
  page,
  open,
  shop,
}) => {
  const milk = await shop.addItem();
  await shop.addItem({name: 'Beans', unit: 'g'});
  await open();
  await goOffline(page);
  await tab(page, 'Stock').click();
  await register(page);
  await textbox(page, 'Supplier').fill('Dairy');
  await addLine(page, 'Milk', '12', '14.28');
  await choosePhoto(page, 400, 300);
  await checkScreen(page, 'offline-delivery');

  await reload(page);
  await register(page);
  await expect(textbox(page, 'Line total of Milk')).toHaveValue('14.28');
  await addLine(page, 'Beans', '1', '18');
  await button(page, 'Save').click();
  await expect(text(page, 'Delivery saved')).toBeVisible();
  await expect(button(page, /Milk.*12 L/)).toBeVisible();

  await reload(page);
  await expect(button(page, /Milk.*12 L/)).toBeVisible();
  await tab(page, 'Finance').click();
  await expect(figure(page, 'Expenses: €32.28')).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(() => expensesOf(shop)).toMatchObject([{amount: 3228}]);
  await expect(text(page, /waiting/i)).toHaveCount(0);
  await expect(figure(page, 'Expenses: €32.28')).toBeVisible();
  expect(await shop.item(milk)).toMatchObject({
    balance: 12_000,
    avgCost: 0.119,
  });
  const [{photoUrl}] = await deliveriesOf(shop);
  expect((await storedPhoto(shop.owner, photoUrl)).format).toBe('jpeg');
});

test('a whole count is made offline, with a reload, while the shop goes on selling', async ({
  page,
  open,
  shop,
  server,
}) => {
  const milk = await shop.addItem();
  const beans = await shop.addItem({name: 'Beans', unit: 'g'});
  await shop.deliver([
    {itemId: milk.id, qty: 10_000, total: 1000},
    {itemId: beans.id, qty: 1000, total: 1800},
  ]);
  const latte = await shop.addProduct({
    recipe: [{itemId: milk.id, qtyPerPortion: 200}],
  });
  await open();
  await goOffline(page);
  await tab(page, 'Stock').click();
  await button(page, /inventory/).click();
  await textbox(page, 'Milk, L').fill('9.5');
  await expect(text(page, '1 edit waiting')).toBeVisible();

  await reload(page);
  await button(page, /inventory/).click();
  await expect(textbox(page, 'Milk, L')).toHaveValue('9.5');
  await textbox(page, 'Beans, kg').fill('0.9');
  await button(page, 'Finish').click();
  await button(dialog(page, 'Finish the inventory?'), 'Finish').click();
  await expect(text(page, '−€2.30').first()).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Milk.*9.5 L/)).toBeVisible();

  server.clock.advance(60_000);
  await shop.sell(latte);
  await page.context().setOffline(false);
  await expect(button(page, /Milk.*9.3 L/)).toBeVisible();
  await expect.poll(() => shop.item(beans)).toMatchObject({balance: 900});
  expect((await shop.item(milk)).balance).toBe(9300);
  expect((await shop.call('listCounts')).items).toMatchObject([
    {status: 'completed', variance: -230},
  ]);
});

test('a refused product is corrected in its own form', async ({
  page,
  open,
  shop,
}) => {
  const latte = await shop.addProduct();
  const tea = await shop.create('createCategory', {name: 'Tea'});
  await open('Menu');
  await goOffline(page);
  await button(page, /^Latte/)
    .first()
    .click();
  await textbox(page, 'Name').fill('Chai latte');
  await pick(page, 'Category', 'Tea');
  await button(page, 'Save').click();
  await expect(text(page, '1 edit waiting')).toBeVisible();
  await shop.call('deleteCategory', {
    params: {id: tea.id},
    query: {version: 1},
  });
  await page.context().setOffline(false);
  await button(page, '1 edit needs attention').click();
  await checkScreen(page, 'refused-product');
  await button(page, 'Correct').click();
  await expect(textbox(page, 'Name')).toHaveValue('Chai latte');
  await pick(page, 'Category', 'Coffee');
  await button(page, 'Save').click();
  await expect(text(page, 'Nothing is waiting')).toBeVisible();
  expect(await shop.call('getProduct', {params: {id: latte.id}})).toMatchObject(
    {name: 'Chai latte', categoryId: latte.categoryId},
  );
});
