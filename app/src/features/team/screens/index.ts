import type {ScreenList} from '../../../utils/navigation';

export const teamScreens: ScreenList = {};
