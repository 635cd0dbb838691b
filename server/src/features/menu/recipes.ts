import {isDeepStrictEqual} from 'node:util';
import {withEdit} from '@coffee/domain';
import type {MenuEdit, MenuOption, Product} from '@coffee/domain';
import {changeHistory, planRedo} from '../../books/recipes/redo';
import type {HistoryChange} from '../../books/recipes/redo';
import type {ShopScope, WriteScope} from '../../scope/shop';

/** A product or an option, before and after a save. */
interface Saved<T> {
  before?: T;
  after: T;
  applyFrom?: string;
}

function changeOf<T extends Product | MenuOption>(
  {before, after, applyFrom}: Saved<T>,
  seq: number,
): HistoryChange {
  const {id, version} = after;
  const edit: MenuEdit = {
    id,
    before,
    after,
    seq,
    applyFrom: applyFrom ?? null,
    whole: !!applyFrom && isDeepStrictEqual({...before, version}, after),
  };
  return {id, from: applyFrom, apply: history => withEdit(history, edit)};
}

/** Puts its recipes in force: from now on, and for the sales since `applyFrom`. */
export async function putInForce<T extends Product | MenuOption>(
  scope: WriteScope,
  saved: Saved<T>,
): Promise<T> {
  await changeHistory(scope, changeOf(saved, scope.nextSeq()));
  return saved.after;
}

export async function previewRedo<T extends Product | MenuOption>(
  scope: ShopScope,
  before: T,
  {applyFrom, ...fields}: Partial<NoInfer<T>> & {applyFrom: string},
): Promise<{saleCount: number}> {
  const saved = {before, after: {...before, ...fields}, applyFrom};
  const {sales} = await planRedo(scope, changeOf(saved, Infinity));
  return {saleCount: sales.length};
}
