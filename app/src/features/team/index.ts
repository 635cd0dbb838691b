export {reasonsText} from './wording/reasons';
