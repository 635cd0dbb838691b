import {act, fireEvent, screen} from '@testing-library/react-native';
import {currentWorkspace} from '../../src/services/engine';
import {phoneForTests} from '../support/phone';

const phone = phoneForTests();
const press = async name =>
  void fireEvent.press(await screen.findByRole('button', {name}));

test('an open app whose account is deleted elsewhere leaves it and says why', async () => {
  const shop = await phone.server().addShop();
  await phone.open(shop);
  await shop.owner.call('deleteAccount', {body: {shopName: shop.name}});
  await screen.findByText(/Your account is deleted/);
  expect(screen.queryByText(/Your sign-in has ended/)).toBeNull();
});

test('signing out asks about a draft, but not about a count that the server has', async () => {
  const shop = await phone.server().addShop();
  await phone.open(shop);
  const keep = (name, draft) =>
    act(() => currentWorkspace().drafts.set(`${shop.id} ${name}`, draft));
  await keep('count', {milk: {counted: 5, sent: true}});
  await keep('delivery', {supplier: 'Dairy'});
  await press('Settings');
  await press(/Sign out/);
  await screen.findByText('Sign out and lose an unfinished delivery?');
  await press('Stay signed in');

  await keep('delivery', undefined);
  await press(/Sign out/);
  await screen.findByRole('button', {name: 'Sign in'});
});
