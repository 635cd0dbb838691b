import {act, screen, waitFor} from '@testing-library/react-native';
import {AppState, Linking, Platform} from 'react-native';
import {press, type} from './support/gestures';
import {phoneForTests} from './support/phone';
import {photos} from './support/standIns/photos';

const phone = phoneForTests();
const HINT = /access is off\. To enable it, allow .* in Settings/;

async function startProduct(answer) {
  Object.assign(photos, {
    answer,
    status: {camera: 'undetermined', library: 'undetermined'},
  });
  const shop = await phone.server().addShop();
  await shop.create('createCategory', {name: 'Coffee'});
  await phone.open(shop);
  await press('Menu', 'tab');
  await press('Add product');
  await type('Name', 'Latte');
  await type('Price', '3.50');
  return shop;
}

async function saveProduct(shop) {
  await press('Save');
  await screen.findByText('Product saved');
  return (await shop.call('listProducts')).items[0];
}

test('check 12: with access denied, the field says how to enable it and the product saves', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const shop = await startProduct('denied');
  expect(screen.queryByText(HINT)).toBeNull();
  // Android's picker needs no permission, so only its camera can be denied.
  await press(
    Platform.OS === 'ios'
      ? 'Choose photo from library'
      : 'Take photo with camera',
  );
  await screen.findByText(HINT);
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(await saveProduct(shop)).toMatchObject({
    name: 'Latte',
    photoUrl: null,
  });
});

test('once allowed in Settings, the hint goes and the camera’s photo is uploaded', async () => {
  const shop = await startProduct('denied');
  await press('Take photo with camera');
  await screen.findByText(HINT);
  photos.answer = photos.status.camera = 'granted';
  const [, onChange] = AppState.addEventListener.mock.calls.findLast(
    ([event]) => event === 'change',
  );
  await act(async () => onChange('active'));
  await waitFor(() => expect(screen.queryByText(HINT)).toBeNull());

  await press('Take photo with camera');
  await press('Capture');
  await screen.findByLabelText('Remove photo');
  expect(photos.resizedTo).toEqual({width: 1280});
  const {photoUrl} = await saveProduct(shop);
  const id = photoUrl.replace('/photos/', '');
  const {status} = await shop.owner.attempt('getPhoto', {params: {id}});
  expect(status).toBe(200);
});
