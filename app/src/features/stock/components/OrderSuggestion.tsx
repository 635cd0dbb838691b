import {estimateOf, toMilli} from '@coffee/domain';
import type {Parsed, SuggestedLine, SuggestedOrder} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Card,
  NumberField,
  Row,
  Text,
  useFormat,
} from '../../../components';
import {useShop} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {space} from '../../../utils/theme';
import {shareText} from '../../../utils/shareText';

/** Counts that the owner typed over the suggested ones, by item. */
export type TypedCounts = Record<string, string>;

const FIRST_LINES = 8;

interface Props {
  order: SuggestedOrder;
  typed: TypedCounts;
  onType: (itemId: string, text: string) => void;
}

/** One supplier's order, to adjust, share or receive. */
export function OrderSuggestion({order, typed, onType}: Props): ReactElement {
  const format = useFormat();
  const {shop} = useShop();
  const navigation = useAppNavigation();
  const [expanded, setExpanded] = useState(false);
  const supplier = order.supplier ?? 'No supplier yet';
  const textOf = ({item, count}: SuggestedLine): string =>
    typed[item.id] ?? String(count);
  const read = (line: SuggestedLine): Parsed<number> =>
    format.parseQuantity(textOf(line).trim() || '0', line.pack.qty);
  const rows = order.lines.map(line => ({line, qty: read(line)}));
  const lines = rows.flatMap(({line, qty}) =>
    qty.ok && qty.value > 0
      ? {
          ...line,
          qty: qty.value,
          count: toMilli(qty.value) / toMilli(line.pack.qty),
        }
      : [],
  );
  const unusable = lines.length === 0 || rows.some(({qty}) => !qty.ok);
  const estimate = estimateOf(lines);

  function asText({item, pack, count, qty}: SuggestedLine): string {
    const amount = format.quantity(qty, item.unit);
    return pack.name === item.unit
      ? `${item.name}: ${amount}`
      : `${item.name}: ${format.number(count)} × ${pack.name} (${amount})`;
  }

  return (
    <Card accessibilityLabel={`Order from ${supplier}`}>
      <Row spread wrap>
        <Text variant="title" role="heading" aria-level={2}>
          {supplier}
        </Text>
        {estimate > 0 && (
          <Text tone="muted">About {format.money(estimate)}</Text>
        )}
      </Row>
      {rows.slice(0, expanded ? undefined : FIRST_LINES).map(({line, qty}) => (
        <Row key={line.item.id} wrap>
          <View style={styles.name}>
            <Text bold>{line.item.name}</Text>
            <Text variant="label" tone={qty.ok ? 'muted' : 'negative'}>
              {qty.ok
                ? `Adds ${format.quantity(qty.value, line.item.unit)}`
                : qty.message}
            </Text>
          </View>
          <NumberField
            hideLabel
            label={`Order ${line.item.name}, ${line.pack.name}`}
            trailing={line.pack.name}
            value={textOf(line)}
            onChange={text => onType(line.item.id, text)}
            style={styles.count}
          />
        </Row>
      ))}
      {!expanded && rows.length > FIRST_LINES && (
        <Button
          variant="plain"
          label={`Show ${plural(rows.length - FIRST_LINES, 'more item')}`}
          onPress={() => setExpanded(true)}
        />
      )}
      <Row wrap style={styles.buttons}>
        <Button
          variant="outline"
          icon="ios-share"
          label="Share"
          disabled={unusable}
          style={styles.button}
          onPress={() =>
            shareText(
              [`Order for ${shop.name}`, '', ...lines.map(asText)].join('\n'),
            )
          }
        />
        <Button
          label="Open as delivery"
          disabled={unusable}
          style={styles.button}
          onPress={() =>
            navigation.navigate('DeliveryForm', {
              supplier: order.supplier ?? undefined,
              lines: lines.map(({item, qty}) => ({itemId: item.id, qty})),
            })
          }
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: {flexGrow: 100, maxWidth: '100%'},
  count: {flexGrow: 1, flexBasis: 116},
  buttons: {paddingTop: space.xs},
  button: {flexGrow: 1, maxWidth: '100%'},
});
