import {isNegative, localDate} from '@coffee/domain';
import type {Alert} from '@coffee/domain';
import {isHistory, raiseAlert, READ} from '../../books/alerts';
import type {FeedbackRow, StaffRow} from '../../db/tables';
import type {ShopScope, WriteScope} from '../../scope/shop';

type Staff = ReadonlyMap<string, StaffRow>;

/** A request with more fresh low ratings than this is a backlog, and gets one alert. */
const MOST_SINGLE_ALERTS = 10;
const EXCERPT_LENGTH = 140;

const alertIdOf = (feedbackId: string): string => `low_rating:${feedbackId}`;

function excerpt(comment: string): string {
  const characters = [...comment];
  return characters.length > EXCERPT_LENGTH
    ? `${characters.slice(0, EXCERPT_LENGTH).join('')}…`
    : comment;
}

function wordsFor(
  {rating, servedBy, comment}: FeedbackRow,
  staff: Staff,
): Pick<Alert, 'title' | 'body'> {
  const barista = staff.get(servedBy ?? '')?.displayName;
  return {
    title: `${rating}-star rating${barista ? ` for ${barista}` : ''}`,
    body: comment ? excerpt(comment) : 'The customer left no comment.',
  };
}

/** Raises an alert for each fresh low rating, and at most one a day for all the old ones. */
export async function alertLowRatings(
  scope: WriteScope,
  arrived: readonly FeedbackRow[],
  staff: Staff,
): Promise<void> {
  const {shop, now} = scope;
  if (!shop.feedbackAlerts) return;
  const low = arrived.filter(row => isNegative(row.rating));
  const old = low.find(row => isHistory(row.createdAt, now));
  const fresh = low
    .filter(row => !isHistory(row.createdAt, now))
    .sort((a, b) => a.createdAt - b.createdAt);
  const summary = {kind: 'low_rating', refId: null} as const;
  if (old) {
    await raiseAlert(scope, {
      ...summary,
      id: `old_ratings:${localDate(now, shop.timeZone)}`,
      title: 'Older low ratings have arrived',
      body: 'They were given more than a day ago. Open Feedback to review them.',
      count: 0,
      at: old.createdAt,
    });
  }
  if (fresh.length > MOST_SINGLE_ALERTS) {
    return raiseAlert(scope, {
      ...summary,
      id: `many_ratings:${scope.nextSeq()}`,
      title: `${fresh.length} low ratings`,
      body: 'Open Feedback to review them.',
      count: fresh.length,
    });
  }
  for (const row of fresh) {
    await raiseAlert(scope, {
      id: alertIdOf(row.id),
      kind: 'low_rating',
      refId: row.id,
      ...wordsFor(row, staff),
    });
  }
}

/** Keeps alerts true to their ratings: one that is withdrawn or no longer low loses its alert. */
export async function followRatings(
  {db, shop}: WriteScope,
  changes: {revised: readonly FeedbackRow[]; withdrawn: readonly string[]},
  staff: Staff,
): Promise<void> {
  const gone = [...changes.withdrawn];
  for (const row of changes.revised) {
    if (!isNegative(row.rating)) {
      gone.push(row.id);
      continue;
    }
    await db
      .updateTable('alerts')
      .set(wordsFor(row, staff))
      .where('shop', '=', shop.key)
      .where('id', '=', alertIdOf(row.id))
      .execute();
  }
  if (gone.length === 0) return;
  await db
    .deleteFrom('alerts')
    .where('shop', '=', shop.key)
    .where('id', 'in', gone.map(alertIdOf))
    .execute();
}

/** Marks as read the alerts of ratings that the owner has reviewed. */
export async function readRatingAlerts(
  {db, shop}: ShopScope,
  feedbackIds: readonly string[],
): Promise<void> {
  if (feedbackIds.length === 0) return;
  await db
    .updateTable('alerts')
    .set(READ)
    .where('shop', '=', shop.key)
    .where('id', 'in', feedbackIds.map(alertIdOf))
    .execute();
}
