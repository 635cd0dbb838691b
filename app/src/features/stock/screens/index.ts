import type {ScreenList} from '../../../utils/navigation';
import {ItemFormScreen} from './ItemFormScreen';
import {StockScreen} from './StockScreen';

export const stockScreens: ScreenList = {
  Stock: () => StockScreen,
  ItemForm: () => ItemFormScreen,
};
