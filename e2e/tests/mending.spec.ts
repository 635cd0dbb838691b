import sharp from 'sharp';
import {button, checkScreen, dialog, expect, figure, heading} from '../support';
import {openSignedIn, pick, tab, test, text, textbox, toggle} from '../support';
import {addExpense, goOffline} from '../support/offline';
import {chooseFile, choosePhoto} from '../support/photos';

const expenses = async shop =>
  (await shop.call('listTransactions', {query: {type: 'expense'}})).items;

/** An edit from another device. */
const change = (shop, route, {id, version}, fields) =>
  shop.call(route, {params: {id}, body: {version, ...fields}});

/** Two taps on one spot, far enough apart for the screen to change in between. */
async function doubleTap(page, target) {
  await target.click({trial: true});
  const {x, y, width, height} = await target.boundingBox();
  const tap = () => page.mouse.click(x + width / 2, y + height / 2);
  await Promise.all([tap(), page.waitForTimeout(200).then(tap)]);
}

test('Save waits for a photo, and goes to a field that is out of sight', async ({
  page,
  open,
  shop,
}) => {
  await shop.addProduct();
  await shop.create('createCategory', {name: 'Tea'});
  await page.addInitScript(() => {
    const {toBlob} = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.toBlob = function (...args) {
      setTimeout(() => toBlob.apply(this, args), 1000);
    };
  });
  await page.setViewportSize({width: 320, height: 568});
  await open('Menu');
  await button(page, 'Add product').last().click();
  await textbox(page, 'Name').fill('Chai');
  await textbox(page, /^Price/).fill('3');
  await button(page, 'Add size').scrollIntoViewIfNeeded();
  await expect(button(page, /^Category:/)).not.toBeInViewport();
  await button(page, 'Save').click();
  await expect(text(page, 'Choose one')).toBeInViewport();

  await pick(page, 'Category', 'Tea');
  const create = {width: 900, height: 600, channels: 3, background: 'tan'};
  await chooseFile(page, await sharp({create}).png().toBuffer());
  await button(page, 'Save').click();
  await expect(button(page, /^Chai/)).toBeVisible();
  const [chai] = (await shop.call('listProducts')).items;
  expect(chai.photoUrl).toMatch(/^\/photos/);
});

test('a form opens with what another device has changed since', async ({
  page,
  open,
  shop,
}) => {
  const latte = await shop.addProduct();
  await open('Menu');
  await button(page, /^Latte/).click();
  await expect(textbox(page, /^Price/)).toHaveValue('3.50');
  await button(page, 'Back').click();
  await change(shop, 'updateProduct', latte, {price: 400, available: false});
  await button(page, /^Latte.*Hidden/).click();
  await expect(textbox(page, /^Price/)).toHaveValue('4.00');
  await textbox(page, 'Description').fill('Silky');
  await button(page, 'Save').click();
  await expect
    .poll(() => shop.call('getProduct', {params: {id: latte.id}}))
    .toMatchObject({description: 'Silky', price: 400, available: false});
});

test('a save that got no answer is said to be on its way, not discarded', async ({
  page,
  open,
  shop,
}) => {
  await open('Finance');
  await button(page, 'Add expense').click();
  await textbox(page, /^Amount/).fill('12.50');
  await page.route('**/transactions', route => route.fulfill({status: 500}));
  await button(page, 'Save').click();
  await expect(text(page, 'will be sent once')).toBeVisible();
  await button(page, 'Back').click();
  const question = dialog(page, 'This is already on its way');
  await expect(question).toBeVisible();
  await checkScreen(page, 'on-its-way');
  await button(question, 'Leave').click();
  await page.unrouteAll();
  await expect
    .poll(() => expenses(shop), {timeout: 40_000})
    .toMatchObject([{amount: 1250}]);
});

test('conflicts show the latest value and the photo, and a double tap settles one', async ({
  page,
  open,
  shop,
}) => {
  const products = [];
  for (const name of ['Chai', 'Flat white', 'Latte']) {
    products.push(await shop.addProduct({name}));
  }
  await open('Menu');
  await goOffline(page);
  await toggle(page, 'Chai available').click();
  await toggle(page, 'Flat white available').click();
  for (const price of ['3.80', '3.90']) {
    await button(page, /^Latte/).click();
    await textbox(page, /^Price/).fill(price);
    if (price === '3.90') await choosePhoto(page, 600, 400);
    await button(page, 'Save').click();
  }
  for (const one of products) {
    await change(shop, 'updateProduct', one, {price: 400});
  }
  await page.context().setOffline(false);
  await button(page, /3 edits need attention/).click();
  const keepTheirs = button(page, 'Keep the server’s');
  await doubleTap(page, keepTheirs.first());
  await expect(figure(page, 'Edit product: Chai')).toBeHidden();
  await button(
    figure(page, 'Edit product: Flat white'),
    'Keep the server’s',
  ).click();

  await expect(keepTheirs).toHaveCount(1);
  await expect(
    figure(page, 'Price differs. Yours: €3.90. On the server: €4.00'),
  ).toBeVisible();
  await expect(figure(page, /^Photo differs/).locator('img')).toBeVisible();
  await checkScreen(page, 'conflict-photo');
  await keepTheirs.click();
  await expect(text(page, 'Nothing is waiting')).toBeVisible();
});

