import type {ScreenList} from '../../../utils/navigation';
import {CountDetailScreen} from './CountDetailScreen';
import {CountScreen} from './CountScreen';
import {CountsScreen} from './CountsScreen';

export const countsScreens: ScreenList = {
  Count: () => CountScreen,
  Counts: () => CountsScreen,
  CountDetail: () => CountDetailScreen,
};
