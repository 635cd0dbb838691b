import {
  settledBy,
  type Settler,
  type Movement,
  type StockItem,
} from '@coffee/domain';
import {useState} from 'react';
import {useSave} from '../../store';
import {confirm} from '../../utils/dialog';
import {messageOf} from '../../utils/errors';
import {dismissToast, toast} from '../../utils/toast';
import {useRecipesWith} from './useRecipesWith';
import {nameList} from './wording';

type ItemSheet = 'waste' | 'batch' | 'opening' | 'cost';

export interface ItemActions {
  sheet: ItemSheet | undefined;
  open: (sheet: ItemSheet) => void;
  close: () => void;
  usedIn: string[] | undefined;
  archive: () => Promise<void>;
  restore: () => Promise<void>;
  undo: (movement: Movement) => Promise<void>;
}

const MOST_NAMED = 20;

/** What keeps the balance as it is when a movement is undone. */
export const settlerOf = (
  item: StockItem,
  {type, at}: Movement,
): Settler | null => (type === 'cost' ? null : settledBy(item, Date.parse(at)));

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
  const save = useSave();
  const [sheet, setSheet] = useState<ItemSheet>();
  const usedIn = useRecipesWith(item.id);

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
    sheet,
    open(next) {
      // The last action's toast would cover the field.
      dismissToast();
      setSheet(next);
    },
    close: () => setSheet(undefined),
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
        await save('undoMovement', {}, movement);
        const settler = settlerOf(item, movement);
        toast(settler ? 'Undone. The balance stays as it is' : 'Undone');
      }),
  };
}
