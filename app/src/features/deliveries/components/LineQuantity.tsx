import {sameMeasure, type StockItem} from '@coffee/domain';
import type {ReactElement} from 'react';
import {PickerField, QuantityField, useFormat} from '../../../components';
import type {TypedQuantity} from '../form/lines';
import {FieldPair} from './FieldPair';

interface Props {
  item: StockItem;
  value: TypedQuantity;
  error: string | undefined;
  autoFocus: boolean;
  onChange: (value: TypedQuantity) => void;
}

/** A quantity, and the pack or measure that it counts. */
export function LineQuantity({
  item,
  value: {qty, measure},
  onChange,
  ...field
}: Props): ReactElement {
  const format = useFormat();
  const own = format.measures(item);
  const measures = own.some(one => sameMeasure(one, measure))
    ? own
    : [measure, ...own];
  return (
    <FieldPair>
      <QuantityField
        {...field}
        label="Quantity"
        accessibilityLabel={`Quantity of ${item.name}`}
        unit={item.unit}
        measure={measure}
        trailing={null}
        value={qty}
        onChange={text => onChange({qty: text, measure})}
      />
      <PickerField
        label="Unit"
        accessibilityLabel={`Unit of ${item.name}`}
        options={measures.map((one, index) => ({
          value: index,
          label: one.name,
          detail: item.packs.some(pack => sameMeasure(pack, one))
            ? format.exactQuantity(one.qty, item.unit)
            : undefined,
        }))}
        value={measures.findIndex(one => sameMeasure(one, measure))}
        onChange={index => onChange({qty, measure: measures[index] ?? measure})}
      />
    </FieldPair>
  );
}
