import type {FeedMatch, Warning} from '@coffee/domain';
import {findRows} from '../../scope/records';
import type {RowOf} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';

/**
 * The baristas or shifts that the service names, by the id that it sends: the record with
 * that id, or else the one that the owner matched it to.
 */
export async function findNamed<Kind extends FeedMatch['kind']>(
  scope: ShopScope,
  kind: Kind,
  sentIds: readonly (string | null | undefined)[],
): Promise<Map<string, RowOf<Kind>>> {
  const ids = [...new Set(sentIds)].flatMap(id => id ?? []);
  const named = await findRows(scope, kind, ids);
  const unknown = ids.filter(id => !named.has(id));
  if (unknown.length === 0) return named;
  const matches = await scope.db
    .selectFrom('feedMatches')
    .select(['sentId', 'matchedId'])
    .where('shop', '=', scope.shop.key)
    .where('kind', '=', kind as FeedMatch['kind'])
    .where('sentId', 'in', unknown)
    .execute();
  const matched = await findRows(
    scope,
    kind,
    matches.map(match => match.matchedId),
  );
  for (const {sentId, matchedId} of matches) {
    const row = matched.get(matchedId);
    if (row) named.set(sentId, row);
  }
  return named;
}

export const unknownStaff = (staffId: string): Warning => ({
  code: 'unknown_staff',
  subject: staffId,
  message: `No barista has the staffId ${staffId}; see GET /service/staff. This counts for nobody until the owner matches it.`,
});

export const unknownShift = (shiftId: string): Warning => ({
  code: 'unknown_shift',
  subject: shiftId,
  message: `No shift has the shiftId ${shiftId}. Until it arrives, the order counts in the shift that was open at the time.`,
});
