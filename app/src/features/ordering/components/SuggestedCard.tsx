import {estimateOf, orderedLines, type OrderToPlace} from '@coffee/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  ActionError,
  Button,
  Card,
  Row,
  Text,
  useFormat,
} from '../../../components';
import {useSave, useShop} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {shareText} from '../../../utils/shareText';
import {space} from '../../../utils/theme';
import {useAction} from '../../../utils/useAction';
import {nearDate, orderText} from '../wording';
import {LineLabel} from './LineLabel';

/** What to order from one supplier. Sharing it puts it on order. */
export function SuggestedCard({order}: {order: OrderToPlace}): ReactElement {
  const {supplier, date, until, lines} = order;
  const format = useFormat();
  const {shop, today} = useShop();
  const navigation = useAppNavigation();
  const save = useSave();
  const action = useAction();
  const estimate = estimateOf(lines);
  const title = supplier || 'No supplier yet';

  async function share(): Promise<void> {
    if (!(await shareText(orderText(shop.name, order, format)))) return;
    await save('createPurchaseOrder', {
      supplier,
      date,
      lines: orderedLines(lines),
    });
  }

  return (
    <Card accessibilityLabel={`Suggested: ${title}`}>
      <View>
        <Row spread wrap>
          <Text
            variant="title"
            role="heading"
            aria-level={3}
            style={styles.title}>
            {title}
          </Text>
          {estimate > 0 && (
            <Text tone="muted">About {format.money(estimate)}</Text>
          )}
        </Row>
        <Text variant="label" tone="muted">
          For {nearDate(date, today)}, to last until {nearDate(until, today)}
        </Text>
      </View>
      {lines.map(line => (
        <Row key={line.item.id} wrap>
          <LineLabel line={line} date={date} />
          <Text bold style={styles.title}>
            {format.quantityIn(line.qty, line.pack)}
          </Text>
        </Row>
      ))}
      <ActionError action={action} />
      <Row wrap style={styles.buttons}>
        <Button
          variant="outline"
          label={supplier ? 'Edit' : 'Choose a supplier'}
          style={styles.button}
          onPress={() => navigation.navigate('PurchaseOrder', {supplier})}
        />
        {supplier !== '' && (
          <Button
            icon="ios-share"
            label="Share"
            busy={action.busy}
            style={styles.button}
            onPress={() => action.run(share)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: {maxWidth: '100%'},
  buttons: {paddingTop: space.xs},
  button: {flexGrow: 1, maxWidth: '100%'},
});
