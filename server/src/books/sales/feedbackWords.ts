import {searchWords} from '@coffee/domain';
import {insertRows} from '../../db/bulk';
import type {FeedbackRow} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';

const wordsOf = (row: FeedbackRow | undefined): Set<string> =>
  new Set(row && searchWords(row.comment, row.note, row.firstName));

/** Keeps the words that ratings are found by in step with their texts. A removed one has no `row`. */
export async function indexWords(
  {db, shop}: ShopScope,
  changes: readonly {row?: FeedbackRow; before?: FeedbackRow}[],
): Promise<void> {
  const added = [];
  for (const {row, before} of changes) {
    const [has, had] = [wordsOf(row), wordsOf(before)];
    const stays = (word: string): boolean =>
      has.has(word) && had.has(word) && row?.day === before?.day;
    const lost = [...had].filter(word => !stays(word));
    if (before && lost.length > 0) {
      await db
        .deleteFrom('feedbackWords')
        .where('shop', '=', shop.key)
        .where('word', 'in', lost)
        .where('day', '=', before.day)
        .where('id', '=', before.id)
        .execute();
    }
    for (const word of has) {
      if (row && !stays(word))
        added.push({shop: shop.key, word, day: row.day, id: row.id});
    }
  }
  await insertRows(db, 'feedbackWords', added);
}
