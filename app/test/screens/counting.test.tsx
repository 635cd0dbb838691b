import {MINUTE, toIso} from '@coffee/domain';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {currentWorkspace} from '../../src/services/engine';
import {phoneForTests} from '../support/phone';

const phone = phoneForTests();
const field = (label: string) => screen.findByLabelText(label);
const press = async (label: string) => fireEvent.press(await field(label));
const linesOnServer = async shop =>
  (await shop.call('listCounts')).items[0]?.lines;

test('figures that the first release kept in ml and g stay in ml and g', async () => {
  const shop = await phone.server().addShop();
  const beans = await shop.addItem({name: 'Beans', unit: 'g'});
  const milk = await shop.addItem({packs: [{name: 'case', qty: 12_000}]});
  await phone.open(shop);
  const countedAt = toIso(phone.server().clock.now());
  const kept = {expected: 0, value: 0, countedAt, sent: false};
  await currentWorkspace().drafts.set(`${shop.id} count`, {
    [milk.id]: {...kept, texts: {case: '1', '': '700'}, counted: 12_700},
    [beans.id]: {
      ...kept,
      texts: {'': '250..'},
      counted: null,
      error: 'Enter a number',
    },
  });
  await press('Stock');
  await press('Start inventory');
  expect((await field('Milk, ml')).props.value).toBe('700');
  fireEvent.changeText(await field('Milk, case'), '2');
  fireEvent.changeText(await field('Beans, g'), '250');
  await waitFor(async () =>
    expect(await linesOnServer(shop)).toMatchObject([
      {counted: 250},
      {counted: 24_700},
    ]),
  );
});

test('a US shop counts in gallons, and what converting ounces leaves over is no difference', async () => {
  const shop = await phone.server().addShop({measures: 'us'});
  const {id: itemId} = await shop.addItem();
  await shop.deliver([{itemId, qty: 3785.412, total: 400}]);
  await shop.sell(
    await shop.addProduct({recipe: [{itemId, qtyPerPortion: 236.588}]}),
    8,
  );
  await phone.open(shop);
  await press('Stock');
  await press('Start inventory');
  fireEvent.changeText(await field('Milk, gal'), '0.5');
  await waitFor(async () =>
    expect(await linesOnServer(shop)).toMatchObject([{difference: 0}]),
  );
});

test('after a delivery between two areas’ counts, the earlier area is confirmed and the sum stands', async () => {
  const {clock} = phone.server();
  const shop = await phone.server().addShop();
  const {id: itemId} = await shop.addItem();
  const addArea = (name, serving) =>
    shop.create('createStorageArea', {name, serving, itemIds: [itemId]});
  const fridge = await addArea('Fridge', true);
  await addArea('Storeroom', false);
  await shop.deliver([{itemId, qty: 3000, total: 300}]);
  await shop.create('startCount', {
    lines: [{itemId, areaId: fridge.id, counted: 3000}],
  });
  clock.advance(MINUTE);
  await shop.deliver([{itemId, qty: 12_000, total: 1200}]);
  clock.advance(MINUTE);
  await phone.open(shop);
  await press('Stock');
  await press('Resume inventory');
  fireEvent.changeText(await field('Milk in Storeroom, L'), '12');
  await press('I counted again: no change');
  await waitFor(async () =>
    expect(await linesOnServer(shop)).toMatchObject([
      {counted: 15_000, difference: 0},
    ]),
  );
});
