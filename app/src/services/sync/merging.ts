import type {z} from 'zod';
import {sameValue} from '../../utils/sameValue';
import {specOf, type Args, type EditRoute} from '../api/routes';
import {rulesOf} from './areas';
import {collectionOf, fieldsOf, isDelete, withArgs, type Edit} from './edit';

/** The routes that create and that edit a record, by its collection. */
const TWINS: Record<string, {create: EditRoute; update: EditRoute}> = {
  transactions: {create: 'createExpense', update: 'updateExpense'},
  'stock-items': {create: 'createStockItem', update: 'updateStockItem'},
  deliveries: {create: 'createDelivery', update: 'updateDelivery'},
  categories: {create: 'createCategory', update: 'updateCategory'},
  staff: {create: 'createStaff', update: 'updateStaff'},
  products: {create: 'createProduct', update: 'updateProduct'},
};

export const twinsOf = (edit: Edit): (typeof TWINS)[string] | undefined =>
  TWINS[collectionOf(edit) ?? ''];

export const bodyFieldsOf = (route: EditRoute): string[] =>
  Object.keys((specOf(route).body as z.ZodObject | undefined)?.shape ?? {});

/** Whether a stale edit leaves the owner nothing to choose between. */
export function mergesQuietly(edit: Edit, current: unknown): boolean {
  const {mergesWith} = rulesOf(edit);
  if (mergesWith) return mergesWith(edit, current as never);
  const theirs = current as Args;
  const seen = edit.record as Args | undefined;
  const alreadyThere =
    !isDelete(edit) &&
    Object.entries(fieldsOf(edit)).every(([name, value]) =>
      sameValue(value, theirs[name]),
    );
  return (
    alreadyThere ||
    bodyFieldsOf(twinsOf(edit)?.update ?? edit.route).every(
      name => name === 'version' || sameValue(seen?.[name], theirs[name]),
    )
  );
}

/** The edit on top of the server's newer record, ready to be sent again. */
export const rebased = (edit: Edit, current: unknown): Edit =>
  ({
    ...withArgs(edit, {version: (current as Args).version}),
    record: current,
    problem: undefined,
  }) as Edit;
