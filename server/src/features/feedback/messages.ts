import {
  firstNameOf,
  hasNewComplaint,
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

/** What a message changes. A field that it leaves out is undefined, and one that it sends empty is null. */
function changesBy(
  input: FeedbackInput,
  known: KnownRating | undefined,
  reading: Reading,
): Partial<RatingState> | null {
  const {orderId, rating, comment, customerFirstName: name, staffId} = input;
  // Fields go by the service's names here, since a rejection quotes them.
  const told = revise(
    known && {
      ...known,
      customerFirstName: known.firstName,
      reasons: known.sentReasons,
    },
    {
      revision: input.revision,
      times: ['createdAt'],
      fields: {
        orderId,
        rating,
        staffId,
        comment: comment === '' ? null : comment,
        customerFirstName: name === undefined ? name : firstNameOf(name),
        createdAt: Date.parse(input.createdAt),
        reasons: input.reasons && (encodeReasons(input.reasons) || null),
        withdrawn: input.withdrawn ?? undefined,
      },
    },
    reading,
  );
  if (!told) return null;
  const {customerFirstName: firstName, reasons: sentReasons, ...changes} = told;
  return {
    ...changes,
    ...(firstName !== undefined && {firstName}),
    ...(sentReasons !== undefined && {sentReasons}),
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

/** The rating after a message, or null where that is stale or a repeat. */
export function applyMessage(
  shop: ShopRow,
  known: KnownRating | undefined,
  input: FeedbackInput,
  reading: Reading,
): RatingState | null {
  const revision = input.revision ?? 1;
  const changes = changesBy(input, known, reading);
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
  if (known && revision > 1 && hasNewComplaint(known, next)) {
    next.reviewed = 0;
    next.reviewId = null;
  }
  if (Object.keys(changes).some(field => field !== 'origins')) {
    if (known && revision > 1) next.version++;
    next.arrival = shop.revision;
  }
  return next;
}
