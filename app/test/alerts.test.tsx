import {toIso} from '@coffee/domain';
import {
  act,
  cleanup,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {rating, withTeam} from '../../server/test/teamShop';
import {currentWorkspace, engine} from '../src/services/engine';
import {useStartUp} from '../src/store/session';
import {notifications, phoneForTests} from './support/phone';
import {
  BackgroundTaskResult,
  wakeInBackground,
} from './support/standIns/background';
import {setConnected} from './support/standIns/network';

const phone = phoneForTests();

async function press(name) {
  const button = await screen.findByRole('button', {name});
  await act(async () => void fireEvent.press(button));
}
const now = () => toIso(phone.server().clock.now());

async function openAndListen(shop) {
  await phone.open(shop);
  await waitFor(() =>
    expect(currentWorkspace().notes.state.getState()).toHaveProperty(
      'alertsSince',
    ),
  );
}

async function closeApp() {
  cleanup();
  await engine.stop();
  useStartUp.setState({status: 'opening'});
}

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
  await openAndListen(shop);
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

test('15 low ratings while the app was closed are announced as 15', async () => {
  const shop = await withTeam(await phone.server().addShop());
  await openAndListen(shop);
  await closeApp();
  await shop.rate(shop.mia, Array(12).fill(2), now());
  await shop.rate(shop.mia, [1, 2, 3], now());
  await phone.restart();
  await screen.findByText(/^15 low ratings/);
  await waitFor(() => expect(titles()).toEqual(['15 low ratings']));
});

test('alerts that come together or soon after stay on screen together, and open the inbox', async () => {
  const shop = await withTeam(await phone.server().addShop());
  await openAndListen(shop);
  await shop.rate(shop.mia, [2, 1, 3], now());
  await screen.findByText(/^3 low ratings\s• 1-star.*\s• 2-star.*\s• 3-star/);
  await shop.rate(shop.theo, [3], now());
  await screen.findByText(/^4 low ratings\s• 1-star/);
  await press('Open');
  await screen.findByText('4 unread');
});

test('another shop’s alert names it, and asks before it drops a half-typed note', async () => {
  const shop = await withTeam(await phone.server().addShop());
  await openAndListen(shop);
  const kiosk = await withTeam(await shop.owner.addShop({name: 'Kiosk'}));
  await shop.send('feedback', rating('a', 2, now()));
  await press('Open');
  fireEvent.changeText(
    await screen.findByLabelText('Private note'),
    'Spoke to',
  );

  await kiosk.send('feedback', rating('b', 1, now(), {comment: 'Burnt'}));
  await screen.findByText(/^1-star rating at Kiosk/);
  await press('Open');
  await press('Keep editing');
  expect(screen.getByDisplayValue('Spoke to')).toBeOnTheScreen();

  const notification = notifications.shown.at(-1);
  expect(notification.subtitle).toBe('Kiosk');
  await act(async () => notifications.tap(notification));
  await press('Discard and switch');
  await screen.findByText('Switched to Kiosk');
  await screen.findByRole('button', {name: 'Mark reviewed'});
  await screen.findByText(/Burnt/);
});

test('with the app closed, the background task sends the outbox and shows what that raises, once', async () => {
  const {shop, products} = await shopNearlyOutOf('Milk');
  const milk = await shop.item({id: products[0].recipe[0].itemId});
  await phone.setOnline(false);
  await act(() =>
    currentWorkspace().createSave(() => ({
      shop,
      items: () => new Map([[milk.id, milk]]),
      keepers: () => new Map(),
    }))('createMovement', {itemId: milk.id, qty: -500, reason: 'spilled'}),
  );
  await closeApp();
  const {Success, Failed} = BackgroundTaskResult;
  expect(await wakeInBackground()).toEqual([Failed]);

  setConnected(true);
  expect(await wakeInBackground()).toEqual([Success]);
  expect(await wakeInBackground()).toEqual([Success]);
  expect((await shop.item(milk)).balance).toBe(9000);
  expect(titles()).toEqual(['Milk is low']);
});
