import {readFile} from 'node:fs/promises';
import {stockOf, workbook} from '../../server/test/spreadsheets/files';
import {
  button,
  checkScreen,
  dialog,
  expect,
  figure,
  pick,
  radio,
  test,
  text,
  textbox,
} from '../support';
import {fromStock} from '../support/stock';

async function chooseFile(page, content, name = 'stock.csv') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose file').click();
  const buffer = Buffer.from(content);
  await (await chooser).setFiles({name, mimeType: 'text/csv', buffer});
}

/** Only an empty Stock tab has this button. */
const openImport = page => button(page, /Import from a spreadsheet/).click();

test('a till’s export is checked, corrected and imported', async ({
  page,
  open,
  shop,
}) => {
  await shop.addItem({name: 'Sugar', unit: 'g'});
  await open('Stock');
  await fromStock(page, 'Import');
  await checkScreen(page, 'import-start');
  await chooseFile(page, '%PDF-1.7', 'invoice.pdf');
  await expect(text(page, /not a CSV/)).toBeVisible();
  await chooseFile(
    page,
    [
      'Handle,Name,Option 1 value,Cost,Track stock,In stock [Main],Low stock [Main]',
      'syrup,Barista syrup in the large glass bottle,Vanilla,4.50,Y,5,2',
      'syrup,,Caramel,4.75,Y,-2,',
      'latte,Latte,,0.80,N,,',
      'beans,Beans,,18.00,Y,2.5,1',
      'cups,Cups,,0.08,Y,lots,',
      'sugar,Sugar,,1.00,Y,3,',
    ].join('\n'),
  );
  await expect(text(page, 'Balance: “lots” is not a number')).toBeVisible();
  await checkScreen(page, 'import-preview');

  await button(page, /^Beans/).click();
  await radio(page, 'kg').click();
  await checkScreen(page, 'import-row');
  await button(page, 'Use this row').click();
  await expect(button(page, /^Beans.*2.5 kg/)).toBeVisible();

  await button(page, 'Import 3 items').click();
  await button(dialog(page, 'Leave out 1 row?'), 'Go back').click();
  await button(page, /^Cups/).click();
  await textbox(page, 'Balance').fill('1,200');
  await button(page, 'Use this row').click();
  await expect(figure(page, /^Stock value: €154.00/)).toBeVisible();
  await button(page, 'Import 4 items').click();

  await expect(text(page, 'Imported 4 items')).toBeVisible();
  await expect(button(page, 'Register delivery')).toBeVisible();
  await expect(button(page, /^Beans.*2.5 kg/)).toBeVisible();
  expect(await stockOf(shop)).toMatchObject([
    {balance: -2},
    {balance: 5},
    {name: 'Beans', unit: 'g', balance: 2500, minLevel: 1000, value: 4500},
    {name: 'Cups', balance: 1200},
    {name: 'Sugar', balance: 0},
  ]);
});

test('an empty shop takes a workbook once its columns are chosen', async ({
  page,
  open,
  shop,
}) => {
  await open('Stock');
  await openImport(page);
  const sheets = {
    Zapasy: [
      ['Tovar', 'Mera', 'Balenie', 'Nákup'],
      ['Cheddar', 'grams', 500, 7.45],
    ],
    Notes: [['Ask about oat milk']],
  };
  await chooseFile(page, await workbook(sheets), 'stock.xlsx');
  await expect(button(page, 'Nothing new to import')).toBeDisabled();
  await checkScreen(page, 'import-unknown');
  await button(page, 'Choose columns').click();
  await pick(page, 'Name', 'Tovar');
  await pick(page, 'Pack size', 'Balenie');
  await pick(page, 'Cost', 'Nákup');
  await checkScreen(page, 'import-columns');
  await button(page, 'Done').click();
  await button(page, /^€7.45 per pack of 500 g/).click();
  await expect(text(page, /€14.90 \/ kg · pack of 500 g/)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.route('**/confirm*', route => route.abort(), {times: 1});
  await button(page, 'Import 1 item').click();
  await button(page, 'Retry').last().click();
  await expect(text(page, 'Imported 1 item')).toBeVisible();
  expect(await stockOf(shop)).toMatchObject([{name: 'Cheddar', avgCost: 1.49}]);
});

test('a list in packs asks once, and its import can be undone', async ({
  page,
  open,
  shop,
}) => {
  async function importList() {
    await openImport(page);
    await chooseFile(
      page,
      [
        'Item,Pack,On hand,Price per pack',
        'Milk,case of 12 L,3,14.40',
        'Cups,sleeve of 50,8,4.50',
        'Vanilla,12 x 32 tbsp,2,30.00',
      ].join('\n'),
      'Stocktake at the end of March, final version.csv',
    );
    await expect(button(page, 'Answer the question first')).toBeDisabled();
    await checkScreen(page, 'import-question');
    await button(page, /^3 L/).dblclick();
    await expect(figure(page, /^Stock value: €4.32/)).toBeVisible();
    await button(page, /^Change your answer/).click();
    await button(page, /^3 × case of 12 L/).dblclick();
    await expect(figure(page, /^Stock value: €79.20/)).toBeVisible();
    await checkScreen(page, 'import-answered');
    await button(page, 'Import 2 items').click();
    await button(page, 'Import the rest').click();
    await expect(text(page, 'Imported 2 items')).toBeVisible();
  }
  await open('Stock');
  await importList();
  await button(page, 'Undo').click();
  await expect(text(page, 'Removed 2 items')).toBeVisible();
  await expect(button(page, /^Milk/)).toBeHidden();

  await importList();
  const [cups] = (await shop.call('listStockItems')).items;
  await shop.addProduct({recipe: [{itemId: cups.id, qtyPerPortion: 1}]});
  await fromStock(page, 'Import');
  await expect(text(page, 'Earlier imports')).toBeVisible();
  await checkScreen(page, 'import-earlier');
  await button(page, /^Undo the import of Stocktake/).click();
  await button(page, 'Undo import').click();
  await expect(
    text(page, '“Cups” is used by a recipe or an option.'),
  ).toBeVisible();
  await checkScreen(page, 'import-undo-blocked');
  await button(page, 'Remove 1 unused item').click();
  await expect(text(page, 'Earlier imports')).toBeHidden();
  expect(await stockOf(shop)).toMatchObject([{name: 'Cups', balance: 400}]);
});

test.describe('export', () => {
  test.use({serverOptions: {now: '2026-03-10T09:00:00Z'}});

  test('the month’s transactions download', async ({page, open, shop}) => {
    const expense = {amount: 1250, category: 'Café', note: '=1+1'};
    await shop.create('createExpense', {...expense, date: '2026-03-02'});
    await shop.create('createExpense', {...expense, date: '2026-02-28'});
    await open();
    await button(page, 'Settings').click();
    await button(page, /^Export/).click();
    await checkScreen(page, 'export');
    await pick(page, 'Write numbers as', '12,50');
    const started = page.waitForEvent('download');
    await button(page, 'Export CSV').click();
    const download = await started;
    expect(download.suggestedFilename()).toBe(
      'transactions_2026-03-01_2026-03-31.csv',
    );
    const lines = (await readFile(await download.path(), 'utf8')).split('\r\n');
    expect(lines).toEqual([
      expect.stringMatching(/^\uFEFFDate;/),
      "2026-03-02;;expense;-12,50;EUR;Café;'=1+1;;;;;;;",
      '',
    ]);
  });
});
