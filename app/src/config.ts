import {Platform} from 'react-native';

/** The server that a new install talks to, until the owner sets another at sign-in. */
export const DEFAULT_SERVER_URL: string =
  process.env.EXPO_PUBLIC_SERVER_URL ??
  (Platform.OS === 'web' ? window.location.origin : '');
