import {
  countLine,
  fromMilli,
  groupBy,
  lineOfParts,
  toIso,
  toMilli,
} from '@coffee/domain';
import type {
  CountLine,
  CountLineInput,
  CountPart,
  Keeper,
} from '@coffee/domain';
import type {CountRow, StockItemRow} from '../../db/tables';
import {happenedAt} from '../../scope/records';
import type {ShopScope, WriteScope} from '../../scope/shop';
import {heldIn} from '../../books/ledger/rows';
import {holdingBefore} from '../../books/ledger/entries';
import {checkAreas, keepersIn} from './areas';

/** What was typed for an item, or for one area of it. `at` and `seq` hold its place in the ledger until the finish. */
export interface DraftLine {
  itemId: string;
  areaId?: string;
  counted: number;
  at: number;
  seq: number;
}

export const draftLinesOf = (row: CountRow): DraftLine[] =>
  JSON.parse(row.lines) as DraftLine[];

/** The same figure sent again keeps the time at which it was first counted, and a mended one its place. */
export async function mergeLines(
  scope: WriteScope,
  known: DraftLine[],
  input: readonly CountLineInput[],
): Promise<DraftLine[]> {
  await checkAreas(scope, input);
  const byItem = groupBy(known, line => line.itemId);
  input.forEach(({itemId, areaId, counted: typed, countedAt}, index) => {
    const lines = byItem.get(itemId) ?? [];
    const elsewhere = lines.filter(
      line => areaId && line.areaId && line.areaId !== areaId,
    );
    byItem.set(itemId, elsewhere);
    if (typed === null) return;
    const counted = toMilli(typed);
    const old = lines.find(line => !line.areaId || line.areaId === areaId);
    const isRepeat = !countedAt && old?.counted === counted;
    const at = isRepeat
      ? old.at
      : happenedAt(scope, `lines.${index}.countedAt`, countedAt);
    const seq =
      (isRepeat || countedAt) && at === old?.at ? old.seq : scope.nextSeq();
    elsewhere.push({itemId, areaId, counted, at, seq});
  });
  return [...byItem.values()].flat();
}

export interface SheetRow {
  item: StockItemRow;
  /** One line for the whole item, or one for each area in which it was counted. */
  typed: DraftLine[];
  keepers: Keeper[];
}

/** The active items by name, and any archived one that was counted. */
export async function countSheet(
  scope: ShopScope,
  draft: DraftLine[],
): Promise<SheetRow[]> {
  const lines = groupBy(draft, line => line.itemId);
  const keepers = await keepersIn(scope);
  const items = await scope.db
    .selectFrom('stockItems')
    .selectAll()
    .where('shop', '=', scope.shop.key)
    .orderBy('sortKey')
    .orderBy('id')
    .execute();
  return items
    .map(item => ({
      item,
      typed: lines.get(item.id) ?? [],
      keepers: keepers.get(item.id) ?? [],
    }))
    .filter(({item, typed}) => typed.length > 0 || !item.archived);
}

export async function previewLine(
  scope: ShopScope,
  {item, typed, keepers}: SheetRow,
): Promise<CountLine> {
  const parts: CountPart[] = [];
  const now = heldIn(item);
  let {avgCost} = now;
  for (const line of typed) {
    const held = await holdingBefore(scope, item, line);
    if (!line.areaId) return countLine(item.id, held, line);
    avgCost = held.avgCost;
    const found = {
      counted: fromMilli(line.counted),
      countedAt: toIso(line.at),
      expected: fromMilli(held.balance),
    };
    parts.push({areaId: line.areaId, serving: false, found});
  }
  return lineOfParts(item.id, {...now, avgCost}, keepers, parts);
}

/** A draft's lines against the books as they now stand at the moment each was counted. */
export async function previewLines(
  scope: ShopScope,
  draft: DraftLine[],
): Promise<CountLine[]> {
  const lines: CountLine[] = [];
  for (const row of await countSheet(scope, draft))
    lines.push(await previewLine(scope, row));
  return lines;
}
