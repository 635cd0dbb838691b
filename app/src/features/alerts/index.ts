export {useBackgroundWork} from './background';
export {Bell} from './components/Bell';
export {useAlerts} from './useAlerts';
