import type {ScreenList} from '../../../utils/navigation';
import {DeliveriesScreen} from './DeliveriesScreen';
import {DeliveryDetailScreen} from './DeliveryDetailScreen';
import {DeliveryFormScreen} from './DeliveryFormScreen';
import {ReturnDetailScreen} from './ReturnDetailScreen';
import {ReturnFormScreen} from './ReturnFormScreen';

export const deliveriesScreens: ScreenList = {
  Deliveries: () => DeliveriesScreen,
  DeliveryDetail: () => DeliveryDetailScreen,
  DeliveryForm: () => DeliveryFormScreen,
  ReturnDetail: () => ReturnDetailScreen,
  ReturnForm: () => ReturnFormScreen,
};
