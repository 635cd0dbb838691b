import {act, screen, waitFor} from '@testing-library/react-native';
import {engine} from '../src/services/engine';
import {notifications, phoneForTests} from './support/phone';

const phone = phoneForTests();

/** A shop in which one sale takes each of these items below its minimum. */
async function shopNearlyOutOf(...names) {
  const shop = await phone.server().addShop();
  const products = [];
  for (const name of names) {
    const {id: itemId} = await shop.addItem({name, minLevel: 9300});
    await shop.deliver([{itemId, qty: 9500, total: 1000}]);
    const recipe = [{itemId, qtyPerPortion: 400}];
    products.push(await shop.addProduct({name, recipe}));
  }
  await phone.open(shop);
  await waitFor(() =>
    expect(
      engine.state.getState().workspace.notes.state.getState(),
    ).toHaveProperty([`lastAlert ${shop.id}`]),
  );
  return {shop, products};
}

const titles = () => notifications.shown.map(({title}) => title);

test('an alert is shown once, also after a restart, and a tap opens its item', async () => {
  const {shop, products} = await shopNearlyOutOf('Milk', 'Cream');
  await shop.sell(products[0]);
  await waitFor(() => expect(titles()).toHaveLength(1));
  await phone.restart();
  await screen.findByLabelText('Test Shop, switch shop');
  await shop.sell(products[1]);
  await waitFor(() =>
    expect(titles()).toEqual([
      expect.stringContaining('Milk'),
      expect.stringContaining('Cream'),
    ]),
  );
  await act(async () => notifications.tap(notifications.shown[0]));
  await screen.findByRole('heading', {name: 'Milk'});
});

test('many alerts missed while offline become one', async () => {
  const {shop, products} = await shopNearlyOutOf('A', 'B', 'C', 'D', 'E');
  await phone.setOnline(false);
  for (const product of products) await shop.sell(product);
  await phone.setOnline(true);
  await waitFor(() => expect(titles()).toEqual(['5 low-stock alerts']));
});

test('with notifications denied, an alert still shows in the open app', async () => {
  notifications.permission = 'denied';
  const {shop, products} = await shopNearlyOutOf('Milk');
  await shop.sell(products[0]);
  await screen.findByRole('button', {name: 'Open'});
  expect(titles()).toEqual([]);
});