test('a double tap on Mark reviewed reviews one rating', async ({
  page,
  open,
  shop,
}) => {
  const latte = await shop.addProduct();
  for (const id of ['a', 'b', 'c']) {
    const {id: orderId, placedAt: createdAt} = await shop.sell(latte);
    const feedback = [{id, orderId, createdAt, rating: 1, comment: 'Awful'}];
    await shop.call('sendFeedback', {body: {feedback}});
  }
  await open();
  await button(page, /^Negative feedback/).click();
  await button(page, /Awful/).first().click();
  // Offline, the next rating is there before the second tap.
  await goOffline(page);
  await doubleTap(page, button(page, 'Mark reviewed'));
  await button(page, 'Mark reviewed').click({trial: true});
  await expect(text(page, '1 edit waiting')).toBeVisible();
});

test('shop details changed on two devices show both, and a new currency keeps face values', async ({
  page,
  open,
  shop,
}) => {
  await shop.addProduct({price: 50_000});
  await open();
  await button(page, 'Settings').click();
  await button(page, /^Shop details/).click();
  await textbox(page, 'Name').fill('Harbour');
  await change(shop, 'updateShop', shop, {name: 'Station'});
  await button(page, 'Save').click();
  await expect(
    figure(page, 'Name differs. Yours: Harbour. On the server: Station'),
  ).toBeVisible();
  await checkScreen(page, 'shop-conflict');
  await button(page, 'Keep mine').click();

  await button(page, /Harbour · EUR/).click();
  await pick(page, 'Currency', 'JPY');
  await expect(text(page, 'Latte goes from €500.00 to ¥500')).toBeVisible();
  await checkScreen(page, 'new-currency');
  await button(page, 'Save').click();
  await button(dialog(page, 'Check your menu prices'), 'OK').click();
  await button(page, 'Back').click();
  await tab(page, 'Menu').click();
  await expect(button(page, /^Latte.*¥500$/)).toBeVisible();
});

test('an expense typed before the currency changed waits for review', async ({
  page,
  open,
  shop,
}) => {
  await open('Finance');
  await goOffline(page);
  await addExpense(page, '12.50', 'Rent');
  await change(shop, 'updateShop', shop, {currency: 'JPY'});
  await page.context().setOffline(false);
  await expect(figure(page, 'Net: ¥0')).toBeVisible();
  await button(page, '1 edit needs attention').click();
  await expect(figure(page, 'Add expense: Rent, €12.50')).toBeVisible();
  await checkScreen(page, 'old-currency');
  await button(page, 'Correct').click();
  await expect(textbox(page, /^Amount/)).toHaveValue('13');
  await textbox(page, /^Amount/).fill('2000');
  await button(page, 'Save').click();
  await expect.poll(() => expenses(shop)).toMatchObject([{amount: 2000}]);
});

test('a new shop that is corrected after a lost reply gets the correction', async ({
  page,
  server,
  owner,
}) => {
  await openSignedIn(page, server, owner);
  await button(page, 'Create shop').click();
  await textbox(page, 'Name').fill('Harbuor');
  await pick(page, 'Currency', 'EUR');
  await page.route(
    '**/shops',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  const reloaded = page.waitForResponse(/\/shops\?/);
  await button(page, 'Create shop').click();
  await reloaded;
  await textbox(page, 'Name').fill('Harbour');
  await pick(page, 'Currency', 'JPY');
  await button(page, 'Retry').click();
  await expect(button(page, 'Harbour, switch shop')).toBeVisible();
  expect((await owner.call('listShops')).items).toMatchObject([
    {name: 'Harbour', currency: 'JPY'},
  ]);
});

test('totals that the server failed to refresh say so, with Retry', async ({
  page,
  open,
  shop,
}) => {
  const latte = await shop.addProduct();
  await open('Finance');
  await expect(figure(page, 'Net: €0.00')).toBeVisible();
  const json = {code: 'internal', message: 'The server had a problem.'};
  await page.route(/\/(dashboard|reports|transactions)/, route =>
    route.fulfill({status: 500, json}),
  );
  await shop.sell(latte);
  const notice = text(page, /^Not updated since \d\d:\d\d\. The server had/);
  await expect(notice).toBeVisible();
  await checkScreen(page, 'out-of-date');
  await tab(page, 'Menu').click();
  await expect(heading(page, /Coffee/)).toBeVisible();
  await expect(notice).toBeHidden();

  await page.unrouteAll();
  for (const name of ['Dashboard', 'Finance']) {
    await tab(page, name).click();
    await button(page, 'Retry').click();
    await expect(figure(page, 'Revenue: €3.50')).toBeVisible();
    await expect(notice).toBeHidden();
  }
});
