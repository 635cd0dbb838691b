import {
  field,
  LIMITS,
  maxPrice,
  measureToEnter,
  priceLine,
  quoteText,
  refuse,
  type DeliveryLine,
  type Measure,
  type Parsed,
  type StockItem,
  type Unit,
} from '@coffee/domain';
import type {Format} from '../../../components';
import {separator} from '../../../utils/locale';
import {newId} from '../../../utils/newId';

/** One line of the form, as typed. */
export interface LineValues {
  key: string;
  itemId: string;
  measure: Measure;
  /** A number of measures. */
  qty: string;
  /** The price or the total, whichever was typed last. The other is worked out from it. */
  typed?: {field: 'price' | 'total'; text: string};
  /** An earlier cost, unrounded, which stands until another figure is typed. */
  unitCost?: number;
  /** Set on an order's line until the owner ticks it. It is no part of the delivery until then. */
  awaited?: boolean;
}

export type LineErrors = Partial<Record<'qty' | 'price' | 'total', string>>;

export interface ReadLine {
  /** What the two money fields show. */
  price: string;
  total: string;
  /** Known as soon as a price is, even without a quantity. */
  unitCost?: number;
  /** Missing while there are errors. */
  line?: DeliveryLine;
  errors: LineErrors;
}

const priceText = (cost: number, measure: Measure, format: Format): string =>
  quoteText(cost, measure.qty, format.currency, separator);

/** A line with the pack and price of an earlier one. */
export function presetLine(
  item: Pick<StockItem, 'id' | 'unit' | 'packs'>,
  format: Format,
  last?: DeliveryLine,
  qty?: number,
): LineValues {
  const measure = measureToEnter(item, format.system, last?.pack, qty);
  return {
    key: newId(),
    itemId: item.id,
    measure,
    qty: qty === undefined ? '' : format.quantityText(qty, measure),
    unitCost: last?.unitCost,
  };
}

/** A saved line to edit. The figure that was typed stands when its quantity or measure is corrected. */
export function savedLine(
  line: DeliveryLine,
  unit: Unit,
  format: Format,
): LineValues {
  const values = presetLine(
    {id: line.itemId, unit, packs: line.pack ? [line.pack] : []},
    format,
    line,
    line.qty,
  );
  const price = priceText(line.unitCost, values.measure, format);
  return {
    ...values,
    typed:
      line.pricedBy === 'unitCost'
        ? {field: 'price', text: price}
        : {field: 'total', text: format.moneyText(line.total)},
  };
}

/** The measure to quote a line's price in: a gram or a millilitre is too small to read. */
export const quotedMeasure = (
  measure: Measure | null,
  {unit}: Pick<StockItem, 'unit'>,
  format: Format,
): Measure => (measure && measure.name !== unit ? measure : format.bulk(unit));

export function checked(
  parsed: Parsed<number>,
  rule: typeof field.quantity,
): Parsed<number> {
  const issue = parsed.ok && rule.safeParse(parsed.value).error?.issues[0];
  return issue ? refuse(issue.message) : parsed;
}

export type TypedQuantity = Pick<LineValues, 'qty' | 'measure'>;

export const readQuantity = (
  {qty, measure}: TypedQuantity,
  format: Format,
): Parsed<number> =>
  qty.trim()
    ? checked(format.parseQuantity(qty, measure.qty), field.quantity)
    : refuse('Enter a quantity');

function readCost(
  {typed, unitCost, measure}: LineValues,
  format: Format,
): Parsed<{unitCost?: number; total?: number}> {
  const stands =
    unitCost !== undefined &&
    (!typed ||
      (typed.field === 'price' &&
        typed.text === priceText(unitCost, measure, format)));
  if (stands) return {ok: true, value: {unitCost}};
  if (!typed?.text.trim()) return refuse('Enter the price or the total');
  if (typed.field === 'total') {
    const total = checked(format.parseMoney(typed.text), field.amount);
    return total.ok ? {ok: true, value: {unitCost, total: total.value}} : total;
  }
  const price = format.parsePrice(typed.text);
  if (!price.ok) return price;
  const cost = checked(
    {ok: true, value: price.value.div(measure.qty).toNumber()},
    field.unitCost,
  );
  return cost.ok ? {ok: true, value: {unitCost: cost.value}} : cost;
}

export function readLine(values: LineValues, format: Format): ReadLine {
  const {itemId, measure, typed} = values;
  const qty = readQuantity(values, format);
  const cost = readCost(values, format);
  const line =
    qty.ok && cost.ok
      ? priceLine({itemId, qty: qty.value, pack: measure, ...cost.value})
      : undefined;
  const quoted = cost.ok && typed?.field !== 'total' ? cost.value : undefined;
  const unitCost = (line ?? quoted)?.unitCost;

  const errors: LineErrors = {};
  if (!qty.ok) errors.qty = qty.message;
  if (!cost.ok) errors[typed?.field ?? 'total'] = cost.message;
  else if ((unitCost ?? 0) > maxPrice(format.currency)) {
    errors.price = 'This price is too high';
  } else if ((line?.total ?? 0) > LIMITS.amount) {
    errors.total = 'This amount is too large';
  }
  return {
    price: unitCost === undefined ? '' : priceText(unitCost, measure, format),
    total: line ? format.moneyText(line.total) : '',
    ...(typed && {[typed.field]: typed.text}),
    unitCost,
    line: Object.keys(errors).length === 0 ? line : undefined,
    errors,
  };
}
