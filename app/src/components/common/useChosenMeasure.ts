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
  const [chosen, setChosen] = useState<Measure>();
  const usual = portion
    ? smallMeasure(unit, format.system)
    : format.usualMeasure(unit);

  const offered = format.measures(unit);

  function read(): {amount: string; measure?: Measure} {
    const typed = splitMeasure(value);
    const stored = format.parseQuantity(value);
    const stands =
      typed.measure && [...offered, chosen].includes(typed.measure);
    if (stands || !stored.ok) return typed;
    // A recipe's 2,000 ml, typed for 200, must not reopen as 2 L and be mended to 200 L.
    const preferred = portion && usual.qty === 1 ? usual : null;
    const measure = format.measureFor(stored.value, unit, preferred);
    return {amount: format.quantityText(stored.value, measure), measure};
  }
  const {amount, measure: held = chosen ?? usual} = read();
  const measure = offered.includes(held) ? held : usual;
  const textOf = (number: string, {name}: Measure): string =>
    number.trim() && `${number} ${name}`;

  // "5 lb" was typed, and then the item became a liquid.
  const carriedOver = measure === held ? '' : textOf(amount, measure);
  useEffect(() => {
    if (carriedOver) onChange(carriedOver);
  }, [carriedOver, onChange]);

  function change(number: string, next: Measure): void {
    setChosen(next);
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
