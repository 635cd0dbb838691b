import {LIMITS, type StockItem} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {Button, PickerSheet, Text} from '../../../components';
import type {ProductControl} from '../form/productValues';
import {Ingredient, itemChoices} from './Ingredient';
import {PortionCost} from './PortionCost';

interface Props {
  control: ProductControl;
  items: readonly StockItem[];
  /** Which size's recipe this is; without one, the product's. */
  size?: number;
}

type RecipePath = 'recipe' | `sizes.${number}.recipe`;

export function RecipeField({control, items, size}: Props): ReactElement {
  const prefix = size === undefined ? '' : (`sizes.${size}.` as const);
  const name = `${prefix}recipe` as RecipePath;
  const {fields, append, remove, replace} = useFieldArray({control, name});
  const [own, shared, price, taxRate] = useWatch({
    control,
    name: [name, 'recipe', `${prefix}price` as 'price', 'taxRate'],
  });
  const [picking, setPicking] = useState(false);
  const inherits = size !== undefined && fields.length === 0;
  const copies = inherits && shared.length > 0;

  return (
    <>
      {fields.map(({id, itemId}, index) => (
        <Ingredient
          key={id}
          control={control}
          name={`${name}.${index}.qtyPerPortion`}
          item={items.find(item => item.id === itemId)}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length === 0 && (
        <Text variant="label" tone="muted">
          {copies
            ? 'Uses the product’s recipe, until you give it its own.'
            : 'Add what one portion uses, and each sale takes it from stock.'}
        </Text>
      )}
      <Button
        variant="plain"
        icon={copies ? 'content-copy' : 'add'}
        label={copies ? 'Start from that recipe' : 'Add ingredient'}
        disabled={fields.length >= LIMITS.recipeLines}
        onPress={() =>
          copies ? replace(shared.map(line => ({...line}))) : setPicking(true)
        }
      />
      <PortionCost
        recipe={inherits ? shared : (own ?? [])}
        price={price ?? ''}
        taxRate={taxRate}
        items={items}
      />
      {picking && (
        <PickerSheet
          title="Add ingredient"
          options={itemChoices(items, fields)}
          onChange={itemId => append({itemId, qtyPerPortion: ''})}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
