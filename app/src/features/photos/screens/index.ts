import type {ScreenList} from '../../../utils/navigation';
import {PhotoViewerScreen} from './PhotoViewerScreen';

export const photosScreens: ScreenList = {PhotoViewer: () => PhotoViewerScreen};
