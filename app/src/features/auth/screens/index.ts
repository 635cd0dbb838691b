import type {ScreenList} from '../../../utils/navigation';

export const authScreens: ScreenList = {};
