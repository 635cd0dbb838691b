export {OrderLines} from './components/OrderLines';
export {describeLine, orderStatuses, statusOf} from './wording';
