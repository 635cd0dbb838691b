import {
  bulkMeasure,
  field,
  measuresOf,
  quoteText,
  unitCostOfQuote,
  type Measure,
  type Measured,
  type Parsed,
} from '@coffee/domain';
import {useState} from 'react';
import type {z} from 'zod';
import {useFormat} from '../../components';
import {separator} from '../../utils/locale';
import {typed} from '../../utils/typed';

export type {Measured};

/** A number typed in one of an item's measures: a pack, kg, litres or its own unit. */
export interface MeasuredInput {
  field: {value: string; onChange: (text: string) => void; error?: string};
  measure: Measure;
  measures: Measure[];
  chooseMeasure: (measure: Measure) => void;
  dirty: boolean;
  /** What is typed so far, per or in g, ml or pcs. */
  value: number | undefined;
  /** Gives `value`; where there is none, the field shows why. */
  submit: () => number | undefined;
}

function useMeasuredInput(
  measures: Measure[],
  usual: Measure,
  ruleFor: (size: number) => z.ZodType<number, string>,
  presetFor: (size: number) => string,
): MeasuredInput {
  const [typedText, setText] = useState<string>();
  const [chosen, setChosen] = useState<string>();
  const [submitted, setSubmitted] = useState(false);
  const measure = measures.find(({name}) => name === chosen) ?? usual;
  const preset = presetFor(measure.qty);
  const text = typedText ?? preset;
  const {data, error} = ruleFor(measure.qty).safeParse(text);
  return {
    field: {
      value: text,
      onChange: setText,
      error: submitted ? error?.issues[0]?.message : undefined,
    },
    measure,
    measures,
    chooseMeasure: ({name}) => setChosen(name),
    dirty: text.trim() !== preset,
    value: data,
    submit() {
      setSubmitted(true);
      return data;
    },
  };
}

/** A quantity above 0, unless another `rule` is given. It starts at `initial`. */
export function useQuantityInput(
  item: Measured,
  {
    rule = field.quantity,
    initial,
  }: {rule?: typeof field.level; initial?: number} = {},
): MeasuredInput {
  const format = useFormat();
  const usual = initial
    ? format.measureFor(initial, item)
    : format.usualMeasure(item.unit);
  return useMeasuredInput(
    format.measures(item),
    usual,
    size =>
      typed(text => format.parseQuantity(text, size), rule, 'Enter a quantity'),
    // The number stays when the measure changes: 10 kg may be a slip for 10 g.
    () => (initial === undefined ? '' : format.quantityText(initial, usual)),
  );
}

/** A cost per bulk measure, or per the pack or measure that it `follows`. The `initial` cost stands until another is typed. */
export function useCostInput(
  {unit, packs}: Measured,
  {follows, initial}: {follows?: Measure; initial?: number} = {},
): MeasuredInput {
  const {parsePrice, currency, system} = useFormat();
  const bulk = bulkMeasure(unit, system);
  const presetFor = (size: number): string =>
    initial === undefined ? '' : quoteText(initial, size, currency, separator);
  function read(text: string, size: number): Parsed<number> {
    if (initial && text === presetFor(size)) return {ok: true, value: initial};
    const price = parsePrice(text);
    return price.ok ? unitCostOfQuote(price.value, size, currency) : price;
  }
  // A gram or a millilitre is too small to put a price on.
  const larger = measuresOf(unit, system).filter(({qty}) => qty > 1);
  const measures = [...packs, ...(larger.length > 0 ? larger : [bulk])];
  return useMeasuredInput(
    measures,
    measures.find(({name}) => name === follows?.name) ?? bulk,
    size => typed(text => read(text, size), field.unitCost, 'Enter a cost'),
    presetFor,
  );
}
