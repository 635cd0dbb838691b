import {
  firstNameOf,
  HIGHEST_NEGATIVE,
  isNegative,
  localDate,
  REASONS,
  revise,
} from '@coffee/domain';
import type {FeedbackInput, Reading, Revisable} from '@coffee/domain';
import {encodeReasons} from '../../db/ratingColumns';
import type {FeedbackRow, ShopRow} from '../../db/tables';

/** A rating as the messages so far leave it. */
export type RatingState = FeedbackRow & {withdrawn: boolean};
/** Of a withdrawn rating only the origins are stored. */
export type KnownRating = Partial<RatingState> & Revisable;

const blankRating = (shop: ShopRow, input: FeedbackInput): RatingState => ({
  shop: shop.key,
  id: input.id,
  orderId: input.orderId,
  rating: input.rating,
  comment: null,
  firstName: null,
  staffId: null,
  day: '',
  createdAt: Date.parse(input.createdAt),
  origins: '',
  arrival: 0,
  reasons: 0,
  sentReasons: null,
  ownReasons: null,
  reviewed: 0,
  reviewId: null,
  note: null,
  version: 1,
  servedBy: null,
  servedIn: null,
  minute: null,
  weekend: null,
  products: '',
  withdrawn: false,
});

/** Undefined for a field that the message leaves out, and null for one that it sends empty. */
function fieldsOf(input: FeedbackInput): Partial<RatingState> {
  const {orderId, rating, comment, customerFirstName: name, reasons} = input;
  return {
    orderId,
    rating,
    comment: comment === '' ? null : comment,
    firstName: name === undefined ? name : firstNameOf(name),
    staffId: input.staffId,
    createdAt: Date.parse(input.createdAt),
    sentReasons: reasons && (encodeReasons(reasons) || null),
    withdrawn: input.withdrawn ?? undefined,
  };
}

function warnOfReasons(
  {rating, reasons}: FeedbackInput,
  {warn}: Reading,
): void {
  const cause = {code: 'field_not_applied', subject: 'reasons'} as const;
  for (const reason of reasons ?? []) {
    if (!isNegative(rating)) {
      warn({
        ...cause,
        message: `reasons count only for a rating of ${HIGHEST_NEGATIVE} or less.`,
      });
    } else if (!encodeReasons([reason])) {
      warn({
        ...cause,
        message: `reasons: "${reason}" is not one of ${REASONS.join(', ')}, and was left out.`,
      });
    }
  }
}

/** Whether a correction holds a complaint that the owner has not read. */
const needsReview = (known: KnownRating, next: RatingState): boolean =>
  isNegative(next.rating) &&
  (next.rating < (known.rating ?? 0) ||
    (next.comment !== null && next.comment !== known.comment));

/** The rating after a message, or null where that is stale or a repeat. */
export function applyMessage(
  shop: ShopRow,
  known: KnownRating | undefined,
  input: FeedbackInput,
  reading: Reading,
): RatingState | null {
  const revision = input.revision ?? 1;
  const changes = revise(
    known,
    {revision, fields: fieldsOf(input), times: ['createdAt']},
    reading,
  );
  warnOfReasons(input, reading);
  if (!changes) return null;
  const next = {...blankRating(shop, input), ...known, ...changes};
  if (next.withdrawn && !input.withdrawn && changes.origins) {
    reading.warn({
      code: 'field_not_applied',
      subject: 'withdrawn',
      message:
        'This rating stays withdrawn. To bring it back, send withdrawn: false with a higher revision.',
    });
  }
  if (next.createdAt !== known?.createdAt)
    next.day = localDate(next.createdAt, shop.timeZone);
  if (known && revision > 1 && needsReview(known, next)) {
    next.reviewed = 0;
    next.reviewId = null;
  }
  if (Object.keys(changes).some(field => field !== 'origins')) {
    if (known && revision > 1) next.version++;
    next.arrival = shop.revision;
  }
  return next;
}
