export {OrderLines} from './components/OrderLines';
export {describeLine, statusOf} from './wording';
