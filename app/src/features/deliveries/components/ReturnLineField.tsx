import {type Measure, type ReturnLine, type StockItem} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {MoneyField, Text, useFormat} from '../../../components';
import type {ReadReturnLine, ReturnLineValues} from '../form/returnValues';
import {FoldedLine} from './FoldedLine';
import {LineQuantity} from './LineQuantity';

interface Props {
  item: StockItem;
  /** What is left of it in the delivery, and the measure that it came in. */
  left: ReturnLine;
  pack: Measure | null | undefined;
  typed: ReturnLineValues | undefined;
  read: ReadReturnLine | undefined;
  priceOnly: boolean;
  startsOpen: boolean;
  showErrors: boolean;
  onChange: (values: ReturnLineValues) => void;
}

export function ReturnLineField({
  item,
  left,
  pack,
  typed,
  read,
  priceOnly,
  startsOpen,
  showErrors,
  onChange,
}: Props): ReactElement {
  const format = useFormat();
  const [open, setOpen] = useState(startsOpen);
  const measure = format.measureFor(left.qty, item, pack);
  const values = typed ?? {qty: '', measure};
  const errors = (showErrors && read?.errors) || {};
  const delivered = `${format.quantityIn(left.qty, measure)} for ${format.money(left.total)}`;
  return (
    <FoldedLine
      name={item.name}
      detail={delivered}
      // What is being credited stays in view.
      open={open || !!read}
      onToggle={() => setOpen(!open || !!read)}>
      <Text variant="label" tone="muted">
        Up to {delivered}
      </Text>
      {!priceOnly && (
        <LineQuantity
          item={item}
          value={values}
          error={errors.qty}
          autoFocus={!startsOpen && !typed}
          onChange={measured => onChange({...values, ...measured})}
        />
      )}
      <MoneyField
        label="Credit"
        accessibilityLabel={`Credit for ${item.name}`}
        hint={priceOnly ? 'What you were overcharged in all' : undefined}
        value={read?.total ?? ''}
        error={errors.total}
        onChange={total => onChange({...values, total})}
      />
    </FoldedLine>
  );
}
