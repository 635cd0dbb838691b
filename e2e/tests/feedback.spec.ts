import {at, line, order, rating, withTeam} from '../../server/test/teamShop';
import {
  button,
  checkScreen,
  expect,
  figure,
  pick,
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
  await expect(text(page, arabic)).toBeVisible();
  await back(page);
  await expect(cards(page)).toHaveCount(2);
  expect(await team.feedback('on-a')).toMatchObject({
    reviewed: true,
    note: 'Spoke to Mia',
  });

  await page.getByRole('checkbox', {name: 'Not reviewed'}).click();
  await pick(page, 'Rating', 'All ratings');
  await expect(cards(page)).toHaveCount(4);
  await expect(figure(page, '1 star: 3')).toBeVisible();
  await expect(
    figure(page, 'Average: 2.0 from 4 ratings, All time'),
  ).toBeVisible();
  await checkScreen(page, 'feedback-list');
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

test('a backlog is searched, sorted into reasons and reviewed many at once', async ({
  page,
  open,
  shop,
}) => {
  const team = await withTeam(shop);
  const box = name => page.getByRole('checkbox', {name});
  await team.send('shifts', {
    id: 's',
    staffId: team.theo,
    openedAt: at('07:00', '2026-07-13'),
    closedAt: at('15:00', '2026-07-13'),
    cashOpen: 0,
    cashClose: 0,
  });
  const lines = [
    {...line('Latte'), options: [{optionId: 'oat', name: 'Oat milk'}]},
  ];
  await team.send('orders', order('a', at('09:00', '2026-07-13'), {lines}));
  await team.rate(team.mia, Array(203).fill(2), at('08:00', '2026-07-10'));
  const cold = rating('a', 1, at('08:15'), {
    comment: 'No wait at all, but my latte was stone cold',
  });
  await team.send('feedback', cold);
  await open();
  await button(page, /^Negative feedback: 204/).click();
  await expect(text(page, '204 ratings')).toBeVisible();
  await pick(page, 'Reason', 'Wait');
  await expect(
    text(page, '204 negative ratings wait outside it.'),
  ).toBeVisible();
  await button(page, 'Show all to review').click();

  await button(page, 'Select').click();
  await box(/of 5 stars/)
    .nth(1)
    .click();
  await expect(button(page, 'Mark 1 reviewed')).toBeVisible();
  await box('Select all 204').click();
  await box(/stone cold/).click();
  await checkScreen(page, 'feedback-select');
  await team.rate(team.mia, [3], at('08:00', '2026-07-09'));
  await expect(box('Select all 205')).toBeVisible();
  await button(page, 'Mark 203 reviewed').dblclick();
  await expect(text(page, '203 ratings marked reviewed')).toBeVisible();
  await expect(cards(page)).toHaveCount(2);
  await button(page, 'Undo').click();
  await expect(text(page, '205 ratings')).toBeVisible();

  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('STON');
  await expect(cards(page)).toHaveCount(1);
  await expect(cards(page)).toContainText(
    /Temperature \(suggested\).*Oat milk/,
  );
  await checkScreen(page, 'feedback-search');
  await cards(page).click();
  await expect(box('Temperature')).toBeChecked();
  await box('Taste').click();
  await box('Temperature').click();
  await expect
    .poll(() => team.feedback(cold.id))
    .toMatchObject({reasons: ['taste'], reasonsFrom: 'owner'});

  await button(page, /^Shift from Yesterday/).click();
  await expect(cards(page)).toContainText('Today, 08:15');
  await back(page);
  await team.send('feedback', {...cold, withdrawn: true, revision: 2});
  await expect(text(page, 'The customer withdrew this rating.')).toBeVisible();

  await team.send(
    'feedback',
    rating('b', 2, at('09:00', '2026-07-12'), {
      comment: 'Slow, and a rude barista',
    }),
    rating('c', 2, at('09:00', '2026-07-01'), {comment: 'Slow'}),
  );
  await back(page);
  await button(page, 'Close search').click();
  await back(page);
  await tab(page, 'Staff').click();
  await pick(page, 'Period', 'Last 7 days');
  await button(page, 'No reason given: 204, was 0').scrollIntoViewIfNeeded();
  await checkScreen(page, 'reasons');
  await button(page, 'Wait: 1, was 1').click();
  await expect(button(page, 'Period: Last 7 days')).toBeVisible();
  await expect(cards(page)).toHaveCount(1);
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
  await expect(textbox(page, 'Private note')).toHaveValue('New grinder');
  await button(page, 'Mark reviewed').click();
  await expect(page.getByRole('img', {name: '2 of 5 stars'})).toBeVisible();
  await button(page, 'Mark reviewed').click();
  await expect(text(page, 'Nothing left to review')).toBeVisible();
  await back(page);
  await expect(button(page, /^Negative feedback: 0/)).toBeVisible();

  // A note from another phone is no conflict with marking it reviewed.
  const [, {id}] = await team.list('listFeedback');
  await team.call('updateFeedback', {
    params: {id},
    body: {version: 1, note: 'Refunded'},
  });
  await page.context().setOffline(false);
  await expect
    .poll(() => team.list('listFeedback'))
    .toMatchObject([
      {reviewed: true, note: 'New grinder'},
      {reviewed: true, note: 'Refunded'},
    ]);
});

test('an alert raised while the app was closed arrives at the next opening', async ({
  page,
  open,
  shop,
  server,
}) => {
  const team = await withTeam(shop);
  const caughtUp = page.waitForResponse(/\/alerts/);
  const prefetched = page.waitForResponse(/reports\/baristas/);
  await open();
  await Promise.all([caughtUp, prefetched]);
  await page.goto('about:blank');
  await team.send('feedback', rating('a', 1, NOW, {staffId: team.mia}));
  await page.goto(server.url);
  await expect(text(page, '1-star rating for Mia')).toBeVisible();
});
