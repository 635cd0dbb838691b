import type {Handlers} from '../http/call';
import {accountHandlers} from './account/routes';
import {alertHandlers} from './alerts/routes';
import {authHandlers} from './auth/routes';
import {baristaHandlers} from './baristas/routes';
import {countHandlers} from './counts/routes';
import {deliveryHandlers} from './deliveries/routes';
import {feedHandlers} from './feed/routes';
import {feedbackHandlers} from './feedback/routes';
import {financeHandlers} from './finance/routes';
import {keyHandlers} from './keys/routes';
import {menuHandlers} from './menu/routes';
import {mixHandlers} from './mix/routes';
import {orderingHandlers} from './ordering/routes';
import {orderHandlers} from './orders/routes';
import {photoHandlers} from './photos/routes';
import {profitHandlers} from './profit/routes';
import {reportHandlers} from './reports/routes';
import {shiftHandlers} from './shifts/routes';
import {shopHandlers} from './shops/routes';
import {spreadsheetHandlers} from './spreadsheets/routes';
import {staffHandlers} from './staff/routes';
import {stockHandlers} from './stock/routes';

export const handlers: Handlers = {
  ...accountHandlers,
  ...alertHandlers,
  ...authHandlers,
  ...baristaHandlers,
  ...countHandlers,
  ...deliveryHandlers,
  ...feedHandlers,
  ...feedbackHandlers,
  ...financeHandlers,
  ...keyHandlers,
  ...menuHandlers,
  ...mixHandlers,
  ...orderHandlers,
  ...photoHandlers,
  ...reportHandlers,
  ...orderingHandlers,
  ...shiftHandlers,
  ...shopHandlers,
  ...spreadsheetHandlers,
  ...staffHandlers,
  ...stockHandlers,
  ...profitHandlers,
};
