import {randomUUID} from 'node:crypto';
import {
  isDerived,
  motionOf,
  MOVES,
  OPENING,
  placeAfter,
  toIso,
  toMovement,
} from '@coffee/domain';
import type {
  BodyOf,
  DocumentChange,
  ManualMovementInput,
  Movement,
  StockItem,
} from '@coffee/domain';
import {postDocument} from '../../books/documents';
import {entryBefore} from '../../books/ledger/entries';
import {findEntry} from '../../books/ledger/history';
import {openingOf} from '../../books/ledger/items';
import {postMoves} from '../../books/ledger/post';
import type {Posting} from '../../books/ledger/post';
import type {StockItemRow} from '../../db/tables';
import {checkVersion, found, Refusal} from '../../errors';
import {checkPrice, findRow, happenedAt, updateRow} from '../../scope/records';
import type {ShopScope, WriteScope} from '../../scope/shop';
import {toStockItem} from './items';

export const getMovement = async (
  scope: ShopScope,
  id: string,
): Promise<Movement> =>
  toMovement(scope.shop.id, found(await findEntry(scope, id), 'movement'));

async function postAndRead(
  scope: WriteScope,
  id: string,
  change: DocumentChange,
  places?: Posting['places'],
): Promise<Movement> {
  const {correctedCounts} = await postDocument(scope, change, {places});
  return {...(await getMovement(scope, id)), correctedCounts};
}

/** Opening stock that is entered again at its old time takes its old place too. */
function oldPlace(item: StockItemRow, at: string): Posting['places'] {
  const old = openingOf(item);
  return old?.at === at ? new Map([[item.id, placeAfter(old)]]) : undefined;
}

async function openItem(
  scope: WriteScope,
  input: ManualMovementInput,
): Promise<Movement> {
  const item = found(
    await findRow(scope, 'stockItems', input.itemId),
    'stock item',
  );
  const old = openingOf(item);
  if (old && !old.undone) {
    throw new Refusal(
      'has_history',
      `${item.name} already has opening stock. Correct that instead.`,
    );
  }
  // Undoing it and entering it again is a correction, unless the owner gives another time.
  const time = happenedAt(scope, 'at', input.at ?? old?.at);
  if (await entryBefore(scope, item.id, {at: time + 1, seq: 0}, 'count')) {
    throw new Refusal(
      'has_history',
      `${item.name} was counted before then. Count it instead.`,
    );
  }
  const movement = {...input, at: toIso(time)};
  return postAndRead(
    scope,
    input.id,
    {after: {movement}},
    oldPlace(item, movement.at),
  );
}

export async function createMovement(
  scope: WriteScope,
  input: ManualMovementInput,
): Promise<Movement> {
  const existing = await findEntry(scope, input.id);
  if (existing) return toMovement(scope.shop.id, existing);
  checkPrice(scope, 'unitCost', input.unitCost ?? 0);
  if (motionOf(input).type === 'opening') return openItem(scope, input);
  const at = toIso(happenedAt(scope, 'at', input.at));
  return postAndRead(scope, input.id, {after: {movement: {...input, at}}});
}

export async function correctOpening(
  scope: WriteScope,
  itemId: string,
  {
    version,
    qty,
    unitCost,
    movementId: id = randomUUID(),
  }: BodyOf<'correctOpening'>,
): Promise<StockItem> {
  const item = found(await findRow(scope, 'stockItems', itemId), 'stock item');
  const old = {
    ...found(openingOf(item) ?? undefined, 'opening stock'),
    itemId,
    reason: OPENING,
  };
  checkVersion(toStockItem(scope, item), version);
  checkPrice(scope, 'unitCost', unitCost ?? 0);
  if (await findEntry(scope, id)) {
    throw new Refusal('id_taken', 'A movement has this id. Make a new one.');
  }
  const movement = {...old, id, qty, unitCost: unitCost ?? old.unitCost};
  await postDocument(
    scope,
    {before: {movement: old}, after: {movement}},
    {places: oldPlace(item, old.at)},
  );
  return toStockItem(
    scope,
    await updateRow(scope, 'stockItems', itemId, {version: version + 1}),
  );
}

export async function undoMovement(
  scope: WriteScope,
  id: string,
): Promise<Movement> {
  const entry = found(await findEntry(scope, id), 'movement');
  if (!MOVES[entry.type].standsAlone || isDerived(entry)) {
    throw new Refusal(
      'read_only',
      'Only opening stock, waste and cost corrections can be undone one by one.',
    );
  }
  const {correctedCounts} = await postMoves(scope, {
    moves: [],
    replacing: [entry],
  });
  return {...(await getMovement(scope, id)), correctedCounts};
}
