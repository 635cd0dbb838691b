import type {ScreenList} from '../../../utils/navigation';
import {DashboardScreen} from './DashboardScreen';

export const dashboardScreens: ScreenList = {Dashboard: () => DashboardScreen};
