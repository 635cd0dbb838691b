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
    ],
  },
};
