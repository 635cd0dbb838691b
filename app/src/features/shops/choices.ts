import {CURRENCIES, isCurrency, isTimeZone} from '@coffee/domain';
import {rawTimeZones} from '@vvo/tzdb';
import {getCalendars, getLocales} from 'expo-localization';
import type {PickerOption} from '../../components';

export const currencyOptions: PickerOption<string>[] = CURRENCIES.map(
  ({code, name}) => ({value: code, label: code, detail: name}),
);

const spaced = (zone: string): string => zone.replaceAll('_', ' ');

/** The world's zones, with the one in use first. */
export function zoneOptions(current: string): PickerOption<string>[] {
  const zones = rawTimeZones
    .map(zone => ({
      value: zone.name,
      label: spaced(zone.name),
      detail: `${zone.countryName} · ${zone.alternativeName}`,
      keywords: spaced([...zone.mainCities, ...zone.group].join(' ')),
    }))
    .sort((a, b) => (a.value < b.value ? -1 : 1));
  if (!current) return zones;
  const first = zones.find(zone => zone.value === current) ?? {
    value: current,
    label: spaced(current),
  };
  return [first, ...zones.filter(zone => zone !== first)];
}

/** What the device suggests for a new shop; empty where it cannot tell. */
export function devicePreset(): {currency: string; timeZone: string} {
  const currency = getLocales()[0].currencyCode ?? '';
  const timeZone = getCalendars()[0].timeZone ?? '';
  return {
    currency: isCurrency(currency) ? currency : '',
    timeZone: isTimeZone(timeZone) ? timeZone : '',
  };
}
