import {DELIVERY_EXPENSE_CATEGORY, toMilli, toNano} from '@coffee/domain';
import type {CorrectedCount} from '@coffee/domain';
import {insertRows} from '../../db/bulk';
import type {DeliveryRow, MovementRow} from '../../db/tables';
import {findRow} from '../../scope/records';
import type {WriteScope} from '../../scope/shop';
import {bookTransactions, rebookExpense} from '../../books/money';
import {postMovements} from '../../books/ledger/post';
import type {NewMovement} from '../../books/ledger/post';
import {linesOf} from './queries';

function movementsOf(delivery: DeliveryRow | null): NewMovement[] {
  if (!delivery) return [];
  return linesOf(delivery).map(line => ({
    itemId: line.itemId,
    kind: 'delivery',
    refId: delivery.id,
    at: delivery.receivedAt,
    qty: toMilli(line.qty),
    unitCost: toNano(line.unitCost),
    value: toNano(line.total),
  }));
}

/** For each item, what a delivery does to it, in a form that can be compared. */
function effectByItem(movements: NewMovement[]): Map<string, string> {
  const effects = new Map<string, string>();
  for (const {itemId, at, qty, unitCost, value} of movements) {
    effects.set(
      itemId,
      `${effects.get(itemId) ?? ''}${at} ${qty} ${unitCost} ${value};`,
    );
  }
  return effects;
}

/** Reverses and re-enters only the items whose lines changed. */
async function moveStock(
  scope: WriteScope,
  old: DeliveryRow | null,
  next: DeliveryRow | null,
): Promise<CorrectedCount[]> {
  const add = movementsOf(next);
  const [before, after] = [effectByItem(movementsOf(old)), effectByItem(add)];
  const differs = ({itemId}: {itemId: string}): boolean =>
    before.get(itemId) !== after.get(itemId);
  const standing: MovementRow[] = old
    ? await scope.db
        .selectFrom('movements')
        .selectAll()
        .where(eb =>
          eb.and({
            shop: old.shop,
            at: old.receivedAt,
            kind: 'delivery',
            refId: old.id,
            state: 'live',
          }),
        )
        .execute()
    : [];
  const posted = await postMovements(scope, {
    add: add.filter(differs),
    reverse: standing.filter(differs),
  });
  return posted.correctedCounts;
}

async function recordPurchases(
  {db}: WriteScope,
  old: DeliveryRow | null,
  next: DeliveryRow | null,
): Promise<void> {
  if (old) {
    const {shop, date, seq} = old;
    await db
      .deleteFrom('purchases')
      .where(eb => eb.and({shop, date, seq}))
      .execute();
  }
  if (!next) return;
  await insertRows(
    db,
    'purchases',
    linesOf(next).map(({itemId, qty, unitCost, total, pack}, line) => ({
      shop: next.shop,
      date: next.date,
      seq: next.seq,
      line,
      itemId,
      deliveryId: next.id,
      supplier: next.supplier,
      qty: toMilli(qty),
      unitCost: toNano(unitCost).toString(),
      total,
      pack: pack && JSON.stringify(pack),
    })),
  );
}

async function bookExpense(
  scope: WriteScope,
  old: DeliveryRow | null,
  next: DeliveryRow | null,
): Promise<void> {
  const booked = old && (await findRow(scope, 'transactions', old.id));
  if (!next || next.total === 0) {
    if (booked) await rebookExpense(scope, booked, null);
    return;
  }
  const expense = {amount: next.total, date: next.date};
  if (old && booked) {
    // A note or photo that the owner put on the expense itself stays.
    await rebookExpense(scope, booked, {
      ...expense,
      note: booked.note === old.supplier ? next.supplier : booked.note,
      photoUrl:
        booked.photoUrl === old.photoUrl ? next.photoUrl : booked.photoUrl,
    });
    return;
  }
  await bookTransactions(scope, [
    {
      ...expense,
      id: next.id,
      type: 'expense',
      category: DELIVERY_EXPENSE_CATEGORY,
      note: next.supplier,
      photoUrl: next.photoUrl,
      deliveryId: next.id,
    },
  ]);
}

/** Replaces what `old` did to stock, prices and money with what `next` does. Either may be absent. */
export async function replaceEffects(
  scope: WriteScope,
  old: DeliveryRow | null,
  next: DeliveryRow | null,
): Promise<CorrectedCount[]> {
  await recordPurchases(scope, old, next);
  await bookExpense(scope, old, next);
  return moveStock(scope, old, next);
}
