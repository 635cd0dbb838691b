export {describeLine, OrderLines} from './components/OrderLines';
export {orderStatuses} from './wording';
