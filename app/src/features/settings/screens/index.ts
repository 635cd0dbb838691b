import type {ScreenList} from '../../../utils/navigation';
import {DeleteAccountScreen} from './DeleteAccountScreen';
import {ServiceKeysScreen} from './ServiceKeysScreen';
import {SettingsScreen} from './SettingsScreen';

export const settingsScreens: ScreenList = {
  DeleteAccount: () => DeleteAccountScreen,
  ServiceKeys: () => ServiceKeysScreen,
  Settings: () => SettingsScreen,
};
