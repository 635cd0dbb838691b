import type {ScreenList} from '../../../utils/navigation';

export const spreadsheetsScreens: ScreenList = {};
