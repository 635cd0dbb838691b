export {LeftOut} from './components/LeftOut';
export {TaxFromField} from './components/TaxFromField';
export {changesRate, formatRate, rateRule, rateText} from './taxRate';
