export {NewItemSheet} from './components/NewItemSheet';
