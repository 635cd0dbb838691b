import type {ScreenList} from '../../../utils/navigation';

export const menuScreens: ScreenList = {};
