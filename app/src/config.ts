import {Platform} from 'react-native';

/** The server that a new install talks to, until the owner sets another at sign-in. */
export const DEFAULT_SERVER_URL: string =
  process.env.EXPO_PUBLIC_SERVER_URL ??
  (Platform.OS === 'web' ? window.location.origin : '');

// These reads are also kept ready for when there is no network, so screens must ask for them just so.
export const RATING_DAYS = 30;
export const FEEDBACK_PAGE = 50;
export const TO_REVIEW = {
  negative: true,
  reviewed: false,
  limit: FEEDBACK_PAGE,
};
