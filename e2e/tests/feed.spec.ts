import {
  button,
  checkScreen,
  dialog,
  expect,
  figure,
  pick,
  tab,
  test,
  text,
  textbox,
  toggle,
} from '../support';

test.use({serverOptions: {now: '2026-03-11T15:00:00Z'}});

const at = (time, day = 11) => `2026-03-${day}T${time}:00+01:00`;
const send = (shop, ...orders) => shop.call('sendOrders', {body: {orders}});

test('the dashboard points at what the service sent wrong, and each cause leads to its cure', async ({
  page,
  open,
  shop,
}) => {
  const mia = await shop.create('createStaff', {displayName: 'Mia'});
  const tea = await shop.addProduct({name: 'Tea'});
  const shifts = [
    {
      id: 's',
      staffId: mia.id,
      openedAt: at('07:00'),
      closedAt: at('15:00'),
      cashOpen: 0,
    },
  ];
  await shop.call('sendShifts', {body: {shifts}});
  await open();
  await expect(figure(page, 'Orders: 0')).toBeVisible();
  await expect(button(page, /Pre-order service/)).toHaveCount(0);

  const order = await shop.sell(tea, 1, {
    staffId: 'emp-7',
    shiftId: 'till-2',
    payment_method: 'cash',
  });
  await send(shop, {...order, total: 1});
  await expect(button(page, /5 things to check/)).toBeVisible();
  await checkScreen(page, 'dashboard-feed');
  await button(page, /5 things to check/).click();
  await expect(figure(page, 'Last order: Today, 16:00')).toBeVisible();
  await expect(figure(page, 'Last rating: None yet')).toBeVisible();
  await checkScreen(page, 'feed');

  await button(page, /Unknown barista/).click();
  await checkScreen(page, 'feed-warning');
  await button(page, 'Match or add the barista').click();
  await pick(page, 'Barista', 'Someone new');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a name')).toBeVisible();
  await textbox(page, 'Name').fill('Zoe');
  await checkScreen(page, 'feed-match');
  await page.route(
    '**/feed/matches',
    route =>
      route.fulfill({
        status: 500,
        json: {code: 'internal', message: 'Try again.'},
      }),
    {times: 1},
  );
  await button(page, 'Save').click();
  await button(dialog(page, 'Match the barista'), 'Retry').click();
  await expect(button(page, /Zoe.*emp-7/)).toBeVisible();
  expect((await shop.call('listStaff')).items).toHaveLength(2);

  await button(page, /Unknown shift/).click();
  await button(page, 'Match the shift').click();
  await pick(page, 'Shift', 'Mia');
  await button(page, 'Save').click();
  await expect(button(page, /Sent as “till-2”/)).toBeVisible();
  expect((await shop.call('listShifts')).items[0].ordersServed).toBe(1);
  await button(page, 'Undo the match of till-2').click();
  await button(page, 'Undo match').click();

  for (const cause of [/another total/, /payment_method/, /Unknown shift/]) {
    await button(page, cause).click();
    await button(page, 'Dismiss').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await button(page, 'Show 3 dismissed').click();
  await page.emulateMedia({colorScheme: 'dark'});
  await button(page, /another total/).click();
  await checkScreen(page, 'feed-rejection');
  await button(page, 'Close').click();
  await button(page, /Tea has no recipe/).click();
  await button(page, 'Add the recipe').click();
  await expect(textbox(page, 'Name')).toHaveValue('Tea');
});

test('a shift shows its overlap, tips and orders, and is checked offline', async ({
  page,
  context,
  open,
  shop,
}) => {
  const mia = await shop.create('createStaff', {displayName: 'Mia'});
  const theo = await shop.create('createStaff', {displayName: 'Theo'});
  const shifts = [
    {
      id: 'long',
      staffId: mia.id,
      openedAt: at('22:00', 10),
      closedAt: at('15:00'),
    },
    {
      id: 'cover',
      staffId: theo.id,
      openedAt: at('11:00'),
      closedAt: at('11:30'),
    },
  ].map(shift => ({...shift, cashOpen: 5000, cashClose: 4900}));
  await shop.call('sendShifts', {body: {shifts}});
  const options = [
    {optionId: 'oat', name: 'Oat milk'},
    {optionId: 'shot', name: 'Extra shot', qty: 2},
  ];
  const order = {
    placedAt: at('09:00'),
    total: 1200,
    lines: [
      {
        productId: 'latte',
        name: 'Latte',
        size: 'Large',
        qty: 2,
        price: 500,
        options,
      },
      {name: '', qty: 1, price: 200},
    ],
  };
  await send(
    shop,
    {
      ...order,
      id: 'A',
      status: 'completed',
      paymentMethod: 'Gift card',
      tax: 200,
      tip: 100,
      refunds: [{id: 'r', amount: 500, at: at('09:10')}],
    },
    {...order, id: 'B', status: 'refunded'},
  );
  await open('Finance');
  await expect(
    figure(page, 'Revenue: €12.00, Plus €1.00 in tips'),
  ).toBeVisible();
  await expect(figure(page, 'Net: €7.00')).toBeVisible();
  await checkScreen(page, 'finance-tips');
  await button(page, /^\d+ sales? /).click();
  await expect(button(page, /Sale.*Gift card.*Tip €1.00/)).toBeVisible();
  await button(page, 'Back').click();

  await tab(page, 'Staff').click();
  await tab(page, 'Shifts').click();
  await button(page, /Mia.*Over 16 hours.*Overlap/).click();
  await expect(button(page, /Overlaps Theo’s shift/)).toBeVisible();
  await expect(figure(page, 'Tips: €1.00')).toBeVisible();
  await checkScreen(page, 'shift-overlap');
  await context.setOffline(true);
  await toggle(page, 'I have checked this shift').click();
  await expect(toggle(page, 'I have checked this shift')).toBeChecked();
  await context.setOffline(false);
  await expect
    .poll(
      async () => (await shop.call('getShift', {params: {id: 'long'}})).checked,
    )
    .toBe(true);

  await button(page, 'Orders served: 1').click();
  await expect(button(page, /Never completed/)).toBeVisible();
  await checkScreen(page, 'shift-orders');
  await button(page, /Partly refunded/).click();
  await expect(text(page, /^\+ Oat milk\s\+ 2 × Extra shot$/)).toBeVisible();
  for (const fact of [
    '1 × Custom amount: €2.00',
    'Tax included: €2.00',
    'Tip, on top: €1.00',
    'Today, 09:10: −€5.00',
    'Left after refunds: €7.00',
  ])
    await expect(figure(page, fact)).toBeVisible();
  await checkScreen(page, 'order-refunded');
});
