import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {phoneForTests} from './support/phone';

const phone = phoneForTests();
const press = async (label: string) =>
  fireEvent.press(await screen.findByLabelText(label));

test('an expense added in airplane mode survives the app being killed, and syncs once', async () => {
  const shop = await phone.server().addShop();
  const expenses = async () => (await shop.call('listTransactions')).items;
  await phone.open(shop);
  await press('Finance');
  await screen.findByLabelText('Net: €0.00');
  await phone.setOnline(false);
  await press('Add expense');
  fireEvent.changeText(await screen.findByLabelText(/^Amount/), '12.50');
  await press('Save');
  await screen.findByLabelText('Net: −€12.50');

  await phone.restart();
  await press('Finance');
  await screen.findByLabelText('Net: −€12.50');
  await screen.findByText(/^Offline – last updated \d\d:\d\d/);
  expect(await expenses()).toEqual([]);

  await phone.setOnline(true);
  await waitFor(() => expect(screen.queryAllByText(/waiting/i).length).toBe(0));
  expect(await expenses()).toMatchObject([{amount: 1250}]);
  await screen.findByLabelText('Net: −€12.50');
});
