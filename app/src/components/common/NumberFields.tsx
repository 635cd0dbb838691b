import {
  formatMoney,
  type Measure,
  type Parsed,
  type Unit,
} from '@coffee/domain';
import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import {locale} from '../../utils/locale';
import {TextField, type TextFieldProps} from '../ui/TextField';
import {MeasureButton} from './MeasureButton';
import {useChosenMeasure} from './useChosenMeasure';
import {useFormat} from './useFormat';

interface NumberProps extends TextFieldProps {
  /** Offers a minus sign, which the plain decimal keypad lacks. */
  signed?: boolean;
}

const signedKeypad = Platform.select({
  android: 'numeric',
  default: 'numbers-and-punctuation',
} as const);

/** Holds text, on the numeric keypad. */
export function NumberField({signed, ...field}: NumberProps): ReactElement {
  return (
    <TextField
      keyboardType={signed ? signedKeypad : 'decimal-pad'}
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      {...field}
    />
  );
}

function understood<T>(
  field: TextFieldProps,
  parsed: Parsed<T>,
  show: (value: T) => string | undefined,
): string | undefined {
  if (!field.value.trim()) return field.hint;
  if (!parsed.ok) return parsed.message;
  const shown = show(parsed.value);
  return [shown && `= ${shown}`, field.hint].filter(Boolean).join(' · ');
}

/** Holds text, and shows the amount that it was read as. A `rate` may be finer than a cent. */
export function MoneyField({
  rate,
  ...field
}: NumberProps & {rate?: boolean}): ReactElement {
  const format = useFormat();
  const hint = rate
    ? understood(field, format.parsePrice(field.value), price =>
        formatMoney(price.toNumber(), format.currency, locale, 9),
      )
    : understood(field, format.parseMoney(field.value), format.money);
  return <NumberField trailing={format.currency} {...field} hint={hint} />;
}

interface QuantityProps extends TextFieldProps {
  unit: Unit;
}

/** "11.000" is eleven or eleven thousand, depending on the device. */
const AMBIGUOUS = /^\s*[1-9]\d{0,2}[.,]\d{3}\s*$/;

/** Says what was understood where that is news: what packs come to, a small measure in a large one, or how a mark was read. */
function InMeasure({
  unit,
  measure,
  ...field
}: QuantityProps & {measure: Measure}): ReactElement {
  const format = useFormat();
  const hint = understood(
    field,
    format.parseQuantity(field.value, measure.qty),
    qty => {
      const isPack = !format
        .measures(unit)
        .some(one => one.name === measure.name);
      const bulk = format.bulk(unit);
      const fillsBulk = measure.qty < bulk.qty && qty >= bulk.qty;
      if (isPack || fillsBulk) {
        const exact = format.measureFor(qty, unit);
        return exact.name === measure.name
          ? format.quantity(qty, unit)
          : format.quantityIn(qty, exact);
      }
      return AMBIGUOUS.test(field.value)
        ? `${format.quantityText(qty, measure)} ${measure.name}`
        : undefined;
    },
  );
  return <NumberField trailing={measure.name} {...field} hint={hint} />;
}

function InChosenMeasure({
  portion,
  ...field
}: QuantityProps & {portion?: boolean}): ReactElement {
  const format = useFormat();
  const {unit, value, onChange} = field;
  const input = useChosenMeasure(value, onChange, unit, portion);
  const measures = format.measures(unit);
  return (
    <InMeasure
      {...field}
      value={input.amount}
      onChange={input.type}
      measure={input.measure}
      trailing={
        measures.length > 1 && !field.disabled ? (
          <MeasureButton
            measures={measures}
            value={input.measure}
            onChange={input.choose}
          />
        ) : (
          input.measure.name
        )
      }
    />
  );
}

/**
 * Holds text, as a number of `measure`. Without one the owner chooses it, and the text is "8 fl oz",
 * or a bare number of g, ml or pcs to start from; `format.parseQuantity` reads both.
 */
export function QuantityField({
  measure,
  portion,
  ...field
}: QuantityProps & {
  measure?: Measure;
  /** Starts a US shop in ounces, not in pounds or gallons. */
  portion?: boolean;
}): ReactElement {
  return measure ? (
    <InMeasure {...field} measure={measure} />
  ) : (
    <InChosenMeasure {...field} portion={portion} />
  );
}
