import type {ScreenList} from '../../../utils/navigation';
import {BatchDetailScreen} from './BatchDetailScreen';
import {ItemDetailScreen} from './ItemDetailScreen';
import {ItemFormScreen} from './ItemFormScreen';
import {ItemSalesScreen} from './ItemSalesScreen';
import {LowStockScreen} from './LowStockScreen';
import {StockReportScreen} from './StockReportScreen';
import {StockScreen} from './StockScreen';
import {WasteScreen} from './WasteScreen';

export const stockScreens: ScreenList = {
  Stock: () => StockScreen,
  ItemDetail: () => ItemDetailScreen,
  ItemForm: () => ItemFormScreen,
  LowStock: () => LowStockScreen,
  ItemSales: () => ItemSalesScreen,
  BatchDetail: () => BatchDetailScreen,
  Waste: () => WasteScreen,
  StockReport: () => StockReportScreen,
};
