import {addQuantities} from '@coffee/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  FieldFrame,
  IconButton,
  NumberField,
  QuantityField,
  Row,
  Text,
  useFormat,
} from '../../../components';
import {space} from '../../../utils/theme';
import type {WasteChoice} from './choices';

interface Props {
  choice: WasteChoice;
  value: string;
  /** What `value` was read as. */
  amount?: number;
  error?: string;
  autoFocus?: boolean;
  onChange: (text: string) => void;
}

/** Pieces are counted up with a tap each; anything else is typed. */
export function WasteRow({
  choice: {name, unit, balance},
  amount = 0,
  error,
  autoFocus,
  ...input
}: Props): ReactElement {
  const format = useFormat();
  const field = {
    ...input,
    hideLabel: true,
    label: `${name} wasted`,
    placeholder: '0',
  };
  const isTooMuch = balance !== undefined && amount > Math.max(balance, 0);

  function step(by: number): void {
    const next = addQuantities(amount, by);
    input.onChange(next > 0 ? format.numberText(next) : '');
  }

  return (
    <FieldFrame hideLabel label={name} error={error} style={styles.row}>
      <Row wrap gap="xs">
        <View style={styles.name}>
          <Text bold>{name}</Text>
          <Text variant="caption" tone={isTooMuch ? 'warning' : 'muted'}>
            {balance === undefined
              ? 'By its recipe'
              : `${isTooMuch ? 'Only ' : ''}${format.quantity(balance, unit)} in stock`}
          </Text>
        </View>
        {unit === 'pcs' ? (
          <View style={[styles.input, styles.stepper]}>
            <IconButton
              icon="remove"
              tone="accent"
              label={`One less ${name}`}
              disabled={amount === 0}
              onPress={() => step(-1)}
            />
            <NumberField {...field} style={styles.count} />
            <IconButton
              icon="add"
              tone="accent"
              label={`One more ${name}`}
              onPress={() => step(1)}
            />
          </View>
        ) : (
          <QuantityField
            portion
            {...field}
            {...{unit, autoFocus}}
            style={styles.input}
          />
        )}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {padding: space.sm, paddingLeft: space.lg},
  name: {flexGrow: 1, flexShrink: 1, flexBasis: 100},
  input: {width: 152, marginLeft: 'auto'},
  stepper: {flexDirection: 'row', alignItems: 'center'},
  count: {flex: 1},
});
