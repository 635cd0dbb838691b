import type {FeedName, FeedNotice, WarningCode} from '@coffee/domain';
import {plural} from '../../utils/plural';

export const RECORD_NAMES: Record<FeedName, string> = {
  orders: 'order',
  shifts: 'shift',
  feedback: 'rating',
};

interface Explanation {
  title: string;
  /** What it does to the owner's figures, and what to do. */
  effect: string;
  /** The label of the button that puts it right, where the owner can. */
  cure?: string;
}

const NOT_WRITTEN_OFF =
  'The money is booked, but nothing was taken from stock.';

const WARNINGS: Record<WarningCode, (notice: FeedNotice) => Explanation> = {
  no_recipe: ({name}) => ({
    title: `${name} has no recipe`,
    effect: `${NOT_WRITTEN_OFF} A new recipe can be applied to these sales too.`,
    cure: 'Add the recipe',
  }),
  unknown_product: ({name}) => ({
    title: `“${name}” is not on your menu`,
    effect: `${NOT_WRITTEN_OFF} Say which product it is, and these sales are corrected.`,
    cure: 'Match the product',
  }),
  unknown_size: ({name, subject}) => ({
    title: `${name} has no size “${subject}”`,
    effect:
      'The money is booked, and the product’s own recipe was used. Say which size it is, and these sales are corrected.',
    cure: 'Match the size',
  }),
  unknown_option: ({name}) => ({
    title: `“${name}” is not one of your options`,
    effect:
      'The money is booked, but stock was taken as for a plain drink. Say which option it is, and these sales are corrected.',
    cure: 'Match the option',
  }),
  unknown_staff: ({subject}) => ({
    title: `Unknown barista “${subject}”`,
    effect: 'This work is in no barista’s figures until you say who it is.',
    cure: 'Match or add the barista',
  }),
  unknown_shift: ({subject}) => ({
    title: `Unknown shift “${subject}”`,
    effect:
      'Until this shift arrives, its orders count in the shift that was open at the time, if there was one.',
    cure: 'Match the shift',
  }),
  unknown_field: ({subject}) => ({
    title: `Not read: ${subject}`,
    effect:
      'The service sends a detail that this app does not know. The rest was booked. If it is about money or ingredients, tell the service.',
  }),
  field_not_applied: ({subject, feed}) => ({
    title: `Not used: ${subject}`,
    effect: `This detail does not fit the rest of the ${RECORD_NAMES[feed]}. Open it, and tell the service if it looks wrong.`,
  }),
  time_ahead: () => ({
    title: 'The service’s clock is ahead',
    effect:
      'These were booked at the time they arrived. Check the clock and time zone of the barista tool.',
  }),
  cancelled_after_completion: () => ({
    title: 'Cancelled after it was sold',
    effect:
      'The sale stays in your revenue. If the customer got their money back, refund the order in the service.',
  }),
  never_completed: () => ({
    title: 'Refunded, but never completed',
    effect:
      'No sale or refund is booked, and nothing was taken from stock. If the order was made, tell the service.',
  }),
  refund_before_completion: () => ({
    title: 'Refund dated before its sale',
    effect: 'The refund is booked on the day of the sale.',
  }),
};

const REJECTIONS: Record<string, string | undefined> = {
  total_changed: 'A booked order came with another total',
  refund_too_large: 'A refund was more than what remained',
  read_only: 'A change was not marked as a correction',
};

export function explain(notice: FeedNotice): Explanation {
  if (!notice.rejected) return WARNINGS[notice.code as WarningCode](notice);
  const unreadable = notice.subject
    ? `“${notice.subject}” is missing or wrong`
    : 'A message could not be read';
  return {
    title: REJECTIONS[notice.code] ?? unreadable,
    effect:
      'What these messages said is not in your figures. Ask the service to mend them and send them again.',
  };
}

export const countText = ({count, feed, rejected}: FeedNotice): string =>
  plural(count, RECORD_NAMES[feed]) + (rejected ? ' rejected' : '');
