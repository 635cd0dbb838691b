import {formatNumber, type DecimalSeparator} from '@coffee/domain';
import {getLocales} from 'expo-localization';

/** The device's locale, which decides how numbers are shown and read. */
export const locale: string = getLocales()[0].languageTag;

/** Taken from how numbers are shown, so that whatever is shown can be typed back. */
export const separator: DecimalSeparator = formatNumber(
  1.5,
  {},
  locale,
).includes(',')
  ? ','
  : '.';
