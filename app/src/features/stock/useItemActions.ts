import {itemsUsedBy, type Movement, type StockItem} from '@coffee/domain';
import {useFormat} from '../../components';
import {useAll, useSave} from '../../store';
import {confirm, inform} from '../../utils/dialog';
import {messageOf} from '../../utils/errors';
import {toast} from '../../utils/toast';
import {nameList} from './wording';

export interface ItemActions {
  /** The names of the products whose recipes use the item; missing until the menu has loaded. */
  usedIn: string[] | undefined;
  archive: () => Promise<void>;
  restore: () => Promise<void>;
  undo: (movement: Movement) => Promise<void>;
}

const MOST_NAMED = 20;

/** These actions have no form to show a failure in, so they ask whether to try again. */
async function withRetry(task: () => Promise<void>): Promise<void> {
  try {
    await task();
  } catch (error) {
    const again = await confirm({
      title: 'That was not saved',
      message: messageOf(error),
      confirmLabel: 'Retry',
    });
    if (again) await withRetry(task);
  }
}

export function useItemActions(item: StockItem): ItemActions {
  const format = useFormat();
  const save = useSave();
  const usedIn = useAll('listProducts')
    .data?.filter(product => itemsUsedBy(product).includes(item.id))
    .map(product => product.name);

  const setArchived = (archived: boolean): Promise<void> =>
    withRetry(async () => {
      await save('updateStockItem', {archived}, item);
      toast(`${item.name} ${archived ? 'archived' : 'restored'}`);
    });

  function effectOnRecipes(): string {
    if (usedIn?.length === 0) return 'No recipe uses it.';
    const recipes = usedIn
      ? `It is used in ${nameList(usedIn, MOST_NAMED)}.`
      : 'The menu has not loaded, so the recipes that use it cannot be named.';
    return `${recipes} A recipe keeps the line, but writes nothing off until you restore the item.`;
  }

  return {
    usedIn,
    restore: () => setArchived(false),
    async archive() {
      const agreed = await confirm({
        title: `Archive ${item.name}?`,
        message: `${effectOnRecipes()}\n\nIt leaves the stock list and new counts. Its history stays.`,
        confirmLabel: 'Archive',
        destructive: true,
      });
      if (agreed) await setArchived(true);
    },
    undo: movement =>
      withRetry(async () => {
        const {reply} = await save('undoMovement', {}, movement);
        const {lastCountedAt} = item;
        const countedSince =
          movement.qty !== 0 &&
          lastCountedAt !== null &&
          Date.parse(movement.at) < Date.parse(lastCountedAt);
        const countedAt = reply
          ? reply.correctedCounts?.[0]?.countedAt
          : countedSince && lastCountedAt;
        if (!countedAt) {
          return toast('Undone');
        }
        await inform(
          'Undone, and a count corrected',
          `${item.name} was counted after this (${format.dayTime(countedAt)}). Its balance stays as counted, and that count’s variance has changed.`,
        );
      }),
  };
}
