import {alertsScreens} from '../features/alerts/screens';
import {authScreens} from '../features/auth/screens';
import {countsScreens} from '../features/counts/screens';
import {dashboardScreens} from '../features/dashboard/screens';
import {deliveriesScreens} from '../features/deliveries/screens';
import {financeScreens} from '../features/finance/screens';
import {menuScreens} from '../features/menu/screens';
import {mixScreens} from '../features/mix/screens';
import {orderingScreens} from '../features/ordering/screens';
import {photosScreens} from '../features/photos/screens';
import {profitScreens} from '../features/profit/screens';
import {settingsScreens} from '../features/settings/screens';
import {shopsScreens} from '../features/shops/screens';
import {spreadsheetsScreens} from '../features/spreadsheets/screens';
import {stockScreens} from '../features/stock/screens';
import {syncScreens} from '../features/sync/screens';
import {teamScreens} from '../features/team/screens';
import type {ScreenList} from '../utils/navigation';

export const screens: ScreenList = {
  ...alertsScreens,
  ...authScreens,
  ...countsScreens,
  ...dashboardScreens,
  ...deliveriesScreens,
  ...financeScreens,
  ...menuScreens,
  ...mixScreens,
  ...orderingScreens,
  ...photosScreens,
  ...settingsScreens,
  ...shopsScreens,
  ...spreadsheetsScreens,
  ...stockScreens,
  ...syncScreens,
  ...teamScreens,
  ...profitScreens,
};
