import type {ScreenList} from '../../../utils/navigation';
import {FeedbackDetailScreen} from './FeedbackDetailScreen';
import {FeedbackListScreen} from './FeedbackListScreen';

export const feedbackScreens: ScreenList = {
  FeedbackList: () => FeedbackListScreen,
  FeedbackDetail: () => FeedbackDetailScreen,
};
