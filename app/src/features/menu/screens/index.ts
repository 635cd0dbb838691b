import type {ScreenList} from '../../../utils/navigation';
import {MenuScreen} from './MenuScreen';
import {ProductEditorScreen} from './ProductEditorScreen';

export const menuScreens: ScreenList = {
  Menu: () => MenuScreen,
  ProductEditor: () => ProductEditorScreen,
};
