import {MINUTE, toIso, toIsoOrNull} from '@coffee/domain';
import type {ReplyOf, ServiceKey} from '@coffee/domain';
import type {ServiceKeyRow} from '../../db/tables';
import {Refusal} from '../../errors';
import {findCreated} from '../../scope/records';
import type {ShopAddress, ShopScope} from '../../scope/shop';
import type {Services} from '../../services';
import {digest, randomToken} from '../auth/tokens';

export const toServiceKey = (
  {shop}: ShopScope,
  row: ServiceKeyRow,
): ServiceKey => ({
  id: row.id,
  shopId: shop.id,
  hint: row.hint,
  createdAt: toIso(row.createdAt),
  lastUsedAt: toIsoOrNull(row.lastUsedAt),
  version: 1,
});

/** Only the key's digest is stored, so a repeat cannot show it again. */
export async function createServiceKey(
  scope: ShopScope,
  id: string,
): Promise<ReplyOf<'createServiceKey'>> {
  const existing = await findCreated(scope, 'serviceKeys', id);
  if (existing) return {...toServiceKey(scope, existing), key: null};
  const key = `cso_${randomToken()}`;
  const row = {
    shop: scope.shop.key,
    id,
    hash: digest(key),
    hint: key.slice(-4),
    createdAt: scope.now,
    lastUsedAt: null,
  };
  await scope.db.insertInto('serviceKeys').values(row).execute();
  return {...toServiceKey(scope, row), key};
}

export async function authenticateService(
  {database: {db}, clock}: Services,
  key: string,
): Promise<ShopAddress & {serviceKeyId: string}> {
  const hash = digest(key);
  const row = await db
    .selectFrom('serviceKeys')
    .innerJoin('shops', 'shops.key', 'serviceKeys.shop')
    .select([
      'ownerId',
      'shops.id as shopId',
      'serviceKeys.id as serviceKeyId',
      'lastUsedAt',
    ])
    .where('hash', '=', hash)
    .executeTakeFirst();
  if (!row)
    throw new Refusal(
      'unauthorized',
      'This service key is unknown or was revoked.',
    );
  const {lastUsedAt, ...caller} = row;
  const now = clock();
  if (now - (lastUsedAt ?? 0) >= MINUTE) {
    // Only a note: the menu is still served on a full disk.
    await db
      .updateTable('serviceKeys')
      .set({lastUsedAt: now})
      .where('hash', '=', hash)
      .execute()
      .catch(() => {});
  }
  return caller;
}
