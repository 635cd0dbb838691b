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
  show: (value: T) => string,
): string | undefined {
  if (!field.value.trim()) return field.hint;
  return parsed.ok
    ? [`= ${show(parsed.value)}`, field.hint].filter(Boolean).join(' · ')
    : parsed.message;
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

/** Holds text, as a number of `measure` (or else of `unit`), and shows the quantity that it was read as. */
export function QuantityField({
  unit,
  measure,
  ...field
}: TextFieldProps & {unit: Unit; measure?: Measure}): ReactElement {
  const format = useFormat();
  const hint = understood(
    field,
    format.parseQuantity(field.value, measure?.qty),
    qty => format.quantity(qty, unit),
  );
  return (
    <NumberField trailing={measure?.name ?? unit} {...field} hint={hint} />
  );
}
