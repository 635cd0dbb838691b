import type {Reason} from '@coffee/domain';

export interface StaffRow {
  shop: number;
  id: string;
  displayName: string;
  sortKey: string;
  active: number;
  createdAt: number;
  version: number;
}

/** A month's ratings as the domain packs them. */
export interface RatingMonthRow {
  shop: number;
  month: string;
  ids: string;
  bytes: Buffer;
}

export interface NoteRow {
  shop: number;
  id: string;
  staffId: string;
  day: string;
  text: string;
  reason: Reason | null;
  feedbackIds: string;
  createdAt: number;
  version: number;
}

export interface TeamTables {
  staff: StaffRow;
  ratingMonths: RatingMonthRow;
  coachingNotes: NoteRow;
}
