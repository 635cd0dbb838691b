import {insertRows} from '../../db/bulk';
import {wordRowsOf} from '../../db/ratingColumns';
import type {FeedbackRow} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';
import type {Change} from './runningTotals';

const INDEXED = ['comment', 'note', 'firstName', 'createdAt'] as const;

/** Keeps the words that ratings are found by in step with their texts. A removed one has no `row`. */
export async function indexWords(
  {db}: ShopScope,
  changes: readonly Partial<Change<FeedbackRow>>[],
): Promise<void> {
  const changed = changes.filter(({row, before}) =>
    INDEXED.some(column => row?.[column] !== before?.[column]),
  );
  for (const before of changed.flatMap(change => change.before ?? [])) {
    const {shop, day, createdAt, id} = before;
    const words = wordRowsOf(before).map(({word}) => word);
    if (words.length === 0) continue;
    await db
      .deleteFrom('feedbackWords')
      .where('word', 'in', words)
      .where(eb => eb.and({shop, day, createdAt, id}))
      .execute();
  }
  await insertRows(
    db,
    'feedbackWords',
    changed.flatMap(({row}) => (row ? wordRowsOf(row) : [])),
  );
}
