export {useAlerts} from './useAlerts';
