import {readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {read, stockOf} from './packLists';

/** Made-up lists in the ways that cafés keep theirs. After `=>` stands what the row means. */
const LISTS = readFileSync(new URL('stockLists.txt', import.meta.url), 'utf8')
  .trim()
  .split('\n\n')
  .map(list => list.split('\n').map(line => line.split(' => ')));

/** The previews that the owner can reach by answering. A list without a question has one. */
function outcomes(lines: string[], choices = {}) {
  const preview = read(lines, choices);
  return (
    preview.question?.answers.flatMap(answer =>
      outcomes(lines, {...choices, ...answer.choices}),
    ) ?? [preview]
  );
}

test.each(LISTS.map(list => [list[0][0], list]))(
  'is read right, or offers the right answer: %s',
  (_, list) => {
    const meant = list.flatMap(([, stock]) => stock ?? []);
    const reached = outcomes(list.map(([line]) => line)).map(preview => ({
      stock: stockOf(preview),
      refused: preview.problems.filter(({blocking}) => blocking).length,
    }));
    expect(reached).toContainEqual({
      stock: meant.filter(stock => stock !== 'refused'),
      refused: meant.filter(stock => stock === 'refused').length,
    });
  },
);

/** Each way to write a part of "2 cases of 6 × 750 ml at 54.00 a case", as headings and cells. */
const PACKS = [
  ['Pack', 'case of 6 x 750 ml bottles'],
  ['Pack', '6 x 0.75 L'],
  ['Pack size', '4.5 L'],
  ['Case size (L)', '4.5'],
  ['Pack,Size', '6,750 ml'],
  ['Pack,Pack size', 'case,4500 ml'],
  ['Bottle size,Bottles per case', '75 cl,6'],
  ['Pack size,Unit', '4.5,L'],
  ['Unit,Pack size', 'L,4.5'],
  ['Unit,Pack', 'L,case of 4.5 L'],
  ['Unit,Pack', '750 ml bottle,case of 6'],
  ['Unit,Size,Per case', 'bottle,750 ml,6'],
  ['Unit,Size', 'case of 6,750 ml'],
  ['Unit', '6 x 750 ml'],
];
const COUNTS = [
  ...['2', '2 cases', '12 bottles', '9 L', '9000 ml'].map(n => ['Stock', n]),
  ['Cases', '2'],
  ['Packs in stock', '2'],
  ['Bottles', '12'],
  ['Stock (L)', '9'],
];
const COSTS = [
  ...['54', '54 per case', '9 / bottle', '12 / L'].map(n => ['Cost', n]),
  ['Case price', '54'],
  ['Price per pack', '54'],
  ['Cost per bottle', '9'],
  ['Price per litre', '12'],
];

test.each(PACKS)(
  'every count and cost beside %s / %s is read right, or asked about',
  (...pack) => {
    const lists = COUNTS.flatMap(count =>
      COSTS.map(cost =>
        [0, 1].map(i =>
          [['Item', 'Syrup'], pack, count, cost].map(part => part[i]).join(),
        ),
      ),
    );
    const isRight = preview => stockOf(preview)[0] === '9000 ml 108.00';
    // A list that counts bottles has to give their size.
    const complete = lists.filter(
      lines => pack[1].includes('75') || !/bottle/i.test(lines.join()),
    );
    expect(complete.filter(lines => !outcomes(lines).some(isRight))).toEqual(
      [],
    );
  },
);
