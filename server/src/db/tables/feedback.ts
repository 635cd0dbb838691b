import type {DayPart} from '@coffee/domain';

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
  reviewed: number;
  note: string | null;
  version: number;
  /** From here on, what follows from its order. */
  servedBy: string | null;
  servedIn: string | null;
  dayPart: DayPart | null;
  /** The ids of the order's products, each URI-encoded and between spaces. */
  products: string;
}

/** The name that a rated product was sold under, which outlives the product. */
export interface RatedProductRow {
  shop: number;
  id: string;
  name: string;
}

export interface FeedbackTables {
  feedback: FeedbackRow;
  ratedProducts: RatedProductRow;
}
