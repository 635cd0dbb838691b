import type {ScreenList} from '../../../utils/navigation';
import {CreateShopScreen} from './CreateShopScreen';
import {ShopDetailsScreen} from './ShopDetailsScreen';
import {ShopPickerScreen} from './ShopPickerScreen';

export const shopsScreens: ScreenList = {
  CreateShop: () => CreateShopScreen,
  ShopDetails: () => ShopDetailsScreen,
  ShopPicker: () => ShopPickerScreen,
};
