import type {Period} from '@coffee/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Row, SectionHeading, Text, useFormat} from '../../../components';
import {periodName} from './PeriodMenu';

/** A heading that says which period the figures under it cover. */
export function PeriodHeading({
  title,
  period,
}: {
  title: string;
  period: Period;
}): ReactElement {
  const format = useFormat();
  return (
    <Row spread wrap style={styles.row}>
      <View style={styles.title}>
        <SectionHeading title={title} />
      </View>
      <Text variant="label" tone="muted">
        {periodName(period, format)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'baseline', rowGap: 0},
  title: {flexShrink: 1},
});
