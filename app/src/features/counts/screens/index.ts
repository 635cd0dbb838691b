import type {ScreenList} from '../../../utils/navigation';

export const countsScreens: ScreenList = {};
