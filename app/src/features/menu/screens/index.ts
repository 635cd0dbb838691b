import type {ScreenList} from '../../../utils/navigation';
import {MatchesScreen} from './MatchesScreen';
import {MatchNameScreen} from './MatchNameScreen';
import {MenuScreen} from './MenuScreen';
import {OptionEditorScreen} from './OptionEditorScreen';
import {ProductEditorScreen} from './ProductEditorScreen';

export const menuScreens: ScreenList = {
  Menu: () => MenuScreen,
  ProductEditor: () => ProductEditorScreen,
  OptionEditor: () => OptionEditorScreen,
  MatchName: () => MatchNameScreen,
  Matches: () => MatchesScreen,
};
