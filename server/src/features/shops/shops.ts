import {
  atFaceValue,
  FIRST_DATE,
  localDate,
  toIso,
  WHOLE_SHOP,
} from '@coffee/domain';
import type {BodyOf, Shop} from '@coffee/domain';
import {rateIn, setTaxRate} from '../../books/sales/taxRates';
import {bit} from '../../db/database';
import type {Db} from '../../db/database';
import type {ShopRow} from '../../db/tables';
import {checkVersion, invalid, Refusal} from '../../errors';
import type {WriteScope} from '../../scope/shop';
import {repriceMenu} from '../menu/repricing';

async function holdsMoney(db: Db, shop: number): Promise<boolean> {
  const row = await db
    .selectFrom('shops')
    .select('key')
    .where('key', '=', shop)
    .where(({or, exists, selectFrom}) =>
      or([
        ...(
          [
            'transactions',
            'deliveries',
            'orders',
            'shifts',
            'expenseSeries',
          ] as const
        ).map(table =>
          exists(selectFrom(table).select('shop').where('shop', '=', shop)),
        ),
        exists(
          selectFrom('stockItems')
            .select('shop')
            .where('shop', '=', shop)
            .where('avgCost', '<>', '0'),
        ),
      ]),
    )
    .executeTakeFirst();
  return row !== undefined;
}

async function taxOf(
  db: Db,
  shop: number,
): Promise<Pick<Shop, 'taxRate' | 'taxFrom' | 'hasTax'>> {
  const latest = await db
    .selectFrom('taxRates')
    .select(['date', 'rate'])
    .where(eb => eb.and({shop, productId: WHOLE_SHOP}))
    .orderBy('date', 'desc')
    .executeTakeFirst();
  const taxed = await db
    .selectFrom('products')
    .select('id')
    .where('shop', '=', shop)
    .where('taxRate', '>', 0)
    .limit(1)
    .executeTakeFirst();
  return {
    taxRate: rateIn(latest?.rate ?? null),
    taxFrom: latest?.date ?? null,
    hasTax: !!latest?.rate || !!taxed,
  };
}

export const toShop = async (db: Db, row: ShopRow): Promise<Shop> => ({
  id: row.id,
  ownerId: row.ownerId,
  name: row.name,
  address: row.address,
  currency: row.currency,
  timeZone: row.timeZone,
  measures: row.measures,
  ...(await taxOf(db, row.key)),
  lowStockAlerts: row.lowStockAlerts === 1,
  feedbackAlerts: row.feedbackAlerts === 1,
  currencyLocked: await holdsMoney(db, row.key),
  createdAt: toIso(row.createdAt),
  version: row.version,
});

export async function createShop(
  db: Db,
  ownerId: string,
  now: number,
  {taxRate: rate = null, ...input}: BodyOf<'createShop'>,
): Promise<Shop> {
  const made = await db
    .insertInto('shops')
    .values({
      ...input,
      ownerId,
      address: input.address ?? '',
      measures: input.measures ?? 'metric',
      lowStockAlerts: bit(input.lowStockAlerts ?? true),
      feedbackAlerts: bit(input.feedbackAlerts ?? true),
      createdAt: now,
      version: 1,
      revision: 0,
    })
    .onConflict(conflict => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (made && rate !== null) {
    await setTaxRate(
      {db, shop: made, now},
      {productId: WHOLE_SHOP, date: FIRST_DATE, rate},
    );
  }
  const row = await db
    .selectFrom('shops')
    .selectAll()
    .where('id', '=', input.id)
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  if (!row) throw new Refusal('id_taken', 'This id is in use. Make a new one.');
  return toShop(db, row);
}

export async function updateShop(
  scope: WriteScope,
  {taxRate, applyFrom, ...patch}: BodyOf<'updateShop'>,
): Promise<Shop> {
  const {db, shop} = scope;
  const current = await toShop(db, shop);
  checkVersion(current, patch.version);
  const next = {...current, ...patch};
  if (next.currency !== current.currency) {
    if (current.currencyLocked) {
      throw invalid(
        'currency',
        'The currency is fixed once the shop has a money record',
      );
    }
    await repriceMenu(scope, price =>
      atFaceValue(price, current.currency, next.currency),
    );
  }
  const rate = taxRate === undefined ? current.taxRate : taxRate;
  if (applyFrom || rate !== current.taxRate) {
    const date = applyFrom ?? localDate(scope.now, shop.timeZone);
    const moved = taxRate === undefined ? current.taxFrom : null;
    await setTaxRate(scope, {productId: WHOLE_SHOP, date, rate}, moved ?? date);
  }
  const row = await db
    .updateTable('shops')
    .set({
      ...patch,
      lowStockAlerts: bit(next.lowStockAlerts),
      feedbackAlerts: bit(next.feedbackAlerts),
      version: shop.version + 1,
    })
    .where('key', '=', shop.key)
    .returningAll()
    .executeTakeFirstOrThrow();
  return toShop(db, row);
}
