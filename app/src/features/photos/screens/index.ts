import type {ScreenList} from '../../../utils/navigation';

export const photosScreens: ScreenList = {};
