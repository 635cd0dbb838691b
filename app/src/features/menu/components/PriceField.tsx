import type {Product} from '@coffee/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {
  Button,
  Column,
  MoneyField,
  Notice,
  useFormat,
} from '../../../components';
import {useField} from '../../../utils/useField';
import type {ProductControl} from '../form/productValues';

interface Props {
  control: ProductControl;
  /** What the form opened with. */
  start: Partial<Product>;
  onSizePrices: (prices: number[]) => void;
}

/** The product's price, and what customers pay where it has sizes. */
export function PriceField({
  control,
  start,
  onSizePrices,
}: Props): ReactElement {
  const format = useFormat();
  const field = useField(control, 'price');
  const sizes = useWatch({control, name: 'sizes'}).flatMap(({label, price}) => {
    const typed = format.parseMoney(price);
    return typed.ok && label.trim() ? {label, price: typed.value} : [];
  });
  const price = format.parseMoney(field.value);
  const change = price.ok ? price.value - (start.price ?? price.value) : 0;
  const areLeftBehind =
    change !== 0 &&
    sizes.length > 0 &&
    sizes.every((size, index) => size.price === start.sizes?.[index]?.price);
  const paid = sizes
    .map(size => `${size.label} ${format.money(size.price)}`)
    .join(', ');
  return (
    <Column gap="sm">
      <MoneyField
        label="Price"
        hint={sizes.length > 0 ? 'Only for an order with no size' : undefined}
        {...field}
      />
      {sizes.length > 0 && (
        <Notice
          tone={areLeftBehind ? 'warning' : 'muted'}
          message={`Customers ${areLeftBehind ? 'still ' : ''}pay by size: ${paid}.`}
        />
      )}
      {areLeftBehind && (
        <Button
          variant="outline"
          label={`${change > 0 ? 'Raise' : 'Lower'} each size by ${format.money(Math.abs(change))}`}
          onPress={() => onSizePrices(sizes.map(size => size.price + change))}
        />
      )}
    </Column>
  );
}
