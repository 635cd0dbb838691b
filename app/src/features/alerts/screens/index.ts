import type {ScreenList} from '../../../utils/navigation';
import {AlertsScreen} from './AlertsScreen';

export const alertsScreens: ScreenList = {Alerts: () => AlertsScreen};
