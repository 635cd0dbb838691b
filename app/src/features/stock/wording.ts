import type {Settler} from '@coffee/domain';
import {plural} from '../../utils/plural';

/** "staff_use" as "Staff use". */
export const reasonLabel = (reason: string): string =>
  reason.charAt(0).toUpperCase() + reason.slice(1).replaceAll('_', ' ');

const A_LONG_TIME = 365;

export function daysLeftText(balance: number, days: number | null): string {
  if (balance <= 0) return 'None left';
  if (days === null) return 'No recent use';
  if (days > A_LONG_TIME) return 'Over a year left';
  return days === 0 ? 'Under a day left' : `${plural(days, 'day')} left`;
}

/** "Milk, Beans and 3 more". */
export function nameList(names: readonly string[], most = 2): string {
  const rest = names.length - most;
  const parts = rest > 1 ? [...names.slice(0, most), `${rest} more`] : names;
  return [parts.slice(0, -1).join(', '), parts.at(-1)]
    .filter(Boolean)
    .join(' and ');
}

export const namesOf = (
  named: readonly {name: string}[],
  most?: number,
): string => nameList([...new Set(named.map(one => one.name))], most);

/** Why something that is entered, changed or undone leaves these items' balances alone. */
export const whyBalanceStays = (
  settler: Settler,
  items: readonly {name: string}[],
): string =>
  settler === 'count'
    ? `You counted ${namesOf(items)} after this, so the balance stays as counted. That count’s variance changes instead.`
    : `The opening stock of ${namesOf(items)} came after this and already allows for it, so the balance stays as it is.`;

export const ESTIMATED = 'Estimated until your edits are sent';
