import type {PurchaseOrder} from '@coffee/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, ListRow, Row, Text, WaitingChip} from '../../../components';
import {useShop, type Marked} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {space} from '../../../utils/theme';
import {nearDate} from '../wording';

interface Props {
  order: Marked<PurchaseOrder>;
  /** The names of the supplier's items that are short, and not on this order. */
  lacking: string[];
}

/** An order that has not arrived. */
export function PlacedRow({order, lacking}: Props): ReactElement {
  const {id, supplier, date, lines, waiting} = order;
  const {today} = useShop();
  const navigation = useAppNavigation();
  return (
    <Row wrap style={styles.row}>
      <View style={styles.order}>
        <ListRow
          title={supplier}
          subtitle={`${plural(lines.length, 'item')}, due ${nearDate(date, today)}`}
          onPress={() => navigation.navigate('PurchaseOrder', {id})}>
          {date < today && (
            <Text variant="label" tone="negative">
              Late: receive it or cancel it
            </Text>
          )}
          {lacking.length > 0 && (
            <Text variant="label" tone="warning">
              Short and not on it: {lacking.join(', ')}
            </Text>
          )}
          {waiting && <WaitingChip />}
        </ListRow>
      </View>
      <Button
        variant="plain"
        label="Receive"
        accessibilityLabel={`Receive from ${supplier}`}
        onPress={() =>
          navigation.navigate('DeliveryForm', {
            supplier,
            lines,
            purchaseOrderId: id,
          })
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'flex-end', paddingRight: space.sm},
  order: {flexGrow: 1, flexShrink: 1, flexBasis: 180},
});
