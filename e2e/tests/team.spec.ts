import {HOUR, toIso} from '@coffee/domain';
import {prepareDemo} from '../../server/src/demo';
import {COACHED_BARISTA, WEAK_DRINK} from '../../server/src/demo/catalogue';
import {at, order, rating, withTeam} from '../../server/test/teamShop';
import {
  button,
  checkScreen,
  dialog,
  expect,
  figure,
  heading,
  openSignedIn,
  pick,
  radio,
  tab,
  test,
  text,
  textbox,
} from '../support';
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

test('the demo’s weak drink, hard rush and coached barista are all that is worth a look', async ({
  page,
  server,
}) => {
  test.slow();
  await openSignedIn(page, server, await prepareDemo(server.services));
  await expect(button(page, /^Revenue/)).toBeVisible();
  await tab(page, 'Staff').click();
  await expect(heading(page, 'Worth a look')).toBeVisible();
  await expect(text(page, /Below the others|Slipping|need help/)).toHaveCount(
    0,
  );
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

  await button(page, /^Weekdays 08:00 – 09:00 are rated low/).click();
  await expect(heading(page, 'Hard hours')).toBeVisible();
  await checkScreen(page, 'times');
  await back(page);

  await button(
    page,
    new RegExp(`^${COACHED_BARISTA}’s ratings are improving`),
  ).click();
  await expect(
    text(page, /^\d\.\d, where others get \d\.\d on the same hours and drinks/),
  ).toBeVisible();
  await checkScreen(page, 'barista');
  await button(
    page,
    /Went through steaming.*Better after/,
  ).scrollIntoViewIfNeeded();
  await checkScreen(page, 'barista-coaching');
  await button(page, /^Show all \d+/).click();
  await expect(button(page, /Too few to compare/).first()).toBeVisible();
  await back(page);
  await tab(page, 'Drinks').click();
  await expect(button(page, /Low for everyone/)).toHaveCount(1);
  await checkScreen(page, 'drinks');
});

test('the period follows the owner down, and leads to a past barista’s last weeks', async ({
  page,
  open,
  shop,
}) => {
  const team = await withTeam(shop);
  const displayName =
    'Wolfeschlegelsteinhausenbergerdorffvoralternwarengewissenhaf';
  const update = (id, body) =>
    shop.call('updateStaff', {params: {id}, body: {version: 1, ...body}});
  await team.rate(team.mia, Array(12).fill(2), at('09:00', '2026-05-20'));
  await team.rate(team.theo, Array(12).fill(5), at('09:00', '2026-05-20'));
  await update(team.mia, {displayName});
  await update(team.theo, {active: false});
  await open('Staff');
  await button(page, /^Theo.*No work in this period/).click();
  await expect(
    text(page, 'Their last shift or rating: Wed 20 May'),
  ).toBeVisible();
  await checkScreen(page, 'barista-past');
  await button(page, 'Show their last 30 days').click();
  await expect(figure(page, /5.0 from 12 ratings/).first()).toBeVisible();
  await back(page);

  await pick(page, 'Period', 'Last 90 days');
  await expect(
    button(page, /^Wolfe.* is rated below the others/),
  ).toBeVisible();
  await checkScreen(page, 'staff-below');
  await button(page, /^Feedback.*3.5 from 24 ratings · Last 90 days/).click();
  await expect(button(page, 'Period: Last 90 days')).toBeVisible();
  await back(page);
  await button(page, 'Compare').click();
  await expect(
    button(page, /^Wolfe.*, below the others: 2.0 from 12/),
  ).toBeVisible();
  await checkScreen(page, 'compare');
});

test('a coaching note is written offline, mended and deleted, and stays out of the shared summary', async ({
  page,
  open,
  shop,
  context,
}) => {
  const team = await withTeam(shop);
  const comments = [
    [5, 'Lovely and quick'],
    [5, 'Thanks from Anna'],
    [2, 'Barely warm', ['temperature']],
  ] as const;
  await team.rate(team.theo, [1], at('09:00'));
  for (const [stars, comment, reasons] of comments) {
    await team.send('orders', order(comment, at('09:00'), {staffId: team.mia}));
    await team.send(
      'feedback',
      rating(comment, stars, at('09:30'), {
        comment,
        reasons,
        customerFirstName: 'Anna',
      }),
    );
  }
  const notes = () => team.list('listNotes');
  await open('Staff');
  await button(page, /^Mia: 4.0 from 3/).click();
  await expect(text(page, '“Lovely and quick”')).toBeVisible();
  await button(page, 'Add note').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Write the note')).toBeVisible();
  await goOffline(page);
  await textbox(page, 'Note').fill('Talked about mlik');
  await radio(page, 'Temperature').click();
  await button(page, 'Add a rating').click();
  await radio(page, /^2 stars/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await checkScreen(page, 'note');
  await button(page, 'Save').click();
  await button(page, /Temperature · 1 rating.*Talked about mlik/).click();
  await textbox(page, 'Note').fill('Talked about milk');
  await button(page, 'Save').click();
  await expect(button(page, /Talked about milk/)).toBeVisible();
  await context.setOffline(false);
  await expect.poll(notes, {timeout: 30_000}).toMatchObject([
    {
      text: 'Talked about milk',
      reason: 'temperature',
      feedbackIds: ['on-Barely warm'],
    },
  ]);

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Share a summary').click();
  await expect(textbox(page, 'Summary')).toBeVisible();
  await checkScreen(page, 'summary');
  await button(page, 'Share').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  expect(shared).toMatch(
    /^Mia, .*4.0 from 3 ratings.*Lovely and quick.*Temperature: 1/s,
  );
  expect(shared).not.toMatch(/Anna|Theo|milk|others/);

  await button(page, /Talked about milk/).click();
  await button(page, 'Delete note').click();
  await button(dialog(page, /^Delete/), 'Delete').click();
  await expect(text(page, 'Note a talk or a training')).toBeVisible();
  expect(await notes()).toEqual([]);
});
