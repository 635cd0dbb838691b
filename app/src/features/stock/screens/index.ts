import type {ScreenList} from '../../../utils/navigation';

export const stockScreens: ScreenList = {};
