import {describe, expect, test} from 'vitest';
import {formatExactQuantity, previewStock} from '../src';
import {answer, labelsOf, read as readInEurope, stockOf} from './packLists';

const shop = {
  name: 'Harbor',
  itemNames: [],
  locale: 'en',
  currency: 'USD',
  measures: 'us',
};

const read = (lines: string[], choices?, edits?) =>
  previewStock(
    lines.map((line, i) => ({row: i + 1, cells: line.split(',')})),
    shop,
    choices,
    edits,
  ).preview;

const said = ({rows}) =>
  rows.map(
    ({balance, unit, value}) =>
      `${formatExactQuantity(balance, unit, 'en', 'us')} ${(value / 100).toFixed(2)}`,
  );

const cases = (table: string) =>
  table
    .trim()
    .split('\n')
    .map(line => line.split(' | ').map(part => part.trim()));

test.each(
  cases(`
  Item,Unit,Stock,Cost | Milk,gal,6,4.29 | 6 gal 25.74
  Item,Unit,Stock,Cost | Milk,1 gal jug,4,4.29 | 4 gal 17.16
  Item,Unit,Stock,Cost | Oat milk,Half gallon,6,4.00 | 3 gal 24.00
  Item,Stock (gallons),Cost | Milk,4,3.80 | 4 gal 15.20
  Item,Stock (pt),Reorder pt,Cost | Cream,3,1,2.00 | 3 pt 6.00
  Item,Stock,Cost | Cream,1 gal + 2 qts,3.00 / qt | 1.5 gal 18.00
  Item,Pack,Cases,Case price | Oat milk,12 x 32 fl. oz.,2,30.00 | 6 gal 60.00
  Item,Pack,Cases,Case price | Milk,4/1 GAL,3,17.80 | 12 gal 53.40
  Item,Pack,Cases,Case price | Beans,4/5 lb,2,250.00 | 40 lb 500.00
  Item,Pack,Packs,Price per pack | Cream,1/2 gal,3,6.00 | 1.5 gal 18.00
  Item,Pack,Bags,Price per bag | Beans,5# bag,2,60.00 | 10 lb 120.00
  Item,Unit,Stock,Cost per oz | Tea,lb,2,1.10 | 2 lb 35.20
  Item,Stock,Cost | Tea,2 lb 4 oz,16.00 / lb | 2.25 lb 36.00
  Item,Unit,Stock,Cost | Syrup,qt,48 oz,8.00 | 3 pt 12.00
  Item,Unit,Stock,Cost | Honey,oz wt,12,0.50 | 12 oz 6.00
  Item,Unit,Size,Stock,Cost | Hot cups,pcs,12 oz,400,0.09 | 400 pcs 36.00
  Item,Unit,Pack,Cases,Case price | Cola,each,24/12 oz,2,12.00 | 48 pcs 24.00
`),
)('a US list is read with no question: %s / %s', (headings, row, stock) => {
  const preview = read([headings, row]);
  expect(preview).toMatchObject({question: null, problems: []});
  expect(said(preview)).toEqual([stock]);
});

test.each(
  cases(`
  Item,Pack,Cases | Tomatoes,6/#10,2 | is not understood
  Item,Pack,Packs | Butter,1/3 lb,2 | is not understood
  Item,Unit,Size,Stock | Lids,pcs,12/16 oz,200 | is not understood
  Item,Unit,Stock | Vanilla,tbsp,4 | Use pcs, lb, oz
  Item,Stock (oz/lb) | Tea,4 | the heading names several
`),
)('is refused, not guessed: %s / %s', (headings, row, message) => {
  expect(read([headings, row])).toMatchObject({
    rows: [],
    problems: [{blocking: true, message: expect.stringContaining(message)}],
  });
});

describe('where “oz” could be a weight or a volume', () => {
  const lines = [
    'Item,Unit,Stock,Cost',
    'Decaf beans,12 oz bag,4,9.00',
    'Oat milk,32 oz carton,8,3.00',
    'Cream cheese,oz,40,0.25',
    'Hot cups,12 oz,400,0.09',
    'Sugar,lb,10,0.80',
  ];

  test('one question covers the rows in doubt, and they wait for it', () => {
    const preview = read(lines);
    expect(said(preview)).toEqual(['400 pcs 36.00', '10 lb 8.00']);
    expect(preview.question).toMatchObject({
      text: 'Is “oz” a weight or a volume?',
      rows: [2, 3, 4],
      answers: [
        {detail: 'Volume: “Oat milk”. Weight: “Decaf beans”, “Cream cheese”'},
        {label: 'Weight'},
        {label: 'Volume'},
      ],
    });
  });

  test.each([
    ['byName', ['3 lb 36.00', '2 gal 24.00', '2.5 lb 10.00']],
    ['weight', ['3 lb 36.00', '16 lb 24.00', '2.5 lb 10.00']],
    ['volume', ['3 pt 36.00', '2 gal 24.00', '40 fl oz 10.00']],
  ])('the answer %s settles them', (ounces, stock) => {
    const preview = read(lines, {ounces});
    expect(preview).toMatchObject({question: null, problems: []});
    expect(said(preview)).toEqual([...stock, '400 pcs 36.00', '10 lb 8.00']);
  });

  test('a row can be made an exception', () => {
    const edits = {3: {unit: '32 fl oz carton'}};
    expect(said(read(lines, {ounces: 'weight'}, edits))[1]).toBe('2 gal 24.00');
  });

  test.each(
    cases(`
    Item,Bag size (oz),Bags | Beans,12,6 | 4.5 lb 0.00
    Item,Unit,Stock | Oat milk (case of 12 x 32 oz),case,2 | 6 gal 0.00
    Item,Stock | Oat milk,32 oz x 12 | 3 gal 0.00
  `),
  )('it is also asked of %s / %s', (headings, row, stock) => {
    expect(labelsOf(read([headings, row]))).toEqual(['Weight', 'Volume']);
    expect(said(read([headings, row], {ounces: 'byName'}))).toEqual([stock]);
  });
});

test('a minimum in bottles equals that many bottles counted', () => {
  const [{minLevel, packs}] = read([
    'Item,Unit,Stock,Par',
    'Syrup,25.4 fl oz bottle,8,4',
  ]).rows;
  expect(minLevel).toBe(4 * packs[0].qty);
});

test('outside the US, the owner says which pint is meant', () => {
  const lines = ['Item,Stock', 'Milk,8 pints'];
  expect(readInEurope(lines).rows).toEqual([]);
  expect(stockOf(answer(lines, 'US'))).toEqual(['3785.412 ml 0.00']);
  expect(stockOf(answer(lines, 'Imperial'))).toEqual(['4546.09 ml 0.00']);
});
