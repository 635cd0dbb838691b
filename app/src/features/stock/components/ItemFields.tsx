import {LIMITS, UNITS, type Unit} from '@coffee/domain';
import type {ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Column,
  FieldFrame,
  IconButton,
  QuantityField,
  Row,
  Segments,
  Text,
  TextField,
  useFormat,
} from '../../../components';
import {useField} from '../../../utils/useField';
import type {ItemControl, ItemForm} from '../useItemForm';

const UNIT_HINTS: Record<Unit, string> = {
  g: 'For what you weigh.',
  ml: 'For what you pour.',
  pcs: 'For what you count.',
};

function PackFields({
  control,
  index,
  unit,
  onRemove,
}: {
  control: ItemControl;
  index: number;
  unit: Unit;
  onRemove: () => void;
}): ReactElement {
  const place = `Pack ${index + 1}`;
  return (
    <Row style={styles.pack}>
      <Row wrap style={[styles.pack, styles.fields]}>
        <TextField
          hideLabel
          label={`${place} name`}
          placeholder="Name, e.g. case"
          autoCapitalize="none"
          style={styles.field}
          {...useField(control, `packs.${index}.name`)}
        />
        <QuantityField
          hideLabel
          label={`${place} size`}
          placeholder="Size"
          unit={unit}
          style={styles.field}
          {...useField(control, `packs.${index}.qty`)}
        />
      </Row>
      <IconButton
        icon="close"
        label={`Remove pack ${index + 1}`}
        onPress={onRemove}
      />
    </Row>
  );
}

export function ItemFields({
  form: {control, measured},
  unitFixed,
  autoFocus,
}: {
  form: ItemForm;
  /** Why the unit cannot be changed, if so. */
  unitFixed?: string;
  autoFocus?: boolean;
}): ReactElement {
  const format = useFormat();
  const {unit} = measured;
  const packs = useFieldArray({control, name: 'packs'});
  const {onChange: setUnit} = useField(control, 'unit');
  return (
    <>
      <TextField
        label="Name"
        autoFocus={autoFocus}
        {...useField(control, 'name')}
      />
      <FieldFrame label="Unit" hint={unitFixed ?? UNIT_HINTS[unit]}>
        <Segments
          label="Unit"
          options={UNITS.map(value => ({value, label: format.unitName(value)}))}
          value={unit}
          onChange={setUnit}
          disabled={!!unitFixed}
        />
      </FieldFrame>
      <QuantityField
        label="Minimum level"
        hint="Below this, the item is flagged low"
        placeholder="None"
        unit={unit}
        {...useField(control, 'minLevel')}
      />
      <Column gap="sm">
        <View>
          <Text variant="label" bold>
            Packs
          </Text>
          <Text variant="caption" tone="muted">
            How you buy and count it: a case, a bag, a sleeve.
          </Text>
        </View>
        {packs.fields.map(({id}, index) => (
          <PackFields
            key={id}
            {...{control, index, unit}}
            onRemove={() => packs.remove(index)}
          />
        ))}
        {packs.fields.length < LIMITS.packs && (
          <Button
            variant="outline"
            icon="add"
            label="Add pack"
            onPress={() => packs.append({name: '', qty: ''})}
          />
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  pack: {alignItems: 'flex-start'},
  fields: {flex: 1},
  field: {flexGrow: 1, flexBasis: 130},
});
