import {existsSync, readFileSync} from 'node:fs';
import {strToU8, unzipSync, zipSync} from 'fflate';
import iconv from 'iconv-lite';
import {describe, expect, test} from 'vitest';
import {serveForTests} from '../serve';
import {importFile, preview, stockOf, upload, workbook} from './files';

const server = serveForTests();
const TODAY = {from: '2026-07-15', to: '2026-07-15'};
const CREAM = 'Stock list\n\nName;Unit;Balance;Cost\nCrème;L;2,5;3,50\n';
const cream = {name: 'Crème', unit: 'ml', balance: 2500, value: 875};

const withSheet = async change => {
  const parts = unzipSync(
    await workbook({
      Stock: [
        ['Name', 'Balance'],
        ['Tea', 1],
      ],
    }),
  );
  const path = 'xl/worksheets/sheet1.xml';
  const xml = change(Buffer.from(parts[path]).toString());
  return zipSync({...parts, [path]: strToU8(xml)}, {level: 1});
};

describe('files as people save them', () => {
  test.each([
    ['UTF-8', CREAM],
    ['a byte-order mark', `\uFEFF${CREAM.replaceAll('\n', '\r\n')}`],
    ['Windows-1252', iconv.encode(CREAM.replace('3,50', '3,50 €'), 'win1252')],
    ['UTF-16', iconv.encode(CREAM.replaceAll(';', '\t'), 'utf16')],
    ['old Mac line ends', CREAM.replaceAll('\n', '\r')],
    ['a sep line', `sep=;\n${CREAM};;;\n;;;\n`],
    ['commas', ' NAME ,unit,Qty,Unit Cost\nCrème,Litres,2.5,€3.50'],
  ])('%s', async (_, content) => {
    const {rows, problems} = await preview(await server.addShop(), content);
    expect(rows).toMatchObject([cream]);
    expect(problems).toEqual([]);
  });

  test('many decimal commas under a title are not columns', async () => {
    const more = [1, 2, 3, 4, 5, 6].map(n => `Tea ${n};kg;1,5;9,90\n`).join('');
    const {rows} = await preview(await server.addShop(), CREAM + more);
    expect(rows.map(row => row.value)).toEqual([875, ...Array(6).fill(1485)]);
  });

  test('the encoding can be named', async () => {
    const bytes = iconv.encode('Name,Unit\n牛乳,L\n', 'shiftjis');
    const shop = await server.addShop({currency: 'JPY'});
    const {rows} = await preview(shop, bytes, {encoding: 'Shift_JIS'});
    expect(rows).toMatchObject([{name: '牛乳'}]);
  });

  test('a workbook is read from the sheet that holds the list', async () => {
    const bytes = await workbook({
      Notes: [['Ask about oat milk']],
      Stock: [
        ['Stock list'],
        [],
        ['Name', 'Unit', 'Balance', 'Cost'],
        ['Crème', 'L', 2.5, 3.5],
        ['Tea', 'kg', 1.125, 0.1 + 0.2],
      ],
    });
    const shop = await server.addShop();
    const {rows, file} = await preview(shop, bytes);
    expect(rows).toMatchObject([
      {...cream, row: 4},
      {balance: 1125, avgCost: 0.03},
    ]);
    expect(file.worksheets).toEqual(['Notes', 'Stock']);
    const notes = await preview(shop, bytes, {worksheet: 'Notes'});
    expect(notes.rows).toMatchObject([{name: 'Ask about oat milk'}]);
  });

  test('an error in a workbook’s cell is not taken for 0', async () => {
    const bytes = await withSheet(xml =>
      xml.replace(/<c r="B2".*?<\/c>/, '<c r="B2" t="e"><v>#DIV/0!</v></c>'),
    );
    expect(await preview(await server.addShop(), bytes)).toMatchObject({
      rows: [],
      problems: [{row: 2, message: 'Balance: “#DIV/0!” is not a number'}],
    });
  });

  const ingredients = new URL(
    '../../../../shared/data/cafe-week/ingredients.csv',
    import.meta.url,
  );
  test('a café’s price list gives packs and costs', async ({skip}) => {
    skip(!existsSync(ingredients), 'The café’s data is not on this machine');
    const shop = await server.addShop();
    const columns = {name: 2, packSize: 3, unit: 4, cost: 5};
    await importFile(shop, readFileSync(ingredients), columns);
    const stock = await stockOf(shop);
    const named = name => stock.find(item => item.name === name);
    expect(stock).toHaveLength(18);
    expect(named('Cheddar')).toMatchObject({
      avgCost: 1.49,
      packs: [{qty: 500}],
    });
    expect(named('Panini Bread')).toMatchObject({unit: 'pcs', avgCost: 33.75});
  });
});

