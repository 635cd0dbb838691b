import {expect, test} from 'vitest';
import {suggestReasons} from '../../src/reasons';
import {HELD_OUT} from './heldOutComments';

test('suggested reasons are exactly right for at least 80 of 100 comments that the matcher never saw', () => {
  const right = HELD_OUT.filter(
    ([comment, ...reasons]) =>
      `${suggestReasons(comment).toSorted()}` === `${reasons.toSorted()}`,
  );
  expect(HELD_OUT).toHaveLength(100);
  expect(right.length).toBeGreaterThanOrEqual(80);
});
