import {HOUR, toIso} from '@coffee/domain';
import {prepareDemo} from '../../server/src/demo';
import {SLIPPING_BARISTA, WEAK_DRINK} from '../../server/src/demo/catalogue';
import {at, order, rating, withTeam} from '../../server/test/teamShop';
import {button, checkScreen, dialog, expect, figure, heading} from '../support';
import {openSignedIn, pick, tab, test, text, textbox} from '../support';
import {goOffline} from '../support/offline';

const NOW = '2026-07-14T14:00:00Z';
test.use({serverOptions: {now: NOW}});

const back = page => button(page, 'Back').click();
const cards = page => button(page, /of 5 stars/);

test('check 10: a shift open for 17 hours is flagged on Dashboard and in the list', async ({
  page,
  open,
  shop,
  server,
}) => {
  const team = await withTeam(shop);
  await open();
  await expect(button(page, 'Open shift: None')).toBeVisible();
  await team.send('shifts', {
    id: 's',
    staffId: team.mia,
    cashOpen: 10_000,
    openedAt: toIso(server.clock.now() - 17 * HOUR),
  });
  await button(page, /^Open shift: Mia.*Not closed/).click();
  await expect(figure(page, 'Open for: 17 h')).toBeVisible();
  await checkScreen(page, 'shift-open');
  await back(page);
  await tab(page, 'Staff').click();
  await tab(page, 'Shifts').click();
  await expect(button(page, /^Mia.*Not closed/)).toBeVisible();
});

test('a shift shows the working of its cash difference, and its feedback', async ({
  page,
  open,
  shop,
}) => {
  const team = await withTeam(shop);
  const shift = (id, staffId, time) => ({
    id,
    staffId,
    cashOpen: 10_000,
    openedAt: at(time),
  });
  await team.send('shifts', shift('early', team.theo, '06:00'), {
    ...shift('late', team.mia, '09:00'),
    closedAt: at('13:00'),
    cashClose: 12_000,
  });
  const cash = {paymentMethod: 'cash'};
  await team.send(
    'orders',
    order('a', at('10:00'), {...cash, total: 2500}),
    order('b', at('10:00'), {total: 5000}),
    order('c', at('10:00'), {
      ...cash,
      total: 500,
      status: 'refunded',
      completedAt: at('10:05'),
      refundedAt: at('11:00'),
    }),
  );
  await team.send('feedback', rating('a', 4, at('10:30'), {comment: 'Quick'}));
  await open('Staff');
  await tab(page, 'Shifts').click();
  await expect(button(page, /^Theo.*Closed without a count/)).toBeVisible();
  await checkScreen(page, 'shifts');
  await button(page, /^Mia.*Cash −€5.00/).click();
  for (const fact of [
    'Orders served: 3',
    'Revenue: €80.00',
    'Average rating: 4.0 from 1 rating',
    'Cash orders: +€30.00',
    'Cash refunds: −€5.00',
    'Expected in the till: €125.00',
    'Cash difference: −€5.00',
  ]) {
    await expect(figure(page, fact)).toBeVisible();
  }
  await expect(button(page, /4 of 5 stars.*Quick/)).toBeVisible();
  await checkScreen(page, 'shift');
});

test('a barista is added, renamed, deactivated and reactivated', async ({
  page,
  open,
  shop,
}) => {
  const name = 'Maximiliana Wolfeschlegelsteinhausenbergerdorff-Featherstone';
  const offered = async () =>
    (await shop.call('getServiceStaff')).items.map(one => one.displayName);
  await open('Staff');
  await expect(text(page, 'No baristas yet')).toBeVisible();
  await checkScreen(page, 'staff-empty');
  await button(page, 'Add barista').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a name')).toBeVisible();
  await textbox(page, 'Name').fill('Max');
  await button(page, 'Save').click();
  await button(page, /^Max: No ratings/).click();
  await button(page, 'Rename').click();
  await textbox(page, 'Name').fill(name);
  await button(page, 'Save').click();
  await expect(heading(page, name)).toBeVisible();
  await checkScreen(page, 'barista-new');
  await button(page, 'Deactivate').click();
  await button(dialog(page, /^Deactivate/), 'Deactivate').click();
  await expect.poll(offered).toEqual([]);
  await back(page);
  await expect(heading(page, 'Deactivated')).toBeVisible();
  await checkScreen(page, 'staff-deactivated');
  await button(page, /^Maximiliana/).click();
  await button(page, 'Reactivate').click();
  await expect.poll(offered).toEqual([name]);
});

