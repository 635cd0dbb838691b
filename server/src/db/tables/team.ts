export interface StaffRow {
  shop: number;
  id: string;
  displayName: string;
  sortKey: string;
  active: number;
  createdAt: number;
  version: number;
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

export interface TeamTables {
  staff: StaffRow;
  ratingTotals: RatingTotalRow;
}
