import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {getDocumentAsync} from 'expo-document-picker';
import {File} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {phoneForTests} from '../support/phone';

const mockDisk = new Map();

jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));
jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));
jest.mock('expo-file-system', () => {
  class Place {
    constructor(...parts) {
      this.uri = parts.map(part => part.uri ?? part).join('/');
    }
    create() {}
    bytes = async () => mockDisk.get(this.uri);
    open = () => ({
      readBytes: count => mockDisk.get(this.uri).subarray(0, count),
      close() {},
    });
    static downloadFileAsync = jest.fn(async (url, file, {headers}) => {
      const {data} = await require('axios').get(url, {
        headers,
        responseType: 'arraybuffer',
      });
      mockDisk.set(file.uri, Buffer.from(data));
      return file;
    });
  }
  return {File: Place, Directory: Place, Paths: {cache: 'file:///cache'}};
});

const phone = phoneForTests();
const press = async name =>
  fireEvent.press((await screen.findAllByRole('button', {name}))[0]);

test('a picked file is previewed and imported', async () => {
  const shop = await phone.server().addShop();
  const uri = 'file:///cache/stock.csv';
  mockDisk.set(uri, Buffer.from('Name;Unit;Balance;Cost\nCrème;L;2,5;3,50'));
  getDocumentAsync.mockResolvedValue({assets: [{uri, name: 'stock.csv'}]});
  await phone.open(shop);
  fireEvent.press(screen.getByRole('tab', {name: 'Stock'}));
  await press(/Import from a spreadsheet/);
  await press('Choose file');
  await press('Import 1 item');
  await screen.findByText('Imported 1 item');
  expect((await shop.call('listStockItems')).items).toMatchObject([
    {name: 'Crème', balance: 2500, value: 875},
  ]);
});

test('an export reaches the share sheet, and a Wi-Fi’s sign-in page does not', async () => {
  const shop = await phone.server().addShop();
  await shop.create('createExpense', {amount: 1250, date: shop.today()});
  File.downloadFileAsync.mockImplementationOnce(async (_url, file) => {
    mockDisk.set(file.uri, Buffer.from('<html>Welcome</html>'));
    return file;
  });
  await phone.open(shop);
  await press('Settings');
  await press(/^Export/);
  await press('Export CSV');
  await screen.findByText('The download did not finish. Try again.');
  expect(shareAsync).not.toHaveBeenCalled();
  await press('Retry');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri] = shareAsync.mock.calls[0];
  expect(uri).toMatch(/\/transactions_[\d_-]+\.csv$/);
  expect(`${mockDisk.get(uri)}`).toContain(',expense,-12.50,EUR,');
});

test('the accountant’s zip reaches the share sheet from Finance', async () => {
  shareAsync.mockClear();
  await phone.open(await phone.server().addShop());
  fireEvent.press(await screen.findByRole('tab', {name: 'Finance'}));
  await press('Export');
  await press('Export ZIP');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, {mimeType}] = shareAsync.mock.calls[0];
  expect(uri).toMatch(/\/accounts_[\d_-]+\.zip$/);
  expect(mimeType).toBe('application/zip');
  expect(`${mockDisk.get(uri)}`).toContain('daily-summary.csv');
});
