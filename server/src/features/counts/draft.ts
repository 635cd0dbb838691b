import {countLine, toMilli} from '@coffee/domain';
import type {CountLine, CountLineInput} from '@coffee/domain';
import type {CountRow, StockItemRow} from '../../db/tables';
import {happenedAt} from '../../scope/records';
import type {ShopScope, WriteScope} from '../../scope/shop';
import {heldIn} from '../../books/ledger/rows';
import {holdingBefore} from '../../books/ledger/entries';

/** What was typed for an item. `at` and `seq` hold its place in the ledger until the finish. */
export interface DraftLine {
  itemId: string;
  counted: number;
  at: number;
  seq: number;
}

export const draftLinesOf = (row: CountRow): DraftLine[] =>
  JSON.parse(row.lines) as DraftLine[];

/** The same figure sent again keeps the time at which it was first counted, and a mended one its place. */
export function mergeLines(
  scope: WriteScope,
  known: DraftLine[],
  input: readonly CountLineInput[],
): DraftLine[] {
  const lines = new Map(known.map(line => [line.itemId, line]));
  input.forEach(({itemId, counted: typed, countedAt}, index) => {
    if (typed === null) return void lines.delete(itemId);
    const counted = toMilli(typed);
    const at = happenedAt(scope, `lines.${index}.countedAt`, countedAt);
    const old = lines.get(itemId);
    if (old?.counted === counted && (!countedAt || at === old.at)) return;
    const seq = countedAt && at === old?.at ? old.seq : scope.nextSeq();
    lines.set(itemId, {itemId, counted, at, seq});
  });
  return [...lines.values()];
}

export interface SheetRow {
  item: StockItemRow;
  line: DraftLine | undefined;
}

/** The active items by name, and any archived one that was counted. */
export async function countSheet(
  {db, shop}: ShopScope,
  draft: DraftLine[],
): Promise<SheetRow[]> {
  const lines = new Map(draft.map(line => [line.itemId, line]));
  const items = await db
    .selectFrom('stockItems')
    .selectAll()
    .where('shop', '=', shop.key)
    .orderBy('sortKey')
    .orderBy('id')
    .execute();
  return items
    .map(item => ({item, line: lines.get(item.id)}))
    .filter(({item, line}) => line || !item.archived);
}

/** A draft's lines against the books as they now stand at the moment each was counted. */
export async function previewLines(
  scope: ShopScope,
  draft: DraftLine[],
): Promise<CountLine[]> {
  const lines: CountLine[] = [];
  for (const {item, line} of await countSheet(scope, draft)) {
    const held = line ? await holdingBefore(scope, item, line) : heldIn(item);
    lines.push(countLine(item.id, held, line));
  }
  return lines;
}
