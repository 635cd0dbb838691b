import type {ScreenList} from '../../../utils/navigation';
import {ProductMixScreen} from './ProductMixScreen';

export const mixScreens: ScreenList = {ProductMix: () => ProductMixScreen};
