import {
  bulkMeasure,
  field,
  measuresOf,
  unitCostOfQuote,
  type Measure,
  type Parsed,
  type StockItem,
} from '@coffee/domain';
import {useState} from 'react';
import type {z} from 'zod';
import {useFormat} from '../../components';
import {typed} from '../../utils/typed';

export type Measured = Pick<StockItem, 'unit' | 'packs'>;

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
): MeasuredInput {
  const [text, setText] = useState('');
  const [chosen, setChosen] = useState<string>();
  const [submitted, setSubmitted] = useState(false);
  const measure = measures.find(({name}) => name === chosen) ?? usual;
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
    dirty: text.trim() !== '',
    value: data,
    submit() {
      setSubmitted(true);
      return data;
    },
  };
}

export function useQuantityInput(item: Measured): MeasuredInput {
  const {parseQuantity} = useFormat();
  return useMeasuredInput(measuresOf(item), {name: item.unit, qty: 1}, size =>
    typed(
      text => parseQuantity(text, size),
      field.quantity,
      'Enter a quantity',
    ),
  );
}

export function useCostInput({unit, packs}: Measured): MeasuredInput {
  const {parsePrice, currency} = useFormat();
  const bulk = bulkMeasure(unit);
  const read = (text: string, size: number): Parsed<number> => {
    const price = parsePrice(text);
    return price.ok ? unitCostOfQuote(price.value, size, currency) : price;
  };
  return useMeasuredInput([...packs, bulk], bulk, size =>
    typed(text => read(text, size), field.unitCost, 'Enter a cost'),
  );
}
