import {addDays, localDate} from '@coffee/domain';
import type {BodyOf} from '@coffee/domain';
import {findNamed} from '../../books/feed/matches';
import {
  reattributeAwaiting,
  reattributeNaming,
} from '../../books/sales/attribution';
import {storeFeedback} from '../../books/sales/ratings';
import {unchanged} from '../../books/sales/runningTotals';
import {storeShifts} from '../../books/sales/storeShifts';
import {inPages} from '../../db/paging';
import {invalid} from '../../errors';
import {findRow, findRows} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';

const NOUNS = {staff: 'barista', shifts: 'shift'};

/** Moves the shifts, orders and ratings that name `sentId` away from whoever they were counted for. */
async function moveBaristasWork(
  scope: ShopScope,
  sentId: string,
  countedFor: string,
): Promise<void> {
  const {db, shop, now} = scope;
  const firstSale = await db
    .selectFrom('staffDays')
    .select('day')
    .where(eb => eb.and({shop: shop.key, staffId: countedFor}))
    .orderBy('day')
    .limit(1)
    .executeTakeFirst();
  const shifts = await db
    .selectFrom('shifts')
    .selectAll()
    .where(eb => eb.and({shop: shop.key, sentStaffId: sentId}))
    .execute();
  await storeShifts(scope, shifts.map(unchanged));
  const from = addDays(firstSale?.day ?? localDate(now, shop.timeZone), -1);
  await reattributeNaming(scope, sentId, from);
  const ratings = db
    .selectFrom('feedback')
    .selectAll()
    .where(eb =>
      eb.and({shop: shop.key, servedBy: countedFor, staffId: sentId}),
    );
  for await (const rows of inPages(ratings, {
    day: 'text',
    createdAt: 'int',
    id: 'text',
  })) {
    const orders = await findRows(
      scope,
      'orders',
      rows.map(row => row.orderId),
    );
    await storeFeedback(scope, rows.map(unchanged), orders);
  }
}

/** Makes, changes or undoes a match, for past records as well as those to come. */
export async function matchId(
  scope: ShopScope,
  {kind, sentId, matchedId}: BodyOf<'matchFeedId'>,
): Promise<void> {
  const {db, shop, now} = scope;
  if (matchedId && !(await findRow(scope, kind, matchedId)))
    throw invalid('matchedId', `This ${NOUNS[kind]} does not exist`);
  if (matchedId && (await findRow(scope, kind, sentId)))
    throw invalid(
      'sentId',
      `A ${NOUNS[kind]} with this id has arrived, so it needs no match`,
    );
  const before = (await findNamed(scope, kind, [sentId])).get(sentId);
  const match = {shop: shop.key, kind, sentId};
  await db
    .deleteFrom('feedMatches')
    .where(eb => eb.and(match))
    .execute();
  if (matchedId) {
    await db
      .insertInto('feedMatches')
      .values({...match, matchedId, createdAt: now})
      .execute();
  }
  if (kind === 'shifts') await reattributeAwaiting(scope, [sentId]);
  else await moveBaristasWork(scope, sentId, before?.id ?? sentId);
}
