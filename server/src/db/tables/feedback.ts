import type {ReasonOrNone} from '@coffee/domain';

export interface FeedbackRow {
  shop: number;
  id: string;
  orderId: string;
  rating: number;
  comment: string | null;
  firstName: string | null;
  /** The barista that the service named. */
  staffId: string | null;
  day: string;
  createdAt: number;
  /** Which revision gave each field. */
  origins: string;
  /** The shop's tick when the service last sent something new about it. */
  arrival: number;
  /** The reasons that count, as bits, then those that the service and the owner gave. */
  reasons: number;
  sentReasons: number | null;
  ownReasons: number | null;
  reviewed: number;
  reviewId: string | null;
  note: string | null;
  version: number;
  /** From here on, what follows from its order. */
  servedBy: string | null;
  servedIn: string | null;
  /** Since midnight on the shop's clock. */
  minute: number | null;
  weekend: number | null;
  /** The ids of the order's products, each URI-encoded and between spaces. */
  products: string;
}

/** The name that a rated product was sold under, which outlives the product. */
export interface RatedProductRow {
  shop: number;
  id: string;
  name: string;
}

/** How many ratings gave each number of stars, by all that the feedback list filters on. */
export interface FeedbackTotalRow extends Record<
  `stars${1 | 2 | 3 | 4 | 5}`,
  number
> {
  shop: number;
  /** Empty for any product, as `reason` is for any reason. */
  productId: string;
  reason: ReasonOrNone | '';
  scale: 'day' | 'month' | 'year';
  /** The date, or the first of the month or year. */
  day: string;
  staffId: string;
  reviewed: number;
}

export interface FeedbackTables {
  feedbackTotals: FeedbackTotalRow;
  /** The words that a rating is found by. */
  feedbackWords: {
    shop: number;
    word: string;
    day: string;
    createdAt: number;
    id: string;
  };
  reviews: {shop: number; id: string; count: number};
  /** All that is kept of a withdrawn rating, so that a late message cannot bring it back. */
  withdrawnRatings: {shop: number; id: string; origins: string};
  feedback: FeedbackRow;
  ratedProducts: RatedProductRow;
}
