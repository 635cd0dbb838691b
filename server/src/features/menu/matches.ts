import {LIMITS, nameKey, usagesOf, withMatch} from '@coffee/domain';
import type {Match, Page, ReplyOf} from '@coffee/domain';
import {toMatch} from '../../books/recipes/history';
import {toRecipes} from '../../books/recipes/itemsUsed';
import {changeHistory} from '../../books/recipes/redo';
import {retaxing} from '../../books/sales/taxRates';
import {mapPage, pageRows} from '../../db/paging';
import type {PageQuery} from '../../db/paging';
import {invalid} from '../../errors';
import {findRow, findRows} from '../../scope/records';
import type {ShopScope, WriteScope} from '../../scope/shop';
import {matchedFrom} from './recipes';

export const listMatches = async (
  {db, shop}: ShopScope,
  paging: PageQuery,
): Promise<Page<Match>> =>
  mapPage(
    await pageRows(
      db.selectFrom('matches').selectAll().where('shop', '=', shop.key),
      paging,
      {
        by: {kind: 'text', productId: 'text', sent: 'text'},
        direction: 'asc',
        defaultLimit: LIMITS.page,
      },
    ),
    toMatch,
  );

/** Of a match's two names, those that are on the menu. */
async function namesOnMenu(
  scope: ShopScope,
  {kind, productId = '', sent, to}: Match,
): Promise<ReadonlyMap<string, unknown>> {
  if (kind !== 'size') return findRows(scope, `${kind}s`, [sent, to ?? sent]);
  const product = await findRow(scope, 'products', productId);
  if (!product) throw invalid('productId', 'This product is not on the menu');
  return usagesOf(toRecipes(product));
}

export async function setMatch(
  scope: WriteScope,
  {kind, productId, sent, name, to}: Match,
): Promise<ReplyOf<'setMatch'>> {
  const match: Match =
    kind === 'size'
      ? {kind, productId, sent: nameKey(sent), name, to: to && nameKey(to)}
      : {kind, sent, name, to};
  const onMenu = await namesOnMenu(scope, match);
  if (onMenu.has(match.sent))
    throw invalid('sent', `This ${kind} is on the menu, so it needs no match`);
  if (match.to !== null && !onMenu.has(match.to))
    throw invalid('to', `This ${kind} is not on the menu`);
  const saleCount = await retaxing(scope, sent, () =>
    changeHistory(scope, {
      id: match.productId ?? sent,
      means: kind === 'size' ? null : to,
      from: matchedFrom(scope),
      apply: history => withMatch(history, match),
    }),
  );
  return {...match, saleCount};
}
