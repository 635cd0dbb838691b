import {HOUR, toIso} from '@coffee/domain';
import {prepareDemo} from '../../server/src/demo';
import {SLIPPING_BARISTA, WEAK_DRINK} from '../../server/src/demo/catalogue';
import {at, order, rating, withTeam} from '../../server/test/teamShop';
import {
  button,
  checkScreen,
  dialog,
  expect,
  figure,
  heading,
  openSignedIn,
  tab,
  test,
  text,
  textbox,
} from '../support';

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
  await expect(page.getByRole('dialog')).toBeHidden();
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
  await button(page, /^Show all \d+/).click();
  await expect(button(page, /Too few to compare/).first()).toBeVisible();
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
