import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, type TextTone} from '../../utils/theme';
import {Text} from './Text';

interface Props {
  label: string;
  value: string;
  tone?: TextTone;
  /** For a total. */
  strong?: boolean;
}

/** One fact inside a card. Its accessible name is "label: value". */
export function KeyValue({label, value, tone, strong}: Props): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.row}>
      <Text tone={strong ? 'text' : 'muted'} bold={strong}>
        {label}
      </Text>
      <Text tone={tone} bold={strong} align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    paddingVertical: 2,
  },
  value: {flexGrow: 1},
});
