import {addQuantities, type Unit} from '@coffee/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, useFormat} from '../../../components';
import {space, toneOfSign} from '../../../utils/theme';
import type {Tally} from '../entries';

export function Difference({
  difference,
  value,
  unit,
}: {
  difference: number;
  value: number;
  unit: Unit;
}): ReactElement {
  const format = useFormat();
  return (
    <Text
      variant="label"
      bold
      tone={difference === 0 ? 'positive' : toneOfSign(difference)}>
      {difference === 0
        ? 'Matches'
        : `${format.signedQuantity(difference, unit)} · ${format.signedMoney(value)}`}
    </Text>
  );
}

/** What was counted, and how that differs from the books. */
export function Outcome({
  tally: {counted, expected, value, error},
  unit,
}: {
  tally: Tally;
  unit: Unit;
}): ReactElement {
  const format = useFormat();
  const difference = addQuantities(counted ?? expected, -expected);
  return (
    <View style={styles.outcome}>
      <Text variant="label" tone={error ? 'negative' : 'muted'}>
        {error ??
          (counted === null
            ? 'Not counted'
            : `Counted ${format.quantity(counted, unit)}`)}
      </Text>
      {counted !== null && <Difference {...{difference, value, unit}} />}
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
