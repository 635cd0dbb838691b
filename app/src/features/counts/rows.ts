import {foundIn, groupBy, partsOver, spotKey} from '@coffee/domain';
import type {CountLine, Found, Keeper, StockItem} from '@coffee/domain';
import type {Areas} from './useAreas';

/** One thing to count: an item in a storage area, or all of an item that is in none. */
export interface SheetRow {
  item: StockItem;
  areaId: string | undefined;
  /** The item's line in the draft, once that has a figure. */
  line: CountLine | undefined;
  keepers: readonly Keeper[] | undefined;
}

export const rowKey = ({item, areaId}: SheetRow): string =>
  spotKey({itemId: item.id, areaId});

/** The area of each of an item's rows. */
export function areasOf({
  line,
  keepers = [],
}: Omit<SheetRow, 'areaId'>): SheetRow['areaId'][] {
  const parts = partsOver(keepers, line?.parts ?? []);
  return parts.length > 0 ? parts.map(part => part.areaId) : [undefined];
}

export const isSplit = (row: SheetRow): boolean => areasOf(row).length > 1;

/** "Milk", or "Milk in Fridge" where the item has several rows. */
export const rowName = (row: SheetRow, {nameOf}: Areas): string =>
  isSplit(row) ? `${row.item.name} in ${nameOf(row.areaId)}` : row.item.name;

/** What the draft has for a row. A figure for a whole item belongs to none of several rows. */
export const foundAt = (row: SheetRow): Found | undefined =>
  row.line?.parts || !isSplit(row) ? foundIn(row.line, row.areaId) : undefined;

/** Area by area in shelf order, then the items that are in none. */
export function rowsOf(
  stock: readonly StockItem[],
  {list, keepers}: Areas,
  lines: ReadonlyMap<string, CountLine>,
): SheetRow[] {
  const rows = stock.flatMap(item => {
    const row = {item, line: lines.get(item.id), keepers: keepers.get(item.id)};
    if (item.archived && !row.line) return [];
    return areasOf(row).map(areaId => ({...row, areaId}));
  });
  const unplaced = groupBy(rows, row => row.areaId);
  const shelved = list.flatMap(({id, itemIds}) => {
    const places = new Map(itemIds.map((itemId, place) => [itemId, place]));
    const placeOf = ({item}: SheetRow): number =>
      places.get(item.id) ?? places.size;
    const own = unplaced.get(id) ?? [];
    unplaced.delete(id);
    return own.sort((a, b) => placeOf(a) - placeOf(b));
  });
  return shelved.concat(...unplaced.values());
}
