import type {FeedbackQuery, Period} from '@coffee/domain';

declare global {
  interface StackRoutes {
    FeedbackList:
      | {
          negative?: boolean;
          unreviewed?: boolean;
          staffId?: string;
          drink?: {productId: string; name: string};
          period?: Period;
        }
      | undefined;
    /** `among` is the list that the next one to review is taken from. */
    FeedbackDetail: {id: string; among?: FeedbackQuery};
  }
}
