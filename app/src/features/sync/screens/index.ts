import type {ScreenList} from '../../../utils/navigation';

export const syncScreens: ScreenList = {};
