import {atFaceValue, toIso} from '@coffee/domain';
import type {BodyOf, Shop} from '@coffee/domain';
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
        ...(['transactions', 'deliveries', 'orders', 'shifts'] as const).map(
          table =>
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

export const toShop = async (db: Db, row: ShopRow): Promise<Shop> => ({
  id: row.id,
  ownerId: row.ownerId,
  name: row.name,
  address: row.address,
  currency: row.currency,
  timeZone: row.timeZone,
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
  input: BodyOf<'createShop'>,
): Promise<Shop> {
  await db
    .insertInto('shops')
    .values({
      ...input,
      ownerId,
      address: input.address ?? '',
      lowStockAlerts: bit(input.lowStockAlerts ?? true),
      feedbackAlerts: bit(input.feedbackAlerts ?? true),
      createdAt: now,
      version: 1,
      revision: 0,
    })
    .onConflict(conflict => conflict.column('id').doNothing())
    .execute();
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
  patch: BodyOf<'updateShop'>,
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
