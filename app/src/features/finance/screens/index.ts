import type {ScreenList} from '../../../utils/navigation';

export const financeScreens: ScreenList = {};
