import type {ScreenList} from '../../../utils/navigation';
import {ProfitScreen} from './ProfitScreen';

export const profitScreens: ScreenList = {Profit: () => ProfitScreen};
