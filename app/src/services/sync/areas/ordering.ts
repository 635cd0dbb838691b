import {
  answersTo,
  besideSupplier,
  editedSupplier,
  isSameName,
  NO_DETAILS,
  orderBroughtBy,
  searchKey,
  withSpending,
} from '@coffee/domain';
import type {Page, PurchaseOrder, Supplier} from '@coffee/domain';
import type {Area, Surroundings} from '../area';
import {fieldsOf, type Edit} from '../edit';
import {
  added,
  ascending,
  collection,
  newRecord,
  patched,
  removed,
  versioned,
  type Change,
} from './collection';

function savedSupplier(
  edit: Edit,
  held: readonly Supplier[] = [],
): Supplier | undefined {
  if (edit.route !== 'createSupplier' && edit.route !== 'updateSupplier')
    return undefined;
  const seen =
    edit.route === 'updateSupplier'
      ? edit.record
      : {...newRecord(edit), ...NO_DETAILS, name: edit.args.name};
  const before = held.find(({id}) => id === seen.id) ?? seen;
  const others = held.filter(one => one !== before);
  return versioned(editedSupplier(before, fieldsOf(edit), others), edit);
}

function supplierChanges(
  edit: Edit,
  _: Surroundings,
  held: readonly Supplier[],
): Change<Supplier>[] {
  if (edit.route === 'deleteSupplier') return [removed(edit.args.id)];
  const saved = savedSupplier(edit, held);
  if (!saved) return [];
  const to = (other: Supplier): Supplier | null => besideSupplier(saved, other);
  const others = held.filter(({id}) => id !== saved.id);
  return [...others.map(({id}) => ({id, to})), added(saved)];
}

function orderChanges(
  edit: Edit,
  _: Surroundings,
  held: readonly PurchaseOrder[],
): Change<PurchaseOrder>[] {
  switch (edit.route) {
    case 'createPurchaseOrder':
      return [
        added<PurchaseOrder>({
          ...newRecord(edit),
          deliveryId: null,
          ...fieldsOf(edit),
        }),
      ];
    case 'updatePurchaseOrder':
      return [patched(edit)];
    case 'deletePurchaseOrder':
      return [removed(edit.args.id)];
    case 'createDelivery': {
      const order = orderBroughtBy(edit.args, held);
      return order
        ? [added<PurchaseOrder>({...order, deliveryId: edit.args.id})]
        : [];
    }
    default:
      return [];
  }
}

/** Records under the name that an edit gives their supplier. It is the same list where it gives none. */
export function refiled<R extends {supplier: string}>(
  records: R[],
  edit: Edit,
): R[] {
  const saved = savedSupplier(edit);
  if (!saved) return records;
  const isMisfiled = ({supplier}: R): boolean =>
    supplier !== saved.name && answersTo(saved, supplier);
  return records.some(isMisfiled)
    ? records.map(one =>
        isMisfiled(one) ? {...one, supplier: saved.name} : one,
      )
    : records;
}

function refiledPage<R extends {supplier: string}>(
  page: Page<R>,
  edit: Edit,
): Page<R> {
  const items = refiled(page.items, edit);
  return items === page.items ? page : {...page, items};
}

const renaming: Area = {
  overlays: {
    listDeliveries: refiledPage,
    listPurchases: refiledPage,
    listReturns: refiledPage,
    listPurchaseOrders: refiledPage,
    getDelivery: (one, edit) => (one && refiled([one], edit)[0]) ?? one,
    getPurchaseOrder: (one, edit) => (one && refiled([one], edit)[0]) ?? one,
    getPurchasing(known, edit) {
      const deliveries = refiled(known.lastDeliveries, edit);
      if (deliveries === known.lastDeliveries) return known;
      return {
        ...known,
        lastDeliveries: deliveries.filter(
          one =>
            one === deliveries.find(d => isSameName(d.supplier, one.supplier)),
        ),
        lastPurchases: refiled(known.lastPurchases, edit),
      };
    },
    getDeliveriesReport(report, edit) {
      const suppliers = refiled(report.suppliers, edit);
      return suppliers === report.suppliers
        ? report
        : withSpending({...report, suppliers}, [], []);
    },
  },
};

export const orderingAreas: Area[] = [
  renaming,
  collection({
    list: 'listSuppliers',
    get: 'getSupplier',
    changes: supplierChanges,
    order: (a, b) => ascending(searchKey(a.name), searchKey(b.name)),
  }),
  collection({
    list: 'listPurchaseOrders',
    get: 'getPurchaseOrder',
    changes: orderChanges,
    matches: order => !order.deliveryId,
    order: (a, b) => ascending(a.date, b.date) || ascending(a.id, b.id),
  }),
];
