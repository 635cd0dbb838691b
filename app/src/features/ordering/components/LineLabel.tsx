import {daysUntil, type Suggestion} from '@coffee/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, useFormat} from '../../../components';
import {stockText} from '../wording';

interface Props {
  line: Suggestion;
  /** When the order arrives. An item that runs out sooner stands out. */
  date: string;
}

/** An item's name, what is on hand, and the day that it runs out. */
export function LineLabel({line, date}: Props): ReactElement {
  const format = useFormat();
  const {item, daysLeft} = line;
  const isLate =
    item.balance <= 0 || (daysLeft ?? Infinity) < daysUntil(format.today, date);
  return (
    <View style={styles.label}>
      <Text bold>{item.name}</Text>
      <Text
        variant="label"
        tone={isLate ? 'negative' : item.low ? 'warning' : 'muted'}>
        {stockText(line, format)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {flexGrow: 100, flexShrink: 1, flexBasis: 120},
});
