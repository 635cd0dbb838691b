import {DAY, isNegative, localDate} from '@coffee/domain';
import type {FeedbackRow, StaffRow} from '../../db/tables';
import type {WriteScope} from '../../scope/shop';
import {raiseAlert} from '../../books/alerts';

/** A batch with more fresh low ratings than this is a backlog, and gets one alert. */
const MOST_SINGLE_ALERTS = 10;
const EXCERPT_LENGTH = 140;

function excerpt(comment: string): string {
  const characters = [...comment];
  return characters.length > EXCERPT_LENGTH
    ? `${characters.slice(0, EXCERPT_LENGTH).join('')}…`
    : comment;
}

/** Raises an alert for each fresh low rating, and at most one a day for all the old ones. */
export async function alertLowRatings(
  scope: WriteScope,
  arrived: readonly FeedbackRow[],
  staff: ReadonlyMap<string, StaffRow>,
): Promise<void> {
  const {shop, now} = scope;
  if (!shop.feedbackAlerts) return;
  const low = arrived.filter(row => isNegative(row.rating));
  const fresh = low
    .filter(row => now - row.createdAt <= DAY)
    .sort((a, b) => a.createdAt - b.createdAt);
  const summary = {kind: 'low_rating', refId: null} as const;
  if (fresh.length < low.length) {
    await raiseAlert(scope, {
      ...summary,
      id: `old_ratings:${localDate(now, shop.timeZone)}`,
      title: 'Older low ratings have arrived',
      body: 'They were given more than a day ago. Open Feedback to review them.',
    });
  }
  if (fresh.length > MOST_SINGLE_ALERTS) {
    return raiseAlert(scope, {
      ...summary,
      id: `many_ratings:${shop.revision}`,
      title: `${fresh.length} low ratings`,
      body: 'Open Feedback to review them.',
    });
  }
  for (const {id, rating, servedBy, comment} of fresh) {
    const barista = staff.get(servedBy ?? '')?.displayName;
    await raiseAlert(scope, {
      id: `low_rating:${id}`,
      kind: 'low_rating',
      refId: id,
      title: `${rating}-star rating${barista ? ` for ${barista}` : ''}`,
      body: comment ? excerpt(comment) : 'The customer left no comment.',
    });
  }
}
