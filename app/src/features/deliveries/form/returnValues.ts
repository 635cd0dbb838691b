import {
  creditFor,
  field,
  fieldErrors,
  invoiceTotal,
  returnable,
  returnInput,
  returnProblems,
  taxOnCredit,
  type Delivery,
  type Parsed,
  type ReturnInput,
  type ReturnLine,
  type ReturnReason,
} from '@coffee/domain';
import type {Format} from '../../../components';
import {checked, readQuantity, type TypedQuantity} from './lines';
import {amountText} from './values';

/** An amount that is missing has not been typed, and follows from what was paid. */
export type ReturnLineValues = TypedQuantity & {total?: string};

export interface ReturnValues {
  id: string;
  reason: ReturnReason;
  date: string;
  /** By item. One with nothing typed is no part of the return. */
  lines: Readonly<Record<string, ReturnLineValues>>;
  tax?: string;
  note: string;
}

export interface ReadReturnLine {
  /** What the credit field shows. */
  total: string;
  errors: {qty?: string; total?: string};
  line?: ReturnLine;
}

export interface ReadReturn {
  lines: ReadonlyMap<string, ReadReturnLine>;
  /** What the tax field shows. */
  tax: string;
  total: number;
  errors: Partial<Record<keyof ReturnInput, string>>;
  /** Missing while there is an error. */
  input?: ReturnInput;
}

const readAmount = (text: string, format: Format): Parsed<number> =>
  checked(format.parseMoney(text.trim() || '0'), field.amount);

const messageOf = (parsed: Parsed<number>): string | undefined =>
  parsed.ok ? undefined : parsed.message;

function readLine(
  values: ReturnLineValues,
  left: ReturnLine,
  priceOnly: boolean,
  format: Format,
): ReadReturnLine {
  const qty: Parsed<number> = priceOnly
    ? {ok: true, value: 0}
    : readQuantity(values, format);
  const text =
    values.total ??
    (qty.ok ? format.moneyText(creditFor(left, qty.value)) : '');
  const total = readAmount(text, format);
  return {
    total: text,
    errors: {qty: messageOf(qty), total: messageOf(total)},
    line:
      qty.ok && total.ok
        ? {itemId: left.itemId, qty: qty.value, total: total.value}
        : undefined,
  };
}

export function readReturn(
  values: ReturnValues,
  delivery: Delivery,
  format: Format,
): ReadReturn {
  const {id, reason, note} = values;
  const priceOnly = reason === 'wrong_price';
  const left = returnable(delivery);
  const read = new Map<string, ReadReturnLine>();
  for (const [itemId, most] of left.items) {
    const typed = values.lines[itemId];
    if (typed && (typed.total?.trim() || (!priceOnly && typed.qty.trim()))) {
      read.set(itemId, readLine(typed, most, priceOnly, format));
    }
  }
  const lines = [...read.values()].flatMap(({line}) => line ?? []);
  const taxText =
    values.tax ?? amountText(taxOnCredit(left, invoiceTotal({lines})), format);
  const tax = readAmount(taxText, format);
  const input = {
    id,
    deliveryId: delivery.id,
    supplier: delivery.supplier,
    // What never came is taken off the day that it was booked on, in money as in stock.
    date: reason === 'never_came' ? delivery.date : values.date,
    reason,
    lines,
    tax: tax.ok ? tax.value : 0,
    note: note.trim() || null,
  };

  const {error} = returnInput.safeParse(input);
  const errors = {
    ...(error && fieldErrors(error)),
    ...returnProblems(delivery, input, format.today),
  };
  if (!tax.ok) errors.tax = tax.message;
  const isWhole = lines.length === read.size;
  const isRight = isWhole && Object.keys(errors).length === 0;
  if (!isWhole) delete errors.lines;
  for (const one of read.values()) {
    const path = one.line && `lines.${lines.indexOf(one.line)}`;
    if (path)
      one.errors = {qty: errors[`${path}.qty`], total: errors[`${path}.total`]};
  }
  return {
    lines: read,
    tax: taxText,
    total: invoiceTotal(input),
    errors,
    input: isRight ? input : undefined,
  };
}
