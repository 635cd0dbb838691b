import type {StockItem} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Button, PickerField, PickerSheet, Text} from '../../../components';
import {useField} from '../../../utils/useField';
import {NewItemSheet} from '../../stock';
import type {OptionControl} from '../form/optionValues';
import {
  ARCHIVED_HINT,
  Ingredient,
  itemChoices,
  itemLabel,
  RemovableLine,
} from './Ingredient';

interface Props {
  control: OptionControl;
  items: readonly StockItem[];
}

function Substitute({
  control,
  items,
  index,
  item,
}: Props & {index: number; item: StockItem | undefined}): ReactElement {
  const {value, error, onChange} = useField(
    control,
    `replace.${index}.withItemId`,
  );
  const [newItem, setNewItem] = useState<string>();
  if (value === null) return <Text bold>Without {itemLabel(item)}</Text>;
  const chosen = items.find(({id}) => id === value);
  return (
    <>
      <PickerField
        label={`Instead of ${itemLabel(item)}`}
        hint={chosen?.archived ? ARCHIVED_HINT : undefined}
        options={items
          .filter(
            one =>
              one === chosen ||
              (one !== item && one.unit === item?.unit && !one.archived),
          )
          .map(one => ({value: one.id, label: itemLabel(one)}))}
        create={{label: 'New item', onPress: setNewItem}}
        {...{value, error, onChange}}
      />
      {newItem !== undefined && (
        <NewItemSheet
          initialName={newItem}
          onSaved={onChange}
          onClose={() => setNewItem(undefined)}
        />
      )}
    </>
  );
}

const CHANGES = [
  {label: 'Replace', icon: 'swap-horiz'},
  {label: 'Add', icon: 'add'},
  {label: 'Remove', icon: 'remove'},
] as const;
type Change = (typeof CHANGES)[number]['label'];

/** What an option replaces, removes and adds. */
export function ChangesField({
  control,
  items,
  onPicked,
}: Props & {onPicked: (itemId: string) => void}): ReactElement {
  const replace = useFieldArray({control, name: 'replace'});
  const add = useFieldArray({control, name: 'add'});
  const [picking, setPicking] = useState<Change>();
  const itemOf = (itemId: string): StockItem | undefined =>
    items.find(({id}) => id === itemId);

  function pick(itemId: string): void {
    if (picking === 'Add') add.append({itemId, qtyPerPortion: ''});
    else
      replace.append({itemId, withItemId: picking === 'Replace' ? '' : null});
    onPicked(itemId);
  }

  return (
    <>
      {replace.fields.map(({id, itemId}, index) => (
        <RemovableLine
          key={id}
          item={itemOf(itemId)}
          onRemove={() => replace.remove(index)}>
          <Substitute {...{control, items, index}} item={itemOf(itemId)} />
        </RemovableLine>
      ))}
      {add.fields.map(({id, itemId}, index) => (
        <Ingredient
          key={id}
          control={control}
          name={`add.${index}.qtyPerPortion`}
          item={itemOf(itemId)}
          label={`Extra ${itemLabel(itemOf(itemId))}`}
          onRemove={() => add.remove(index)}
        />
      ))}
      {replace.fields.length + add.fields.length === 0 && (
        <Text variant="label" tone="muted">
          Say what it changes in a recipe. A replacement keeps the quantity of
          each drink and size.
        </Text>
      )}
      <View style={styles.buttons}>
        {CHANGES.map(({label, icon}) => (
          <Button
            key={label}
            variant="plain"
            icon={icon}
            style={styles.button}
            label={`${label} an ingredient`}
            onPress={() => setPicking(label)}
          />
        ))}
      </View>
      {picking && (
        <PickerSheet
          title={`${picking} which ingredient?`}
          options={itemChoices(
            items,
            picking === 'Add' ? add.fields : replace.fields,
          )}
          onChange={pick}
          onClose={() => setPicking(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {alignItems: 'flex-start'},
  button: {maxWidth: '100%'},
});
