import {LIMITS, type StockItem} from '@coffee/domain';
import type {ReactElement} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  Column,
  IconButton,
  MoneyField,
  Row,
  SectionHeading,
  Text,
  TextField,
} from '../../../components';
import {space} from '../../../utils/theme';
import {useField} from '../../../utils/useField';
import type {ProductControl} from '../form/productValues';
import {RecipeField} from './RecipeField';

interface Props {
  control: ProductControl;
  items: readonly StockItem[];
}

function SizeCard({
  control,
  items,
  index,
  onRemove,
}: Props & {index: number; onRemove: () => void}): ReactElement {
  const title = `Size ${index + 1}`;
  return (
    <Card accessibilityLabel={title} style={styles.card}>
      <Row spread style={styles.heading}>
        <Text bold>{title}</Text>
        <IconButton icon="close" label={`Remove ${title}`} onPress={onRemove} />
      </Row>
      <TextField
        label="Size name"
        placeholder="Large"
        {...useField(control, `sizes.${index}.label`)}
      />
      <MoneyField
        label="Size price"
        {...useField(control, `sizes.${index}.price`)}
      />
      <RecipeField control={control} items={items} size={index} />
    </Card>
  );
}

export function SizesField({control, items}: Props): ReactElement {
  const {fields, append, remove} = useFieldArray({control, name: 'sizes'});
  const price = useWatch({control, name: 'price'});
  return (
    <Column>
      <SectionHeading title="Sizes" />
      {fields.map(({id}, index) => (
        <SizeCard
          // Its recipe's fields are bound to its place in the list.
          key={`${id} ${index}`}
          {...{control, items, index}}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        variant="outline"
        icon="add"
        label="Add size"
        disabled={fields.length >= LIMITS.sizes}
        onPress={() => append({label: '', price, recipe: []})}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: space.xs},
  heading: {marginRight: -space.md},
});
