import {formatDate} from '@coffee/domain';
import {plural} from '../../../utils/plural';
import {weekdaysText} from '../../ordering';
import {NONE, type Wording, type Wordings} from './words';

const supplier = (
  action: string,
): Wording<'createSupplier' | 'updateSupplier' | 'deleteSupplier'> => ({
  icon: 'storefront',
  action,
  subject: ({name}) => name,
  facts: ({name, contact, deliveryDays = []}) => [
    {label: 'Name', text: name},
    {label: 'Delivery days', text: weekdaysText(deliveryDays) || NONE},
    {label: 'Contact', text: contact || NONE},
  ],
  openForm: (navigation, id) => navigation.navigate('Supplier', {id}),
});

const order = (
  action: string,
): Wording<
  'createPurchaseOrder' | 'updatePurchaseOrder' | 'deletePurchaseOrder'
> => ({
  icon: 'shopping-cart',
  action,
  subject: record =>
    `${record.supplier}, ${plural(record.lines.length, 'item')}`,
  facts: (record, {itemName, quantity}) => [
    {label: 'Supplier', text: record.supplier},
    {label: 'Arrives', text: formatDate(record.date)},
    ...record.lines.map(({itemId, qty}) => ({
      label: itemName(itemId),
      text: quantity(qty, itemId),
    })),
  ],
  openForm: (navigation, id) => navigation.navigate('PurchaseOrder', {id}),
});

export const orderingWordings: Wordings = {
  createSupplier: supplier('Save supplier'),
  updateSupplier: supplier('Edit supplier'),
  deleteSupplier: supplier('Remove supplier'),
  createPurchaseOrder: order('Order stock'),
  updatePurchaseOrder: order('Edit stock order'),
  deletePurchaseOrder: order('Cancel stock order'),
};
