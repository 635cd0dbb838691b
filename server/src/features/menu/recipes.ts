import {isDeepStrictEqual} from 'node:util';
import {
  addDays,
  localDate,
  MATCH_DAYS,
  renamedSizes,
  ROUTES,
  withEdit,
} from '@coffee/domain';
import type {MenuEdit, MenuOption, Product} from '@coffee/domain';
import {changeHistory, planRedo} from '../../books/recipes/redo';
import type {HistoryChange} from '../../books/recipes/redo';
import {invalid} from '../../errors';
import {checkEdit} from '../../scope/named';
import type {ShopScope, WriteScope} from '../../scope/shop';

/** A product or an option, before and after a save. */
interface Saved<T> {
  before?: T;
  after: T;
  applyFrom?: string;
}

const todayOf = ({now, shop}: ShopScope): string =>
  localDate(now, shop.timeZone);

/** The first date whose sales a match redoes. */
export const matchedFrom = (scope: ShopScope): string =>
  addDays(todayOf(scope), -MATCH_DAYS);

function changeOf<T extends Product | MenuOption>(
  scope: ShopScope,
  {before, after, applyFrom}: Saved<T>,
  seq: number,
): HistoryChange {
  if (applyFrom && applyFrom > todayOf(scope))
    throw invalid('applyFrom', 'Choose today or an earlier date');
  const {id, version} = after;
  const edit: MenuEdit = {
    id,
    before,
    after,
    seq,
    applyFrom: applyFrom ?? null,
    whole: !!applyFrom && isDeepStrictEqual({...before, version}, after),
  };
  // Giving a size the label that the service has been sending is a match too.
  const isRenamed = renamedSizes(before ?? after, after).length > 0;
  const [from] = [applyFrom, isRenamed ? matchedFrom(scope) : undefined].sort();
  return {id, from, apply: history => withEdit(history, edit)};
}

/** Puts its recipes in force: from now on, and for the sales since `applyFrom`. */
export async function putInForce<T extends Product | MenuOption>(
  scope: WriteScope,
  saved: Saved<T>,
): Promise<T> {
  await changeHistory(scope, changeOf(scope, saved, scope.nextSeq()));
  return saved.after;
}

export async function previewRedo<T extends Product | MenuOption>(
  scope: ShopScope,
  before: T,
  {applyFrom, ...fields}: Partial<NoInfer<T>> & {applyFrom: string},
): Promise<{saleCount: number}> {
  const {edit} = 'add' in before ? ROUTES.updateOption : ROUTES.updateProduct;
  await checkEdit(scope, edit, fields);
  const saved = {before, after: {...before, ...fields}, applyFrom};
  const {sales} = await planRedo(scope, changeOf(scope, saved, Infinity));
  return {saleCount: sales.length};
}
