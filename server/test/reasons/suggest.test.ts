import {readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {suggestReasons} from '../../src/reasons';

const MENU = [
  'Latte',
  'Oat milk',
  'Slow Sunday',
  'Burnt Sugar Latte',
  'Rude Boy',
  'Weak',
  '(+*?',
];

/** The model-labelled comments that the matcher was tuned on. They say nothing of its accuracy. */
const tuning = readFileSync(new URL('tuning.txt', import.meta.url), 'utf8')
  .trimEnd()
  .split('\n');

test('each comment that the matcher was tuned on gets its reasons', () => {
  const suggested = tuning.map(line => {
    const comment = line.slice(line.indexOf('|') + 2);
    return `${suggestReasons(comment, MENU).join(' ')} | ${comment}`;
  });
  expect(suggested.filter(line => !tuning.includes(line))).toEqual([]);
});

test('a name is harmless only in the shop that sells it', () => {
  expect(suggestReasons('Had the slow sunday', MENU)).toEqual([]);
  expect(suggestReasons('Served by a rude boy', MENU)).toEqual([]);
  expect(suggestReasons('Served by a rude boy')).toEqual(['manner']);
});
