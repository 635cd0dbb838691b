import {toIso} from '@coffee/domain';
import {
  button,
  checkScreen,
  dialog,
  expect,
  figure,
  tab,
  test,
  text,
  textbox,
} from '../support';
import {countedOnServer, drafts, finish, line} from '../support/counts';
import {
  addLatte,
  back,
  balanceOf,
  fromStock,
  offlineReady,
  row,
  stockMilk,
} from '../support/stock';

async function stockBeans(shop) {
  const beans = await shop.addItem({
    name: 'Beans',
    unit: 'g',
    packs: [{name: 'bag', qty: 1000}],
  });
  await shop.deliver([{itemId: beans.id, qty: 5000, total: 9000}]);
  return beans;
}

test('check 5: counting 9,500 of 10,000 ml lists a −500 adjustment', async ({
  page,
  open,
  shop,
}) => {
  const milk = await stockMilk(shop);
  await open('Stock');
  await button(page, 'Start inventory').click();
  await expect(line(page, 'Milk')).toContainText('Expected 10 L');
  await textbox(page, 'Milk, L').fill('9.5');
  await expect(line(page, 'Milk')).toContainText('−500 ml · −€0.60');
  await finish(page);
  await expect(figure(page, 'Variance: −€0.60')).toBeVisible();
  await back(page);
  await expect(row(page, 'Milk')).toContainText('9.5 L');
  await row(page, 'Milk').click();
  await expect(row(page, 'Inventory adjustment')).toContainText('−500 ml');
  const query = {itemId: milk.id, kind: 'inventory_adjust'};
  expect((await shop.call('listMovements', {query})).items).toMatchObject([
    {qty: -500},
  ]);
});

test('a count in packs is left, resumed, and finished after a warning', async ({
  page,
  open,
  shop,
}) => {
  const [milk, beans] = [await stockMilk(shop), await stockBeans(shop)];
  const syrup = await stockMilk(shop, {
    name: 'Barista salted caramel and Madagascan vanilla syrup, 1 L',
    qty: 700,
  });
  const cups = await stockMilk(shop, {name: 'Cups', unit: 'pcs', qty: 100});
  await open('Stock');
  await button(page, 'Start inventory').click();
  await textbox(page, 'Beans, bag').fill('4');
  await page.keyboard.press('Enter');
  await expect(textbox(page, 'Beans, kg')).toBeFocused();
  await page.keyboard.type('0.25');
  await expect(line(page, 'Beans')).toContainText('−750 g · −€13.50');
  await textbox(page, 'Cups, pcs').fill('0');
  await back(page);
  await button(page, 'Resume inventory').click();
  await expect(textbox(page, 'Beans, bag')).toHaveValue('4');
  await expect(text(page, '2 of 4 counted')).toBeVisible();
  await checkScreen(page, 'count');

  await page.getByRole('checkbox', {name: 'Not counted'}).click();
  await expect(line(page, 'Beans')).toBeHidden();
  await page.getByRole('searchbox').fill('milk');
  await textbox(page, 'Milk, L').fill('10..1');
  await button(page, 'Finish').click();
  await expect(dialog(page, 'Some counts cannot be read')).toContainText(
    'Milk',
  );
  await button(page, 'OK').click();
  await textbox(page, 'Milk, L').fill('10.1');
  await button(page, 'Finish').click();
  await expect(dialog(page, '1 item not counted')).toContainText('caramel');
  await button(page, 'Finish anyway').click();

  await expect(figure(page, 'Variance: −€13.50')).toBeVisible();
  await expect(button(page, /^(Beans|Cups|Milk|Barista)/)).toHaveText([
    /^Beans/,
    /^Cups/,
    /^Milk/,
    /^Barista/,
  ]);
  await checkScreen(page, 'count-detail');
  const balances = [milk, beans, syrup, cups].map(item =>
    balanceOf(shop, item)(),
  );
  expect(await Promise.all(balances)).toEqual([10100, 4250, 700, 0]);
});

