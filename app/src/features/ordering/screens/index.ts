import type {ScreenList} from '../../../utils/navigation';

export const orderingScreens: ScreenList = {};
