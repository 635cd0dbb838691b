import {LIMITS, madeFrom} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {View} from 'react-native';
import {
  Button,
  Column,
  PickerSheet,
  QuantityField,
  Text,
} from '../../../components';
import {useAll} from '../../../store';
import {useField} from '../../../utils/useField';
import {Ingredient, itemChoices} from '../../menu';
import type {ItemForm} from '../useItemForm';

export function BatchRecipeFields({
  form: {id, control, measured},
}: {
  form: ItemForm;
}): ReactElement {
  const items = useAll('listStockItems').data ?? [];
  const {fields, append, remove} = useFieldArray({
    control,
    name: 'batchRecipe.lines',
  });
  const usualYield = useField(control, 'batchRecipe.qty');
  const [picking, setPicking] = useState(false);
  const barred = [...madeFrom(id, items)].map(itemId => ({itemId}));
  return (
    <Column gap="sm">
      <View>
        <Text variant="label" bold>
          Batch recipe
        </Text>
        <Text variant="caption" tone="muted">
          {fields.length > 0
            ? 'What goes into one batch.'
            : 'Only if you make it yourself, like cold brew or a syrup.'}
        </Text>
      </View>
      {fields.map((line, index) => (
        <Ingredient
          key={line.id}
          control={control}
          name={`batchRecipe.lines.${index}.qty`}
          item={items.find(item => item.id === line.itemId)}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < LIMITS.recipeLines && (
        <Button
          variant="outline"
          icon="add"
          label="Add ingredient"
          onPress={() => setPicking(true)}
        />
      )}
      {fields.length > 0 && (
        <QuantityField
          label="Usual yield"
          hint="What one batch makes"
          unit={measured.unit}
          {...usualYield}
        />
      )}
      {picking && (
        <PickerSheet
          title="Add ingredient"
          options={itemChoices(items, [...barred, ...fields])}
          onChange={itemId => append({itemId, qty: ''})}
          onClose={() => setPicking(false)}
        />
      )}
    </Column>
  );
}
