import type {ScreenList} from '../../../utils/navigation';

export const settingsScreens: ScreenList = {};
