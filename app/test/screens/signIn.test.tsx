import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import {Linking} from 'react-native';
import {appLinkOf, readSignInLink} from '../../src/features/auth/signInLink';
import {serverAddress} from '../../src/features/auth/serverAddress';
import {phoneForTests} from '../support/phone';

const mailed: string[] = [];
const phone = phoneForTests({
  sendMagicLink: async (_, link) => void mailed.push(link),
});

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', {name}));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test('signs in with a password, and stays signed in after a restart', async () => {
  const {owner} = await phone.server().addShop();
  const keep = jest.spyOn(SecureStore, 'setItemAsync');
  await phone.open();
  await type('E-mail', ` ${owner.email.toUpperCase()} `);
  await type('Password', 'not the password');
  await press('Sign in');
  expect(await screen.findByRole('alert')).toHaveTextContent(/password/i);

  await phone.setOnline(false);
  await type('Password', owner.password);
  await press('Sign in');
  await screen.findByText(/^Connect to sign in/);

  await phone.setOnline(true);
  await press('Sign in');
  await screen.findByLabelText('Revenue: €0.00');
  expect(keep).toHaveBeenCalledWith(
    expect.any(String),
    expect.stringContaining('refreshToken'),
    ...keep.mock.calls[0].slice(2),
  );

  await phone.restart();
  expect(
    await screen.findByLabelText('Test Shop, switch shop'),
  ).toBeOnTheScreen();
});

test('a new owner gives the server’s address and creates a shop with the device’s presets', async () => {
  const owner = await phone.server().addOwner();
  await phone.open();
  await press('Change server');
  await type('Server address', 'not an address');
  await type('E-mail', owner.email);
  await type('Password', owner.password);
  await press('Sign in');
  await screen.findByText(/^Enter an address such as/);
  await type('Server address', `${phone.server().url.replace('http://', '')}/`);
  await press('Sign in');

  await press('Create shop');
  await type('Name', 'Corner Café');
  await press('Create shop');
  await screen.findByLabelText('Corner Café, switch shop');
  expect((await owner.call('listShops')).items).toMatchObject([
    {name: 'Corner Café', currency: 'EUR', timeZone: 'Europe/Berlin'},
  ]);
});

test('the link scheme signs in after a tap', async () => {
  const {owner} = await phone.server().addShop();
  const listen = jest.spyOn(Linking, 'addEventListener').mockClear();
  await phone.open();
  await type('E-mail', owner.email);
  await press('E-mail me a sign-in link');
  await screen.findByText(/a sign-in link is on its way/);
  await waitFor(() => expect(mailed).toHaveLength(1));

  const url = appLinkOf(readSignInLink(mailed[0]).token, phone.server().url);
  act(() => listen.mock.calls.forEach(([, listener]) => listener({url})));
  await press('Sign in with this link');
  await press('Set a password');
  expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
});

test.each([
  ['shop.example.com', 'https://shop.example.com'],
  [' HTTPS://Shop.Example.com:8443/#magic=x ', 'https://shop.example.com:8443'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['till.local:3000/', 'http://till.local:3000'],
  ['https://10.0.0.2', 'https://10.0.0.2'],
  ['10.example.com', 'https://10.example.com'],
  ['http://shop.example.com', undefined],
  ['ftp://shop.example.com', undefined],
  ['me@shop.example.com', undefined],
  ['', undefined],
])('the address %j is read as %s', (typed, origin) => {
  expect(serverAddress.safeParse(typed).data).toBe(origin);
});
