import {describe, expect, test} from 'vitest';
import {previewStock} from '../src';

const shop = {name: 'Harbour', currency: 'EUR', itemNames: ['Sugar']};

/** Reads rows whose cells are parted by bars. */
const read = (lines, choices?, edits?) =>
  previewStock(
    lines.map((line, i) => ({row: i + 1, cells: line.split('|')})),
    shop,
    choices,
    edits,
  ).preview;
const messages = ({problems}) => problems.map(p => `${p.row} ${p.message}`);

describe('an owner’s own sheet', () => {
  test.each([
    ['Name|Unit|Balance|Minimum|Cost', 'Milk|Litres|12|2|€1.19'],
    ['Min. stock|Unit cost|Qty|UOM|Item', '2|1,19 €|12|l|Milk'],
    ['Artikel|Einheit|Bestand|Mindestbestand|Preis', 'Milk|Liter|12|2|1,19'],
    ['Product|Stock (L)|Par level (L)|Cost per litre', 'Milk|12|2|1.19'],
    ['Name|On hand|Minimum|Cost', 'Milk|12 L|2000ml|1.19 / L'],
    ['name|unit|balance|minLevel|avgCost', 'Milk|ml|12 000|2000|1.19E-03'],
    [
      'Stock ID|Name|Unit|Stock value|In stock|Min|Selling price|Price',
      '7|Milk|L|14.28|12|2|3.00|1.19',
    ],
  ])('%s', (...lines) => {
    const {rows, problems} = read(lines);
    expect(problems).toEqual([]);
    expect(rows).toMatchObject([
      {
        name: 'Milk',
        unit: 'ml',
        balance: 12_000,
        minLevel: 2000,
        avgCost: 0.119,
        value: 1428,
      },
    ]);
  });

  test.each([
    ['12', 'pack'],
    ['12 x 1 L', 'pack'],
    ['case of 12', 'case'],
    ['Case (12 × 1000 ml)', 'Case'],
    ['12 L case', 'case'],
    ['case = 12', 'case'],
  ])('the pack %s', (pack, name) => {
    const lines = ['Name|Unit|Pack|Price per pack', `Milk|L|${pack}|14.28`];
    expect(read(lines).rows).toMatchObject([
      {packs: [{name, qty: 12_000}], avgCost: 0.119},
    ]);
  });

  test('gives a program the row’s own unit beside the question, and takes a choice', () => {
    const lines = ['Name|Unit|Qty|Pack size|Cost', 'Milk|L|2|12|14.28'];
    expect(read(lines)).toMatchObject({
      question: {rows: [2]},
      rows: [{balance: 2000, value: 2856}],
      problems: [{row: 2, blocking: false}],
    });
    expect(read(lines, {costPer: 'pack', countIn: 'pack'})).toMatchObject({
      question: null,
      rows: [{balance: 24_000, value: 2856}],
    });
  });

  test('1.250 is read by the rest of the file, or by choice, and never guessed', () => {
    const lines = ['Name|Unit|Balance|Cost', 'Tea|g|1.250|'];
    const balance = (...args) => read(...args).rows[0].balance;
    expect(messages(read(lines))).toEqual([
      expect.stringMatching(/^2 Balance: “1.250” could be/),
    ]);
    expect(balance([...lines, 'Jam|g|1|0,05'])).toBe(1250);
    expect(balance([...lines, 'Jam|g|1|0.05'])).toBe(1.25);
    expect(balance(lines, {decimal: ','})).toBe(1250);
  });

  test('lists each problem by row, and keeps the good rows', () => {
    const preview = read([
      'Name|Unit|Balance|Cost',
      'DAIRY',
      'Milk|L|1|1',
      'milk|L|2|1',
      '|kg|1|1',
      'Syrup|tbsp|1|1',
      'Tea|kg|some|-1',
      'Jam|kg|2 L|1',
      'Oats|kg|2|5|3|50',
      'Cups|pcs|0.0001|1',
      ' sugar |kg|1|1',
      'Total||9|9',
    ]);
    expect(messages(preview)).toEqual([
      '4 Name: row 3 has the same one',
      '5 Name: Enter a name',
      expect.stringMatching(/^6 Unit: “tbsp” cannot be converted/),
      '7 Balance: “some” is not a number',
      '7 Cost: This cannot be negative',
      '8 Balance: this is in L, but the item is in kg',
      expect.stringMatching(/^9 This row has more cells/),
      '10 Balance: Use at most 3 decimals',
    ]);
    expect(preview.rows).toMatchObject([{exists: false}, {exists: true}]);
    expect(preview.skipped.map(({row}) => row)).toEqual([2, 12]);
  });

  test('says when a value is missing or in another currency', () => {
    const preview = read([
      'Name|Unit|Balance|Cost',
      '||-|€',
      'Oat\u00A0milk|L|n/a|$2',
      'Tea|kg|1|',
    ]);
    expect(preview.rows).toMatchObject([{name: 'Oat milk'}, {name: 'Tea'}]);
    expect(messages(preview)).toEqual([
      '3 Balance: “n/a” is taken as 0',
      '4 Cost: none is given, so this stock has no value',
    ]);
    expect(preview.notes).toEqual([expect.stringContaining('marked $')]);
  });

  test('asks for columns that it cannot tell', () => {
    const lines = ['Tovar|Mera|Zapas', 'Milk|L|2'];
    expect(read(lines)).toMatchObject({rows: [], problems: [{field: 'name'}]});
    const chosen = {name: 1, unit: 2, balance: 3};
    expect(read(lines, chosen).rows).toMatchObject([{balance: 2000}]);
    expect(read(lines.slice(1), chosen).rows).toMatchObject([{balance: 2000}]);
  });
});

