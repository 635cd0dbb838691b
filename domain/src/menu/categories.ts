import {nameKey} from '../text';

export const CATEGORY_EXISTS = 'There is already a category with this name';

/** Whether a category, new or renamed, would take the name of another. */
export function takesCategoryName(
  categories: readonly {id: string; name: string}[],
  {id, name}: {id?: string; name: string},
): boolean {
  const holders = categories.filter(one => nameKey(one.name) === nameKey(name));
  return holders.length > 0 && holders.every(one => one.id !== id);
}
