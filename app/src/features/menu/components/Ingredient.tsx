import type {StockItem} from '@coffee/domain';
import type {ReactElement, ReactNode} from 'react';
import type {Control, FieldPathByValue, FieldValues} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {
  Fill,
  IconButton,
  QuantityField,
  Row,
  type PickerOption,
} from '../../../components';
import {space} from '../../../utils/theme';
import {useField, type BoundField} from '../../../utils/useField';

export const ARCHIVED_HINT = 'Writes nothing off until restored';

export const itemLabel = (item: StockItem | undefined): string =>
  item?.archived ? `${item.name} (archived)` : (item?.name ?? 'Item');

/** The active items that some lines do not have yet. */
export const itemChoices = (
  items: readonly StockItem[],
  taken: readonly {itemId: string}[],
): PickerOption<string>[] =>
  items
    .filter(
      item => !item.archived && !taken.some(line => line.itemId === item.id),
    )
    .map(item => ({value: item.id, label: item.name}));

interface LineProps {
  item: StockItem | undefined;
  onRemove: () => void;
}

export function RemovableLine({
  item,
  onRemove,
  children,
}: LineProps & {children: ReactNode}): ReactElement {
  return (
    <Row gap="xs" style={styles.line}>
      <Fill>{children}</Fill>
      <IconButton
        icon="close"
        label={`Remove ${item?.name ?? 'Item'}`}
        onPress={onRemove}
      />
    </Row>
  );
}

/** The quantity of one item in a recipe or an option. */
export function Ingredient<Values extends FieldValues, Output>({
  control,
  name,
  item,
  label = itemLabel(item),
  onRemove,
}: LineProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label?: string;
}): ReactElement {
  const quantity = useField(control, name) as unknown as BoundField<string>;
  return (
    <RemovableLine item={item} onRemove={onRemove}>
      <QuantityField
        portion
        label={label}
        hint={item?.archived ? ARCHIVED_HINT : undefined}
        unit={item?.unit ?? 'pcs'}
        {...quantity}
      />
    </RemovableLine>
  );
}

const styles = StyleSheet.create({line: {marginRight: -space.md}});
