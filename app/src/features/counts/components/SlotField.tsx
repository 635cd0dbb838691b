import {memo, type ComponentProps, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {NumberField, Text} from '../../../components';

export interface SlotLabel {
  /** The name of the row. */
  name: string;
  measure: string;
  /** What one holds, if it is a pack. */
  size: string | undefined;
}

const Pack = memo(function Pack({
  measure,
  size,
}: Omit<SlotLabel, 'name'>): ReactElement {
  return (
    <View style={styles.pack}>
      <Text variant="label" tone="muted" align="right" numberOfLines={1}>
        {measure}
      </Text>
      <Text variant="caption" tone="muted" align="right" numberOfLines={1}>
        {size}
      </Text>
    </View>
  );
});

/** A number of packs, or of litres or kilograms. */
export function SlotField({
  name,
  measure,
  size,
  ...field
}: SlotLabel &
  Omit<ComponentProps<typeof NumberField>, 'label'>): ReactElement {
  return (
    <NumberField
      hideLabel
      label={`${name}, ${measure}`}
      trailing={size ? <Pack {...{measure, size}} /> : measure}
      style={styles.field}
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  field: {flexGrow: 1, flexShrink: 1, flexBasis: 124},
  pack: {maxWidth: '55%'},
});
