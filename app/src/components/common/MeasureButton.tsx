import type {Measure} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {size, space} from '../../utils/theme';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {PickerSheet} from './PickerField';

interface Props {
  measures: readonly Measure[];
  value: Measure;
  onChange: (measure: Measure) => void;
}

/** The measure at the end of a field, which a tap changes. */
export function MeasureButton({
  measures,
  value,
  onChange,
}: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`In ${value.name}`}
        accessibilityHint="Changes the measure"
        onPress={() => setPicking(true)}
        style={styles.button}>
        <Text tone="accent">{value.name}</Text>
        <Icon name="arrow-drop-down" tone="accent" size={20} />
      </Touchable>
      {picking && (
        <PickerSheet
          title="Measured in"
          options={measures.map(({name}) => ({value: name, label: name}))}
          value={value.name}
          onChange={name =>
            onChange(measures.find(one => one.name === name) ?? value)
          }
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: size.target,
    minWidth: size.target,
    marginRight: -space.sm,
  },
});
