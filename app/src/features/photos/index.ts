export {PhotoCard} from './components/PhotoCard';
export {PhotoField} from './components/PhotoField';
export {Photo} from './components/Photo';
