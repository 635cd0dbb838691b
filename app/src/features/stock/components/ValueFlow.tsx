import type {StockReportLine, StockValues, Unit} from '@coffee/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {KeyValue, Text, useFormat} from '../../../components';
import {themedStyles} from '../../../utils/theme';

/** From the opening value to the closing one, line by line. For one item, with its quantities. */
export function ValueFlow({
  values,
  line,
}: {
  values: StockValues;
  line?: StockReportLine & {unit: Unit};
}): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const label = (name: string, qty: keyof StockReportLine): string =>
    line?.[qty] ? `${name} (${format.quantity(line[qty], line.unit)})` : name;
  const change = (value: number): string => format.signedMoney(value || 0);
  return (
    <>
      <KeyValue
        label={label('Opening value', 'openingQty')}
        value={format.money(values.openingValue)}
      />
      <KeyValue
        label={label('Received', 'receivedQty')}
        value={change(values.received)}
      />
      <KeyValue label={label('Used', 'usedQty')} value={change(-values.used)} />
      <KeyValue
        label={label('Wasted', 'wastedQty')}
        value={change(-values.wasted)}
        tone={values.wasted > 0 ? 'negative' : 'text'}
      />
      <KeyValue
        label={label('Count variance', 'countVarianceQty')}
        value={change(values.countVariance)}
        tone={values.countVariance < 0 ? 'negative' : 'text'}
      />
      {values.other !== 0 && (
        <View>
          <KeyValue label="Other" value={change(values.other)} />
          <Text variant="caption" tone="muted">
            Opening stock, batches, cost changes and rounding
          </Text>
        </View>
      )}
      <View style={styles.rule} />
      <KeyValue
        strong
        label={label('Closing value', 'closingQty')}
        value={format.money(values.closingValue)}
      />
    </>
  );
}

const useStyles = themedStyles(colors => ({
  rule: {height: 1, backgroundColor: colors.border},
}));
