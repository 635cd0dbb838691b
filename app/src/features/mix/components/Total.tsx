import type {MixFigures} from '@coffee/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, useFormat} from '../../../components';

/** What the rows beneath it add up to. */
export function Total({figures}: {figures: MixFigures}): ReactElement {
  const format = useFormat();
  return (
    <View accessible style={styles.total}>
      <Text variant="label" bold align="right">
        Margin {format.money(figures.margin)}
      </Text>
      <Text variant="caption" tone="muted" align="right">
        {figures.tax > 0
          ? 'After tax and ingredients'
          : `Sales ${format.money(figures.sales)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({total: {flexGrow: 1}});
