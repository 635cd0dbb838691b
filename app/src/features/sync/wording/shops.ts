import {formatRate} from '../../profit';
import {NONE, type Wordings} from './words';

export const shopWordings: Wordings = {
  updateShop: {
    icon: 'storefront',
    action: 'Edit shop details',
    subject: ({name}) => name,
    facts: shop => [
      {label: 'Name', text: shop.name},
      {label: 'Address', text: shop.address || NONE},
      {label: 'Currency', text: shop.currency},
      {label: 'Time zone', text: shop.timeZone},
      {label: 'Measures', text: shop.measures === 'us' ? 'US' : 'Metric'},
      {label: 'Tax rate', text: shop.taxRate ? formatRate(shop.taxRate) : NONE},
    ],
  },
};
