import {COST_CORRECTION, LATE_ENTRY, OPENING} from '@coffee/domain';
import type {Movement} from '@coffee/domain';
import type {IconName} from '../../components';
import {plural} from '../../utils/plural';

/** "staff_use" as "Staff use". */
export const reasonLabel = (reason: string): string =>
  reason.charAt(0).toUpperCase() + reason.slice(1).replaceAll('_', ' ');

export function describeMovement({kind, reason, qty, isReversal}: Movement): {
  title: string;
  icon: IconName;
} {
  if (kind === 'delivery') return {title: 'Delivery', icon: 'local-shipping'};
  if (kind === 'sale_writeoff') return {title: 'Sale', icon: 'local-cafe'};
  if (kind === 'inventory_adjust') {
    const late = reason === LATE_ENTRY;
    const title = late ? 'Inventory correction' : 'Inventory adjustment';
    return {title, icon: 'fact-check'};
  }
  if (reason === OPENING) return {title: 'Opening stock', icon: 'inventory-2'};
  if (reason === COST_CORRECTION)
    return {title: 'Cost correction', icon: 'sell'};
  const why = (reason ?? 'other').replaceAll('_', ' ');
  return (isReversal ? qty > 0 : qty < 0)
    ? {title: `Waste: ${why}`, icon: 'delete-outline'}
    : {title: reasonLabel(why), icon: 'swap-vert'};
}

const A_LONG_TIME = 365;

export function daysLeftText(balance: number, days: number | null): string {
  if (balance <= 0) return 'None left';
  if (days === null) return 'No recent use';
  if (days > A_LONG_TIME) return 'Over a year left';
  return days === 0 ? 'Under a day left' : `${plural(days, 'day')} left`;
}

/** "Milk, Beans and 3 more". */
export function nameList(names: readonly string[], most: number): string {
  const rest = names.length - most;
  const parts = rest > 1 ? [...names.slice(0, most), `${rest} more`] : names;
  return [parts.slice(0, -1).join(', '), parts.at(-1)]
    .filter(Boolean)
    .join(' and ');
}
