import {
  fieldErrors,
  isBought,
  isSameName,
  orderedLines,
  orderSpan,
  purchaseOrderInput,
  suggester,
  urgentFirst,
} from '@coffee/domain';
import type {
  OrderSpan,
  PurchaseOrder,
  PurchaseOrderInput,
  Suggestion,
  Supply,
} from '@coffee/domain';
import {useMemo, useState} from 'react';
import {useFormat} from '../../components';

interface Values {
  supplier: string;
  /** Missing until the owner picks one, so that it follows the supplier's days. */
  chosenDate?: string;
  /** Numbers of packs by item, where they are not the suggested ones. */
  typed: Record<string, string>;
}

export interface OrderRow {
  /** With the quantity as it was read: 0 while it is blank or unreadable. */
  line: Suggestion;
  text: string;
  error?: string;
}

export interface OrderForm extends Values, OrderSpan {
  change: (changes: Partial<Values>) => void;
  dirty: boolean;
  rows: OrderRow[];
  /** The rows that order something. */
  lines: Suggestion[];
  /** The items that have no row, this supplier's first. */
  others: Suggestion[];
  errors: Record<string, string | undefined>;
  /** Missing while there is an error. */
  input?: Omit<PurchaseOrderInput, 'id'>;
}

const schema = purchaseOrderInput.omit({id: true});

/**
 * An order as it is being typed. A new one starts with what is suggested of the items that `from`
 * delivers. One that was placed keeps its quantities, and lists what else is needed as blank rows.
 */
export function useOrderForm(
  opened: Supply,
  from: string | undefined,
  order: PurchaseOrder | undefined,
): OrderForm {
  const format = useFormat();
  // Sales go on meanwhile, and must not move the rows under the owner's thumb.
  const [supply] = useState(() => ({
    ...opened,
    orders: opened.orders.filter(({id}) => id !== order?.id),
  }));
  const [initial] = useState<Values>({
    supplier: from ?? '',
    chosenDate: order?.date,
    typed: {},
  });
  const [values, setValues] = useState(initial);
  const {supplier, chosenDate, typed} = values;
  const {date, until} = orderSpan(supply, supplier, chosenDate);
  const suggestions = useMemo(() => {
    const suggest = suggester(supply);
    return supply.items
      .map(item => suggest(item, {date, until}))
      .sort(urgentFirst);
  }, [supply, date, until]);

  const rows: OrderRow[] = [];
  const others: Suggestion[] = [];
  const savedLines = new Map(order?.lines.map(line => [line.itemId, line]));
  for (const one of suggestions) {
    const {item} = one;
    const saved = savedLines.get(item.id);
    const isNeeded =
      one.qty > 0 &&
      isBought(item) &&
      from !== undefined &&
      isSameName(one.supplier, from);
    if (!saved && !isNeeded && !(item.id in typed)) {
      if (!item.archived) others.push(one);
      continue;
    }
    const pack = saved
      ? format.measureFor(saved.qty, item, saved.pack)
      : one.pack;
    const start = order ? saved?.qty : one.qty;
    const text =
      typed[item.id] ?? (start ? format.quantityText(start, pack) : '');
    const qty = format.parseQuantity(text.trim() || '0', pack.qty);
    rows.push({
      line: {...one, pack, qty: qty.ok ? qty.value : 0},
      text,
      error: qty.ok ? undefined : qty.message,
    });
  }

  const lines = rows.map(row => row.line).filter(line => line.qty > 0);
  const parsed = schema.safeParse({supplier, date, lines: orderedLines(lines)});
  const isTheirs = (one: Suggestion): number =>
    Number(isSameName(one.supplier, supplier));
  return {
    ...values,
    ...{date, until, rows, lines},
    change: changes => setValues(old => ({...old, ...changes})),
    dirty: values !== initial,
    others: others.sort((a, b) => isTheirs(b) - isTheirs(a)),
    errors: parsed.error ? fieldErrors(parsed.error) : {},
    input: rows.some(row => row.error) ? undefined : parsed.data,
  };
}
