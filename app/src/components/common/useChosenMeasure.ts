import {
  smallMeasure,
  splitMeasure,
  type Measure,
  type Unit,
} from '@coffee/domain';
import {useEffect, useState} from 'react';
import {useFormat} from './useFormat';

interface ChosenMeasure {
  amount: string;
  measure: Measure;
  type: (amount: string) => void;
  choose: (measure: Measure) => void;
}

/**
 * Edits a number and its measure as one text, "8 fl oz". A bare number is a stored quantity:
 * it is shown in the measure that holds it, and stays as it is until the owner types.
 */
export function useChosenMeasure(
  value: string,
  onChange: (text: string) => void,
  unit: Unit,
  portion?: boolean,
): ChosenMeasure {
  const format = useFormat();
  const [whileEmpty, setWhileEmpty] = useState<Measure>();
  const usual = portion
    ? smallMeasure(unit, format.system)
    : format.usualMeasure(unit);

  function read(): {amount: string; measure?: Measure} {
    const typed = splitMeasure(value);
    const stored = format.parseQuantity(value);
    if (typed.measure || !stored.ok) return typed;
    const qty = stored.value;
    const likeliest = format.measureFor(qty, unit);
    // A drink holds 16 fl oz, not a pint.
    const isBetween =
      likeliest.qty > usual.qty && likeliest.qty < format.bulk(unit).qty;
    const measure = isBetween ? format.measureFor(qty, unit, usual) : likeliest;
    return {amount: format.quantityText(qty, measure), measure};
  }
  const {amount, measure: held = whileEmpty} = read();
  const fits = !held || format.measures(unit).includes(held);
  const measure = held && fits ? held : usual;
  const textOf = (number: string, {name}: Measure): string =>
    number.trim() && `${number} ${name}`;

  // "5 lb" was typed, and then the item became a liquid.
  const carriedOver = fits ? '' : textOf(amount, measure);
  useEffect(() => {
    if (carriedOver) onChange(carriedOver);
  }, [carriedOver, onChange]);

  function change(number: string, next: Measure): void {
    setWhileEmpty(next);
    onChange(textOf(number, next));
  }
  return {
    amount,
    measure,
    type: number => change(number, measure),
    // The number stays: 10 kg may be a slip for 10 g.
    choose: next => change(amount, next),
  };
}
