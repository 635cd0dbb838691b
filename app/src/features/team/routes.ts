import type {
  CoachingNote,
  FeedbackQuery,
  Period,
  ReasonOrNone,
} from '@coffee/domain';

/** What a new coaching note starts with. */
export type NoteStart = Pick<CoachingNote, 'staffId'> &
  Partial<Pick<CoachingNote, 'reason' | 'feedbackIds'>>;

declare global {
  interface TabRoutes {
    Staff: {view: 'team' | 'drinks' | 'shifts'} | undefined;
  }
  interface StackRoutes {
    ShiftDetail: {id: string};
    BaristaShifts: {staffId: string; period?: Period};
    BaristaDetail: {id: string; period?: Period};
    DrinkDetail: {productId: string; period: Period};
    TeamComparison: {period: Period};
    TimesOfDay: {period: Period};
    CoachingNote: {id: string} | NoteStart;
    FeedbackList:
      | {
          negative?: boolean;
          unreviewed?: boolean;
          staffId?: string;
          reason?: ReasonOrNone;
          drink?: {productId: string; name: string};
          period?: Period;
        }
      | undefined;
    /** `among` is the list that the next one to review is taken from. */
    FeedbackDetail: {id: string; among?: FeedbackQuery};
  }
}
