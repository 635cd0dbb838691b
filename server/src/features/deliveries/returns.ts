import {
  defaultReturnedAt,
  localDate,
  returnContents,
  returnProblems,
} from '@coffee/domain';
import type {Page, QueryOf, Return, ReturnInput} from '@coffee/domain';
import {sql} from 'kysely';
import type {SelectQueryBuilder} from 'kysely';
import {postDocument} from '../../books/documents';
import {within} from '../../db/expressions';
import {mapPage, pageRows} from '../../db/paging';
import type {ReturnRow, Tables} from '../../db/tables';
import {checkVersion, found, Refusal} from '../../errors';
import {deleteRow, findCreated, happenedAt} from '../../scope/records';
import type {ShopScope, WriteScope} from '../../scope/shop';
import {recordPurchases} from './purchases';
import {deliveryRow, toDelivery, toReturn} from './queries';

/** A shop's returns, each with its delivery's supplier. */
export const returnRows = ({
  db,
  shop,
}: ShopScope): SelectQueryBuilder<
  Tables,
  'returns',
  ReturnRow & {supplier: string}
> =>
  db
    .selectFrom('returns')
    .selectAll()
    .select(
      sql<string>`(select supplier from deliveries d
        where d.shop = returns.shop and d.id = returns."deliveryId")`.as(
        'supplier',
      ),
    )
    .where('shop', '=', shop.key);

export async function getReturn(scope: ShopScope, id: string): Promise<Return> {
  const row = found(
    await returnRows(scope).where('id', '=', id).executeTakeFirst(),
    'return',
  );
  return toReturn(scope, row, row.supplier);
}

export async function listReturns(
  scope: ShopScope,
  {deliveryId, ...paging}: QueryOf<'listReturns'>,
): Promise<Page<Return>> {
  let query = returnRows(scope).where(within('date', paging));
  if (deliveryId) query = query.where('deliveryId', '=', deliveryId);
  const page = await pageRows(query, paging, {
    by: {date: 'text', seq: 'int'},
    direction: 'desc',
  });
  return mapPage(page, row => toReturn(scope, row, row.supplier));
}

async function post(
  scope: WriteScope,
  side: 'before' | 'after',
  record: Return,
): Promise<Return> {
  await postDocument(scope, {[side]: {return: record}});
  const row = await deliveryRow(scope, record.deliveryId);
  await recordPurchases(scope, row, [row, await toDelivery(scope, row)]);
  return record;
}

export async function createReturn(
  scope: WriteScope,
  input: ReturnInput,
): Promise<Return> {
  const {db, shop, now} = scope;
  if (await findCreated(scope, 'returns', input.id))
    return getReturn(scope, input.id);
  if (await findCreated(scope, 'transactions', input.id)) {
    throw new Refusal('id_taken', 'An expense has this id. Make a new one.');
  }
  const delivery = await toDelivery(
    scope,
    await deliveryRow(scope, input.deliveryId),
  );
  const fields = returnProblems(delivery, input, localDate(now, shop.timeZone));
  const [message] = Object.values(fields);
  if (message) throw new Refusal('invalid', message, {fields});
  const at = input.at
    ? // Nothing goes back before it came, whatever a device's clock says.
      Math.max(
        happenedAt(scope, 'at', input.at),
        Date.parse(delivery.receivedAt),
      )
    : defaultReturnedAt(input, delivery, now, shop.timeZone);
  const contents = returnContents(input, at);
  const row: ReturnRow = {
    ...contents,
    shop: shop.key,
    id: input.id,
    at,
    lines: JSON.stringify(contents.lines),
    createdAt: now,
    seq: scope.nextSeq(),
  };
  await db.insertInto('returns').values(row).execute();
  return post(scope, 'after', toReturn(scope, row, delivery.supplier));
}

export async function undoReturn(
  scope: WriteScope,
  id: string,
  version: number,
): Promise<Return> {
  const record = await getReturn(scope, id);
  checkVersion(record, version);
  await deleteRow(scope, 'returns', id);
  return post(scope, 'before', record);
}
