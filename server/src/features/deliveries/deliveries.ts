import {
  blockedByReturns,
  dateProblem,
  defaultReceivedAt,
  dueDateProblem,
  expenseFor,
  invoiceKey,
  invoiceTotal,
  localDate,
  nameKey,
  priceLine,
  toIso,
  totalProblem,
} from '@coffee/domain';
import type {BodyOf, Delivery, DeliveryInput} from '@coffee/domain';
import {postDocument} from '../../books/documents';
import type {DeliveryRow} from '../../db/tables';
import {checkVersion, found, invalid, Refusal} from '../../errors';
import {
  checkPrice,
  deleteRow,
  findCreated,
  happenedAt,
  updateRow,
} from '../../scope/records';
import type {WriteScope} from '../../scope/shop';
import {receiveOrders, reopenOrders} from '../ordering/orders';
import {presentName} from '../ordering/suppliers';
import {checkPhoto} from '../photos/photos';
import {recordPurchases} from './purchases';
import type {Stored} from './purchases';
import {deliveryRow, deliveryWith, toDelivery} from './queries';

type Contents = Omit<
  DeliveryRow,
  'shop' | 'id' | 'createdAt' | 'seq' | 'version'
>;

type Invoice = 'invoiceNumber' | 'dueDate' | 'paidDate';

function checkInvoice(
  input: Pick<DeliveryInput, Invoice | 'date'>,
): Pick<DeliveryRow, Invoice | 'invoiceKey'> {
  const problem = dueDateProblem(input);
  if (problem) throw invalid('dueDate', problem);
  return {
    invoiceNumber: input.invoiceNumber || null,
    invoiceKey: invoiceKey(input.invoiceNumber),
    dueDate: input.dueDate ?? null,
    paidDate: input.paidDate ?? null,
  };
}

async function checkContents(
  scope: WriteScope,
  input: DeliveryInput,
  savedAt: number,
): Promise<Contents> {
  const {shop, now} = scope;
  const badDate = dateProblem(input.date, localDate(now, shop.timeZone));
  if (badDate) throw invalid('date', badDate);
  await checkPhoto(scope, input.photoUrl);
  const lines = input.lines.map(priceLine);
  lines.forEach((line, i) =>
    checkPrice(scope, `lines.${i}.unitCost`, line.unitCost),
  );
  const {otherCharges = 0, tax = 0} = input;
  const problem = totalProblem({lines, otherCharges, tax});
  if (problem) throw invalid(problem.field, problem.message);
  const supplier = await presentName(scope, input.supplier);
  const savedBefore = input.date > localDate(savedAt, shop.timeZone);
  return {
    ...checkInvoice(input),
    supplier,
    supplierKey: nameKey(supplier),
    date: input.date,
    receivedAt: input.receivedAt
      ? happenedAt(scope, 'receivedAt', input.receivedAt)
      : defaultReceivedAt(
          input.date,
          savedBefore ? now : savedAt,
          shop.timeZone,
        ),
    otherCharges,
    tax,
    total: invoiceTotal({lines, otherCharges, tax}),
    purchaseOrderId: input.purchaseOrderId ?? null,
    photoUrl: input.photoUrl ?? null,
    lines: JSON.stringify(lines),
  };
}

/** Replaces what a delivery did to stock, prices and money. Either form of it may be absent. */
async function repost(
  scope: WriteScope,
  old: Stored | null,
  row: DeliveryRow | null,
  shiftId = old?.[1].shiftId ?? null,
): Promise<Delivery> {
  const expense = row && expenseFor(row);
  const delivery =
    row &&
    deliveryWith(
      scope,
      row,
      expense && {...expense, tax: row.tax, shiftId},
      old?.[1].returns ?? [],
    );
  const blocked = old && blockedByReturns(old[1], delivery ?? undefined);
  if (blocked) throw new Refusal('has_history', blocked);
  await recordPurchases(
    scope,
    old?.[0] ?? null,
    row && delivery && [row, delivery],
  );
  const {correctedCounts} = await postDocument(scope, {
    before: old ? {delivery: old[1]} : undefined,
    after: delivery ? {delivery} : undefined,
  });
  return {...found(delivery ?? old?.[1], 'delivery'), correctedCounts};
}

export async function createDelivery(
  scope: WriteScope,
  input: DeliveryInput,
): Promise<Delivery> {
  const existing = await findCreated(scope, 'deliveries', input.id);
  if (existing) return toDelivery(scope, existing);
  if (await findCreated(scope, 'transactions', input.id)) {
    throw new Refusal('id_taken', 'An expense has this id. Make a new one.');
  }
  const row: DeliveryRow = {
    ...(await checkContents(scope, input, scope.now)),
    shop: scope.shop.key,
    id: input.id,
    createdAt: scope.now,
    seq: scope.nextSeq(),
    version: 1,
  };
  await scope.db.insertInto('deliveries').values(row).execute();
  await receiveOrders(scope, {...input, supplier: row.supplier});
  return repost(scope, null, row, input.shiftId);
}

async function loadEditable(
  scope: WriteScope,
  id: string,
  version: number,
): Promise<Stored> {
  const row = await deliveryRow(scope, id);
  const current = await toDelivery(scope, row);
  if (!current.editable) {
    throw new Refusal(
      'edit_window_closed',
      'A delivery can be changed only for 24 hours after it was registered. Record a return or credit note against it instead.',
    );
  }
  checkVersion(current, version);
  return [row, current];
}

export async function updateDelivery(
  scope: WriteScope,
  id: string,
  patch: BodyOf<'updateDelivery'>,
): Promise<Delivery> {
  const [old, current] = await loadEditable(scope, id, patch.version);
  const sameDay = (patch.date ?? old.date) === old.date;
  const receivedAt =
    patch.receivedAt ?? (sameDay ? toIso(old.receivedAt) : undefined);
  const row = await updateRow(scope, 'deliveries', id, {
    ...(await checkContents(
      scope,
      {...current, ...patch, receivedAt},
      old.createdAt,
    )),
    version: old.version + 1,
  });
  return repost(scope, [old, current], row, patch.shiftId);
}

export async function updateInvoice(
  scope: WriteScope,
  id: string,
  patch: BodyOf<'updateInvoice'>,
): Promise<Delivery> {
  const old = await deliveryRow(scope, id);
  checkVersion(await toDelivery(scope, old), patch.version);
  const row = await updateRow(scope, 'deliveries', id, {
    ...checkInvoice({...old, ...patch}),
    version: old.version + 1,
  });
  return toDelivery(scope, row);
}

export async function deleteDelivery(
  scope: WriteScope,
  id: string,
  version: number,
): Promise<Delivery> {
  const old = await loadEditable(scope, id, version);
  await deleteRow(scope, 'deliveries', id);
  await reopenOrders(scope, id);
  return repost(scope, old, null);
}
