import {
  defaultReceivedAt,
  inPeriod,
  invoiceKey,
  isPaid,
  nameKey,
  owedOn,
  purchasesIn,
  spentOnDelivery,
  spentOnReturn,
  takenBy,
  toIso,
  withSpending,
  type DeliveriesReport,
  type Delivery,
  type Purchase,
  type Return,
  type Shop,
} from '@coffee/domain';
import type {Area} from '../area';
import {fieldsOf, withArgs, type Edit} from '../edit';
import {
  added,
  ascending,
  collection,
  emptyPage,
  inRange,
  patched,
  removed,
  versioned,
  type Change,
} from './collection';
import {deliveriesOf, returnsOf} from './documents';

function changes(edit: Edit): Change<Delivery>[] {
  if (edit.route === 'updateExpense' || edit.route === 'deleteExpense') {
    const {
      id,
      amount,
      date,
      shiftId = null,
    } = {...edit.record, ...fieldsOf(edit)};
    const changed =
      edit.route === 'updateExpense'
        ? {expense: {id, amount, date}, shiftId}
        : {expense: null, shiftId: null};
    return [{id, to: one => ({...one, ...changed, expenseChanged: true})}];
  }
  if (edit.route === 'updateInvoice') return [patched(edit)];
  const credit = returnsOf(edit);
  const {id, deliveryId} = credit.after ?? credit.before ?? {};
  if (deliveryId) {
    const to = (one: Delivery): Delivery => ({
      ...one,
      returns: one.returns
        .filter(old => old.id !== id)
        .concat(credit.after ?? []),
    });
    return [{id: deliveryId, to}];
  }
  const {before, after} = deliveriesOf(edit);
  if (!after) return before ? [removed(before.id)] : [];
  const seen = versioned(after, edit);
  // A return leaves the version alone, so the edited record may lack one.
  return [{id: seen.id, seen, to: ({returns}) => ({...seen, returns})}];
}

function returnChanges(edit: Edit): Change<Return>[] {
  const {before, after} = returnsOf(edit);
  if (after) return [added(after)];
  return before ? [removed(before.id)] : [];
}

const purchasesOf = (delivery: Delivery | undefined): Purchase[] =>
  delivery ? purchasesIn(delivery) : [];

/** Newest first; of two on one date, the earlier in the list. */
const newestFirst = <T extends {date: string}>(list: T[]): T[] =>
  list.sort((a, b) => ascending(b.date, a.date));

function latestOfEach<T extends {date: string}>(
  list: T[],
  keyOf: (entry: T) => string,
): T[] {
  const seen = new Set<string>();
  return newestFirst(list).filter(
    entry => !seen.has(keyOf(entry)) && seen.add(keyOf(entry)),
  );
}

function counted(
  report: DeliveriesReport,
  record: Delivery | Return,
  sign: 1 | -1,
  {items}: Edit,
): DeliveriesReport {
  const [spending, lines] =
    'deliveryId' in record
      ? [spentOnReturn(record), takenBy(record)]
      : [spentOnDelivery(record), record.lines];
  const brought = lines.map(({itemId, qty, total}) => {
    const {name = '', unit = 'pcs'} = items[itemId] ?? {};
    return {itemId, name, unit, qty, total};
  });
  return withSpending(report, [spending], brought, sign);
}

/** The time of receipt is the device's: the server would take the time at which the edit arrives. */
function stamped<E extends Edit<'createDelivery' | 'updateDelivery'>>(
  edit: E,
  {timeZone}: Shop,
): E {
  const {date, receivedAt} = edit.args;
  if (receivedAt || !date || date === edit.record?.date) return edit;
  return withArgs(edit, {
    receivedAt: toIso(defaultReceivedAt(date, edit.at, timeZone)),
  });
}

const purchasing: Area = {
  overlays: {
    getDeliveriesReport(report, edit, {args}) {
      const {before, after} = {...deliveriesOf(edit), ...returnsOf(edit)};
      const less =
        before && inPeriod(before.date, args)
          ? counted(report, before, -1, edit)
          : report;
      return after && inPeriod(after.date, args)
        ? counted(less, after, 1, edit)
        : less;
    },
    getPurchasing(known, edit) {
      const {before, after} = deliveriesOf(edit);
      if (!before && !after) return known;
      const deliveries = known.lastDeliveries.filter(d => d.id !== before?.id);
      const lines = known.lastPurchases.filter(
        p => p.deliveryId !== before?.id,
      );
      return {
        lastDeliveries: latestOfEach(
          after ? [after, ...deliveries] : deliveries,
          delivery => nameKey(delivery.supplier),
        ),
        lastPurchases: latestOfEach(
          [...purchasesOf(after).filter(isPaid), ...lines],
          purchase => purchase.itemId,
        ),
      };
    },
    listPurchases(page, edit, {args, isFirstPage}) {
      const {before, after} = deliveriesOf(edit);
      const fresh = !isFirstPage
        ? []
        : purchasesOf(after).filter(line => line.itemId === args.id);
      const kept = page.items.filter(line => line.deliveryId !== before?.id);
      if (fresh.length === 0 && kept.length === page.items.length) return page;
      return {...page, items: newestFirst([...fresh, ...kept])};
    },
  },
  blanks: {listPurchases: emptyPage},
  rules: {
    createDelivery: {prepare: stamped},
    updateDelivery: {prepare: stamped},
    // Two devices that mark an invoice paid agree, whatever the day.
    updateInvoice: {
      mergesWith: ({record}, current) =>
        (['total', 'invoiceNumber', 'dueDate'] as const).every(
          name => record[name] === current[name],
        ),
    },
    createReturn: {
      prepare: (edit, {timeZone}) =>
        withArgs(edit, {
          at:
            edit.args.at ??
            toIso(defaultReceivedAt(edit.args.date, edit.at, timeZone)),
        }),
    },
  },
};

const latestFirst = (a: Delivery | Return, b: Delivery | Return): number =>
  ascending(b.date, a.date) || ascending(b.createdAt, a.createdAt);

export const deliveryAreas: Area[] = [
  purchasing,
  collection({
    list: 'listDeliveries',
    get: 'getDelivery',
    changes,
    matches: (one, {supplier, invoiceNumber, owed, ...period}) =>
      (!supplier || nameKey(one.supplier) === nameKey(supplier)) &&
      (!invoiceNumber ||
        invoiceKey(one.invoiceNumber) === invoiceKey(invoiceNumber)) &&
      (!owed || owedOn(one) > 0) &&
      inRange(one.date, period),
    order: latestFirst,
  }),
  collection({
    list: 'listReturns',
    get: 'getReturn',
    changes: returnChanges,
    matches: ({deliveryId, date}, args) =>
      deliveryId === (args.deliveryId ?? deliveryId) && inRange(date, args),
    order: latestFirst,
  }),
];
