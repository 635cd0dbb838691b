import {fromMilli, reasonOf, toIso, wasteLineId} from '@coffee/domain';
import type {Waste, WasteInput} from '@coffee/domain';
import {postDocument} from '../../books/documents';
import {findEntry} from '../../books/ledger/history';
import {found} from '../../errors';
import {happenedAt} from '../../scope/records';
import type {ShopScope, WriteScope} from '../../scope/shop';

/** Waste has no table of its own: its lines are moves of one moment, numbered from 0. */
async function findWaste(
  scope: ShopScope,
  id: string,
): Promise<Waste | undefined> {
  const {db, shop} = scope;
  const first = await findEntry(scope, wasteLineId(id, 0));
  if (!first) return undefined;
  const rows = await db
    .selectFrom('moves')
    .select(['refId', 'itemId', 'qty', 'note'])
    .where(eb => eb.and({shop: shop.key, at: first.at, part: 0}))
    .orderBy('seq')
    .execute();
  return {
    id,
    shopId: shop.id,
    version: 1,
    reason: reasonOf(first) ?? '',
    at: toIso(first.at),
    lines: rows
      .filter(row => row.refId.startsWith(`${id}.`))
      .map(({itemId, qty, note}) => ({itemId, qty: fromMilli(-qty), note})),
  };
}

export async function createWaste(
  scope: WriteScope,
  input: WasteInput,
): Promise<Waste> {
  const existing = await findWaste(scope, input.id);
  if (existing) return existing;
  const waste = {...input, at: toIso(happenedAt(scope, 'at', input.at))};
  const {correctedCounts} = await postDocument(scope, {after: {waste}});
  return {...found(await findWaste(scope, input.id), 'waste'), correctedCounts};
}

export async function undoWaste(scope: WriteScope, id: string): Promise<Waste> {
  const waste = found(await findWaste(scope, id), 'waste');
  const {correctedCounts} = await postDocument(scope, {before: {waste}});
  return {...waste, correctedCounts};
}
