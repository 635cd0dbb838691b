import {
  bareLines,
  batchValue,
  fromMilli,
  fromNano,
  localDate,
  toIso,
  toMilli,
  toNano,
} from '@coffee/domain';
import type {Batch, BatchInput, Nano, Page} from '@coffee/domain';
import {postDocument} from '../../books/documents';
import {holdingBefore} from '../../books/ledger/entries';
import {mapPage, pageRows} from '../../db/paging';
import type {PageQuery} from '../../db/paging';
import type {BatchRow} from '../../db/tables';
import {found} from '../../errors';
import {
  checkPrice,
  deleteRow,
  findCreated,
  findRow,
  findRows,
  happenedAt,
} from '../../scope/records';
import type {ShopScope, WriteScope} from '../../scope/shop';

const toBatch = ({shop}: ShopScope, row: BatchRow): Batch => ({
  id: row.id,
  shopId: shop.id,
  version: 1,
  itemId: row.itemId,
  qty: fromMilli(row.qty),
  lines: JSON.parse(row.lines) as Batch['lines'],
  at: toIso(row.at),
  date: row.date,
  value: fromNano(BigInt(row.value)),
});

export const getBatch = async (scope: ShopScope, id: string): Promise<Batch> =>
  toBatch(scope, found(await findRow(scope, 'batches', id), 'batch'));

export async function listBatches(
  scope: ShopScope,
  paging: PageQuery,
): Promise<Page<Batch>> {
  const page = await pageRows(
    scope.db
      .selectFrom('batches')
      .selectAll()
      .where('shop', '=', scope.shop.key),
    paging,
    {by: {at: 'int', seq: 'int'}, direction: 'desc'},
  );
  return mapPage(page, row => toBatch(scope, row));
}

export async function createBatch(
  scope: WriteScope,
  {id, itemId, qty, lines, at: given}: BatchInput,
): Promise<Batch> {
  const existing = await findCreated(scope, 'batches', id);
  if (existing) return toBatch(scope, existing);
  const at = happenedAt(scope, 'at', given);
  const place = {at, seq: scope.nextSeq()};
  const items = await findRows(
    scope,
    'stockItems',
    lines.map(line => line.itemId),
  );
  const costs = new Map<string, Nano>();
  for (const item of items.values())
    costs.set(item.id, (await holdingBefore(scope, item, place)).avgCost);
  const value = batchValue(lines, ingredient => costs.get(ingredient) ?? 0n);
  checkPrice(scope, 'qty', value / qty);
  const row: BatchRow = {
    ...place,
    shop: scope.shop.key,
    id,
    itemId,
    qty: toMilli(qty),
    lines: JSON.stringify(bareLines(lines)),
    date: localDate(at, scope.shop.timeZone),
    value: toNano(value).toString(),
  };
  await scope.db.insertInto('batches').values(row).execute();
  const batch = toBatch(scope, row);
  const {correctedCounts} = await postDocument(
    scope,
    {after: {batch}},
    {items},
  );
  return {...batch, correctedCounts};
}

export async function undoBatch(scope: WriteScope, id: string): Promise<Batch> {
  const batch = await getBatch(scope, id);
  await deleteRow(scope, 'batches', id);
  const {correctedCounts} = await postDocument(scope, {before: {batch}});
  return {...batch, correctedCounts};
}
