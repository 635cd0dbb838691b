import {
  groupBy,
  settledChanges,
  type Delivery,
  type Receipt,
  type SettledChange,
  type StockItem,
} from '@coffee/domain';
import type {Format} from '../../components';
import {inform} from '../../utils/dialog';
import {toast} from '../../utils/toast';
import {namesOf, whyBalanceStays} from '../stock';

export const WINDOW_CLOSED =
  'A delivery can be edited or deleted only for 24 hours after it was registered. To mend it, record a return or credit note, or register what was left off as a new delivery.';

/** How a delivery's expense has come to differ from it. */
export function expenseChange(
  {expense, total, date}: Delivery,
  format: Format,
): string {
  if (!expense)
    return `Its expense of ${format.money(total)} was deleted in Finance.`;
  return expense.amount === total && expense.date === date
    ? 'Its expense was changed in Finance.'
    : `Its expense was changed to ${format.money(expense.amount)} (${format.day(expense.date)}), while the delivery comes to ${format.money(total)}.`;
}

export const receiptOf = ({receivedAt, lines}: Delivery): Receipt => ({
  receivedAt: Date.parse(receivedAt),
  lines,
});

function explain(
  changes: readonly SettledChange<StockItem>[],
  format: Format,
): string[] {
  const staying = groupBy(
    changes.filter(one => one.change === 0),
    one => one.settler,
  );
  return [
    ...[...staying].map(([settler, group]) =>
      whyBalanceStays(
        settler,
        group.map(one => one.item),
      ),
    ),
    ...changes
      .filter(one => one.change !== 0)
      .map(({item, settler, change}) => {
        const by = format.quantity(Math.abs(change), item.unit);
        const what = settler === 'count' ? 'count' : 'opening stock';
        return change > 0
          ? `${item.name} now arrives after its ${what}, so its balance goes up by ${by}.`
          : `${item.name} now arrives before its ${what}, which already includes it, so its balance goes down by ${by}.`;
      }),
  ];
}

/** What deleting a delivery would do to stock. */
export function effectOfDeleting(
  delivery: Delivery,
  items: readonly StockItem[],
  format: Format,
): string {
  const settled = settledChanges(items, receiptOf(delivery));
  if (settled.length === 0) return 'Its goods are taken back out of stock.';
  const rest = items.filter(
    item =>
      delivery.lines.some(line => line.itemId === item.id) &&
      !settled.some(one => one.item === item),
  );
  return [
    ...(rest.length > 0
      ? [`What it brought of ${namesOf(rest)} is taken back out of stock.`]
      : []),
    ...explain(settled, format),
  ].join(' ');
}

interface Outcome {
  /** The server's answer. Offline there is none, and the counts are told from what is known here. */
  reply?: Delivery;
  items: readonly StockItem[];
  before?: Receipt;
  after?: Receipt;
}

/** Says that a save or deletion is done, and explains any balance that did not simply follow. */
export function announce(
  done: string,
  {reply, items, before, after}: Outcome,
  format: Format,
): void {
  const changes = settledChanges(items, before, after);
  const sentences = explain(changes, format);
  // This device knows only each item's last count.
  const others = items.filter(
    item =>
      reply?.correctedCounts?.some(({itemId}) => itemId === item.id) &&
      !changes.some(one => one.item === item),
  );
  if (others.length > 0) {
    sentences.push(
      `The variance of a count of ${namesOf(others)} has changed.`,
    );
  }
  if (sentences.length === 0) toast(done);
  else inform(done, sentences.join('\n\n'));
}
