export {WithoutRecipe} from './components/WithoutRecipe';
export {NewItemSheet} from './components/NewItemSheet';
export {ListSearch} from './components/ListSearch';
export {nameList, namesOf, whyBalanceStays} from './wording';
export {useCountsAround} from './useCountsAround';
