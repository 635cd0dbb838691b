import {button, checkScreen, dialog, expect, figure} from '../support';
import {test, text, textbox} from '../support';
import {countedOnServer, finish, line} from '../support/counts';
import {goOffline} from '../support/offline';
import {
  addLatte,
  back,
  balanceOf,
  fromStock,
  row,
  stockMilk,
} from '../support/stock';

/** The books have 84 L, 73 L is typed into a draft, and then 2 L is sold. */
async function countThenSell({page, open, shop}) {
  const milk = await stockMilk(shop, {qty: 84_000});
  await open('Stock');
  await button(page, 'Start inventory').click();
  await textbox(page, 'Milk, L').fill('73');
  await back(page);
  await expect.poll(countedOnServer(shop)).toBe(1);
  await shop.sell(await addLatte(shop, milk), 10);
  await expect(row(page, 'Milk')).toContainText('82 L');
  await button(page, 'Resume inventory').click();
  return milk;
}

test('a draft’s line that is mended after a sale keeps its time: 2 L is missing', async ({
  page,
  open,
  shop,
}) => {
  const milk = await countThenSell({page, open, shop});
  await textbox(page, 'Milk, L').clear();
  await expect.poll(countedOnServer(shop)).toBe(0);
  await textbox(page, 'Milk, L').pressSequentially('82');
  await expect(line(page, 'Milk')).toContainText('−2 L · −€2.40');
  await checkScreen(page, 'count-mend');

  // Left unanswered in its row, the question is put before the finish.
  await button(page, 'Finish').click();
  await button(dialog(page, /^Milk/), 'Correct that count').click();
  await button(dialog(page, 'Finish the inventory?'), 'Finish').click();
  await expect(figure(page, 'Variance: −€2.40')).toBeVisible();
  expect(await balanceOf(shop, milk)()).toBe(80_000);
});

test('a draft’s line that is counted again takes the present', async ({
  page,
  open,
  shop,
}) => {
  const milk = await countThenSell({page, open, shop});
  await textbox(page, 'Milk, L').fill('8.2');
  await button(page, 'I counted again').click();
  await back(page);
  await button(page, 'Resume inventory').click();
  // Nothing has moved since, so nothing is asked.
  await textbox(page, 'Milk, L').fill('82');
  await expect(line(page, 'Milk')).toContainText('Matches');
  await finish(page);
  await expect(figure(page, 'Variance: €0.00')).toBeVisible();
  expect(await balanceOf(shop, milk)()).toBe(82_000);
});

test('a finished count’s lines are mended, added and taken back, offline too', async ({
  page,
  open,
  shop,
}) => {
  const milk = await stockMilk(shop, {
    qty: 84_000,
    packs: [{name: 'case', qty: 12_000}],
  });
  const cream = await stockMilk(shop, {name: 'Cream'});
  await shop.count([{itemId: milk.id, counted: 73_000}]);
  await shop.sell(await addLatte(shop, milk), 10);
  await open('Stock');
  await fromStock(page, 'Counts');
  await button(page, /variance$/).click();

  await button(page, 'Correct Milk').click();
  await button(page, 'Correct that count').click();
  await textbox(page, 'Milk, case').fill('6');
  await textbox(page, 'Milk, L').fill('10');
  await expect(figure(page, 'New balance: 80 L')).toBeVisible();
  await checkScreen(page, 'count-correction');
  await button(page, 'Save').click();
  await expect(row(page, 'Milk')).toContainText('−2 L');
  await expect.poll(balanceOf(shop, milk)).toBe(80_000);

  await button(page, 'Correct Cream').click();
  await textbox(page, 'Cream, L').fill('9');
  await button(page, 'Save').click();
  await expect(figure(page, 'Variance: −€3.60')).not.toContainText('Waiting');
  expect(await balanceOf(shop, cream)()).toBe(9000);

  await goOffline(page);
  await button(page, 'Correct Cream').click();
  await button(page, 'Mark as not counted').click();
  await button(page, 'Save').click();
  await expect(figure(page, 'Variance: −€2.40')).toContainText('Waiting');
  await page.context().setOffline(false);
  await expect(text(page, /waiting/i)).toHaveCount(0);
  expect(await balanceOf(shop, cream)()).toBe(10_000);
});
