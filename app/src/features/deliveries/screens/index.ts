import type {ScreenList} from '../../../utils/navigation';

export const deliveriesScreens: ScreenList = {};