test('feedback shows as typed, and is reviewed one after another, with a note and undo', async ({
  page,
  open,
  shop,
}) => {
  const team = await withTeam(shop);
  const comment = '<b>Cold</b> <img src=x onerror=alert(1)> 🥶';
  const arabic = 'القهوة باردة جدا!';
  await team.send(
    'orders',
    ...['a', 'b', 'c'].map(id =>
      order(id, at('09:00'), {staffId: team.mia, completedAt: at('09:12')}),
    ),
  );
  await team.send(
    'feedback',
    rating('a', 1, at('12:00'), {comment, customerFirstName: 'Anna Kowalczyk'}),
    rating('b', 1, at('11:00'), {comment: arabic}),
    rating('c', 1, at('10:00')),
    rating('d', 5, at('09:30'), {staffId: team.theo}),
  );
  await open();
  await button(page, /^Negative feedback: 3/).click();
  await expect(cards(page)).toHaveCount(3);
  await expect(figure(page, '1 star: 3')).toBeVisible();
  await checkScreen(page, 'feedback-list');
  await cards(page).first().click();
  await expect(figure(page, 'Time to completion: 12 min')).toBeVisible();
  await expect(figure(page, '1 × Latte: €3.50')).toBeVisible();
  await expect(text(page, comment)).toHaveText(comment);
  await expect(text(page, 'Anna')).toHaveText('Anna');
  await checkScreen(page, 'feedback');

  await textbox(page, 'Private note').fill('Spoke to Mia');
  await button(page, 'Mark reviewed').click();
  await expect(text(page, arabic)).toHaveCSS('direction', 'rtl');
  await expect(textbox(page, 'Private note')).toHaveValue('');
  await button(page, 'Mark reviewed').click();
  await expect(text(page, 'No comment')).toBeVisible();
  await button(page, 'Undo').click();
  await back(page);
  await expect(cards(page)).toHaveCount(2);
  expect(await team.feedback('on-a')).toMatchObject({
    reviewed: true,
    note: 'Spoke to Mia',
  });

  await page.getByRole('checkbox', {name: 'Not reviewed'}).click();
  await pick(page, 'Rating', 'All ratings');
  await expect(cards(page)).toHaveCount(4);
  await pick(page, 'Barista', 'Theo');
  await expect(cards(page)).toHaveCount(1);
  await pick(page, 'Period', 'Today');
  await pick(page, 'Rating', '2 stars');
  await button(page, 'Show all feedback').click();
  await expect(cards(page)).toHaveCount(4);
  await back(page);
  await tab(page, 'Staff').click();
  await expect(
    button(page, /^Mia: 1.0 from 3 ratings, Too few to compare/),
  ).toBeVisible();
});

test('an alert opens its feedback', async ({page, open, shop}) => {
  const team = await withTeam(shop);
  await open();
  await expect(button(page, /^Negative feedback: 0/)).toBeVisible();
  await team.send('feedback', rating('a', 2, NOW, {comment: 'Burnt'}));
  await button(page, 'Open').click();
  await expect(text(page, 'has not sent this order yet')).toBeVisible();
  await button(page, 'Mark reviewed').click();
  await expect(button(page, /^Negative feedback: 0/)).toBeVisible();
});

test('feedback is reviewed offline, on screens never opened before', async ({
  page,
  open,
  shop,
}) => {
  const team = await withTeam(shop);
  await team.rate(team.mia, [2], at('09:00'));
  await team.rate(team.mia, [3], at('10:00'));
  const prefetched = page.waitForResponse(/reports\/baristas/);
  await open();
  await prefetched;
  await goOffline(page);
  await button(page, /^Negative feedback: 2/).click();
  await cards(page).first().click();
  await textbox(page, 'Private note').fill('New grinder');
  await button(page, 'Mark reviewed').click();
  await expect(page.getByRole('img', {name: '2 of 5 stars'})).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Mark reviewed').click();
  await expect(page.getByRole('img', {name: '3 of 5 stars'})).toBeVisible();
  await expect(textbox(page, 'Private note')).toHaveValue('New grinder');
  await button(page, 'Mark reviewed').click();
  await expect(text(page, 'Nothing left to review')).toBeVisible();
  await back(page);
  await expect(button(page, /^Negative feedback: 0/)).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(() => team.list('listFeedback'))
    .toMatchObject([{reviewed: true, note: 'New grinder'}, {reviewed: true}]);
});

test('the demo’s weak drink and slipping barista are each two taps from Dashboard', async ({
  page,
  server,
}) => {
  test.slow();
  await openSignedIn(page, server, await prepareDemo(server.services));
  await expect(button(page, /^Revenue/)).toBeVisible();
  await tab(page, 'Staff').click();
  await expect(heading(page, 'Worth a look')).toBeVisible();
  await checkScreen(page, 'staff');
  await button(
    page,
    new RegExp(`^${WEAK_DRINK} is rated low for everyone`),
  ).click();
  await expect(text(page, 'Look at the recipe')).toBeVisible();
  await checkScreen(page, 'drink');
  await button(page, 'Read the feedback').click();
  await expect(cards(page).first()).toContainText(WEAK_DRINK);
  await back(page);
  await back(page);

  await button(
    page,
    new RegExp(`^${SLIPPING_BARISTA}’s ratings are slipping`),
  ).click();
  await expect(
    text(page, 'Ratings have fallen by more than chance'),
  ).toBeVisible();
  await checkScreen(page, 'barista');
  await back(page);
  await button(page, 'Compare').click();
  await expect(
    button(page, new RegExp(`^${SLIPPING_BARISTA}, below the others`)),
  ).toBeVisible();
  await checkScreen(page, 'compare');
  await back(page);
  await tab(page, 'Drinks').click();
  await expect(button(page, /Low for everyone/)).toHaveCount(1);
  await checkScreen(page, 'drinks');
});
