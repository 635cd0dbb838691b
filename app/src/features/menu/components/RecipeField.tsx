import {LIMITS, type StockItem} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {
  Button,
  Fill,
  IconButton,
  PickerSheet,
  QuantityField,
  Row,
  Text,
} from '../../../components';
import {space} from '../../../utils/theme';
import {useField} from '../../../utils/useField';
import type {ProductControl} from '../productValues';
import {PortionCost} from './PortionCost';

interface Props {
  control: ProductControl;
  items: readonly StockItem[];
  /** Which size's recipe this is; without one, the product's. */
  size?: number;
}

type RecipePath = 'recipe' | `sizes.${number}.recipe`;

function Ingredient({
  control,
  name,
  item,
  onRemove,
}: {
  control: ProductControl;
  name: `${RecipePath}.${number}.qtyPerPortion`;
  item: StockItem | undefined;
  onRemove: () => void;
}): ReactElement {
  const label = item?.name ?? 'Item';
  return (
    <Row gap="xs" style={styles.line}>
      <Fill>
        <QuantityField
          label={item?.archived ? `${label} (archived)` : label}
          hint={
            item?.archived ? 'Writes nothing off until restored' : undefined
          }
          unit={item?.unit ?? 'pcs'}
          {...useField(control, name)}
        />
      </Fill>
      <IconButton icon="close" label={`Remove ${label}`} onPress={onRemove} />
    </Row>
  );
}

export function RecipeField({control, items, size}: Props): ReactElement {
  const prefix = size === undefined ? '' : (`sizes.${size}.` as const);
  const name = `${prefix}recipe` as RecipePath;
  const {fields, append, remove, replace} = useFieldArray({control, name});
  const [own, shared, price] = useWatch({
    control,
    name: [name, 'recipe', `${prefix}price` as 'price'],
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
          {inherits
            ? 'Uses the product’s recipe.'
            : 'Add what one portion uses, and each sale takes it from stock.'}
        </Text>
      )}
      <Button
        variant="plain"
        icon={inherits ? 'edit' : 'add'}
        label={inherits ? 'Give it its own recipe' : 'Add ingredient'}
        disabled={fields.length >= LIMITS.recipeLines}
        onPress={() =>
          copies ? replace(shared.map(line => ({...line}))) : setPicking(true)
        }
      />
      <PortionCost
        recipe={inherits ? shared : (own ?? [])}
        price={price ?? ''}
        items={items}
      />
      {picking && (
        <PickerSheet
          title="Add ingredient"
          options={items
            .filter(item => !item.archived)
            .filter(item => !fields.some(line => line.itemId === item.id))
            .map(item => ({value: item.id, label: item.name}))}
          onChange={itemId => append({itemId, qtyPerPortion: ''})}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({line: {marginRight: -space.md}});
