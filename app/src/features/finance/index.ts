export {OrderLines} from './components/OrderLines';
export {TillField, TillPayments, TillRow} from './components/Till';
export {describeLine, paymentText, statusOf} from './wording';
