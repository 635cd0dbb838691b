import type {ScreenList} from '../../../utils/navigation';
import {ExportScreen} from './ExportScreen';
import {ImportStockScreen} from './ImportStockScreen';

export const spreadsheetsScreens: ScreenList = {
  ImportStock: () => ImportStockScreen,
  Export: () => ExportScreen,
};
