import {sumBy, type StockItem} from '@coffee/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Row, Text, useFormat} from '../../../components';
import {plural} from '../../../utils/plural';
import {ESTIMATED} from '../wording';

/** One line over the list: how many items there are, and what they are worth. */
export function StockValue({
  items,
}: {
  items: readonly StockItem[];
}): ReactElement {
  const format = useFormat();
  const active = items.filter(item => !item.archived);
  const low = active.filter(item => item.low).length;
  const value = format.money(sumBy(items, item => item.value));
  const shelved = sumBy(items, item => (item.archived ? item.value : 0));
  return (
    <View>
      <Row spread wrap gap="xs">
        <Text variant="label" tone="muted">
          {plural(active.length, 'item')}
          {low > 0 && (
            <Text variant="label" bold tone="warning">
              {` · ${format.number(low)} low`}
            </Text>
          )}
        </Text>
        <Text
          variant="label"
          tone="muted"
          role="group"
          aria-label={`Stock value: ${value}`}>
          {'Value '}
          <Text variant="label" bold>
            {value}
          </Text>
        </Text>
      </Row>
      {items.some(item => item.estimated) && (
        <Text variant="caption" tone="muted" align="right">
          {ESTIMATED}
        </Text>
      )}
      {shelved !== 0 && (
        <Text variant="caption" tone="muted" align="right">
          Includes {format.money(shelved)} in archived items
        </Text>
      )}
    </View>
  );
}
