export {Ingredient, itemChoices} from './components/Ingredient';
