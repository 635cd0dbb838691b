import {
  sumBy,
  type Dashboard,
  type PurchaseOrder,
  type Shift,
} from '@coffee/domain';
import type {Format, IconName} from '../../components';
import type {Navigation} from '../../utils/navigation';
import {plural} from '../../utils/plural';

/** Something that waits for the owner, and the screen where it is cured. */
export interface Need {
  icon: IconName;
  title: string;
  subtitle: string;
  open: (navigation: Navigation) => void;
}

interface Facts extends Dashboard {
  openOrders: readonly PurchaseOrder[];
  recentShifts: readonly Shift[];
}

type Check = (facts: Facts, format: Format) => Need | null;

const feed: Check = (
  {feedNoticeCount: count, feedQuietSince: since},
  format,
) =>
  count || since
    ? {
        icon: 'warning-amber',
        title: since ? 'No orders at a busy time' : 'Pre-order service',
        subtitle: [
          since && `Last order: ${format.dayTime(since)}`,
          count && `${plural(count, 'thing')} to check`,
        ]
          .filter(Boolean)
          .join('\n'),
        open: navigation => navigation.navigate('ServiceKeys'),
      }
    : null;

const shiftLeftOpen: Check = ({openShift: shift}, format) =>
  shift?.notClosed
    ? {
        icon: 'schedule',
        title: 'A shift was left open',
        subtitle: `${shift.staffName}, ${format.dayTime(shift.openedAt)}`,
        open: navigation => navigation.navigate('ShiftDetail', {id: shift.id}),
      }
    : null;

const shortTills: Check = ({recentShifts}, format) => {
  const shifts = recentShifts.filter(
    shift => !shift.checked && (shift.cashDifference ?? 0) < 0,
  );
  const [first, second] = shifts;
  if (!first) return null;
  const short = format.money(-sumBy(shifts, one => one.cashDifference ?? 0));
  return {
    icon: 'point-of-sale',
    title: second
      ? `${shifts.length} tills were ${short} short in all`
      : `The till was ${short} short`,
    subtitle: second
      ? [...new Set(shifts.map(shift => shift.staffName))].join(', ')
      : `${first.staffName}, ${format.day(first.date)}`,
    open: navigation =>
      second
        ? navigation.popTo('Tabs', {screen: 'Staff', params: {view: 'shifts'}})
        : navigation.navigate('ShiftDetail', {id: first.id}),
  };
};

const invoices: Check = ({overdueInvoices: {count, total}}, format) =>
  count > 0
    ? {
        icon: 'receipt-long',
        title: `${plural(count, 'invoice is', 'invoices are')} overdue`,
        subtitle: `${format.money(total)} to pay`,
        open: navigation => navigation.navigate('Deliveries', {view: 'owed'}),
      }
    : null;

const arrivals: Check = ({openOrders}, {today}) => {
  const due = openOrders.filter(order => order.date <= today);
  if (due.length === 0) return null;
  const suppliers = due.map(({supplier, date}) =>
    date < today ? `${supplier} (late)` : supplier,
  );
  return {
    icon: 'local-shipping',
    title: `${plural(due.length, 'delivery', 'deliveries')} to receive`,
    subtitle: [...new Set(suppliers)].join(', '),
    open: navigation => navigation.navigate('Ordering'),
  };
};

const belowZero: Check = ({negativeStockCount: count}) =>
  count > 0
    ? {
        icon: 'inventory-2',
        title: `${plural(count, 'item is', 'items are')} below zero`,
        subtitle: 'A delivery or a count is missing',
        open: navigation => navigation.navigate('LowStock'),
      }
    : null;

/** A row at most for each kind. Low stock and negative feedback have their own cards, just above. */
export const needsOf = (facts: Facts, format: Format): Need[] =>
  [feed, shiftLeftOpen, shortTills, invoices, arrivals, belowZero].flatMap(
    check => check(facts, format) ?? [],
  );
