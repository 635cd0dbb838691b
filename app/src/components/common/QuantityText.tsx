import {asMeasured, type Measured, type Unit} from '@coffee/domain';
import {useState, type ComponentProps, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {size} from '../../utils/theme';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {useFormat} from './useFormat';

/** A rounded quantity that a tap turns into the exact one, and back. Spread it on a `FigureCard` or a `ListRow`. */
export function useTapForExact(
  qty: number,
  of: Unit | Measured,
  apartFrom?: number,
): {value: string; onPress: () => void} {
  const format = useFormat();
  const [exact, setExact] = useState(false);
  return {
    value: exact
      ? format.storedQuantity(qty, asMeasured(of).unit)
      : format.quantity(qty, of, apartFrom),
    onPress: () => setExact(!exact),
  };
}

interface Props extends Omit<ComponentProps<typeof Text>, 'children'> {
  qty: number;
  of: Unit | Measured;
  apartFrom?: number;
  /** A word before the figure, such as "Expected". */
  label?: string;
}

/** The same as text of its own. It is a button, so it cannot sit inside another. */
export function QuantityText({
  qty,
  of,
  apartFrom,
  label,
  ...text
}: Props): ReactElement {
  const {value, onPress} = useTapForExact(qty, of, apartFrom);
  return (
    <Touchable
      accessibilityHint="Switches between the rounded and the exact figure"
      onPress={onPress}
      style={styles.target}>
      <Text {...text}>{label ? `${label} ${value}` : value}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.target,
    minWidth: size.target,
    justifyContent: 'center',
  },
});
