import type {ScreenList} from '../../../utils/navigation';
import {CountDetailScreen} from './CountDetailScreen';
import {CountScreen} from './CountScreen';
import {CountsScreen} from './CountsScreen';
import {StorageAreaFormScreen} from './StorageAreaFormScreen';
import {StorageAreasScreen} from './StorageAreasScreen';

export const countsScreens: ScreenList = {
  Count: () => CountScreen,
  Counts: () => CountsScreen,
  CountDetail: () => CountDetailScreen,
  StorageAreas: () => StorageAreasScreen,
  StorageAreaForm: () => StorageAreaFormScreen,
};
