export {useCover} from './useCover';
export {weekdaysText} from './wording';
