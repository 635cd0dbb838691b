import type {StockItem} from '@coffee/domain';
import type {Format} from '../../components';
import {confirm, inform} from '../../utils/dialog';
import {plural} from '../../utils/plural';
import {namesOf} from '../stock';
import type {CountSheet} from './countSheet';
import type {Progress} from './entries';
import {askMeaning, type Meaning} from './recount';

const MOST_NAMED = 5;

/** Clears up what is still in doubt, and then asks whether to finish. */
export async function confirmFinish(
  sheet: CountSheet,
  progress: () => Progress,
  format: Format,
): Promise<boolean> {
  const {uncounted, unreadable, unsure} = progress();
  if (unreadable.length > 0) {
    await inform(
      'Some counts cannot be read',
      `Correct or clear the count of ${namesOf(unreadable, MOST_NAMED)}.`,
    );
    return false;
  }
  const answers = new Map<StockItem, Meaning>();
  for (const [item, moments] of unsure) {
    const meaning = await askMeaning(item, moments, format);
    if (!meaning) return false;
    answers.set(item, meaning);
  }
  answers.forEach((meaning, item) => sheet.settle(item, meaning));
  const effect = `Each counted item is set to what you counted, for a variance of ${format.signedMoney(progress().variance)}.`;
  return confirm(
    uncounted.length > 0
      ? {
          title: `${plural(uncounted.length, 'item')} not counted`,
          message: `${namesOf(uncounted, MOST_NAMED)} will stay at the expected balance. ${effect}`,
          confirmLabel: 'Finish anyway',
          cancelLabel: 'Keep counting',
        }
      : {
          title: 'Finish the inventory?',
          message: effect,
          confirmLabel: 'Finish',
          cancelLabel: 'Keep counting',
        },
  );
}
