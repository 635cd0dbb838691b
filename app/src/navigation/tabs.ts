import type {IconName} from '../components';

export const tabIcons: Record<keyof TabRoutes, IconName> = {
  Dashboard: 'space-dashboard',
  Finance: 'account-balance-wallet',
  Stock: 'inventory-2',
  Menu: 'local-cafe',
  Staff: 'groups',
};