describe('a till’s export', () => {
  const loyverse = [
    'Handle|Name|Sold by weight|Option 1 name|Option 1 value|Cost|Track stock|Price [Mall]|In stock [Mall]|Low stock [Mall]|In stock [Harbour]|Low stock [Harbour]',
    'syrup|Syrup|N|Flavour|Vanilla|4.50|Y|9.00|1|1|5.000|2',
    'syrup||||Caramel|4.75||9.00|1|1|-2.000|',
    'latte|Latte|N|Size|Small|0.80|N|3.50||||',
    'latte||||Large|0.95||4.00||||',
    'beans|Beans|Y|||18.00|Y|30.00|7|3|2.500|1',
  ];

  test('Loyverse: variants, untracked rows, negative balances and this shop’s columns', () => {
    const preview = read(loyverse);
    expect(preview.rows).toMatchObject([
      {name: 'Syrup (Vanilla)', unit: 'pcs', balance: 5, minLevel: 2},
      {name: 'Syrup (Caramel)', balance: -2, avgCost: 475},
      {name: 'Beans', unit: 'pcs', balance: 2.5},
    ]);
    expect(preview.skipped.map(({row}) => row)).toEqual([4, 5]);
    expect(preview.problems).toMatchObject([{row: 3, blocking: false}]);
  });

  test('another location brings its minimum, and a row’s unit can change', () => {
    expect(
      read(loyverse, {balance: 9}, {6: {unit: 'kg'}}).rows[2],
    ).toMatchObject({
      unit: 'g',
      balance: 7000,
      minLevel: 3000,
      avgCost: 1.8,
      value: 12_600,
    });
  });

  test('Square: its price is no cost', () => {
    const preview = read([
      'Token|Item Name|Variation Name|Weight (kg)|Price|Option Value 1|Current Quantity Main St|New Quantity Main St|Stock Alert Enabled Main St|Stock Alert Count Main St',
      'A|Cookie|Regular|0.1|2.00||14||Y|5',
      'B|Beans|250 g|0.25|9.00||-1||N|',
      'C|Beans|1 kg|1|29.00||3||N|',
      'D|Latte|Large||variable|||||',
    ]);
    expect(preview.rows).toMatchObject([
      {name: 'Cookie', balance: 14, minLevel: 5, avgCost: 0, packs: []},
      {name: 'Beans (250 g)', balance: -1},
      {name: 'Beans (1 kg)', unit: 'pcs', balance: 3},
    ]);
    expect(preview.skipped).toMatchObject([{row: 5}]);
  });
});
