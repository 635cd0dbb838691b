import type {ScreenList} from '../../../utils/navigation';
import {WaitingEditsScreen} from './WaitingEditsScreen';

export const syncScreens: ScreenList = {WaitingEdits: () => WaitingEditsScreen};
