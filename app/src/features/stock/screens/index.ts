import type {ScreenList} from '../../../utils/navigation';
import {ItemDetailScreen} from './ItemDetailScreen';
import {ItemFormScreen} from './ItemFormScreen';
import {LowStockScreen} from './LowStockScreen';
import {StockReportScreen} from './StockReportScreen';
import {StockScreen} from './StockScreen';

export const stockScreens: ScreenList = {
  Stock: () => StockScreen,
  ItemDetail: () => ItemDetailScreen,
  ItemForm: () => ItemFormScreen,
  LowStock: () => LowStockScreen,
  StockReport: () => StockReportScreen,
};
