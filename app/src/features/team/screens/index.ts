import type {ScreenList} from '../../../utils/navigation';
import {BaristaDetailScreen} from './BaristaDetailScreen';
import {BaristaShiftsScreen} from './BaristaShiftsScreen';
import {CoachingNoteScreen} from './CoachingNoteScreen';
import {DrinkDetailScreen} from './DrinkDetailScreen';
import {FeedbackDetailScreen} from './FeedbackDetailScreen';
import {FeedbackListScreen} from './FeedbackListScreen';
import {ShiftDetailScreen} from './ShiftDetailScreen';
import {StaffScreen} from './StaffScreen';
import {TeamComparisonScreen} from './TeamComparisonScreen';
import {TimesOfDayScreen} from './TimesOfDayScreen';

export const teamScreens: ScreenList = {
  Staff: () => StaffScreen,
  ShiftDetail: () => ShiftDetailScreen,
  BaristaShifts: () => BaristaShiftsScreen,
  BaristaDetail: () => BaristaDetailScreen,
  DrinkDetail: () => DrinkDetailScreen,
  TeamComparison: () => TeamComparisonScreen,
  TimesOfDay: () => TimesOfDayScreen,
  CoachingNote: () => CoachingNoteScreen,
  FeedbackList: () => FeedbackListScreen,
  FeedbackDetail: () => FeedbackDetailScreen,
};
