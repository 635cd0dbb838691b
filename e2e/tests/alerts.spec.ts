import {DAY, MINUTE, toIso} from '@coffee/domain';
import {startMailServer} from '../../server/test/ops/mailServer';
import {rating, withTeam} from '../../server/test/teamShop';
import {button, checkScreen, expect, heading, test} from '../support';
import {text, toggle} from '../support';

test('the bell holds every shop’s alerts, read or not, and each opens in its shop', async ({
  page,
  open,
  server,
  owner,
  shop,
}) => {
  const cafe = await withTeam(shop);
  await open();
  await button(page, 'Alerts').click();
  await expect(text(page, 'No alerts yet')).toBeVisible();
  await checkScreen(page, 'alerts-empty');
  await button(page, 'Alert settings').click();
  await expect(toggle(page, 'Alerts by e-mail')).toBeDisabled();
  await expect(text(page, 'not set up to send e-mail')).toBeVisible();
  await expect(text(page, 'not set up to send pushes')).toBeVisible();
  await page.goto('about:blank');

  const name = 'The Little Kiosk by the Harbour Station, Platform Nine';
  const kiosk = await owner.addShop({name});
  const rate = (id, stars, comment) =>
    cafe.send(
      'feedback',
      rating(id, stars, toIso(server.clock.now()), {
        staffId: cafe.mia,
        comment,
      }),
    );
  await rate('a', 3, 'A long wait, and then the lid came off. '.repeat(5));
  server.clock.advance(DAY);
  await rate('b', 1, 'Burnt');
  server.clock.advance(MINUTE);
  const milk = await kiosk.addItem({minLevel: 900});
  await kiosk.deliver([{itemId: milk.id, qty: 1000, total: 119}]);
  const recipe = [{itemId: milk.id, qtyPerPortion: 200}];
  await kiosk.sell(await kiosk.addProduct({recipe}));

  await page.goto(server.url);
  await expect(text(page, '2 low ratings and 1 low-stock alert')).toBeVisible();
  await checkScreen(page, 'alerts-bell');
  await button(page, 'Alerts, 3 unread').click();
  await expect(button(page, /Unread/)).toHaveCount(3);
  await button(page, /^Milk is low.*Unread.*Little Kiosk/).dblclick();
  await expect(heading(page, 'Milk')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, '2 unread')).toBeVisible();
  await checkScreen(page, 'alerts');
  await page.emulateMedia({colorScheme: 'dark'});
  await checkScreen(page, 'alerts-dark');

  await button(page, 'Mark all read').dblclick({delay: 60});
  await expect(button(page, /Unread/)).toHaveCount(0);
  await expect(button(page, /star rating.*Test Shop/)).toHaveCount(2);
  await button(page, 'Back').click();
  await expect(button(page, `${name}, switch shop`)).toBeVisible();
  await expect(button(page, 'Alerts')).toBeVisible();
  await checkScreen(page, 'alerts-long-name');
});

const withMail = test.extend({
  // eslint-disable-next-line no-empty-pattern
  async serverOptions({}, use) {
    const smtp = await startMailServer();
    await use({env: {SMTP_URL: smtp.url}});
    await smtp.stop();
  },
});

withMail('e-mail has a switch of its own', async ({page, open, owner}) => {
  await open();
  await button(page, 'Settings').click();
  await expect(text(page, `go to ${owner.email}`)).toBeVisible();
  await button(page, 'Change password').scrollIntoViewIfNeeded();
  await checkScreen(page, 'alert-channels');
  await toggle(page, 'Alerts by e-mail').click();
  await expect(toggle(page, 'Alerts by e-mail')).not.toBeChecked();
  expect((await owner.call('getAlertChannels')).byMail).toBe(false);
});
