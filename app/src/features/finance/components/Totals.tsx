import type {FinanceReport} from '@coffee/domain';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Column, Row, Text, useFormat} from '../../../components';
import {toneOfSign} from '../../../utils/theme';

/** Net, and beside it the three figures that make it. */
export function Totals({report}: {report: FinanceReport}): ReactElement {
  const {money} = useFormat();
  const [large, small] =
    useWindowDimensions().width < 360
      ? (['title', 'caption'] as const)
      : (['figure', 'label'] as const);
  const {sales, refunds, expenses, net, tips, supplierCredits} = report;
  const parts = [
    {
      label: 'Revenue',
      amount: sales,
      sign: 1,
      note: tips > 0 && `Plus ${money(tips)} in tips`,
    },
    {label: 'Refunds', amount: refunds, sign: -1},
    {
      label: 'Expenses',
      amount: expenses,
      sign: -1,
      note: supplierCredits > 0 && `After ${money(supplierCredits)} credited`,
    },
  ];
  return (
    <Row wrap>
      <View
        accessible
        role="group"
        aria-label={`Net: ${money(net)}`}
        style={styles.side}>
        <Text variant="label" tone="muted">
          Net
        </Text>
        <Text variant={large} tone={toneOfSign(net)}>
          {money(net)}
        </Text>
      </View>
      <Column gap="xs" style={styles.side}>
        {parts.map(({label, amount, sign, note}) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${money(amount)}${note ? `, ${note}` : ''}`}>
            <Row spread wrap>
              <Text variant={small} tone="muted">
                {label}
              </Text>
              <Text variant={small} bold tone={toneOfSign(sign * amount)}>
                {money(amount)}
              </Text>
            </Row>
            {note && (
              <Text variant="caption" tone="muted" align="right">
                {note}
              </Text>
            )}
          </View>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({side: {flexGrow: 1, flexShrink: 1}});
