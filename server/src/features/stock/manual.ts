import {OPENING, toMilli, toNano} from '@coffee/domain';
import type {ManualMovementInput, Movement} from '@coffee/domain';
import {found, Refusal} from '../../errors';
import {checkPrice, findRows, happenedAt} from '../../scope/records';
import type {WriteScope} from '../../scope/shop';
import {postMovements} from '../../books/ledger/post';
import type {NewMovement, Posting} from '../../books/ledger/post';
import {canOpen} from './items';
import {findMovement, toMovement} from './movements';

async function postAndRead(
  scope: WriteScope,
  id: string,
  posting: Posting,
): Promise<Movement> {
  const {correctedCounts} = await postMovements(scope, posting);
  return {
    ...toMovement(scope, found(await findMovement(scope, id), 'movement')),
    correctedCounts,
  };
}

export const manualMovement = (
  scope: WriteScope,
  input: ManualMovementInput,
): NewMovement => ({
  itemId: input.itemId,
  kind: 'manual',
  refId: input.id,
  reason: input.reason,
  note: input.note || null,
  at: happenedAt(scope, 'at', input.at),
  qty: toMilli(input.qty),
  unitCost: input.unitCost === undefined ? null : toNano(input.unitCost),
});

export async function createMovement(
  scope: WriteScope,
  input: ManualMovementInput,
): Promise<Movement> {
  const existing = await findMovement(scope, input.id);
  if (existing) return toMovement(scope, existing);
  const items = await findRows(scope, 'stockItems', [input.itemId]);
  checkPrice(scope, 'unitCost', input.unitCost ?? 0);
  const movement = manualMovement(scope, input);
  const item = found(items.get(input.itemId), 'stock item');
  if (
    input.reason === OPENING &&
    !canOpen(item) &&
    (await hasEarlierStock(scope, movement))
  ) {
    throw new Refusal(
      'has_history',
      `${item.name} already has opening stock, or an earlier delivery or count. Count it instead.`,
    );
  }
  return postAndRead(scope, input.id, {add: [movement], items});
}

/** Opening stock silences earlier sales, which would be wrong once stock had been booked. */
async function hasEarlierStock(
  {db, shop}: WriteScope,
  {itemId, at}: NewMovement,
): Promise<boolean> {
  const earlier = await db
    .selectFrom('movements')
    .select('at')
    .where('shop', '=', shop.key)
    .where('itemId', '=', itemId)
    .where('state', '=', 'live')
    .where(eb =>
      eb.or([
        eb('reason', '=', OPENING),
        eb('at', '<=', at).and('kind', 'in', ['delivery', 'inventory_adjust']),
      ]),
    )
    .limit(1)
    .executeTakeFirst();
  return earlier !== undefined;
}

export async function undoMovement(
  scope: WriteScope,
  id: string,
): Promise<Movement> {
  const row = found(await findMovement(scope, id), 'movement');
  if (row.kind !== 'manual') {
    throw new Refusal(
      'read_only',
      'Only opening stock, waste and cost corrections can be undone.',
    );
  }
  return postAndRead(scope, id, {reverse: row.state === 'live' ? [row] : []});
}