describe('confirming', () => {
  test('a preview writes nothing; a confirmation books no expense and doubles nothing', async () => {
    const shop = await server.addShop();
    await preview(shop, CREAM);
    expect(await stockOf(shop)).toEqual([]);
    const both = await Promise.all([1, 2].map(() => importFile(shop, CREAM)));
    expect(both.map(reply => reply.created).sort()).toEqual([0, 1]);
    expect(await importFile(shop, CREAM.toUpperCase())).toEqual({
      created: 0,
      existing: 1,
    });
    expect(await stockOf(shop)).toMatchObject([cream]);
    expect((await shop.call('listTransactions')).items).toEqual([]);
    expect((await shop.call('listMovements')).items).toMatchObject([
      {kind: 'manual', reason: 'opening', qty: 2500},
    ]);
  });

  test.each([{name: ''}, {balance: 0.0001}, {avgCost: 1e9}])(
    'one bad row stops them all: %o',
    async fault => {
      const shop = await server.addShop();
      const rows = [cream, {...cream, name: 'Tea', ...fault}];
      const reply = await shop.attempt('confirmStockImport', {body: {rows}});
      expect(Object.keys(reply.body.fields)).toEqual([
        `rows.1.${Object.keys(fault)}`,
      ]);
      expect(await stockOf(shop)).toEqual([]);
    },
  );

  test('a negative balance is no waste and raises no alert', async () => {
    const shop = await server.addShop();
    await importFile(shop, 'Name,Unit,Balance,Cost\nCups,pcs,-20,0.10');
    expect(await shop.call('getStockReport', {query: TODAY})).toMatchObject({
      wasted: 0,
      other: -200,
      closingValue: -200,
    });
    expect((await shop.call('listAlerts')).items).toEqual([]);
  });

  test('another owner’s shop is not found', async () => {
    const [{id}, stranger] = [await server.addShop(), await server.addShop()];
    const body = new FormData();
    body.set('file', new Blob([CREAM]));
    for (const [route, request] of [
      ['previewStockImport', {body}],
      ['confirmStockImport', {body: {rows: [cream]}}],
      ['exportCsv', {}],
    ]) {
      const params = {shopId: id, name: 'stock'};
      const reply = await stranger.attempt(route, {...request, params});
      expect(reply.status).toBe(404);
    }
  });
});

describe('limits', () => {
  const listOf = count =>
    `Name,Unit,Balance,Cost\n${Array.from({length: count}, (_, i) => `Item ${i},kg,2,1.50\n`).join('')}`;

  test('10,000 rows import, and are undone', {timeout: 60_000}, async () => {
    const shop = await server.addShop();
    const {created, importId} = await importFile(shop, listOf(10_000));
    expect(created).toBe(10_000);
    const report = await shop.call('getStockReport', {query: TODAY});
    expect(report.closingValue).toBe(3_000_000);
    await shop.call('undoStockImport', {params: {id: importId}});
    expect(await stockOf(shop)).toEqual([]);
    expect((await shop.call('listMovements')).items).toEqual([]);
  });

  test.each([
    [413, /more than 10,000 rows/, () => listOf(10_001)],
    [413, /larger than 5 MB/, () => 'x'.repeat(5 * 1024 * 1024 + 1)],
    [413, /once unpacked/, () => withSheet(xml => xml + ' '.repeat(4e7))],
    [413, /once unpacked/, () => withSheet(x => x.replace('A2', 'XFD900000'))],
    [
      400,
      /not a readable/,
      async () => (await withSheet(x => x)).slice(0, 600),
    ],
    [400, /old \.xls/, () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    [400, /not a CSV/, () => '%PDF-1.7\n'],
    [400, /no rows/, () => ''],
    [400, /no rows/, () => 'Name,Unit\n'],
    [400, /Row 2 has a quotation/, () => 'Name,Unit\n"Tea,g\nMilk,ml\n'],
  ])('%i %s', {timeout: 60_000}, async (status, message, make) => {
    const reply = await upload(await server.addShop(), await make());
    expect(reply.body.message).toMatch(message);
    expect(reply.status).toBe(status);
  });
});
