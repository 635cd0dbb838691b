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
