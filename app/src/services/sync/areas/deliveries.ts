import {
  defaultReceivedAt,
  inPeriod,
  isPaid,
  nameKey,
  purchasesIn,
  toIso,
  withDeliveries,
  type DeliveriesReport,
  type Delivery,
  type Purchase,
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
  removed,
  versioned,
  type Change,
} from './collection';
import {deliveriesOf} from './documents';

function changes(edit: Edit): Change<Delivery>[] {
  if (edit.route === 'updateExpense' || edit.route === 'deleteExpense') {
    const {id, amount, date} = {...edit.record, ...fieldsOf(edit)};
    const expense = edit.route === 'updateExpense' ? {id, amount, date} : null;
    return [{id, to: one => ({...one, expense, expenseChanged: true})}];
  }
  const {before, after} = deliveriesOf(edit);
  if (after) return [added(versioned(after, edit))];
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
  delivery: Delivery,
  sign: 1 | -1,
  {items}: Edit,
): DeliveriesReport {
  const brought = delivery.lines.map(({itemId, qty, total}) => {
    const {name = '', unit = 'pcs'} = items[itemId] ?? {};
    return {itemId, name, unit, qty, total};
  });
  return withDeliveries(report, [delivery], brought, sign);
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
      const {before, after} = deliveriesOf(edit);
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
  },
};

export const deliveryAreas: Area[] = [
  purchasing,
  collection({
    list: 'listDeliveries',
    get: 'getDelivery',
    changes,
    matches: ({supplier, date}, args) =>
      nameKey(supplier) === nameKey(args.supplier ?? supplier) &&
      inRange(date, args),
    order: (a, b) =>
      ascending(b.date, a.date) || ascending(b.createdAt, a.createdAt),
  }),
];
