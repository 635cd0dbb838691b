import {button, checkScreen, dialog, expect, figure, radio} from '../support';
import {tab, test, text, textbox} from '../support';
import {countedOnServer, finish, line} from '../support/counts';
import {goOffline} from '../support/offline';
import {addLatte, back, balanceOf, row, stockMilk} from '../support/stock';

/** 130 L of milk, with cream in the fridge and beans in the storeroom. */
async function stockShelves(shop) {
  const milk = await stockMilk(shop, {
    qty: 130_000,
    packs: [{name: 'case', qty: 12_000}],
  });
  const cream = await stockMilk(shop, {name: 'Cream'});
  const beans = await stockMilk(shop, {name: 'Beans', unit: 'g'});
  const addArea = (name, serving, ...items) =>
    shop.create('createStorageArea', {
      name,
      serving,
      itemIds: items.map(item => item.id),
    });
  await addArea('Storeroom', false, beans, milk);
  return {milk, cream, addFridge: () => addArea('Fridge', true, milk, cream)};
}

test('offline, an area is set up, and milk is counted in two areas through a reload, recounted and summed', async ({
  page,
  context,
  open,
  shop,
}) => {
  const {milk, cream} = await stockShelves(shop);
  await open('Stock');
  await goOffline(page);
  await button(page, 'Start inventory').click();
  await button(page, 'Storage areas').click();
  await button(page, 'Add area').click();
  await textbox(page, 'Name').fill('Fridge');
  await button(page, 'Choose items').click();
  for (const name of ['Cream', 'Milk'])
    await page.getByRole('checkbox', {name}).click();
  await checkScreen(page, 'area-items');
  await button(page, 'Done').click();
  await button(page, 'Move Milk').click();
  await radio(page, 'First').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Choose one')).toBeVisible();
  await radio(page, 'Yes').click();
  await checkScreen(page, 'area-form');
  await button(page, 'Save').click();
  await expect(row(page, 'Fridge')).toContainText('Milk and Cream');
  await back(page);

  await radio(page, 'Fridge').click();
  await expect(page.getByRole('group')).toHaveText([/^Milk.*12 L/, /^Cream/]);
  await textbox(page, 'Milk in Fridge, L').fill('7');
  await textbox(page, 'Cream, L').fill('95');
  await expect(line(page, 'Milk in Fridge')).toContainText(
    'Storeroom: not counted',
  );
  await expect(text(page, '2 edits waiting')).toBeVisible();
  await page.reload();

  await tab(page, 'Stock').click();
  await button(page, /^(Start|Resume) inventory$/).click();
  await expect(textbox(page, 'Milk in Fridge, L')).toHaveValue('7');
  await textbox(page, 'Milk in Storeroom, case').fill('10');
  await expect(line(page, 'Milk in Fridge')).toContainText(
    'Counted 127 L in all',
  );
  await checkScreen(page, 'count-areas');
  await finish(page, 'Recount 1 item');
  await expect(page.getByRole('group')).toHaveText([/^Cream/]);
  await textbox(page, 'Cream, L').fill('8.5');
  await button(page, 'Finish').click();
  // It is still far off, but has had its second look.
  await expect(dialog(page, 'Finish the inventory?')).not.toContainText(
    'Recount',
  );
  await button(page.getByRole('dialog'), 'Finish').click();
  await expect(figure(page, 'Variance: −€5.40')).toContainText('Waiting');

  await context.setOffline(false);
  await expect.poll(balanceOf(shop, milk)).toBe(127_000);
  expect(await balanceOf(shop, cream)()).toBe(8500);
});

test('counting just the fridge warns of nothing else and leaves the milk, until its other area is added', async ({
  page,
  open,
  shop,
}) => {
  const {milk, cream, addFridge} = await stockShelves(shop);
  await addFridge();
  await open('Stock');
  await button(page, 'Start inventory').click();
  await radio(page, 'Fridge').click();
  await textbox(page, 'Milk in Fridge, L').fill('9');
  await textbox(page, 'Cream, L').fill('8');
  await expect(text(page, '2 of 2 counted')).toBeVisible();
  await expect.poll(countedOnServer(shop)).toBe(1);
  await shop.sell(await addLatte(shop, milk), 10);
  await button(page, 'Finish').click();
  const question = dialog(page, 'Finish the inventory?');
  await expect(question).toContainText('Milk will not change');
  await expect(question).not.toContainText('Beans');
  await checkScreen(page, 'count-finish');
  await button(question, 'Finish').click();
  await expect.poll(balanceOf(shop, cream)).toBe(8000);
  expect(await balanceOf(shop, milk)()).toBe(128_000);

  await button(page, 'Correct Milk').click();
  await textbox(page, 'Milk in Storeroom, case').fill('10');
  await expect(figure(page, 'New balance: 127 L')).toBeVisible();
  await checkScreen(page, 'count-areas-correction');
  await button(page, 'Save').click();
  await expect(row(page, 'Milk')).toContainText(
    'Fridge: 9 L · Storeroom: 10 cases',
  );
  await expect.poll(balanceOf(shop, milk)).toBe(127_000);
});
