import {
  answersTo,
  besideSupplier,
  editedSupplier,
  isSameName,
  LIMITS,
  NO_DETAILS,
  searchKey,
} from '@coffee/domain';
import type {BodyOf, Page, Supplier, SupplierInput} from '@coffee/domain';
import {insertRows} from '../../db/bulk';
import {mapPage, pageRows} from '../../db/paging';
import type {PageQuery} from '../../db/paging';
import type {SupplierRow} from '../../db/tables';
import {checkVersion, found, invalid} from '../../errors';
import {deleteRow, findCreated, findRow} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';
import {refile} from './refile';

const toSupplier = ({shop}: ShopScope, row: SupplierRow): Supplier => ({
  id: row.id,
  shopId: shop.id,
  version: row.version,
  name: row.name,
  contact: row.contact,
  deliveryDays: JSON.parse(row.deliveryDays) as number[],
  formerNames: JSON.parse(row.formerNames) as string[],
});

const toRow = ({shop}: ShopScope, supplier: Supplier): SupplierRow => ({
  shop: shop.key,
  id: supplier.id,
  version: supplier.version,
  name: supplier.name,
  sortKey: searchKey(supplier.name),
  contact: supplier.contact,
  deliveryDays: JSON.stringify(supplier.deliveryDays),
  formerNames: JSON.stringify(supplier.formerNames),
});

async function allSuppliers(scope: ShopScope): Promise<Supplier[]> {
  const rows = await scope.db
    .selectFrom('suppliers')
    .selectAll()
    .where('shop', '=', scope.shop.key)
    .execute();
  return rows.map(row => toSupplier(scope, row));
}

/** The name that a supplier goes by now, which differs after a rename or a merge. */
export const presentName = async (
  scope: ShopScope,
  name: string,
): Promise<string> =>
  (await allSuppliers(scope)).find(one => answersTo(one, name))?.name ?? name;

export async function listSuppliers(
  scope: ShopScope,
  paging: PageQuery,
): Promise<Page<Supplier>> {
  const {db, shop} = scope;
  const page = await pageRows(
    db.selectFrom('suppliers').selectAll().where('shop', '=', shop.key),
    paging,
    {
      by: {sortKey: 'text', id: 'text'},
      direction: 'asc',
      defaultLimit: LIMITS.page,
    },
  );
  return mapPage(page, row => toSupplier(scope, row));
}

export const getSupplier = async (
  scope: ShopScope,
  id: string,
): Promise<Supplier> =>
  toSupplier(scope, found(await findRow(scope, 'suppliers', id), 'supplier'));

/** Stores a supplier, and gives it all that goes by one of its names. */
async function store(
  scope: ShopScope,
  supplier: Supplier,
  others: Supplier[],
): Promise<Supplier> {
  const changed = [supplier];
  for (const other of others) {
    const after = besideSupplier(supplier, other);
    if (!after) await deleteRow(scope, 'suppliers', other.id);
    else if (after !== other) changed.push(after);
  }
  await insertRows(
    scope.db,
    'suppliers',
    changed.map(one => toRow(scope, one)),
    {
      key: ['shop', 'id'],
      set: [
        'version',
        'name',
        'sortKey',
        'contact',
        'deliveryDays',
        'formerNames',
      ],
    },
  );
  await refile(scope, supplier);
  return supplier;
}

export async function createSupplier(
  scope: ShopScope,
  {id, ...fields}: SupplierInput,
): Promise<Supplier> {
  const existing = await findCreated(scope, 'suppliers', id);
  if (existing) return toSupplier(scope, existing);
  const others = await allSuppliers(scope);
  const blank = {id, shopId: scope.shop.id, version: 1, ...NO_DETAILS};
  return store(
    scope,
    editedSupplier({...blank, name: fields.name}, fields, others),
    others,
  );
}

export async function updateSupplier(
  scope: ShopScope,
  id: string,
  {version, ...fields}: BodyOf<'updateSupplier'>,
): Promise<Supplier> {
  const current = await getSupplier(scope, id);
  checkVersion(current, version);
  const others = (await allSuppliers(scope)).filter(one => one.id !== id);
  const {name = current.name, merges = []} = fields;
  if (
    others.some(other => isSameName(other.name, name)) &&
    !merges.some(merged => isSameName(merged, name))
  ) {
    throw invalid('name', 'Another supplier has this name. Merge the two.');
  }
  return store(
    scope,
    editedSupplier({...current, version: version + 1}, fields, others),
    others,
  );
}

export async function deleteSupplier(
  scope: ShopScope,
  id: string,
  version: number,
): Promise<Supplier> {
  const current = await getSupplier(scope, id);
  checkVersion(current, version);
  await deleteRow(scope, 'suppliers', id);
  return current;
}
