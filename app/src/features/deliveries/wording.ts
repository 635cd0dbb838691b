import {
  itemsCountedSince,
  type Delivery,
  type Receipt,
  type StockItem,
} from '@coffee/domain';
import type {Format} from '../../components';
import {inform} from '../../utils/dialog';
import {toast} from '../../utils/toast';

export const WINDOW_CLOSED =
  'A delivery can be edited or deleted only for 24 hours after it was registered. To put a mistake right, count the item or edit the expense.';

const MOST_NAMES = 3;

/** "Milk, Beans and 2 more". */
export function namesOf(items: readonly {name: string}[]): string {
  const names = [...new Set(items.map(item => item.name))];
  if (names.length > MOST_NAMES) {
    const rest = names.splice(MOST_NAMES - 1);
    names.push(`${rest.length} more`);
  }
  const last = names.pop() ?? '';
  return names.length > 0 ? `${names.join(', ')} and ${last}` : last;
}

/** How a delivery's expense has come to differ from it. */
export const expenseChange = (
  {expense, total}: Delivery,
  format: Format,
): string =>
  expense
    ? `Its expense was changed to ${format.money(expense.amount)} (${format.day(expense.date)}), while the delivery comes to ${format.money(total)}.`
    : `Its expense of ${format.money(total)} was deleted in Finance.`;

export const receiptOf = ({receivedAt, lines}: Delivery): Receipt => ({
  receivedAt: Date.parse(receivedAt),
  lines,
});

interface Outcome {
  /** The server's answer. Offline there is none, and the counts are told from what is known here. */
  reply: Delivery | undefined;
  items: readonly StockItem[];
  before?: Receipt;
  after?: Receipt;
}

/** Says that a save or deletion is done, and explains any balance that did not move. */
export function announce(
  done: string,
  {reply, items, before, after}: Outcome,
): void {
  const counted = reply
    ? items.filter(({id}) => reply.correctedCounts?.some(c => c.itemId === id))
    : itemsCountedSince(items, before, after);
  if (counted.length === 0) return toast(done);
  inform(
    done,
    `You counted ${namesOf(counted)} after these goods came, so the balance stays as counted. That count’s variance ${reply ? 'was' : 'will be'} corrected instead.`,
  );
}
