import {addDays, daysUntil, formatDate} from '@coffee/domain';
import type {KnownSupplier, Suggestion} from '@coffee/domain';
import type {Format} from '../../components';

const A_SUNDAY = '2023-12-31';
/** Further off than this, the day that an item runs out is a guess. */
const FORESEEABLE_DAYS = 60;

export const weekdayName = (day: number): string =>
  formatDate(addDays(A_SUNDAY, day), 'EEE');

/** "Mon, Thu", or "every day". */
export const weekdaysText = (days: readonly number[]): string =>
  days.length === 7 ? 'every day' : days.map(weekdayName).join(', ');

export function scheduleText({record, deliveryDays}: KnownSupplier): string {
  if (deliveryDays.length === 0) return 'No delivery days yet';
  const verb = record?.deliveryDays.length ? 'Delivers' : 'Usually delivers';
  return `${verb} ${weekdaysText(deliveryDays)}`;
}

/** "today", "tomorrow" or "Mon 11 Jan", to stand inside a sentence. */
export const nearDate = (date: string, today: string): string =>
  ['yesterday', 'today', 'tomorrow'][daysUntil(today, date) + 1] ??
  formatDate(date, 'EEE d MMM');

/** "9 L on hand · runs out tomorrow". */
export function stockText(
  {item, daysLeft}: Suggestion,
  format: Format,
): string {
  if (item.balance <= 0) return 'None on hand';
  const held = `${format.quantity(item.balance, item.unit, item.minLevel)} on hand`;
  if (daysLeft === null || daysLeft > FORESEEABLE_DAYS)
    return item.low ? `${held} · low` : held;
  const date = addDays(format.today, daysLeft);
  return `${held} · runs out ${nearDate(date, format.today)}`;
}

/** The message for the supplier. */
export function orderText(
  shopName: string,
  {date, lines}: {date: string; lines: readonly Suggestion[]},
  format: Format,
): string {
  const rows = lines.map(({item, pack, qty}) => {
    const isMeasure = format
      .measures(item.unit)
      .some(({name}) => name === pack.name);
    const inAll = isMeasure ? '' : ` (${format.exactQuantity(qty, item.unit)})`;
    return `${item.name}: ${format.quantityIn(qty, pack)}${inAll}`;
  });
  const title = `Order for ${shopName}, to arrive ${formatDate(date, 'EEEE d MMMM')}`;
  return [title, '', ...rows].join('\n');
}
