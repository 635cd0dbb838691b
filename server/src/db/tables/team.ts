import type {DayPart} from '@coffee/domain';

export interface StaffRow {
  shop: number;
  id: string;
  displayName: string;
  sortKey: string;
  active: number;
  createdAt: number;
  version: number;
}

export interface ShiftRow {
  shop: number;
  id: string;
  staffId: string;
  day: string;
  openedAt: number;
  /** The close that the service reported. */
  closedAt: number | null;
  /** That close or the next opening, whichever is first. Null while it is open. */
  endedAt: number | null;
  cashOpen: number;
  cashClose: number | null;
  version: number;
}

/** Kept apart from the shift, since an order may name a shift that has not arrived. */
export interface ShiftTotalRow {
  shop: number;
  id: string;
  orderCount: number;
  revenue: number;
  cashTaken: number;
  cashRefunds: number;
  ratingCount: number;
  ratingSum: number;
}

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

/** The completed orders of one barista on one day. `staffId` is empty for those of none. */
export interface StaffDayRow {
  shop: number;
  day: string;
  staffId: string;
  orderCount: number;
  revenue: number;
}

export type Facet = 'all' | 'product' | 'dayPart';

/** How many ratings of each kind one barista had in a day, month or year. */
export interface RatingTotalRow {
  shop: number;
  facet: Facet;
  scale: 'day' | 'month' | 'year';
  /** The day, or the first day of the month or year. */
  day: string;
  /** The product's id or the part of the day; empty for `all`. */
  subject: string;
  staffId: string;
  stars1: number;
  stars2: number;
  stars3: number;
  stars4: number;
  stars5: number;
}

/** The name that a rated product was sold under, which outlives the product. */
export interface RatedProductRow {
  shop: number;
  id: string;
  name: string;
}

export interface TeamTables {
  staff: StaffRow;
  shifts: ShiftRow;
  shiftTotals: ShiftTotalRow;
  feedback: FeedbackRow;
  staffDays: StaffDayRow;
  ratingTotals: RatingTotalRow;
  ratedProducts: RatedProductRow;
}
