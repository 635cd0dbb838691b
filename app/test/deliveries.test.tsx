import {screen, waitFor} from '@testing-library/react-native';
import {press, type} from './support/gestures';
import {phoneForTests} from './support/phone';

const phone = phoneForTests({now: '2026-07-13T07:00:00Z'});
const CASE = {name: 'case', qty: 12000};

async function openForm() {
  await press('Stock', 'tab');
  await press('Register delivery');
}

async function typeInvoice() {
  await type('Supplier', 'Dairy');
  await press('Add item');
  await press(/^Milk/, 'radio');
  await type('Quantity of Milk', '2');
  await type('Line total of Milk', '28.56');
}

test('an invoice typed before the app is closed is saved after it opens again', async () => {
  const shop = await phone.server().addShop();
  const milk = await shop.addItem({packs: [CASE]});
  await phone.open(shop);
  await openForm();
  await typeInvoice();
  await press('Choose photo from library');
  await screen.findByLabelText('Remove photo');

  await phone.restart();
  await openForm();
  expect(
    await screen.findByLabelText('Price per case of Milk'),
  ).toHaveDisplayValue('14.28');
  await press('Save');
  await screen.findByText('Delivery saved');
  expect(await shop.item(milk)).toMatchObject({balance: 24000, avgCost: 0.119});
  expect((await shop.call('listDeliveries')).items).toMatchObject([
    {total: 2856, photoUrl: expect.stringContaining('/photos/')},
  ]);
});

test('offline, goods that this morning’s count included are not added twice', async () => {
  const shop = await phone.server().addShop();
  const milk = await shop.addItem({packs: [CASE]});
  await shop.count([{itemId: milk.id, counted: 24000}]);
  phone.server().clock.advance(3_600_000);
  await phone.open(shop);
  await openForm();
  await screen.findByRole('button', {name: 'Save', disabled: false});
  await phone.setOnline(false);
  await typeInvoice();
  await press('Save');
  await press('Yes, they were counted');
  await screen.findByText(/stays as counted.*variance changes/);

  await phone.setOnline(true);
  await waitFor(async () =>
    expect((await shop.call('listDeliveries')).items).toHaveLength(1),
  );
  expect((await shop.item(milk)).balance).toBe(24000);
});
