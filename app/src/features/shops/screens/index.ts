import type {ScreenList} from '../../../utils/navigation';

export const shopsScreens: ScreenList = {};
