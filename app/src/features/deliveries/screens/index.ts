import type {ScreenList} from '../../../utils/navigation';
import {DeliveriesScreen} from './DeliveriesScreen';
import {DeliveryDetailScreen} from './DeliveryDetailScreen';
import {DeliveryFormScreen} from './DeliveryFormScreen';

export const deliveriesScreens: ScreenList = {
  Deliveries: () => DeliveriesScreen,
  DeliveryDetail: () => DeliveryDetailScreen,
  DeliveryForm: () => DeliveryFormScreen,
};
