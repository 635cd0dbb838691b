import {groupBy} from '../lists';
import {addDays} from '../periods';
import type {Delivery} from '../records/deliveries';
import type {Supplier, SupplierInput} from '../records/ordering';
import {nameKey, searchKey} from '../text';
import {ISO_WEEKDAYS, isoWeekday} from './weekdays';

type Named = Pick<Supplier, 'name' | 'formerNames'>;

export const isSameName = (a: string, b: string): boolean =>
  nameKey(a) === nameKey(b);

export const answersTo = (supplier: Named, name: string): boolean =>
  [supplier.name, ...supplier.formerNames].some(one => isSameName(one, name));

export const NO_DETAILS = {contact: '', deliveryDays: [], formerNames: []};

/**
 * A supplier after an edit. It takes over the `others` that have its name or one that it merges,
 * with their former names and any details that it lacks.
 */
export function editedSupplier(
  before: Supplier,
  {merges = [], ...fields}: Partial<Omit<SupplierInput, 'id'>>,
  others: readonly Supplier[],
): Supplier {
  const {name, contact, deliveryDays} = {...before, ...fields};
  const merged = others.filter(other =>
    answersTo({name, formerNames: merges}, other.name),
  );
  const details = [{contact, deliveryDays}, ...merged];
  const days = details.find(one => one.deliveryDays.length > 0)?.deliveryDays;
  const names = [before, ...merged]
    .flatMap(one => [...one.formerNames, one.name])
    .concat(merges)
    .filter(one => !isSameName(one, name));
  return {
    ...before,
    name,
    contact: details.find(one => one.contact)?.contact ?? '',
    deliveryDays: ISO_WEEKDAYS.filter(day => days?.includes(day)),
    formerNames: [...new Map(names.map(one => [nameKey(one), one])).values()],
  };
}

/** What becomes of another supplier when one is saved, as a name means only one. Null where it was merged. */
export function besideSupplier(saved: Named, other: Supplier): Supplier | null {
  if (answersTo(saved, other.name)) return null;
  const formerNames = other.formerNames.filter(one => !answersTo(saved, one));
  return formerNames.length < other.formerNames.length
    ? {...other, formerNames}
    : other;
}

/** Anyone who has delivered, has an order, or has had details entered. */
export interface KnownSupplier {
  name: string;
  record?: Supplier;
  /** The weekdays that the owner gave, or else those on which it has been delivering. */
  deliveryDays: number[];
}

const HABIT_DAYS = 28;

/** The weekdays with two of these dates. Five days in a row are a habit after one week. */
function usualWeekdays(dates: readonly string[]): number[] {
  const weekdays = [...new Set(dates)].map(isoWeekday);
  const isDaily = dates.some(date =>
    [1, 2, 3, 4].every(days => dates.includes(addDays(date, days))),
  );
  return ISO_WEEKDAYS.filter(
    day => weekdays.filter(one => one === day).length >= (isDaily ? 1 : 2),
  );
}

/** Every supplier, in the order of their names. */
export function knownSuppliers(
  records: readonly Supplier[],
  deliveries: readonly Pick<Delivery, 'supplier' | 'date'>[],
  orders: readonly {supplier: string}[],
  today: string,
): KnownSupplier[] {
  const since = addDays(today, -HABIT_DAYS);
  const recent = groupBy(
    deliveries.filter(({date}) => date > since),
    ({supplier}) => nameKey(supplier),
  );
  const named = new Map<string, {name: string; record?: Supplier}>(
    records.map(record => [nameKey(record.name), {name: record.name, record}]),
  );
  for (const {supplier: name} of [...deliveries, ...orders]) {
    if (!named.has(nameKey(name))) named.set(nameKey(name), {name});
  }
  return [...named]
    .map(([key, one]) => ({
      ...one,
      deliveryDays: one.record?.deliveryDays.length
        ? one.record.deliveryDays
        : usualWeekdays((recent.get(key) ?? []).map(({date}) => date)),
    }))
    .sort((a, b) => (searchKey(a.name) < searchKey(b.name) ? -1 : 1));
}

/** The first delivery day after a date, if the supplier has any. */
export const deliveryAfter = (
  date: string,
  deliveryDays: readonly number[],
): string | undefined =>
  ISO_WEEKDAYS.map(days => addDays(date, days)).find(next =>
    deliveryDays.includes(isoWeekday(next)),
  );
