import type {ScreenList} from '../../../utils/navigation';
import {NewPasswordScreen} from './NewPasswordScreen';
import {SignInScreen} from './SignInScreen';

export const authScreens: ScreenList = {
  NewPassword: () => NewPasswordScreen,
  SignIn: () => SignInScreen,
};
