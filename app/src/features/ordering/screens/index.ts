import type {ScreenList} from '../../../utils/navigation';
import {OrderingScreen} from './OrderingScreen';
import {PurchaseOrderScreen} from './PurchaseOrderScreen';
import {SupplierScreen} from './SupplierScreen';
import {SuppliersScreen} from './SuppliersScreen';

export const orderingScreens: ScreenList = {
  Ordering: () => OrderingScreen,
  PurchaseOrder: () => PurchaseOrderScreen,
  Suppliers: () => SuppliersScreen,
  Supplier: () => SupplierScreen,
};
