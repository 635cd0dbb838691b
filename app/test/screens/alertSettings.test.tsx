import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {notifications, phoneForTests} from '../support/phone';

const phone = phoneForTests();
const toggle = (name: string) => screen.getByRole('switch', {name});

async function openSettings(permission) {
  const shop = await phone.server().addShop();
  notifications.permission = permission;
  await phone.open(shop);
  fireEvent.press(screen.getByRole('button', {name: 'Settings'}));
  return shop;
}

test('denied notifications disable the toggles until they are allowed in the phone’s settings', async () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  const shop = await openSettings('denied');
  await screen.findByRole('button', {name: 'Open settings'});
  expect(toggle('Low stock')).toBeDisabled();
  expect(toggle('Low ratings')).toBeDisabled();

  notifications.permission = 'granted';
  await act(async () => listen.mock.calls.at(-1)[1]('active'));
  await waitFor(() => expect(toggle('Low ratings')).toBeEnabled());
  fireEvent.press(toggle('Low ratings'));
  await waitFor(() => expect(toggle('Low ratings')).not.toBeChecked());
  expect(await shop.call('getShop')).toMatchObject({
    lowStockAlerts: true,
    feedbackAlerts: false,
  });
});

test.each([
  ['granted', false],
  ['denied', true],
] as const)('asking, answered with %s', async (answer, disabled) => {
  notifications.answer = answer;
  await openSettings('undetermined');
  fireEvent.press(await screen.findByRole('button', {name: 'Allow'}));
  await waitFor(() =>
    expect(screen.queryByRole('button', {name: 'Allow'})).toBeNull(),
  );
  expect(
    screen.queryAllByRole('switch', {disabled, name: /^Low/}),
  ).toHaveLength(2);
});
