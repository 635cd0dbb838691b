import type {ScreenList} from '../../../utils/navigation';

export const feedbackScreens: ScreenList = {};
