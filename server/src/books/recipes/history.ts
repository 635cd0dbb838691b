import {Recipes} from '@coffee/domain';
import type {Match, MenuHistory, SoldLine, Usage} from '@coffee/domain';
import {insertRows} from '../../db/bulk';
import type {MatchRow} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';

/** Beyond this many ids, the whole history is read. */
const MOST_NAMED = 500;

export const toMatch = ({
  kind,
  productId,
  sent,
  name,
  to,
}: MatchRow): Match => ({
  kind,
  ...(productId && {productId}),
  sent,
  name,
  to,
});

/** The shop's matches, with the versions of some products and options and of what they are matched to. */
export async function loadHistory(
  {db, shop}: ShopScope,
  ids: Iterable<string>,
): Promise<MenuHistory> {
  const wanted = new Set(ids);
  if (wanted.size === 0) return {versions: [], matches: []};
  const matches = await db
    .selectFrom('matches')
    .selectAll()
    .where('shop', '=', shop.key)
    .execute();
  for (const {sent, to} of matches) if (to && wanted.has(sent)) wanted.add(to);
  const rows = await db
    .selectFrom('recipeVersions')
    .select(['id', 'size', 'seq', 'applyFrom', 'usage'])
    .where('shop', '=', shop.key)
    .$if(wanted.size <= MOST_NAMED, query =>
      query.where('id', 'in', [...wanted]),
    )
    .orderBy('id')
    .orderBy('seq')
    .execute();
  return {
    versions: rows.map(row => ({
      ...row,
      usage: JSON.parse(row.usage) as Usage,
    })),
    matches: matches.map(toMatch),
  };
}

/** The ids of the products and options in some lines. */
export function idsIn(lines: readonly SoldLine[]): Set<string> {
  const ids = new Set<string>();
  for (const {productId, options} of lines) {
    if (productId) ids.add(productId);
    for (const {optionId} of options ?? []) ids.add(optionId);
  }
  return ids;
}

export const loadRecipes = async (
  scope: ShopScope,
  lines: readonly SoldLine[],
): Promise<Recipes> => new Recipes(await loadHistory(scope, idsIn(lines)));

/** Stores what differs between a history as it was loaded and as it now is. */
export async function storeHistory(
  {db, shop}: ShopScope,
  before: MenuHistory,
  after: MenuHistory,
): Promise<void> {
  const only = <T>(some: readonly T[], others: readonly T[]): T[] =>
    some.filter(one => !others.includes(one));
  for (const {id, seq, size} of only(before.versions, after.versions)) {
    await db
      .deleteFrom('recipeVersions')
      .where(eb => eb.and({shop: shop.key, id, seq, size}))
      .execute();
  }
  for (const match of only(before.matches, after.matches)) {
    const {kind, productId = '', sent} = match;
    await db
      .deleteFrom('matches')
      .where(eb => eb.and({shop: shop.key, kind, productId, sent}))
      .execute();
  }
  await insertRows(
    db,
    'recipeVersions',
    only(after.versions, before.versions).map(version => ({
      ...version,
      shop: shop.key,
      usage: JSON.stringify(version.usage),
    })),
  );
  await insertRows(
    db,
    'matches',
    only(after.matches, before.matches).map(match => ({
      ...match,
      shop: shop.key,
      productId: match.productId ?? '',
    })),
  );
}
