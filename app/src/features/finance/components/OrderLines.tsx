import type {Order} from '@coffee/domain';
import {Divider} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card, KeyValue, Text, useFormat} from '../../../components';
import {optionTexts, portionsText} from '../wording';

/** What was ordered, at the names and prices of the time. */
export function OrderLines({order}: {order: Order}): ReactElement {
  const format = useFormat();
  const rest = order.lines.reduce(
    (left, line) => left - line.qty * line.price,
    order.total,
  );
  return (
    <Card>
      {order.lines.map((line, index) => (
        <View key={index}>
          <KeyValue
            label={portionsText(line)}
            value={format.money(line.qty * line.price)}
          />
          {line.options?.length ? (
            <Text variant="label" tone="muted">
              {optionTexts(line)
                .map(text => `+ ${text}`)
                .join('\n')}
            </Text>
          ) : null}
        </View>
      ))}
      {rest !== 0 && order.lines.length > 0 && (
        <KeyValue
          label={rest < 0 ? 'Discount' : 'Other charges'}
          value={format.money(rest)}
        />
      )}
      {order.lines.length > 0 && <Divider width={1} />}
      <KeyValue strong label="Total" value={format.money(order.total)} />
      {order.tax ? (
        <KeyValue label="Tax included" value={format.money(order.tax)} />
      ) : null}
      {order.tip ? (
        <KeyValue label="Tip, on top" value={format.money(order.tip)} />
      ) : null}
    </Card>
  );
}