test('sales before and after a line is counted make no false difference', async ({
  page,
  open,
  shop,
}) => {
  const milk = await stockMilk(shop);
  const latte = await addLatte(shop, milk);
  await open('Stock');
  await button(page, 'Start inventory').click();
  await shop.sell(latte);
  await expect(line(page, 'Milk')).toContainText('Expected 9.8 L');
  await textbox(page, 'Milk, L').fill('9.8');
  await expect.poll(countedOnServer(shop)).toBe(1);
  await shop.sell(latte, 3);
  await expect(line(page, 'Milk')).toContainText('Matches');
  await finish(page);
  await expect(figure(page, 'Variance: €0.00')).toBeVisible();
  expect(await balanceOf(shop, milk)()).toBe(9200);
});

test('a sale that arrives late explains a draft’s shortage', async ({
  page,
  open,
  shop,
  server,
}) => {
  const latte = await addLatte(shop, await stockMilk(shop));
  const placedAt = toIso(server.clock.now() + 1);
  await open('Stock');
  await button(page, 'Start inventory').click();
  await textbox(page, 'Milk, L').fill('9.6');
  await expect(line(page, 'Milk')).toContainText('−400 ml');
  await expect.poll(countedOnServer(shop)).toBe(1);
  await shop.sell(latte, 2, {placedAt});
  await expect(line(page, 'Milk')).toContainText('Matches');
});

test('a whole count works offline, through a restart in mid-typing', async ({
  page,
  context,
  open,
  shop,
}) => {
  const [milk, beans] = [await stockMilk(shop), await stockBeans(shop)];
  const prefetched = page.waitForResponse(/reports\/usage/);
  await open('Stock');
  await prefetched;
  await offlineReady(page);
  await context.setOffline(true);
  await button(page, 'Start inventory').click();
  await textbox(page, 'Beans, kg').fill('-');
  await textbox(page, 'Beans, bag').fill('4');
  await textbox(page, 'Milk, L').fill('9');
  await expect(text(page, '1 edit waiting')).toBeVisible();
  await page.reload();

  await tab(page, 'Stock').click();
  await button(page, /^(Start|Resume) inventory$/).click();
  await expect(textbox(page, 'Milk, L')).toHaveValue('9');
  await expect(textbox(page, 'Beans, bag')).toHaveValue('4');
  await textbox(page, 'Beans, kg').fill('0.5');
  await finish(page);
  await expect(figure(page, 'Variance: −€10.20')).toContainText('Waiting');
  await back(page);
  await expect(row(page, 'Beans')).toContainText('4.5 kg');
  await expect(button(page, 'Start inventory')).toBeVisible();

  await context.setOffline(false);
  await expect.poll(balanceOf(shop, beans)).toBe(4500);
  expect(await balanceOf(shop, milk)()).toBe(9000);
  expect((await shop.call('listCounts')).items).toMatchObject([
    {status: 'completed', variance: -1020},
  ]);
});

test('another phone’s counts join the draft, and discarding changes nothing', async ({
  page,
  open,
  shop,
}) => {
  const [milk, beans] = [await stockMilk(shop), await stockBeans(shop)];
  await open('Stock');
  await button(page, 'Start inventory').click();
  await textbox(page, 'Milk, L').fill('0.001');
  await expect.poll(countedOnServer(shop)).toBe(1);
  const [{id, version}] = await drafts(shop);
  await shop.call('updateCount', {
    params: {id},
    body: {version, lines: [{itemId: beans.id, counted: 4321}]},
  });
  await expect(textbox(page, 'Beans, bag')).toHaveValue('4');
  await expect(textbox(page, 'Beans, kg')).toHaveValue('0.321');
  await button(page, 'Discard inventory').click();
  await button(page, 'Discard').click();
  await button(page, 'Start inventory').click();
  await expect(textbox(page, 'Milk, L')).toHaveValue('');
  expect(await drafts(shop)).toEqual([]);
  expect(await balanceOf(shop, milk)()).toBe(10000);
});

test('past counts are listed by date or by loss', async ({
  page,
  open,
  shop,
}) => {
  const milk = await stockMilk(shop);
  await open('Stock');
  await fromStock(page, 'Counts');
  await expect(text(page, 'No counts yet')).toBeVisible();
  for (const counted of [9000, 4000, 4500])
    await shop.count([{itemId: milk.id, counted}]);
  const counts = button(page, /variance$/);
  await expect(counts).toHaveText([/\+€0.60/, /−€6.00/, /−€1.20/]);
  await tab(page, 'Biggest loss').click();
  await expect(counts).toHaveText([/−€6.00/, /−€1.20/, /\+€0.60/]);
  await checkScreen(page, 'counts');
});
